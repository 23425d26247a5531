/** Returns the directory `{ sourceId, path }` that `scope` shows, or null when it shows none. */
export function getScopeLocation(scope) {
  return scope.sourceId ? { sourceId: scope.sourceId, path: scope.path ?? '' } : null;
}

/** A whole source gets a source scope, which has stored counts and indexed sorts. */
export function buildLocationScope({ sourceId, path }, { isRecursive = true } = {}) {
  return path === '' && isRecursive
    ? { type: 'source', sourceId }
    : { type: 'directory', sourceId, path, isRecursive };
}

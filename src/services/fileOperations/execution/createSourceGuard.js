const ACCESS_CODES = ['SOURCE_UNREACHABLE', 'ACCESS_REVOKED'];

export function getSourceIds({ from, to, kept }) {
  return [from, to, kept?.location].filter(Boolean).map((location) => location.sourceId);
}

/**
 * Returns `attempt(item, task)`, which resolves with null when `task` succeeds and otherwise with
 * an error code. Once a source is gone or has timed out, its later items fail without a call.
 */
export function createSourceGuard({ sources }, stalledWrites) {
  const sourceErrorCodes = new Map();

  async function classifyError(item, error) {
    let code = error.code ?? 'UNKNOWN';
    for (const sourceId of new Set(getSourceIds(item))) {
      if (!sourceErrorCodes.has(sourceId)) {
        const sourceCode = (await sources.classifyError(sourceId, error)).code;
        const isGone = !sources.getSource(sourceId) || sources.getSource(sourceId).errorCode;
        if (sourceCode === 'TIMEOUT' || (ACCESS_CODES.includes(sourceCode) && isGone)) {
          sourceErrorCodes.set(sourceId, sourceCode);
        }
      }
      code = sourceErrorCodes.get(sourceId) ?? code;
    }
    return code;
  }

  const getSourceErrorCode = (sourceId) =>
    stalledWrites.hasWrite(sourceId) ? 'TIMEOUT' : sourceErrorCodes.get(sourceId);

  return async function attempt(item, task) {
    const sourceErrorCode = getSourceIds(item).map(getSourceErrorCode).find(Boolean);
    if (sourceErrorCode) {
      return sourceErrorCode;
    }
    try {
      await task(item);
      return null;
    } catch (error) {
      return classifyError(item, error);
    }
  };
}

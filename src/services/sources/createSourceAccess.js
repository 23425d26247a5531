import { CodedError, isCancellation } from '@/core/errors';
import { CALL_TIMEOUT_MS } from '@/core/timeouts';

export const ACCESS_TIMEOUT_MS = 10_000;

/** Returns the fields of a source that an access of the fileSystem port determines. */
export function toAccessFields({ rootUri, name, ...access }) {
  return { ...access, uri: rootUri, directoryName: name, accessErrorCode: null };
}

/** Reachability and URIs. Only the outcome of `restoreAccess` decides whether a source is there. */
export function createSourceAccess({ fileSystem, scheduler, registry }) {
  function restoreAccess(accessToken) {
    return scheduler.withTimeout(fileSystem.restoreAccess(accessToken), ACCESS_TIMEOUT_MS);
  }

  /** Ends a grant unless a source depends on it: Android has one grant for each directory. */
  async function releaseUnusedAccess({ accessToken, uri }) {
    const usesGrant = (source) => source.accessToken === accessToken || source.uri === uri;
    if (!registry.getSources().some(usesGrant)) {
      await fileSystem.releaseAccess(accessToken);
    }
  }

  function listDirectory(uri) {
    return scheduler.withTimeout(fileSystem.listDirectory(uri), CALL_TIMEOUT_MS);
  }

  function createAccessError(code, sourceId, cause) {
    return new CodedError(code, `Source ${sourceId} has no access, code ${code}`, { cause });
  }

  /** Updates the source from `restoreAccess`. Resolves with null or with the access error. */
  async function refreshAccess(sourceId) {
    const accessToken = registry.getSource(sourceId)?.accessToken;
    if (accessToken === undefined) {
      return createAccessError('SOURCE_UNREACHABLE', sourceId);
    }
    const [outcome] = await Promise.allSettled([restoreAccess(accessToken)]);
    if (registry.getSource(sourceId)?.accessToken !== accessToken) {
      return refreshAccess(sourceId);
    }
    if (outcome.status === 'fulfilled') {
      await registry.saveSource(sourceId, toAccessFields(outcome.value));
      return null;
    }
    const code = outcome.reason.code === 'ACCESS_REVOKED' ? 'ACCESS_REVOKED' : 'SOURCE_UNREACHABLE';
    registry.updateSource(sourceId, { accessErrorCode: code });
    return createAccessError(code, sourceId, outcome.reason);
  }

  async function requireReachable(sourceId) {
    const accessError = await refreshAccess(sourceId);
    if (accessError) {
      throw accessError;
    }
    if (registry.getSource(sourceId)?.status === 'unavailable') {
      throw createAccessError('SOURCE_UNREACHABLE', sourceId);
    }
  }

  /** Resolves with the source's access error if it has one now, otherwise with `error`. */
  async function classifyError(sourceId, error) {
    return isCancellation(error) ? error : ((await refreshAccess(sourceId)) ?? error);
  }

  function getBaseUri(sourceId) {
    const source = registry.getSource(sourceId);
    if (!source || source.baseUri === null) {
      throw createAccessError('SOURCE_UNREACHABLE', sourceId);
    }
    return source.baseUri;
  }

  return {
    restoreAccess,
    releaseUnusedAccess,
    listDirectory,
    refreshAccess,
    requireReachable,
    classifyError,
    getEntryUri: ({ sourceId, relativeUri }) => getBaseUri(sourceId) + relativeUri,
    toRelativeUri: (sourceId, uri) => uri.slice(getBaseUri(sourceId).length),
  };
}

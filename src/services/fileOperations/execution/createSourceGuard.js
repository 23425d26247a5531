import { getSourceIds } from '../items';

const ACCESS_CODES = ['SOURCE_UNREACHABLE', 'ACCESS_REVOKED'];

/**
 * Returns `tryStep(item, step)`, which resolves with `{ result }` when `step` succeeds and otherwise
 * with `{ failure, error }`. `failure` is the error fields of an item. Once a source is unreachable
 * or has timed out, the later steps in it fail without a call.
 */
export function createSourceGuard({ sources, stalledWrites }) {
  const errorCodesBySourceId = new Map();

  function findSourceFailure(item) {
    for (const sourceId of getSourceIds(item)) {
      const errorCode = stalledWrites.hasWrite(sourceId)
        ? 'TIMEOUT'
        : errorCodesBySourceId.get(sourceId);
      if (errorCode) {
        return { errorCode, errorSourceId: sourceId };
      }
    }
    return null;
  }

  async function checkSource(sourceId, error) {
    const { code } = await sources.classifyError(sourceId, error);
    const isAvailable = sources.getSource(sourceId)?.errorCode === null;
    if (code === 'TIMEOUT' || (ACCESS_CODES.includes(code) && !isAvailable)) {
      errorCodesBySourceId.set(sourceId, code);
    }
  }

  return async function tryStep(item, step) {
    const sourceFailure = findSourceFailure(item);
    if (sourceFailure) {
      return { failure: sourceFailure };
    }
    try {
      return { result: await step(item) };
    } catch (error) {
      for (const sourceId of new Set(getSourceIds(item))) {
        await checkSource(sourceId, error);
      }
      return { failure: findSourceFailure(item) ?? { errorCode: error.code ?? 'UNKNOWN' }, error };
    }
  };
}

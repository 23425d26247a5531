/** The failures of reading one file or source. A later search tries again. */
const READ_ERROR_CODES = [
  'ACCESS_REVOKED',
  'CORRUPT_FILE',
  'DECODE_FAILED',
  'IO_ERROR',
  'NO_SPACE',
  'NOT_FOUND',
  'SOURCE_UNREACHABLE',
  'TIMEOUT',
];

/**
 * `readIfPossible(files, read)` resolves with the result of `read()`, or with null
 * when a file cannot be read. After a failure it checks the sources of `files`, so that the other
 * files of a lost drive do not each wait for a timeout.
 */
export function createGuardedReader({ sources }) {
  const lostSourceIds = new Set();
  const hasLostSource = (files) => files.some(({ sourceId }) => lostSourceIds.has(sourceId));

  async function readIfPossible(files, read) {
    if (hasLostSource(files)) {
      return null;
    }
    try {
      return await read();
    } catch (error) {
      if (!READ_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      for (const { sourceId } of files) {
        await sources.requireReachable(sourceId).catch(() => lostSourceIds.add(sourceId));
      }
      return null;
    }
  }

  return { readIfPossible, hasLostSource };
}

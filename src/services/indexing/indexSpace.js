import { CodedError } from '@/core/errors';

/** Indexing leaves this much free, for the system and for the user's own changes. */
export const MIN_FREE_BYTES = 200_000_000;

/** The mean size of a photo's thumbnail and rows. */
const INDEX_BYTES_PER_FILE = 26_000;
const MIN_LARGE_SOURCE_FILE_COUNT = 4000;

/** Rejects with NO_SPACE when the phone has less than MIN_FREE_BYTES free. */
export async function requireFreeSpace(appStorage) {
  const freeBytes = await appStorage.getFreeSpace();
  if (freeBytes < MIN_FREE_BYTES) {
    throw new CodedError('NO_SPACE', `freeBytes ${freeBytes} is below ${MIN_FREE_BYTES}`);
  }
}

/** Returns the bytes that the finished index of a source takes, or null for a small source. */
export function estimateIndexBytes({ fileCount }) {
  return fileCount < MIN_LARGE_SOURCE_FILE_COUNT ? null : fileCount * INDEX_BYTES_PER_FILE;
}

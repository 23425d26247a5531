import { throwIfCancelled } from '@/core/errors';

/** A row follows its content through a file operation, so the key stays valid after one. */
export const toHeaderKey = ({ rowId, sizeBytes, mtime }) => `${rowId}:${sizeBytes}:${mtime}`;

/**
 * Resolves with the header hash of `file`, or null if it cannot be read. `headerHashes` is a Map
 * that lasts as long as a listing, so that its sessions together read each header once.
 */
export async function readCachedHeaderHash(file, { headerHashes, readHeaderHash, signal }) {
  const key = toHeaderKey(file);
  if (!headerHashes.has(key)) {
    const [outcome] = await Promise.allSettled([readHeaderHash(file, signal)]);
    // A read that overlapped a file operation may have opened another file.
    throwIfCancelled(signal);
    headerHashes.set(key, outcome.value ?? null);
  }
  return headerHashes.get(key);
}

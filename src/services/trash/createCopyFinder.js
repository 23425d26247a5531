import { throwIfCancelled } from '@/core/errors';
import { getBaseName } from '@/core/paths';
import { forEachBatch, forEachInSlices } from '@/core/slices';

const BATCH_SIZE = 500;

/** Returns whether `entry`, as the provider lists it now, is the file that `row` was read from. */
export function isRowCurrent(row, entry) {
  return (
    entry !== null &&
    (entry.sizeBytes ?? row.sizeBytes) === row.sizeBytes &&
    entry.mtime === row.mtime
  );
}

const toAliasKey = ({ hash, mtime, path }) => `${hash}/${mtime}/${getBaseName(path)}`;

/**
 * Returns `findCopyStates(deletedFiles, signal)`. It resolves with a Map of each hash that a file
 * outside the deletion has to present, or to unverified when that copy cannot be confirmed.
 */
export function createCopyFinder({ disk, repository, scheduler, sources }) {
  const failedSources = sources.getSources().filter((source) => source.errorCode !== null);
  const unreadableIds = new Set(failedSources.map((source) => source.id));
  const deletedRowIds = new Set();
  const shareIdsByAliasKey = new Map();

  const isOnShare = ({ sourceId }) => sources.getSource(sourceId)?.kind === 'network';

  /** A share can be added by name and by address, and providers expose no inode to tell. */
  function mayBeDeletedFile(row) {
    const shareId = shareIdsByAliasKey.get(toAliasKey(row));
    return shareId !== undefined && shareId !== row.sourceId && isOnShare(row);
  }

  /** Another app may have changed the copy since the last scan, so its directory is listed. */
  async function getCopyState(row) {
    if (unreadableIds.has(row.sourceId) || mayBeDeletedFile(row)) {
      return 'unverified';
    }
    const [outcome] = await Promise.allSettled([disk.findEntry(row)]);
    if (outcome.status === 'rejected') {
      unreadableIds.add(row.sourceId);
      return 'unverified';
    }
    return isRowCurrent(row, outcome.value) ? 'present' : 'none';
  }

  return async function findCopyStates(deletedFiles, signal) {
    const hashes = new Set();
    await forEachInSlices(scheduler, deletedFiles, (file) => {
      deletedRowIds.add(file.rowId);
      hashes.add(file.hash);
      if (isOnShare(file)) {
        shareIdsByAliasKey.set(toAliasKey(file), file.sourceId);
      }
    });
    hashes.delete(null);

    const statesByHash = new Map();
    await forEachBatch([...hashes], { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
      for (const row of await repository.getIndexedFilesByHash(batch)) {
        throwIfCancelled(signal);
        const isNeeded = !deletedRowIds.has(row.rowId) && statesByHash.get(row.hash) !== 'present';
        const copyState = isNeeded ? await getCopyState(row) : 'none';
        if (copyState !== 'none') {
          statesByHash.set(row.hash, copyState);
        }
      }
    });
    return statesByHash;
  };
}

import { forEachPage } from '@/core/concurrency';
import { throwIfCancelled } from '@/core/errors';
import { getBaseName } from '@/core/paths';
import { forEachInSlices } from '@/core/slices';
import { createRowChecker } from './createRowChecker';

const HASH_PAGE_SIZE = 1000;

const toAliasKey = ({ hash, mtime, path }) => `${hash}/${mtime}/${getBaseName(path)}`;

/**
 * Returns `findCopyStates(deletedFiles, options)`. It resolves with a Map of each hash that a file
 * outside the deletion has to present, or to unverified when that copy cannot be confirmed.
 */
export function createCopyFinder({ disk, repository, scheduler, sources }) {
  const failedSources = sources.getSources().filter((source) => source.errorCode !== null);
  const checkRow = createRowChecker(disk, new Set(failedSources.map((source) => source.id)));
  const deletedRowIds = new Set();
  const shareIdsByAliasKey = new Map();

  const isOnShare = ({ sourceId }) => sources.getSource(sourceId)?.kind === 'network';

  /** A share can be added by name and by address, and providers expose no inode to tell. */
  function mayBeDeletedFile(row) {
    const shareId = shareIdsByAliasKey.get(toAliasKey(row));
    return shareId !== undefined && shareId !== row.sourceId && isOnShare(row);
  }

  /** Another app may have changed the copy since the last scan, so its directory is listed. */
  const getCopyState = (row) => (mayBeDeletedFile(row) ? 'unverified' : checkRow(row));

  return async function findCopyStates(deletedFiles, { signal, onProgress }) {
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
    async function checkCopies(pageHashes) {
      for (const row of await repository.getIndexedFilesByHash(pageHashes)) {
        throwIfCancelled(signal);
        const isNeeded = !deletedRowIds.has(row.rowId) && statesByHash.get(row.hash) !== 'present';
        const copyState = isNeeded ? await getCopyState(row) : 'none';
        if (copyState !== 'none') {
          statesByHash.set(row.hash, copyState);
        }
      }
    }
    await forEachPage([...hashes], checkCopies, { pageSize: HASH_PAGE_SIZE, signal, onProgress });
    return statesByHash;
  };
}

import { throwIfCancelled } from '@/core/errors';
import { forEachBatch, forEachInSlices } from '@/core/slices';
import { getChild } from '@/services/fileOperations/locations';
import { getFileMediaType } from './getFileMediaType';

const BATCH_SIZE = 500;

/** Returns whether `entry`, as the provider lists it now, is the file that `row` was read from. */
function isRowCurrent(row, entry) {
  return (
    Boolean(entry) &&
    (entry.sizeBytes ?? row.sizeBytes) === row.sizeBytes &&
    entry.mtime === row.mtime
  );
}

/** Finds out what a delete plan removes. It reads the disk and the index, and changes nothing. */
export function createDeletionInspector({ createDisk, repository, scheduler, sources }) {
  function toDeletedFile(location, { item, row, entry }) {
    return {
      ...location,
      rowId: row?.rowId ?? null,
      hash: row && (!entry || isRowCurrent(row, entry)) ? row.hash : null,
      mediaType: entry?.isSymbolicLink ? null : getFileMediaType(location.path),
      sizeBytes: entry?.sizeBytes ?? row?.sizeBytes ?? item.expected?.sizeBytes ?? 0,
      isSidecar: item.role === 'sidecar',
      hasKeptFile: Boolean(item.kept),
      hasSystemTrash: !item.isPermanent,
    };
  }

  async function listDirectoryFiles(disk, item, signal) {
    const deletedFiles = [];
    for (const { directory, listing } of await disk.listTree(item.from, signal)) {
      const rows = await repository.getIndexedFilesIn(directory);
      const rowsByPath = new Map(rows.map((row) => [row.path, row]));
      await forEachInSlices(scheduler, [...listing.nodesByName], ([name, { entry }]) => {
        const location = getChild(directory, name);
        if (!entry.isDirectory) {
          const row = rowsByPath.get(location.path);
          deletedFiles.push(toDeletedFile(location, { item, row, entry }));
        }
      });
    }
    return deletedFiles;
  }

  async function listItemFiles(items, signal) {
    const deletedFiles = [];
    await forEachBatch(items, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
      const rows = await repository.getIndexedFiles(batch.map((item) => item.rowId ?? null));
      const rowsById = new Map(rows.map((row) => [row.rowId, row]));
      for (const item of batch) {
        deletedFiles.push(toDeletedFile(item.from, { item, row: rowsById.get(item.rowId) }));
      }
    });
    return deletedFiles;
  }

  /**
   * Returns `checkCopy(row)`, which resolves with a copy state. Another app may have changed a copy
   * since the last scan, so its directory is listed.
   */
  function createCopyCheck(disk) {
    const unreachableIds = new Set(
      sources
        .getSources()
        .filter((source) => source.errorCode !== null)
        .map((source) => source.id),
    );

    return async function checkCopy(row) {
      if (!unreachableIds.has(row.sourceId)) {
        const [outcome] = await Promise.allSettled([disk.findEntry(row)]);
        if (outcome.status === 'fulfilled') {
          return isRowCurrent(row, outcome.value) ? 'present' : 'none';
        }
        unreachableIds.add(row.sourceId);
      }
      return 'unverified';
    };
  }

  /** Returns the copy state of each hash of `deletedFiles` that a file outside the deletion has. */
  async function findCopyStates(disk, deletedFiles, signal) {
    const deletedRowIds = new Set();
    const hashes = new Set();
    await forEachInSlices(scheduler, deletedFiles, ({ rowId, hash }) => {
      deletedRowIds.add(rowId);
      hashes.add(hash);
    });
    hashes.delete(null);

    const checkCopy = createCopyCheck(disk);
    const statesByHash = new Map();
    await forEachBatch([...hashes], { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
      for (const row of await repository.getIndexedFilesByHash(batch)) {
        throwIfCancelled(signal);
        const needsCheck =
          !deletedRowIds.has(row.rowId) && statesByHash.get(row.hash) !== 'present';
        const copyState = needsCheck ? await checkCopy(row) : 'none';
        if (copyState !== 'none') {
          statesByHash.set(row.hash, copyState);
        }
      }
    });
    return statesByHash;
  }

  /**
   * Resolves with each file that `plan` removes, as `{ sourceId, path, rowId, mediaType, sizeBytes,
   * isSidecar, hasKeptFile, hasSystemTrash, copyState }`. `copyState` is present, unverified (the
   * copy's source cannot be read now) or none. It is none for a file whose hash is unknown.
   */
  return async function inspectDeletion(plan, { signal } = {}) {
    const disk = createDisk();
    const deletedFiles = plan.directory
      ? await listDirectoryFiles(disk, plan.items[0], signal)
      : await listItemFiles(plan.items, signal);
    const statesByHash = await findCopyStates(disk, deletedFiles, signal);
    await forEachInSlices(scheduler, deletedFiles, (file) => {
      file.copyState = statesByHash.get(file.hash) ?? 'none';
    });
    return deletedFiles;
  };
}

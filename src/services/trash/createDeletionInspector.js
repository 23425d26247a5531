import { forEachBatch, forEachInSlices } from '@/core/slices';
import { getChild } from '@/services/fileOperations/locations';
import { createCopyFinder, isRowCurrent } from './createCopyFinder';
import { getFileMediaType } from './getFileMediaType';

const BATCH_SIZE = 500;

/** Finds out what a delete plan removes. It reads the disk and the index, and changes nothing. */
export function createDeletionInspector({ createDisk, repository, scheduler, sources }) {
  function toDeletedFile(location, { item, row, entry }) {
    return {
      ...location,
      rowId: row?.rowId ?? null,
      mtime: row?.mtime,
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
        // A companion is planned as the disk has it, which may differ from its row.
        const row = rowsById.get(item.rowId);
        deletedFiles.push(toDeletedFile(item.from, { item, row, entry: item.expected }));
      }
    });
    return deletedFiles;
  }

  /**
   * Resolves with each file that `plan` removes, as `{ sourceId, path, rowId, mediaType, sizeBytes,
   * isSidecar, hasKeptFile, hasSystemTrash, copyState }`. `copyState` is present, unverified or
   * none. It is none for a file whose hash is unknown.
   */
  return async function inspectDeletion(plan, { listingCache, signal } = {}) {
    const disk = createDisk({ listingCache });
    const findCopyStates = createCopyFinder({ disk, repository, scheduler, sources });
    const deletedFiles = plan.directory
      ? await listDirectoryFiles(disk, plan.items[0], signal)
      : await listItemFiles(plan.items, signal);
    const statesByHash = await findCopyStates(deletedFiles, signal);
    await forEachInSlices(scheduler, deletedFiles, (file) => {
      file.copyState = statesByHash.get(file.hash) ?? 'none';
    });
    return deletedFiles;
  };
}

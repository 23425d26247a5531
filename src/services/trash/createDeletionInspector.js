import { loadInPages } from '@/core/concurrency';
import { forEachInSlices, scaleOptions } from '@/core/slices';
import { getChild } from '@/services/fileOperations/locations';
import { createCopyFinder } from './createCopyFinder';
import { isRowCurrent } from './createRowChecker';
import { getFileMediaType } from './getFileMediaType';

/** Finds out what a delete plan removes. It reads the disk and the index, and changes nothing. */
export function createDeletionInspector({ createDisk, repository, scheduler, sources }) {
  function toDeletedFile({ sourceId, path }, { item, row, entry }) {
    return {
      sourceId,
      path,
      rowId: row?.rowId ?? null,
      mtime: row?.mtime,
      hash: row && (!entry || isRowCurrent(row, entry)) ? row.sharedHash : null,
      mediaType: entry?.isSymbolicLink ? null : getFileMediaType(path),
      sizeBytes: entry?.sizeBytes ?? row?.sizeBytes ?? item.expected?.sizeBytes ?? 0,
      isSidecar: item.role === 'sidecar',
      hasKeptFile: Boolean(item.kept),
      hasSystemTrash: !item.isPermanent,
      copyState: 'none',
    };
  }

  async function listDirectoryFiles(disk, item, signal) {
    const deletedFiles = [];
    for (const { directory, listing } of await disk.listTree(item.from, signal)) {
      const rows = await repository.getFileVersionsIn(directory);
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

  async function listItemFiles(items) {
    const rows = await repository.getFileVersions(items.map((item) => item.rowId ?? null));
    const rowsById = new Map(rows.map((row) => [row.rowId, row]));
    // A companion is planned as the disk has it, which may differ from its row.
    return items.map((item) =>
      toDeletedFile(item.from, { item, row: rowsById.get(item.rowId), entry: item.expected }),
    );
  }

  /**
   * Resolves with each file that `plan` removes, as `{ sourceId, path, rowId, mediaType, sizeBytes,
   * isSidecar, hasKeptFile, hasSystemTrash, copyState }`. `copyState` is present, unverified or
   * none. It is none for a file whose hash is unknown.
   */
  return async function inspectDeletion(plan, options = {}) {
    const { listingCache, signal } = options;
    const disk = createDisk({ listingCache });
    const findCopyStates = createCopyFinder({ disk, repository, scheduler, sources });
    const deletedFiles = plan.directory
      ? await listDirectoryFiles(disk, plan.items[0], signal)
      : await loadInPages(plan.items, listItemFiles, scaleOptions(options, 0, 0.5));
    const statesByHash = await findCopyStates(deletedFiles, scaleOptions(options, 0.5, 1));
    await forEachInSlices(scheduler, deletedFiles, (file) => {
      file.copyState = statesByHash.get(file.hash) ?? 'none';
    });
    return deletedFiles;
  };
}

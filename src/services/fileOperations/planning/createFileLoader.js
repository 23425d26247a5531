import { CodedError } from '@/core/errors';
import { forEachInSlices, indexInSlices, mapInSlices, splitIntoBatches } from '@/core/slices';
import { getSidecarVersions } from '../execution/createSidecarChecks';
import { toLocation } from '../locations';

const FILE_PAGE_SIZE = 500;

export const getRowId = ({ rowId }) => rowId;

/** Loads what planning needs of indexed files: the location, `name`, `expected` and the date. */
export function createFileLoader({ relocationRepository, scheduler, sources }) {
  /** Without an mtime, only the hash shows an edit that keeps the size. */
  function toPlannedFile({ rowId, sourceId, path, name, sizeBytes, mtime, hash, date, isUnread }) {
    const comparesHash = mtime === null && sources.hasLocationAccess();
    const expected = { sizeBytes, mtime, hash: comparesHash ? hash : null };
    return { rowId, sourceId, path, name, expected, date, isUnread: isUnread === 1 };
  }

  async function loadPages(rowIds, loadPage) {
    const rows = [];
    for (const page of splitIntoBatches(rowIds, FILE_PAGE_SIZE)) {
      rows.push(...(await loadPage(page)));
    }
    return rows;
  }

  const loadFiles = (rowIds) =>
    loadPages(rowIds, async (page) =>
      (await relocationRepository.getPlanningFields(Array.from(page))).map(toPlannedFile),
    );

  async function requireFiles(rowIds) {
    const loadedFiles = await loadFiles(rowIds);
    if (loadedFiles.length === 0) {
      throw new CodedError('NOT_FOUND', 'None of rowIds is indexed');
    }
    return loadedFiles;
  }

  /**
   * Returns the files of `duplicates`, each with its `kept` file. `expected` is what the search
   * saw. With `includesSidecars` it also has the sidecars that the index knows.
   */
  async function loadDuplicates(duplicates, { includesSidecars }) {
    const keptRowIds = new Set();
    await forEachInSlices(scheduler, duplicates, ({ kept }) => keptRowIds.add(kept.rowId));
    const markedRowIds = duplicates.map(getRowId);
    const indexByRowId = (rows) => indexInSlices(scheduler, rows, getRowId);
    const keptFilesByRowId = await indexByRowId(await loadFiles([...keptRowIds]));
    const duplicatesByRowId = await indexByRowId(duplicates);
    const sidecarRowIds = includesSidecars ? markedRowIds.concat([...keptRowIds]) : [];
    const listedFieldsByRowId = await indexByRowId(
      await loadPages(sidecarRowIds, relocationRepository.getListedFields),
    );

    function toExpected({ rowId, sizeBytes, mtime, hash }) {
      const listedFields = listedFieldsByRowId.get(rowId);
      const sidecarVersions = listedFields && getSidecarVersions(listedFields);
      return { sizeBytes, mtime, hash, sidecarVersions };
    }

    return mapInSlices(scheduler, await requireFiles(markedRowIds), (file) => {
      const duplicate = duplicatesByRowId.get(file.rowId);
      const { kept, destinationPath = '', companionRowIds = [] } = duplicate;
      const keptFile = keptFilesByRowId.get(kept.rowId);
      return {
        ...file,
        destinationPath,
        pairId: Math.min(file.rowId, ...companionRowIds),
        expected: toExpected(duplicate),
        kept: {
          rowId: kept.rowId,
          location: keptFile ? toLocation(keptFile) : null,
          expected: toExpected(kept),
        },
      };
    });
  }

  return { requireFiles, loadDuplicates };
}

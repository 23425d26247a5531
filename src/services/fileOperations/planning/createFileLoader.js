import { CodedError } from '@/core/errors';
import { loadInPages } from '@/core/concurrency';
import { getBaseName } from '@/core/paths';
import { forEachInSlices, indexInSlices, mapInSlices } from '@/core/slices';
import { getSidecarVersions } from '../execution/createSidecarChecks';
import { toLocation } from '../locations';

export const getRowId = ({ rowId }) => rowId;

/** Loads what planning needs of indexed files: the location, `name`, `expected` and the shot. */
export function createFileLoader({ relocationRepository, scheduler, sources }) {
  /** Without an mtime, only the hash shows an edit that keeps the size. */
  function toPlannedFile(row) {
    const { rowId, sourceId, path, sizeBytes, mtime, takenAt, takenAtSource, camera, date } = row;
    const name = getBaseName(path);
    const expected = { sizeBytes, mtime, hash: sources.hasLocationAccess() ? row.hash : null };
    const isUnread = row.isUnread === 1;
    return {
      rowId,
      sourceId,
      path,
      name,
      expected,
      takenAt,
      takenAtSource,
      camera,
      date,
      isUnread,
    };
  }

  const loadPage = async (rowIds) =>
    (await relocationRepository.getPlanningFields(rowIds)).map(toPlannedFile);
  const loadFiles = (rowIds, options) => loadInPages(rowIds, loadPage, options);

  async function requireFiles(rowIds, options) {
    const loadedFiles = await loadFiles(rowIds, options);
    if (loadedFiles.length === 0) {
      throw new CodedError('NOT_FOUND', 'None of rowIds is indexed');
    }
    return loadedFiles;
  }

  /**
   * Returns the files of `duplicates`, each with its `kept` file. `expected` is what the search
   * saw. With `includesSidecars` it also has the sidecars that the index knows.
   */
  async function loadDuplicates(duplicates, { includesSidecars, signal }) {
    const keptRowIds = new Set();
    await forEachInSlices(scheduler, duplicates, ({ kept }) => keptRowIds.add(kept.rowId));
    const markedRowIds = duplicates.map(getRowId);
    const indexByRowId = (rows) => indexInSlices(scheduler, rows, getRowId);
    const keptFilesByRowId = await indexByRowId(await loadFiles([...keptRowIds], { signal }));
    const duplicatesByRowId = await indexByRowId(duplicates);
    const sidecarRowIds = includesSidecars ? markedRowIds.concat([...keptRowIds]) : [];
    const listedFieldsByRowId = await indexByRowId(
      await loadInPages(sidecarRowIds, relocationRepository.getListedFields, { signal }),
    );

    function toExpected({ rowId, sizeBytes, mtime, hash }) {
      const listedFields = listedFieldsByRowId.get(rowId);
      const sidecarVersions = listedFields && getSidecarVersions(listedFields);
      return { sizeBytes, mtime, hash, sidecarVersions };
    }

    return mapInSlices(scheduler, await requireFiles(markedRowIds, { signal }), (file) => {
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

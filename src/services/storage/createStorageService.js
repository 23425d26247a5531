import { joinPath } from '@/core/paths';
import { createStorageRepository } from '@/database/storageRepository';

export const LARGEST_FILE_COUNT = 4;

const sortBySize = (rows) => rows.sort((first, second) => second.sizeBytes - first.sizeBytes);

function sumRows(rows) {
  const sumField = (name) => rows.reduce((total, row) => total + row[name], 0);
  return { fileCount: sumField('fileCount'), sizeBytes: sumField('sizeBytes') };
}

/** Adds up the `rows` that have one value of `keyName`, and returns the largest total first. */
function sumRowsBy(rows, keyName) {
  const rowsByKey = new Map(rows.map((row) => [row[keyName], []]));
  rows.forEach((row) => rowsByKey.get(row[keyName]).push(row));
  return sortBySize(
    [...rowsByKey].map(([key, keyRows]) => ({ [keyName]: key, ...sumRows(keyRows) })),
  );
}

/**
 * What takes the space, from the index alone. Each method takes a `location`, which is
 * `{ sourceId, path }`, or null for all sources.
 */
export function createStorageService({ database, sources }) {
  const repository = createStorageRepository(database);

  function listRoots(location) {
    return location
      ? [location]
      : sources.getSources().map(({ id }) => ({ sourceId: id, path: '' }));
  }

  async function queryRoots(location, queryRoot) {
    return (await Promise.all(listRoots(location).map(queryRoot))).flat();
  }

  async function getRootTotals(root) {
    return (await repository.getTotals(root)).map((row) => ({ ...row, sourceId: root.sourceId }));
  }

  function listChildren(location, rows) {
    if (location === null) {
      return sumRowsBy(rows, 'sourceId').map((totals) => ({ ...totals, path: '' }));
    }
    return sumRowsBy(rows, 'childName').map(({ childName, ...totals }) => ({
      ...totals,
      sourceId: location.sourceId,
      path: joinPath(location.path, childName),
      isOwnFiles: childName === '',
    }));
  }

  /** `isComplete` is false while a source has had no listing that counts these files. */
  async function getUnindexedFiles(location) {
    const rows = await queryRoots(location, repository.getUnindexedExtensions);
    const countedFlags = await queryRoots(location, ({ sourceId }) =>
      repository.hasCountedUnindexedFiles(sourceId),
    );
    return {
      ...sumRows(rows),
      sidecarCount: rows.reduce((total, row) => total + row.sidecarCount, 0),
      extensions: sumRowsBy(rows, 'extension'),
      isComplete: countedFlags.every(Boolean),
    };
  }

  /**
   * Resolves with `fileCount` and `sizeBytes`, in all and for each of `kinds` and `children`: the
   * sources, or the subdirectories and, with `isOwnFiles`, the files beside them.
   */
  async function getUsage(location) {
    const rows = await queryRoots(location, getRootTotals);
    const largestFiles = await queryRoots(location, (root) =>
      repository.getLargestFiles(root, LARGEST_FILE_COUNT),
    );
    return {
      ...sumRows(rows),
      kinds: sumRowsBy(rows, 'kind'),
      children: listChildren(location, rows),
      largestFiles: sortBySize(largestFiles).slice(0, LARGEST_FILE_COUNT),
      unindexedFiles: await getUnindexedFiles(location),
    };
  }

  async function getUnindexedDirectories(location, extension) {
    const queryRoot = (root) => repository.getUnindexedDirectories(root, extension);
    return sortBySize(await queryRoots(location, queryRoot));
  }

  async function getTotalSize() {
    const extents = await queryRoots(null, ({ sourceId }) => sources.getExtent(sourceId));
    return extents.reduce((total, extent) => total + extent.sizeBytes, 0);
  }

  return {
    getUsage,
    getTotalSize,
    getUnindexedFiles,
    getUnindexedDirectories,
    getKindRowIds: (location, kind) =>
      queryRoots(location, (root) => repository.getKindRowIds(root, kind)),
  };
}

import { throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { getBaseName } from '@/core/paths';
import { splitIntoBatches } from '@/core/slices';
import { sortByText } from '@/core/sortKeys';
import { createBrowsingRepository } from '@/database/browsingRepository';
import { createListingReader } from './createListingReader';
import { createSortKeyUpdater } from './createSortKeyUpdater';
import { buildRowFlags, clearMissingCells, filterRowIds, toRowIdArray } from './rowIdLists';

const TOTALS_BATCH_SIZE = 10_000;
const CHEAPEST_SORT = { key: 'name', direction: 'ascending' };

function sortByName(directories) {
  const namedDirectories = directories.map((directory) => ({
    name: getBaseName(directory.path),
    ...directory,
  }));
  return sortByText(namedDirectories, (directory) => directory.name);
}

/**
 * A listing is `{ rowIds, sections, tileCount, fileCount, isComplete }`. `rowIds` is an Int32Array
 * of tiles. A first page can be incomplete, and then has null counts unless it is of whole sources.
 * A section is `{ key, title, start, count }`, with key null for the tiles that lack the sorted
 * field; a sort without headers has no sections.
 */
export function createBrowsingService({ database, events, files, scheduler, sources }) {
  const repository = createBrowsingRepository(database);
  const { getListing, getFirstPage } = createListingReader({ repository, scheduler });
  const { updateSortKeys } = createSortKeyUpdater({ database, events, scheduler, sources });

  let sortKeyUpdate = null;

  function start() {
    sortKeyUpdate = updateSortKeys().catch((error) => events.emit(EVENTS.backgroundError, error));
  }

  /** Returns `{ fileCount, sizeBytes }` of the files that the tiles `rowIds` of `scope` stand for. */
  async function getTotals(scope, rowIds, { signal } = {}) {
    const totals = { fileCount: 0, sizeBytes: 0 };
    for (const batch of splitIntoBatches(rowIds, TOTALS_BATCH_SIZE)) {
      throwIfCancelled(signal);
      const { fileCount, sizeBytes } = await repository.sumFiles(batch, scope);
      totals.fileCount += fileCount;
      totals.sizeBytes += sizeBytes;
    }
    return totals;
  }

  /**
   * Returns the listing of a ranking or a layout, `cells`, without the tiles that have left
   * `scope`. It also has `cells`, with 0 for those tiles, and `unlistedCount`, the number of tiles
   * of `scope` that `cells` lacks.
   */
  async function getArrangedListing(scope, cells, { signal } = {}) {
    const scopeListing = await getListing(scope, CHEAPEST_SORT, { signal });
    const flags = buildRowFlags(scopeListing.rowIds);
    await scheduler.yieldThread(signal);
    const rowIds = filterRowIds(cells, flags);
    const unlistedCount = scopeListing.tileCount - rowIds.length;
    const { fileCount } =
      unlistedCount === 0 ? scopeListing : await getTotals(scope, rowIds, { signal });
    return {
      rowIds,
      sections: [],
      tileCount: rowIds.length,
      fileCount,
      isComplete: true,
      cells: clearMissingCells(cells, flags),
      unlistedCount,
    };
  }

  /** Returns a Map of each rating, from -1 to 5, that a tile of `scope` has to their number. */
  async function countRatings(scope) {
    const rows = await repository.countRatedTiles(scope);
    if (rows.length === 0) {
      return new Map();
    }
    const { tileCount } = await repository.countTiles(scope);
    const unratedCount = rows.reduce((count, row) => count - row.tileCount, tileCount);
    return new Map([[0, unratedCount], ...rows.map((row) => [row.rating, row.tileCount])]);
  }

  /** Returns an array of the row ids of all files that the tiles `rowIds` of `scope` stand for. */
  async function getFileRowIds(scope, rowIds) {
    return scope.showsEachFile ? toRowIdArray(rowIds) : files.expandPairs(rowIds);
  }

  /** Returns `{ subdirectories }`, each `{ name, path }`, or null when the directory is gone. */
  async function getDirectory(sourceId, path) {
    if (path !== '' && !(await files.findDirectory(sourceId, path))) {
      return null;
    }
    return { subdirectories: sortByName(await repository.getSubdirectories(sourceId, path)) };
  }

  return {
    start,
    waitUntilIdle: async () => sortKeyUpdate,
    getFirstPage,
    getListing,
    getArrangedListing,
    getSortedRowIds: async (scope, sort) => toRowIdArray((await getListing(scope, sort)).rowIds),
    getFileRowIds,
    getTotals,
    countRatings,
    hasFeatures: repository.hasFeatures,
    getDirectory,
    getSubdirectories: async (sourceId, path) =>
      sortByName(await repository.getCountedSubdirectories(sourceId, path)),
  };
}

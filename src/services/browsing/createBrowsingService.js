import { throwIfCancelled } from '@/core/errors';
import { getBaseName } from '@/core/paths';
import { createSortKey } from '@/core/text';
import { createBrowsingRepository, NO_LIMIT } from '@/database/browsingRepository';
import { getCompanionKey, isPair } from '@/formats/companions';
import {
  buildRowFlags,
  clearMissingCells,
  filterRowIds,
  parseRowIds,
  toRowIdArray,
} from './rowIdLists';

/** At least as many files as the grid ever mounts. */
export const FIRST_PAGE_SIZE = 300;

const SIZE_CHUNK_LENGTH = 10_000;
const UNGROUPED_SECTION_KEY = '';
const CHEAPEST_SORT = { key: 'size', direction: 'ascending' };

function sortByName(directories) {
  return directories
    .map((directory) => ({ directory, sortKey: createSortKey(directory.path) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ directory }) => ({ name: getBaseName(directory.path), ...directory }));
}

/**
 * A listing is `{ rowIds, sections, fileCount }`. `rowIds` is an Int32Array, shorter than
 * `fileCount` on a first page. A section is `{ key, title, start, count }`, with key null for the
 * files that lack the sorted field; a sort without headers has no sections.
 */
export function createBrowsingService({ database, files, scheduler }) {
  const repository = createBrowsingRepository(database);

  async function readListing(scope, sort, { limit, signal }) {
    const { rowIdText, sections } = await repository.getOrderedFiles(scope, sort, limit);
    let fileCount = 0;
    for (const section of sections) {
      section.start = fileCount;
      fileCount += section.count;
    }
    return {
      rowIds: await scheduler.run(parseRowIds(rowIdText, fileCount), { signal }),
      sections: sections.filter((section) => section.key !== UNGROUPED_SECTION_KEY),
      fileCount,
    };
  }

  function getListing(scope, sort, { signal } = {}) {
    return readListing(scope, sort, { limit: NO_LIMIT, signal });
  }

  async function getFirstPage(scope, sort) {
    const page = await readListing(scope, sort, { limit: FIRST_PAGE_SIZE });
    const hasMore = page.fileCount === FIRST_PAGE_SIZE;
    return hasMore ? { ...page, fileCount: await repository.countFiles(scope) } : page;
  }

  /**
   * Returns the listing of a ranking or a layout, `cells`, without the files that have left
   * `scope`. It also has `cells`, with 0 for those files, and `unlistedCount`, the number of files
   * of `scope` that `cells` lacks.
   */
  async function getArrangedListing(scope, cells, { signal } = {}) {
    const scopeListing = await getListing(scope, CHEAPEST_SORT, { signal });
    const flags = buildRowFlags(scopeListing.rowIds);
    await scheduler.yieldThread(signal);
    const rowIds = filterRowIds(cells, flags);
    return {
      rowIds,
      sections: [],
      fileCount: rowIds.length,
      cells: clearMissingCells(cells, flags),
      unlistedCount: scopeListing.fileCount - rowIds.length,
    };
  }

  async function getTotalSize(rowIds, { signal } = {}) {
    let sizeBytes = 0;
    for (let start = 0; start < rowIds.length; start += SIZE_CHUNK_LENGTH) {
      throwIfCancelled(signal);
      sizeBytes += await repository.sumSizes(rowIds.slice(start, start + SIZE_CHUNK_LENGTH));
    }
    return sizeBytes;
  }

  /** Returns `{ subdirectories }`, each `{ name, path }`, or null when the directory is gone. */
  async function getDirectory(sourceId, path) {
    if (path !== '' && !(await files.findDirectory(sourceId, path))) {
      return null;
    }
    return { subdirectories: sortByName(await repository.getSubdirectories(sourceId, path)) };
  }

  /** Returns the names of the other files of a RAW+JPEG pair or a Live Photo. */
  async function getPairedNames(file) {
    const rowIds = await repository.findRowIdsByStem(file, getCompanionKey(file.name));
    const candidates = await files.getFiles(rowIds);
    return candidates.filter((other) => isPair(file, other)).map((other) => other.name);
  }

  return {
    getPairedNames,
    getFirstPage,
    getListing,
    getArrangedListing,
    getSortedRowIds: async (scope, sort) => toRowIdArray((await getListing(scope, sort)).rowIds),
    getTotalSize,
    getDirectory,
    getSubdirectories: async (sourceId, path) =>
      sortByName(await repository.getCountedSubdirectories(sourceId, path)),
  };
}

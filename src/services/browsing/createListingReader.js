import { coversWholeSources, NO_LIMIT } from '@/database/browsingRepository';
import { buildSortPlan, selectSections, UNGROUPED_SECTION_KEY } from '@/database/sortOrders';
import { parseRowIds } from './rowIdLists';
import { assignStarts, joinSections, sortByKeyText } from './sections';

/** At least as many tiles as the grid ever mounts. */
export const FIRST_PAGE_SIZE = 300;

/** This many sections fill any screen, even with one tile each. */
const FIRST_PAGE_SECTION_COUNT = 16;

const UNKNOWN_COUNTS = { tileCount: null, fileCount: null };

/** Reads the tiles of a scope in the order of a field sort. */
export function createListingReader({ repository, scheduler }) {
  /** Returns `{ rowIds, sections, isTruncated }`. */
  async function readTiles(scope, plan, { limit, isScan, direction, signal }) {
    const { rowIdText, sections } = await repository.getOrderedTiles(scope, plan, {
      limit,
      isScan,
    });
    const rowCount = assignStarts(sections);
    const rowIds = await scheduler.run(parseRowIds(rowIdText, rowCount), { signal });
    const isTruncated = rowCount === limit;
    if (!plan.textValues && !plan.canRepeatTiles) {
      const hasHeaders = sections[0]?.key !== UNGROUPED_SECTION_KEY;
      return { rowIds, sections: hasHeaders ? sections : [], isTruncated };
    }
    const orderedSections = plan.textValues
      ? await scheduler.run(sortByKeyText(sections, direction), { signal })
      : sections;
    const tiles = await scheduler.run(joinSections(rowIds, orderedSections), { signal });
    return { ...tiles, isTruncated };
  }

  async function readAllTiles(scope, sort, { signal }) {
    const options = { ...sort, limit: NO_LIMIT, isScan: coversWholeSources(scope), signal };
    return readTiles(scope, buildSortPlan(sort, scope), options);
  }

  async function getListing(scope, sort, { signal } = {}) {
    const [{ rowIds, sections }, counts] = await Promise.all([
      readAllTiles(scope, sort, { signal }),
      repository.countTiles(scope),
    ]);
    // The counts are of a later snapshot, which can differ while a source is indexing.
    const fileCount = rowIds.length + counts.fileCount - counts.tileCount;
    return { rowIds, sections, tileCount: rowIds.length, fileCount, isComplete: true };
  }

  /** Returns the start of a sort by text, or null when its first sections do not fill a screen. */
  async function readFirstTextSections(scope, plan, options) {
    const keys = [...(await repository.getDistinctValues(plan.textValues)), null];
    const sections = await scheduler.run(
      sortByKeyText(
        keys.map((key) => ({ key })),
        options.direction,
      ),
    );
    const firstKeys = sections.slice(0, FIRST_PAGE_SECTION_COUNT).map(({ key }) => key);
    const page = await readTiles(scope, selectSections(plan, firstKeys), options);
    if (page.isTruncated || firstKeys.length === keys.length) {
      return page;
    }
    return page.sections.length >= FIRST_PAGE_SECTION_COUNT / 2
      ? { ...page, isTruncated: true }
      : null;
  }

  async function getFirstPage(scope, sort) {
    const plan = buildSortPlan(sort, scope);
    const isScan = coversWholeSources(scope) || (await repository.isLargeScope(scope));
    const options = { ...sort, limit: FIRST_PAGE_SIZE, isScan };
    const page = plan.textValues
      ? isScan && (await readFirstTextSections(scope, plan, options))
      : await readTiles(scope, plan, options);
    if (!page) {
      return getListing(scope, sort);
    }
    const { rowIds, sections, isTruncated } = page;
    const hasCounts = !isTruncated || coversWholeSources(scope);
    const counts = hasCounts ? await repository.countTiles(scope) : UNKNOWN_COUNTS;
    return { rowIds, sections, ...counts, isComplete: !isTruncated };
  }

  return { getListing, getFirstPage };
}

import { EVENTS } from '@/core/events';

const PAGE_SIZE = 1000;

/** Visits, resets and deletes the index rows of one source. */
export function createSourceIndexes({ access, events, locks, registry, repository, thumbnails }) {
  /** Calls `handlePage` with `{ rowId, thumbnailName }` of all files of a source, in pages. */
  async function forEachFilePage(sourceId, handlePage) {
    let page = await repository.getFilePage(sourceId, 0, PAGE_SIZE);
    while (page.length > 0) {
      await handlePage(page);
      page = await repository.getFilePage(sourceId, page.at(-1).rowId, PAGE_SIZE);
    }
  }

  /** Records that the rows of a source were deleted. The caller holds its lock. */
  async function resetSource(sourceId, indexStatus) {
    await registry.saveSource(sourceId, {
      indexStatus,
      lastScan: null,
      scanErrorCode: null,
      unreadablePaths: [],
    });
    events.emit(EVENTS.filesChanged, { sourceId, rowIds: null, isStructural: true });
  }

  /** The thumbnails are deleted first, which frees the space that deleting the rows needs. */
  async function deleteSource(sourceId) {
    const source = registry.getSource(sourceId);
    await locks.runExclusive([sourceId], async () => {
      await forEachFilePage(sourceId, (page) =>
        thumbnails.deleteThumbnails(page.map((file) => file.thumbnailName)),
      );
      await repository.deleteIndex(sourceId);
      await resetSource(sourceId, 'idle');
      await registry.deleteSource(sourceId);
    });
    events.emit(EVENTS.sourceRemoved, { sourceId });
    await access.releaseUnusedAccess(source);
  }

  return { forEachFilePage, resetSource, deleteSource };
}

import { forEachBatch, forEachInSlices } from '@/core/slices';
import { buildThumbnailRenewal, createThumbnailRepository } from '@/database/thumbnailRepository';

const BATCH_SIZE = 1000;
export const NAME_PAGE_SIZE = 5000;

/**
 * Makes the thumbnail files match the index. `onFilesQueued({ sourceId })` is called for each source
 * that has thumbnails to make again.
 */
export function createThumbnailAudit({ database, scheduler, sources, thumbnails, onFilesQueued }) {
  const repository = createThumbnailRepository(database);
  const renewedRowIds = new Set();
  let runningAudit = null;

  async function queueFiles(files) {
    await forEachBatch(files, { batchSize: BATCH_SIZE, scheduler }, (batch) =>
      database.executeBatch([buildThumbnailRenewal(batch.map((file) => file.rowId))]),
    );
    for (const sourceId of new Set(files.map((file) => file.sourceId))) {
      await sources.refreshCounts(sourceId);
      onFilesQueued({ sourceId });
    }
  }

  /** Pages miss no name of an earlier launch, because a name never passes to another row. */
  async function readIndexedNames() {
    const names = new Set();
    let page = { lastRowId: 0 };
    do {
      page = await repository.getNamePage(page.lastRowId, NAME_PAGE_SIZE);
      page.names.forEach((name) => names.add(name));
    } while (page.names.length === NAME_PAGE_SIZE);
    return names;
  }

  /** The index is read first: a row names a file only after that file has been stored. */
  async function compareNames() {
    const missingNames = await readIndexedNames();
    const orphanNames = [];
    await forEachInSlices(scheduler, await thumbnails.listThumbnailNames(), (name) => {
      const isIndexed = missingNames.delete(name);
      // The row of a new thumbnail may be waiting for its write.
      if (!isIndexed && !thumbnails.isFromThisLaunch(name)) {
        orphanNames.push(name);
      }
    });
    return { missingNames, orphanNames };
  }

  async function runAudit() {
    const { missingNames, orphanNames } = await compareNames();
    await forEachBatch(
      orphanNames,
      { batchSize: BATCH_SIZE, scheduler },
      thumbnails.deleteThumbnails,
    );
    if (missingNames.size > 0) {
      await queueFiles(await repository.findUnqueuedFiles(missingNames));
    }
  }

  /** Deletes the files that no row names, and queues the rows whose file is missing. */
  function auditThumbnails() {
    runningAudit ??= runAudit().finally(() => {
      runningAudit = null;
    });
    return runningAudit;
  }

  /** Queues a file whose thumbnail could not be shown, at most once in a launch. */
  async function renewThumbnail(file) {
    if (!renewedRowIds.has(file.rowId)) {
      renewedRowIds.add(file.rowId);
      await queueFiles([file]);
    }
  }

  return { auditThumbnails, renewThumbnail };
}

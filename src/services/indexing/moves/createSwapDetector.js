import { throwIfCancelled } from '@/core/errors';
import { forEachBatch } from '@/core/slices';
import { buildContentReset } from '@/database/listingRepository';
import { createMoveRepository } from '@/database/moveRepository';

const BATCH_SIZE = 100;

/**
 * A listing cannot see that two files with one size and mtime have swapped names. Where one of them
 * has user data, the returned function compares their headers and queues those that changed.
 */
export function createSwapDetector({
  database,
  scheduler,
  thumbnails,
  userData,
  readHeaderHash,
  writeBatch,
}) {
  const repository = createMoveRepository(database);

  /** A file that cannot be read now stays as it is until the next scan. */
  async function selectChangedFiles({ signal }, files) {
    const changedFiles = [];
    await forEachBatch(files, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
      const outcomes = await Promise.allSettled(batch.map((file) => readHeaderHash(file, signal)));
      const hasChanged = ({ headerHash }, index) =>
        outcomes[index].status === 'fulfilled' && outcomes[index].value !== headerHash;
      changedFiles.push(...batch.filter(hasChanged));
    });
    throwIfCancelled(signal);
    return changedFiles;
  }

  async function queueFiles(session, files) {
    const rowIds = files.map(({ rowId }) => rowId);
    await writeBatch(session, buildContentReset(rowIds), {
      rowIds,
      isStructural: true,
      beforeWrite: () => userData.suspendMissingFiles(files),
    });
    await thumbnails.deleteThumbnails(files.map(({ thumbnailName }) => thumbnailName));
  }

  return async function detectSwaps(session) {
    const files = await repository.getAmbiguousFiles(session.sourceId);
    const filesWithData = files.filter(({ hasRecord }) => hasRecord);
    const changedFiles = await selectChangedFiles(session, filesWithData);
    if (changedFiles.length > 0) {
      const otherFiles = files.filter(({ hasRecord }) => !hasRecord);
      await queueFiles(session, [
        ...changedFiles,
        ...(await selectChangedFiles(session, otherFiles)),
      ]);
    }
  };
}

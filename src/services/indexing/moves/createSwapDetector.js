import { forEachBatch } from '@/core/slices';
import { buildContentReset } from '@/database/listingRepository';
import { createMoveRepository } from '@/database/moveRepository';
import { readCachedHeaderHash } from './readCachedHeaderHash';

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
  async function selectChangedFiles({ signal }, files, headerHashes) {
    const reading = { headerHashes, readHeaderHash, signal };
    const changedFiles = [];
    await forEachBatch(files, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
      const hashes = await Promise.all(batch.map((file) => readCachedHeaderHash(file, reading)));
      const hasChanged = ({ headerHash }, index) =>
        hashes[index] !== null && hashes[index] !== headerHash;
      changedFiles.push(...batch.filter(hasChanged));
    });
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

  return async function detectSwaps(session, headerHashes) {
    const files = await repository.getAmbiguousFiles(session.sourceId);
    const filesWithData = files.filter(({ hasRecord }) => hasRecord);
    const changedFiles = await selectChangedFiles(session, filesWithData, headerHashes);
    if (changedFiles.length > 0) {
      const otherFiles = files.filter(({ hasRecord }) => !hasRecord);
      await queueFiles(session, [
        ...changedFiles,
        ...(await selectChangedFiles(session, otherFiles, headerHashes)),
      ]);
    }
  };
}

import { throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { splitIntoBatches } from '@/core/slices';
import { READ_CONCURRENCY } from './createPipeline';

const BATCH_SIZE = 8 * READ_CONCURRENCY;

/** Hashes chosen files ahead of the pipeline. It takes no lock, so an exclusive task may call it. */
export function createFileHasher({
  database,
  events,
  files,
  scheduler,
  sources,
  userData,
  computeHashUpdate,
  limitReads,
}) {
  async function hashFile(file, signal) {
    throwIfCancelled(signal);
    return computeHashUpdate(file);
  }

  /** Returns the row ids that could not be read. */
  async function hashBatch(rowIds, signal) {
    const unhashedFiles = (await files.getFiles(rowIds)).filter((file) => file.hash === null);
    const outcomes = await Promise.allSettled(
      unhashedFiles.map((file) => limitReads(() => hashFile(file, signal))),
    );
    const hashedFiles = unhashedFiles.filter((_, index) => outcomes[index].value);
    const failedFiles = unhashedFiles.filter((_, index) => !outcomes[index].value);
    await database.executeBatch(outcomes.map((outcome) => outcome.value).filter(Boolean));
    await userData.verifyFiles(hashedFiles.map((file) => file.rowId));
    for (const sourceId of new Set(hashedFiles.map((file) => file.sourceId))) {
      events.emit(EVENTS.filesChanged, { sourceId, rowIds, isStructural: false });
    }
    throwIfCancelled(signal);
    for (const sourceId of new Set(failedFiles.map((file) => file.sourceId))) {
      await sources.requireReachable(sourceId);
    }
    return failedFiles.map((file) => file.rowId);
  }

  /**
   * Stores the SHA-256 of those of `rowIds` that have none. An unreadable file keeps none and is
   * returned in `failedRowIds`; an unreachable source rejects.
   */
  return async function hashFiles(rowIds, { signal, onProgress } = {}) {
    const batches = splitIntoBatches(Array.from(rowIds), BATCH_SIZE);
    const failedRowIds = [];
    for (const [index, batch] of batches.entries()) {
      await scheduler.waitUntilResumed();
      failedRowIds.push(...(await hashBatch(batch, signal)));
      onProgress?.((index + 1) / batches.length);
    }
    return { failedRowIds };
  };
}

import { EVENTS } from '@/core/events';
import { createColorVectorRepository } from '@/database/colorVectorRepository';
import { sampleThumbnail } from '../sampleThumbnail';

const BATCH_SIZE = 50;

/** Recomputes the color vectors of an earlier release from the thumbnails, so it needs no source. */
export function createColorRefresher({
  appStorage,
  database,
  events,
  imageProcessor,
  scheduler,
  thumbnails,
}) {
  const repository = createColorVectorRepository(database);
  let runningTask = null;
  let isStopped = false;

  /** Returns null for a thumbnail that is gone. Indexing renders it again, with a new vector. */
  async function computeVector({ rowId, thumbnailName }) {
    try {
      const uri = thumbnails.getThumbnailUri(thumbnailName);
      const { colorVector } = await sampleThumbnail({ appStorage, imageProcessor }, uri);
      return { rowId, colorVector };
    } catch (error) {
      if (error.code === 'DECODE_FAILED' || error.code === 'NOT_FOUND') {
        return null;
      }
      throw error;
    }
  }

  async function refreshVectors() {
    let files = await repository.getOutdatedFiles(0, BATCH_SIZE);
    while (files.length > 0 && !isStopped) {
      const refreshedFiles = [];
      for (const file of files) {
        await scheduler.waitUntilResumed();
        refreshedFiles.push(await computeVector(file));
      }
      if (refreshedFiles.some(Boolean)) {
        await repository.replaceColorVectors(refreshedFiles.filter(Boolean));
      }
      files = await repository.getOutdatedFiles(files.at(-1).rowId, BATCH_SIZE);
    }
  }

  /** Does not wait. An interrupted refresh continues at the next launch. */
  function start() {
    runningTask = refreshVectors().catch((error) => events.emit(EVENTS.backgroundError, error));
  }

  /** Resolves when no query is left to run, so that the index can be replaced. */
  async function stop() {
    isStopped = true;
    await runningTask;
  }

  return { start, stop, waitUntilIdle: async () => runningTask };
}

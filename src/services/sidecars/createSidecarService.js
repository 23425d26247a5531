import { Mutex } from 'async-mutex';
import { forEachPage } from '@/core/concurrency';
import { EVENTS } from '@/core/events';
import { createSidecarRepository } from '@/database/sidecarRepository';
import { isProprietaryRaw } from './createSidecarFinder';
import { createSidecarReader } from './createSidecarReader';
import { createSidecarSaver } from './createSidecarSaver';
import { hasUnsavedChanges } from './savedStates';

const PHOTO_PAGE_SIZE = 1000;

/** Saves tags, ratings and dates to XMP sidecars, and reads later edits back: docs/sidecars.md. */
export function createSidecarService({
  database,
  events,
  fileOperations,
  fileSystem,
  hasher,
  scheduler,
  sources,
  userData,
}) {
  const repository = createSidecarRepository(database);
  const mutex = new Mutex();
  const diskParts = { fileSystem, scheduler, sources, userData };
  const savePhotos = createSidecarSaver({ ...diskParts, fileOperations, hasher });
  const readBack = createSidecarReader({ ...diskParts, forEachPhoto });

  /** Calls `visit` with the files of each photo in `scope` that has user data. */
  async function forEachPhoto(scope, { isSavedOnly = false, signal, onProgress }, visit) {
    const tileRowIds = await repository.getTileRowIds(scope, { isSavedOnly });
    const visitPage = async (page) => (await repository.getPhotos(page)).forEach(visit);
    await forEachPage(tileRowIds, visitPage, { pageSize: PHOTO_PAGE_SIZE, signal, onProgress });
  }

  /** Returns how many photos have unsaved changes: with a proprietary RAW file, and without one. */
  async function countUnsavedPhotos(scope, options = {}) {
    const counts = { rawCount: 0, otherCount: 0 };
    await forEachPhoto(scope, options, (files) => {
      if (hasUnsavedChanges(files)) {
        counts[files.some(isProprietaryRaw) ? 'rawCount' : 'otherCount'] += 1;
      }
    });
    return counts;
  }

  /** Resolves with `{ savedCount, failures, isCancelled }`. */
  async function saveSidecars(scope, { signal, onProgress } = {}) {
    // The recovery of an interrupted save may still write the same sidecars.
    await fileOperations.waitUntilIdle();
    const photos = [];
    await forEachPhoto(scope, { signal }, (files) => {
      if (hasUnsavedChanges(files)) {
        photos.push(files);
      }
    });
    return savePhotos(photos, { signal, onProgress });
  }

  events.on(EVENTS.sourceIndexed, ({ sourceId }) =>
    mutex
      .runExclusive(() => readBack(sourceId))
      .catch((error) => events.emit(EVENTS.backgroundError, error)),
  );

  return {
    countUnsavedPhotos: (scope, options) =>
      mutex.runExclusive(() => countUnsavedPhotos(scope, options)),
    saveSidecars: (scope, options) => mutex.runExclusive(() => saveSidecars(scope, options)),
    waitUntilIdle: () => mutex.runExclusive(() => {}),
  };
}

import pLimit from 'p-limit';
import { throwIfCancelled } from '@/core/errors';
import { toTrashLocation } from './trashLocations';

const RENDER_CONCURRENCY = 2;

/** Returns `loadThumbnail`, which renders a thumbnail that is not stored, as after a reinstall. */
export function createTrashThumbnailLoader({ createDisk, mediaReader, sources, thumbnailStore }) {
  const limitRendering = pLimit(RENDER_CONCURRENCY);
  // The tiles of one screen share their listings. The view is dropped when none is waiting.
  let sharedDisk = null;

  async function renderThumbnail(trashFile, signal) {
    throwIfCancelled(signal);
    sharedDisk ??= createDisk();
    const entry = await sharedDisk.requireEntry(toTrashLocation(trashFile));
    const { info } = await mediaReader.readInfo(entry);
    const jpegUri = await mediaReader.renderThumbnail({ ...entry, ...info });
    await thumbnailStore.ensureDirectory(trashFile.sourceId);
    await thumbnailStore.storeThumbnail(trashFile, jpegUri);
    return thumbnailStore.findThumbnail(trashFile);
  }

  /** Resolves with a URI, or with null for a document, or while the file's drive is away. */
  return async function loadThumbnail(trashFile, { signal } = {}) {
    if (trashFile.mediaType === null) {
      return null;
    }
    const storedUri = await thumbnailStore.findThumbnail(trashFile);
    if (storedUri !== null || sources.getSource(trashFile.sourceId)?.accessErrorCode !== null) {
      return storedUri;
    }
    try {
      return await limitRendering(() => renderThumbnail(trashFile, signal));
    } finally {
      if (limitRendering.pendingCount === 0) {
        sharedDisk = null;
      }
    }
  };
}

import pLimit from 'p-limit';
import UPNG from 'upng-js';
import {
  DIFFERENCE_SAMPLE_SIZE,
  hasSampleDifference,
  toColorPlanes,
} from '@/algorithms/duplicates/visibleDifference';
import { throwIfCancelled } from '@/core/errors';

const CONCURRENCY = 2;

// A rescan deletes the thumbnail of a file that changes during the search.
const MISSING_THUMBNAIL_CODES = ['NOT_FOUND', 'DECODE_FAILED'];

/** Returns `haveDifference(keptFile, file, orientationIndex)`, which samples each thumbnail once. */
export function createThumbnailComparer(services, signal) {
  const { appStorage, imageProcessor, scheduler, thumbnails } = services;
  const limitComparisons = pLimit(CONCURRENCY);
  const planesByName = new Map();

  async function readPlanes(thumbnailName) {
    const { uri } = await imageProcessor.resizeImage({
      uri: thumbnails.getThumbnailUri(thumbnailName),
      width: DIFFERENCE_SAMPLE_SIZE,
      height: DIFFERENCE_SAMPLE_SIZE,
      mode: 'stretch',
      format: 'png',
      quality: 100,
    });
    try {
      const [pixelBuffer] = UPNG.toRGBA8(UPNG.decode(await appStorage.readFile(uri)));
      return toColorPlanes(new Uint8Array(pixelBuffer));
    } finally {
      await appStorage.deleteEntry(uri);
    }
  }

  function getPlanes({ thumbnailName }) {
    if (!planesByName.has(thumbnailName)) {
      planesByName.set(thumbnailName, readPlanes(thumbnailName));
    }
    return planesByName.get(thumbnailName);
  }

  /** Pictures that cannot be compared count as different, which leaves them unmarked. */
  async function haveDifference(keptFile, file, orientationIndex) {
    await scheduler.waitUntilResumed();
    throwIfCancelled(signal);
    try {
      const keptPlanes = await getPlanes(keptFile);
      return hasSampleDifference(keptPlanes, await getPlanes(file), orientationIndex);
    } catch (error) {
      if (MISSING_THUMBNAIL_CODES.includes(error.code)) {
        return true;
      }
      throw error;
    }
  }

  return (...comparison) => limitComparisons(haveDifference, ...comparison);
}

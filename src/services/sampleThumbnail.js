import { SAMPLE_SIZE } from '@/algorithms/perceptualHash';
import { decodeFeatures } from './indexing/decodeFeatures';
import { readResizedImage } from './readResizedImage';

/** Samples the thumbnail, not the original, whose subsampled decode aliases on Android. */
export async function sampleThumbnail({ appStorage, imageProcessor }, thumbnailUri) {
  const pngBytes = await readResizedImage(
    { appStorage, imageProcessor },
    {
      uri: thumbnailUri,
      width: SAMPLE_SIZE,
      height: SAMPLE_SIZE,
      mode: 'stretch',
      format: 'png',
      quality: 100,
    },
  );
  return decodeFeatures(pngBytes);
}

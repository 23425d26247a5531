import { VERDICT } from '@/algorithms/duplicates/pixels/verdicts';
import { compareResizedPictures, compareSameSizePictures } from './comparePictures';
import { createPictureReader } from './createPictureReader';
import { computeScale, getTransformedSize } from './pictureGeometry';

/** The native decoder holds the whole picture in memory. */
const MAX_PIXEL_COUNT = 50_000_000;
/** A source that is more times larger than its copy is reduced by a whole factor. */
const MAX_DETAIL_SCALE = 4;

/** Returns the size at which the first file is decoded to repeat its downscaling by `scale`. */
function getDetailedSize({ first, transform }, scale) {
  const { width, height } = getTransformedSize(first, transform);
  const divisor = Math.max(
    Math.ceil(scale / MAX_DETAIL_SCALE),
    Math.sqrt((width * height) / MAX_PIXEL_COUNT),
  );
  return { width: Math.round(width / divisor), height: Math.round(height / divisor) };
}

/**
 * Returns `comparePixels(pair, signal)`, which decodes both files of a result of orderPair at the
 * size of the second. It resolves with a VERDICT, or with null when a file has changed since it was
 * indexed, because the verdict is stored under the indexed hashes.
 */
export function createPixelComparer({
  appStorage,
  fileSystem,
  imageProcessor,
  scheduler,
  sources,
}) {
  const { withLocalFile, withImage, readEncoding, isAsIndexed } = createPictureReader({
    appStorage,
    fileSystem,
    imageProcessor,
    scheduler,
    sources,
  });

  async function compareImages(pair, images, { size, scale, signal }) {
    const { first, second, transform } = pair;
    if (scale === 1 && !transform.isMirrored) {
      const hashes = await Promise.all(images.map(({ uri }) => fileSystem.hashFile(uri)));
      if (hashes[0] === hashes[1]) {
        return VERDICT.equal;
      }
      if (first.isLossless && second.isLossless) {
        return VERDICT.different;
      }
    }
    const encodings = await Promise.all([readEncoding(first, transform), readEncoding(second)]);
    const pictures = encodings.map((encoding, index) => ({ ...encoding, ...images[index] }));
    const run = (computation) => scheduler.run(computation, { signal });
    if (scale === 1) {
      return compareSameSizePictures(pictures, { size, run });
    }
    const withDetailedSource = (handleImage) =>
      withImage(first, { ...getDetailedSize(pair, scale), transform, signal }, handleImage);
    return compareResizedPictures(pictures, { size, scale, run, withDetailedSource });
  }

  function compareFiles(pair, { size, scale, signal }) {
    const { first, second, transform } = pair;
    return withImage(first, { ...size, transform, signal }, (firstImage) =>
      withImage(second, { ...size, signal }, (secondImage) =>
        compareImages(pair, [firstImage, secondImage], { size, scale, signal }),
      ),
    );
  }

  return async function comparePixels(pair, signal) {
    const { first, second } = pair;
    const size = { width: second.width, height: second.height };
    const scale = computeScale(pair);
    if (scale === null) {
      return VERDICT.different;
    }
    if (size.width * size.height > MAX_PIXEL_COUNT) {
      return VERDICT.alike;
    }
    const compareWith = (file) => compareFiles({ ...pair, first: file }, { size, scale, signal });
    // A larger file is decoded twice.
    const verdict = await (scale > 1 ? withLocalFile(first, compareWith) : compareWith(first));
    return (await isAsIndexed(first)) && (await isAsIndexed(second)) ? verdict : null;
  };
}

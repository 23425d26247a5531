import sharp from 'sharp';
import { createRandom } from '@/algorithms/random';

const PATTERN_SIZE = 8;

/**
 * Returns the bytes of a small picture. Equal `seed`s give the same picture at any size; other
 * seeds give unrelated ones. `color` gives a flat picture instead. `exif` is sharp's record of IFDs.
 */
export function buildImage({
  seed = 1,
  width = 96,
  height = 64,
  format = 'jpeg',
  color,
  exif,
} = {}) {
  const getRandom = createRandom(seed);
  const pattern = Uint8Array.from({ length: PATTERN_SIZE ** 2 * 3 }, () => getRandom() * 256);
  const image = color
    ? sharp({ create: { width, height, channels: 3, background: color } })
    : sharp(pattern, { raw: { width: PATTERN_SIZE, height: PATTERN_SIZE, channels: 3 } });
  image.resize(width, height, { fit: 'fill' }).toFormat(format);
  return (exif ? image.withExif(exif) : image).toBuffer();
}

/** Returns a record of each of `paths` to the bytes of a distinct JPEG. */
export async function buildImages(paths, { firstSeed = 1 } = {}) {
  const images = await Promise.all(
    paths.map((_, index) => buildImage({ seed: firstSeed + index })),
  );
  return Object.fromEntries(paths.map((path, index) => [path, images[index]]));
}

import { readEmbeddedJpeg } from '../containers/jpeg';
import { assertWithinFile, readOptionalPart } from '../corruption';
import { readNumber, readSize } from '../tiff/directories';
import { TAG } from '../tiff/tags';
import { readRawPicture } from './rawPicture';

const PANASONIC_TAG = {
  width: 0x0002,
  height: 0x0003,
  rawFormat: 0x002d,
  jpeg: 0x002e,
  dataOffset: 0x0118,
};
const NO_OFFSET = 0xffffffff;
/** Up to this raw format, 16 bytes hold at most 14 pixels. Later formats have no fixed rate. */
const MAX_FIXED_RATE_FORMAT = 7;
const MIN_BYTES_PER_PIXEL = 16 / 14;
/** The tags of the top, left, bottom and right edge. */
const CROP_TAGS = [0x002f, 0x0030, 0x0031, 0x0032];
const SENSOR_BORDER_TAGS = [0x0004, 0x0005, 0x0006, 0x0007];

async function readRectangleSize(directory, tags) {
  const [top, left, bottom, right] = await Promise.all(
    tags.map((tag) => readNumber(directory, tag)),
  );
  return right > left && bottom > top ? { width: right - left, height: bottom - top } : null;
}

/**
 * The stated length of the sensor data is 0 or too large in most models, so the pixels bound it.
 */
async function assertSensorDataIsComplete(reader, main) {
  assertWithinFile(reader, main.cutValueEnds.get(PANASONIC_TAG.jpeg) ?? 0, 'RW2 preview');
  const position =
    (await readNumber(main, PANASONIC_TAG.dataOffset)) ??
    (await readNumber(main, TAG.stripOffsets));
  if (position === null || position === NO_OFFSET) {
    return;
  }
  const size = await readSize(main, PANASONIC_TAG.width, PANASONIC_TAG.height);
  const hasFixedRate = (await readNumber(main, PANASONIC_TAG.rawFormat)) <= MAX_FIXED_RATE_FORMAT;
  const minLength = size && hasFixedRate ? size.width * size.height * MIN_BYTES_PER_PIXEL : 1;
  const statedLength = (await readNumber(main, TAG.stripByteCounts)) || Infinity;
  assertWithinFile(reader, position + Math.floor(Math.min(minLength, statedLength)), 'RW2 data');
}

/** Panasonic uses tag numbers of its own, and keeps the complete EXIF data in the preview. */
export async function readRw2(reader, main) {
  await assertSensorDataIsComplete(reader, main);
  const sensorSize =
    (await readRectangleSize(main, CROP_TAGS)) ??
    (await readRectangleSize(main, SENSOR_BORDER_TAGS));
  const range = main.entries.get(PANASONIC_TAG.jpeg);
  const preview = await readOptionalPart(
    () => range && readEmbeddedJpeg(reader.slice(range.position, range.length)),
  );
  return {
    ...(await readRawPicture(reader, sensorSize, [range])),
    ...(preview?.exif ? { exif: preview.exif } : null),
  };
}

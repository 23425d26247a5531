import { readUint } from '../bytes';
import { readEmbeddedJpeg } from '../containers/jpeg';
import { assertWithinFile, readOptionalPart } from '../corruption';
import { readNumber, readSize, readTagBytes } from '../tiff/directories';
import { TAG } from '../tiff/tags';
import { readRawPicture } from './rawPicture';

const PANASONIC_TAG = {
  width: 0x0002,
  height: 0x0003,
  rawFormat: 0x002d,
  jpeg: 0x002e,
  stripeOffsets: 0x0044,
  stripeBitCounts: 0x0046,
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

/** A stripe table is a count of two bytes, then values of four. */
async function readStripeTable(main, tag) {
  const table = (await readTagBytes(main, tag)) ?? [];
  const count = table.length < 2 ? 0 : readUint(table, 0, 2, main.tiff.isLittleEndian);
  return Array.from({ length: Math.min(count, Math.floor((table.length - 2) / 4)) }, (_, index) =>
    readUint(table, 2 + index * 4, 4, main.tiff.isLittleEndian),
  );
}

/** The variable-rate format lists its stripes, as panasonicC8_load_raw in LibRaw reads them. */
async function assertStripesAreComplete(reader, main) {
  const offsets = await readStripeTable(main, PANASONIC_TAG.stripeOffsets);
  const bitCounts = await readStripeTable(main, PANASONIC_TAG.stripeBitCounts);
  offsets.forEach((offset, index) =>
    assertWithinFile(reader, offset + Math.ceil((bitCounts[index] ?? 0) / 8), 'RW2 stripe'),
  );
}

/**
 * The stated length of the sensor data is 0 or too large in most models, so the pixels bound it.
 */
async function assertSensorDataIsComplete(reader, main) {
  assertWithinFile(reader, main.cutValueEnds.get(PANASONIC_TAG.jpeg) ?? 0, 'RW2 preview');
  const hasFixedRate = (await readNumber(main, PANASONIC_TAG.rawFormat)) <= MAX_FIXED_RATE_FORMAT;
  if (!hasFixedRate) {
    await assertStripesAreComplete(reader, main);
  }
  const position =
    (await readNumber(main, PANASONIC_TAG.dataOffset)) ??
    (await readNumber(main, TAG.stripOffsets));
  if (position === null || position === NO_OFFSET) {
    return;
  }
  const size = await readSize(main, PANASONIC_TAG.width, PANASONIC_TAG.height);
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

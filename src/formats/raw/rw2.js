import { readJpeg } from '../containers/jpeg';
import { readOptionalPart } from '../corruption';
import { readNumber } from '../tiff/directories';
import { describeRaw } from './describeRaw';

const JPEG_TAG = 0x002e;
/** The tags of the top, left, bottom and right edge. */
const CROP_TAGS = [0x002f, 0x0030, 0x0031, 0x0032];
const SENSOR_BORDER_TAGS = [0x0004, 0x0005, 0x0006, 0x0007];

async function readRectangleSize(directory, tags) {
  const [top, left, bottom, right] = await Promise.all(
    tags.map((tag) => readNumber(directory, tag)),
  );
  return right > left && bottom > top ? { width: right - left, height: bottom - top } : null;
}

/** Panasonic uses tag numbers of its own, and keeps the complete EXIF data in the preview. */
export async function readRw2(reader, main) {
  const sensorSize =
    (await readRectangleSize(main, CROP_TAGS)) ??
    (await readRectangleSize(main, SENSOR_BORDER_TAGS));
  const range = main.entries.get(JPEG_TAG);
  const preview = await readOptionalPart(
    () => range && readJpeg(reader.slice(range.position, range.length)),
  );
  return {
    ...(await describeRaw(reader, sensorSize, [range])),
    ...(preview?.exif ? { exif: preview.exif } : null),
  };
}

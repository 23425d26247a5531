import { readUint } from '../bytes';
import { assertElementCount, assertWithinFile, readOptionalPart } from '../corruption';
import { readRawPicture } from '../raw/rawPicture';
import { readEmbeddedJpeg } from './jpeg';

export const RAF_SIGNATURE = 'FUJIFILMCCD-RAW';

const OFFSET_TABLE_POSITION = 84;
const CROPPED_SIZE_TAG = 0x0111;

/** The record list is a count, then a tag, a length and a value for each record. */
async function readCroppedSize(recordReader) {
  const recordCount = readUint(await recordReader.read(0, 4), 0, 4);
  assertElementCount(recordCount, 'RAF record');
  let position = 4;
  for (let index = 0; index < recordCount; index += 1) {
    const record = await recordReader.readAtMost(position, 8);
    if (readUint(record, 0, 2) === CROPPED_SIZE_TAG) {
      return { width: readUint(record, 6, 2), height: readUint(record, 4, 2) };
    }
    position += 4 + readUint(record, 2, 2);
  }
  return null;
}

export async function readRaf(reader) {
  const table = await reader.read(OFFSET_TABLE_POSITION, 24);
  const [preview, records, sensorData] = [0, 8, 16].map((offset) => ({
    position: readUint(table, offset, 4),
    length: readUint(table, offset + 4, 4),
  }));
  for (const { position, length } of [preview, records, sensorData]) {
    assertWithinFile(reader, position + length, 'RAF section');
  }
  const { exif, xmp, iptc } = await readEmbeddedJpeg(
    reader.slice(preview.position, preview.length),
  );
  const sensorSize = await readOptionalPart(() =>
    readCroppedSize(reader.slice(records.position, records.length)),
  );
  return {
    format: 'raf',
    ...(await readRawPicture(reader, sensorSize, [preview])),
    exif,
    xmp,
    iptc,
  };
}

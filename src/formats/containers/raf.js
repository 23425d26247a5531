import { readUint } from '../bytes';
import { assertElementCount, readOptionalPart } from '../corruption';
import { describeRaw } from '../raw/describeRaw';
import { readJpeg } from './jpeg';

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
  const table = await reader.read(OFFSET_TABLE_POSITION, 16);
  const [position, length, recordPosition, recordLength] = [0, 4, 8, 12].map((offset) =>
    readUint(table, offset, 4),
  );
  const { exif, xmp, iptc } = await readJpeg(reader.slice(position, length));
  const sensorSize = await readOptionalPart(() =>
    readCroppedSize(reader.slice(recordPosition, recordLength)),
  );
  return {
    format: 'raf',
    ...(await describeRaw(reader, sensorSize, [{ position, length }])),
    exif,
    xmp,
    iptc,
  };
}

import { readUint } from '@/formats/bytes';
import { readJpegSegments } from '@/formats/containers/jpegSegments';

const DEFINE_QUANTIZATION_TABLES = 0xdb;

/** The index in a block, row by row, of each stored step: ITU-T T.81, figure A.6. */
const ZIGZAG_INDEXES = [
  0, 1, 8, 16, 9, 2, 3, 10, 17, 24, 32, 25, 18, 11, 4, 5, 12, 19, 26, 33, 40, 48, 41, 34, 27, 20,
  13, 6, 7, 14, 21, 28, 35, 42, 49, 56, 57, 50, 43, 36, 29, 22, 15, 23, 30, 37, 44, 51, 58, 59, 52,
  45, 38, 31, 39, 46, 53, 60, 61, 54, 47, 55, 62, 63,
];

/** Stores each table of the payload of a DQT segment in `tables`, at its identifier. */
function parseTables(bytes, tables) {
  let offset = 0;
  while (offset < bytes.length) {
    const stepLength = 1 + (bytes[offset] >> 4);
    const table = new Array(ZIGZAG_INDEXES.length);
    for (const [position, index] of ZIGZAG_INDEXES.entries()) {
      table[index] = readUint(bytes, offset + 1 + position * stepLength, stepLength);
    }
    tables[bytes[offset] & 0x0f] = table;
    offset += 1 + table.length * stepLength;
  }
}

/** Resolves with the luma and the chroma quantization table of a JPEG, or null if it has none. */
export async function readQuantizationTables(reader) {
  const tables = [];
  for (const { marker, position, length } of (await readJpegSegments(reader)).segments) {
    if (marker === DEFINE_QUANTIZATION_TABLES) {
      parseTables(await reader.read(position, length), tables);
    }
  }
  return tables[0] ? [tables[0], tables[1] ?? tables[0]] : null;
}

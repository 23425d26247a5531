import { hasSignature, readUint } from '../bytes';
import { assertElementCount, createCorruptionError, readOptionalPart } from '../corruption';
import { FIELD_TYPE, TAG } from './tags';

const BIG_TIFF_MAGIC_NUMBER = 43;
/** The size of one value, indexed by field type; 0 for an undefined type. */
const VALUE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4, 0, 0, 8, 8, 8];

export function hasByteOrderMark(bytes, offset = 0) {
  return hasSignature(bytes, 'II', offset) || hasSignature(bytes, 'MM', offset);
}

/** Reads the header of the TIFF structure at the start of `reader`. */
export async function openTiff(reader) {
  const header = await reader.readAtMost(0, 16);
  if (!hasByteOrderMark(header)) {
    throw createCorruptionError('The TIFF header has no byte order mark');
  }
  const isLittleEndian = hasSignature(header, 'II');
  const magicNumber = readUint(header, 2, 2, isLittleEndian);
  const offsetSize = magicNumber === BIG_TIFF_MAGIC_NUMBER ? 8 : 4;
  const firstOffset = readUint(header, offsetSize, offsetSize, isLittleEndian);
  return { reader, isLittleEndian, magicNumber, offsetSize, firstOffset };
}

/**
 * Reads the image file directory at `offset`. Its `entries` map each tag to
 * `{ type, count, position, length }`; invalid entries are left out. `cutValueEnds` maps the tags
 * whose value does not fit into the file to the position where it would end. `range` covers
 * the count and the entries.
 */
export async function readDirectory(tiff, offset) {
  const { reader, isLittleEndian, offsetSize } = tiff;
  const countSize = offsetSize === 8 ? 8 : 2;
  const entrySize = 4 + 2 * offsetSize;
  const entryCount = readUint(await reader.read(offset, countSize), 0, countSize, isLittleEndian);
  assertElementCount(entryCount, 'TIFF entry');
  const tableLength = entryCount * entrySize;
  const table = await reader.readAtMost(offset + countSize, tableLength + offsetSize);

  const entries = new Map();
  const cutValueEnds = new Map();
  for (let entryOffset = 0; entryOffset < tableLength; entryOffset += entrySize) {
    const type = readUint(table, entryOffset + 2, 2, isLittleEndian);
    const count = readUint(table, entryOffset + 4, offsetSize, isLittleEndian);
    const length = count * (VALUE_SIZES[type] ?? 0);
    const valueOffset = entryOffset + 4 + offsetSize;
    const position =
      length <= offsetSize
        ? offset + countSize + valueOffset
        : readUint(table, valueOffset, offsetSize, isLittleEndian);
    const tag = readUint(table, entryOffset, 2, isLittleEndian);
    if (position + length > reader.sizeBytes) {
      cutValueEnds.set(tag, position + length);
    } else if (length > 0) {
      entries.set(tag, { type, count, position, length });
    }
  }
  const hasNextOffset = table.length === tableLength + offsetSize;
  const nextOffset = hasNextOffset ? readUint(table, tableLength, offsetSize, isLittleEndian) : 0;
  const range = { position: offset, length: countSize + tableLength };
  return { tiff, entries, cutValueEnds, nextOffset, range };
}

export async function readFirstDirectory(reader) {
  const tiff = await openTiff(reader);
  return readDirectory(tiff, tiff.firstOffset);
}

/** Resolves with the value bytes of `tag`, or null. */
export function readTagBytes(directory, tag) {
  const entry = directory.entries.get(tag);
  return entry
    ? directory.tiff.reader.readBlock(entry.position, entry.length)
    : Promise.resolve(null);
}

/** Resolves with the first `maxCount` unsigned values of `tag`; none when it is absent. */
export async function readNumbers(directory, tag, maxCount) {
  const entry = directory.entries.get(tag);
  if (!entry) {
    return [];
  }
  const { reader, isLittleEndian } = directory.tiff;
  const count = Math.min(entry.count, maxCount);
  const valueSize = VALUE_SIZES[entry.type];
  const bytes = await reader.read(entry.position, count * valueSize);
  const readInteger = (offset, byteCount) => readUint(bytes, offset, byteCount, isLittleEndian);
  return Array.from({ length: count }, (_, index) =>
    entry.type === FIELD_TYPE.rational
      ? Math.round(readInteger(index * 8, 4) / (readInteger(index * 8 + 4, 4) || 1))
      : readInteger(index * valueSize, valueSize),
  );
}

export async function readNumber(directory, tag) {
  return (await readNumbers(directory, tag, 1))[0] ?? null;
}

/** Resolves with `{ width, height }` from two tags, or null. */
export async function readSize(directory, widthTag = TAG.imageWidth, heightTag = TAG.imageLength) {
  const width = await readNumber(directory, widthTag);
  const height = await readNumber(directory, heightTag);
  return width && height ? { width, height } : null;
}

/** Resolves with the directory that `tag` points to, or null when it is absent or corrupt. */
export function readLinkedDirectory(directory, tag) {
  return readOptionalPart(async () => {
    const offset = await readNumber(directory, tag);
    return offset ? readDirectory(directory.tiff, offset) : null;
  });
}

/** Resolves with the three directories that hold EXIF data. `exif` and `gps` can be null. */
export async function readExifDirectories(main) {
  return {
    main,
    exif: await readLinkedDirectory(main, TAG.exifDirectory),
    gps: await readLinkedDirectory(main, TAG.gpsDirectory),
  };
}

/** Resolves with the directories of an embedded EXIF block, or null when it is corrupt. */
export function readExifBlock(reader) {
  return readOptionalPart(async () => {
    // JPEG requires this prefix, and some writers copy it into other containers.
    const hasPrefix = hasSignature(await reader.read(0, 6), 'Exif\0');
    return readExifDirectories(await readFirstDirectory(hasPrefix ? reader.slice(6) : reader));
  });
}

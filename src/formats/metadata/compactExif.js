import { FIELD_TYPE, TAG } from '../tiff/tags';

const HEADER_LENGTH = 8;
const ENTRY_LENGTH = 12;
const MAX_VALUE_LENGTH = 1024;
/** exifr knows the field types of classic TIFF only. */
const MAX_FIELD_TYPE = 13;

async function readEntries(directory, tags) {
  const entries = [];
  for (const tag of tags) {
    const entry = directory?.entries.get(tag);
    if (entry && entry.type <= MAX_FIELD_TYPE && entry.length <= MAX_VALUE_LENGTH) {
      const bytes = await directory.tiff.reader.read(entry.position, entry.length);
      entries.push({ tag, type: entry.type, count: entry.count, bytes });
    }
  }
  return entries;
}

function measureDirectory(entries) {
  const valueLength = entries.reduce((total, { bytes }) => total + bytes.length, 0);
  return 2 + entries.length * ENTRY_LENGTH + 4 + valueLength;
}

function writeDirectory(block, offset, entries, isLittleEndian) {
  const view = new DataView(block.buffer);
  view.setUint16(offset, entries.length, isLittleEndian);
  let valueOffset = offset + 2 + entries.length * ENTRY_LENGTH + 4;
  entries.forEach(({ tag, type, count, bytes }, index) => {
    const entryOffset = offset + 2 + index * ENTRY_LENGTH;
    view.setUint16(entryOffset, tag, isLittleEndian);
    view.setUint16(entryOffset + 2, type, isLittleEndian);
    view.setUint32(entryOffset + 4, count, isLittleEndian);
    if (bytes.length <= 4) {
      block.set(bytes, entryOffset + 8);
    } else {
      view.setUint32(entryOffset + 8, valueOffset, isLittleEndian);
      block.set(bytes, valueOffset);
      valueOffset += bytes.length;
    }
  });
}

function createPointerEntry(tag, offset, isLittleEndian) {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, offset, isLittleEndian);
  return { tag, type: FIELD_TYPE.long, count: 1, bytes };
}

/**
 * Copies the entries named by `tags` from `directories` into one small, valid TIFF block.
 * exifr 7.1.3 needs all directories in one buffer, while a TIFF or RAW file spreads them over its
 * whole length. It also drops a directory for one invalid entry, and allocates whatever value count
 * an entry claims.
 */
export async function compactExif(directories, tags) {
  const { isLittleEndian } = directories.main.tiff;
  const exifEntries = await readEntries(directories.exif, tags.exif);
  const gpsEntries = await readEntries(directories.gps, tags.gps);
  const gpsOffset = HEADER_LENGTH + measureDirectory(exifEntries);
  const mainOffset = gpsOffset + measureDirectory(gpsEntries);
  const mainEntries = [
    ...(await readEntries(directories.main, tags.main)),
    createPointerEntry(TAG.exifDirectory, HEADER_LENGTH, isLittleEndian),
    createPointerEntry(TAG.gpsDirectory, gpsOffset, isLittleEndian),
  ];

  const block = new Uint8Array(mainOffset + measureDirectory(mainEntries));
  block.set(isLittleEndian ? [0x49, 0x49, 42, 0] : [0x4d, 0x4d, 0, 42]);
  new DataView(block.buffer).setUint32(4, mainOffset, isLittleEndian);
  writeDirectory(block, HEADER_LENGTH, exifEntries, isLittleEndian);
  writeDirectory(block, gpsOffset, gpsEntries, isLittleEndian);
  writeDirectory(block, mainOffset, mainEntries, isLittleEndian);
  return block;
}

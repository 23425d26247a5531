import { hasSignature } from '../bytes';
import {
  hasByteOrderMark,
  readDirectory,
  readFirstDirectory,
  readLinkedDirectory,
  readNumber,
  readNumbers,
  readSize,
} from '../tiff/directories';
import { TAG } from '../tiff/tags';

const OLYMPUS_TAG = {
  cameraSettings: 0x2020,
  imageProcessing: 0x2040,
  previewOffset: 0x0101,
  previewLength: 0x0102,
  cropWidth: 0x0614,
  cropHeight: 0x0615,
};
const PENTAX_TAG = { previewLength: 0x0003, previewOffset: 0x0004 };
const NIKON_TAG = { iso: 0x0002, previewDirectory: 0x0011, isoInfo: 0x0025 };
const NIKON_SIGNATURE = 'Nikon\0\x02';
const NIKON_HEADER_LENGTH = 10;

/** Resolves with the range that two tags name, whose offset counts from `basePosition`, or null. */
export async function readTaggedRange(directory, offsetTag, lengthTag, basePosition = 0) {
  const offset = directory && (await readNumber(directory, offsetTag));
  return offset
    ? { position: basePosition + offset, length: await readNumber(directory, lengthTag) }
    : null;
}

/** Older cameras embed a directory as the tag's value; newer ones point to it. */
function readOlympusDirectory(directory, tag) {
  const entry = directory.entries.get(tag);
  return entry?.length > 4
    ? readDirectory(directory.tiff, entry.position)
    : readLinkedDirectory(directory, tag);
}

async function readOlympusNote(directory, basePosition) {
  const settings = await readOlympusDirectory(directory, OLYMPUS_TAG.cameraSettings);
  const processing = await readOlympusDirectory(directory, OLYMPUS_TAG.imageProcessing);
  const { previewOffset, previewLength, cropWidth, cropHeight } = OLYMPUS_TAG;
  return {
    previewRange: await readTaggedRange(settings, previewOffset, previewLength, basePosition),
    cropSize: processing && (await readSize(processing, cropWidth, cropHeight)),
  };
}

async function readPentaxNote(directory, basePosition) {
  const { previewOffset, previewLength } = PENTAX_TAG;
  return {
    previewRange: await readTaggedRange(directory, previewOffset, previewLength, basePosition),
  };
}

/** A Nikon note holds a TIFF structure of its own. */
async function readNikonNote(reader, basePosition) {
  const main = await readFirstDirectory(reader.slice(basePosition));
  const directory = await readLinkedDirectory(main, NIKON_TAG.previewDirectory);
  return {
    previewRange: await readTaggedRange(directory, TAG.jpegOffset, TAG.jpegLength, basePosition),
  };
}

/** Early cameras write a bare directory. Resolves with null for version 1, which has other tags. */
export async function readNikonDirectory(tiff, position) {
  const header = await tiff.reader.readAtMost(position, NIKON_HEADER_LENGTH);
  if (hasSignature(header, NIKON_SIGNATURE)) {
    return readFirstDirectory(tiff.reader.slice(position + NIKON_HEADER_LENGTH));
  }
  return hasSignature(header, 'Nikon') ? null : readDirectory(tiff, position);
}

/** Resolves with the ISO in the maker note of a Nikon `camera`, or null. */
export async function readNikonIso(exifDirectory, camera) {
  const note = camera?.startsWith('Nikon') && exifDirectory?.entries.get(TAG.makerNote);
  const directory = note && (await readNikonDirectory(exifDirectory.tiff, note.position));
  if (!directory) {
    return null;
  }
  const [, iso] = await readNumbers(directory, NIKON_TAG.iso, 2);
  // The first byte of ISOInfo counts twelfths of a stop, with 60 for ISO 100.
  const stepCount = await readNumber(directory, NIKON_TAG.isoInfo);
  return iso || (stepCount && 100 * 2 ** (stepCount / 12 - 5));
}

/** `isRelative`: offsets count from the start of the note instead of the start of the file. */
const NOTE_LAYOUTS = [
  { signature: 'OLYMP\0', headerLength: 8, isRelative: false, read: readOlympusNote },
  { signature: 'OLYMPUS\0', headerLength: 12, isRelative: true, read: readOlympusNote },
  { signature: 'OM SYSTEM\0\0\0', headerLength: 16, isRelative: true, read: readOlympusNote },
  { signature: 'AOC\0', headerLength: 6, isRelative: false, read: readPentaxNote },
  { signature: 'PENTAX \0', headerLength: 10, isRelative: true, read: readPentaxNote },
];

/** Resolves with the `previewRange` and `cropSize` that the maker note of `exifDirectory` holds. */
export async function readMakerNote(exifDirectory) {
  const position = exifDirectory?.entries.get(TAG.makerNote)?.position;
  if (position === undefined) {
    return null;
  }
  const { tiff } = exifDirectory;
  const header = await tiff.reader.readAtMost(position, 16);
  if (hasSignature(header, NIKON_SIGNATURE)) {
    return readNikonNote(tiff.reader, position + NIKON_HEADER_LENGTH);
  }
  const layout = NOTE_LAYOUTS.find(({ signature }) => hasSignature(header, signature));
  if (!layout) {
    return null;
  }
  const basePosition = layout.isRelative ? position : 0;
  const markOffset = layout.signature.length;
  const isLittleEndian = hasByteOrderMark(header, markOffset)
    ? hasSignature(header, 'II', markOffset)
    : tiff.isLittleEndian;
  const noteTiff = { ...tiff, isLittleEndian, reader: tiff.reader.slice(basePosition) };
  const directory = await readDirectory(noteTiff, position - basePosition + layout.headerLength);
  return layout.read(directory, basePosition);
}

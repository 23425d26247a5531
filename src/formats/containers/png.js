import pako from 'pako';
import { createMemoryReader } from '../byteReader';
import {
  concatenateBytes,
  decodeLatin1,
  decodeText,
  findSignature,
  hasSignature,
  readAscii,
  readUint,
} from '../bytes';
import {
  assertElementCount,
  createCorruptionError,
  createIncompleteError,
  readOptionalPart,
} from '../corruption';
import { MAX_BLOCK_BYTES } from '../limits';
import { isBoilerplate } from '../metadata/boilerplate';
import { findIptcResource } from '../metadata/iptc';
import { parseText, parseTexts } from '../metadata/values';
import { readExifBlock } from '../tiff/directories';
import { isHdrTransferFunction } from './transferFunctions';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

export const TEXT_CHUNK_TYPES = ['tEXt', 'zTXt', 'iTXt'];
const MAX_KEYWORD_LENGTH = 79;
const TAIL_LENGTH = 128 * 1024;
const END_CHUNK = '\0\0\0\0IEND';
const PALETTE_COLOR_TYPE = 3;
const ALPHA_COLOR_TYPES = [4, 6];

/** Resolves with the chunks from `startPosition` to the first one of `lastTypes`. */
async function listChunks(reader, startPosition, lastTypes = ['IDAT', 'IEND']) {
  const chunks = [];
  let position = startPosition;
  while (true) {
    assertElementCount(chunks.length, 'PNG chunk');
    const header = await reader.read(position, 8);
    const chunk = {
      type: readAscii(header, 4, 4),
      position: position + 8,
      length: readUint(header, 0, 4),
    };
    chunks.push(chunk);
    if (lastTypes.includes(chunk.type)) {
      return chunks;
    }
    position = chunk.position + chunk.length + 4;
  }
}

/**
 * Resolves with the chunks behind the image data. That data can be thousands of small chunks, and
 * following them would read the whole file, so the file's tail is searched.
 */
async function listTrailingChunks(reader, tail) {
  const tailPosition = reader.sizeBytes - tail.length;
  const typeOffsets = [...TEXT_CHUNK_TYPES, 'eXIf']
    .map((type) => findSignature(tail, type, 4))
    .filter((offset) => offset !== -1);
  return typeOffsets.length > 0
    ? listChunks(reader, tailPosition + Math.min(...typeOffsets) - 4)
    : [];
}

/**
 * The chunks are followed only when the tail lacks the end chunk, as it does before a long trailer.
 */
async function assertIsComplete(reader, tail) {
  const isComplete =
    findSignature(tail, END_CHUNK) !== -1 ||
    (await readOptionalPart(() => listChunks(reader, PNG_SIGNATURE.length, ['IEND']))) !== null;
  if (!isComplete) {
    throw createIncompleteError(`The PNG has no IEND chunk within sizeBytes ${reader.sizeBytes}`);
  }
}

export function inflateText(bytes) {
  const inflater = new pako.Inflate();
  const parts = [];
  let totalLength = 0;
  inflater.onData = (part) => {
    totalLength += part.length;
    if (totalLength > MAX_BLOCK_BYTES) {
      throw createCorruptionError(`A PNG text chunk inflates to over ${MAX_BLOCK_BYTES} bytes`);
    }
    parts.push(part);
  };
  inflater.push(bytes, true);
  return concatenateBytes(parts);
}

/** Returns the text of a chunk, given the bytes that follow its keyword. */
function extractText(type, bytes) {
  if (type === 'iTXt') {
    const languageEnd = bytes.indexOf(0, 2);
    const text = bytes.subarray(bytes.indexOf(0, languageEnd + 1) + 1);
    return bytes[0] === 1 ? inflateText(text) : text;
  }
  return type === 'zTXt' ? inflateText(bytes.subarray(1)) : bytes;
}

/** Resolves with the bytes of the text chunk named `keyword`, or null. */
function readText(reader, chunks, keyword) {
  return readOptionalPart(async () => {
    for (const { type, position, length } of chunks) {
      const start = await reader.readAtMost(position, Math.min(length, MAX_KEYWORD_LENGTH + 1));
      if (hasSignature(start, `${keyword}\0`)) {
        const bytes = await reader.readBlock(position, length);
        return bytes && extractText(type, bytes.subarray(keyword.length + 1));
      }
    }
    return null;
  });
}

/** ImageMagick and Exiv2 store a block as text: its name, its length, then hexadecimal lines. */
async function readRawProfile(reader, textChunks, name) {
  const text = await readText(reader, textChunks, `Raw profile type ${name}`);
  if (!text) {
    return null;
  }
  const digits = decodeLatin1(text).split('\n').slice(3).join('');
  return Uint8Array.from(digits.match(/[0-9a-f]{2}/gi) ?? [], (pair) => parseInt(pair, 16));
}

async function readExif(reader, exifChunk, textChunks) {
  if (exifChunk) {
    return readExifBlock(reader.slice(exifChunk.position, exifChunk.length));
  }
  const profile =
    (await readRawProfile(reader, textChunks, 'exif')) ??
    (await readRawProfile(reader, textChunks, 'APP1'));
  return profile && readExifBlock(createMemoryReader(profile));
}

/** Resolves with the metadata record of the text chunks that the PNG specification names. */
async function readTextRecord(reader, textChunks) {
  async function readUserText(keyword) {
    const bytes = await readText(reader, textChunks, keyword);
    const text = bytes && parseText(decodeText(bytes));
    return text && !isBoilerplate(text) ? text : null;
  }
  return {
    title: await readUserText('Title'),
    descriptions: parseTexts([await readUserText('Description')]),
    comments: parseTexts([await readUserText('Comment')]),
    creator: await readUserText('Author'),
    copyright: await readUserText('Copyright'),
  };
}

async function isAnimated(reader, leadingChunks) {
  const control = leadingChunks.find(({ type }) => type === 'acTL');
  return control !== undefined && readUint(await reader.read(control.position, 4), 0, 4) > 1;
}

export async function readPng(reader) {
  const leadingChunks = await listChunks(reader, PNG_SIGNATURE.length);
  const imageData = leadingChunks[leadingChunks.length - 1];
  if (leadingChunks[0].type !== 'IHDR' || imageData.type !== 'IDAT') {
    throw createCorruptionError('The PNG lacks its IHDR or IDAT chunk');
  }
  const imageHeader = await reader.read(leadingChunks[0].position, 10);
  const tailPosition = Math.max(imageData.position, reader.sizeBytes - TAIL_LENGTH);
  const tail = await reader.readAtMost(tailPosition, TAIL_LENGTH);
  await assertIsComplete(reader, tail);
  const trailingChunks = await readOptionalPart(() => listTrailingChunks(reader, tail));
  const chunks = leadingChunks.concat(trailingChunks ?? []);
  const textChunks = chunks.filter(({ type }) => TEXT_CHUNK_TYPES.includes(type));
  const exifChunk = chunks.find(({ type }) => type === 'eXIf');
  const colorChunk = leadingChunks.find(({ type }) => type === 'cICP');
  const iptcProfile = await readRawProfile(reader, textChunks, 'iptc');
  return {
    format: 'png',
    width: readUint(imageHeader, 0, 4),
    height: readUint(imageHeader, 4, 4),
    // Decoders take the orientation from an eXIf chunk only.
    orientation: exifChunk ? null : 1,
    isHdr: colorChunk && isHdrTransferFunction((await reader.read(colorChunk.position, 2))[1]),
    hasAlpha:
      ALPHA_COLOR_TYPES.includes(imageHeader[9]) || chunks.some(({ type }) => type === 'tRNS'),
    isAnimated: await isAnimated(reader, leadingChunks),
    isLossless: true,
    // The colors of a palette have 8 bits, however few its indexes have.
    bitDepth: imageHeader[9] === PALETTE_COLOR_TYPE ? 8 : imageHeader[8],
    textRecord: await readTextRecord(reader, textChunks),
    exif: await readExif(reader, exifChunk, textChunks),
    xmp: await readText(reader, textChunks, 'XML:com.adobe.xmp'),
    iptc: iptcProfile && (findIptcResource(iptcProfile) ?? iptcProfile),
  };
}

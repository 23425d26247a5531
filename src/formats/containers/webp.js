import { hasSignature, readAscii, readUint } from '../bytes';
import {
  assertElementCount,
  assertWithinFile,
  createCorruptionError,
  readOptionalPart,
} from '../corruption';
import { readExifBlock } from '../tiff/directories';

const FIRST_CHUNK_POSITION = 12;
const FLAG = { alpha: 0x10, exif: 0x08, xmp: 0x04, animation: 0x02 };
/** The header of an animation frame precedes the chunks of its image. */
const FRAME_HEADER_LENGTH = 16;
const LOSSLESS_ALPHA_BIT = 0x10;
const DIMENSION_MASK = 0x3fff;

const readLittleEndian = (bytes, offset, byteCount) => readUint(bytes, offset, byteCount, true);

function parseSize(chunkType, payload) {
  if (chunkType === 'VP8X') {
    return {
      width: readLittleEndian(payload, 4, 3) + 1,
      height: readLittleEndian(payload, 7, 3) + 1,
    };
  }
  if (chunkType === 'VP8L' && payload[0] === 0x2f) {
    const bits = readLittleEndian(payload, 1, 4);
    return { width: (bits & DIMENSION_MASK) + 1, height: ((bits >>> 14) & DIMENSION_MASK) + 1 };
  }
  if (chunkType === 'VP8 ' && hasSignature(payload, '\x9d\x01\x2a', 3)) {
    return {
      width: readLittleEndian(payload, 6, 2) & DIMENSION_MASK,
      height: readLittleEndian(payload, 8, 2) & DIMENSION_MASK,
    };
  }
  throw createCorruptionError(`The WebP starts with an invalid chunk of type ${chunkType}`);
}

/** Resolves with the chunks from `startPosition` on, up to the first one that `isLast` accepts. */
async function listChunks(reader, startPosition, isLast = () => false) {
  const chunks = [];
  let position = startPosition;
  while (position + 8 <= reader.sizeBytes) {
    assertElementCount(chunks.length, 'WebP chunk');
    const header = await reader.read(position, 8);
    const length = readLittleEndian(header, 4, 4);
    const chunk = { type: readAscii(header, 0, 4), position: position + 8, length };
    chunks.push(chunk);
    position = isLast(chunk) ? reader.sizeBytes : chunk.position + length + (length % 2);
  }
  return chunks;
}

/** The metadata chunks follow the image data. */
async function readMetadataBlocks(reader) {
  const chunks = await listChunks(reader, FIRST_CHUNK_POSITION);
  const exif = chunks.find(({ type }) => type === 'EXIF');
  const xmp = chunks.find(({ type }) => type.startsWith('XMP'));
  return {
    exif: exif && (await readExifBlock(reader.slice(exif.position, exif.length))),
    xmp: xmp && (await reader.readBlock(xmp.position, xmp.length)),
  };
}

/** Resolves with whether the image, or the first frame of an animation, is lossless. */
async function isLossless(reader) {
  const findImage = async (position) =>
    (await listChunks(reader, position, ({ type }) => /^(VP8[ L]|ANMF)$/.test(type))).pop();
  const chunk = await findImage(FIRST_CHUNK_POSITION);
  const image =
    chunk?.type === 'ANMF' ? await findImage(chunk.position + FRAME_HEADER_LENGTH) : chunk;
  return image?.type === 'VP8L';
}

export async function readWebp(reader) {
  const header = await reader.readAtMost(0, 30);
  // Some encoders count a final padding byte that they do not write.
  assertWithinFile(reader, readLittleEndian(header, 4, 4) + 8 - 1, 'RIFF chunk');
  const chunkType = readAscii(header, FIRST_CHUNK_POSITION, 4);
  const payload = header.subarray(FIRST_CHUNK_POSITION + 8);
  const flags = chunkType === 'VP8X' ? payload[0] : 0;
  const hasMetadata = (flags & (FLAG.exif | FLAG.xmp)) !== 0;
  return {
    format: 'webp',
    ...parseSize(chunkType, payload),
    hasAlpha: (chunkType === 'VP8L' ? payload[4] & LOSSLESS_ALPHA_BIT : flags & FLAG.alpha) !== 0,
    isAnimated: (flags & FLAG.animation) !== 0,
    isLossless: await readOptionalPart(() => isLossless(reader)),
    bitDepth: 8,
    ...(hasMetadata ? await readOptionalPart(() => readMetadataBlocks(reader)) : null),
  };
}

import { hasSignature, readAscii, readUint } from '../bytes';
import { assertElementCount, createCorruptionError, readOptionalPart } from '../corruption';
import { readExifBlock } from '../tiff/directories';

const FIRST_CHUNK_POSITION = 12;
const EXIF_FLAG = 0x08;
const XMP_FLAG = 0x04;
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

/** The metadata chunks follow the image data. */
async function readMetadataBlocks(reader) {
  const blocks = {};
  let position = FIRST_CHUNK_POSITION;
  for (let chunkCount = 1; position + 8 <= reader.sizeBytes; chunkCount += 1) {
    assertElementCount(chunkCount, 'WebP chunk');
    const header = await reader.read(position, 8);
    const length = readLittleEndian(header, 4, 4);
    if (hasSignature(header, 'EXIF')) {
      blocks.exif ??= await readExifBlock(reader.slice(position + 8, length));
    } else if (hasSignature(header, 'XMP')) {
      blocks.xmp ??= await reader.readBlock(position + 8, length);
    }
    position += 8 + length + (length % 2);
  }
  return blocks;
}

export async function readWebp(reader) {
  const header = await reader.readAtMost(0, 30);
  const riffLength = readLittleEndian(header, 4, 4) + 8;
  // Some encoders count a final padding byte that they do not write.
  if (riffLength > reader.sizeBytes + 1) {
    throw createCorruptionError(`RIFF length ${riffLength} exceeds sizeBytes ${reader.sizeBytes}`);
  }
  const chunkType = readAscii(header, FIRST_CHUNK_POSITION, 4);
  const payload = header.subarray(FIRST_CHUNK_POSITION + 8);
  const hasMetadata = chunkType === 'VP8X' && (payload[0] & (EXIF_FLAG | XMP_FLAG)) !== 0;
  return {
    format: 'webp',
    ...parseSize(chunkType, payload),
    ...(hasMetadata ? await readOptionalPart(() => readMetadataBlocks(reader)) : null),
  };
}

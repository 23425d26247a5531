import { findSignature, readUint } from '../bytes';
import {
  assertElementCount,
  assertWithinFile,
  createIncompleteError,
  readOptionalPart,
} from '../corruption';
import { HEADER_BYTES } from '../limits';

const XMP_EXTENSION_SIGNATURE = '\x21\xff\x0bXMP DataXMP';
/** The packet is stored as plain text, followed by a trailer that starts with these bytes. */
const XMP_TRAILER_SIGNATURE = '\x01\xff\xfe';
const BLOCK = { extension: 0x21, image: 0x2c, trailer: 0x3b };
const GRAPHIC_CONTROL_LABEL = 0xf9;
const SCREEN_DESCRIPTOR_END = 13;
const IMAGE_DESCRIPTOR_LENGTH = 10;
const WINDOW_LENGTH = 256 * 1024;
const TAIL_LENGTH = 1024;

function findXmp(header) {
  const extensionOffset = findSignature(header, XMP_EXTENSION_SIGNATURE);
  if (extensionOffset === -1) {
    return null;
  }
  const start = extensionOffset + XMP_EXTENSION_SIGNATURE.length;
  const end = findSignature(header, XMP_TRAILER_SIGNATURE, start);
  return end === -1 ? null : header.subarray(start, end);
}

function getColorTableLength(flags) {
  return flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0;
}

/**
 * Resolves with the position behind a chain of sub-blocks, each of which starts with its length.
 */
async function skipSubBlocks(reader, startPosition) {
  let position = startPosition;
  while (true) {
    assertWithinFile(reader, position + 1, 'GIF block');
    const bytes = await reader.readAtMost(
      position,
      position < HEADER_BYTES ? HEADER_BYTES - position : WINDOW_LENGTH,
    );
    let offset = 0;
    while (offset < bytes.length && bytes[offset] !== 0) {
      offset += bytes[offset] + 1;
    }
    position += offset;
    if (offset < bytes.length) {
      return position + 1;
    }
  }
}

/** Follows the blocks up to the second image. Resolves with `{ isAnimated, hasAlpha }`. */
async function readFrames(reader, startPosition) {
  let position = startPosition;
  let hasImage = false;
  let hasAlpha = false;
  for (let blockCount = 1; position < reader.sizeBytes; blockCount += 1) {
    assertElementCount(blockCount, 'GIF block');
    const block = await reader.readAtMost(position, IMAGE_DESCRIPTOR_LENGTH);
    if (block[0] === BLOCK.extension) {
      hasAlpha ||= !hasImage && block[1] === GRAPHIC_CONTROL_LABEL && (block[3] & 1) === 1;
      position = await skipSubBlocks(reader, position + 2);
    } else if (block[0] === BLOCK.image && !hasImage) {
      hasImage = true;
      // The image data starts with its LZW code size.
      const dataOffset = IMAGE_DESCRIPTOR_LENGTH + getColorTableLength(block[9]) + 1;
      position = await skipSubBlocks(reader, position + dataOffset);
    } else {
      return { isAnimated: block[0] === BLOCK.image, hasAlpha };
    }
  }
  return { isAnimated: false, hasAlpha };
}

/** Following every frame would read the whole file. Some encoders omit the trailer, or pad it. */
async function assertLastFrameIsComplete(reader) {
  const tail = await reader.readAtMost(Math.max(0, reader.sizeBytes - TAIL_LENGTH), TAIL_LENGTH);
  const isTerminated = findSignature(tail, String.fromCharCode(0, BLOCK.trailer)) !== -1;
  if (!isTerminated && tail[tail.length - 1] !== 0) {
    throw createIncompleteError(`The GIF ends inside a frame, at sizeBytes ${reader.sizeBytes}`);
  }
}

export async function readGif(reader) {
  const header = await reader.readAtMost(0, HEADER_BYTES);
  const firstBlockPosition = SCREEN_DESCRIPTOR_END + getColorTableLength(readUint(header, 10, 1));
  const frames = await readOptionalPart(() => readFrames(reader, firstBlockPosition));
  if (frames?.isAnimated) {
    await assertLastFrameIsComplete(reader);
  }
  return {
    format: 'gif',
    width: readUint(header, 6, 2, true),
    height: readUint(header, 8, 2, true),
    ...frames,
    isLossless: true,
    bitDepth: 8,
    xmp: findXmp(header),
  };
}

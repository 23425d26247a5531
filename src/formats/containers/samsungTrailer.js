// The layout is that of ProcessSamsung in ExifTool's Samsung.pm.

import { hasSignature, readUint } from '../bytes';
import { assertElementCount, readOptionalPart } from '../corruption';

const FOOTER_LENGTH = 8;
const DIRECTORY_HEADER_LENGTH = 12;
const ENTRY_LENGTH = 12;
export const VIDEO_TYPE = 0x0a30;
export const DEPTH_MAP_TYPES = [0x0ab1, 0x0b41];

async function readDirectory(reader, directoryLength) {
  assertElementCount(directoryLength / ENTRY_LENGTH, 'Samsung trailer entry');
  const position = reader.sizeBytes - FOOTER_LENGTH - directoryLength;
  const directory = await reader.read(position, directoryLength);
  const entryCount = hasSignature(directory, 'SEFH') ? readUint(directory, 8, 4, true) : 0;
  assertElementCount(entryCount, 'Samsung trailer entry');
  const blocks = Array.from({ length: entryCount }, (_, index) => {
    const offset = DIRECTORY_HEADER_LENGTH + index * ENTRY_LENGTH;
    return {
      type: readUint(directory, offset + 2, 2, true),
      position: position - readUint(directory, offset + 4, 4, true),
      length: readUint(directory, offset + 8, 4, true),
    };
  });
  return { directoryPosition: position, blocks };
}

/**
 * Resolves with `{ hasMotion, hasDepth, directoryPosition, blocks }` of the trailer that ends
 * `reader`, or null without one. A block is `{ type, position, length }`.
 */
export async function readSamsungTrailer(reader) {
  const footer = await readOptionalPart(() =>
    reader.read(reader.sizeBytes - FOOTER_LENGTH, FOOTER_LENGTH),
  );
  if (!footer || !hasSignature(footer, 'SEFT', 4)) {
    return null;
  }
  const { directoryPosition = reader.sizeBytes, blocks = [] } =
    (await readOptionalPart(() => readDirectory(reader, readUint(footer, 0, 4, true)))) ?? {};
  return {
    hasMotion: blocks.some(({ type }) => type === VIDEO_TYPE),
    hasDepth: blocks.some(({ type }) => DEPTH_MAP_TYPES.includes(type)),
    directoryPosition,
    blocks,
  };
}

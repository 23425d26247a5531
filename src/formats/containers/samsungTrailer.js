// The layout is that of ProcessSamsung in ExifTool's Samsung.pm.

import { hasSignature, readUint } from '../bytes';
import { assertElementCount, readOptionalPart } from '../corruption';

const FOOTER_LENGTH = 8;
const DIRECTORY_HEADER_LENGTH = 12;
const ENTRY_LENGTH = 12;
const VIDEO_TYPE = 0x0a30;
const DEPTH_MAP_TYPES = [0x0ab1, 0x0b41];

async function readEntryTypes(reader, directoryLength) {
  assertElementCount(directoryLength / ENTRY_LENGTH, 'Samsung trailer entry');
  const position = reader.sizeBytes - FOOTER_LENGTH - directoryLength;
  const directory = await reader.read(position, directoryLength);
  const entryCount = hasSignature(directory, 'SEFH') ? readUint(directory, 8, 4, true) : 0;
  assertElementCount(entryCount, 'Samsung trailer entry');
  return Array.from({ length: entryCount }, (_, index) =>
    readUint(directory, DIRECTORY_HEADER_LENGTH + index * ENTRY_LENGTH + 2, 2, true),
  );
}

/**
 * Resolves with `{ hasMotion, hasDepth }` of the trailer that ends `reader`, or null without one.
 */
export async function readSamsungTrailer(reader) {
  const footer = await readOptionalPart(() =>
    reader.read(reader.sizeBytes - FOOTER_LENGTH, FOOTER_LENGTH),
  );
  if (!footer || !hasSignature(footer, 'SEFT', 4)) {
    return null;
  }
  const types =
    (await readOptionalPart(() => readEntryTypes(reader, readUint(footer, 0, 4, true)))) ?? [];
  return {
    hasMotion: types.includes(VIDEO_TYPE),
    hasDepth: types.some((type) => DEPTH_MAP_TYPES.includes(type)),
  };
}

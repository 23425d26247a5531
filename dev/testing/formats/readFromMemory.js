import { HEADER_BYTES } from '@/formats/limits';
import { readMediaInfo } from '@/formats/readMediaInfo';

/** Returns the parameter of readMediaInfo for a file in memory. `readLengths` records its reads. */
export function createMemoryInput(bytes, fileName = 'file') {
  const readLengths = [];
  const copyRange = (position, length) =>
    new Uint8Array(bytes.subarray(position, position + length));
  async function readRange(position, length) {
    readLengths.push(length);
    return copyRange(position, length);
  }
  return {
    readRange,
    readLengths,
    sizeBytes: bytes.length,
    header: copyRange(0, HEADER_BYTES),
    fileName,
  };
}

/** Resolves with the media info of `bytes`, or of a promise of them. */
export async function readFromMemory(bytes, fileName) {
  return readMediaInfo(createMemoryInput(await bytes, fileName));
}

import { hasSignature, readUint } from '../bytes';
import { assertWithinFile } from '../corruption';

/** The header of OS/2 has 16-bit sizes, and the versions from 56 bytes on have an alpha mask. */
const HEADER_LENGTHS = [12, 16, 40, 52, 56, 64, 108, 124];
const UNCOMPRESSED_METHODS = [0, 3, 6];
const JPEG_METHOD = 4;

export function isBmp(header) {
  return hasSignature(header, 'BM') && HEADER_LENGTHS.includes(header[14]) && header[15] === 0;
}

export async function readBmp(reader) {
  const header = await reader.readAtMost(0, 70);
  const readField = (offset, byteCount) => readUint(header, offset, byteCount, true);
  const headerLength = header[14];
  const fieldSize = headerLength === 12 ? 2 : 4;
  const width = readField(18, fieldSize);
  // The height is negative when the rows run from the top.
  const height = Math.abs(readField(18 + fieldSize, fieldSize) | 0);
  const bitsPerPixel = readField(20 + 2 * fieldSize, 2);
  const method = headerLength >= 40 ? readField(30, 4) : 0;
  const rowBytes = Math.ceil((width * bitsPerPixel) / 8);
  // Rows are padded to four bytes, but some writers leave out the padding of the last one.
  const dataLength = UNCOMPRESSED_METHODS.includes(method)
    ? Math.ceil(rowBytes / 4) * 4 * (height - 1) + rowBytes
    : readField(34, 4);
  assertWithinFile(reader, readField(10, 4) + dataLength, 'BMP pixel data');
  return {
    format: 'bmp',
    width,
    height,
    hasAlpha: bitsPerPixel === 32 || (headerLength >= 56 && method > 2 && readField(66, 4) !== 0),
    isLossless: method !== JPEG_METHOD,
    bitDepth: 8,
  };
}

import { createCorruptionError } from './corruption';

const MAX_ARGUMENT_COUNT = 4096;

/** The characters from 0x80 to 0x9F, where Latin-1 has control codes. Five are unassigned. */
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';

const utf8Decoder = new TextDecoder();

/** Returns the unsigned integer of `byteCount` bytes at `offset`. Exact up to 2 ** 53. */
export function readUint(bytes, offset, byteCount, isLittleEndian = false) {
  if (offset < 0 || offset + byteCount > bytes.length) {
    throw createCorruptionError(`offset ${offset} is outside a block of length ${bytes.length}`);
  }
  let value = 0;
  for (let index = 0; index < byteCount; index += 1) {
    value = value * 256 + bytes[offset + (isLittleEndian ? byteCount - 1 - index : index)];
  }
  return value;
}

/** Returns a signed 16.16 fixed-point number, as ISO media stores matrices and sizes. */
export function readFixedPoint(bytes, offset) {
  return (readUint(bytes, offset, 4) | 0) / 0x10000;
}

/** Returns a short identifier, such as a box type, with one character for each byte. */
export function readAscii(bytes, offset, length) {
  return String.fromCharCode.apply(null, bytes.subarray(offset, offset + length));
}

export function hasSignature(bytes, signature, offset = 0) {
  for (let index = 0; index < signature.length; index += 1) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) {
      return false;
    }
  }
  return true;
}

/** Returns the first offset of `signature` at or after `startOffset`, or -1. */
export function findSignature(bytes, signature, startOffset = 0) {
  const firstByte = signature.charCodeAt(0);
  let offset = bytes.indexOf(firstByte, startOffset);
  while (offset !== -1 && !hasSignature(bytes, signature, offset)) {
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offset;
}

export function decodeUtf8(bytes) {
  return utf8Decoder.decode(bytes);
}

/** Returns one character for each byte. Hermes has no TextDecoder for this encoding. */
export function decodeLatin1(bytes) {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    text += readAscii(bytes, offset, MAX_ARGUMENT_COUNT);
  }
  return text;
}

/** Returns one byte for each character of `text`. */
export function encodeLatin1(text) {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function concatenateBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function toWindows1252(character) {
  return WINDOWS_1252_CHARACTERS[character.charCodeAt(0) - 0x80];
}

/**
 * Decodes the bytes that `latin1Text` was made from as UTF-8, or as Windows-1252 when they are not
 * UTF-8. Windows-1252 text with accents is almost never valid UTF-8.
 */
export function reinterpretText(latin1Text) {
  if (!/[\x80-\xff]/.test(latin1Text)) {
    return latin1Text;
  }
  const utf8Text = decodeUtf8(encodeLatin1(latin1Text));
  return utf8Text.includes('\uFFFD') ? latin1Text.replace(/[\x80-\x9f]/g, toWindows1252) : utf8Text;
}

/** Decodes UTF-8 or Windows-1252. Expo's TextDecoder is slow JavaScript, so ASCII bypasses it. */
export function decodeText(bytes) {
  return decodeLatin1(bytes).replace(/[\x80-\xff]+/g, reinterpretText);
}

/** Hermes has no TextDecoder for this encoding. */
export function decodeUtf16(bytes, isLittleEndian) {
  let text = '';
  for (let offset = 0; offset + 2 <= bytes.length; offset += 2) {
    text += String.fromCharCode(readUint(bytes, offset, 2, isLittleEndian));
  }
  return text;
}

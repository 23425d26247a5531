import { createCorruptionError } from './corruption';

/** Longer than the unused part of a memory card's cluster, which recovered files carry along. */
const TAIL_LENGTH = 32 * 1024;
/** Compressed data has one in about 256 bytes; uncompressed trailers have other 0xFF bytes too. */
const MIN_STUFFED_BYTE_COUNT = 8;

/** Inside a JPEG scan, 0xFF is followed only by a stuffed zero or by a restart marker. */
function isScanData(bytes) {
  let stuffedByteCount = 0;
  for (let offset = bytes.length - 2; offset >= 0; offset -= 1) {
    if (bytes[offset] === 0xff) {
      const nextByte = bytes[offset + 1];
      if (nextByte === 0) {
        stuffedByteCount += 1;
      } else if (nextByte < 0xd0 || nextByte > 0xd7) {
        return false;
      }
    }
  }
  return stuffedByteCount >= MIN_STUFFED_BYTE_COUNT;
}

/**
 * Rejects with CORRUPT_FILE when a JPEG ends inside a scan. The phones' decoders accept such a file
 * and fill the missing rows. Any trailer is valid, such as the video of a motion photo.
 */
export async function assertJpegIsComplete({ readRange, sizeBytes }) {
  if (sizeBytes <= TAIL_LENGTH) {
    return;
  }
  // One more byte comes back when the file is longer than its provider reported.
  const tail = await readRange(sizeBytes - TAIL_LENGTH, TAIL_LENGTH + 1);
  if (tail.length <= TAIL_LENGTH && isScanData(tail)) {
    throw createCorruptionError(`The JPEG ends inside a scan, at sizeBytes ${sizeBytes}`);
  }
}

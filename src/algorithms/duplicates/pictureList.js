import { LUMA_SIZE } from '../imageFeatures';
import { HASH_BYTE_COUNT, ORIENTATION_COUNT } from '../perceptualHash';

const HASHES_BYTE_COUNT = ORIENTATION_COUNT * HASH_BYTE_COUNT;
const PICTURE_BYTE_COUNT = HASHES_BYTE_COUNT + LUMA_SIZE ** 2;
const WORD_BYTE_COUNT = 4;

/** Holds up to `capacity` pictures in one buffer, which takes half the memory of objects. */
export function createPictureList(capacity) {
  const bytes = new Uint8Array(capacity * PICTURE_BYTE_COUNT);
  const words = new Int32Array(bytes.buffer);
  let count = 0;

  function addPicture({ orientedHashes, luma }) {
    bytes.set(orientedHashes, count * PICTURE_BYTE_COUNT);
    bytes.set(luma, count * PICTURE_BYTE_COUNT + HASHES_BYTE_COUNT);
    count += 1;
  }

  function getPicture(index) {
    const start = index * PICTURE_BYTE_COUNT;
    return {
      orientedHashes: bytes.subarray(start, start + HASHES_BYTE_COUNT),
      luma: bytes.subarray(start + HASHES_BYTE_COUNT, start + PICTURE_BYTE_COUNT),
    };
  }

  /** Returns the first or the second 32 bits, by `wordIndex`, of one of a picture's hashes. */
  function getHashWord(index, orientationIndex, wordIndex) {
    const start = index * PICTURE_BYTE_COUNT + orientationIndex * HASH_BYTE_COUNT;
    return words[start / WORD_BYTE_COUNT + wordIndex];
  }

  return { addPicture, getPicture, getHashWord, getCount: () => count };
}

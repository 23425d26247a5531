export const COLOR_BIN_COUNT = 12;
export const HASH_BYTE_COUNT = 8;
export const HASH_BIT_COUNT = 64;

const BIT_COUNTS = new Uint8Array(256);
for (let byte = 1; byte < 256; byte += 1) {
  BIT_COUNTS[byte] = BIT_COUNTS[byte >> 1] + (byte & 1);
}

/** Returns the L1 distance of two color vectors, from 0 to 2. */
export function computeColorDistance(leftVector, rightVector) {
  let distance = 0;
  for (let bin = 0; bin < COLOR_BIN_COUNT; bin += 1) {
    const difference = leftVector[bin] - rightVector[bin];
    distance += difference < 0 ? -difference : difference;
  }
  return distance;
}

/** Returns the number of differing bits in two pHashes of 8 bytes. */
export function computeHashDistance(leftHash, rightHash) {
  let distance = 0;
  for (let index = 0; index < HASH_BYTE_COUNT; index += 1) {
    distance += BIT_COUNTS[leftHash[index] ^ rightHash[index]];
  }
  return distance;
}

/**
 * Returns the visual distance of two `{ colorVector, pHash }` without embeddings: the color
 * distance plus the fraction of differing pHash bits. It is 0 for copies, about 1 for unrelated
 * photos and at most 3.
 */
export function computeFallbackDistance(left, right) {
  return (
    computeColorDistance(left.colorVector, right.colorVector) +
    computeHashDistance(left.pHash, right.pHash) / HASH_BIT_COUNT
  );
}

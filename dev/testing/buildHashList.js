import { countBits } from '@/algorithms/duplicates/maskTable';
import { createRandom } from '@/algorithms/random';

const COPY_SHARE = 0.02;
const MAX_COPY_DISTANCE = 14;

const SCENE_COUNT = 200;
const SCENE_FLIP_COUNT = 28;
const BURST_SHARE = 0.05;
const MAX_BURST_LENGTH = 20;
const BURST_FLIP_COUNT = 4;

/**
 * Returns a hash list with 2% near copies. A clustered list is also skewed as real ones are: its
 * hashes vary 200 scenes, and a third of them are bursts of up to 20 nearly equal frames.
 */
export function buildHashList({ hashCount, isClustered = false, seed = 1 }) {
  const getRandom = createRandom(seed);
  const getInteger = (limit) => Math.floor(getRandom() * limit);
  const buildHash = () => [getInteger(2 ** 32) | 0, getInteger(2 ** 32) | 0];

  function flipBits(hash, flipCount) {
    const flippedHash = [...hash];
    for (let flipIndex = 0; flipIndex < flipCount; flipIndex += 1) {
      flippedHash[getInteger(2)] ^= 1 << getInteger(32);
    }
    return flippedHash;
  }

  const scenes = Array.from({ length: SCENE_COUNT }, buildHash);
  const hashes = [];
  while (hashes.length < hashCount) {
    const hash = isClustered
      ? flipBits(scenes[getInteger(SCENE_COUNT)], SCENE_FLIP_COUNT)
      : buildHash();
    hashes.push(hash);
    if (getRandom() < COPY_SHARE) {
      hashes.push(flipBits(hash, getInteger(MAX_COPY_DISTANCE + 1)));
    }
    const frameCount = isClustered && getRandom() < BURST_SHARE ? getInteger(MAX_BURST_LENGTH) : 0;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      hashes.push(flipBits(hash, BURST_FLIP_COUNT));
    }
  }
  hashes.length = hashCount;
  return [0, 1].map((wordIndex) => Int32Array.from(hashes, (hash) => hash[wordIndex]));
}

/** The reference for findHashPairs: compares all pairs, and returns the close ones flat. */
export function compareAllPairs([firstWords, secondWords], maxDistance) {
  const pairs = [];
  for (let index = 0; index < firstWords.length; index += 1) {
    const firstWord = firstWords[index];
    const secondWord = secondWords[index];
    for (let other = 0; other < index; other += 1) {
      const distance =
        countBits(firstWord ^ firstWords[other]) + countBits(secondWord ^ secondWords[other]);
      if (distance <= maxDistance) {
        pairs.push(index, other);
      }
    }
  }
  return pairs;
}

/** Returns flat `pairs` as sorted "left-right" strings, for comparison. */
export function toPairKeys(pairs) {
  return Array.from(
    { length: pairs.length / 2 },
    (_, index) => `${pairs[2 * index]}-${pairs[2 * index + 1]}`,
  ).sort();
}

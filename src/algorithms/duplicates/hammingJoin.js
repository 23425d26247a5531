// An exact Hamming join of 64-bit hashes by covering masks (Pagh, "Locality-sensitive hashing
// without false negatives", 2016). docs/duplicate-detection.md explains why it misses no pair.
// A hash list is two Int32Arrays of equal length: the first and the second 32 bits of each hash.

import { countBits, createMaskTable, END_OF_CHAIN, fillTable, findChainStarts } from './maskTable';
import { createPairList } from './pairList';

// Any 7 words give the same pairs. These were chosen by local search so that their XOR
// combinations have about 16 set bits each, which keeps the number of candidates low.
const MASK_BASIS = [
  0x9b531d68, 0x4eb12cbe, 0x7995d8d5, 0x549e5baa, 0xbc96445e, 0x6cf8c314, 0x3556cff9,
];
const MAX_DISTANCE = 2 * MASK_BASIS.length - 1;
const WORK_PER_STEP = 10_000;

/** Returns masks such that two words within `radius` bits are equal under at least one. */
function buildCoveringMasks(radius) {
  let masks = [0];
  for (const basisWord of MASK_BASIS.slice(0, radius + 1)) {
    masks = masks.concat(masks.map((mask) => mask ^ basisWord));
  }
  return masks.slice(1);
}

/**
 * Returns one pass for each mask of each word. A pair whose first words are within half of
 * `maxDistance` belongs to word 0, and any other to word 1, where less than half must be left.
 */
function planPasses(maxDistance) {
  if (!Number.isInteger(maxDistance) || maxDistance < 0 || maxDistance > MAX_DISTANCE) {
    throw new RangeError(`maxDistance must be from 0 to ${MAX_DISTANCE}, received ${maxDistance}`);
  }
  const firstRadius = Math.floor(maxDistance / 2);
  const words = [
    { wordIndex: 0, radius: firstRadius, minOtherDistance: 0 },
    { wordIndex: 1, radius: maxDistance - firstRadius - 1, minOtherDistance: firstRadius + 1 },
  ];
  return words.flatMap((word) => {
    const masks = buildCoveringMasks(word.radius);
    return masks.map((mask) => ({ ...word, masks, mask, maxDistance }));
  });
}

/** A pair collides in many passes. Only the first of them reports it. */
function isFirstCollision({ masks, mask, radius, maxDistance }, keyDifference, otherDistance) {
  const keyDistance = countBits(keyDifference);
  if (keyDistance > radius || keyDistance + otherDistance > maxDistance) {
    return false;
  }
  let maskIndex = 0;
  while ((masks[maskIndex] & keyDifference) !== 0) {
    maskIndex += 1;
  }
  return masks[maskIndex] === mask;
}

/** Checks the chains of the queries from `start` on for one step. Returns the next query. */
function scanChains(pass, { queries, chainStarts, hashes, links, addPair }, start) {
  const { wordIndex, minOtherDistance, maxDistance } = pass;
  const [queryKeys, queryOthers] = [queries[wordIndex], queries[1 - wordIndex]];
  const [keys, others] = [hashes[wordIndex], hashes[1 - wordIndex]];
  const queryCount = chainStarts.length;
  let workLimit = start + WORK_PER_STEP;
  let query = start;
  for (; query < queryCount && query < workLimit; query += 1) {
    for (let index = chainStarts[query]; index !== END_OF_CHAIN; index = links[index]) {
      workLimit -= 1;
      const otherDistance = countBits(queryOthers[query] ^ others[index]);
      if (
        otherDistance <= maxDistance &&
        otherDistance >= minOtherDistance &&
        isFirstCollision(pass, queryKeys[query] ^ keys[index], otherDistance)
      ) {
        addPair(query, index);
      }
    }
  }
  return query;
}

function* joinHashes(queries, hashes, maxDistance) {
  const table = createMaskTable(hashes[0].length);
  const { addPair, getPairs } = createPairList();
  const isSelfJoin = queries === hashes;
  const chainStarts = isSelfJoin ? table.links : new Int32Array(queries[0].length);
  const join = { queries, chainStarts, hashes, links: table.links, addPair };
  const passes = planPasses(maxDistance);
  for (const [passIndex, pass] of passes.entries()) {
    yield* fillTable(table, hashes[pass.wordIndex], pass.mask);
    if (!isSelfJoin) {
      yield* findChainStarts(table, queries[pass.wordIndex], pass.mask, chainStarts);
    }
    for (let query = 0; query < chainStarts.length; query = scanChains(pass, join, query)) {
      yield passIndex / passes.length;
    }
  }
  return getPairs();
}

/** A computation that returns each index pair of `hashes` within `maxDistance` once, flat. */
export function findHashPairs(hashes, maxDistance) {
  return joinHashes(hashes, hashes, maxDistance);
}

/** A computation that returns the flat (query index, hash index) pairs within `maxDistance`. */
export function findHashMatches(queries, hashes, maxDistance) {
  return joinHashes(queries, hashes, maxDistance);
}

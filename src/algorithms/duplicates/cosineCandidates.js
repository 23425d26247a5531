// Locality-sensitive hashing on the 512 centered sign bits of embeddings. A code list is 16
// Int32Arrays of equal length, one for each 32-bit word of the codes.

import { countBits, createMaskTable, END_OF_CHAIN, fillTable } from './maskTable';
import { createPairList } from './pairList';

export const CODE_WORD_COUNT = 16;

// Two codes are compared when they are equal under one of these masks in one word.
const BAND_MASKS = [0x0003ffff, 0xffffc000 | 0, 0xf8f8f0f0 | 0];

// At cosine 0.95, about 95 ± 9 bits differ when the common mean makes up 70% of each vector.
const MAX_DIFFERING_BITS = 120;

// Unrelated codes differ in 16 bits of a word, so most are rejected after two words.
const BITS_PER_WORD = MAX_DIFFERING_BITS / CODE_WORD_COUNT;
const EARLY_REJECTION_MARGIN = 16;

// The mean of a few embeddings lies between the copies among them, so their bits say nothing.
const MAX_EXHAUSTIVE_COUNT = 100;

const WORK_PER_STEP = 2000;

function areCodesClose(codes, leftIndex, rightIndex) {
  let bitCount = 0;
  for (let wordIndex = 0; wordIndex < CODE_WORD_COUNT; wordIndex += 1) {
    const words = codes[wordIndex];
    bitCount += countBits(words[leftIndex] ^ words[rightIndex]);
    if (bitCount > BITS_PER_WORD * (wordIndex + 1) + EARLY_REJECTION_MARGIN) {
      return false;
    }
  }
  return bitCount <= MAX_DIFFERING_BITS;
}

/** A pair collides in many bands. Only the first of them reports it. */
function findFirstBand(bands, leftIndex, rightIndex) {
  return bands.find(({ words, mask }) => ((words[leftIndex] ^ words[rightIndex]) & mask) === 0);
}

/** Checks the chains of the codes from `start` on for one step. Returns the next index. */
function scanChains(band, { bands, codes, links, addPair }, start) {
  const { words, mask } = band;
  let workLimit = start + WORK_PER_STEP;
  let index = start;
  for (; index < links.length && index < workLimit; index += 1) {
    for (let other = links[index]; other !== END_OF_CHAIN; other = links[other]) {
      workLimit -= 1;
      if (
        ((words[index] ^ words[other]) & mask) === 0 &&
        areCodesClose(codes, index, other) &&
        findFirstBand(bands, index, other) === band
      ) {
        addPair(index, other);
      }
    }
  }
  return index;
}

function listAllPairs(count) {
  const { addPair, getPairs } = createPairList();
  for (let index = 0; index < count; index += 1) {
    for (let other = 0; other < index; other += 1) {
      addPair(index, other);
    }
  }
  return getPairs();
}

/**
 * A computation that returns, flat and once each, the index pairs of `codes` whose embeddings may
 * have a cosine of 0.95. It can miss a pair, and the caller verifies those that it returns.
 */
export function* findCosineCandidates(codes) {
  if (codes[0].length <= MAX_EXHAUSTIVE_COUNT) {
    return listAllPairs(codes[0].length);
  }
  const table = createMaskTable(codes[0].length);
  const { addPair, getPairs } = createPairList();
  const bands = codes.flatMap((words) => BAND_MASKS.map((mask) => ({ words, mask })));
  const join = { bands, codes, links: table.links, addPair };
  for (const [bandIndex, band] of bands.entries()) {
    yield* fillTable(table, band.words, band.mask);
    for (let index = 0; index < table.links.length; index = scanChains(band, join, index)) {
      yield bandIndex / bands.length;
    }
  }
  return getPairs();
}

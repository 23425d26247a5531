/** The index that ends a chain of a mask table. */
export const END_OF_CHAIN = -1;

const MAX_SLOT_BITS = 20;
const WORDS_PER_STEP = 16_384;

// The golden ratio in 32 bits, for Fibonacci hashing.
const HASH_MULTIPLIER = 0x9e3779b1 | 0;

const { imul } = Math;

/** Returns the number of set bits in a 32-bit integer. */
export function countBits(word) {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  const bytes = (nibbles + (nibbles >>> 4)) & 0x0f0f0f0f;
  const halves = bytes + (bytes >>> 16);
  return (halves + (halves >>> 8)) & 0x3f;
}

/**
 * Returns a hash table for `wordCount` 32-bit words, keyed by their bits under a mask. `links[i]` is
 * the previous index in the slot of word i, so following it visits each colliding pair once.
 */
export function createMaskTable(wordCount) {
  const slotBits = Math.min(MAX_SLOT_BITS, Math.ceil(Math.log2(wordCount + 1)) + 3);
  return {
    heads: new Int32Array(2 ** slotBits),
    links: new Int32Array(wordCount),
    shift: 32 - slotBits,
  };
}

function insertWords({ heads, links, shift }, words, mask, start, end) {
  for (let index = start; index < end; index += 1) {
    const slot = imul(words[index] & mask, HASH_MULTIPLIER) >>> shift;
    links[index] = heads[slot];
    heads[slot] = index;
  }
}

/** A computation that replaces the contents of `table` with `words` under `mask`. */
export function* fillTable(table, words, mask) {
  table.heads.fill(END_OF_CHAIN);
  for (let start = 0; start < words.length; start += WORDS_PER_STEP) {
    insertWords(table, words, mask, start, Math.min(words.length, start + WORDS_PER_STEP));
    yield;
  }
}

function lookUpWords({ heads, shift }, words, mask, chainStarts, start, end) {
  for (let index = start; index < end; index += 1) {
    chainStarts[index] = heads[imul(words[index] & mask, HASH_MULTIPLIER) >>> shift];
  }
}

/** A computation that writes the first index of the slot of each of `words` to `chainStarts`. */
export function* findChainStarts(table, words, mask, chainStarts) {
  for (let start = 0; start < words.length; start += WORDS_PER_STEP) {
    const end = Math.min(words.length, start + WORDS_PER_STEP);
    lookUpWords(table, words, mask, chainStarts, start, end);
    yield;
  }
}

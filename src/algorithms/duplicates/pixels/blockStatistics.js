// What a sample of a picture's 8×8 blocks says about the whole.

import { BYTES_PER_PIXEL } from './planes';
import { BLOCK_LENGTH, BLOCK_SIZE } from './quantization';

/** Decoded pixels are rounded to whole levels, which moves a coefficient by up to this much. */
const ROUNDING_ERROR = 1;
/** Smaller coefficients cannot be told from rounding. */
const MIN_COEFFICIENT = 3;
/** Enlarging weakens the frequencies from this one up to the highest, 7. */
const MIN_FINE_FREQUENCY = 6;

/**
 * A document has one background level on this share of its blocks: paper with scanner noise, or
 * the exact fill of a screen. `maxRange` is within a block and `levelCount` is between blocks.
 */
const BACKGROUNDS = [
  { maxRange: 24, levelCount: 9, minShare: 0.5 },
  { maxRange: 2, levelCount: 3, minShare: 0.3 },
];

function listBlockIndexes(start, width) {
  return Array.from(
    { length: BLOCK_LENGTH },
    (_, index) => start + Math.floor(index / BLOCK_SIZE) * width + (index % BLOCK_SIZE),
  );
}

/** Counts the flat blocks of each level, to recognize screenshots, receipts and forms. */
export function createBackgroundCounter() {
  const histograms = BACKGROUNDS.map(() => new Int32Array(256));
  let blockCount = 0;

  function addBlock({ values, width }, start) {
    const levels = listBlockIndexes(start, width).map((index) => values[index]);
    const range = Math.max(...levels) - Math.min(...levels);
    const mean = Math.round(levels.reduce((sum, level) => sum + level) / BLOCK_LENGTH);
    blockCount += 1;
    BACKGROUNDS.forEach(({ maxRange }, index) => {
      histograms[index][mean] += Number(range <= maxRange);
    });
  }

  function isDocument() {
    return BACKGROUNDS.some(({ levelCount, minShare }, index) =>
      histograms[index].some((_, level, histogram) => {
        const counts = histogram.subarray(level, level + levelCount);
        return counts.reduce((sum, count) => sum + count) >= minShare * blockCount;
      }),
    );
  }

  return { addBlock, isDocument };
}

/** Returns whether a channel is at its limit in the block, where the decoder has cut values off. */
export function isBlockClipped({ pixels, width }, start) {
  const isAtLimit = (offset) => pixels[offset] === 0 || pixels[offset] === 255;
  return listBlockIndexes(start, width).some((index) => {
    const offset = index * BYTES_PER_PIXEL;
    return isAtLimit(offset) || isAtLimit(offset + 1) || isAtLimit(offset + 2);
  });
}

/**
 * Counts the coefficients of a JPEG `copy`, quantized with `table`, that did not come from
 * `source`: an encoder moves each by at most half a step. A share is of the nonzero coefficients.
 * `sourceTable` allows for a source that was itself quantized on the same grid.
 */
export function createCoefficientCounter(table, sourceTable) {
  const unclipped = { count: 0, mismatchCount: 0 };
  const fine = { count: 0, missingCount: 0 };

  function addBlock(sourceCoefficients, copyCoefficients, { isClipped }) {
    for (let index = 1; index < BLOCK_LENGTH; index += 1) {
      const coefficient = copyCoefficients[index];
      if (Math.abs(coefficient) >= Math.max(table[index] / 2, MIN_COEFFICIENT)) {
        const excess = Math.sign(coefficient) * (coefficient - sourceCoefficients[index]);
        const limit = table[index] / 2 + ROUNDING_ERROR;
        if (!isClipped) {
          unclipped.count += 1;
          unclipped.mismatchCount += Number(Math.abs(excess) > limit);
        }
        const frequency = Math.max(index % BLOCK_SIZE, Math.floor(index / BLOCK_SIZE));
        if (frequency >= MIN_FINE_FREQUENCY) {
          fine.count += 1;
          fine.missingCount += Number(excess > limit + (sourceTable?.[index] ?? 0) / 2);
        }
      }
    }
  }

  return {
    addBlock,
    /** The share that is not the source's. The added 1 keeps a small sample from giving 0. */
    getMismatchShare: () => (unclipped.mismatchCount + 1) / (unclipped.count + 1),
    /** The share of the fine detail that the source lacks. */
    getMissingDetailShare: () => fine.missingCount / (fine.count + 1),
  };
}

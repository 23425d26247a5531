// What a sample of a picture's 8×8 blocks says about the whole.

import { BYTES_PER_PIXEL } from './planes';
import { BLOCK_LENGTH, BLOCK_SIZE, transformBlock } from './quantization';

/** Decoded pixels are rounded to whole levels, which moves a coefficient by up to this much. */
const ROUNDING_ERROR = 1;
/** Smaller coefficients cannot be told from rounding. */
const MIN_COEFFICIENT = 3;
/** Enlarging weakens the frequencies from this one up to the highest, 7. */
const MIN_FINE_FREQUENCY = 6;
/** Enlarging preserves the frequencies up to this one. */
const MAX_COARSE_FREQUENCY = 4;
/** A quarter of a smaller step cannot be told from rounding. */
const MIN_STEP = 6;

/** Between the at most 0.12 of a downscaled copy and the 0.2 or more of most enlarged ones. */
const MAX_MISSING_SHARE = 0.16;
/** Rounding moves at most half of the coefficients by under a quarter step. */
const MAX_UNMOVED_SHARE = 0.5;
/** The same share, with its sampling error, among the coefficients that the copy stores. */
const MAX_STORED_UNMOVED_SHARE = 0.56;
const MIN_STORED_STEP = 4;
/** A picture with under `fineCount` fine coefficients has only the stored ones as evidence. */
const SOFT_PICTURE = { fineCount: 30, minStoredCount: 400, maxUnmovedShare: 0.53 };
/** Sharpening strengthens the coarse coefficients by more than this factor. */
const MAX_COARSE_GAIN = 1.04;
/** The shares of coefficients that encoding the source does not give. */
const MAX_MISMATCH_SHARES = { exact: 0.005, near: 0.02 };

/**
 * A document has one background level on this share of its blocks: paper with scanner noise, or
 * the exact fill of a screen. `maxRange` is within a block and `levelCount` is between blocks.
 */
const BACKGROUNDS = [
  { maxRange: 24, levelCount: 9, minShare: 0.5 },
  { maxRange: 2, levelCount: 3, minShare: 0.3 },
];

/** Returns the range and the mean of the levels in the block of a plane at index `start`. */
export function measureBlock({ values, width }, start) {
  let min = 255;
  let max = 0;
  let sum = 0;
  for (let rowStart = start; rowStart < start + BLOCK_SIZE * width; rowStart += width) {
    for (let index = rowStart; index < rowStart + BLOCK_SIZE; index += 1) {
      min = Math.min(min, values[index]);
      max = Math.max(max, values[index]);
      sum += values[index];
    }
  }
  return { range: max - min, mean: Math.round(sum / BLOCK_LENGTH) };
}

/** Counts the flat blocks of each level, to recognize screenshots, receipts and forms. */
export function createBackgroundCounter() {
  const histograms = BACKGROUNDS.map(() => new Int32Array(256));
  let blockCount = 0;

  function addBlock(plane, start) {
    const { range, mean } = measureBlock(plane, start);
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
  for (let rowStart = start; rowStart < start + BLOCK_SIZE * width; rowStart += width) {
    for (let index = rowStart; index < rowStart + BLOCK_SIZE; index += 1) {
      const offset = index * BYTES_PER_PIXEL;
      if (isAtLimit(offset) || isAtLimit(offset + 1) || isAtLimit(offset + 2)) {
        return true;
      }
    }
  }
  return false;
}

/**
 * Compares the coefficients of a JPEG copy, quantized with `table`, with those of its supposed
 * source: an encoder moves each by at most half a step. `sourceTable` allows for a source that was
 * itself quantized on the same grid. The constants added to the counts discount small samples.
 */
export function createCoefficientCounter(table, sourceTable) {
  const unclipped = { count: 0, mismatchCount: 0 };
  const fine = { count: 0, missingCount: 0 };
  const coarse = { count: 0, unmovedCount: 0, sourceSum: 0, copySum: 0 };
  const stored = { count: 0, unmovedCount: 0 };
  const sourceCoefficients = new Float64Array(BLOCK_LENGTH);
  const copyCoefficients = new Float64Array(BLOCK_LENGTH);

  /** `source` and `copy` are luma planes, and each start is the index of the block in its plane. */
  function addBlock(source, sourceStart, copy, start, { isClipped = false } = {}) {
    transformBlock(source, sourceStart, sourceCoefficients);
    transformBlock(copy, start, copyCoefficients);
    for (let index = 1; index < BLOCK_LENGTH; index += 1) {
      const step = table[index];
      const coefficient = copyCoefficients[index];
      const difference = coefficient - sourceCoefficients[index];
      const frequency = Math.max(index % BLOCK_SIZE, Math.floor(index / BLOCK_SIZE));
      const isCoarse = frequency <= MAX_COARSE_FREQUENCY && step >= MIN_STEP;
      if (isCoarse && Math.abs(sourceCoefficients[index]) > step / 4) {
        coarse.count += 1;
        coarse.sourceSum += Math.abs(sourceCoefficients[index]);
        coarse.copySum += Math.abs(coefficient);
        coarse.unmovedCount += Number(Math.abs(difference) <= step / 4);
      }
      const isStored = step >= MIN_STORED_STEP && Math.abs(coefficient) > step / 2;
      if (isStored && frequency <= MAX_COARSE_FREQUENCY) {
        const quantized = Math.round(coefficient / step) * step;
        stored.count += 1;
        stored.unmovedCount += Number(Math.abs(sourceCoefficients[index] - quantized) <= step / 4);
      }
      if (Math.abs(coefficient) >= Math.max(step / 2, MIN_COEFFICIENT)) {
        const limit = step / 2 + ROUNDING_ERROR;
        if (!isClipped) {
          unclipped.count += 1;
          unclipped.mismatchCount += Number(Math.abs(difference) > limit);
        }
        if (frequency >= MIN_FINE_FREQUENCY) {
          const excess = Math.sign(coefficient) * difference;
          fine.count += 1;
          fine.missingCount += Number(excess > limit + (sourceTable?.[index] ?? 0) / 2);
        }
      }
    }
  }

  const getMismatchShare = () => (unclipped.mismatchCount + 1) / (unclipped.count + 1);

  /** Returns whether the source already has the copy's quantization, so it was made from it. */
  function isQuantizationInherited() {
    return (
      coarse.unmovedCount / (coarse.count + 50) > MAX_UNMOVED_SHARE ||
      stored.unmovedCount / (stored.count + 50) > MAX_STORED_UNMOVED_SHARE
    );
  }

  /** Returns whether the copy has too little detail to show that it was not the source. */
  function isTooSoft() {
    const isShownRounded =
      stored.count >= SOFT_PICTURE.minStoredCount &&
      stored.unmovedCount <= SOFT_PICTURE.maxUnmovedShare * stored.count;
    return fine.count < SOFT_PICTURE.fineCount && !isShownRounded;
  }

  return {
    addBlock,
    isQuantizationInherited,
    isTooSoft,
    /** Whether the copy has fine detail that the source lacks. */
    hasOwnDetail: () => fine.missingCount / (fine.count + 5) > MAX_MISSING_SHARE,
    isSharpened: () => coarse.copySum > MAX_COARSE_GAIN * coarse.sourceSum,
    /** Whether encoding the source with `table` gives the copy's coefficients. */
    isExactEncoding: () => getMismatchShare() <= MAX_MISMATCH_SHARES.exact,
    isNearEncoding: () => getMismatchShare() <= MAX_MISMATCH_SHARES.near,
  };
}

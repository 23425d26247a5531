// An encoder moves a DCT coefficient away from zero by at most half a step. Some move it further
// towards zero, so only a coefficient that has grown by more shows content of the copy's own.

import { isBlockClipped } from './blockStatistics';
import { createDifferenceCheck } from './differenceCheck';
import { BLOCK_LENGTH, BLOCK_SIZE, transformBlock } from './quantization';

/** The coefficients with a higher frequency have steps that hide more than the pixels do. */
const MAX_FREQUENCY = 3;
/** Decoded pixels are rounded to whole levels, which moves a coefficient by up to this much. */
const ROUNDING_ERROR = 1.5;
/** One coefficient that exceeds its limit by this much shows a changed detail. */
const MAX_EXCESS = 8;
/** The sensor noise of another frame exceeds the limit in a far larger share of the blocks. */
const MAX_NOISY_SHARE = 0.005;

const COEFFICIENT_INDEXES = Array.from(
  { length: (MAX_FREQUENCY + 1) ** 2 },
  (_, index) =>
    BLOCK_SIZE * Math.floor(index / (MAX_FREQUENCY + 1)) + (index % (MAX_FREQUENCY + 1)),
).slice(1);

/**
 * Checks block by block that a JPEG with the luma `table` holds nothing that a picture of the same
 * size lacks. That picture was quantized with `sourceTable`, or not at all when it is null.
 */
export function createEncodingCheck(table, sourceTable) {
  const limits = table.map(
    (step, index) => (step + (sourceTable?.[index] ?? 0)) / 2 + ROUNDING_ERROR,
  );
  const exceedsLimits = createDifferenceCheck({ indexes: COEFFICIENT_INDEXES, limits });
  const sourceCoefficients = new Float64Array(BLOCK_LENGTH);
  const coefficients = new Float64Array(BLOCK_LENGTH);
  let blockCount = 0;
  let noisyCount = 0;
  let hasOwnBlock = false;

  /** `source` and `copy` are `{ band, planes }`, and `start` is the index of the block in both. */
  function addBlock(source, copy, start) {
    blockCount += 1;
    if (!exceedsLimits(source.planes[0], start, copy.planes[0], start)) {
      return;
    }
    transformBlock(source.planes[0], start, sourceCoefficients);
    transformBlock(copy.planes[0], start, coefficients);
    let isNoisy = false;
    for (const index of COEFFICIENT_INDEXES) {
      const coefficient = coefficients[index];
      const excess =
        Math.sign(coefficient) * (coefficient - sourceCoefficients[index]) - limits[index];
      if (excess > 0 && Math.abs(coefficient) >= table[index] / 2) {
        // A decoder that clips a channel moves a coefficient by up to another half step.
        const isClipped = isBlockClipped(copy.band, start) || isBlockClipped(source.band, start);
        isNoisy ||= !isClipped;
        hasOwnBlock ||= excess > MAX_EXCESS + (isClipped ? table[index] / 2 : 0);
      }
    }
    noisyCount += Number(isNoisy);
  }

  return {
    addBlock,
    hasOwnContent: () => hasOwnBlock || noisyCount > MAX_NOISY_SHARE * blockCount + 1,
  };
}

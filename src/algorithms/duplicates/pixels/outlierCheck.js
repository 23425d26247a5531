// At one size, encoding leaves each DCT coefficient within half a step of its source. An encoder
// with trellis quantization exceeds that in many blocks. A changed digit exceeds it in a few.

import { isBlockClipped } from './blockStatistics';
import { BLOCK_LENGTH, transformBlock } from './quantization';

/** Decoded pixels are rounded to whole levels, which moves a coefficient by up to this much. */
const ROUNDING_ERROR = 1;
/** In a block with a smaller sum of squared coefficients, rounding errors add up beyond that. */
const MIN_ENERGY = 400;
/** A changed digit lies in fewer blocks than this. */
const RANKED_BLOCK_COUNT = 9;
/** The largest excess may be `levels` plus `factor` times the smallest of the ranked ones. */
const OUTLIER_LIMIT = { levels: 4, factor: 2 };

/** Finds the few blocks in which a JPEG with the luma `table` differs from its source. */
export function createOutlierCheck(table) {
  const sourceCoefficients = new Float64Array(BLOCK_LENGTH);
  const coefficients = new Float64Array(BLOCK_LENGTH);
  const largestExcesses = new Array(RANKED_BLOCK_COUNT).fill(0);

  function measureSourceEnergy() {
    let sum = 0;
    for (let index = 1; index < BLOCK_LENGTH; index += 1) {
      sum += sourceCoefficients[index] * sourceCoefficients[index];
    }
    return sum;
  }

  /** Returns the distance from `sourceCoefficients` to those that quantize to `coefficients`. */
  function measureExcess() {
    let sum = 0;
    for (let index = 1; index < BLOCK_LENGTH; index += 1) {
      const step = table[index];
      const quantized = Math.round(coefficients[index] / step) * step;
      const excess = Math.abs(sourceCoefficients[index] - quantized) - step / 2 - ROUNDING_ERROR;
      sum += excess > 0 ? excess * excess : 0;
    }
    return Math.sqrt(sum);
  }

  /** `source` and `copy` are `{ band, planes }`, and `start` is the index of the block in both. */
  function addBlock(source, copy, start) {
    transformBlock(source.planes[0], start, sourceCoefficients);
    if (measureSourceEnergy() < MIN_ENERGY) {
      return;
    }
    transformBlock(copy.planes[0], start, coefficients);
    const excess = measureExcess();
    // A decoder that clips a channel moves the coefficients.
    if (excess > largestExcesses[RANKED_BLOCK_COUNT - 1] && !isBlockClipped(copy.band, start)) {
      largestExcesses[RANKED_BLOCK_COUNT - 1] = excess;
      largestExcesses.sort((left, right) => right - left);
    }
  }

  function hasOutlier() {
    const { levels, factor } = OUTLIER_LIMIT;
    return largestExcesses[0] > levels + factor * largestExcesses[RANKED_BLOCK_COUNT - 1];
  }

  return { addBlock, hasOutlier };
}

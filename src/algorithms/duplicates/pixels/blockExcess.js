// An encoder rounds each DCT coefficient to a multiple of its step. So every coefficient of a JPEG
// lies within half a step of the picture that it was made from, however much it is compressed.

import { isBlockClipped } from './blockStatistics';
import { createDifferenceCheck } from './differenceCheck';
import { BYTES_PER_PIXEL, extractBlock, LUMA_WEIGHTS } from './planes';
import {
  BLOCK_LENGTH,
  BLOCK_SIZE,
  LEVEL_SHIFT,
  restoreBlock,
  transformBlock,
} from './quantization';

/** Higher frequencies have steps that hide more than the pixels do. */
const MAX_FREQUENCY = 5;
/** Decoded pixels are rounded to whole levels, which moves a coefficient by up to this much. */
const ROUNDING_ERROR = 1;
/** Rounding alone gives two blocks up to this energy of differences. */
const MAX_ROUNDING_ENERGY = BLOCK_LENGTH;
/** A decoder cuts up to this many levels off a channel that it clips to 0 or 255. */
const MAX_CLIPPED_LEVELS = 60;
/** It clips the luma itself too, and the color then moves it by up to this many levels. */
const LUMA_MARGIN = 12;
const UNCLIPPING_PASS_COUNT = 2;

const COEFFICIENT_INDEXES = Array.from({ length: BLOCK_LENGTH }, (_, index) => index).filter(
  (index) => index > 0 && Math.max(index % BLOCK_SIZE, index >> 3) <= MAX_FREQUENCY,
);

const NO_EXCESS = { growth: 0, total: 0 };

export const selectSmallerExcess = (left, right) => (right.total < left.total ? right : left);

/** Returns the range that each luma of the block at `start` had before the decoder clipped it. */
function findUnclippedRanges({ band: { pixels, width }, luma }, start) {
  const minLumas = extractBlock(luma, start);
  const maxLumas = minLumas.slice();
  for (let position = 0; position < BLOCK_LENGTH; position += 1) {
    const offset = BYTES_PER_PIXEL * (start + (position >> 3) * width + (position % BLOCK_SIZE));
    const isLumaClipped = Math.min(minLumas[position], 255 - minLumas[position]) < LUMA_MARGIN;
    for (let channel = 0; channel < LUMA_WEIGHTS.length; channel += 1) {
      const clippedLuma = (isLumaClipped ? 1 : LUMA_WEIGHTS[channel]) * MAX_CLIPPED_LEVELS;
      minLumas[position] -= pixels[offset + channel] === 0 ? clippedLuma : 0;
      maxLumas[position] += pixels[offset + channel] === 255 ? clippedLuma : 0;
    }
  }
  return { minLumas, maxLumas };
}

/**
 * Returns `measureExcess(source, sourceStart, copy, start)` for a JPEG with the luma `table`.
 * `source` is a plane, `copy` is `{ band, luma }`, and each start is the index of the block.
 *
 * It returns `{ growth, total }`: the distance, in levels, by which the coefficients of the copy are
 * further than half a step from those of the source. `growth` counts only those that moved away from
 * zero, because an encoder with trellis quantization moves others further towards it.
 */
export function createExcessMeter(table) {
  const limits = table.map((step) => step / 2 + ROUNDING_ERROR);
  const exceedsLimits = createDifferenceCheck({
    indexes: COEFFICIENT_INDEXES,
    limits,
    minEnergy: MAX_ROUNDING_ENERGY,
  });
  const sourceCoefficients = new Float64Array(BLOCK_LENGTH);
  const coefficients = new Float64Array(BLOCK_LENGTH);

  function quantize(coefficient, index) {
    const offset = index === 0 ? LEVEL_SHIFT : 0;
    return offset + Math.round((coefficient - offset) / table[index]) * table[index];
  }

  function sumExcess() {
    let growth = 0;
    let total = 0;
    for (let position = 0; position < COEFFICIENT_INDEXES.length; position += 1) {
      const index = COEFFICIENT_INDEXES[position];
      const limit = limits[index];
      const offset = coefficients[index] - sourceCoefficients[index];
      if (offset > limit || offset < -limit) {
        // A color profile moves the decoded coefficient off its multiple, so the nearer one counts.
        const stored = quantize(coefficients[index], index);
        const difference = stored - sourceCoefficients[index];
        const squaredExcess =
          Math.max(0, Math.min(Math.abs(offset), Math.abs(difference)) - limit) ** 2;
        total += squaredExcess;
        growth += difference * stored > 0 ? squaredExcess : 0;
      }
    }
    return { growth: Math.sqrt(growth), total: Math.sqrt(total) };
  }

  /** Gives each clipped pixel the luma, within its range, that encoding the source would give it. */
  function unclipCoefficients({ minLumas, maxLumas }) {
    let estimate = sourceCoefficients;
    for (let pass = 0; pass < UNCLIPPING_PASS_COUNT; pass += 1) {
      const values = restoreBlock(estimate.map(quantize)).map((value, position) =>
        Math.min(maxLumas[position], Math.max(minLumas[position], value)),
      );
      estimate = transformBlock({ values, width: BLOCK_SIZE }, 0, coefficients);
    }
  }

  return function measureExcess(source, sourceStart, copy, start) {
    if (!exceedsLimits(source, sourceStart, copy.luma, start)) {
      return NO_EXCESS;
    }
    transformBlock(source, sourceStart, sourceCoefficients);
    transformBlock(copy.luma, start, coefficients);
    const excess = sumExcess();
    if (excess.total === 0 || !isBlockClipped(copy.band, start)) {
      return excess;
    }
    unclipCoefficients(findUnclippedRanges(copy, start));
    return selectSmallerExcess(excess, sumExcess());
  };
}

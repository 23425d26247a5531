import { LUMA_SIZE } from './imageFeatures';

const GRID_SIZE = 8;
const SCALES = [1, 0.95, 0.9, 0.85, 0.8, 0.75, 0.7, 0.65, 0.6, 0.55, 0.5];
const OFFSET_STEP_CELLS = 0.5;

/** The standard deviation, in luma levels, below which a region is flat. */
const MIN_DEVIATION = 1;

const SUM_WIDTH = LUMA_SIZE + 1;

/** Returns the summed-area table of `luma`. */
function sumAreas(luma) {
  const sums = new Float64Array(SUM_WIDTH ** 2);
  for (let y = 0; y < LUMA_SIZE; y += 1) {
    for (let x = 0; x < LUMA_SIZE; x += 1) {
      const index = (y + 1) * SUM_WIDTH + x + 1;
      const above = index - SUM_WIDTH;
      sums[index] = luma[y * LUMA_SIZE + x] + sums[index - 1] + sums[above] - sums[above - 1];
    }
  }
  return sums;
}

/** Returns the sum of the luma above and left of a point that may lie inside a cell. */
function interpolateSum(sums, x, y) {
  const column = Math.min(Math.floor(x), LUMA_SIZE - 1);
  const row = Math.min(Math.floor(y), LUMA_SIZE - 1);
  const interpolateRow = (index) => sums[index] + (x - column) * (sums[index + 1] - sums[index]);
  const upper = interpolateRow(row * SUM_WIDTH + column);
  return upper + (y - row) * (interpolateRow((row + 1) * SUM_WIDTH + column) - upper);
}

/**
 * Returns the mixed second differences of a region's cell means, at unit length, or null for a
 * flat region. They are free of horizons and gradients, which unrelated pictures share.
 */
function describeRegion(sums, { left, top, width, height }) {
  const cellWidth = width / GRID_SIZE;
  const cellHeight = height / GRID_SIZE;
  let values = Array.from({ length: (GRID_SIZE + 1) ** 2 }, (_, index) =>
    interpolateSum(
      sums,
      left + (index % (GRID_SIZE + 1)) * cellWidth,
      top + Math.floor(index / (GRID_SIZE + 1)) * cellHeight,
    ),
  );
  // The first pass turns the sums into cells, and the second the cells into their differences.
  for (const size of [GRID_SIZE, GRID_SIZE - 1]) {
    const previous = values;
    values = Array.from({ length: size ** 2 }, (_, index) => {
      const upper = index + Math.floor(index / size);
      const lower = upper + size + 1;
      return previous[upper] - previous[upper + 1] - previous[lower] + previous[lower + 1];
    });
  }
  const length = Math.hypot(...values);
  const isFlat = length < MIN_DEVIATION * (GRID_SIZE - 1) * cellWidth * cellHeight;
  return isFlat ? null : values.map((value) => value / length);
}

function listOffsets(freeCells) {
  const stepCount = Math.ceil(freeCells / OFFSET_STEP_CELLS);
  return Array.from({ length: stepCount + 1 }, (_, step) => (freeCells * step) / (stepCount || 1));
}

/**
 * A computation that returns the highest correlation, up to 1, of `crop` with a region of
 * `original` that has its shape and at least half of each side. Both are `{ luma, width, height }`.
 */
export function* correlateCrop(original, crop) {
  const frame = { left: 0, top: 0, width: LUMA_SIZE, height: LUMA_SIZE };
  const expected = describeRegion(sumAreas(crop.luma), frame);
  const relativeAspect = crop.width / crop.height / (original.width / original.height);
  if (expected === null || !Number.isFinite(relativeAspect)) {
    return 0;
  }
  const sums = sumAreas(original.luma);
  let bestCorrelation = 0;
  for (const scale of SCALES) {
    const width = LUMA_SIZE * scale * Math.min(1, relativeAspect);
    const height = LUMA_SIZE * scale * Math.min(1, 1 / relativeAspect);
    if (Math.min(width, height) < LUMA_SIZE * SCALES.at(-1)) {
      break;
    }
    for (const top of listOffsets(LUMA_SIZE - height)) {
      for (const left of listOffsets(LUMA_SIZE - width)) {
        const values = describeRegion(sums, { left, top, width, height }) ?? [];
        const correlation = values.reduce((sum, value, index) => sum + value * expected[index], 0);
        bestCorrelation = Math.max(bestCorrelation, correlation);
      }
      yield;
    }
  }
  return bestCorrelation;
}

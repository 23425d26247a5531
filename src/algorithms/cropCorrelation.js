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

/** Returns the summed-area table at the corners of a region's grid, which lie inside cells. */
function sampleSums(sums, { left, top, width, height }) {
  const samples = [];
  for (let row = 0; row <= GRID_SIZE; row += 1) {
    const y = top + (row * height) / GRID_SIZE;
    const cellY = y < LUMA_SIZE ? y | 0 : LUMA_SIZE - 1;
    for (let column = 0; column <= GRID_SIZE; column += 1) {
      const x = left + (column * width) / GRID_SIZE;
      const cellX = x < LUMA_SIZE ? x | 0 : LUMA_SIZE - 1;
      const upper = cellY * SUM_WIDTH + cellX;
      const lower = upper + SUM_WIDTH;
      const upperSum = sums[upper] + (x - cellX) * (sums[upper + 1] - sums[upper]);
      const lowerSum = sums[lower] + (x - cellX) * (sums[lower + 1] - sums[lower]);
      samples.push(upperSum + (y - cellY) * (lowerSum - upperSum));
    }
  }
  return samples;
}

/** Returns the `size`×`size` mixed differences of a square grid that is one value wider. */
export function computeDifferences(values, size) {
  const differences = [];
  for (let row = 0; row < size; row += 1) {
    for (let column = 0; column < size; column += 1) {
      const upper = row * (size + 1) + column;
      const lower = upper + size + 1;
      differences.push(values[upper] - values[upper + 1] - values[lower] + values[lower + 1]);
    }
  }
  return differences;
}

function computeDotProduct(left, right) {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) {
    sum += left[index] * right[index];
  }
  return sum;
}

/**
 * Returns the mixed differences of a region's grid cells with their length, or null for a flat
 * region. They are free of horizons and gradients, which unrelated pictures share.
 */
function extractRegionDetail(sums, region) {
  const cells = computeDifferences(sampleSums(sums, region), GRID_SIZE);
  const values = computeDifferences(cells, GRID_SIZE - 1);
  const length = computeDotProduct(values, values) ** 0.5;
  const cellArea = (region.width * region.height) / GRID_SIZE ** 2;
  return length < MIN_DEVIATION * (GRID_SIZE - 1) * cellArea ? null : { values, length };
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
  const expected = extractRegionDetail(sumAreas(crop.luma), frame);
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
        const detail = extractRegionDetail(sums, { left, top, width, height });
        if (detail !== null) {
          const product = computeDotProduct(detail.values, expected.values);
          bestCorrelation = Math.max(bestCorrelation, product / (detail.length * expected.length));
        }
      }
      yield;
    }
  }
  return bestCorrelation;
}

import { LUMA_SIZE } from '../imageFeatures';

const CELL_COUNT = LUMA_SIZE ** 2;
const BLUR_RADIUS = 2;
const BLUR_WIDTH = 2 * BLUR_RADIUS + 1;

/** The root mean square, in luma levels, below which detail is only rounding and JPEG noise. */
const MIN_DETAIL_AMPLITUDE = 1;

// Hermes interprets, so these loops run over each cell only four times and allocate little.
const rowSums = new Int32Array(CELL_COUNT);
const boxSums = new Int32Array(CELL_COUNT);

/** Writes the sums of BLUR_WIDTH cells along each row, which repeats its end cells, transposed. */
function sumAlongRows(values, sums) {
  const size = LUMA_SIZE;
  for (let y = 0; y < size; y += 1) {
    const first = y * size;
    const last = first + size - 1;
    let sum = (BLUR_RADIUS + 1) * values[first] + values[first + 1] + values[first + 2];
    let entering = first + BLUR_RADIUS + 1;
    let leaving = first - BLUR_RADIUS;
    for (let index = y; entering <= last + BLUR_RADIUS + 1; index += size) {
      sums[index] = sum;
      sum += values[entering > last ? last : entering] - values[leaving < first ? first : leaving];
      entering += 1;
      leaving += 1;
    }
  }
}

/**
 * Returns the high-pass image of a 16×16 `luma` with its length, or null for a flat picture. Row and
 * column means are removed too, because a horizon alone makes unrelated pictures correlate.
 */
export function extractDetail(luma) {
  const size = LUMA_SIZE;
  const boxArea = BLUR_WIDTH ** 2;
  sumAlongRows(luma, rowSums);
  sumAlongRows(rowSums, boxSums);

  const values = new Float64Array(CELL_COUNT);
  const rowMeans = new Array(size);
  const columnSums = new Array(size).fill(0);
  for (let y = 0, index = 0; y < size; y += 1) {
    let rowSum = 0;
    for (let x = 0; x < size; x += 1, index += 1) {
      const value = luma[index] - boxSums[index] / boxArea;
      values[index] = value;
      rowSum += value;
      columnSums[x] += value;
    }
    rowMeans[y] = rowSum / size;
  }

  const mean = rowMeans.reduce((sum, rowMean) => sum + rowMean) / size;
  let squareSum = 0;
  for (let y = 0, index = 0; y < size; y += 1) {
    const rowOffset = rowMeans[y] - mean;
    for (let x = 0; x < size; x += 1, index += 1) {
      const value = values[index] - rowOffset - columnSums[x] / size;
      values[index] = value;
      squareSum += value * value;
    }
  }
  const length = Math.sqrt(squareSum);
  return length < MIN_DETAIL_AMPLITUDE * size ? null : { values, length };
}

function computeDotProduct(leftValues, rightValues) {
  let sum = 0;
  for (let index = 0; index < CELL_COUNT; index += 1) {
    sum += leftValues[index] * rightValues[index];
  }
  return sum;
}

/** Returns the correlation, from -1 to 1, of two results of extractDetail. */
export function correlateDetails(left, right) {
  return computeDotProduct(left.values, right.values) / (left.length * right.length);
}

function computeMoments(luma) {
  let sum = 0;
  for (let index = 0; index < CELL_COUNT; index += 1) {
    sum += luma[index];
  }
  const mean = sum / CELL_COUNT;
  return { mean, deviation: Math.sqrt(computeDotProduct(luma, luma) / CELL_COUNT - mean ** 2) };
}

/**
 * Returns the largest difference of one cell, in levels of `referenceLuma`, after `luma` is given
 * its brightness and contrast. Neither picture is flat.
 */
export function computeLocalDifference(referenceLuma, luma) {
  const reference = computeMoments(referenceLuma);
  const { mean, deviation } = computeMoments(luma);
  const gain = reference.deviation / deviation;
  let maxDifference = 0;
  for (let index = 0; index < CELL_COUNT; index += 1) {
    const difference = referenceLuma[index] - reference.mean - gain * (luma[index] - mean);
    if (difference > maxDifference || -difference > maxDifference) {
      maxDifference = Math.abs(difference);
    }
  }
  return maxDifference;
}

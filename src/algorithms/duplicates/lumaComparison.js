import { LUMA_SIZE } from '../imageFeatures';

const CELL_COUNT = LUMA_SIZE ** 2;
const BLUR_RADIUS = 2;
const BLUR_WIDTH = 2 * BLUR_RADIUS + 1;

/** The root mean square, in luma levels, below which detail is only rounding and JPEG noise. */
const MIN_DETAIL_AMPLITUDE = 1;

/** Box-blurs each row of `values`, repeating its end cells. Returns the result transposed. */
function blurRows(values) {
  const blurred = new Float64Array(CELL_COUNT);
  for (let y = 0; y < LUMA_SIZE; y += 1) {
    const first = y * LUMA_SIZE;
    const last = first + LUMA_SIZE - 1;
    let sum = (BLUR_RADIUS + 1) * values[first] + values[first + 1] + values[first + 2];
    for (let x = 0; x < LUMA_SIZE; x += 1) {
      blurred[x * LUMA_SIZE + y] = sum / BLUR_WIDTH;
      const entering = first + x + BLUR_RADIUS + 1;
      const leaving = first + x - BLUR_RADIUS;
      sum += values[entering > last ? last : entering] - values[leaving < first ? first : leaving];
    }
  }
  return blurred;
}

/** Subtracts from each row of `values` its mean. Returns the result transposed. */
function centerRows(values) {
  const centered = new Float64Array(CELL_COUNT);
  for (let y = 0; y < LUMA_SIZE; y += 1) {
    let sum = 0;
    for (let x = 0; x < LUMA_SIZE; x += 1) {
      sum += values[y * LUMA_SIZE + x];
    }
    for (let x = 0; x < LUMA_SIZE; x += 1) {
      centered[x * LUMA_SIZE + y] = values[y * LUMA_SIZE + x] - sum / LUMA_SIZE;
    }
  }
  return centered;
}

/**
 * Returns the high-pass image of a 16×16 `luma` with its length, or null for a flat picture. Row and
 * column means are removed too, because a horizon alone makes unrelated pictures correlate.
 */
export function extractDetail(luma) {
  const highPass = blurRows(blurRows(luma));
  for (let index = 0; index < CELL_COUNT; index += 1) {
    highPass[index] = luma[index] - highPass[index];
  }
  const values = centerRows(centerRows(highPass));
  const length = Math.sqrt(computeDotProduct(values, values));
  return length < MIN_DETAIL_AMPLITUDE * LUMA_SIZE ? null : { values, length };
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

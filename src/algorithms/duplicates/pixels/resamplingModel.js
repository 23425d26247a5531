// Two programs that resize one picture disagree by a fraction of a pixel in position, which can
// grow across the picture, and in sharpness. To first order, that difference is a weighted sum of
// the picture's derivatives. The weights hold for a whole band, so a local edit cannot be fitted.

import { forEachRow, getSmoothedValue } from './planes';
import { BLOCK_SIZE } from './quantization';

/** The distance from the border of a plane within which the derivatives cannot be computed. */
export const MODEL_MARGIN = 2;

const TERM_COUNT = 6;
const SAMPLE_COUNT = 4000;
const ITERATION_COUNT = 20;
const INTERPOLATION_RADIUS = 4;

/** Fills `terms` with the slopes, the slopes times the position, and the curvatures at (x, y). */
function computeTerms(plane, x, y, terms) {
  const { width, height } = plane;
  const index = y * width + x;
  const center = getSmoothedValue(plane, index);
  const left = getSmoothedValue(plane, index - 1);
  const right = getSmoothedValue(plane, index + 1);
  const above = getSmoothedValue(plane, index - width);
  const below = getSmoothedValue(plane, index + width);
  terms[0] = (right - left) / 2;
  terms[1] = (below - above) / 2;
  terms[2] = terms[0] * (x / width - 0.5);
  terms[3] = terms[1] * (y / height - 0.5);
  terms[4] = left + right - 2 * center;
  terms[5] = above + below - 2 * center;
}

/** Solves the normal equations by Gauss-Seidel. The added 1 gives a flat plane weights of 0. */
function solveWeights(products, projections) {
  const weights = new Float64Array(TERM_COUNT);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    for (let row = 0; row < TERM_COUNT; row += 1) {
      let remainder = projections[row];
      for (let column = 0; column < TERM_COUNT; column += 1) {
        remainder -= products[row * TERM_COUNT + column] * weights[column];
      }
      weights[row] += remainder / (products[row * TERM_COUNT + row] + 1);
    }
  }
  return weights;
}

/** A computation that returns the least-squares weights that turn `source` into `copy`. */
export function* fitResamplingWeights(source, copy) {
  const { width, height } = source;
  const products = new Float64Array(TERM_COUNT ** 2);
  const projections = new Float64Array(TERM_COUNT);
  const terms = new Float64Array(TERM_COUNT);
  const stride = Math.ceil((width * height) / SAMPLE_COUNT);

  yield* forEachRow(MODEL_MARGIN, height - MODEL_MARGIN, (y) => {
    // The samples of each row start at another column, so that they form no vertical lines.
    for (let x = MODEL_MARGIN + ((37 * y) % stride); x < width - MODEL_MARGIN; x += stride) {
      const index = y * width + x;
      const difference = getSmoothedValue(copy, index) - getSmoothedValue(source, index);
      computeTerms(source, x, y, terms);
      for (let row = 0; row < TERM_COUNT; row += 1) {
        projections[row] += terms[row] * difference;
        for (let column = 0; column < TERM_COUNT; column += 1) {
          products[row * TERM_COUNT + column] += terms[row] * terms[column];
        }
      }
    }
  });
  return solveWeights(products, projections);
}

/**
 * Returns `{ difference, contrast }` at (x, y): the smoothed difference that `weights` predict, or
 * 0 when they are null, and how strongly `source` varies there.
 */
export function predictDifference(source, x, y, weights) {
  const terms = [];
  computeTerms(source, x, y, terms);
  return {
    difference: weights ? terms.reduce((sum, term, index) => sum + term * weights[index], 0) : 0,
    contrast: Math.abs(terms[0]) + Math.abs(terms[1]) + Math.abs(terms[4]) + Math.abs(terms[5]),
  };
}

/** Returns the Lanczos weights, from -INTERPOLATION_RADIUS on, for a value `shift` pixels away. */
function buildInterpolationKernel(shift) {
  const kernel = Array.from({ length: 2 * INTERPOLATION_RADIUS + 1 }, (_, tap) => {
    const angle = Math.PI * (tap - INTERPOLATION_RADIUS - shift);
    return angle === 0
      ? 1
      : (INTERPOLATION_RADIUS * Math.sin(angle) * Math.sin(angle / INTERPOLATION_RADIUS)) /
          angle ** 2;
  });
  const sum = kernel.reduce((total, weight) => total + weight);
  return kernel.map((weight) => weight / sum);
}

/** Filters 8 values of each of `rowCount` rows with `kernel`. Returns the result transposed. */
function interpolateRows({ values, width }, { start, rowCount, kernel }) {
  const result = new Float64Array(BLOCK_SIZE * rowCount);
  for (let row = 0; row < rowCount; row += 1) {
    for (let x = 0; x < BLOCK_SIZE; x += 1) {
      const first = start + row * width + x;
      let sum = 0;
      for (let tap = 0; tap < kernel.length; tap += 1) {
        sum += kernel[tap] * values[first + tap];
      }
      result[x * rowCount + row] = sum;
    }
  }
  return { values: result, width: rowCount };
}

/**
 * Returns, as a plane of its own, the block of `source` at index `start`, moved by the fraction of a
 * pixel that `weights` give there. Returns null for a block at the border.
 */
export function alignBlock(source, start, weights) {
  const { width, height } = source;
  const left = (start % width) - INTERPOLATION_RADIUS;
  const top = Math.floor(start / width) - INTERPOLATION_RADIUS;
  const span = BLOCK_SIZE + 2 * INTERPOLATION_RADIUS;
  if (left < 0 || top < 0 || left + span > width || top + span > height) {
    return null;
  }
  const shiftX = weights[0] + weights[2] * ((left + span / 2) / width - 0.5);
  const shiftY = weights[1] + weights[3] * ((top + span / 2) / height - 0.5);
  const columns = interpolateRows(source, {
    start: top * width + left,
    rowCount: span,
    kernel: buildInterpolationKernel(shiftX),
  });
  const kernel = buildInterpolationKernel(shiftY);
  return interpolateRows(columns, { start: 0, rowCount: BLOCK_SIZE, kernel });
}

// Two programs that resize one picture disagree by a fraction of a pixel in position, which can
// grow across the picture, and in sharpness. To first order, that difference is a weighted sum of
// the picture's derivatives. The weights hold for a whole band, so a local edit cannot be fitted.

import { forEachRow, getSmoothedValue } from './planes';

/** The distance from the border of a plane within which the derivatives cannot be computed. */
export const MODEL_MARGIN = 2;

const TERM_COUNT = 6;
const SAMPLE_COUNT = 4000;
const ITERATION_COUNT = 20;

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

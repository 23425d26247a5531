import { fitResamplingWeights, MODEL_MARGIN, predictDifference } from './resamplingModel';

/** The sum of the weights of the 3×3 binomial filter. */
const FILTER_GAIN = 16;
/** A prime, so that the sampled pixels follow neither the rows nor the JPEG blocks. */
const MEAN_STRIDE = 17;

/** Writes row `y` of `copy` minus `source`, filtered with the weights 1, 2, 1, to `row`. */
function filterDifferenceRow(source, copy, y, row) {
  const [sourceValues, copyValues, width] = [source.values, copy.values, source.width];
  const start = y * width;
  let left = copyValues[start] - sourceValues[start];
  let center = copyValues[start + 1] - sourceValues[start + 1];
  for (let x = 1, index = start + 2; x < width - 1; x += 1, index += 1) {
    const right = copyValues[index] - sourceValues[index];
    row[x] = left + 2 * center + right;
    left = center;
    center = right;
  }
}

/** Returns `{ x, difference }` for each pixel of the middle row that differs by over `limit`. */
function findOutliers([above, middle, below], limit) {
  const outliers = [];
  const scaledLimit = limit * FILTER_GAIN;
  const end = middle.length - MODEL_MARGIN;
  for (let x = MODEL_MARGIN; x < end; x += 1) {
    const sum = above[x] + 2 * middle[x] + below[x];
    if (sum > scaledLimit || sum < -scaledLimit) {
      outliers.push({ x, difference: sum / FILTER_GAIN });
    }
  }
  return outliers;
}

/**
 * A computation that returns whether the planes differ anywhere by more than compression and, if
 * `isResampled`, a fitted resampling explain. It compares 3×3 means at every pixel. They may
 * differ by `noiseLimit` levels and by `contrastShare` of the local contrast.
 */
export function* hasLocalDifference(source, copy, { noiseLimit, contrastShare, isResampled }) {
  const { width, height } = source;
  const rows = [0, 1, 2].map(() => new Int16Array(width));
  let weights = null;
  filterDifferenceRow(source, copy, MODEL_MARGIN - 1, rows[1]);
  filterDifferenceRow(source, copy, MODEL_MARGIN, rows[2]);

  for (let y = MODEL_MARGIN; y < height - MODEL_MARGIN; y += 1) {
    rows.push(rows.shift());
    filterDifferenceRow(source, copy, y + 1, rows[2]);
    for (const { x, difference } of findOutliers(rows, noiseLimit)) {
      if (isResampled) {
        weights ??= yield* fitResamplingWeights(source, copy);
      }
      const predicted = predictDifference(source, x, y, weights);
      const limit = noiseLimit + contrastShare * predicted.contrast;
      if (Math.abs(difference - predicted.difference) > limit) {
        return true;
      }
    }
    yield;
  }
  return false;
}

/** Returns whether the planes' means differ by over `meanLimit`: another exposure or tint. */
export function hasMeanDifference(source, copy, { meanLimit }) {
  let sum = 0;
  for (let index = 0; index < source.values.length; index += MEAN_STRIDE) {
    sum += copy.values[index] - source.values[index];
  }
  return Math.abs(sum) > meanLimit * Math.ceil(source.values.length / MEAN_STRIDE);
}

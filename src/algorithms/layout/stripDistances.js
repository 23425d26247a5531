import { computeColorDistance, computeFallbackDistance } from '../similarity';
import { getLightness, LIGHTNESS_WEIGHT } from './mapVectors';

/** An image is gray when its mean saturation, the sum of its color vector, is below this. */
const GRAY_SATURATION = 0.05;

/** Returns the lightness of a gray file, or null. It is computed once for the distances below. */
export function getGrayLevel({ colorVector, color }) {
  const saturation = colorVector.reduce((sum, weight) => sum + weight, 0);
  return saturation < GRAY_SATURATION ? getLightness(color) : null;
}

function computeGrayDistance(left, right) {
  const areBothGray = left.grayLevel !== null && right.grayLevel !== null;
  return areBothGray ? LIGHTNESS_WEIGHT * Math.abs(left.grayLevel - right.grayLevel) : 0;
}

export function computeColorStripDistance(left, right) {
  return (
    computeColorDistance(left.colorVector, right.colorVector) + computeGrayDistance(left, right)
  );
}

export function computeFallbackStripDistance(left, right) {
  return computeFallbackDistance(left, right) + computeGrayDistance(left, right);
}

/** Returns the squared Euclidean distance, which for unit vectors is 2 − 2 × cosine. */
export function computeEmbeddingDistance({ projection: left }, { projection: right }) {
  const { length } = left;
  let distance = 0;
  for (let index = 0; index < length; index += 1) {
    const difference = left[index] - right[index];
    distance += difference * difference;
  }
  return distance;
}

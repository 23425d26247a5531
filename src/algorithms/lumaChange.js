// Measures of how two luma images of one frame differ.

import { LUMA_SIZE } from './imageFeatures';

const sumProducts = (left, right) =>
  left.reduce((sum, value, index) => sum + value * right[index], 0);

export function getMedian(values) {
  return Array.from(values).sort((left, right) => left - right)[values.length >> 1];
}

function subtractMean(values) {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return Array.from(values, (value) => value - mean);
}

/** Returns what remains of `current` after the brightness and contrast of `previous` are fitted. */
export function computeToneResiduals(previous, current) {
  const [inputs, outputs] = [subtractMean(previous), subtractMean(current)];
  const gain = sumProducts(inputs, outputs) / (sumProducts(inputs, inputs) || 1);
  return outputs.map((value, index) => value - gain * inputs[index]);
}

const INNER_INDEXES = Array.from({ length: LUMA_SIZE ** 2 }, (_, index) => index).filter((index) =>
  [index % LUMA_SIZE, Math.floor(index / LUMA_SIZE)].every(
    (coordinate) => coordinate > 0 && coordinate < LUMA_SIZE - 1,
  ),
);

/**
 * Fits a translation to the difference by least squares, as Lucas and Kanade do. Returns its
 * `distance` in cells and the `explainedShare` of the squared difference.
 */
export function estimateTranslation(previous, current) {
  const residuals = computeToneResiduals(previous, current);
  const differences = INNER_INDEXES.map((index) => residuals[index]);
  const [slopesX, slopesY] = [1, LUMA_SIZE].map((step) =>
    INNER_INDEXES.map((index) => (previous[index + step] - previous[index - step]) / 2),
  );
  const [xx, xy, yy] = [
    sumProducts(slopesX, slopesX),
    sumProducts(slopesX, slopesY),
    sumProducts(slopesY, slopesY),
  ];
  const [xd, yd] = [sumProducts(slopesX, differences), sumProducts(slopesY, differences)];
  const determinant = xx * yy - xy ** 2;
  if (determinant === 0) {
    return { distance: 0, explainedShare: 0 };
  }
  const shiftX = (yy * xd - xy * yd) / determinant;
  const shiftY = (xx * yd - xy * xd) / determinant;
  return {
    distance: Math.hypot(shiftX, shiftY),
    explainedShare: (shiftX * xd + shiftY * yd) / (sumProducts(differences, differences) || 1),
  };
}

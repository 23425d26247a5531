const ORIENTATIONS_BY_QUARTER_TURNS = [1, 6, 3, 8];

/** Returns whether an EXIF `orientation` exchanges width and height. */
function isTransposed(orientation) {
  return orientation >= 5;
}

/** Returns the displayed size of a stored size. */
export function applyOrientation({ width, height }, orientation) {
  return isTransposed(orientation) ? { width: height, height: width } : { width, height };
}

/** Returns the EXIF orientation of a clockwise rotation, which can be negative. */
export function toOrientation(quarterTurnCount) {
  return ORIENTATIONS_BY_QUARTER_TURNS[quarterTurnCount & 3];
}

/**
 * Returns where stored pixels go: pixel (x, y) of an image of the stored size has index
 * `origin + x * columnStep + y * rowStep` in the upright image.
 */
export function getPixelSteps({ width, height }, orientation) {
  const isColumnReversed = [2, 3, 7, 8].includes(orientation);
  const isRowReversed = [3, 4, 6, 7].includes(orientation);
  const [columnDistance, rowDistance] = isTransposed(orientation) ? [height, 1] : [1, width];
  return {
    origin:
      (isColumnReversed ? (width - 1) * columnDistance : 0) +
      (isRowReversed ? (height - 1) * rowDistance : 0),
    columnStep: isColumnReversed ? -columnDistance : columnDistance,
    rowStep: isRowReversed ? -rowDistance : rowDistance,
  };
}

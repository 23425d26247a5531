const ORIENTATIONS_BY_QUARTER_TURNS = [1, 6, 3, 8];

/** Returns whether an EXIF `orientation` exchanges width and height. */
export function isTransposed(orientation) {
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

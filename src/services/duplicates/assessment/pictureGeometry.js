import { GRID_PERIOD } from '@/algorithms/duplicates/pixels/blockGrid';
import { transposeTable } from '@/algorithms/duplicates/pixels/quantization';

/** For each orientation index of perceptualHash.js: a clockwise rotation, then a mirroring. */
const TRANSFORMS = [
  { rotation: 0, isMirrored: false },
  { rotation: 0, isMirrored: true },
  { rotation: 180, isMirrored: true },
  { rotation: 180, isMirrored: false },
  { rotation: 90, isMirrored: true },
  { rotation: 270, isMirrored: false },
  { rotation: 90, isMirrored: false },
  { rotation: 270, isMirrored: true },
];

/** Resizing rounds each side, and video tools round it to an even number. */
const MAX_SIDE_ERROR = 2;

const countPixels = ({ width, height }) => width * height;

/**
 * Orders a member, which matches the kept file in `orientationIndex`, and the kept file as a
 * verdict names them: the one with more pixels first, else by hash. `transform` turns the first
 * picture into the orientation of the second.
 */
export function orderPair(keptFile, file, orientationIndex) {
  const pixelDifference = countPixels(file) - countPixels(keptFile);
  const isMemberFirst = pixelDifference === 0 ? file.hash < keptFile.hash : pixelDifference > 0;
  const { rotation, isMirrored } = TRANSFORMS[orientationIndex];
  // A transform that mirrors is its own inverse.
  const inverse = { rotation: isMirrored ? rotation : (360 - rotation) % 360, isMirrored };
  return isMemberFirst
    ? { first: file, second: keptFile, transform: { rotation, isMirrored }, isMemberFirst }
    : { first: keptFile, second: file, transform: inverse, isMemberFirst };
}

export function getTransformedSize({ width, height }, { rotation }) {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns how many times larger the first picture is, or null when it has another shape. */
export function computeScale({ first, second, transform }) {
  const { width, height } = getTransformedSize(first, transform);
  const scale = Math.max(width, height) / Math.max(second.width, second.height);
  const hasSameShape =
    Math.abs(width / scale - second.width) <= MAX_SIDE_ERROR &&
    Math.abs(height / scale - second.height) <= MAX_SIDE_ERROR;
  const isSameSize = width === second.width && height === second.height;
  return hasSameShape && (scale > 1 || isSameSize) ? scale : null;
}

/** Returns the tables and the block grid of a JPEG `file` as they lie in its upright picture. */
export function toUprightLayout({ width, height, orientation }, tables) {
  // Blocks start at the stored top left corner, which EXIF orientation can move to another corner.
  return {
    tables: orientation >= 5 ? tables.map(transposeTable) : tables,
    gridLeft: [2, 3, 6, 7].includes(orientation) ? width % GRID_PERIOD : 0,
    gridTop: [3, 4, 7, 8].includes(orientation) ? height % GRID_PERIOD : 0,
  };
}

/** Returns the upright `layout` of `file` as it lies after `transform`. */
export function transformLayout(layout, file, { rotation, isMirrored }) {
  let { tables, gridLeft, gridTop } = layout;
  let { width, height } = file;
  for (let angle = 0; angle < rotation; angle += 90) {
    [gridLeft, gridTop] = [(height - gridTop) % GRID_PERIOD, gridLeft];
    [width, height] = [height, width];
    tables = tables.map(transposeTable);
  }
  return { tables, gridLeft: isMirrored ? (width - gridLeft) % GRID_PERIOD : gridLeft, gridTop };
}

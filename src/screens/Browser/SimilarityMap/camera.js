// A geometry is { width, height, bottomInset } of the viewport and { columnCount, rowCount,
// fullRowCount } of the map, whose last row can be short.
// Floating buttons cover bottomInset, so the map can be dragged out from under them.
// A camera is { cellSize, x, y }: the size of a cell and the map's top left corner in the viewport.
// A worklet can only call worklets that are defined above it.

/** Thumbnails have no detail to show beyond this size. */
export const MAX_CELL_SIZE = 192;

export function clampValue(value, [min, max]) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function getFitCellSize({ width, height, columnCount, rowCount }) {
  'worklet';
  return Math.min(width / columnCount, height / rowCount, MAX_CELL_SIZE);
}

/** Content that fits is centered; longer content stops at its edges. */
function getOffsetRange(contentLength, viewportLength) {
  'worklet';
  const freeLength = viewportLength - contentLength;
  return freeLength >= 0 ? [freeLength / 2, freeLength / 2] : [freeLength, 0];
}

/** Returns the `[min, max]` of a camera's `x` and `y`. */
export function getPanRanges(cellSize, { width, height, bottomInset, columnCount, rowCount }) {
  'worklet';
  return {
    xRange: getOffsetRange(columnCount * cellSize, width),
    yRange: getOffsetRange(rowCount * cellSize, height - bottomInset),
  };
}

function clampCamera({ cellSize, x, y }, geometry) {
  'worklet';
  const { xRange, yRange } = getPanRanges(cellSize, geometry);
  return { cellSize, x: clampValue(x, xRange), y: clampValue(y, yRange) };
}

export function getFitCamera(geometry) {
  'worklet';
  return clampCamera({ cellSize: getFitCellSize(geometry), x: 0, y: 0 }, geometry);
}

export function panCamera({ cellSize, x, y }, changeX, changeY, geometry) {
  'worklet';
  return clampCamera({ cellSize, x: x + changeX, y: y + changeY }, geometry);
}

/** Scales by `factor`, within the zoom limits, and keeps the map still at `focalPoint`. */
export function zoomCamera(camera, factor, focalPoint, geometry) {
  'worklet';
  const cellSize = clampValue(camera.cellSize * factor, [getFitCellSize(geometry), MAX_CELL_SIZE]);
  const appliedFactor = cellSize / camera.cellSize;
  const x = focalPoint.x + (camera.x - focalPoint.x) * appliedFactor;
  const y = focalPoint.y + (camera.y - focalPoint.y) * appliedFactor;
  return clampCamera({ cellSize, x, y }, geometry);
}

/** Returns the camera that has the fractional `column` and `row` in the middle of the viewport. */
export function centerCamera({ cellSize, column, row }, geometry) {
  'worklet';
  const x = geometry.width / 2 - column * cellSize;
  const y = geometry.height / 2 - row * cellSize;
  return clampCamera({ cellSize, x, y }, geometry);
}

/** Returns the camera with which a map opens: the middle of its full rows, filling the viewport. */
export function getFillCamera(geometry) {
  const { width, height, columnCount, fullRowCount } = geometry;
  const cellSize = Math.min(Math.max(width / columnCount, height / fullRowCount), MAX_CELL_SIZE);
  return centerCamera({ cellSize, column: columnCount / 2, row: fullRowCount / 2 }, geometry);
}

/** Returns the camera that shows the same part of the map after a rotation or a new layout. */
export function adaptCamera(camera, previousGeometry, geometry) {
  const initialCamera = getFillCamera(previousGeometry);
  if (['cellSize', 'x', 'y'].every((name) => camera[name] === initialCamera[name])) {
    return getFillCamera(geometry);
  }
  if (camera.cellSize <= getFitCellSize(previousGeometry)) {
    return getFitCamera(geometry);
  }
  const mapRatio = geometry.columnCount / previousGeometry.columnCount;
  const column = (mapRatio * (previousGeometry.width / 2 - camera.x)) / camera.cellSize;
  const row = (mapRatio * (previousGeometry.height / 2 - camera.y)) / camera.cellSize;
  const cellSize = Math.max(camera.cellSize, getFitCellSize(geometry));
  return centerCamera({ cellSize, column, row }, geometry);
}

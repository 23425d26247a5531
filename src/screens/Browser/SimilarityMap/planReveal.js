import { centerCamera, MAX_CELL_SIZE } from './camera';
import { findRepresentative, getSpan, getTileBounds } from './tileWindow';

const ZOOM_STEP = 1.25;
/** The tolerance for rounding errors in the position of a tile at the viewport's edge. */
const EDGE_TOLERANCE = 0.5;

function getTile(cell, span, { columnCount }) {
  const column = Math.floor((cell % columnCount) / span);
  return { span, column, row: Math.floor(cell / columnCount / span) };
}

function getTileRectangle(tile, { cellSize, x, y }, geometry) {
  const bounds = getTileBounds(tile, geometry);
  return {
    x: x + bounds.x * cellSize,
    y: y + bounds.y * cellSize,
    width: bounds.width * cellSize,
    height: bounds.height * cellSize,
  };
}

function isInViewport({ x, y, width, height }, geometry) {
  const overflow = Math.max(-x, -y, x + width - geometry.width, y + height - geometry.height);
  return overflow <= EDGE_TOLERANCE;
}

/**
 * Returns `{ camera, rectangle }`: a camera that shows the whole tile of `rowId`, which is the
 * current one if it does, and the tile in the viewport. Returns null for a file not on the map.
 */
export function planReveal({ layout, rowId, camera, geometry }) {
  const cell = layout.rowIds.indexOf(rowId);
  if (cell === -1) {
    return null;
  }
  let { cellSize } = camera;
  let tile = getTile(cell, getSpan(cellSize, geometry), geometry);
  while (findRepresentative(layout, tile) !== rowId && cellSize < MAX_CELL_SIZE) {
    cellSize = Math.min(cellSize * ZOOM_STEP, MAX_CELL_SIZE);
    tile = getTile(cell, getSpan(cellSize, geometry), geometry);
  }

  const rectangle = getTileRectangle(tile, camera, geometry);
  if (cellSize === camera.cellSize && isInViewport(rectangle, geometry)) {
    return { camera, rectangle };
  }
  const [column, row] = [tile.column, tile.row].map((index) => (index + 0.5) * tile.span);
  const movedCamera = centerCamera({ cellSize, column, row }, geometry);
  return { camera: movedCamera, rectangle: getTileRectangle(tile, movedCamera, geometry) };
}

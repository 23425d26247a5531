import { centerCamera, MAX_CELL_SIZE, panCamera } from './camera';
import { findRepresentative, getSpan, getTileBounds } from './tileWindow';

const ZOOM_STEP = 1.25;
const MAX_HIDDEN_SHARE = 0.5;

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

/** Returns how far to move along one axis so that the tile is wholly in the viewport. */
function getShift(start, length, viewportLength) {
  return Math.max(0, -start) - Math.max(0, start + length - viewportLength);
}

/**
 * Returns `{ camera, rectangle }`: a camera that shows the tile of `rowId`, and the tile in the
 * viewport. The map stays still if half of the tile shows, and moves as little as possible if less
 * of it does. Returns null for a file not on the map.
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
  const shiftX = getShift(rectangle.x, rectangle.width, geometry.width);
  const shiftY = getShift(rectangle.y, rectangle.height, geometry.height);
  const hiddenShare = Math.max(
    Math.abs(shiftX) / rectangle.width,
    Math.abs(shiftY) / rectangle.height,
  );
  if (cellSize === camera.cellSize && hiddenShare < 1) {
    const nextCamera =
      hiddenShare <= MAX_HIDDEN_SHARE ? camera : panCamera(camera, shiftX, shiftY, geometry);
    return { camera: nextCamera, rectangle: getTileRectangle(tile, nextCamera, geometry) };
  }
  const [column, row] = [tile.column, tile.row].map((index) => (index + 0.5) * tile.span);
  const movedCamera = centerCamera({ cellSize, column, row }, geometry);
  return { camera: movedCamera, rectangle: getTileRectangle(tile, movedCamera, geometry) };
}

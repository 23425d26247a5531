// A tile shows one file and covers span × span cells; span is a power of two.

/** With the mosaic and the overview, the map mounts at most 300 images. */
export const MAX_TILE_COUNT = 298;
/** Leaves room for the tiles of the previous level, which fade out after a zoom. */
const PREFERRED_TILE_COUNT = 230;
const MIN_TILE_SIZE = 40;
const MAX_MARGIN = 2;

// Images are decoded at their layout size, and a transform scales them by at most MAX_UPSCALE,
// or by 1.5 at the closest zoom, where the thumbnail has no more pixels to give.
const SMALL_LAYOUT_SIZE = 64;
const LARGE_LAYOUT_SIZE = 128;
const MAX_UPSCALE = 1.25;

/** Returns the most tiles that can be mounted at any pan position, with `margin` rings around. */
function countTiles({ cellSize, span, margin }, { width, height, columnCount, rowCount }) {
  'worklet';
  const countAlong = (viewportLength, cellCount) =>
    Math.min(
      Math.ceil(viewportLength / (cellSize * span)) + 1 + 2 * margin,
      Math.ceil(cellCount / span),
    );
  return countAlong(width, columnCount) * countAlong(height, rowCount);
}

/** Returns the smallest span that fits the budget. Panning never changes it. */
export function getSpan(cellSize, geometry) {
  'worklet';
  for (let span = 1; ; span *= 2) {
    const totalCount = Math.ceil(geometry.columnCount / span) * Math.ceil(geometry.rowCount / span);
    const visibleCount = countTiles({ cellSize, span, margin: 0 }, geometry);
    const isLegible = cellSize * span >= MIN_TILE_SIZE;
    if (totalCount <= MAX_TILE_COUNT || (isLegible && visibleCount <= PREFERRED_TILE_COUNT)) {
      return span;
    }
  }
}

/** Returns the level and the tiles that `camera` sees, in tile coordinates with exclusive ends. */
export function getTileWindow({ cellSize, x, y }, geometry) {
  'worklet';
  const span = getSpan(cellSize, geometry);
  const tileSize = cellSize * span;
  const visibleCount = countTiles({ cellSize, span, margin: 0 }, geometry);
  const tileBudget = Math.max(visibleCount, PREFERRED_TILE_COUNT);
  let margin = MAX_MARGIN;
  while (countTiles({ cellSize, span, margin }, geometry) > tileBudget) {
    margin -= 1;
  }
  return {
    span,
    layoutSize: tileSize <= SMALL_LAYOUT_SIZE * MAX_UPSCALE ? SMALL_LAYOUT_SIZE : LARGE_LAYOUT_SIZE,
    margin,
    firstColumn: Math.floor(-x / tileSize),
    endColumn: Math.ceil((geometry.width - x) / tileSize),
    firstRow: Math.floor(-y / tileSize),
    endRow: Math.ceil((geometry.height - y) / tileSize),
  };
}

/**
 * Returns the row id that a tile shows, or 0. The cell is near the tile's middle, and one of the
 * four tiles at the next level shows it too, so a photo stays on screen while the user zooms to it.
 */
export function findRepresentative({ rowIds, columnCount }, { span, column, row }) {
  for (let innerSpan = span; innerSpan >= 1; innerSpan /= 2) {
    const offset = 0b0101010101010101 & (innerSpan - 1);
    const cellColumn = column * span + offset;
    const rowId = rowIds[(row * span + offset) * columnCount + cellColumn];
    if (cellColumn < columnCount && rowId) {
      return rowId;
    }
  }
  return 0;
}

/** Returns `{ column, row, rowId }` for each tile of `tileWindow` and its margin, row by row. */
export function listTiles(layout, tileWindow) {
  const { span, margin, firstColumn, endColumn, firstRow, endRow } = tileWindow;
  const tiles = [];
  for (let row = Math.max(0, firstRow - margin); row < endRow + margin; row += 1) {
    for (let column = Math.max(0, firstColumn - margin); column < endColumn + margin; column += 1) {
      const rowId = findRepresentative(layout, { span, column, row });
      if (rowId !== 0) {
        tiles.push({ column, row, rowId });
      }
    }
  }
  return tiles;
}

/** Returns a tile's `{ x, y, width, height }` in cells. Tiles are cut at the edges of the map. */
export function getTileBounds({ span, column, row }, { columnCount, rowCount }) {
  const x = column * span;
  const y = row * span;
  return { x, y, width: Math.min(span, columnCount - x), height: Math.min(span, rowCount - y) };
}

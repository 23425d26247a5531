import { GRID_GAP } from '@/theme/tokens';

export const SECTION_HEADER_HEIGHT = 52;
export const MAX_MOUNTED_TILE_COUNT = 300;

export function clampNumber(value, minimum, maximum) {
  return Math.max(minimum, Math.min(maximum, value));
}

/** Returns the index of the last of `blocks` whose `fieldName` is at most `value`, or 0. */
function findBlockIndex(blocks, fieldName, value) {
  let low = 0;
  let high = blocks.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (blocks[middle][fieldName] <= value) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/**
 * Positions of the tiles and headers of `listing`, in scroll content coordinates. Everything is
 * arithmetic on one block for each section, so a new column count costs nothing for each file.
 */
export function createGridGeometry({
  listing,
  columnCount,
  width,
  captionHeight = 0,
  topInset,
  bottomInset,
}) {
  const { rowIds, sections, dateUnit } = listing;
  const columnStride = (width + GRID_GAP) / columnCount;
  const stride = columnStride + captionHeight;
  const headerHeight = sections.length > 0 ? SECTION_HEADER_HEIGHT : 0;
  const ranges = sections.length > 0 ? sections : [{ start: 0, count: rowIds.length }];
  let bottom = topInset;
  const blocks = ranges.map(({ start, count }) => {
    const block = { start, count, top: bottom, rowCount: Math.ceil(count / columnCount) };
    bottom += headerHeight + block.rowCount * stride;
    return block;
  });

  const getSectionIndex = (index) => findBlockIndex(blocks, 'start', index);

  function getTilePosition(index) {
    const { start, top } = blocks[getSectionIndex(index)];
    return {
      x: ((index - start) % columnCount) * columnStride,
      y: top + headerHeight + Math.floor((index - start) / columnCount) * stride,
    };
  }

  /** Returns the index of the tile at a point, or of the nearest one of that section. */
  function findNearestIndex({ x, y }) {
    const { start, count, top, rowCount } = blocks[findBlockIndex(blocks, 'top', y)];
    const row = clampNumber(Math.floor((y - top - headerHeight) / stride), 0, rowCount - 1);
    const column = clampNumber(Math.floor(x / columnStride), 0, columnCount - 1);
    return start + Math.min(row * columnCount + column, count - 1);
  }

  /** Returns the index of the tile at a point, or -1. */
  function findTileIndex(point) {
    const index = findNearestIndex(point);
    const { x, y } = getTilePosition(index);
    const isInside =
      point.x >= x && point.x < x + columnStride && point.y >= y && point.y < y + stride;
    return isInside ? index : -1;
  }

  /** Returns the indexes of the rows between two offsets; `end` is exclusive. */
  function getIndexRange(top, rangeBottom) {
    return {
      start: findNearestIndex({ x: 0, y: top }),
      end: findNearestIndex({ x: width, y: rangeBottom }) + 1,
    };
  }

  return {
    rowIds,
    sections,
    dateUnit,
    columnCount,
    stride,
    tileSize: columnStride - GRID_GAP,
    captionHeight,
    bottomInset,
    contentHeight: bottom + bottomInset,
    getSectionIndex,
    getSectionTop: (sectionIndex) => blocks[sectionIndex].top,
    getTilePosition,
    findNearestIndex,
    findTileIndex,
    getIndexRange,
  };
}

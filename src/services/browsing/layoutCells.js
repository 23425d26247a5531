import { NO_COLOR } from '@/algorithms/layout/computeLayout';

/** The files that had no thumbnail yet, and then the empty cells of a map, end a layout. */
function countArrangedCells({ colors }) {
  let cellCount = colors.length;
  while (cellCount > 0 && colors[cellCount - 1] === NO_COLOR) {
    cellCount -= 1;
  }
  return cellCount;
}

/** Returns the row ids of the files that `layout` could not arrange, and 0 for each empty cell. */
export function getUnarrangedRowIds(layout) {
  return layout.rowIds.subarray(countArrangedCells(layout));
}

/** Returns `strip` from its other end. The files that it could not arrange stay last. */
export function reverseStrip(strip) {
  const [rowIds, colors] = [strip.rowIds.slice(), strip.colors.slice()];
  const cellCount = countArrangedCells(strip);
  rowIds.subarray(0, cellCount).reverse();
  colors.subarray(0, cellCount).reverse();
  return { ...strip, rowIds, colors };
}

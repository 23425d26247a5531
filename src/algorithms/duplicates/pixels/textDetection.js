// Compression can hide a changed digit, so a picture with small text needs equal pixels. A line of
// text is a few rows with many vertical strokes, between rows that have far fewer.

import { forEachRow } from './planes';

/** Activity is the mean absolute difference, in levels, between the neighbors in a row of a cell. */
const PRINT = { cellWidth: 32, minRowActivity: 8, minActivity: 12, minRatio: 5 };
const PRINT_HEIGHTS = { min: 2, max: 24 };
/** The number of rows above and below a line in which the background is looked for. */
const PRINT_GAP = 3;

/** Here, activity is the mean absolute second difference, which ignores a soft background. */
const STAMP = { cellWidth: 8, cellCount: 5, minActivity: 3, minRatio: 3, noise: 0.5 };
const STAMP_HEIGHTS = [5, 7, 9, 12];
/** The background is measured in these many rows and cells, one row or cell from the stamp. */
const STAMP_SURROUND = { rowCount: 4, cellCount: 2 };
/** A cell between two glyphs has at least this share of the activity of the stamp. */
const MIN_CELL_SHARE = 2 / 3;
/** Treetops and clouds have a step in brightness across them. Only a stronger line may have one. */
const SILHOUETTE = { minLevelStep: 20, maxRatio: 6 };

/** The number of rows that hasStamp needs to see the highest stamp. */
export const STAMP_ROW_COUNT = Math.max(...STAMP_HEIGHTS) + 2 * (STAMP_SURROUND.rowCount + 1);

/** Returns the activity of each row of the column of cells that starts at `left`. */
function measurePrintColumn({ values, width, height }, left) {
  const activities = new Float32Array(height);
  for (let y = 0; y < height; y += 1) {
    const start = y * width + left;
    let sum = 0;
    for (let index = start; index < start + PRINT.cellWidth; index += 1) {
      sum += Math.abs(values[index + 1] - values[index]);
    }
    activities[y] = sum / PRINT.cellWidth;
  }
  return activities;
}

function isPrintedLine(activities, top, bottom) {
  const height = bottom - top;
  if (height < PRINT_HEIGHTS.min || height > PRINT_HEIGHTS.max) {
    return false;
  }
  const activity = activities.subarray(top, bottom).reduce((sum, value) => sum + value) / height;
  const background = Math.max(
    Math.min(...activities.subarray(Math.max(0, top - PRINT_GAP), top)),
    Math.min(...activities.subarray(bottom, bottom + PRINT_GAP)),
  );
  return activity >= PRINT.minActivity && activity > PRINT.minRatio * background;
}

/** A computation that returns how many 32-pixel pieces of printed lines the luma `plane` has. */
export function* countPrintedCells(plane) {
  let cellCount = 0;
  for (let left = 0; left + PRINT.cellWidth < plane.width; left += PRINT.cellWidth) {
    const activities = measurePrintColumn(plane, left);
    let top = 0;
    for (let y = 0; y < plane.height; y += 1) {
      if (activities[y] < PRINT.minRowActivity) {
        cellCount += Number(isPrintedLine(activities, top, y));
        top = y + 1;
      }
    }
    yield;
  }
  return cellCount;
}

/**
 * A computation that returns `{ plane, columnCount, getActivity }`. The function gives the
 * mean activity of any rectangle of cells, from a summed-area table.
 */
function* buildActivityTable(plane) {
  const { values, width, height } = plane;
  const columnCount = Math.floor((width - 2) / STAMP.cellWidth);
  const stride = columnCount + 1;
  const sums = new Float64Array(stride * (height + 1));
  yield* forEachRow(0, height, (y) => {
    let rowSum = 0;
    for (let column = 1, index = y * width + 1; column <= columnCount; column += 1) {
      for (const end = index + STAMP.cellWidth; index < end; index += 1) {
        rowSum += Math.abs(2 * values[index] - values[index - 1] - values[index + 1]);
      }
      sums[(y + 1) * stride + column] = sums[y * stride + column] + rowSum;
    }
  });

  function getActivity(column, top, cellCount, rowCount) {
    const upper = top * stride + column;
    const lower = upper + rowCount * stride;
    const sum = sums[lower + cellCount] - sums[lower] - sums[upper + cellCount] + sums[upper];
    return sum / (cellCount * rowCount * STAMP.cellWidth);
  }

  return { plane, columnCount, getActivity };
}

function getRowLevel({ values, width }, column, y) {
  const start = y * width + column * STAMP.cellWidth;
  const row = values.subarray(start, start + STAMP.cellCount * STAMP.cellWidth);
  return row.reduce((sum, value) => sum + value) / row.length;
}

/** Returns whether the cells from `column` are the first or the last glyphs of a stamp. */
function isStampAt({ plane, columnCount, getActivity }, column, top, height) {
  const { cellCount, minActivity, minRatio, noise } = STAMP;
  const upperHeight = height >> 1;
  let activity = Math.min(
    getActivity(column, top, cellCount, upperHeight),
    getActivity(column, top + upperHeight, cellCount, height - upperHeight),
  );
  if (activity < minActivity) {
    return false;
  }
  const { rowCount, cellCount: sideCount } = STAMP_SURROUND;
  const above = getActivity(column, top - 1 - rowCount, cellCount, rowCount);
  const below = getActivity(column, top + height + 1, cellCount, rowCount);
  if (activity < minRatio * (Math.max(above, below) + noise)) {
    return false;
  }
  for (let offset = 0; offset < cellCount; offset += 1) {
    activity = Math.min(activity, getActivity(column + offset, top, 1, height) / MIN_CELL_SHARE);
  }
  // A line that has no end, such as a distant shore, is no stamp.
  const sides = [column - 1 - sideCount, column + cellCount + 1]
    .filter((side) => side >= 0 && side + sideCount <= columnCount)
    .map((side) => getActivity(side, top, sideCount, height));
  const ratio = activity / (Math.max(above, below, Math.min(...sides)) + noise);
  const levelStep = Math.abs(
    getRowLevel(plane, column, top - 1 - rowCount / 2) -
      getRowLevel(plane, column, top + height + rowCount / 2),
  );
  return ratio >= (levelStep > SILHOUETTE.minLevelStep ? SILHOUETTE.maxRatio : minRatio);
}

/** A computation that returns whether the luma `plane` has one short line of text, however faint. */
export function* hasStamp(plane) {
  const table = yield* buildActivityTable(plane);
  const gap = STAMP_SURROUND.rowCount + 1;
  for (const height of STAMP_HEIGHTS) {
    for (let top = gap; top + height + gap <= plane.height; top += 1) {
      for (let column = 0; column + STAMP.cellCount <= table.columnCount; column += 1) {
        if (isStampAt(table, column, top, height)) {
          return true;
        }
      }
      yield;
    }
  }
  return false;
}

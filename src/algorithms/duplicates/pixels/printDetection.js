// Compression can hide a changed digit, so a picture with small text needs equal pixels. A line of
// text is a few rows with many vertical strokes, between rows that have far fewer.

/** Activity is the mean absolute difference, in levels, between the neighbors in a row of a cell. */
const PRINT = { cellWidth: 32, minRowActivity: 8, minActivity: 12, minRatio: 5 };
const PRINT_HEIGHTS = { min: 2, max: 24 };
/** The number of rows above and below a line in which the background is looked for. */
const PRINT_GAP = 3;

/** Returns the activity of each row of the column of cells that starts at `left`. */
function measurePrintColumn({ values, width, height }, left) {
  const activities = new Float32Array(height);
  for (let y = 0; y < height; y += 1) {
    const start = y * width + left;
    let sum = 0;
    let previous = values[start];
    for (let index = start + 1, last = start + PRINT.cellWidth; index <= last; index += 1) {
      const value = values[index];
      sum += value > previous ? value - previous : previous - value;
      previous = value;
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

/** The pager mounts every child, so it gets this many files of the sequence at most. */
export const PAGE_WINDOW_SIZE = 21;

/** The window moves when fewer pages than this remain on one side. */
const MIN_MARGIN = 6;

/**
 * Returns the row ids of the pager's pages around `rowIds[index]`. The file keeps its position in
 * `previousWindow` where possible, and an unchanged window is returned as the same array.
 */
export function selectPageWindow(previousWindow, rowIds, index) {
  const size = Math.min(PAGE_WINDOW_SIZE, rowIds.length);
  const previousPosition = previousWindow.indexOf(rowIds[index]);
  const hasMargin = previousPosition >= MIN_MARGIN && previousPosition < size - MIN_MARGIN;
  const position = hasMargin ? previousPosition : Math.floor(size / 2);
  const start = Math.max(0, Math.min(rowIds.length - size, index - position));
  const pageRowIds = Array.from(rowIds.slice(start, start + size));
  return pageRowIds.join() === previousWindow.join() ? previousWindow : pageRowIds;
}

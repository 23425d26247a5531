/** Returns a map layout of `rowIds`, in their order, as `layouts.getLayout` shapes it. */
export function buildMapLayout(rowIds) {
  const columnCount = Math.ceil(Math.sqrt(rowIds.length));
  const cells = new Int32Array(columnCount ** 2);
  cells.set(rowIds);
  const colors = cells.map((rowId) => (rowId === 0 ? -1 : 0x808080));
  return { rowIds: cells, colors, columnCount, usesEmbeddings: false };
}

/** Returns the layout of row ids 1 to `fileCount`, and its geometry in a viewport. */
export function buildMap(fileCount, { width = 390, height = 700 } = {}) {
  const layout = buildMapLayout(Int32Array.from({ length: fileCount }, (_, index) => index + 1));
  const { columnCount } = layout;
  const rowCount = Math.ceil(fileCount / columnCount);
  const fullRowCount = Math.floor(fileCount / columnCount);
  return {
    layout,
    geometry: { width, height, bottomInset: 150, columnCount, rowCount, fullRowCount },
  };
}

/** Exchanges the indexes and the vectors of two cells of a grid. */
export function swapCells({ order, cellVectors, dimensionCount }, cell, partner) {
  const index = order[cell];
  order[cell] = order[partner];
  order[partner] = index;
  const partnerShift = (partner - cell) * dimensionCount;
  const endOffset = (cell + 1) * dimensionCount;
  for (let offset = cell * dimensionCount; offset < endOffset; offset += 1) {
    const value = cellVectors[offset];
    cellVectors[offset] = cellVectors[offset + partnerShift];
    cellVectors[offset + partnerShift] = value;
  }
}

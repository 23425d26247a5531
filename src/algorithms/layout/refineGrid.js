import { swapCells } from './swapCells';

const CELLS_PER_STEP = 100;

/** The `[rowShift, columnShift]` from a cell to its partner, for each sweep in turn. */
const PARTNER_SHIFTS = [
  [0, 1],
  [1, 0],
  [1, 1],
  [1, -1],
];

/** Returns the square root of the Euclidean distance between two cells. */
function computeCost({ cellVectors, dimensionCount }, cell, otherCell) {
  const otherShift = (otherCell - cell) * dimensionCount;
  const endOffset = (cell + 1) * dimensionCount;
  let sum = 0;
  for (let offset = cell * dimensionCount; offset < endOffset; offset += 1) {
    const difference = cellVectors[offset] - cellVectors[offset + otherShift];
    sum += difference * difference;
  }
  return Math.sqrt(Math.sqrt(sum));
}

/** Returns how much nearer the other neighbors of `cell` are to the vector of `partner` than to its own. */
function computeGain(grid, cell, partner) {
  const { order, columnCount } = grid;
  const column = cell % columnCount;
  const neighbors = [
    cell - columnCount,
    cell + columnCount,
    column > 0 ? cell - 1 : -1,
    column < columnCount - 1 ? cell + 1 : -1,
  ];
  let gain = 0;
  for (const neighbor of neighbors) {
    if (neighbor >= 0 && neighbor < order.length && neighbor !== partner) {
      gain += computeCost(grid, cell, neighbor) - computeCost(grid, partner, neighbor);
    }
  }
  return gain;
}

/**
 * Swaps cells that touch wherever that lowers the summed cost of cells that share an edge. The
 * passes before it lower squared distances, which spares outliers at the expense of close
 * neighbors; the square root in the cost does the opposite.
 */
export function* refineGrid(grid, sweepCount) {
  const { order, columnCount } = grid;
  for (let sweep = 0; sweep < sweepCount; sweep += 1) {
    const [rowShift, columnShift] = PARTNER_SHIFTS[sweep % PARTNER_SHIFTS.length];
    const cellShift = rowShift * columnCount + columnShift;
    for (let cell = 0; cell + cellShift < order.length; cell += 1) {
      const partner = cell + cellShift;
      const partnerColumn = (cell % columnCount) + columnShift;
      const hasPartner = partnerColumn >= 0 && partnerColumn < columnCount;
      if (hasPartner && computeGain(grid, cell, partner) + computeGain(grid, partner, cell) > 0) {
        swapCells(grid, cell, partner);
      }
      if (cell % CELLS_PER_STEP === 0) {
        yield (sweep + cell / order.length) / sweepCount;
      }
    }
  }
}

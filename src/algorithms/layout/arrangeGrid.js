import { forEachIndex, scaleProgress } from '@/core/slices';
import { createRandom } from '../random';
import { applyBoxFilter } from './boxFilter';
import { refineGrid } from './refineGrid';
import { snapToGrid } from './snapToGrid';
import { swapCells } from './swapCells';

const MAX_PASS_COUNT = 64;
const MIN_PASS_COUNT = 18;
/** Grids up to this size get MAX_PASS_COUNT passes. */
const MAX_PASS_CELL_COUNT = 1000;
/** Above that, ten times the cells get about a third of the passes. */
const PASS_COUNT_EXPONENT = 0.5;
const SWEEPS_PER_PASS = 8;
/** The first filter radius, as a fraction of the column count. */
const INITIAL_RADIUS_RATIO = 0.4;
/** The largest row or column distance of a swap, as a fraction of the filter radius. */
const SWAP_DISTANCE_RATIO = 0.8;
/**
 * Each cell's own vector is subtracted from its target, this many times the filter radius. That
 * favors swaps, so the early passes leave local minima. Twice as much scatters clusters.
 */
const SELF_DISCOUNT_RATIO = 0.25;
const PASSES_PER_REFINEMENT_SWEEP = 8;
const SNAP_PROGRESS = 0.05;
const REFINEMENT_PROGRESS = 0.9;

function getPassCount(cellCount) {
  const passFraction = (MAX_PASS_CELL_COUNT / cellCount) ** PASS_COUNT_EXPONENT;
  const passCount = Math.round(MAX_PASS_COUNT * passFraction);
  return Math.max(MIN_PASS_COUNT, Math.min(MAX_PASS_COUNT, passCount));
}

/**
 * Pairs each cell of `row` with the cell `rowShift` and `columnShift` away, and swaps the pairs for
 * which that lowers the squared distance to their targets.
 */
function swapAlongRow(grid, row, rowShift, columnShift, selfDiscount) {
  const { order, cellVectors, targets, dimensionCount, columnCount } = grid;
  const cellShift = rowShift * columnCount + columnShift;
  const rowStart = row * columnCount;
  const firstCell = Math.max(rowStart, rowStart - columnShift, -cellShift);
  const endCell = Math.min(
    rowStart + columnCount - Math.max(0, columnShift),
    order.length - Math.max(0, cellShift),
  );
  const partnerShift = cellShift * dimensionCount;

  for (let cell = firstCell; cell < endCell; cell += 1) {
    const endOffset = (cell + 1) * dimensionCount;
    let gain = 0;
    for (let offset = cell * dimensionCount; offset < endOffset; offset += 1) {
      const partnerOffset = offset + partnerShift;
      const difference = cellVectors[offset] - cellVectors[partnerOffset];
      gain += difference * (targets[partnerOffset] - targets[offset] + selfDiscount * difference);
    }
    if (gain > 0) {
      swapCells(grid, cell, cell + cellShift);
    }
  }
}

function* runPass(grid, radius, getRandom) {
  const { order, cellVectors, targets, buffer, dimensionCount, columnCount } = grid;
  yield* applyBoxFilter(cellVectors, targets, { buffer, radius, dimensionCount, columnCount });

  const maxShift = Math.round(radius * SWAP_DISTANCE_RATIO);
  const drawShift = () => Math.floor(getRandom() * (2 * maxShift + 1)) - maxShift;
  for (let sweep = 0; sweep < SWEEPS_PER_PASS; sweep += 1) {
    for (let row = 0; row * columnCount < order.length; row += 1) {
      swapAlongRow(grid, row, drawShift(), drawShift(), radius * SELF_DISCOUNT_RATIO);
      yield sweep / SWEEPS_PER_PASS;
    }
  }
}

/**
 * Arranges `vectors`, a Float32Array with `dimensionCount` values each, in rows of `columnCount`
 * cells so that neighbors are close in Euclidean distance. Returns the index of the vector in each
 * cell, row by row. After Fast Linear Assignment Sorting (Barthel et al.): each pass blurs the grid
 * and moves vectors to where the blurred grid resembles them, with a shrinking radius.
 */
export function* arrangeGrid(vectors, { dimensionCount, columnCount, seed = 1 }) {
  const snapping = snapToGrid(vectors, { dimensionCount, columnCount });
  const order = yield* scaleProgress(snapping, 0, SNAP_PROGRESS);

  const cellVectors = new Float32Array(vectors.length);
  const copying = forEachIndex(order.length, (cell) => {
    const offset = order[cell] * dimensionCount;
    cellVectors.set(vectors.subarray(offset, offset + dimensionCount), cell * dimensionCount);
  });
  yield* scaleProgress(copying, SNAP_PROGRESS, SNAP_PROGRESS);

  const targets = new Float32Array(vectors.length);
  const buffer = new Float32Array(vectors.length);
  const grid = { order, cellVectors, targets, buffer, dimensionCount, columnCount };
  const getRandom = createRandom(seed);
  const passCount = getPassCount(order.length);
  const initialRadius = Math.max(1, columnCount * INITIAL_RADIUS_RATIO);
  const getProgress = (pass) =>
    SNAP_PROGRESS + ((REFINEMENT_PROGRESS - SNAP_PROGRESS) * pass) / passCount;
  for (let pass = 0; pass < passCount; pass += 1) {
    const radius = Math.round(initialRadius ** (1 - pass / (passCount - 1)));
    yield* scaleProgress(
      runPass(grid, radius, getRandom),
      getProgress(pass),
      getProgress(pass + 1),
    );
  }
  const sweepCount = Math.floor(passCount / PASSES_PER_REFINEMENT_SWEEP);
  yield* scaleProgress(refineGrid(grid, sweepCount), getProgress(passCount), 1);
  return order;
}

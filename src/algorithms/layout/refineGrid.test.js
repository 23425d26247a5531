import * as fc from 'fast-check';
import { runToCompletion } from '@/core/scheduler';
import { getAdjacentPairs } from '@dev/testing/measureNeighbors';
import { refineGrid } from './refineGrid';

const ROUNDING_ERROR = 1e-9;

function refineValues(values, columnCount) {
  const order = Int32Array.from(values.keys());
  const cellVectors = Float32Array.from(values);
  runToCompletion(refineGrid({ order, cellVectors, dimensionCount: 1, columnCount }, 4));
  return Array.from(order, (index) => values[index]);
}

function sumRootDistances(values, columnCount) {
  const pairs = getAdjacentPairs(values, columnCount);
  return pairs.reduce((sum, [left, right]) => sum + Math.sqrt(Math.abs(left - right)), 0);
}

test('swaps two adjacent cells that are out of order', () => {
  expect(refineValues([1, 2, 4, 3, 5, 6], 6)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('never raises the root distances of adjacent cells, also with a short last row', () => {
  const valueList = fc.array(fc.nat(100), { maxLength: 30, size: 'max' });
  const property = fc.property(valueList, fc.integer({ min: 1, max: 6 }), (values, columnCount) => {
    const refinedValues = refineValues(values, columnCount);

    expect(sumRootDistances(refinedValues, columnCount)).toBeLessThan(
      sumRootDistances(values, columnCount) + ROUNDING_ERROR,
    );
  });
  fc.assert(property, { seed: 1 });
});

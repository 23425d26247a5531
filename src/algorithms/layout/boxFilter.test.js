import { runToCompletion } from '@/core/scheduler';
import { applyBoxFilter } from './boxFilter';

function filterGrid(values, columnCount, radius) {
  const target = new Float32Array(values.length);
  const options = { buffer: target.slice(), radius, dimensionCount: 1, columnCount };
  runToCompletion(applyBoxFilter(Float32Array.from(values), target, options));
  return [...target];
}

test('sums each window with mirrored edges', () => {
  expect(filterGrid([1, 0, 0, 0, 0, 0, 0, 0, 0], 3, 1)).toEqual([4, 2, 0, 2, 1, 0, 0, 0, 0]);
});

test('gives the cells of a short last row full windows', () => {
  expect(filterGrid([1, 1, 1, 1], 3, 2)).toEqual([25, 25, 25, 25]);
});

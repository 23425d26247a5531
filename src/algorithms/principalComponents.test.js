import { runToCompletion } from '@/core/scheduler';
import { computePrincipalComponents, projectVector } from './principalComponents';

function findComponents(rows, componentCount) {
  const samples = Float32Array.from(rows.flat());
  return runToCompletion(
    computePrincipalComponents(samples, { dimensionCount: 3, componentCount }),
  );
}

const CROSS_ROWS = [
  [4, 5, 7],
  [-2, -3, 7],
  [1, 1, 8],
  [1, 1, 6],
];

test('orders the components by variance', () => {
  const [first, second] = findComponents(CROSS_ROWS, 2).components;

  expect(Math.abs(0.6 * first[0] + 0.8 * first[1])).toBeCloseTo(1);
  expect(Math.abs(second[2])).toBeCloseTo(1);
});

test('projects a vector relative to the mean', () => {
  const coordinates = projectVector([4, 5, 7], findComponents(CROSS_ROWS, 2));

  expect(Array.from(coordinates, Math.abs)).toEqual([expect.closeTo(5), expect.closeTo(0)]);
});

test('returns a zero component beyond the rank of the samples', () => {
  const { components } = findComponents(CROSS_ROWS, 3);

  expect(Array.from(components[2], Math.abs)).toEqual([0, 0, 0]);
});

test.each([0, 1, 5])('projects to the origin for %i identical samples', (sampleCount) => {
  const basis = findComponents(Array(sampleCount).fill([0.1, 0.2, 0.3]), 2);

  expect(Array.from(projectVector([0.1, 0.2, 0.3], basis), Math.abs)).toEqual([0, 0]);
});

import * as fc from 'fast-check';
import { runToCompletion } from '@/core/scheduler';
import { createRandom } from '../random';
import { buildChain, EXACT_CHAIN_LIMIT } from './buildChain';

const computeDistance = (left, right) => Math.hypot(left.x - right.x, left.y - right.y);
const chainPoints = (points) => runToCompletion(buildChain(points, computeDistance));

function buildPoints(pointCount) {
  const getRandom = createRandom(1);
  return Array.from({ length: pointCount }, () => ({ x: getRandom(), y: getRandom() }));
}

function computeMeanStep(chain) {
  const steps = chain.slice(1).map((point, index) => computeDistance(chain[index], point));
  return steps.reduce((sum, step) => sum + step) / steps.length;
}

test('each item is followed by the nearest remaining one', () => {
  const pointLists = fc.array(fc.record({ x: fc.nat(50), y: fc.nat(50) }), { maxLength: 30 });
  const property = fc.property(pointLists, (points) => {
    const chain = chainPoints(points);

    chain.slice(0, -1).forEach((point, index) => {
      const distances = chain.slice(index + 1).map((other) => computeDistance(point, other));
      expect(distances[0]).toBe(Math.min(...distances));
    });
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('a chain of clusters is nearly as short as the exact chain', () => {
  const points = buildPoints(EXACT_CHAIN_LIMIT + 1);

  const exactStep = computeMeanStep(chainPoints(points.slice(1)));

  expect(computeMeanStep(chainPoints(points))).toBeLessThan(1.15 * exactStep);
});

test('a chain of clusters holds every item once', () => {
  const points = buildPoints(5000);

  const chain = chainPoints(points);

  expect([chain.length, new Set(chain).size]).toEqual([5000, 5000]);
});

test('thousands of identical items stay together and need few distances', () => {
  const points = buildPoints(5000).map((point, index) =>
    index % 499 === 1 ? point : { x: 2, y: 2 },
  );
  let distanceCount = 0;
  function countDistance(left, right) {
    distanceCount += 1;
    return computeDistance(left, right);
  }

  const isCopy = runToCompletion(buildChain(points, countDistance)).map((point) => point.x === 2);

  expect(isCopy.slice(isCopy.indexOf(true), isCopy.lastIndexOf(true))).not.toContain(false);
  expect(distanceCount).toBeLessThan(40 * points.length);
});

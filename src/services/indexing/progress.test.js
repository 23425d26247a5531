import { createProgressEstimator, computeProgress } from './progress';

function buildCounts(counts) {
  const emptyCounts = { pendingCount: 0, unrenderedCount: 0, indexedCount: 0, failedCount: 0 };
  return { fileCount: 100, ...emptyCounts, ...counts };
}

test.each([
  [{ pendingCount: 70, unrenderedCount: 100 }, 'metadata', 30],
  [{ unrenderedCount: 40 }, 'thumbnail', 60],
  [{ indexedCount: 10, failedCount: 5 }, 'hash', 15],
])('counts %j are at step %s with %d files past it', (counts, stepName, completedCount) => {
  expect(computeProgress(buildCounts(counts))).toMatchObject({ stepName, completedCount });
});

test.each([
  [{ pendingCount: 100, unrenderedCount: 100 }, 0],
  [{ unrenderedCount: 100 }, 0.1],
  [{ unrenderedCount: 50, indexedCount: 50 }, 0.55],
  [{}, 0.7],
  [{ indexedCount: 95, failedCount: 5 }, 1],
])('counts %j are the fraction %d of the whole scan', (counts, fraction) => {
  expect(computeProgress(buildCounts(counts)).fraction).toBeCloseTo(fraction);
});

test('gives no remaining time before a rate has been measured', () => {
  const estimateProgress = createProgressEstimator();
  estimateProgress(buildCounts({}), 0);

  expect(estimateProgress(buildCounts({ indexedCount: 5 }), 1000).remainingMs).toBeNull();
});

test('extrapolates the remaining time from the measured rate', () => {
  const estimateProgress = createProgressEstimator();
  estimateProgress(buildCounts({}), 0);

  expect(estimateProgress(buildCounts({ indexedCount: 20 }), 5000).remainingMs).toBe(20_000);
});

test('does not count an hour in the background as slow progress', () => {
  const estimateProgress = createProgressEstimator();
  estimateProgress(buildCounts({}), 0);

  const { remainingMs } = estimateProgress(buildCounts({ indexedCount: 50 }), 3_600_000);

  expect(remainingMs).toBe(10_000);
});

export const COVER_FILE_COUNT = 6;

export const LISTING_PROGRESS = {
  stepName: 'listing',
  completedCount: 0,
  fraction: null,
  remainingMs: null,
};

// The share of a camera JPEG's indexing time that each step takes.
const STEP_WEIGHTS = { metadata: 0.1, thumbnail: 0.6, hash: 0.3 };

const MIN_MEASURED_MS = 3000;
// A longer interval between two batches is a pause in the background or a stalled read.
const MAX_INTERVAL_MS = 10_000;

export function countUnfinishedFiles({ fileCount, indexedCount, failedCount }) {
  return fileCount - indexedCount - failedCount;
}

export function countUnreadableItems({ failedCount, unreadablePaths }) {
  return failedCount + unreadablePaths.length;
}

export function countRenderedFiles({ fileCount, unrenderedCount, failedCount }) {
  return fileCount - unrenderedCount - failedCount;
}

function measureRemainingWork(source) {
  return (
    STEP_WEIGHTS.metadata * source.pendingCount +
    STEP_WEIGHTS.thumbnail * source.unrenderedCount +
    STEP_WEIGHTS.hash * countUnfinishedFiles(source) +
    (source.outdatedCount ?? 0)
  );
}

/**
 * Returns the earliest unfinished step and the count of the files past it. `fraction` covers all
 * steps, so it does not start again with each. `source.outdatedCount` is optional: the indexed
 * files that wait for the upgrade step, which is all of their remaining work.
 */
export function computeProgress(source) {
  const [stepName, remainingCount] = [
    ['metadata', source.pendingCount],
    ['thumbnail', source.unrenderedCount],
    ['hash', countUnfinishedFiles(source)],
    ['upgrade', source.outdatedCount],
  ].find(([, count]) => count > 0) ?? ['hash', 0];
  return {
    stepName,
    completedCount: source.fileCount - remainingCount,
    fraction: 1 - measureRemainingWork(source) / Math.max(1, source.fileCount),
  };
}

/** Returns a function that adds `remainingMs`, from the rate since its first call, to the progress. */
export function createProgressEstimator() {
  let previous = null;
  let measuredMs = 0;
  let measuredWork = 0;

  return function estimateProgress(source, time) {
    const remainingWork = measureRemainingWork(source);
    if (previous !== null) {
      measuredMs += Math.min(time - previous.time, MAX_INTERVAL_MS);
      measuredWork += Math.max(0, previous.remainingWork - remainingWork);
    }
    previous = { time, remainingWork };
    const hasRate = measuredMs >= MIN_MEASURED_MS && measuredWork > 0;
    return {
      ...computeProgress(source),
      remainingMs: hasRate ? Math.round((remainingWork * measuredMs) / measuredWork) : null,
    };
  };
}

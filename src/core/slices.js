// Loops over up to 100,000 items that leave the JavaScript thread to the UI at intervals.

const INDEXES_PER_STEP = 100;

/** A computation that calls `callback` with each index below `count`, and yields its progress. */
export function* forEachIndex(count, callback) {
  for (let index = 0; index < count; index += 1) {
    callback(index);
    if (index % INDEXES_PER_STEP === 0) {
      yield index / count;
    }
  }
}

/** Runs `computation` as the part of a longer one that spans progress `start` to `end`. */
export function* scaleProgress(computation, start, end) {
  let step = computation.next();
  while (!step.done) {
    yield step.value === undefined ? undefined : start + (end - start) * step.value;
    step = computation.next();
  }
  return step.value;
}

/** Returns the `onProgress` of the part of a job that spans progress `start` to `end`. */
export function scaleOnProgress(onProgress, start, end) {
  return (progress) => onProgress?.(start + (end - start) * progress);
}

/** Returns the `options` of a job for its part that spans progress `start` to `end`. */
export function scaleOptions(options, start, end) {
  return { ...options, onProgress: scaleOnProgress(options?.onProgress, start, end) };
}

/** `options` are those of scheduler.run. */
export function forEachInSlices(scheduler, items, visit, options) {
  const computation = forEachIndex(items.length, (index) => visit(items[index], index));
  return scheduler.run(computation, options);
}

export async function mapInSlices(scheduler, items, transform, options) {
  const results = [];
  const addResult = (item, index) => results.push(transform(item, index));
  await forEachInSlices(scheduler, items, addResult, options);
  return results;
}

export async function filterInSlices(scheduler, items, predicate) {
  const results = [];
  await forEachInSlices(scheduler, items, (item) => predicate(item) && results.push(item));
  return results;
}

/** Returns a Map of `getKey(item)` to `item`. */
export async function indexInSlices(scheduler, items, getKey) {
  const itemsByKey = new Map();
  await forEachInSlices(scheduler, items, (item) => itemsByKey.set(getKey(item), item));
  return itemsByKey;
}

export function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Awaits `handleBatch(batch)` for each batch of `items`, and yields the thread before each. */
export async function forEachBatch(
  items,
  { batchSize, scheduler, signal, onProgress },
  handleBatch,
) {
  for (let start = 0; start < items.length; start += batchSize) {
    await scheduler.yieldThread(signal);
    await handleBatch(items.slice(start, start + batchSize));
    onProgress?.(Math.min(1, (start + batchSize) / items.length));
  }
}

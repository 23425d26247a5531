/** Runs `computation` as the part of a longer one that spans progress `start` to `end`. */
export function* scaleProgress(computation, start, end) {
  let step = computation.next();
  while (!step.done) {
    yield step.value === undefined ? undefined : start + (end - start) * step.value;
    step = computation.next();
  }
  return step.value;
}

const INDEXES_PER_STEP = 200;

/** Calls `callback` with each index below `count`, and yields its progress at intervals. */
export function* forEachIndex(count, callback) {
  for (let index = 0; index < count; index += 1) {
    callback(index);
    if (index % INDEXES_PER_STEP === 0) {
      yield index / count;
    }
  }
}

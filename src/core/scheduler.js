import { CodedError, throwIfCancelled } from './errors';

const SLICE_DURATION_MS = 12;

function waitForNextTask() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs a computation without yielding, for tests, benchmarks and inputs known to be small. */
export function runToCompletion(computation) {
  let step = computation.next();
  while (!step.done) {
    step = computation.next();
  }
  return step.value;
}

/** Shares the JavaScript thread between long jobs and the UI, and holds jobs in the background. */
export function createScheduler() {
  let isPaused = false;
  let pauseCount = 0;
  let resumeCallbacks = [];

  function pause() {
    isPaused = true;
    pauseCount += 1;
  }

  function resume() {
    isPaused = false;
    resumeCallbacks.forEach((callback) => callback());
    resumeCallbacks = [];
  }

  async function waitUntilResumed() {
    if (isPaused) {
      await new Promise((resolve) => resumeCallbacks.push(resolve));
    }
  }

  /** Lets the UI run, waits while the app is in the background, then checks `signal`. */
  async function yieldThread(signal) {
    await waitForNextTask();
    await waitUntilResumed();
    throwIfCancelled(signal);
  }

  /**
   * Runs a generator in time slices and resolves with its return value. The generator yields
   * every few milliseconds, optionally with its progress from 0 to 1.
   */
  async function run(computation, { signal, onProgress } = {}) {
    throwIfCancelled(signal);
    let sliceEndTime = Date.now() + SLICE_DURATION_MS;
    let step = computation.next();
    while (!step.done) {
      if (Date.now() >= sliceEndTime) {
        if (step.value !== undefined) {
          onProgress?.(step.value);
        }
        await yieldThread(signal);
        sliceEndTime = Date.now() + SLICE_DURATION_MS;
      }
      step = computation.next();
    }
    return step.value;
  }

  /** Rejects with TIMEOUT after `timeoutMs`. An interval that spans a pause starts again. */
  function withTimeout(promise, timeoutMs) {
    return new Promise((resolve, reject) => {
      let timer;
      let isSettled = false;

      function startTimer() {
        if (isSettled) {
          return;
        }
        const initialPauseCount = pauseCount;
        timer = setTimeout(() => {
          if (isPaused || pauseCount !== initialPauseCount) {
            waitUntilResumed().then(startTimer);
          } else {
            reject(new CodedError('TIMEOUT', `No result within timeoutMs ${timeoutMs}`));
          }
        }, timeoutMs);
      }

      startTimer();
      promise.then(resolve, reject).finally(() => {
        isSettled = true;
        clearTimeout(timer);
      });
    });
  }

  return { pause, resume, waitUntilResumed, yieldThread, run, withTimeout };
}

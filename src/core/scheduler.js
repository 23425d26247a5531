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

/** Runs long jobs in time slices, and pauses them while the app is in the background. */
export function createScheduler() {
  let isPaused = false;
  const timeouts = new Set();
  let resumeCallbacks = [];

  function pause() {
    isPaused = true;
    timeouts.forEach((timeout) => timeout.stop());
  }

  function resume() {
    if (!isPaused) {
      return;
    }
    isPaused = false;
    timeouts.forEach((timeout) => timeout.start());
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
      const timeout = {
        start() {
          timer = setTimeout(() => {
            timeouts.delete(timeout);
            reject(new CodedError('TIMEOUT', `No result within timeoutMs ${timeoutMs}`));
          }, timeoutMs);
        },
        stop: () => clearTimeout(timer),
      };

      timeouts.add(timeout);
      if (!isPaused) {
        timeout.start();
      }
      promise.then(resolve, reject).finally(() => {
        timeouts.delete(timeout);
        timeout.stop();
      });
    });
  }

  return { pause, resume, waitUntilResumed, yieldThread, run, withTimeout };
}

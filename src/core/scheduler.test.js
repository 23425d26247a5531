import { createScheduler } from './scheduler';

function* spendTime(stepCount, stepDurationMs) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    jest.setSystemTime(Date.now() + stepDurationMs);
    yield (stepIndex + 1) / stepCount;
  }
  return 'result';
}

const createPendingPromise = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves with the return value of the computation', async () => {
  await expect(createScheduler().run(spendTime(3, 0))).resolves.toBe('result');
});

test('reports progress after each time slice', async () => {
  const onProgress = jest.fn();

  createScheduler().run(spendTime(2, 20), { onProgress });
  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('rejects with CANCELLED when the signal is aborted', async () => {
  const controller = new AbortController();
  const result = createScheduler()
    .run(spendTime(5, 20), { signal: controller.signal })
    .catch((error) => error);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({ code: 'CANCELLED' });
});

test('runs no further slice while paused', async () => {
  const scheduler = createScheduler();
  const onProgress = jest.fn();

  scheduler.run(spendTime(5, 20), { onProgress });
  scheduler.pause();
  await jest.runAllTimersAsync();

  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('rejects with TIMEOUT when the promise does not settle', async () => {
  const result = createScheduler()
    .withTimeout(createPendingPromise(), 1000)
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(1000);

  expect(await result).toMatchObject({ code: 'TIMEOUT' });
});

test('does not count a timeout that spans a pause', async () => {
  const scheduler = createScheduler();
  const onRejected = jest.fn();
  scheduler.withTimeout(createPendingPromise(), 1000).catch(onRejected);

  scheduler.pause();
  await jest.advanceTimersByTimeAsync(5000);
  scheduler.resume();
  await jest.advanceTimersByTimeAsync(999);

  expect(onRejected).not.toHaveBeenCalled();
});

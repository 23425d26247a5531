import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { loadInPages, mapConcurrently } from './concurrency';

test('joins pages in the order of their keys, whichever loads first', async () => {
  async function loadPage(page) {
    if (page[0] === 1) {
      await waitForImmediate();
    }
    return page;
  }

  const results = await loadInPages(Uint32Array.of(1, 2, 3, 4, 5), loadPage, { pageSize: 2 });

  expect(results).toEqual([1, 2, 3, 4, 5]);
});

test('reports the share of the finished tasks', async () => {
  const onProgress = jest.fn();

  await mapConcurrently([1, 2], async () => {}, { concurrency: 2, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('starts no task after a cancellation', async () => {
  const controller = new AbortController();
  const task = jest.fn(async () => controller.abort());

  const loop = mapConcurrently([1, 2, 3], task, { concurrency: 1, signal: controller.signal });

  await expect(loop).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(task).toHaveBeenCalledTimes(1);
});

test('leaves the queued tasks after a failure', async () => {
  const task = jest.fn(async (item) => {
    await waitForImmediate();
    throw new Error(`item ${item} failed`);
  });

  await expect(mapConcurrently([1, 2, 3], task, { concurrency: 1 })).rejects.toThrow('item 1');
  await waitForImmediate();
  await waitForImmediate();

  expect(task).not.toHaveBeenCalledWith(3);
});

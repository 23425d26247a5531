// Loops over port calls that overlap. Each takes `{ signal, onProgress }` last.

import pLimit from 'p-limit';
import { throwIfCancelled } from './errors';
import { splitIntoBatches } from './slices';

const PAGE_SIZE = 1000;
/** SQLite has its own thread, so it reads the next page while JavaScript handles this one. */
const CONCURRENT_PAGE_COUNT = 2;

/** Resolves with the result of `task(item)` for each of `items`. A failure ends the loop. */
export function mapConcurrently(items, task, { concurrency, signal, onProgress }) {
  const limit = pLimit(concurrency);
  let finishedCount = 0;

  async function runTask(item) {
    throwIfCancelled(signal);
    const result = await task(item);
    finishedCount += 1;
    onProgress?.(finishedCount / items.length);
    return result;
  }

  return Promise.all(items.map((item) => limit(runTask, item))).finally(limit.clearQueue);
}

/** Awaits `handlePage(page)`, which runs a query, for each page of `keys`. */
export function forEachPage(keys, handlePage, { pageSize = PAGE_SIZE, signal, onProgress } = {}) {
  const pages = splitIntoBatches(keys, pageSize);
  const options = { concurrency: CONCURRENT_PAGE_COUNT, signal, onProgress };
  return mapConcurrently(pages, (page) => handlePage(Array.from(page)), options);
}

/** Resolves with the arrays of `loadPage(page)` for each page of `keys`, joined in order. */
export async function loadInPages(keys, loadPage, options) {
  return [].concat(...(await forEachPage(keys, loadPage, options)));
}

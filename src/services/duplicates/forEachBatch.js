/** Awaits `handleBatch(batch)` for each slice of `items`, and lets the UI run in between. */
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

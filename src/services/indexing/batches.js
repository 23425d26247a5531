export function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Returns a function that writes one batch inside a session and announces it. */
export function createBatchWriter({ database, events, sources }) {
  return function writeBatch({ sourceId, runWrite }, statements, { rowIds, isStructural }) {
    return runWrite(async () => {
      await database.executeBatch(statements);
      await sources.refreshCounts(sourceId);
      events.emit('filesChanged', { sourceId, rowIds, isStructural });
    });
  };
}

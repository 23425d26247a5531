import { EVENTS } from '@/core/events';

/**
 * Returns a function that writes one batch inside a session and emits filesChanged. The optional
 * `beforeWrite` and `afterWrite` run under the same lock as the write.
 */
export function createBatchWriter({ database, events, sources }) {
  return function writeBatch({ sourceId, runWrite }, statements, options) {
    const { rowIds, isStructural, beforeWrite, afterWrite } = options;
    return runWrite(async () => {
      await beforeWrite?.();
      await database.executeBatch(statements);
      await afterWrite?.();
      await sources.refreshCounts(sourceId);
      events.emit(EVENTS.filesChanged, { sourceId, rowIds, isStructural });
    });
  };
}

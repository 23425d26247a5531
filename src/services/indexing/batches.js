import { EVENTS } from '@/core/events';

/** Returns a function that writes one batch inside a session and emits filesChanged. */
export function createBatchWriter({ database, events, sources }) {
  return function writeBatch({ sourceId, runWrite }, statements, { rowIds, isStructural }) {
    return runWrite(async () => {
      await database.executeBatch(statements);
      await sources.refreshCounts(sourceId);
      events.emit(EVENTS.filesChanged, { sourceId, rowIds, isStructural });
    });
  };
}

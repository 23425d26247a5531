import { EVENTS } from '@/core/events';
import { forEachBatch } from '@/core/slices';
import { buildInCondition } from '@/database/sql';
import {
  buildIndexDateUpdate,
  createOriginalDateRepository,
} from '@/database/userData/originalDates';
import {
  buildIndexValueUpdate,
  buildLocationQueueDelete,
  buildQueuedValueUpdate,
  createUserValueRepository,
} from '@/database/userData/userValues';

const BATCH_SIZE = 1000;

/** Copies the ratings and dates of records to the index rows of their files. */
export function createIndexWriter({ database, events, scheduler }) {
  const dateRepository = createOriginalDateRepository(database);
  const valueRepository = createUserValueRepository(database);

  /** A structural change reloads all that is shown, so only removed rows would have to be named. */
  function announceChange(sourceIds) {
    for (const sourceId of new Set(sourceIds)) {
      events.emit(EVENTS.filesChanged, { sourceId, rowIds: [], isStructural: true });
    }
  }

  /** Applies the queued locations without an event, and resolves with the ids of their sources. */
  async function applyQueue() {
    const sourceIds = await valueRepository.getQueuedSourceIds();
    if (sourceIds.length > 0) {
      // A transaction is atomic only within one database, so the queue is emptied in a second one.
      await database.executeBatch([buildQueuedValueUpdate()]);
      await database.executeBatch([buildLocationQueueDelete()]);
    }
    return sourceIds;
  }

  /** Call it after records have changed. It also completes what the last launch left. */
  async function applyRecordChanges() {
    announceChange(await applyQueue());
  }

  async function updateRows(rows, buildStatements) {
    await forEachBatch(rows, { batchSize: BATCH_SIZE, scheduler }, (batch) =>
      database.executeBatch(buildStatements(batch)),
    );
    announceChange(rows.map(({ sourceId }) => sourceId));
  }

  /** Call it after the index rows of the records that match `condition` have changed. */
  async function applyRecords(condition) {
    await updateRows(await dateRepository.getUnappliedDates(condition), (batch) =>
      batch.map(buildIndexDateUpdate),
    );
    await updateRows(await valueRepository.getStaleRows(condition), (batch) => [
      buildIndexValueUpdate(
        buildInCondition(
          'row_id',
          batch.map(({ rowId }) => rowId),
        ),
      ),
    ]);
  }

  return { announceChange, applyQueue, applyRecordChanges, applyRecords };
}

import { EVENTS } from '@/core/events';
import { forEachBatch } from '@/core/slices';
import {
  buildIndexDateUpdate,
  createOriginalDateRepository,
} from '@/database/userData/originalDates';
import {
  buildIndexValueUpdate,
  buildLocationQueueDelete,
  createUserValueRepository,
} from '@/database/userData/userValues';

const BATCH_SIZE = 1000;

const getRowIds = (rows) => rows.map(({ rowId }) => rowId);

/** Copies the ratings and dates of records to the index rows of their files. */
export function createIndexWriter({ database, events, files, scheduler }) {
  const dateRepository = createOriginalDateRepository(database);
  const valueRepository = createUserValueRepository(database);

  async function updateRows(rows, buildStatements) {
    await forEachBatch(rows, { batchSize: BATCH_SIZE, scheduler }, (batch) =>
      database.executeBatch(buildStatements(batch)),
    );
    for (const sourceId of new Set(rows.map((row) => row.sourceId))) {
      const rowIds = await files.expandPairs(getRowIds(rows));
      events.emit(EVENTS.filesChanged, { sourceId, rowIds, isStructural: true });
    }
  }

  function updateValues(rows) {
    return updateRows(rows, (batch) => [buildIndexValueUpdate(getRowIds(batch))]);
  }

  /** Call it after records have changed. It also completes what the last launch left. */
  async function applyRecordChanges() {
    const rows = await valueRepository.getQueuedRows();
    if (rows.length > 0) {
      await updateValues(rows.filter(({ isStale }) => isStale));
      await database.executeBatch([buildLocationQueueDelete()]);
    }
  }

  /** Call it after the index rows of the records that match `condition` have changed. */
  async function applyRecords(condition) {
    await updateRows(await dateRepository.getUnappliedDates(condition), (batch) =>
      batch.map(buildIndexDateUpdate),
    );
    await updateValues(await valueRepository.getStaleRows(condition));
  }

  return { applyRecordChanges, applyRecords };
}

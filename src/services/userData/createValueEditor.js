import { forEachBatch } from '@/core/slices';
import { buildValueUpdate, createUserValueRepository } from '@/database/userData/userValues';

const BATCH_SIZE = 500;

/**
 * Changes one value, `userRating` or `userDate`, of many files. A change is `{ name, entries,
 * changedCount }`: `{ rowId, value, previousValue }` for each changed file, and their photo count.
 */
export function createValueEditor({ database, files, scheduler, indexWriter, runExclusive }) {
  const repository = createUserValueRepository(database);

  async function readRows(rowIds, signal) {
    const rows = [];
    await forEachBatch(rowIds, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
      rows.push(...(await repository.getValues(batch)));
    });
    return rows;
  }

  /** Calls `onStored` with each batch of `entries` as soon as the user database has it. */
  function writeEntries({ name, entries }, { signal, onProgress, onStored }) {
    const options = { batchSize: BATCH_SIZE, scheduler, signal, onProgress };
    return forEachBatch(entries, options, (batch) =>
      runExclusive(async () => {
        await database.executeBatch(buildValueUpdate(name, batch));
        onStored?.(batch);
        await indexWriter.applyRecordChanges();
      }),
    );
  }

  /** Restores the previous values. A file whose value has changed again keeps it. */
  async function undoChange({ name, entries }, { onProgress } = {}) {
    const rows = await readRows(entries.map(({ rowId }) => rowId));
    const valuesByRowId = new Map(rows.map((row) => [row.rowId, row[name]]));
    const reversedEntries = entries
      .filter(({ rowId, value }) => valuesByRowId.get(rowId) === value)
      .map(({ rowId, previousValue }) => ({ rowId, value: previousValue }));
    await writeEntries({ name, entries: reversedEntries }, { onProgress });
  }

  /**
   * Stores `getValue(row)`, for a row of getValues, on `rowIds` and the other files of their pairs,
   * and returns the change. A cancelled or failed change is undone, so it can be repeated.
   */
  async function changeValues({ name, rowIds, getValue }, { signal, onProgress } = {}) {
    // All rows are read first, because writing one file of a pair changes the date of the other.
    const rows = await readRows(await files.expandPairs(rowIds), signal);
    const entries = rows
      .map((row) => ({ rowId: row.rowId, value: getValue(row), previousValue: row[name] }))
      .filter(({ value, previousValue }) => value !== previousValue);
    const storedEntries = [];
    const onStored = (batch) => storedEntries.push(...batch);
    try {
      await writeEntries({ name, entries }, { signal, onProgress, onStored });
    } catch (error) {
      await undoChange({ name, entries: storedEntries });
      throw error;
    }
    const tileRowIds = await files.getTileRowIds(entries.map(({ rowId }) => rowId));
    return { name, entries, changedCount: tileRowIds.length };
  }

  return { changeValues, undoChange };
}

import { forEachBatch, forEachInSlices, indexInSlices, scaleOnProgress } from '@/core/slices';
import { buildValueUpdate, createUserValueRepository } from '@/database/userData/userValues';

const BATCH_SIZE = 2000;
/** The share of a change's time in which the previous values are read. */
const READING_PROGRESS = 0.15;

/**
 * Changes one value, `userRating` or `userDate`, of many files. A change is `{ name, entries,
 * changedCount }`: `{ rowId, value, previousValue }` for each changed file, and their photo count.
 */
export function createValueEditor({ database, files, scheduler, runBulkChange }) {
  const repository = createUserValueRepository(database);

  /** Returns the change that gives each of `rowIds` the value `getValue(row)`. */
  async function planChange({ name, rowIds, getValue }, { signal, onProgress }) {
    const entries = [];
    const tileRowIds = new Set();
    const options = { batchSize: BATCH_SIZE, scheduler, signal, onProgress };
    await forEachBatch(rowIds, options, async (batch) =>
      forEachInSlices(scheduler, await repository.getValues(name, batch), (row) => {
        const value = getValue(row);
        if (value === undefined) {
          // JSON would turn it into null, which removes the stored value.
          throw new TypeError(`getValue returned undefined for ${name} of row ${row.rowId}`);
        }
        if (value !== row.value) {
          entries.push({ rowId: row.rowId, value, previousValue: row.value });
          tileRowIds.add(row.tileRowId);
        }
      }),
    );
    return { name, entries, changedCount: tileRowIds.size };
  }

  /** Calls `onBatch` with each batch of entries before it is written. */
  async function applyChange(request, { signal, onProgress, onBatch }) {
    // All rows are read first, because writing one file of a pair changes the date of the other.
    const change = await planChange(request, {
      signal,
      onProgress: scaleOnProgress(onProgress, 0, READING_PROGRESS),
    });
    const options = {
      batchSize: BATCH_SIZE,
      scheduler,
      signal,
      onProgress: scaleOnProgress(onProgress, READING_PROGRESS, 1),
    };
    await runBulkChange((commitBatch) =>
      forEachBatch(change.entries, options, (batch) => {
        onBatch?.(batch);
        return commitBatch(buildValueUpdate(change.name, batch));
      }),
    );
    return change;
  }

  /** Restores the previous values. A file whose value has changed again keeps it. */
  async function undoChange({ name, entries }, { onProgress } = {}) {
    const entriesByRowId = await indexInSlices(scheduler, entries, ({ rowId }) => rowId);
    function getValue(row) {
      const { value, previousValue } = entriesByRowId.get(row.rowId);
      return row.value === value ? previousValue : row.value;
    }
    await applyChange({ name, rowIds: [...entriesByRowId.keys()], getValue }, { onProgress });
  }

  /**
   * Stores `getValue(row)`, for a row of getValues, on `rowIds` and the other files of their pairs,
   * and returns the change. A cancelled or failed change is undone, so it can be repeated.
   */
  async function changeValues({ name, rowIds, getValue }, { signal, onProgress } = {}) {
    const request = { name, rowIds: await files.expandPairs(rowIds), getValue };
    const startedEntries = [];
    const onBatch = (batch) => startedEntries.push(...batch);
    try {
      return await applyChange(request, { signal, onProgress, onBatch });
    } catch (error) {
      await undoChange({ name, entries: startedEntries });
      throw error;
    }
  }

  return { changeValues, undoChange };
}

import uuid from 'react-native-uuid';
import { getSourceIds, isFinishedItem } from './execution/createItemRunner';
import { isCountedItem } from './planning/plans';

const PREVIEW_FILE_COUNT = 5;

/** The file has to be looked at again before anything is done to it. */
const FINAL_ERROR_CODES = ['FILE_CHANGED', 'KEPT_FILE_CHANGED', 'SAME_FILE', 'NOT_FOUND'];

export const hasFailed = (item) => item.errorCode !== null;

export function toQueuedItem(item, position) {
  return { rowId: null, ...item, position, state: 'queued', errorCode: null };
}

/** Returns the FileOperation of `plan`. Its items, in the journal, name its files. */
export function createOperation({ kind, destination, directory = null, undoneId = null, items }) {
  const countedItems = items.filter(isCountedItem);
  const { from, to } = directory ?? countedItems[0] ?? items[0];
  return {
    id: uuid.v4(),
    kind,
    state: 'queued',
    error: null,
    createdAt: Date.now(),
    destination,
    directory: directory && { from, to },
    firstItem: { from, to },
    sourceIds: [...new Set(items.flatMap(getSourceIds))],
    previewRowIds: items
      .map((item) => item.rowId)
      .filter(Boolean)
      .slice(0, PREVIEW_FILE_COUNT),
    totalCount: countedItems.length,
    counts: { done: 0, skipped: 0, failed: 0, cancelled: 0 },
    hasStartedItems: false,
    canRetry: false,
    undoneId,
    isUndone: false,
  };
}

/** Returns `operation` as it is after a run that left `items`. */
export function finishOperation(operation, items) {
  const countItems = (state) =>
    items.filter((item) => item.state === state && isCountedItem(item)).length;
  const failedItems = items.filter(hasFailed);
  const isDone = items.every(isFinishedItem);
  return {
    ...operation,
    state: isDone ? 'done' : 'failed',
    error: isDone ? null : (failedItems[0]?.errorCode ?? 'CANCELLED'),
    counts: {
      done: countItems('done'),
      skipped: countItems('skipped'),
      failed: failedItems.length,
      cancelled: countItems('cancelled'),
    },
    isPermanent: items.some((item) => item.isPermanent),
    hasStartedItems: items.some((item) => item.state === 'started'),
    canRetry: items.some(
      (item) => !isFinishedItem(item) && !FINAL_ERROR_CODES.includes(item.errorCode),
    ),
  };
}

export function canUndoOperation({ kind, state, directory, counts, ...operation }) {
  const isReversible = ['rename', 'move'].includes(kind) && operation.undoneId === null;
  const hasResult = directory ? state === 'done' : counts.done > 0;
  const isSettled = ['done', 'failed'].includes(state) && !operation.hasStartedItems;
  return isReversible && hasResult && isSettled && !operation.isUndone;
}

export function canRetryOperation({ canRetry, isUndone }) {
  return canRetry && !isUndone;
}

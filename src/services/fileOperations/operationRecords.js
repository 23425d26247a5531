import uuid from 'react-native-uuid';
import { filterInSlices, forEachInSlices } from '@/core/slices';
import { isFinishedItem } from './execution/createItemRunner';
import { getSourceIds } from './execution/createSourceGuard';
import { isCountedItem } from './planning/plans';

const PREVIEW_FILE_COUNT = 5;

/** The file has to be looked at again before anything is done to it. */
const FINAL_ERROR_CODES = [
  'FILE_CHANGED',
  'KEPT_FILE_CHANGED',
  'MARK_REVOKED',
  'SAME_FILE',
  'NOT_FOUND',
];

export const hasFailed = (item) => item.errorCode !== null;

export function toQueuedItem(item, position) {
  return { rowId: null, ...item, position, state: 'queued', errorCode: null };
}

/** Returns the FileOperation of `plan`. Its items, in the journal, name its files. */
export async function createOperation(services, plan) {
  const { kind, destination, directory = null, undoneId = null, items } = plan;
  const countedItems = await filterInSlices(services.scheduler, items, isCountedItem);
  const indexedItems = await filterInSlices(services.scheduler, items, (item) => item.rowId);
  const sourceIds = new Set();
  await forEachInSlices(services.scheduler, items, (item) =>
    getSourceIds(item).forEach((sourceId) => sourceIds.add(sourceId)),
  );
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
    sourceIds: [...sourceIds],
    previewRowIds: indexedItems.slice(0, PREVIEW_FILE_COUNT).map((item) => item.rowId),
    totalCount: countedItems.length,
    counts: { done: 0, skipped: 0, failed: 0, cancelled: 0 },
    hasStartedItems: false,
    canRetry: false,
    undoneId,
    isUndone: false,
  };
}

/** Returns `operation` as it is after a run that left `items`. */
export async function finishOperation(services, operation, items) {
  const counts = { done: 0, skipped: 0, failed: 0, cancelled: 0 };
  let isPermanent = false;
  await forEachInSlices(services.scheduler, items, (item) => {
    if (hasFailed(item)) {
      counts.failed += 1;
    } else if (isCountedItem(item)) {
      counts[item.state] += 1;
    }
    isPermanent ||= Boolean(item.isPermanent);
  });
  const openItems = await filterInSlices(
    services.scheduler,
    items,
    (item) => !isFinishedItem(item),
  );
  const isDone = openItems.length === 0;
  return {
    ...operation,
    state: isDone ? 'done' : 'failed',
    error: isDone ? null : (openItems.find(hasFailed)?.errorCode ?? 'CANCELLED'),
    counts,
    isPermanent,
    hasStartedItems: openItems.some((item) => item.state === 'started'),
    canRetry: openItems.some((item) => !FINAL_ERROR_CODES.includes(item.errorCode)),
  };
}

export function hasTakenEffect({ state, counts, hasStartedItems }) {
  return state === 'done' || counts.done > 0 || hasStartedItems;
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

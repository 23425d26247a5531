import uuid from 'react-native-uuid';
import { toFileId } from '@/core/fileIdentity';
import { forEachInSlices, indexInSlices, mapInSlices } from '@/core/slices';
import {
  countItemFiles,
  getFailure,
  getSourceIds,
  hasChangedDisk,
  hasFailed,
  isCountedItem,
  isDuplicateItem,
  isFinishedItem,
} from './items';

const PREVIEW_FILE_COUNT = 5;

/** The user has to look at the file again, so Retry cannot resolve these. */
const FINAL_ERROR_CODES = [
  'FILE_CHANGED',
  'KEPT_FILE_CHANGED',
  'COUNTERPART_CHANGED',
  'ORIGINAL_CHANGED',
  'SIDECAR_CHANGED',
  'MARK_REVOKED',
  'SAME_FILE',
  'NOT_FOUND',
];

export const isTransferOperation = ({ kind }) => ['rename', 'move', 'copy'].includes(kind);

const createCounts = () => ({ done: 0, skipped: 0, failed: 0, cancelled: 0 });

/** Returns the fields of an operation that are derived from a plan. */
export async function summarizeItems(scheduler, { directory, items }) {
  const sourceIds = new Set();
  const previewRowIds = [];
  let totalCount = 0;
  await forEachInSlices(scheduler, items, (item) => {
    getSourceIds(item).forEach((sourceId) => sourceIds.add(sourceId));
    totalCount += countItemFiles(item);
    if (previewRowIds.length < PREVIEW_FILE_COUNT && item.rowId && isCountedItem(item)) {
      previewRowIds.push(item.rowId);
    }
  });
  const firstItem = directory ?? items.find(isCountedItem) ?? items[0];
  return {
    ...(firstItem && {
      firstItem: { from: firstItem.plannedFrom ?? firstItem.from, to: firstItem.to },
    }),
    ...(sourceIds.size > 0 && { sourceIds: [...sourceIds] }),
    directory: directory
      ? { from: directory.from, to: directory.to, isMerge: directory.isMerge }
      : null,
    previewRowIds,
    totalCount,
  };
}

/** Returns the FileOperation of `plan`. A plan without items has `firstItem` and `sourceIds`. */
export async function createOperation(scheduler, plan) {
  const { kind, destination, firstItem, sourceIds, undoneId = null, items } = plan;
  return {
    id: uuid.v4(),
    kind,
    state: 'queued',
    error: null,
    createdAt: Date.now(),
    destination,
    firstItem,
    sourceIds,
    ...(await summarizeItems(scheduler, plan)),
    counts: createCounts(),
    joinsPresentPhotos: Boolean(plan.joinsPresentPhotos),
    hasDuplicates: items.some(isDuplicateItem),
    hasChanges: false,
    hasStartedItems: false,
    canRetry: false,
    undoneId,
    isUndone: false,
  };
}

/**
 * Returns the items that the user sees. Once a directory move has begun to remove originals, a file
 * has the state of that step, because it has not moved while its original remains.
 */
export async function listFileResults(scheduler, items) {
  const hasCleanupBegun = items.every((item) => item.isCleanup || isFinishedItem(item));
  const isOpenRemoval = (item) => hasCleanupBegun && item.isCleanup && !isFinishedItem(item);
  const removalsByFileId = await indexInSlices(scheduler, items.filter(isOpenRemoval), (item) =>
    toFileId(item.from),
  );
  return mapInSlices(scheduler, items.filter(isCountedItem), (item) => {
    const removal = removalsByFileId.get(toFileId(item.from));
    return removal ? { ...item, ...getFailure(removal), state: removal.state } : item;
  });
}

/** Returns whether Retry plans the rest of the operation again from what the disk holds then. */
export function isReplannedOnRetry({ kind, directory, undoneId, hasDuplicates }) {
  const isFixedSelection = directory === null && (undoneId !== null || hasDuplicates);
  return isTransferOperation({ kind }) && !isFixedSelection;
}

/** Returns `operation` as it is after a run that left `items`. */
export async function finishOperation(scheduler, operation, items) {
  const counts = createCounts();
  await forEachInSlices(scheduler, await listFileResults(scheduler, items), (item) => {
    counts[hasFailed(item) ? 'failed' : item.state] += countItemFiles(item);
  });
  const openItems = items.filter((item) => !isFinishedItem(item));
  const isDone = openItems.length === 0;
  const isRetryable = (item) =>
    isReplannedOnRetry(operation) || !FINAL_ERROR_CODES.includes(item.errorCode);
  return {
    ...operation,
    state: isDone ? 'done' : 'failed',
    error: isDone ? null : (openItems.find(hasFailed)?.errorCode ?? 'CANCELLED'),
    counts,
    isPermanent: items.some((item) => item.isPermanent && !item.kept?.isCopy),
    hasChanges: items.some(hasChangedDisk),
    hasStartedItems: openItems.some((item) => item.state === 'started'),
    canRetry: openItems.some(isRetryable),
  };
}

export const isInProgress = ({ state }) => state === 'queued' || state === 'running';

/** An operation that failed or was cancelled is undone as far as it got. */
export function canUndoOperation(operation) {
  const { undoneId, isUndone, hasChanges } = operation;
  const isReversible = isTransferOperation(operation) && undoneId === null;
  return isReversible && hasChanges && !isUndone && !isInProgress(operation);
}

export function canRetryOperation({ canRetry, isUndone }) {
  return canRetry && !isUndone;
}

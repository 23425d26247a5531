import { getBaseName } from '@/core/paths';
import { splitIntoBatches } from '@/services/indexing/batches';
import { createDiskView, toVersion } from '../createDiskView';
import { getSibling, toLocationKey } from '../locations';
import { isCountedItem } from '../planning/plans';
import { createItemChecks, createItemError } from './createItemChecks';
import { createItemSteps } from './createItemSteps';
import { settleItem } from './settleItem';

const COMMIT_ITEM_COUNT = 50;
const COMMIT_INTERVAL_MS = 1000;
const ACCESS_CODES = ['SOURCE_UNREACHABLE', 'ACCESS_REVOKED'];

export function getSourceIds({ from, to, kept }) {
  return [from, to, kept?.location].filter(Boolean).map((location) => location.sourceId);
}

export const isFinishedItem = ({ state }) => state === 'done' || state === 'skipped';

function splitIntoGroups(items) {
  const groups = [];
  items.forEach((item, index) => {
    if (item.groupIndex === undefined || item.groupIndex !== items[index - 1]?.groupIndex) {
      groups.push([]);
    }
    groups.at(-1).push(item);
  });
  return groups;
}

/** Returns a function to call as each of `queuedItems` begins. */
function createProgressReporter(items, queuedItems, onProgress) {
  let passedCount = items.length - queuedItems.length;
  let fileNumber = items.filter(isCountedItem).length - queuedItems.filter(isCountedItem).length;
  return (item) => {
    fileNumber += isCountedItem(item) ? 1 : 0;
    const fraction = items.length > 1 ? passedCount / items.length : null;
    onProgress({ fraction, fileNumber, name: getBaseName(item.from.path) });
    passedCount += 1;
  };
}

/**
 * Runs the `items` of one operation and changes them in place. An item is saved as `started`
 * before its first write, and as `done` after the index has followed it.
 */
export function createItemRunner(services, { operationId, items, repository, commitItems, stall }) {
  const { scheduler, sources } = services;
  const sourceErrorCodes = new Map();
  const saveItems = (changedItems) => repository.saveItems(operationId, changedItems);
  const openDisk = () => createDiskView(services, { onWriteTimeout: stall.addWrite });

  /** Returns the code for `error`, and remembers a source that is gone or does not answer. */
  async function classifyError(item, error) {
    let code = error.code ?? 'UNKNOWN';
    for (const sourceId of new Set(getSourceIds(item))) {
      if (!sourceErrorCodes.has(sourceId)) {
        const sourceCode = (await sources.classifyError(sourceId, error)).code;
        const isGone = !sources.getSource(sourceId) || sources.getSource(sourceId).errorCode;
        if (sourceCode === 'TIMEOUT' || (ACCESS_CODES.includes(sourceCode) && isGone)) {
          sourceErrorCodes.set(sourceId, sourceCode);
        }
      }
      code = sourceErrorCodes.get(sourceId) ?? code;
    }
    return code;
  }

  function assertSourcesAnswer(item) {
    const sourceId = getSourceIds(item).find((id) => sourceErrorCodes.has(id));
    if (sourceId !== undefined) {
      throw createItemError(sourceErrorCodes.get(sourceId), item);
    }
  }

  /** Returns what the index has to follow, given that `item` has been settled. */
  async function applySettlement(disk, item) {
    const { from: plannedFrom } = item;
    const outcome = await settleItem(disk, operationId, item);
    if (outcome === 'done') {
      Object.assign(item, { state: 'done', errorCode: null });
      return [item];
    }
    const isPresent = !item.isDirectory && (await disk.findEntry(item.from)) !== null;
    item.state = item.errorCode === null ? 'queued' : 'failed';
    if (outcome === 'copied') {
      item.hasCopy = true;
      return [{ ...item, action: 'copy', kept: undefined }];
    }
    // A rename and its reversal can give a file another URI.
    const { rowId, version } = item;
    return isPresent ? [{ action: 'move', from: plannedFrom, to: item.from, rowId, version }] : [];
  }

  /** An item stays `started` while its source is away or one of its writes may still arrive. */
  async function settleStartedItems() {
    const startedItems = stall.isStalled() ? [] : items.filter((item) => item.state === 'started');
    const disk = openDisk();
    for (const batch of splitIntoBatches(startedItems, COMMIT_ITEM_COUNT)) {
      const changes = [];
      for (const item of batch) {
        try {
          assertSourcesAnswer({ from: item.from, to: item.to });
          changes.push(...(await applySettlement(disk, item)));
        } catch (error) {
          const code = await classifyError({ from: item.from, to: item.to }, error);
          item.errorCode ??= code;
        }
      }
      await commitItems(disk, changes);
      await saveItems(batch);
    }
  }

  async function performQueuedItems({ signal, onProgress }) {
    const disk = openDisk();
    const checks = createItemChecks(disk);
    const performItem = createItemSteps(services, { operationId, disk, checks });
    const itemsByOrigin = new Map(items.map((item) => [toLocationKey(item.from), item]));
    const queuedItems = items.filter((item) => item.state === 'queued');
    const reportProgress = createProgressReporter(items, queuedItems, onProgress);
    let uncommittedItems = [];
    let commitTime = Date.now();

    async function commitPendingItems() {
      await commitItems(disk, uncommittedItems.filter(isFinishedItem));
      await saveItems(uncommittedItems);
      uncommittedItems = [];
      commitTime = Date.now();
    }

    async function finishItem(item, changes) {
      uncommittedItems.push(Object.assign(item, changes));
      const isDue = Date.now() - commitTime >= COMMIT_INTERVAL_MS;
      if (isDue || uncommittedItems.length >= COMMIT_ITEM_COUNT) {
        await commitPendingItems();
      }
    }

    /** Returns null when `task` succeeds for `item`, and otherwise the error code. */
    async function attempt(item, task) {
      try {
        assertSourcesAnswer(item);
        await task(item);
        return null;
      } catch (error) {
        return classifyError(item, error);
      }
    }

    /** A sidecar stays with a file that could not go, and fails for the same reason. */
    function assertOwnersFinished(item) {
      for (const name of item.ownerNames ?? []) {
        const owner = itemsByOrigin.get(toLocationKey(getSibling(item.from, name)));
        if (owner && !isFinishedItem(owner)) {
          throw createItemError(owner.errorCode ?? 'CANCELLED', item);
        }
      }
    }

    async function prepareItem(item) {
      assertOwnersFinished(item);
      await checks.checkItem(item);
      item.version = toVersion(await disk.requireEntry(item.from));
      item.isSkipped = item.action === 'copy' && (await checks.isCopyPresent(item));
    }

    async function runItem(item) {
      const checkCode = await attempt(item, prepareItem);
      if (checkCode !== null) {
        return { state: 'failed', errorCode: checkCode };
      }
      if (item.isSkipped) {
        return { state: 'skipped' };
      }
      await saveItems([Object.assign(item, { state: 'started' })]);
      const errorCode = await attempt(item, performItem);
      return errorCode === null ? { state: 'done' } : { errorCode };
    }

    /** Returns the error code of the first item of a group that cannot run, or null. */
    async function checkGroup(group) {
      for (const item of group.length > 1 ? group : []) {
        const errorCode = signal?.aborted ? null : await attempt(item, checks.checkItem);
        if (errorCode !== null) {
          return errorCode;
        }
      }
      return null;
    }

    async function runGroups(groupedItems) {
      for (const group of splitIntoGroups(groupedItems)) {
        await scheduler.waitUntilResumed();
        let groupErrorCode = await checkGroup(group);
        for (const item of group) {
          // Cancel never separates companions, but need not wait for all duplicates of a file.
          if (signal?.aborted && (item === group[0] || item.action === 'delete')) {
            return;
          }
          reportProgress(item);
          const failure = groupErrorCode && { state: 'failed', errorCode: groupErrorCode };
          await finishItem(item, failure ?? (await runItem(item)));
          // Companions stay with a file that could not move.
          groupErrorCode ??= item.action === 'move' ? item.errorCode : null;
        }
      }
    }

    await runGroups(queuedItems.filter((item) => !item.isCleanup));
    if (items.every((item) => item.isCleanup || isFinishedItem(item))) {
      await runGroups(queuedItems.filter((item) => item.isCleanup));
    }
    await commitPendingItems();
  }

  /** Settles what an earlier run left, runs the queued items and cancels those it did not reach. */
  return async function runItems(options) {
    await settleStartedItems();
    await performQueuedItems(options);
    await settleStartedItems();
    const unreachedItems = items.filter((item) => item.state === 'queued');
    await saveItems(unreachedItems.map((item) => Object.assign(item, { state: 'cancelled' })));
  };
}

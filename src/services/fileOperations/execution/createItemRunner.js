import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { filterInSlices, forEachInSlices, indexInSlices, splitIntoBatches } from '@/core/slices';
import { createDiskView, toVersion } from '../createDiskView';
import { getSibling } from '../locations';
import { isCountedItem } from '../planning/plans';
import { createItemChecks, createItemError } from './createItemChecks';
import { createItemSettler, describeDoneItem } from './createItemSettler';
import { createItemSteps } from './createItemSteps';
import { createOrphanDetacher } from './createOrphanDetacher';
import { createSourceGuard } from './createSourceGuard';

const COMMIT_ITEM_COUNT = 50;
const COMMIT_INTERVAL_MS = 1000;

export const isFinishedItem = ({ state }) => state === 'done' || state === 'skipped';

async function splitIntoGroups(services, items) {
  const groups = [];
  await forEachInSlices(services.scheduler, items, (item, index) => {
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
export function createItemRunner(services, context) {
  const { operationId, items, repository, commitItems, stalledWrites } = context;
  const { scheduler } = services;
  const saveItems = (changedItems) => repository.saveItems(operationId, changedItems);
  const openDisk = () => createDiskView(services, { onWriteTimeout: stalledWrites.addWrite });
  const selectItems = (state) =>
    filterInSlices(services.scheduler, items, (item) => item.state === state);

  async function settleStartedItems() {
    const disk = openDisk();
    const settleItem = createItemSettler(services, { operationId, disk, stalledWrites });
    for (const batch of splitIntoBatches(await selectItems('started'), COMMIT_ITEM_COUNT)) {
      const changes = [];
      for (const item of batch) {
        changes.push(...(await settleItem(item)));
      }
      await commitItems(disk, changes);
      await saveItems(batch);
    }
  }

  async function performQueuedItems({ signal, onProgress }) {
    const queuedItems = await selectItems('queued');
    if (queuedItems.length === 0) {
      return;
    }
    const disk = openDisk();
    const attempt = createSourceGuard(services, stalledWrites);
    const checks = createItemChecks(disk);
    const detachOrphans = await createOrphanDetacher(services, disk);
    const performItem = createItemSteps(services, { operationId, disk, checks });
    const itemsByOrigin = await indexInSlices(services.scheduler, items, ({ from }) =>
      toFileId(from),
    );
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

    /** A sidecar stays with a file that could not go, and fails for the same reason. */
    function assertOwnersFinished(item) {
      for (const name of item.ownerNames ?? []) {
        const owner = itemsByOrigin.get(toFileId(getSibling(item.from, name)));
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
      await detachOrphans(item);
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
      return errorCode === null ? describeDoneItem(disk, item) : { errorCode };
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
      for (const group of await splitIntoGroups(services, groupedItems)) {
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
    const unreachedItems = await selectItems('queued');
    await forEachInSlices(services.scheduler, unreachedItems, (item) => (item.state = 'cancelled'));
    await saveItems(unreachedItems);
  };
}

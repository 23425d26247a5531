import pLimit from 'p-limit';
import { getBaseName } from '@/core/paths';
import { forEachInSlices, splitIntoBatches } from '@/core/slices';
import { toNfc } from '@/core/text';
import { toSizeAndMtime } from '../createDiskView';
import {
  changeItemState,
  countFiles,
  countItemFiles,
  getFailure,
  hasFailed,
  isCountedItem,
  isFinishedItem,
  splitIntoGroups,
} from '../items';
import { createItemDependencies } from './createItemDependencies';
import { completeItem } from './createItemSettler';
import { runOverlappingGroups } from './runOverlappingGroups';

/** The check of a group only reads, so its items overlap. All running groups share this limit. */
const CHECK_CONCURRENCY = 6;

/** Returns a function to call as each of `queuedItems` begins. */
function createProgressReporter(items, queuedItems, onProgress) {
  let passedCount = items.length - queuedItems.length;
  let fileNumber = countFiles(items) - countFiles(queuedItems);
  return (item) => {
    fileNumber += countItemFiles(item);
    const fraction = items.length > 1 ? passedCount / items.length : null;
    onProgress({ fraction, fileNumber, name: getBaseName(item.from.path) });
    passedCount += 1;
  };
}

/** Returns `item` as failed with the error of `blocker`, which may be `item` itself. */
function failBlockedItem(item, blocker) {
  const isOtherFile = blocker.position !== item.position && isCountedItem(blocker);
  const name = isOtherFile ? getBaseName((blocker.plannedFrom ?? blocker.from).path) : undefined;
  const failure = hasFailed(blocker)
    ? { ...getFailure(blocker), blockerName: blocker.blockerName ?? name }
    : { errorCode: 'CANCELLED' };
  return changeItemState(item, 'failed', failure);
}

/**
 * Runs the queued items of `journal` until `signal` is aborted. An item is saved as `started`
 * before its first write, and as `done` after the index has followed it.
 */
export async function runQueuedItems(
  { checks, commitBuffer, disk, journal, performItem, scheduler, tryStep },
  { signal, onProgress },
) {
  const queuedItems = journal.selectItems('queued');
  const reportProgress = createProgressReporter(journal.getItems(), queuedItems, onProgress);
  const unfinishedItems = createItemDependencies();
  const limitChecks = pLimit(CHECK_CONCURRENCY);

  /** Returns an earlier, unfinished item without which `item` cannot run, or undefined. */
  function findBlocker(item) {
    return unfinishedItems.findPredecessor(item) ?? unfinishedItems.findOwner(item);
  }

  async function hasUnicodeVariant(location) {
    const name = getBaseName(location.path);
    const equivalentNames = await disk.findEquivalentNames(location);
    return equivalentNames.some((otherName) => otherName !== name && toNfc(otherName) === name);
  }

  /** Returns `item` as skipped or started. */
  async function prepareItem(item) {
    await checks.checkItem(item);
    const version = toSizeAndMtime(await disk.requireEntry(item.from));
    const state = (await checks.isRedundant(item)) ? 'skipped' : 'started';
    const variantFields = (await hasUnicodeVariant(item.from)) && { hasUnicodeVariant: true };
    return changeItemState(item, state, { version, ...variantFields });
  }

  /** An item whose write fails stays started, and is settled at the end of the run. */
  async function runItem(queuedItem) {
    await commitBuffer.commitPredecessors(queuedItem);
    const { result: item, failure: checkFailure } = await tryStep(queuedItem, prepareItem);
    if (checkFailure) {
      return changeItemState(queuedItem, 'failed', checkFailure);
    }
    if (item.state === 'skipped') {
      return item;
    }
    await journal.saveItems([item]);
    const { result: to, failure, error } = await tryStep(item, performItem);
    return failure
      ? changeItemState(item, 'started', { ...failure, from: error?.details?.from ?? item.from })
      : completeItem(disk, { ...item, to });
  }

  /** Returns the item that keeps `item` from running, with its failure, or undefined. */
  async function checkMember(item) {
    const blocker = findBlocker(item);
    if (blocker || signal?.aborted) {
      return blocker;
    }
    const { failure } = await tryStep(item, checks.checkItem);
    return failure && changeItemState(item, 'failed', failure);
  }

  /** Returns the first result of checkMember for `group`, or undefined. */
  async function checkGroup(group) {
    for (const batch of splitIntoBatches(group, CHECK_CONCURRENCY)) {
      const blocker = (await Promise.all(batch.map((item) => limitChecks(checkMember, item)))).find(
        Boolean,
      );
      if (blocker) {
        return blocker;
      }
    }
    return undefined;
  }

  /** Companions and their sidecars are not separated, by a failure or by Cancel. */
  async function runGroup(group) {
    await scheduler.waitUntilResumed();
    const groupBlocker = group.length > 1 ? await checkGroup(group) : undefined;
    let failedCompanion;
    for (const [index, queuedItem] of group.entries()) {
      if (index === 0 || queuedItem.pairId !== group[index - 1].pairId) {
        if (signal?.aborted) {
          return;
        }
        failedCompanion = undefined;
      }
      reportProgress(queuedItem);
      const blocker = groupBlocker ?? failedCompanion ?? findBlocker(queuedItem);
      const item = blocker ? failBlockedItem(queuedItem, blocker) : await runItem(queuedItem);
      if (hasFailed(item)) {
        failedCompanion = item;
        // A provider may have renamed the file, and its sidecars know only the planned name.
        unfinishedItems.addItem({ ...item, from: queuedItem.from });
      }
      await commitBuffer.addItem(item);
    }
  }

  async function runGroups(items) {
    await runOverlappingGroups(await scheduler.run(splitIntoGroups(items)), runGroup, signal);
  }

  await forEachInSlices(scheduler, journal.getItems(), (item) => {
    if (item.state !== 'queued' && !isFinishedItem(item)) {
      unfinishedItems.addItem(item);
    }
  });
  await runGroups(queuedItems.filter((item) => !item.isCleanup));
  if (journal.getItems().every((item) => item.isCleanup || isFinishedItem(item))) {
    await runGroups(queuedItems.filter((item) => item.isCleanup));
  }
  await commitBuffer.commit();
}

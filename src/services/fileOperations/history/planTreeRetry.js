import { toFileId } from '@/core/fileIdentity';
import { filterInSlices, forEachBatch, forEachInSlices, indexInSlices } from '@/core/slices';
import { buildCopyRollback, isFinishedItem, isTransferItem } from '../items';
import { isSameLocation, toFoldedId } from '../locations';
import { createOriginalFinder } from './createOriginalFinder';

const ITEMS_PER_SLICE = 200;

const getOriginId = (item) => toFileId(item.from);

/** Returns, by the id of its `from`, each item that removed an original after its copy. */
export async function indexRemovedOriginals(scheduler, items) {
  const isRemoval = ({ action, kept, state }) =>
    action === 'delete' && state === 'done' && !kept?.isOriginal;
  return indexInSlices(scheduler, items.filter(isRemoval), getOriginId);
}

/**
 * Sorts the items of the earlier runs by what is left of them on the disk: `pastItems` stay as they
 * are, `ownCopies` still have an original to remove or lost it to the user, and `staleRemovals`
 * delete the copies whose original has another name by now.
 */
async function reviewItems({ disk, files, scheduler }, { directory, items }, signal) {
  const removedOriginals = await indexRemovedOriginals(scheduler, items);
  const findMovedOriginal = createOriginalFinder({ disk, files, scheduler }, directory.from);
  const [pastItems, ownCopies, staleRemovals] = [[], [], []];

  async function addStaleRemoval(copy, original) {
    const isPresent = (await disk.hasEntry(copy)) && (await disk.hasEntry(original));
    if (isPresent && (await disk.hasSameContent(copy, original))) {
      staleRemovals.push({ ...buildCopyRollback({ copy, original }), isAuxiliary: true });
    }
  }

  async function reviewItem(item) {
    if (!isFinishedItem(item)) {
      if (item.kept?.isOriginal) {
        await addStaleRemoval(item.from, item.kept.location);
      }
      return;
    }
    const isOwnResult = item.state === 'done' && item.to && (await disk.hasEntry(item.to));
    const isOpenCopy = item.action === 'copy' && !removedOriginals.has(getOriginId(item));
    if (isOpenCopy && isOwnResult) {
      const original = await findMovedOriginal(item);
      await (original ? addStaleRemoval(item.to, original) : ownCopies.push(item));
    } else if (item.action === 'makeDirectory' ? isOwnResult : !isOpenCopy) {
      pastItems.push(item);
    }
  }

  await forEachBatch(items, { batchSize: ITEMS_PER_SLICE, scheduler, signal }, async (batch) => {
    for (const item of batch) {
      await reviewItem(item);
    }
  });
  return { pastItems, ownCopies, staleRemovals };
}

/** Returns the targets of the groups of which some member has arrived, by the id of the origin. */
async function indexPreviousTargets(scheduler, items) {
  const transferItems = items.filter(isTransferItem);
  const arrivedItems = transferItems.filter(isFinishedItem);
  const begunGroups = await indexInSlices(scheduler, arrivedItems, (item) => item.groupIndex);
  const targetsById = new Map();
  await forEachInSlices(scheduler, transferItems, (item) => {
    if (begunGroups.has(item.groupIndex)) {
      targetsById.set(getOriginId(item), item.to);
    }
  });
  return targetsById;
}

/**
 * Returns the items that finish the move or copy of a directory as it is now, after the finished
 * items whose result still stands. Those are kept so that Undo knows what this operation created.
 */
export async function planTreeRetry(dependencies, { kind, directory, items }, options) {
  const { disk, files, planTreeItems, scheduler } = dependencies;
  const { pastItems, ownCopies, staleRemovals } = await reviewItems(
    { disk, files, scheduler },
    { directory, items },
    options.signal,
  );
  const newItems = (await disk.hasEntry(directory.from))
    ? await planTreeItems(disk, kind, directory, {
        ...options,
        previousTargetsById: await indexPreviousTargets(scheduler, items),
        freedIds: new Set(staleRemovals.map((item) => toFoldedId(item.from))),
      })
    : [];

  const ownCopiesById = await indexInSlices(scheduler, ownCopies, getOriginId);
  const currentCopies = new Set();
  const remainingItems = await filterInSlices(scheduler, newItems, (item) => {
    const ownCopy = item.isPresent && ownCopiesById.get(getOriginId(item));
    const isDone = ownCopy && isSameLocation(ownCopy.to, item.to);
    if (isDone) {
      currentCopies.add(ownCopy);
    }
    return !isDone;
  });
  // The copy of a file that the user has edited or deleted since is kept, but no longer counted.
  const copyItems = ownCopies.map((item) => ({ ...item, isAuxiliary: !currentCopies.has(item) }));
  return pastItems.concat(copyItems, staleRemovals, remainingItems);
}

import { toFileId } from '@/core/fileIdentity';
import { filterInSlices, forEachBatch, forEachInSlices, mapInSlices } from '@/core/slices';
import { createListing } from '../createListing';
import { splitIntoGroups } from '../items';
import { getChild } from '../locations';
import { planMoveUndo } from './planMoveUndo';
import { buildDirectoryRemovals, planRollback } from './planRollback';

const GROUPS_PER_SLICE = 200;

const isMakeDirectory = (item) => item.action === 'makeDirectory';

/** Such a photo was not moved: an identical file at the target took its place. */
const isReplacedPhoto = (item) => item.isPresent && !item.targetOwnerNames;

/** Returns a `getListing` without the files that `items` move or delete. */
async function listAfterItems({ disk, scheduler }, items) {
  const goneIds = new Set();
  await forEachInSlices(scheduler, items, (item) => {
    if (item.action !== 'copy') {
      goneIds.add(toFileId(item.from));
    }
  });
  return async function getListing(directory) {
    const listing = await disk.getListing(directory);
    if (goneIds.size === 0) {
      return listing;
    }
    const isLeft = ([name]) => !goneIds.has(toFileId(getChild(directory, name)));
    const nodes = await filterInSlices(scheduler, [...listing.nodesByName], isLeft);
    return scheduler.run(createListing(nodes.map(([, node]) => node.entry)));
  };
}

/**
 * Returns the items that reverse a rename, move or copy of files, after `copyRemovals`, and then
 * remove the directories that it made. A photo that an identical file replaced is copied back from
 * that file, which an earlier group may have brought. So those groups come first, the last one first.
 */
export async function planFileUndo(dependencies, { operation, items, copyRemovals }, signal) {
  const { disk, files, groupFiles, scheduler } = dependencies;
  const [copiedGroups, movedItems, directoryItems] = [[], [], []];
  const groups = await scheduler.run(splitIntoGroups(items));
  await forEachBatch(groups, { batchSize: GROUPS_PER_SLICE, scheduler, signal }, (batch) => {
    for (const group of batch) {
      if (isMakeDirectory(group[0])) {
        directoryItems.push(...group);
      } else if (operation.kind === 'copy' || group.some(isReplacedPhoto)) {
        copiedGroups.push(group);
      } else {
        movedItems.push(...group);
      }
    }
  });
  const rollbackItems = await planRollback(
    { disk, files, scheduler },
    { operation, items: copiedGroups.reverse().flat() },
    signal,
  );
  // planMoveUndo numbers its own groups from 0.
  const firstItems = await mapInSlices(scheduler, copyRemovals.concat(rollbackItems), (item) =>
    item.groupIndex === undefined ? item : { ...item, groupIndex: -1 - item.groupIndex },
  );
  const getListing = await listAfterItems({ disk, scheduler }, firstItems);
  const restoredIds = firstItems.filter((item) => item.to).map((item) => toFileId(item.to));
  const moveItems = await planMoveUndo(
    { disk, getListing, groupFiles, scheduler },
    { operation, items: movedItems, restoredIds },
    signal,
  );
  return firstItems.concat(moveItems, await buildDirectoryRemovals(disk, directoryItems));
}

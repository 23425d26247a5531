import { toFileId } from '@/core/fileIdentity';
import { filterInSlices, forEachBatch } from '@/core/slices';
import { splitIntoGroups } from '../items';
import { planMoveUndo } from './planMoveUndo';
import { buildDirectoryRemovals, planRollback } from './planRollback';

const GROUPS_PER_SLICE = 200;

const isMove = (item) => item.action === 'move';

const isMakeDirectory = (item) => item.action === 'makeDirectory';

/** Such a photo was not moved: an identical file at the target took its place. */
const isReplacedPhoto = (item) => item.isPresent && !item.targetOwnerNames;

/**
 * Returns the items that reverse a rename, move or copy of files, and then remove the directories
 * that it made. Photos that an identical file replaced are copied back first, because that file
 * may be one that this operation brought.
 */
export async function planFileUndo(dependencies, { operation, items }, signal) {
  const { disk, files, groupFiles, scheduler } = dependencies;
  const [copiedItems, movedItems, directoryItems] = [[], [], []];
  const groups = await scheduler.run(splitIntoGroups(items));
  await forEachBatch(groups, { batchSize: GROUPS_PER_SLICE, scheduler, signal }, (batch) => {
    for (const group of batch) {
      if (isMakeDirectory(group[0])) {
        directoryItems.push(...group);
      } else if (operation.kind === 'copy' || group.some(isReplacedPhoto)) {
        copiedItems.push(...group);
      } else {
        movedItems.push(...group);
      }
    }
  });
  const rollbackItems = await planRollback(
    { disk, files, scheduler },
    { operation, items: copiedItems },
    signal,
  );
  const moveItems = await planMoveUndo(
    { disk, groupFiles, scheduler },
    { operation, items: movedItems },
    signal,
  );
  // The two lists number their groups separately.
  const separatedItems = rollbackItems.map((item) =>
    item.groupIndex === undefined ? item : { ...item, groupIndex: -1 - item.groupIndex },
  );
  const returnedIds = new Set(rollbackItems.filter(isMove).map((item) => toFileId(item.from)));
  const otherItems = await filterInSlices(
    scheduler,
    moveItems,
    (item) => !returnedIds.has(toFileId(item.from)),
  );
  return separatedItems.concat(otherItems, await buildDirectoryRemovals(disk, directoryItems));
}

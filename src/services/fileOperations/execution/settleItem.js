import { getBaseName, splitFileName } from '@/core/paths';
import { getParent, getSibling } from '../locations';
import { findFreeLocation } from '../planning/assignTargets';
import { getStagedCopyName, getStagedOriginalName } from './stagingNames';

/** Gives a staged original beside `location` that name, or a free one. Returns where it is. */
async function restoreOriginal(disk, stagedName, location) {
  const staged = getSibling(location, stagedName);
  if (!(await disk.findEntry(staged))) {
    return location;
  }
  const nameParts = splitFileName(getBaseName(location.path));
  const free = await findFreeLocation(disk, { directory: getParent(location), ...nameParts });
  return disk.renameEntry(staged, getBaseName(free.location.path));
}

async function removeStagingNames(disk, operationId, item) {
  const stagedOriginalName = getStagedOriginalName(operationId, item);
  item.from = await restoreOriginal(disk, stagedOriginalName, item.from);
  if (item.to) {
    item.to = await restoreOriginal(disk, stagedOriginalName, item.to);
    const stagedCopy = getSibling(item.to, getStagedCopyName(operationId, item));
    if (await disk.findEntry(stagedCopy)) {
      await disk.deleteEntry(stagedCopy);
    }
  }
}

/**
 * Brings a started item to a consistent state, judging by the disk alone, and returns it:
 * `done`, `copied` (a move whose original is still there) or `rolledBack`. It deletes nothing but
 * a staged copy, and is safe to repeat. `disk` must have been created after the item's last write.
 */
export async function settleItem(disk, operationId, item) {
  if (item.action === 'makeDirectory') {
    return (await disk.findEntry(item.to))?.isDirectory ? 'done' : 'rolledBack';
  }
  await removeStagingNames(disk, operationId, item);
  const original = await disk.findEntry(item.from);
  if (item.action === 'delete' || item.action === 'removeDirectory') {
    return original ? 'rolledBack' : 'done';
  }
  if (!(await disk.findEntry(item.to))) {
    return 'rolledBack';
  }
  if (!original) {
    return 'done';
  }
  // The target name was free when the item started, but another app may have taken it.
  if (!(await disk.hasSameContent(item.from, item.to))) {
    return 'rolledBack';
  }
  return item.action === 'copy' ? 'done' : 'copied';
}

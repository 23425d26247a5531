import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachInSlices } from '@/core/slices';
import { isTrashPath } from '@/core/trashPaths';
import { toTrashKey, toTrashLocation } from './trashLocations';

/** Returns the field of a summary that counts the files of `item`, or null. */
function getCountName({ action, to, isPermanent }) {
  if (action === 'delete') {
    return isPermanent ? 'deletedCount' : 'systemTrashCount';
  }
  if (action === 'move') {
    return isTrashPath(to.path) ? 'appTrashCount' : 'restoredCount';
  }
  return null;
}

/**
 * Counts the files that `items` of a delete, restore or purge affect. Only permanent deletes add
 * to `freedBytes`. `deletions` are the trash keys of the deletions that received files.
 */
export async function summarizeItems(scheduler, items) {
  const summary = {
    deletedCount: 0,
    systemTrashCount: 0,
    appTrashCount: 0,
    restoredCount: 0,
    renamedCount: 0,
    freedBytes: 0,
  };
  const deletionsById = new Map();

  await forEachInSlices(scheduler, items, (item) => {
    const { from, to, contents, version, expected } = item;
    const countName = getCountName(item);
    if (countName !== null) {
      summary[countName] += contents?.fileCount ?? 1;
    }
    if (countName === 'deletedCount') {
      summary.freedBytes += (contents ?? version ?? expected)?.sizeBytes ?? 0;
    }
    if (countName === 'restoredCount' && getBaseName(from.path) !== getBaseName(to.path)) {
      summary.renamedCount += 1;
    }
    if (to && isTrashPath(to.path)) {
      const { sourceId, deletionName } = toTrashKey(to);
      const deletion = { sourceId, deletionName };
      deletionsById.set(toFileId(toTrashLocation(deletion)), deletion);
    }
  });
  return { ...summary, deletions: [...deletionsById.values()] };
}

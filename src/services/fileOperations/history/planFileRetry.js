import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachBatch, indexInSlices, mapInSlices } from '@/core/slices';
import { getSharedStem, isSidecarName } from '@/formats/companions';
import {
  hasChangedDisk,
  isFinishedItem,
  isTransferItem,
  requeueItem,
  splitIntoGroups,
} from '../items';
import { getParent, getSibling, isSameLocation, toLocation } from '../locations';
import { isReplannedOnRetry } from '../operationRecords';
import { assignTargets } from '../planning/assignTargets';

const GROUPS_PER_SLICE = 100;

const hasBegun = (group) => group.some((item) => isFinishedItem(item) || hasChangedDisk(item));

/** Such a group takes temporary names to break a cycle of renames. */
const isDeparture = (group) => group.every((item) => item.isAuxiliary && item.action === 'move');

/**
 * Returns the items that finish a rename, move or copy of files. A group that has not begun is
 * planned again from the disk, with the sidecars that it has now. One that has begun keeps its
 * targets. Files that no longer exist are left out, and copies that no longer exist are made again.
 * An Undo and a move of duplicates keep their files; only their taken names are planned again.
 */
export async function planFileRetry(dependencies, { operation, items }, options) {
  const { disk, files, groupFiles, planGroupRename, scheduler } = dependencies;
  const action = operation.kind === 'copy' ? 'copy' : 'move';
  const { joinsPresentPhotos } = operation;
  const followsDisk = isReplannedOnRetry(operation);
  const itemGroups = await scheduler.run(splitIntoGroups(items));
  const hasPartialDeparture = itemGroups.some(
    (group) => isDeparture(group) && hasBegun(group) && !group.every(isFinishedItem),
  );
  const keptItems = [];
  const photos = [];

  /** Returns where the photo of `item` is, also after a rename within its directory, or null. */
  async function findPhoto({ from, plannedFrom, rowId }) {
    const renamedFiles = rowId ? await files.getFiles([rowId]) : [];
    const candidates = [from, plannedFrom, ...renamedFiles.map(toLocation)].filter(
      (location) => location && isSameLocation(getParent(location), getParent(from)),
    );
    for (const location of candidates) {
      if (await disk.hasEntry(location)) {
        return location;
      }
    }
    return null;
  }

  async function addPhoto(item) {
    const location = await findPhoto(item);
    if (location) {
      const hasNewName = operation.kind !== 'rename' && !isSameLocation(location, item.from);
      const name = getBaseName(location.path);
      const targetStem = getSharedStem(hasNewName ? name : getBaseName(item.to.path));
      photos.push({ ...location, name, targetDirectory: getParent(item.to), targetStem, item });
    }
  }

  async function keepItem(item) {
    if (!isFinishedItem(item)) {
      const isGone = followsDisk && !item.plannedFrom && !(await disk.hasEntry(item.from));
      keptItems.push(...(isGone ? [] : [requeueItem(item)]));
      return;
    }
    const isCopyMissing =
      followsDisk &&
      action === 'copy' &&
      !(await disk.hasEntry(item.to)) &&
      (await disk.hasEntry(item.from));
    keptItems.push(isCopyMissing ? { ...item, state: 'queued' } : item);
  }

  async function reviewGroup(group) {
    const isPhoto = (item) => isTransferItem(item) && !isSidecarName(item.from.path);
    const isNameTaken = group.some((item) => item.errorCode === 'ALREADY_EXISTS');
    const isReplanned =
      (followsDisk || isNameTaken) &&
      group.some(isPhoto) &&
      !hasBegun(group) &&
      !hasPartialDeparture;
    if (isReplanned && isDeparture(group)) {
      return;
    }
    for (const item of isReplanned ? group.filter(isPhoto) : group) {
      await (isReplanned ? addPhoto(item) : keepItem(item));
    }
  }

  const batchOptions = { batchSize: GROUPS_PER_SLICE, scheduler, signal: options.signal };
  await forEachBatch(itemGroups, batchOptions, async (batch) => {
    for (const group of batch) {
      await reviewGroup(group);
    }
  });

  const photosById = await indexInSlices(scheduler, photos, toFileId);
  const groupOptions = {
    signal: options.signal,
    getListing: disk.getListing,
    includesCompanions: followsDisk,
  };
  const groups = await mapInSlices(scheduler, await groupFiles(photos, groupOptions), (group) => {
    const { targetDirectory, targetStem } = photosById.get(toFileId(group.members[0].from));
    return { ...group, targetDirectory, targetStem };
  });
  const plannedItems = await (operation.kind === 'rename'
    ? planGroupRename(disk, groups, options)
    : assignTargets({ disk, files, scheduler }, groups, {
        ...options,
        action,
        joinsPresentPhotos,
      }));
  const newItems = await mapInSlices(scheduler, plannedItems, (item) => {
    const { expected, kept = item.kept } = photosById.get(toFileId(item.from))?.item ?? {};
    return { ...item, expected, kept };
  });

  // The new plan decides again about a sidecar that a replanned photo shares.
  const hasReplannedOwner = ({ from, ownerNames = [], state }) =>
    state === 'queued' &&
    ownerNames.some((name) => photosById.has(toFileId(getSibling(from, name))));
  return keptItems.filter((item) => !hasReplannedOwner(item)).concat(newItems);
}

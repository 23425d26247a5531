import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachInSlices, indexInSlices, mapInSlices } from '@/core/slices';
import { getChild, getParent, getSibling, isSameLocation, toFoldedId } from '../locations';
import { findFreeLocation } from './findFreeLocation';

/** Returns the directory in `parent` that has `name` in any letter case, or a free location. */
export async function findTargetDirectory(disk, parent, name) {
  const stem = disk.toWritableName(parent, name);
  const location = getChild(parent, stem);
  const equivalentNames = await disk.findEquivalentNames(location);
  for (const candidate of [name, ...equivalentNames].map((other) => getSibling(location, other))) {
    if ((await disk.findEntry(candidate))?.isDirectory) {
      return candidate;
    }
  }
  return (await findFreeLocation(disk, { directory: parent, stem })).location;
}

/** Returns `groups` with each `targetDirectory` below `destination` spelled as on the disk. */
export async function resolveTargetDirectories({ disk, scheduler }, groups, destination) {
  const resolvedByFoldedId = new Map();

  async function resolveDirectory(directory) {
    if (isSameLocation(directory, destination) || directory.path === '') {
      return directory;
    }
    const foldedId = toFoldedId(directory);
    if (!resolvedByFoldedId.has(foldedId)) {
      const parent = await resolveDirectory(getParent(directory));
      const resolved = await findTargetDirectory(disk, parent, getBaseName(directory.path));
      resolvedByFoldedId.set(foldedId, resolved);
    }
    return resolvedByFoldedId.get(foldedId);
  }

  const getTargetId = (group) => toFileId(group.targetDirectory);
  const resolvedById = new Map();
  for (const [directoryId, group] of await indexInSlices(scheduler, groups, getTargetId)) {
    resolvedById.set(directoryId, await resolveDirectory(group.targetDirectory));
  }
  const hasChanges = [...resolvedById].some(([id, resolved]) => id !== toFileId(resolved));
  const applyResolved = (group) => ({
    ...group,
    targetDirectory: resolvedById.get(getTargetId(group)),
  });
  return hasChanges ? mapInSlices(scheduler, groups, applyResolved) : groups;
}

/**
 * Returns `items` with a makeDirectory item before the first one that needs each missing directory
 * of `groups`. Undo removes the directories of these items.
 */
export async function addDirectoryItems({ disk, scheduler }, items, { groups, destination }) {
  const missingIds = new Set();
  const getTargetId = (group) => toFileId(group.targetDirectory);
  for (const group of (await indexInSlices(scheduler, groups, getTargetId)).values()) {
    for (let to = group.targetDirectory; !(await disk.hasEntry(to)); to = getParent(to)) {
      missingIds.add(toFileId(to));
    }
  }
  if (missingIds.size === 0) {
    return items;
  }

  const allItems = [];
  function addMissingDirectory(to) {
    if (missingIds.delete(toFileId(to))) {
      addMissingDirectory(getParent(to));
      allItems.push({ action: 'makeDirectory', from: destination, to, isDirectory: true });
    }
  }
  await forEachInSlices(scheduler, items, (item) => {
    if (item.to) {
      addMissingDirectory(getParent(item.to));
    }
    allItems.push(item);
  });
  return allItems;
}

import { throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { foldText } from '@/core/text';
import { getSharedStem } from '@/formats/companions';
import { getCopySuffix } from '../fileNames';
import { getChild, getSibling, isSameLocation } from '../locations';

const GROUPS_PER_SLICE = 50;

const toFoldedKey = (location) => foldText(toFileId(location));

/** Returns what follows the stem that a file shares with its companions: ".jpg", ".jpg.xmp". */
export const getExtensions = (name) => name.slice(getSharedStem(name).length);

function getTargets({ members, targetDirectory, targetStem }, copyNumber) {
  return members.map(({ name }) => {
    const stem = targetStem ?? getSharedStem(name);
    return getChild(targetDirectory, stem + getCopySuffix(copyNumber) + getExtensions(name));
  });
}

/**
 * Returns the items that move or copy `groups`, each of which has a `targetDirectory` and, to be
 * renamed, a `targetStem`. A group whose name is taken gets the first suffix that is free for all
 * its members, and its items have `isConflict`. For a copy, an identical file takes no name.
 */
export async function assignTargets({ scheduler }, disk, groups, { action, signal, onProgress }) {
  const reservedKeys = new Set();
  const nextCopyNumbers = new Map();

  async function isAvailable({ from }, target) {
    if (reservedKeys.has(toFoldedKey(target))) {
      return false;
    }
    const existing = (await disk.findEquivalentNames(target)).map((name) =>
      getSibling(target, name),
    );
    if (action === 'move') {
      return existing.every((location) => isSameLocation(location, from));
    }
    return (
      existing.length === 0 ||
      (!isSameLocation(from, target) &&
        existing.some((location) => isSameLocation(location, target)) &&
        (await disk.findEntry(from)) !== null &&
        (await disk.hasSameContent(from, target)))
    );
  }

  async function areAvailable(members, targets) {
    for (const [index, member] of members.entries()) {
      if (!(await isAvailable(member, targets[index]))) {
        return false;
      }
    }
    return true;
  }

  async function findCopyNumber(group) {
    // Without the last number, many files of one name would each try all earlier suffixes.
    const key = toFoldedKey(getTargets(group, 1)[0]);
    let copyNumber = nextCopyNumbers.get(key) ?? 1;
    while (!(await areAvailable(group.members, getTargets(group, copyNumber)))) {
      copyNumber += 1;
    }
    if (copyNumber > 1) {
      nextCopyNumbers.set(key, copyNumber + 1);
    }
    return copyNumber;
  }

  const items = [];
  for (const [groupIndex, group] of groups.entries()) {
    throwIfCancelled(signal);
    const copyNumber = await findCopyNumber(group);
    const targets = getTargets(group, copyNumber);
    const isRepeatedCopy = action === 'copy' && (await disk.findEntry(targets[0])) !== null;
    const isConflict = copyNumber > 1 && !isRepeatedCopy;
    group.members.forEach(({ from, rowId, role, ownerNames }, index) => {
      const to = targets[index];
      reservedKeys.add(toFoldedKey(to));
      const isShared = role === 'sharedSidecar';
      if (isShared ? toFoldedKey(from) !== toFoldedKey(to) : !isSameLocation(from, to)) {
        const item = { action: isShared ? 'copy' : action, groupIndex, from, to, rowId };
        const isFollower = role === 'sidecar' && action === 'move';
        items.push({ ...item, isConflict, ownerNames: isFollower ? ownerNames : undefined });
      }
    });
    onProgress?.((groupIndex + 1) / groups.length);
    if (groupIndex % GROUPS_PER_SLICE === GROUPS_PER_SLICE - 1) {
      await scheduler.yieldThread(signal);
    }
  }
  return items;
}

/** Returns the first location for `stem` in `directory` whose name no entry but `from` has. */
export async function findFreeLocation(disk, { directory, stem, extension = '', from }) {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const location = getChild(directory, stem + getCopySuffix(copyNumber) + extension);
    const names = await disk.findEquivalentNames(location);
    if (names.every((name) => from && isSameLocation(getChild(directory, name), from))) {
      return { location, isConflict: copyNumber > 1 };
    }
  }
}

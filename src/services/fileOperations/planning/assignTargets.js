import { throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachInSlices } from '@/core/slices';
import { getCopySuffix } from '../fileNames';
import { buildCopyRemoval } from '../items';
import { getChild, getSibling, isSameLocation, toFoldedId, toStemKey } from '../locations';
import { createContentFinder } from './createContentFinder';
import { createNeighborCheck } from './createNeighborCheck';
import { getNewNames } from './groupNames';
import { orderMoves } from './orderMoves';

const GROUPS_PER_SLICE = 25;

/** A member of a retried directory transfer first tries its `previousTarget`. */
function getTargets({ members, targetDirectory, targetStem }, copyNumber) {
  const getStem = (oldStem) => (targetStem ?? oldStem) + getCopySuffix(copyNumber);
  return getNewNames(members, getStem).map(
    (name, index) =>
      (copyNumber === 1 && members[index].previousTarget) || getChild(targetDirectory, name),
  );
}

function buildSidecarRemoval({ member: { from, ownerNames }, to }) {
  return { ...buildCopyRemoval({ from, to }), ownerNames, isAuxiliary: true };
}

/** Returns the items that bring one member to its target. `placements` are those of its group. */
function buildMemberItems(placement, placements, action) {
  const { member, from, to, isPresent } = placement;
  const { role, rowId, ownerNames } = member;
  const isInPlace =
    role === 'sharedSidecar' ? toFoldedId(from) === toFoldedId(to) : isSameLocation(from, to);
  if (isInPlace) {
    return [];
  }
  if (!ownerNames) {
    const item = { action, from, to, rowId, isPresent };
    return isPresent && action === 'move'
      ? [
          { ...item, action: 'copy' },
          { ...buildCopyRemoval(item), isAuxiliary: true },
        ]
      : [item];
  }
  const targetOwnerNames = placements
    .filter((other) => ownerNames.includes(other.member.name))
    .map((owner) => getBaseName(owner.to.path));
  const copyItem = { action: 'copy', from, to, rowId, isPresent, targetOwnerNames };
  if (role === 'sharedSidecar') {
    return [{ ...copyItem, isAuxiliary: isPresent }];
  }
  if (action === 'copy') {
    return [copyItem];
  }
  return isPresent
    ? [copyItem, buildSidecarRemoval(placement)]
    : [{ ...copyItem, action: 'move', ownerNames }];
}

async function collectOriginIds(scheduler, groups) {
  const originIds = new Set();
  await forEachInSlices(scheduler, groups, ({ members }) =>
    members.forEach(({ from }) => originIds.add(toFileId(from))),
  );
  return originIds;
}

/**
 * Returns the items that move or copy `groups`, each of which has a `targetDirectory` and, to be
 * renamed, a `targetStem`. A group gets the first suffix under which no member takes an existing
 * name or is tied to another photo, and its items then have `isConflict`. A copy, or a sidecar, may
 * have the name of an identical file; its item has `isPresent`. `freedIds` are the folded ids of
 * the files that will have left before their names are needed; moves are ordered for that.
 *
 * With `joinsPresentPhotos`, a photo whose content is in its target directory under any name is not
 * doubled: the rest of its group joins that file, and a move only removes the original.
 */
export async function assignTargets({ disk, files, scheduler }, groups, options) {
  const { action, freedIds = new Set(), joinsPresentPhotos, usesIndexedHashes } = options;
  const { signal, onProgress } = options;
  let usesFreedName = false;

  function isFreed(location) {
    const isFreedName = freedIds.has(toFoldedId(location));
    usesFreedName ||= isFreedName;
    return isFreedName;
  }

  const leavingGroups = joinsPresentPhotos && action === 'move' ? groups : [];
  const leavingIds = await collectOriginIds(scheduler, leavingGroups);
  const contentFinder =
    joinsPresentPhotos &&
    createContentFinder({ disk, files, scheduler }, { leavingIds, usesIndexedHashes });
  const neighborCheck = createNeighborCheck({ disk, files, isFreed, scheduler });
  const originsByTargetId = new Map();
  const nextCopyNumbers = new Map();

  /** Returns the placement of `member` at `to`, or null when that name is taken. */
  async function placeMember(member, to) {
    const { from } = member;
    const targetId = toFoldedId(to);
    const placement = { member, from, to, targetId, stemKey: toStemKey(to), isPresent: false };
    if (member.presentName) {
      return { ...placement, isPresent: true };
    }
    const plannedOrigin = originsByTargetId.get(targetId);
    if (plannedOrigin) {
      const isSameSidecar =
        joinsPresentPhotos && member.ownerNames && (await disk.hasSameContent(plannedOrigin, from));
      const isPresent = isSameLocation(plannedOrigin, from) || Boolean(isSameSidecar);
      return isPresent ? { ...placement, isPresent } : null;
    }
    const isOwnName = (location) => action === 'move' && isSameLocation(location, from);
    const occupants = (await disk.findEquivalentNames(to))
      .map((name) => getSibling(to, name))
      .filter((location) => !isOwnName(location) && !isFreed(location));
    if (occupants.length === 0) {
      return placement;
    }
    const isPresent =
      (action === 'copy' || member.ownerNames !== undefined) &&
      !isSameLocation(from, to) &&
      occupants.some((location) => isSameLocation(location, to)) &&
      (await disk.findEntry(from)) !== null &&
      (await disk.hasSameContent(from, to));
    return isPresent ? { ...placement, isPresent } : null;
  }

  /** Returns the placements of all members under one suffix, or null. */
  async function placeGroup(group, copyNumber) {
    const placements = [];
    for (const [index, to] of getTargets(group, copyNumber).entries()) {
      const placement = await placeMember(group.members[index], to);
      if (!placement) {
        return null;
      }
      placements.push(placement);
    }
    // The neighbors of a previous target are the members that have already been moved.
    const isContinued = copyNumber === 1 && group.members.some((member) => member.previousTarget);
    return isContinued || !(await neighborCheck.hasForeignNeighbor(placements)) ? placements : null;
  }

  async function hasTakenName(group) {
    const [target] = getTargets(group, 1);
    const isPlanned = originsByTargetId.has(toFoldedId(target));
    return isPlanned || (await disk.findEquivalentNames(target)).length > 0;
  }

  async function findSuffixedPlacements(group) {
    // Without the last number, many files of one name would each try all earlier suffixes.
    const key = toFoldedId(getTargets(group, 1)[0]);
    for (let copyNumber = nextCopyNumbers.get(key) ?? 2; ; copyNumber += 1) {
      const placements = await placeGroup(group, copyNumber);
      if (placements) {
        nextCopyNumbers.set(key, copyNumber + 1);
        return { placements, isConflict: !placements[0].isPresent };
      }
    }
  }

  async function findPlacements(group) {
    const joinedGroup = contentFinder && (await contentFinder.joinPresentPhoto(group));
    if (joinedGroup) {
      // A sidecar or companion that differs from the one there makes the photo's name a conflict.
      const joinedPlacements = await placeGroup(joinedGroup, 1);
      return joinedPlacements
        ? { placements: joinedPlacements, isConflict: joinedGroup.isConflict }
        : findSuffixedPlacements({ ...group, targetStem: joinedGroup.targetStem });
    }
    const placements = await placeGroup(group, 1);
    return placements ? { placements, isConflict: false } : findSuffixedPlacements(group);
  }

  const items = [];
  const unusedSidecarsById = new Map();
  const keptSidecarIds = new Set();
  for (const [groupIndex, group] of groups.entries()) {
    throwIfCancelled(signal);
    const { placements, isConflict } = await findPlacements(group);
    const isStemConflict = isConflict && !(await hasTakenName(group));
    const groupFields = { groupIndex, isConflict, isStemConflict };
    for (const placement of placements) {
      const { member, from, targetId } = placement;
      originsByTargetId.set(targetId, from);
      neighborCheck.addPlacement(placement);
      if (contentFinder) {
        await contentFinder.addPlacement(placement, isConflict);
      }
      const memberItems = buildMemberItems(placement, placements, action);
      items.push(...memberItems.map((item) => Object.assign(item, groupFields)));
      if (action === 'move' && member.isUnused) {
        unusedSidecarsById.set(toFileId(from), placement);
        if (memberItems.length === 0) {
          keptSidecarIds.add(toFileId(from));
        }
      }
    }
    onProgress?.((groupIndex + 1) / groups.length);
    if (groupIndex % GROUPS_PER_SLICE === GROUPS_PER_SLICE - 1) {
      await scheduler.yieldThread(signal);
    }
  }
  // A sidecar that several groups share is copied for each, and removed after the last.
  keptSidecarIds.forEach((fileId) => unusedSidecarsById.delete(fileId));
  const allItems = items.concat([...unusedSidecarsById.values()].map(buildSidecarRemoval));
  return usesFreedName ? scheduler.run(orderMoves(allItems), { signal }) : allItems;
}

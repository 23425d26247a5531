import { throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachBatch, forEachInSlices } from '@/core/slices';
import { getCopySuffix } from '../fileNames';
import { buildCopyRemoval } from '../items';
import { getChild, getSibling, isSameLocation, toFoldedId, toStemKey } from '../locations';
import { createContentFinder } from './createContentFinder';
import { createNeighborCheck } from './createNeighborCheck';
import { getNewNames } from './groupNames';
import { loadTargetListings } from './loadTargetListings';
import { orderMoves } from './orderMoves';

const GROUPS_PER_BATCH = 500;

/** A member of a retried directory transfer first tries its `previousTarget`. */
function getTargets(disk, { members, targetDirectory, targetStem }, copyNumber) {
  const getStem = (oldStem) =>
    disk.toWritableName(targetDirectory, targetStem ?? oldStem) + getCopySuffix(copyNumber);
  return getNewNames(members, getStem).map(
    (name, index) =>
      (copyNumber === 1 && members[index].previousTarget) || getChild(targetDirectory, name),
  );
}

function createPlacement(member, to) {
  const isPresent = Boolean(member.presentName);
  return {
    member,
    from: member.from,
    to,
    targetId: toFoldedId(to),
    stemKey: toStemKey(to),
    isPresent,
  };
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
 * doubled: the rest of its group joins that file, and a move only removes the original. A group with
 * `hasPresentPhoto` joins such a file without that option.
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
  const contentFinder = createContentFinder(
    { disk, files, scheduler },
    { leavingIds, usesIndexedHashes },
  );
  const targetListings = await loadTargetListings({ disk, scheduler }, groups, signal);
  const neighborCheck = createNeighborCheck({ files, isFreed, targetListings });
  const originsByTargetId = new Map();
  const nextCopyNumbers = new Map();

  /** Returns the files that stay under the target name of `placement`, in any letter case. */
  function findOccupants({ from, to }) {
    return targetListings
      .findEquivalentNames(to)
      .map((name) => getSibling(to, name))
      .filter(
        (location) => !(action === 'move' && isSameLocation(location, from)) && !isFreed(location),
      );
  }

  const isNameTaken = (placement) =>
    !placement.isPresent &&
    (originsByTargetId.has(placement.targetId) || findOccupants(placement).length > 0);

  /** Returns whether the file that has the taken name of `placement` can stand in for its own. */
  async function isTakenByEqualFile(placement) {
    const { member, from, to, targetId } = placement;
    const isSidecar = member.ownerNames !== undefined;
    const plannedOrigin = originsByTargetId.get(targetId);
    if (plannedOrigin) {
      return (
        isSameLocation(plannedOrigin, from) ||
        (joinsPresentPhotos && isSidecar && disk.hasSameContent(plannedOrigin, from))
      );
    }
    return (
      (action === 'copy' || isSidecar) &&
      !isSameLocation(from, to) &&
      findOccupants(placement).some((location) => isSameLocation(location, to)) &&
      (await disk.hasEntry(from)) &&
      disk.hasSameContent(from, to)
    );
  }

  /** Returns the placements of all members under one suffix, or null. */
  async function placeGroup(group, copyNumber) {
    const { members } = group;
    const placements = getTargets(disk, group, copyNumber).map((to, index) =>
      createPlacement(members[index], to),
    );
    for (const placement of placements.filter(isNameTaken)) {
      if (!(await isTakenByEqualFile(placement))) {
        return null;
      }
      placement.isPresent = true;
    }
    // The neighbors of a previous target are the members that have already been moved.
    const isContinued = copyNumber === 1 && members.some((member) => member.previousTarget);
    const hasForeignNeighbor =
      !isContinued &&
      placements.some(neighborCheck.mayHaveNeighbor) &&
      (await neighborCheck.hasForeignNeighbor(placements));
    return hasForeignNeighbor ? null : placements;
  }

  function hasTakenName(group) {
    const [target] = getTargets(disk, group, 1);
    const isPlanned = originsByTargetId.has(toFoldedId(target));
    return isPlanned || targetListings.findEquivalentNames(target).length > 0;
  }

  async function findSuffixedPlacements(group) {
    // Without the last number, many files of one name would each try all earlier suffixes.
    const key = toFoldedId(getTargets(disk, group, 1)[0]);
    for (let copyNumber = nextCopyNumbers.get(key) ?? 2; ; copyNumber += 1) {
      const placements = await placeGroup(group, copyNumber);
      if (placements) {
        nextCopyNumbers.set(key, copyNumber + 1);
        return { placements, isConflict: !placements[0].isPresent };
      }
    }
  }

  async function findPlacements(group) {
    const mayJoin = joinsPresentPhotos || group.hasPresentPhoto;
    const joinedGroup = mayJoin && (await contentFinder.joinPresentPhoto(group));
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
  let groupIndex = 0;

  function addGroup(group, { placements, isConflict }) {
    const isStemConflict = isConflict && !hasTakenName(group);
    const groupFields = { groupIndex, isConflict, isStemConflict };
    groupIndex += 1;
    placements.forEach((placement) => {
      const { member, from, targetId } = placement;
      originsByTargetId.set(targetId, from);
      neighborCheck.addPlacement(placement);
      const memberItems = buildMemberItems(placement, placements, action);
      memberItems.forEach((item) => items.push(Object.assign(item, groupFields)));
      if (action === 'move' && member.isUnused) {
        unusedSidecarsById.set(toFileId(from), placement);
        if (memberItems.length === 0) {
          keptSidecarIds.add(toFileId(from));
        }
      }
    });
  }

  const batchOptions = { batchSize: GROUPS_PER_BATCH, scheduler, signal, onProgress };
  await forEachBatch(groups, batchOptions, async (batch) => {
    for (const group of batch) {
      // A comparison of contents can take long.
      throwIfCancelled(signal);
      const outcome = await findPlacements(group);
      addGroup(group, outcome);
      if (joinsPresentPhotos) {
        await contentFinder.addPlacements(outcome);
      }
    }
  });
  // A sidecar that several groups share is copied for each, and removed after the last.
  keptSidecarIds.forEach((fileId) => unusedSidecarsById.delete(fileId));
  const allItems = items.concat([...unusedSidecarsById.values()].map(buildSidecarRemoval));
  return usesFreedName ? scheduler.run(orderMoves(allItems), { signal }) : allItems;
}

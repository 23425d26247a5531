import { CodedError } from '@/core/errors';
import { getBaseName } from '@/core/paths';
import {
  filterInSlices,
  forEachInSlices,
  indexInSlices,
  mapInSlices,
  scaleOptions,
} from '@/core/slices';
import { getSharedStem } from '@/formats/companions';
import { assertGeneratedName } from '../fileNames';
import { getChild, isSameLocation, toFoldedId } from '../locations';
import { usesCaptureTime } from '../namePattern';
import { assignTargets } from './assignTargets';
import { getRowId } from './createFileLoader';
import { assertDatesAreRead, createGroupNamer, getCaptureTime, getFilingPath } from './filingRules';
import { sortForNumbering } from './groupNames';
import { addDirectoryItems, resolveTargetDirectories } from './targetDirectories';

const NO_FILING = { scheme: 'none', baseName: '' };

function isInPlace({ directory, members, targetDirectory, targetStem }) {
  const keepsStem = targetStem === undefined || targetStem === getSharedStem(members[0].name);
  return keepsStem && isSameLocation(directory, targetDirectory);
}

/**
 * Turns a request to rename, move or copy indexed files into a plan. Planning reads the disk and
 * changes nothing. Each method takes `{ signal, onProgress }` last.
 */
export function createFilePlanner({
  fileLoader,
  files,
  groupFiles,
  openDisk,
  relocationRepository,
  scheduler,
}) {
  /**
   * Returns the groups of `rowIds`, for planRename and planFiling. `ageRank`
   * is the index of a group by date and then by name.
   */
  async function selectGroups(rowIds, options) {
    const selectedFiles = await fileLoader.requireFiles(rowIds, scaleOptions(options, 0, 0.3));
    const groups = await groupFiles(selectedFiles, {
      ...scaleOptions(options, 0.3, 1),
      getListing: openDisk().getListing,
      includesCompanions: true,
    });
    const firstRowIds = groups.map(({ members }) => members[0].rowId ?? 0);
    const ageRanks = await relocationRepository.getAgeRanks(firstRowIds);
    return mapInSlices(scheduler, groups, ({ directory, members }, index) => ({
      directory,
      members,
      ageRank: ageRanks[index],
    }));
  }

  function assertValidNames(items) {
    return forEachInSlices(scheduler, items, ({ from, to, isDirectory, isPresent }) => {
      const name = to && !isDirectory && !isPresent && getBaseName(to.path);
      if (name && name !== getBaseName(from.path)) {
        assertGeneratedName(name);
      }
    });
  }

  /** Returns the items that give `groups` their `targetStem`, which may be that of another. */
  async function planGroupRename(disk, groups, options) {
    const freedIds = new Set();
    await forEachInSlices(scheduler, groups, ({ members }) =>
      members
        .filter((member) => member.role !== 'sharedSidecar')
        .forEach((member) => freedIds.add(toFoldedId(member.from))),
    );
    const renameOptions = { ...options, action: 'move', freedIds };
    const items = await assignTargets({ disk, files, scheduler }, groups, renameOptions);
    await assertValidNames(items);
    return items;
  }

  /** `naming` is `{ baseName, firstNumber, order }`, and `baseName` is a name pattern. */
  async function planRename(groups, naming, options) {
    if (usesCaptureTime(naming.baseName)) {
      assertDatesAreRead(groups);
    }
    const getStem = createGroupNamer(groups, naming);
    const renamedGroups = await mapInSlices(
      scheduler,
      sortForNumbering(groups, naming.order),
      (group, index) => ({
        directory: group.directory,
        members: group.members,
        targetDirectory: group.directory,
        targetStem: getStem(group, index),
      }),
    );
    const items = await planGroupRename(openDisk(), renamedGroups, options);
    return { kind: 'rename', destination: null, items };
  }

  /** Each of `groups` has a `targetDirectory` in `destination`, which need not exist yet. */
  async function planGroupTransfer(kind, groups, destination, options) {
    const disk = openDisk();
    await disk.requireEntry(destination);
    const movingGroups = await filterInSlices(
      scheduler,
      await resolveTargetDirectories({ disk, scheduler }, groups, destination),
      (group) => kind === 'copy' || !isInPlace(group),
    );
    const transferOptions = { ...options, action: kind, usesIndexedHashes: true };
    const fileItems = await assignTargets(
      { disk, files, scheduler },
      movingGroups,
      transferOptions,
    );
    if (fileItems.length === 0) {
      throw new CodedError('SAME_DIRECTORY', `The files are already in path ${destination.path}`);
    }
    const items = await addDirectoryItems({ disk, scheduler }, fileItems, {
      groups: movingGroups,
      destination,
    });
    return { kind, destination, joinsPresentPhotos: options?.joinsPresentPhotos, items };
  }

  /**
   * Moves or copies `groups` of selectGroups into the directories, and under the names, of `filing`.
   * A group that already has a `targetDirectory` in the source of `destination` keeps its target.
   */
  async function planFiling(kind, groups, destination, { filing, ...options }) {
    const hasTarget = (group) => group.targetDirectory?.sourceId === destination.sourceId;
    const filedGroups = groups.filter((group) => !hasTarget(group));
    const { scheme, undatedName, baseName } = filing;
    const [hasDirectories, hasNames] = [scheme !== 'none', baseName.trim() !== ''];
    if (hasDirectories || usesCaptureTime(baseName)) {
      assertDatesAreRead(filedGroups);
    }
    const getStem = hasNames ? createGroupNamer(filedGroups, { baseName }) : () => undefined;
    const targetedGroups = await mapInSlices(
      scheduler,
      hasNames ? sortForNumbering(filedGroups) : filedGroups,
      (group, index) => ({
        directory: group.directory,
        members: group.members,
        targetDirectory: getChild(destination, getFilingPath(filing, getCaptureTime(group))),
        targetStem: getStem(group, index),
      }),
      { signal: options.signal },
    );
    const transferOptions = { ...options, joinsPresentPhotos: hasDirectories || hasNames };
    const allGroups = targetedGroups.concat(groups.filter(hasTarget));
    const plan = await planGroupTransfer(kind, allGroups, destination, transferOptions);
    if (hasNames) {
      await assertValidNames(plan.items);
    }
    return { ...plan, undatedPath: hasDirectories ? undatedName : undefined };
  }

  /** Moves or copies files into `destination` itself, under their names. */
  async function planTransfer(kind, rowIds, destination, options) {
    const groups = await selectGroups(rowIds, scaleOptions(options, 0, 0.5));
    return planFiling(kind, groups, destination, {
      ...scaleOptions(options, 0.5, 1),
      filing: NO_FILING,
    });
  }

  async function planDuplicateMove(duplicates, destination, options = {}) {
    const markedFiles = await fileLoader.loadDuplicates(duplicates, {
      includesSidecars: false,
      signal: options.signal,
    });
    const filesByRowId = await indexInSlices(scheduler, markedFiles, getRowId);
    const groups = await groupFiles(markedFiles, {
      ...scaleOptions(options, 0, 0.5),
      getListing: openDisk().getListing,
    });
    const targetedGroups = await mapInSlices(scheduler, groups, (group) => {
      const { destinationPath } = filesByRowId.get(group.members[0].rowId);
      return { ...group, targetDirectory: getChild(destination, destinationPath) };
    });
    const plan = await planGroupTransfer(
      'move',
      targetedGroups,
      destination,
      scaleOptions(options, 0.5, 1),
    );
    const items = await mapInSlices(scheduler, plan.items, (item) => {
      const markedFile = filesByRowId.get(item.rowId);
      return markedFile ? { ...item, expected: markedFile.expected, kept: markedFile.kept } : item;
    });
    return { ...plan, items };
  }

  return {
    selectGroups,
    planRename,
    planGroupRename,
    planTransfer,
    planFiling,
    planGroupTransfer,
    planDuplicateMove,
  };
}

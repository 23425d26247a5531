import { CodedError } from '@/core/errors';
import { getBaseName } from '@/core/paths';
import { filterInSlices, forEachInSlices, indexInSlices, mapInSlices } from '@/core/slices';
import { buildNumberedStem, getExtensions, parseStem, removeTypedExtension } from '../fileNames';
import { getChild, isSameLocation, toFoldedId } from '../locations';
import { assignTargets } from './assignTargets';
import { getRowId } from './createFileLoader';
import { sortForNumbering } from './groupNames';
import { orderMoves } from './orderMoves';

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
  function groupWithCompanions(selectedFiles, signal) {
    const { getListing } = openDisk();
    return groupFiles(selectedFiles, { getListing, includesCompanions: true, signal });
  }

  /**
   * Returns the groups that a rename of `rowIds` gives one new stem each, for planRename. `ageRank`
   * is the index of a group by date and then by name.
   */
  async function selectGroups(rowIds, { signal } = {}) {
    const groups = await groupWithCompanions(await fileLoader.requireFiles(rowIds), signal);
    const firstRowIds = await mapInSlices(
      scheduler,
      groups,
      ({ members }) => members[0].rowId ?? 0,
    );
    const ageRanks = await relocationRepository.getAgeRanks(firstRowIds);
    return mapInSlices(scheduler, groups, (group, index) => ({
      ...group,
      ageRank: ageRanks[index],
    }));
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
    await forEachInSlices(scheduler, items, ({ to }) => to && parseStem(getBaseName(to.path)));
    return scheduler.run(orderMoves(items), { signal: options?.signal });
  }

  /** `naming` is `{ baseName }` for one group and `{ baseName, firstNumber, order }` for several. */
  async function planRename(groups, naming, options) {
    const names = groups[0].members.map((member) => member.name);
    const stem = removeTypedExtension(naming.baseName.trim(), names);
    const baseName = parseStem(stem, getExtensions(names[0]));
    const getStem = (index) =>
      groups.length === 1
        ? baseName
        : buildNumberedStem({ ...naming, baseName }, index, groups.length);
    const renamedGroups = await mapInSlices(
      scheduler,
      sortForNumbering(groups, naming.order),
      (group, index) => ({
        ...group,
        targetDirectory: group.directory,
        targetStem: getStem(index),
      }),
    );
    const items = await planGroupRename(openDisk(), renamedGroups, options);
    return { kind: 'rename', destination: null, items };
  }

  async function planGroupTransfer(kind, groups, destination, options) {
    const disk = openDisk();
    await disk.requireEntry(destination);
    const movingGroups = await filterInSlices(
      scheduler,
      groups,
      (group) => kind === 'copy' || !isSameLocation(group.directory, group.targetDirectory),
    );
    if (movingGroups.length === 0) {
      throw new CodedError('SAME_DIRECTORY', `The files are already in path ${destination.path}`);
    }
    const transferOptions = { ...options, action: kind };
    const items = await assignTargets({ disk, files, scheduler }, movingGroups, transferOptions);
    return { kind, destination, items };
  }

  /** `kind` is move or copy. */
  async function planTransfer(kind, rowIds, destination, options = {}) {
    const groups = await groupWithCompanions(await fileLoader.requireFiles(rowIds), options.signal);
    const targetedGroups = await mapInSlices(scheduler, groups, (group) => ({
      ...group,
      targetDirectory: destination,
    }));
    return planGroupTransfer(kind, targetedGroups, destination, options);
  }

  async function planDuplicateMove(duplicates, destination, options = {}) {
    const markedFiles = await fileLoader.loadDuplicates(duplicates, { includesSidecars: false });
    const filesByRowId = await indexInSlices(scheduler, markedFiles, getRowId);
    const groups = await groupFiles(markedFiles, { ...options, getListing: openDisk().getListing });
    const targetedGroups = await mapInSlices(scheduler, groups, (group) => {
      const { destinationPath } = filesByRowId.get(group.members[0].rowId);
      return { ...group, targetDirectory: getChild(destination, destinationPath) };
    });
    const plan = await planGroupTransfer('move', targetedGroups, destination, options);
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
    planGroupTransfer,
    planDuplicateMove,
  };
}

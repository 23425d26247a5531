import { CodedError } from '@/core/errors';
import { getBaseName } from '@/core/paths';
import { filterInSlices, forEachInSlices, indexInSlices, mapInSlices } from '@/core/slices';
import { createDiskView } from '../createDiskView';
import { createListing } from '../createListing';
import { buildNumberedStem, parseStem } from '../fileNames';
import { getChild, isSameLocation, toLocation } from '../locations';
import { assignTargets, getExtensions } from './assignTargets';
import { groupFiles } from './groupFiles';

const FILE_PAGE_SIZE = 250;

const getRowId = ({ rowId }) => rowId;
const toExpected = ({ sizeBytes, mtime, hash }) => ({ sizeBytes, mtime, hash });

/**
 * Turns a request about indexed files into a plan, `{ kind, destination, items }`. Planning reads
 * the disk and changes nothing. Each method takes `{ signal, onProgress }` last.
 */
export function createFilePlanner(services) {
  const { files, scheduler, sources } = services;

  /** Without an mtime, only the hash shows an edit that keeps the size. */
  function describeFile({ rowId, sourceId, path, name, sizeBytes, providerMtime, ...file }) {
    const isHashComparable = !file.isLocationRedacted && sources.hasLocationAccess();
    const hash = providerMtime === null && isHashComparable ? file.hash : null;
    return { rowId, sourceId, path, name, expected: { sizeBytes, mtime: providerMtime, hash } };
  }

  async function loadFiles(rowIds) {
    const loadedFiles = [];
    for (let index = 0; index < rowIds.length; index += FILE_PAGE_SIZE) {
      const page = await files.getFiles(rowIds.slice(index, index + FILE_PAGE_SIZE));
      loadedFiles.push(...page.map(describeFile));
    }
    return loadedFiles;
  }

  async function requireFiles(rowIds) {
    const loadedFiles = await loadFiles(rowIds);
    if (loadedFiles.length === 0) {
      throw new CodedError('NOT_FOUND', 'None of rowIds is indexed');
    }
    return loadedFiles;
  }

  /** Returns the files of `duplicates`, each with its `kept` file. */
  async function loadDuplicates(duplicates) {
    const keptRowIds = new Set();
    await forEachInSlices(services.scheduler, duplicates, ({ kept }) => keptRowIds.add(kept.rowId));
    const keptFiles = await loadFiles([...keptRowIds]);
    const keptFilesByRowId = await indexInSlices(services.scheduler, keptFiles, getRowId);
    const duplicatesByRowId = await indexInSlices(services.scheduler, duplicates, getRowId);
    return mapInSlices(services.scheduler, await requireFiles(duplicates.map(getRowId)), (file) => {
      const { kept, destinationPath = '', ...version } = duplicatesByRowId.get(file.rowId);
      const keptFile = keptFilesByRowId.get(kept.rowId);
      return {
        ...file,
        destinationPath,
        expected: toExpected(version),
        kept: {
          rowId: kept.rowId,
          location: keptFile ? toLocation(keptFile) : null,
          expected: toExpected(kept),
        },
      };
    });
  }

  /** Returns the groups that a rename of `rowIds` gives one new stem each, for planRename. */
  async function selectGroups(rowIds, { signal } = {}) {
    const { getListing } = createDiskView(services);
    const options = { getListing, includesCompanions: true, signal };
    return groupFiles(services, await requireFiles(rowIds), options);
  }

  /** `naming` is `{ baseName }` for one group and `{ baseName, firstNumber }` for several. */
  async function planRename(groups, naming, options) {
    const baseName = parseStem(naming.baseName, getExtensions(groups[0].members[0].name));
    const renamedGroups = await mapInSlices(services.scheduler, groups, (group, index) => ({
      ...group,
      targetDirectory: group.directory,
      targetStem:
        groups.length === 1
          ? baseName
          : buildNumberedStem({ ...naming, baseName }, index, groups.length),
    }));
    const disk = createDiskView(services);
    const items = await assignTargets(services, disk, renamedGroups, {
      ...options,
      action: 'move',
    });
    await forEachInSlices(services.scheduler, items, ({ to }) => parseStem(getBaseName(to.path)));
    return { kind: 'rename', destination: null, items };
  }

  async function planGroupTransfer(kind, groups, destination, options) {
    const disk = createDiskView(services);
    await disk.requireEntry(destination);
    const movingGroups = await filterInSlices(
      services.scheduler,
      groups,
      (group) => kind === 'copy' || !isSameLocation(group.directory, group.targetDirectory),
    );
    if (movingGroups.length === 0) {
      throw new CodedError('SAME_DIRECTORY', `The files are already in path ${destination.path}`);
    }
    const items = await assignTargets(services, disk, movingGroups, { ...options, action: kind });
    return { kind, destination, items };
  }

  /** `kind` is move or copy. */
  async function planTransfer(kind, rowIds, destination, options) {
    const groups = await selectGroups(rowIds, options);
    const targetedGroups = await mapInSlices(services.scheduler, groups, (group) => ({
      ...group,
      targetDirectory: destination,
    }));
    return planGroupTransfer(kind, targetedGroups, destination, options);
  }

  async function planDuplicateMove(duplicates, destination, options = {}) {
    const markedFiles = await loadDuplicates(duplicates);
    const filesByRowId = await indexInSlices(services.scheduler, markedFiles, getRowId);
    const { getListing } = createDiskView(services);
    const groups = await groupFiles(services, markedFiles, { ...options, getListing });
    const targetedGroups = await mapInSlices(services.scheduler, groups, (group) => {
      const { destinationPath } = filesByRowId.get(group.members[0].rowId);
      return { ...group, targetDirectory: getChild(destination, destinationPath) };
    });
    const plan = await planGroupTransfer('move', targetedGroups, destination, options);
    const items = await mapInSlices(services.scheduler, plan.items, (item) => {
      const { expected, kept } = filesByRowId.get(item.rowId) ?? {};
      return { ...item, expected, kept };
    });
    return { ...plan, items };
  }

  /** The files of an unreachable source become items that fail, unless no source is reachable. */
  async function groupReachableFiles(selectedFiles, options) {
    const sourceIds = [
      ...(await indexInSlices(services.scheduler, selectedFiles, (file) => file.sourceId)).keys(),
    ];
    const outcomes = await Promise.allSettled(sourceIds.map(sources.requireReachable));
    const reachableIds = sourceIds.filter((_, index) => outcomes[index].status === 'fulfilled');
    if (reachableIds.length === 0) {
      throw outcomes[0].reason;
    }
    const disk = createDiskView(services);
    const getListing = (directory) =>
      reachableIds.includes(directory.sourceId)
        ? disk.getListing(directory)
        : scheduler.run(createListing([]));
    return groupFiles(services, selectedFiles, { ...options, getListing });
  }

  /** The duplicates of one kept file form a group, so that one changed file protects them all. */
  async function planFileDelete(selectedFiles, options) {
    const filesByRowId = await indexInSlices(services.scheduler, selectedFiles, getRowId);
    const duplicateItemsByKeptId = new Map();
    const otherItems = [];

    function addItem({ from, rowId, role, ownerNames, ...member }) {
      const { expected, kept } = filesByRowId.get(rowId) ?? member;
      const isPermanent = sources.getSource(from.sourceId).trashSupport === 'unsupported';
      const item = { action: 'delete', from, rowId, role, expected, kept, ownerNames, isPermanent };
      if (kept) {
        const duplicateItems = duplicateItemsByKeptId.get(kept.rowId) ?? [];
        duplicateItems.push({ ...item, groupIndex: kept.rowId });
        duplicateItemsByKeptId.set(kept.rowId, duplicateItems);
      } else {
        otherItems.push(item);
      }
    }

    await forEachInSlices(
      services.scheduler,
      await groupReachableFiles(selectedFiles, options),
      (group) => group.members.filter((member) => member.role !== 'sharedSidecar').forEach(addItem),
    );
    // Sidecars come after all duplicates, because each waits for its owners.
    const items = [...duplicateItemsByKeptId.values()].flat().concat(otherItems);
    return { kind: 'delete', destination: null, items };
  }

  async function planDelete(rowIds, { includesCompanions = false, signal } = {}) {
    return planFileDelete(await requireFiles(rowIds), { includesCompanions, signal });
  }

  async function planDuplicateDelete(duplicates, { signal } = {}) {
    return planFileDelete(await loadDuplicates(duplicates), { signal });
  }

  return {
    selectGroups,
    planRename,
    planTransfer,
    planDelete,
    planDuplicateMove,
    planDuplicateDelete,
  };
}

import { throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { forEachInSlices, indexInSlices, mapInSlices, scaleOptions } from '@/core/slices';
import { getChild, getParent, isSameLocation } from '@/services/fileOperations/locations';
import { findValueConflicts } from './findValueConflicts';

const DIRECTORY_REMOVAL = {
  action: 'removeDirectory',
  isDirectory: true,
  isOptional: true,
  isAuxiliary: true,
};

const getRowId = ({ rowId }) => rowId;
const toVerifiedFile = ({ rowId, sizeBytes, mtime, hash }) => ({ rowId, sizeBytes, mtime, hash });

/** An item with `kept.rowId` runs only while it is marked in the duplicate review. */
function removeMarkCondition({ kept, ...item }) {
  return kept ? { ...item, kept: { location: kept.location, expected: kept.expected } } : item;
}

/** Returns `planRemoval(pair, options)`, which plans the delete of the files that are backed up. */
export function createRemovalPlanner({ compareFiles, createDisk, fileOperations, scheduler }) {
  /** Returns the duplicates of planDuplicateDelete. A pair is deleted whole or not at all. */
  async function selectDuplicates(files, options) {
    const filesByRowId = await indexInSlices(scheduler, files, getRowId);
    const groups = await fileOperations.selectGroups(files.map(getRowId), options);
    const duplicates = [];
    await forEachInSlices(scheduler, groups, ({ members }) => {
      if (members.some((member) => member.role === 'companion')) {
        return;
      }
      const groupFiles = members.flatMap((member) => filesByRowId.get(member.rowId) ?? []);
      const companionRowIds = groupFiles.map(getRowId);
      for (const file of groupFiles) {
        duplicates.push({
          ...toVerifiedFile(file),
          kept: toVerifiedFile(file.backupFile),
          companionRowIds,
        });
      }
    });
    return duplicates;
  }

  /** Returns an item for each directory below `root` that `items` empty, children first. */
  async function planDirectoryRemovals(root, items, signal) {
    const removedIds = new Set();
    const directoriesById = new Map();
    await forEachInSlices(scheduler, items, ({ from }) => {
      removedIds.add(toFileId(from));
      for (
        let parent = getParent(from);
        !isSameLocation(parent, root);
        parent = getParent(parent)
      ) {
        directoriesById.set(toFileId(parent), parent);
      }
    });
    const disk = createDisk();
    const childrenFirst = (first, second) => second.path.length - first.path.length;
    const removals = [];
    for (const directory of [...directoriesById.values()].sort(childrenFirst)) {
      throwIfCancelled(signal);
      const names = [...(await disk.getListing(directory)).nodesByName.keys()];
      if (names.every((name) => removedIds.has(toFileId(getChild(directory, name))))) {
        removedIds.add(toFileId(directory));
        removals.push({ ...DIRECTORY_REMOVAL, from: directory });
      }
    }
    return removals;
  }

  /**
   * Resolves with `{ plan, directoryRemovals, protectedCount, conflictCount, pairedCount }`. The counts
   * are of the files that stay although they are backed up. `plan` is null when all stay.
   */
  return async function planRemoval(pair, options = {}) {
    // The delete itself hashes only photos, and checks sidecars by their size and mtime.
    const { backedUp } = await compareFiles(pair, {
      ...scaleOptions(options, 0, 0.25),
      rereadsSidecars: true,
    });
    const unprotectedFiles = backedUp.filter((file) => !file.isProtected);
    const conflictRowIds = await scheduler.run(findValueConflicts(unprotectedFiles));
    const files = unprotectedFiles.filter((file) => !conflictRowIds.has(file.rowId));
    const duplicates =
      files.length > 0 ? await selectDuplicates(files, scaleOptions(options, 0.25, 0.6)) : [];
    const counts = {
      protectedCount: backedUp.length - unprotectedFiles.length,
      conflictCount: conflictRowIds.size,
      pairedCount: files.length - duplicates.length,
    };
    if (duplicates.length === 0) {
      return { plan: null, directoryRemovals: [], ...counts };
    }
    const plan = await fileOperations.planDuplicateDelete(
      duplicates,
      scaleOptions(options, 0.6, 1),
    );
    const items = await mapInSlices(scheduler, plan.items, removeMarkCondition);
    const directoryRemovals = await planDirectoryRemovals(pair.directory, items, options.signal);
    return { plan: { ...plan, items }, directoryRemovals, ...counts };
  };
}

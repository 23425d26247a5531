import { getBaseName } from '@/core/paths';
import {
  filterInSlices,
  forEachInSlices,
  indexInSlices,
  mapInSlices,
  scaleOptions,
} from '@/core/slices';
import { getSharedStem } from '@/formats/companions';
import { getParent, rebaseLocation } from '@/services/fileOperations/locations';
import { isCountedItem } from '@/services/fileOperations/items';
import { createContentIndex } from './createContentIndex';

const getRowId = ({ rowId }) => rowId;
const getDepth = ({ directory }) => directory.path.split('/').length;

/** Of groups with equal content, the one with the most companions and sidecars is copied. */
const compareGroups = (first, second) =>
  second.members.length - first.members.length || getDepth(first) - getDepth(second);

/** Sidecars go beside the backup's own copy of their photo, which is then not copied again. */
function addSidecarTarget(group, { backupFile }) {
  const targetStem = getSharedStem(getBaseName(backupFile.path));
  return { ...group, targetDirectory: getParent(backupFile), targetStem, hasPresentPhoto: true };
}

/** Returns `planCopy(pair, options)`, which plans one copy of each content that the backup lacks. */
export function createCopyPlanner({ compareFiles, createHasher, fileOperations, scheduler }) {
  /** Files with equal bytes are one content only if their sidecars are equal too. */
  async function hashRepeatedSidecars(files, signal) {
    const countsByHash = new Map();
    await forEachInSlices(scheduler, files, ({ hash }) =>
      countsByHash.set(hash, (countsByHash.get(hash) ?? 0) + 1),
    );
    const needsHashes = (file) =>
      countsByHash.get(file.hash) > 1 && file.sidecarVersions !== null && !file.sidecarHashes;
    await createHasher()(await filterInSlices(scheduler, files, needsHashes), signal);
  }

  async function selectGroups(missing, options) {
    const filesByRowId = await indexInSlices(scheduler, missing, getRowId);
    const groups = await fileOperations.selectGroups(missing.map(getRowId), options);
    const plannedIndex = createContentIndex();
    const selection = { groups: [], hasNewPhotos: false, repeatedCount: 0 };
    await forEachInSlices(scheduler, groups.sort(compareGroups), (group) => {
      const files = group.members.flatMap((member) => filesByRowId.get(member.rowId) ?? []);
      if (files.every(plannedIndex.findCopy)) {
        selection.repeatedCount += files.length;
        return;
      }
      files.forEach(plannedIndex.addFile);
      const lacksOnlySidecars = files.every((file) => file.backupFile);
      selection.groups.push(lacksOnlySidecars ? addSidecarTarget(group, files[0]) : group);
      selection.hasNewPhotos ||= !lacksOnlySidecars;
    });
    return selection;
  }

  async function summarizeCopies(plan, groups) {
    const sizesByPath = new Map();
    await forEachInSlices(scheduler, groups, ({ members }) =>
      members.forEach(({ from, expected }) => sizesByPath.set(from.path, expected?.sizeBytes)),
    );
    const summary = { fileCount: 0, sizeBytes: 0, rowIds: [] };
    await forEachInSlices(scheduler, plan.items, (item) => {
      if (isCountedItem(item) && !item.isPresent) {
        summary.fileCount += 1;
        summary.sizeBytes += sizesByPath.get(item.from.path) ?? 0;
        summary.rowIds.push(...(item.rowId ? [item.rowId] : []));
      }
    });
    return summary;
  }

  /**
   * Resolves with null when nothing is missing. Otherwise the result has the `plan`, the
   * `fileCount`, `sizeBytes` and `rowIds` that it copies, the `repeatedCount` of the files that it
   * leaves out as copies of those, and `hasNewPhotos`, which is false when only sidecars are missing.
   * planFiling makes another plan from its `groups`.
   */
  return async function planCopy(pair, options = {}) {
    const { missing } = await compareFiles(pair, scaleOptions(options, 0, 0.25));
    if (missing.length === 0) {
      return null;
    }
    await hashRepeatedSidecars(missing, options.signal);
    const selection = await selectGroups(missing, scaleOptions(options, 0.25, 0.7));
    const groups = await mapInSlices(scheduler, selection.groups, (group) => ({
      targetDirectory: rebaseLocation(group.directory, pair.directory, pair.backup),
      ...group,
    }));
    const plan = await fileOperations.planGroupTransfer(
      'copy',
      groups,
      pair.backup,
      scaleOptions(options, 0.7, 1),
    );
    return { plan, ...selection, ...(await summarizeCopies(plan, groups)) };
  };
}

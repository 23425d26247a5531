import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachInSlices, mapInSlices } from '@/core/slices';
import { isTrashPath } from '@/core/trashPaths';
import { getSharedStem } from '@/formats/companions';
import { buildCopyRemoval } from '../items';
import { getParent, isSameLocation } from '../locations';
import { assignTargets } from './assignTargets';
import { findTargetDirectory } from './targetDirectories';

/** A group of which a part has already arrived keeps the names that it had in that run. */
function applyPreviousTargets(group, previousTargetsById) {
  const members = group.members.map((member) => ({
    ...member,
    previousTarget: previousTargetsById.get(toFileId(member.from)),
  }));
  const { previousTarget } = members.find((member) => member.previousTarget) ?? {};
  const targetStem = previousTarget && getSharedStem(getBaseName(previousTarget.path));
  return { ...group, members, targetStem };
}

/** Returns `planTreeItems`, which moves or copies a directory file by file. */
export function createTreePlanner({ files, groupBranch, scheduler }) {
  /** Returns the items that make each directory of the tree and copy each of its files. */
  async function planTreeCopy(disk, { from, to }, { previousTargetsById, ...options }) {
    const targetsByDirectoryId = new Map();
    const directoryItems = [];
    const groups = [];
    for (const branch of await disk.listTree(from, options.signal)) {
      const { directory } = branch;
      // A copy of a source's root leaves out that source's trash.
      if (isTrashPath(directory.path) && !isTrashPath(from.path)) {
        continue;
      }
      const targetParent = targetsByDirectoryId.get(toFileId(getParent(directory)));
      const targetDirectory = isSameLocation(directory, from)
        ? to
        : await findTargetDirectory(disk, targetParent, getBaseName(directory.path));
      targetsByDirectoryId.set(toFileId(directory), targetDirectory);
      const isIndexed = (await files.findDirectory(directory.sourceId, directory.path)) !== null;
      const item = { action: 'makeDirectory', from: directory, to: targetDirectory };
      directoryItems.push({ ...item, isDirectory: true, isIndexed });
      await forEachInSlices(scheduler, await groupBranch(branch), (group) => {
        const continuedGroup =
          previousTargetsById && applyPreviousTargets(group, previousTargetsById);
        groups.push({ ...(continuedGroup ?? group), targetDirectory });
      });
    }
    const copyOptions = { ...options, action: 'copy' };
    const copyItems = await assignTargets({ disk, files, scheduler }, groups, copyOptions);
    return { directoryItems, copyItems };
  }

  /**
   * `kind` is move or copy. What the target directory already holds is kept, and identical files
   * are not copied again. A move to another source removes no original until every copy has been
   * verified. `options` are those of assignTargets, and `previousTargetsById` for a Retry.
   */
  return async function planTreeItems(disk, kind, directory, options = {}) {
    const { directoryItems, copyItems } = await planTreeCopy(disk, directory, options);
    if (kind === 'copy') {
      return directoryItems.concat(copyItems);
    }
    const isWithinSource = directory.from.sourceId === directory.to.sourceId;
    const fileItems = await mapInSlices(scheduler, copyItems, (item) =>
      isWithinSource && !item.isPresent ? { ...item, action: 'move' } : item,
    );
    const originalRemovals = await mapInSlices(
      scheduler,
      fileItems.filter((item) => item.action === 'copy'),
      (item) => ({ ...buildCopyRemoval(item), isCleanup: true }),
    );
    const directoryRemovals = directoryItems
      .map((item) => ({ ...item, action: 'removeDirectory', isCleanup: true }))
      .reverse();
    return directoryItems.concat(fileItems, originalRemovals, directoryRemovals);
  };
}

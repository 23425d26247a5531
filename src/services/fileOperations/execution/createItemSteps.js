import { getBaseName } from '@/core/paths';
import { foldText } from '@/core/text';
import { isSidecarName } from '@/formats/companions';
import { getParent, getSibling, isSameLocation } from '../locations';
import { createItemError } from './createItemChecks';
import { getStagedCopyName, getStagedOriginalName } from './stagingNames';

/**
 * The writes of each action. A step that fails leaves the disk as it is; settleItem then finishes
 * or reverses the item, exactly as after a kill.
 */
export function createItemSteps({ sources }, { operationId, disk, checks }) {
  const immovableSourceIds = new Set();

  const stageOriginal = (item) =>
    disk.renameEntry(item.from, getStagedOriginalName(operationId, item));

  /** Android zeroes GPS in both the copy and the hash of the original, so the two would match. */
  function assertLocationAccess(item) {
    if (!sources.hasLocationAccess() && !isSidecarName(item.from.path)) {
      throw createItemError('LOCATION_ACCESS_REQUIRED', item);
    }
  }

  /** Providers expose no inode. A kept file that vanishes with this rename is the same file. */
  async function assertDistinctFiles(item) {
    const staged = await stageOriginal(item);
    const isDistinct = await checks.canOpenKeptFile(item);
    item.from = await disk.renameEntry(staged, getBaseName(item.from.path));
    if (!isDistinct) {
      throw createItemError('SAME_FILE', item);
    }
  }

  /** The target name never holds a partial or unverified file. */
  async function copyVerified(item) {
    assertLocationAccess(item);
    if (await checks.isCopyPresent(item)) {
      return;
    }
    await disk.ensureDirectory(getParent(item.to));
    const stagedName = getStagedCopyName(operationId, item);
    const staged = await disk.copyFile(item.from, getSibling(item.to, stagedName));
    if (!(await disk.hasSameContent(staged, item.from))) {
      await disk.deleteEntry(staged);
      throw createItemError('COPY_MISMATCH', item);
    }
    item.to = await disk.renameEntry(staged, getBaseName(item.to.path));
  }

  async function moveByCopying(item) {
    await copyVerified(item);
    // This reads neither file again unless it has changed since it was hashed.
    if (!(await disk.hasSameContent(item.to, item.from))) {
      throw createItemError('COPY_MISMATCH', item);
    }
    await disk.deleteEntry(item.from);
  }

  /** A case-insensitive volume sees a change of letter case alone as a collision. */
  async function renameInPlace(item) {
    const isCaseChange = foldText(item.from.path) === foldText(item.to.path);
    const location = isCaseChange ? await stageOriginal(item) : item.from;
    item.to = await disk.renameEntry(location, getBaseName(item.to.path));
  }

  /** Returns false when the provider cannot move. The old name may be taken at the target. */
  async function moveWithinSource(item) {
    const [oldName, newName] = [getBaseName(item.from.path), getBaseName(item.to.path)];
    await disk.ensureDirectory(getParent(item.to));
    const location = oldName === newName ? item.from : await stageOriginal(item);
    let moved;
    try {
      moved = await disk.moveEntry(location, getParent(item.to));
    } catch (error) {
      if (error.code !== 'MOVE_UNSUPPORTED' || item.isDirectory) {
        throw error;
      }
      item.from = oldName === newName ? location : await disk.renameEntry(location, oldName);
      immovableSourceIds.add(item.from.sourceId);
      return false;
    }
    item.to = oldName === newName ? moved : await disk.renameEntry(moved, newName);
    return true;
  }

  async function moveEntry(item) {
    const { from, to, hasCopy } = item;
    if (isSameLocation(getParent(from), getParent(to))) {
      await renameInPlace(item);
      return;
    }
    const canMove =
      from.sourceId === to.sourceId && !hasCopy && !immovableSourceIds.has(from.sourceId);
    if (!canMove || !(await moveWithinSource(item))) {
      await moveByCopying(item);
    }
  }

  async function deleteEntry(item) {
    if (item.kept?.isCopy) {
      assertLocationAccess(item);
    }
    await (item.isPermanent ? disk.deleteEntry(item.from) : disk.trashEntry(item.from));
  }

  /** deleteEntry is recursive, so the provider is asked again for files that arrived meanwhile. */
  async function removeEmptyDirectory(item) {
    const { uri } = await disk.requireEntry(item.from);
    if ((await sources.listDirectory(uri)).length > 0) {
      throw createItemError('DIRECTORY_NOT_EMPTY', item);
    }
    await disk.deleteEntry(item.from);
  }

  const stepsByAction = {
    move: moveEntry,
    copy: copyVerified,
    delete: deleteEntry,
    makeDirectory: (item) => disk.ensureDirectory(item.to),
    removeDirectory: removeEmptyDirectory,
  };

  /** Sets `item.from` and `item.to` to the names that the provider chose. */
  return async function performItem(item) {
    if (item.kept) {
      await assertDistinctFiles(item);
    }
    await stepsByAction[item.action](item);
  };
}

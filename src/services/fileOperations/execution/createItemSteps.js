import { Mutex } from 'async-mutex';
import { getBaseName } from '@/core/paths';
import { foldText } from '@/core/text';
import { isSidecarName } from '@/formats/companions';
import { createItemError } from '../items';
import { getParent, getSibling, isSameLocation } from '../locations';
import { writeSidecar } from './sidecarWrites';
import { getStagedCopyName, getStagedOriginalName } from './stagingNames';

/**
 * The writes of each action. A step that fails leaves the disk as it is; settleItem then finishes
 * or reverses the item, exactly as after a kill. A move or copy resolves with its target, whose
 * name the provider may have changed.
 */
export function createItemSteps({ checks, disk, operationId, sources }) {
  const immovableSourceIds = new Set();
  const copyMutex = new Mutex();

  const stageOriginal = (item) =>
    disk.renameEntry(item.from, getStagedOriginalName(operationId, item));

  /** If the provider chooses another name, the item fails and its error has the new `from`. */
  async function unstageOriginal(item, staged) {
    const from = await disk.renameEntry(staged, getBaseName(item.from.path));
    if (!isSameLocation(from, item.from)) {
      throw createItemError('FILE_CHANGED', item, { from });
    }
  }

  /** Android zeroes GPS in both the copy and the hash of the original, so the two would match. */
  function assertLocationAccess(item) {
    if (!sources.hasLocationAccess() && !isSidecarName(item.from.path)) {
      throw createItemError('LOCATION_ACCESS_REQUIRED', item);
    }
  }

  /** Providers expose no inode. A kept file that vanishes with this rename is the same file. */
  async function assertKeptFileStays(item) {
    const staged = await stageOriginal(item);
    const errorCode = await checks.probeKeptFile(item);
    await unstageOriginal(item, staged);
    if (errorCode) {
      throw createItemError(errorCode, item);
    }
  }

  /** The target name never holds a partial or unverified file. */
  async function copyVerified(item) {
    assertLocationAccess(item);
    if (await checks.isCopyPresent(item)) {
      return item.to;
    }
    await disk.ensureDirectory(getParent(item.to));
    const stagedName = getStagedCopyName(operationId, item);
    const staged = await disk.copyFile(item.from, getSibling(item.to, stagedName));
    if (!(await disk.hasSameContent(staged, item.from))) {
      await disk.deleteEntry(staged);
      throw createItemError('COPY_MISMATCH', item);
    }
    return disk.renameEntry(staged, getBaseName(item.to.path));
  }

  async function copyAndDelete(item) {
    const target = await copyVerified(item);
    // This reads neither file again unless it has changed since it was hashed.
    if (!(await disk.hasSameContent(target, item.from))) {
      throw createItemError('COPY_MISMATCH', item);
    }
    await disk.deleteEntry(item.from);
    return target;
  }

  /** One file at a time, so that the trash needs free space only for the largest file. */
  const moveByCopying = (item) => copyMutex.runExclusive(() => copyAndDelete(item));

  /** A case-insensitive volume sees a change of letter case alone as a collision. */
  async function renameInPlace(item) {
    const isCaseChange = foldText(item.from.path) === foldText(item.to.path);
    const location = isCaseChange ? await stageOriginal(item) : item.from;
    return disk.renameEntry(location, getBaseName(item.to.path));
  }

  /** A file that also changes its name moves under the staged one: the old one may be taken. */
  async function moveWithinSource(item) {
    const newName = getBaseName(item.to.path);
    const isRenamed = newName !== getBaseName(item.from.path);
    await disk.ensureDirectory(getParent(item.to));
    const location = isRenamed ? await stageOriginal(item) : item.from;
    let moved;
    try {
      moved = await disk.moveEntry(location, getParent(item.to));
    } catch (error) {
      if (error.code !== 'MOVE_UNSUPPORTED' || item.isDirectory) {
        throw error;
      }
      immovableSourceIds.add(item.from.sourceId);
      if (isRenamed) {
        await unstageOriginal(item, location);
      }
      return moveByCopying(item);
    }
    return isRenamed ? disk.renameEntry(moved, newName) : moved;
  }

  function moveEntry(item) {
    const { from, to, hasCopy, isDirectory } = item;
    if (isSameLocation(getParent(from), getParent(to))) {
      return renameInPlace(item);
    }
    const isImmovable = !isDirectory && immovableSourceIds.has(from.sourceId);
    const needsCopy = from.sourceId !== to.sourceId || hasCopy || isImmovable;
    return needsCopy ? moveByCopying(item) : moveWithinSource(item);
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
    write: (item) => writeSidecar({ disk, operationId }, item),
    makeDirectory: (item) => disk.ensureDirectory(item.to),
    removeDirectory: removeEmptyDirectory,
  };

  /** Resolves with the `to` of the item after its writes. */
  return async function performItem(item) {
    if (item.kept) {
      await checks.checkVersion(item);
      await assertKeptFileStays(item);
    }
    return (await stepsByAction[item.action](item)) ?? item.to;
  };
}

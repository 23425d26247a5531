import { CodedError } from '@/core/errors';
import { getBaseName } from '@/core/paths';
import { buildCopyRollback, isFinishedItem, requeueItem } from '../items';
import { getParent, isSameLocation } from '../locations';
import { findFreeLocation } from '../planning/findFreeLocation';
import { planFileRetry } from './planFileRetry';
import { planFileUndo } from './planFileUndo';
import { planRollback } from './planRollback';
import { planTreeRetry } from './planTreeRetry';

const isDirectoryMove = (item) => item.action === 'move' && item.isDirectory;

/** Plans the Retry and the Undo of a stored operation, from what the disk holds now. */
export function createHistoryPlanner({
  files,
  followOperation,
  groupFiles,
  openDisk,
  planGroupRename,
  planRelocation,
  planTreeItems,
  scheduler,
}) {
  /** Returns `operation`, its `items` and a `disk`, with the paths that they have now. */
  async function readOperation(storedOperation, signal) {
    const { items, mapping } = await followOperation(openDisk(), storedOperation, signal);
    const { directory, destination } = storedOperation;
    const operation = {
      ...storedOperation,
      destination: destination && mapping.followDirectory(destination),
      directory: directory && {
        ...directory,
        from: mapping.followDirectory(directory.from),
        to: mapping.followDirectory(directory.to),
      },
    };
    return { operation, items, mapping, disk: openDisk() };
  }

  /** The directory has not moved, so it takes the first free name again. */
  async function planDirectoryRetry(disk, { kind, directory: { from, to } }, options) {
    const target = { directory: getParent(to), stem: getBaseName(to.path), from };
    const { location, isConflict } = await findFreeLocation(disk, target);
    await disk.requireEntry(from);
    return planRelocation(kind, { from, to: location, isConflict }, options);
  }

  /** Returns a plan whose items replace those of a rename, move or copy. Some are finished. */
  async function planRetry(storedOperation, options) {
    const { operation, items, disk } = await readOperation(storedOperation, options.signal);
    const { kind, destination, directory } = operation;
    if (directory && items.some(isDirectoryMove)) {
      return planDirectoryRetry(disk, operation, options);
    }
    const dependencies = { disk, files, groupFiles, planGroupRename, planTreeItems, scheduler };
    const nextItems = await (directory
      ? planTreeRetry(dependencies, { kind, directory, items }, options)
      : planFileRetry(dependencies, { operation, items }, options));
    return { kind, destination, directory, items: nextItems };
  }

  /** Returns `items` with each directory that its provider cannot move replaced by its files. */
  async function planFileByFile(items, options) {
    const disk = openDisk();
    const itemLists = [];
    for (const item of items) {
      if (isDirectoryMove(item) && item.errorCode === 'MOVE_UNSUPPORTED') {
        itemLists.push(await planTreeItems(disk, 'move', item, options));
      } else {
        itemLists.push([item.state === 'cancelled' ? requeueItem(item) : item]);
      }
    }
    return itemLists.flat();
  }

  /** Takes the whole directory back, with whatever was added to it since. */
  async function planDirectoryUndo({ kind, directory }, { disk, mapping }, options) {
    const [from, to] = [directory.from, directory.to].map(mapping.followParent);
    if (
      mapping.isDeleted(directory.to) ||
      !isSameLocation(mapping.followDirectory(directory.to), to)
    ) {
      throw new CodedError('FILE_CHANGED', `Path ${to.path} was moved or deleted later`);
    }
    if (await disk.hasEntry(from)) {
      throw new CodedError('ALREADY_EXISTS', `Path ${from.path} has been taken`);
    }
    return planRelocation(kind, { from: to, to: from }, options);
  }

  /** Returns the removals of the copies that moves left beside an original that stayed. */
  async function planCopyRemovals(disk, items) {
    const removals = [];
    for (const { from, to } of items.filter((item) => item.hasCopy && !isFinishedItem(item))) {
      if (await disk.hasEntry(to)) {
        removals.push(buildCopyRollback({ copy: to, original: from }));
      }
    }
    return removals;
  }

  /** Returns the plan that reverses a rename, move or copy, as far as it got. */
  async function planUndo(storedOperation, options) {
    const { operation, items, mapping, disk } = await readOperation(
      storedOperation,
      options.signal,
    );
    const { kind, state, directory, firstItem, sourceIds } = operation;
    if (directory && state === 'done' && kind !== 'copy' && !directory.isMerge) {
      return planDirectoryUndo(storedOperation, { disk, mapping }, options);
    }
    const copyRemovals = await planCopyRemovals(disk, items);
    const dependencies = { disk, files, groupFiles, scheduler };
    const undoItems = directory
      ? copyRemovals.concat(await planRollback(dependencies, { operation, items }, options.signal))
      : await planFileUndo(dependencies, { operation, items, copyRemovals }, options.signal);
    return { kind, destination: null, firstItem, sourceIds, items: undoItems };
  }

  return { planRetry, planFileByFile, planUndo };
}

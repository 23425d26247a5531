import { toFileId } from '@/core/fileIdentity';
import { forEachBatch } from '@/core/slices';
import { buildCopyRollback, isFinishedItem, isTransferItem } from '../items';
import { createOriginalFinder } from './createOriginalFinder';
import { indexRemovedOriginals } from './planTreeRetry';

const ITEMS_PER_SLICE = 200;

const childrenFirst = (first, second) => second.from.path.length - first.from.path.length;

function buildDirectoryRemoval(directory) {
  const flags = { isDirectory: true, isOptional: true, isAuxiliary: true };
  return { action: 'removeDirectory', from: directory, ...flags };
}

/**
 * Returns the items that remove, where they are empty, the directories of `makeDirectoryItems`. An
 * item that failed is included, because the transfer of a file then makes its directory.
 */
export async function buildDirectoryRemovals(disk, makeDirectoryItems) {
  const removals = [];
  for (const { to } of makeDirectoryItems) {
    if (await disk.hasEntry(to)) {
      removals.push(buildDirectoryRemoval(to));
    }
  }
  return removals.sort(childrenFirst);
}

/**
 * Returns the items that reverse a copy, a merge or an unfinished directory move, item by item.
 * What the destination held before stays. A copy is deleted only while its original is identical,
 * and a directory that the operation made only when it is empty again.
 */
export async function planRollback({ disk, files, scheduler }, { operation, items }, signal) {
  const isMove = operation.kind === 'move';
  const removedOriginals = await indexRemovedOriginals(scheduler, items);
  const findMovedOriginal = createOriginalFinder(
    { disk, files, scheduler },
    operation.directory?.from,
  );
  const [directoryItems, fileItems, directoryRemovals] = [[], [], []];
  const reversedCopyIds = new Set();
  const returnedIds = new Set();

  /** An indexed file may have been edited since. Any other must look as the operation left it. */
  async function buildReturn(action, { from, to, rowId, targetVersion, targetOwnerNames }) {
    returnedIds.add(toFileId(from));
    const file = await files.findFile(to.sourceId, to.path);
    const isReplaced = file !== null && action === 'move' && file.rowId !== rowId;
    const expected =
      isReplaced && !removedOriginals.has(toFileId(from)) ? targetVersion : undefined;
    return { action, from: to, to: from, rowId: file?.rowId, expected, targetOwnerNames };
  }

  /** Returns null when nothing has to be done for the file. */
  async function reverseTransfer(item) {
    const hasLeftOrigin = item.action === 'move' || removedOriginals.has(toFileId(item.from));
    if (hasLeftOrigin) {
      return buildReturn(item.state === 'skipped' ? 'copy' : 'move', item);
    }
    // After a failure, two items with identical files can both be done with one copy.
    const copyId = toFileId(item.to);
    if (
      item.state === 'skipped' ||
      reversedCopyIds.has(copyId) ||
      !(await disk.hasEntry(item.to))
    ) {
      return null;
    }
    reversedCopyIds.add(copyId);
    const original = (await findMovedOriginal(item)) ?? item.from;
    // A sidecar that several photos shared has a copy for each, of which only one goes back.
    const hasOriginal = returnedIds.has(toFileId(original)) || (await disk.hasEntry(original));
    return isMove && !hasOriginal
      ? buildReturn('move', item)
      : buildCopyRollback({ copy: item.to, original });
  }

  async function reverseDirectory({ action, from, to }) {
    if (!(await disk.hasEntry(to))) {
      return;
    }
    if (action === 'removeDirectory') {
      const isIndexed = (await files.findDirectory(to.sourceId, to.path)) !== null;
      directoryItems.push({
        action: 'makeDirectory',
        from: to,
        to: from,
        isDirectory: true,
        isIndexed,
      });
    } else {
      directoryRemovals.push({ ...buildDirectoryRemoval(to), to: isMove ? from : undefined });
    }
  }

  async function reverseItem(item) {
    if (item.isDirectory) {
      await (item.state === 'done' && reverseDirectory(item));
    } else if (isTransferItem(item) && isFinishedItem(item)) {
      const reversal = await reverseTransfer(item);
      fileItems.push(...(reversal ? [{ ...reversal, groupIndex: item.groupIndex }] : []));
    } else if (item.kept?.isOriginal && !isFinishedItem(item) && (await disk.hasEntry(item.from))) {
      fileItems.push(buildCopyRollback({ copy: item.from, original: item.kept.location }));
    }
  }

  await forEachBatch(items, { batchSize: ITEMS_PER_SLICE, scheduler, signal }, async (batch) => {
    for (const item of batch) {
      await reverseItem(item);
    }
  });
  return directoryItems.reverse().concat(fileItems, directoryRemovals.sort(childrenFirst));
}

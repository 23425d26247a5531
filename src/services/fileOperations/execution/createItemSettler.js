import { getBaseName, splitFileName } from '@/core/paths';
import { toSizeAndMtime } from '../createDiskView';
import { changeItemState, getFailure, hasFailed, isTransferItem } from '../items';
import { getParent, getSibling } from '../locations';
import { findFreeLocation } from '../planning/findFreeLocation';
import { isSidecarWritten, removeReplacedSidecar } from './sidecarWrites';
import { getStagedCopyName, listStagedOriginalNames } from './stagingNames';

/** Returns `item` in state done. Undo recognizes its file by `targetVersion`. */
export async function completeItem(disk, item) {
  const targetVersion = isTransferItem(item)
    ? toSizeAndMtime(await disk.requireEntry(item.to))
    : undefined;
  return changeItemState(item, 'done', { targetVersion, content: undefined });
}

async function isOriginalPresent(disk, { from, hasUnicodeVariant }) {
  const entry = await disk.findEntry(from);
  return entry !== null && (!hasUnicodeVariant || entry.name === getBaseName(from.path));
}

/** Returns `done`, `copied` (a move whose original is still there) or `notDone`. */
async function readOutcome(disk, item) {
  const { action, from, to } = item;
  if (action === 'write') {
    return (await isSidecarWritten(disk, item)) ? 'done' : 'notDone';
  }
  if (action === 'makeDirectory') {
    return (await disk.findEntry(to))?.isDirectory ? 'done' : 'notDone';
  }
  const hasOriginal = await isOriginalPresent(disk, item);
  if (action === 'delete' || action === 'removeDirectory') {
    return hasOriginal ? 'notDone' : 'done';
  }
  if ((await disk.findEntry(to)) === null) {
    return 'notDone';
  }
  if (!hasOriginal) {
    return 'done';
  }
  // The target name was free when the item started, but another app may have taken it.
  if (!(await disk.hasSameContent(from, to))) {
    return 'notDone';
  }
  return action === 'copy' ? 'done' : 'copied';
}

/**
 * Returns `settleItem(item)`, which brings a started item to a consistent state, judging by the
 * disk alone. It resolves with `{ item, changes }`: the item in its new state, and the items that
 * the index has to follow. It deletes nothing but a staged copy or a replaced sidecar, and is safe to repeat. `disk` must
 * have been created after the item's last write.
 */
export function createItemSettler({ disk, operationId, sources, tryStep }) {
  /** Gives a staged original beside `location` that name, or a free one. Returns where it is. */
  async function restoreOriginal(item, location) {
    for (const stagedName of listStagedOriginalNames(operationId, item)) {
      const staged = getSibling(location, stagedName);
      if (await disk.findEntry(staged)) {
        const nameParts = splitFileName(getBaseName(location.path));
        const free = await findFreeLocation(disk, { directory: getParent(location), ...nameParts });
        return disk.renameEntry(staged, getBaseName(free.location.path));
      }
    }
    return location;
  }

  async function cleanTarget(item) {
    const stagedCopy = getSibling(item.to, getStagedCopyName(operationId, item));
    if (await disk.findEntry(stagedCopy)) {
      await disk.deleteEntry(stagedCopy);
    }
    if (item.action !== 'write') {
      return restoreOriginal(item, item.to);
    }
    await removeReplacedSidecar({ disk, operationId }, item);
    await restoreOriginal(item, item.to);
    return item.to;
  }

  /** A write never renames the photo at its `from`. */
  const cleanOrigin = async (item) =>
    item.action === 'write' ? item.from : restoreOriginal(item, item.from);

  async function applyOutcome(item, plannedFrom) {
    const outcome = await readOutcome(disk, item);
    if (outcome === 'done') {
      const doneItem = await completeItem(disk, item);
      return { item: doneItem, changes: [doneItem] };
    }
    const state = hasFailed(item) ? 'failed' : 'queued';
    if (outcome === 'copied') {
      return {
        item: changeItemState(item, state, { ...getFailure(item), hasCopy: true }),
        changes: [{ ...item, action: 'copy', kept: undefined }],
      };
    }
    // A rename and its reversal can give a file another URI.
    const { from, rowId, version, ownerNames: targetOwnerNames } = item;
    const change = {
      action: 'move',
      from: plannedFrom,
      to: from,
      rowId,
      version,
      targetOwnerNames,
    };
    const isPresent = !item.isDirectory && (await disk.findEntry(from)) !== null;
    return {
      item: changeItemState(item, state, getFailure(item)),
      changes: isPresent ? [change] : [],
    };
  }

  /** A removed source never returns, so an item that only waits for such a source has failed. */
  function postponeItem(item, failures) {
    const isFinal = failures.every(
      ({ errorSourceId }) => errorSourceId !== undefined && !sources.getSource(errorSourceId),
    );
    const failure = hasFailed(item) ? getFailure(item) : failures[0];
    return { item: changeItemState(item, isFinal ? 'failed' : 'started', failure), changes: [] };
  }

  /** Each source is cleaned separately, so that an unreachable one does not delay the other. */
  return async function settleItem(startedItem) {
    const { from, to } = startedItem;
    const origin = await tryStep({ from }, () => cleanOrigin(startedItem));
    const target = to ? await tryStep({ to }, () => cleanTarget(startedItem)) : {};
    const item = { ...startedItem, from: origin.result ?? from, to: target.result ?? to };
    const failures = [origin.failure, target.failure].filter(Boolean);
    if (failures.length > 0) {
      return postponeItem(item, failures);
    }
    const { result, failure } = await tryStep({ from, to }, () => applyOutcome(item, from));
    return result ?? postponeItem(item, [failure]);
  };
}

import { getBaseName, splitFileName } from '@/core/paths';
import { toVersion } from '../createDiskView';
import { getParent, getSibling } from '../locations';
import { findFreeLocation } from '../planning/assignTargets';
import { createSourceGuard } from './createSourceGuard';
import { getStagedCopyName, getStagedOriginalName } from './stagingNames';

/** Returns the fields of an item that is done. Undo recognizes its file by `targetVersion`. */
export async function describeDoneItem(disk, { action, to }) {
  const targetVersion = action === 'move' ? toVersion(await disk.requireEntry(to)) : undefined;
  return { state: 'done', errorCode: null, targetVersion };
}

/** Returns `done`, `copied` (a move whose original is still there) or `rolledBack`. */
async function getOutcome(disk, item) {
  if (item.action === 'makeDirectory') {
    return (await disk.findEntry(item.to))?.isDirectory ? 'done' : 'rolledBack';
  }
  const original = await disk.findEntry(item.from);
  if (item.action === 'delete' || item.action === 'removeDirectory') {
    return original ? 'rolledBack' : 'done';
  }
  if (!(await disk.findEntry(item.to))) {
    return 'rolledBack';
  }
  if (!original) {
    return 'done';
  }
  // The target name was free when the item started, but another app may have taken it.
  if (!(await disk.hasSameContent(item.from, item.to))) {
    return 'rolledBack';
  }
  return item.action === 'copy' ? 'done' : 'copied';
}

/**
 * Returns `settleItem(item)`, which brings a started item to a consistent state, judging by the
 * disk alone, and resolves with the changes that the index has to follow. It deletes nothing but a
 * staged copy, and is safe to repeat. `disk` must have been created after the item's last write.
 */
export function createItemSettler(services, { operationId, disk, stalledWrites }) {
  const attempt = createSourceGuard(services, stalledWrites);

  /** Gives a staged original beside `location` that name, or a free one. Returns where it is. */
  async function restoreOriginal(item, location) {
    const staged = getSibling(location, getStagedOriginalName(operationId, item));
    if (!(await disk.findEntry(staged))) {
      return location;
    }
    const nameParts = splitFileName(getBaseName(location.path));
    const free = await findFreeLocation(disk, { directory: getParent(location), ...nameParts });
    return disk.renameEntry(staged, getBaseName(free.location.path));
  }

  async function cleanOrigin(item) {
    item.from = await restoreOriginal(item, item.from);
  }

  async function cleanTarget(item) {
    item.to = await restoreOriginal(item, item.to);
    const stagedCopy = getSibling(item.to, getStagedCopyName(operationId, item));
    if (await disk.findEntry(stagedCopy)) {
      await disk.deleteEntry(stagedCopy);
    }
  }

  async function applyOutcome(item, plannedFrom) {
    const outcome = await getOutcome(disk, item);
    if (outcome === 'done') {
      return [Object.assign(item, await describeDoneItem(disk, item))];
    }
    const isPresent = !item.isDirectory && (await disk.findEntry(item.from)) !== null;
    item.state = item.errorCode === null ? 'queued' : 'failed';
    if (outcome === 'copied') {
      item.hasCopy = true;
      return [{ ...item, action: 'copy', kept: undefined }];
    }
    // A rename and its reversal can give a file another URI.
    const { rowId, version } = item;
    return isPresent ? [{ action: 'move', from: plannedFrom, to: item.from, rowId, version }] : [];
  }

  /** An item stays `started` while a source is away, but the other source is cleaned at once. */
  return async function settleItem(item) {
    const { from, to } = item;
    const originCode = await attempt({ from }, () => cleanOrigin(item));
    const targetCode = to ? await attempt({ to }, () => cleanTarget(item)) : null;
    let changes = [];
    const errorCode =
      originCode ??
      targetCode ??
      (await attempt({ from, to }, async () => (changes = await applyOutcome(item, from))));
    if (errorCode !== null) {
      item.errorCode ??= errorCode;
      // A removed source never returns, so only the other one is worth waiting for.
      const isRemoved = (location) => !services.sources.getSource(location.sourceId);
      const isOriginFinal = originCode === null || isRemoved(from);
      const isTargetFinal = targetCode === null || isRemoved(to);
      if (isOriginFinal && isTargetFinal && [from, to ?? from].some(isRemoved)) {
        item.state = 'failed';
      }
    }
    return changes;
  };
}

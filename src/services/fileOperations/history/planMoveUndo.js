import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { filterInSlices, forEachBatch, forEachInSlices, mapInSlices } from '@/core/slices';
import { getRenamedSidecarName, isSidecarName } from '@/formats/companions';
import { buildCopyRollback, isFinishedItem, isTransferItem } from '../items';
import { getSibling, isSameLocation } from '../locations';
import { orderMoves } from '../planning/orderMoves';

const GROUPS_PER_SLICE = 100;
/** FAT volumes round an mtime to two seconds. */
const MTIME_TOLERANCE_MS = 2000;

/** Returns the finished transfers by the id of their target. Two moves of one file become one. */
async function indexTransfers(scheduler, items) {
  const transfersByTargetId = new Map();
  await forEachInSlices(scheduler, items, (item) => {
    const isRepeatedCopy = item.state === 'skipped' && transfersByTargetId.has(toFileId(item.to));
    if (!isFinishedItem(item) || !isTransferItem(item) || isRepeatedCopy) {
      return;
    }
    const earlier = item.action === 'move' && transfersByTargetId.get(toFileId(item.from));
    if (earlier) {
      transfersByTargetId.delete(toFileId(item.from));
    }
    transfersByTargetId.set(toFileId(item.to), { ...item, from: (earlier || item).from });
  });
  return transfersByTargetId;
}

/**
 * Returns the items that reverse a rename or move of files, as far as it got. Sidecars are read
 * from the disk again, because other apps create and delete them. `restoredIds` are the ids of the
 * originals that earlier items of the Undo bring back.
 */
export async function planMoveUndo(dependencies, history, signal) {
  const { operation, items, restoredIds } = history;
  const { disk, getListing, groupFiles, scheduler } = dependencies;
  const transfersByTargetId = await indexTransfers(scheduler, items);
  const findTransfer = (location) => transfersByTargetId.get(toFileId(location));
  const restoredSidecarIds = new Set(restoredIds);
  const removalsByCopyId = new Map();

  /** An edited file keeps its row. With another row, it must look as the operation left it. */
  function reversePhoto({ from, rowId, expected }) {
    const transfer = findTransfer(from);
    const isSameRow = rowId !== null && rowId === transfer.rowId;
    const expectedVersion = isSameRow ? expected : transfer.targetVersion;
    return { action: 'move', from, to: transfer.from, rowId, expected: expectedVersion };
  }

  /** A sidecar that the operation did not bring follows its photo only if it was written since. */
  function reverseOtherSidecar({ from, name, role, expected: { mtime } }, [owner]) {
    const wasThereBefore = mtime !== null && mtime < operation.createdAt - MTIME_TOLERANCE_MS;
    if (role === 'sharedSidecar' || wasThereBefore) {
      return null;
    }
    const [ownerName, newOwnerName] = [owner.from, owner.to].map(({ path }) => getBaseName(path));
    const to = getSibling(owner.to, getRenamedSidecarName(name, ownerName, newOwnerName));
    return { action: 'move', from, to };
  }

  /** Returns null for a sidecar that stays, or that is only removed at the end. */
  async function reverseOwnSidecar({ from, role, isUnused, ownerNames }, transfer) {
    const original = transfer.from;
    const isShared = role === 'sharedSidecar';
    const mustStay = transfer.state === 'skipped' || (isShared && !isUnused);
    const hasOriginal =
      restoredSidecarIds.has(toFileId(original)) ||
      (transfer.action === 'copy' && (await disk.hasEntry(original)));
    restoredSidecarIds.add(toFileId(original));
    if (!mustStay && !isShared && !hasOriginal) {
      return { action: 'move', from, to: original };
    }
    if (!mustStay) {
      const removal = buildCopyRollback({ copy: from, original });
      removalsByCopyId.set(toFileId(from), { ...removal, ownerNames, isAuxiliary: true });
    }
    return hasOriginal ? null : { action: 'copy', from, to: original };
  }

  async function reverseGroup({ members }) {
    const photoItems = members.filter((member) => !member.ownerNames).map(reversePhoto);
    const sidecarItems = [];
    for (const member of members.filter(({ ownerNames }) => ownerNames)) {
      const owners = photoItems.filter(({ from }) =>
        member.ownerNames.includes(getBaseName(from.path)),
      );
      const transfer = findTransfer(member.from);
      const item = transfer
        ? await reverseOwnSidecar(member, transfer)
        : reverseOtherSidecar(member, owners);
      if (item) {
        const targetOwnerNames = owners.map(({ to }) => getBaseName(to.path));
        sidecarItems.push({ ...item, targetOwnerNames });
      }
    }
    return [...photoItems, ...sidecarItems];
  }

  const photoTransfers = await filterInSlices(
    scheduler,
    [...transfersByTargetId.values()],
    ({ from, to }) => !isSidecarName(to.path) && !isSameLocation(from, to),
  );
  const photos = await mapInSlices(scheduler, photoTransfers, ({ to }) => ({
    ...to,
    name: getBaseName(to.path),
  }));
  const groups = await groupFiles(photos, { getListing, signal });
  const undoItems = [];
  await forEachBatch(groups, { batchSize: GROUPS_PER_SLICE, scheduler, signal }, async (batch) => {
    for (const group of batch) {
      const groupIndex = undoItems.length;
      undoItems.push(...(await reverseGroup(group)).map((item) => ({ ...item, groupIndex })));
    }
  });
  return scheduler.run(orderMoves(undoItems.concat([...removalsByCopyId.values()])), { signal });
}

import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { filterInSlices, indexInSlices, mapInSlices } from '@/core/slices';
import { getSharedStem, isSidecarName } from '@/formats/companions';
import { createDiskView } from '../createDiskView';
import { getSibling } from '../locations';
import { getExtensions } from './assignTargets';
import { groupFiles } from './groupFiles';
import { toCopyRemoval } from './plans';

const GROUPS_PER_SLICE = 100;

/**
 * Returns the items that reverse the finished `items` of a rename or move of files. Sidecars are
 * read from the disk again, because other apps create and delete them.
 */
export async function planFileUndo(services, items, { signal } = {}) {
  const disk = createDiskView(services);
  const doneItems = await filterInSlices(
    services.scheduler,
    items,
    (item) => item.state === 'done',
  );
  const itemsByTarget = await indexInSlices(services.scheduler, doneItems, ({ to }) =>
    toFileId(to),
  );
  const findItem = (location) => itemsByTarget.get(toFileId(location));

  /** An edited file keeps its row. With another row, it must look as the operation left it. */
  function reversePhoto({ from, rowId, expected }) {
    const item = findItem(from);
    const isSameRow = rowId !== null && rowId === item.rowId;
    const expectedVersion = isSameRow ? expected : item.targetVersion;
    return { action: 'move', from, to: item.from, rowId, expected: expectedVersion };
  }

  function followOwner({ from, name, ownerNames }) {
    const origin = findItem(getSibling(from, ownerNames[0])).from;
    const stem = getSharedStem(getBaseName(origin.path));
    return { action: 'move', from, to: getSibling(origin, stem + getExtensions(name)) };
  }

  /** Returns null for a sidecar that stays. */
  async function reverseSidecar(member) {
    const item = findItem(member.from);
    const isShared = member.role === 'sharedSidecar';
    if (!item) {
      return isShared ? null : followOwner(member);
    }
    const reversal = { from: item.to, to: item.from };
    if (item.action === 'copy' && (await disk.findEntry(item.from))) {
      return isShared ? null : { ...toCopyRemoval(reversal), isAuxiliary: true };
    }
    return { ...reversal, action: isShared ? 'copy' : 'move' };
  }

  const photoItems = await filterInSlices(
    services.scheduler,
    doneItems,
    ({ to }) => !isSidecarName(to.path),
  );
  const photos = await mapInSlices(services.scheduler, photoItems, ({ to }) => ({
    ...to,
    name: getBaseName(to.path),
  }));
  const groups = await groupFiles(services, photos, { getListing: disk.getListing, signal });
  const undoItems = [];
  for (const [groupIndex, { members }] of groups.entries()) {
    for (const member of members) {
      const item = member.role === 'selected' ? reversePhoto(member) : await reverseSidecar(member);
      if (item) {
        undoItems.push({ ...item, groupIndex });
      }
    }
    if (groupIndex % GROUPS_PER_SLICE === GROUPS_PER_SLICE - 1) {
      await services.scheduler.yieldThread(signal);
    }
  }
  return undoItems;
}

import { toFileId } from '@/core/fileIdentity';
import { isSidecarName } from '@/formats/companions';
import { isTransferItem } from '../items';
import { getSibling } from '../locations';

// A plan is { kind, destination, items }. That of a directory also has `directory`, a
// { from, to, isConflict, canMerge, isMerge }.

/** Returns the directory whose name is taken, or else one item for each such group. */
export function getConflicts({ directory, items }) {
  if (directory?.isConflict) {
    return [directory];
  }
  const isConflict = (item) => item?.isConflict && (item.state ?? 'queued') === 'queued';
  return items.filter(
    (item, index) =>
      isConflict(item) &&
      !(isConflict(items[index - 1]) && items[index - 1].groupIndex === item.groupIndex),
  );
}

/** A sidecar that an omitted file shares stays with that file. */
export function omitConflicts(plan) {
  const omittedIds = new Set(
    plan.items.filter((item) => item.isConflict).map((item) => toFileId(item.from)),
  );
  const hasOmittedOwner = ({ from, ownerNames = [] }) =>
    ownerNames.some((name) => omittedIds.has(toFileId(getSibling(from, name))));
  return {
    ...plan,
    items: plan.items.filter((item) => !item.isConflict && !hasOmittedOwner(item)),
  };
}

export function omitSidecars(plan) {
  return { ...plan, items: plan.items.filter((item) => item.role !== 'sidecar') };
}

/** Returns whether an item reads bytes from which Android may remove the location. */
export function copiesPhoto(item) {
  const { action, from, to } = item;
  const isCopy = isTransferItem(item) && (action === 'copy' || from.sourceId !== to.sourceId);
  return isCopy && !isSidecarName(from.path);
}

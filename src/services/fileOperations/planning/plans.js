import { isSidecarName } from '@/formats/companions';

/** Returns the item that deletes `from` if the file at `to` has the same bytes. */
export function toCopyRemoval({ from, to, rowId }) {
  const kept = { location: to, isCopy: true };
  return { action: 'delete', from, rowId, kept, isPermanent: true };
}

/** Returns one item for each group whose name is taken. */
export function getConflicts({ directory, items }) {
  if (directory) {
    return directory.isConflict ? [directory] : [];
  }
  return items.filter(
    (item, index) => item.isConflict && item.groupIndex !== items[index - 1]?.groupIndex,
  );
}

export function omitConflicts(plan) {
  return { ...plan, items: plan.items.filter((item) => !item.isConflict) };
}

export function omitSidecars(plan) {
  return { ...plan, items: plan.items.filter((item) => item.role !== 'sidecar') };
}

/** Returns whether an item reads bytes from which Android may remove the location. */
export function copiesPhoto({ action, from, to }) {
  const isCopy = action === 'copy' || (action === 'move' && from.sourceId !== to.sourceId);
  return isCopy && !isSidecarName(from.path);
}

/** The counts that the user sees leave out the steps around the files themselves. */
export function isCountedItem({ action, isCleanup, isAuxiliary }) {
  return action !== 'makeDirectory' && !isCleanup && !isAuxiliary;
}

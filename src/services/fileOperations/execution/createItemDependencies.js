import { toFileId } from '@/core/fileIdentity';
import { isTransferItem } from '../items';
import { getSibling, toFoldedId } from '../locations';

/**
 * A set of items, in which a later item finds the one that it depends on. An item depends on the
 * item that frees its target name, on the item that puts its file at `from` or the identical photo
 * at `to`, and, for a sidecar, on the items of its owners.
 */
export function createItemDependencies() {
  const itemsByFreedId = new Map();
  const itemsByTargetId = new Map();

  function addItem(item) {
    if (item.action === 'move' || item.action === 'delete') {
      itemsByFreedId.set(toFoldedId(item.from), item);
    }
    if (isTransferItem(item) && !item.isPresent) {
      itemsByTargetId.set(toFileId(item.to), item);
    }
  }

  function findFreeingItem(location) {
    return itemsByFreedId.size > 0 ? itemsByFreedId.get(toFoldedId(location)) : undefined;
  }

  /** Returns the item that frees the target of `item` or supplies its file, or undefined. */
  function findPredecessor({ from, to, isPresent, targetOwnerNames }) {
    const suppliedLocation = isPresent && !targetOwnerNames ? to : from;
    return (to && findFreeingItem(to)) ?? itemsByTargetId.get(toFileId(suppliedLocation));
  }

  function findOwner({ from, ownerNames = [] }) {
    return ownerNames.map((name) => findFreeingItem(getSibling(from, name))).find(Boolean);
  }

  return { addItem, findPredecessor, findOwner };
}

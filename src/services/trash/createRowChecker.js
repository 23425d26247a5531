import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { getParent } from '@/services/fileOperations/locations';

/** Returns whether `entry`, as the provider lists it now, is the file that `row` was read from. */
export function isRowCurrent(row, entry) {
  return (entry.sizeBytes ?? row.sizeBytes) === row.sizeBytes && entry.mtime === row.mtime;
}

/**
 * Returns `checkRow(row)`, which resolves with present when the disk has the file as it is indexed,
 * with none, or with unverified. A source of which a listing has failed is not asked again.
 */
export function createRowChecker(disk, unreadableSourceIds = new Set()) {
  const listingsById = new Map();

  /** Resolves with undefined after a failure. */
  async function loadListing(directory) {
    if (unreadableSourceIds.has(directory.sourceId)) {
      return undefined;
    }
    const [outcome] = await Promise.allSettled([disk.getListing(directory)]);
    if (outcome.status === 'rejected') {
      unreadableSourceIds.add(directory.sourceId);
    }
    listingsById.set(toFileId(directory), outcome.value);
    return outcome.value;
  }

  return async function checkRow(row) {
    const directory = getParent(row);
    const listing = listingsById.get(toFileId(directory)) ?? (await loadListing(directory));
    if (!listing) {
      return 'unverified';
    }
    const node = listing.nodesByName.get(getBaseName(row.path));
    return node && isRowCurrent(row, node.entry) ? 'present' : 'none';
  };
}

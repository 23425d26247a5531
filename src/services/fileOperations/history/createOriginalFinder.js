import { forEachInSlices } from '@/core/slices';
import { isSameVersion } from '../createDiskView';
import { getChild, toLocation } from '../locations';

const toVersionKey = ({ sizeBytes, mtime }) => `${sizeBytes}:${mtime}`;

/**
 * Finds the original of a done copy item, which the user may have renamed or moved since. It looks
 * in the index and, if given, in the tree of `rootDirectory`.
 */
export function createOriginalFinder({ disk, files, scheduler }, rootDirectory) {
  let locationsByVersionKey;

  async function indexTree() {
    const locations = new Map();
    const hasTree = rootDirectory && (await disk.hasEntry(rootDirectory));
    for (const { directory, listing } of hasTree ? await disk.listTree(rootDirectory) : []) {
      await forEachInSlices(scheduler, [...listing.nodesByName], ([name, { entry }]) => {
        const key = toVersionKey(entry);
        locations.set(key, locations.get(key) ?? []);
        locations.get(key).push(getChild(directory, name));
      });
    }
    return locations;
  }

  async function listCandidates({ rowId, version }) {
    locationsByVersionKey ??= await indexTree();
    const indexedFiles = rowId ? await files.getFiles([rowId]) : [];
    return [
      ...(locationsByVersionKey.get(toVersionKey(version)) ?? []),
      ...indexedFiles.map(toLocation),
    ];
  }

  /** Returns the new location of an original that has left `item.from`, or null. */
  return async function findMovedOriginal(item) {
    const entry = await disk.findEntry(item.from);
    if (entry && isSameVersion(entry, item.version)) {
      return null;
    }
    for (const location of await listCandidates(item)) {
      const isComparable =
        location.sourceId === item.from.sourceId && (await disk.hasEntry(location));
      if (isComparable && (await disk.hasSameContent(location, item.to))) {
        return location;
      }
    }
    return null;
  };
}

import { toFileId } from '@/core/fileIdentity';
import { forEachInSlices } from '@/core/slices';
import { getChild, getParent, getSibling } from '../locations';

// A scan recognizes a renamed directory by its photos. One that a move has left without photos is
// recognized by its mtime, which a rename keeps. Its description is { location, mtime, twinNames }:
// the twins are the directories beside it that had the same mtime.

async function listDirectoryNames(disk, parent, mtime) {
  const names = [];
  (await disk.getListing(parent)).nodesByName.forEach(({ entry }, name) => {
    if (entry.isDirectory && entry.mtime === mtime) {
      names.push(name);
    }
  });
  return names;
}

/** Describes the directories that the done `items` of a move left without photos, parents first. */
export async function findEmptiedDirectories({ disk, hasFilesBelow, scheduler }, items) {
  const originsById = new Map();
  await forEachInSlices(scheduler, items, ({ from, state }) => {
    if (state === 'done') {
      originsById.set(toFileId(getParent(from)), getParent(from));
    }
  });
  const descriptions = [];
  // The iteration also visits the parents that it adds.
  for (const location of originsById.values()) {
    if (location.path === '' || (await hasFilesBelow(location))) {
      continue;
    }
    const parent = getParent(location);
    originsById.set(toFileId(parent), parent);
    const mtime = (await disk.findEntry(location))?.mtime;
    if (mtime) {
      const twinNames = (await listDirectoryNames(disk, parent, mtime)).filter(
        (name) => getChild(parent, name).path !== location.path,
      );
      descriptions.push({ location, mtime, twinNames });
    }
  }
  return descriptions.sort(
    (first, second) => first.location.path.length - second.location.path.length,
  );
}

/** Returns the new location of a described directory that another app has renamed, or null. */
export async function findRenamedDirectory(disk, { location, mtime, twinNames }) {
  if (await disk.hasEntry(location)) {
    return null;
  }
  for (const name of twinNames) {
    if (!(await disk.hasEntry(getSibling(location, name)))) {
      return null;
    }
  }
  const names = (await listDirectoryNames(disk, getParent(location), mtime)).filter(
    (name) => !twinNames.includes(name),
  );
  return names.length === 1 ? getSibling(location, names[0]) : null;
}

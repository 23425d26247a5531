import { getParentPath } from '@/core/paths';
import { isTrashPath } from '@/core/trashPaths';

function isWithinAny(path, treePaths) {
  return treePaths.has(path) || (path !== '' && isWithinAny(getParentPath(path), treePaths));
}

/**
 * Holds what a walk found in each directory, so that the walk of the next session lists only the
 * directories that it has not reached and those that a file operation has changed.
 */
export function createVisitCache() {
  const visitsByPath = new Map();
  const changedPaths = new Set();

  /** An operation creates the missing ancestors of its target, which an earlier visit lacks. */
  function invalidateDirectory(directoryPath) {
    visitsByPath.delete(directoryPath);
    changedPaths.add(directoryPath);
    for (let path = directoryPath; path !== ''; path = getParentPath(path)) {
      const parentPath = getParentPath(path);
      if (!visitsByPath.get(parentPath)?.subdirectoriesByPath.has(path)) {
        visitsByPath.delete(parentPath);
      }
    }
  }

  /** Takes the DiskChanges of an operation. No walk enters the trash, so it needs no new visit. */
  function invalidateVisits({ directoryPaths, treePaths }) {
    [...directoryPaths].filter((path) => !isTrashPath(path)).forEach(invalidateDirectory);
    if (treePaths.size > 0) {
      [...visitsByPath.keys()]
        .filter((path) => isWithinAny(path, treePaths))
        .forEach((path) => visitsByPath.delete(path));
    }
  }

  return {
    getVisit: (path) => visitsByPath.get(path),
    setVisit: (path, visit) => visitsByPath.set(path, visit),
    wasChanged: (path) => changedPaths.has(path),
    invalidateVisits,
  };
}

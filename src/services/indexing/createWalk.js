/**
 * What a listing found in one directory.
 *
 * @typedef {object} Visit
 * @property {boolean} isUnreadable
 * @property {Map<string, object>} subdirectoriesByPath `{ sourceId, path, relativeUri }` of each.
 * @property {number} listedFileCount
 * @property {string[]} missingFilePaths The files that have a row and were not listed.
 * @property {string[]} missingDirectoryPaths The same for subdirectories.
 * @property {object|null} unindexedTotals The value of column `unindexed_files`.
 */

export const UNREADABLE_VISIT = {
  isUnreadable: true,
  subdirectoriesByPath: new Map(),
  listedFileCount: 0,
  missingFilePaths: [],
  missingDirectoryPaths: [],
  unindexedTotals: null,
};

/** One session's traversal from `root`. Its `report` sums the visits that it has reached. */
export function createWalk(root, visitCache) {
  const stack = [root];
  // The user may still be working in a changed directory, and each operation cancels its listing.
  const deferredStack = [];
  const report = {
    listedFileCount: 0,
    missingFilePaths: [],
    missingDirectoryPaths: [],
    unreadablePaths: [],
    unindexedTotalsByPath: new Map(),
  };

  function applyVisit(directory, visit) {
    visit.subdirectoriesByPath.forEach((subdirectory) => stack.push(subdirectory));
    report.listedFileCount += visit.listedFileCount;
    visit.missingFilePaths.forEach((path) => report.missingFilePaths.push(path));
    visit.missingDirectoryPaths.forEach((path) => report.missingDirectoryPaths.push(path));
    if (visit.isUnreadable) {
      report.unreadablePaths.push(directory.path);
    }
    if (visit.unindexedTotals !== null) {
      report.unindexedTotalsByPath.set(directory.path, visit.unindexedTotals);
    }
  }

  function addVisit(directory, visit) {
    visitCache.setVisit(directory.path, visit);
    applyVisit(directory, visit);
  }

  /** A computation that returns up to `count` directories to list, and applies cached visits. */
  function* takeDirectories(count) {
    const directories = [];
    while (stack.length > 0 && directories.length < count) {
      const directory = stack.pop();
      const visit = visitCache.getVisit(directory.path);
      if (visit) {
        applyVisit(directory, visit);
      } else {
        (visitCache.wasChanged(directory.path) ? deferredStack : directories).push(directory);
      }
      yield;
    }
    return directories.length > 0 ? directories : deferredStack.splice(-count);
  }

  const isComplete = () => stack.length === 0 && deferredStack.length === 0;

  return { report, addVisit, takeDirectories, isComplete };
}

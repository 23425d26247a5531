import { isPathWithin, joinPath } from './paths';

// A trashed file is at <TRASH_DIRECTORY_NAME>/<deletion name>/<original path> in its own source.

export const TRASH_DIRECTORY_NAME = '.proofsheet-trash';

export function isTrashPath(path) {
  return isPathWithin(path, TRASH_DIRECTORY_NAME);
}

/** Returns the path of `originalPath` in the trash. For '' that is the deletion's directory. */
export function toTrashPath(deletionName, originalPath = '') {
  return joinPath(TRASH_DIRECTORY_NAME, deletionName, originalPath);
}

/** The inverse of toTrashPath. */
export function parseTrashPath(trashPath) {
  const [, deletionName, ...segments] = trashPath.split('/');
  return { deletionName, originalPath: segments.join('/') };
}

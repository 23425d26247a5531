import { CodedError } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName, getParentPath, isPathWithin, joinPath, rebasePath } from '@/core/paths';
import { foldText } from '@/core/text';
import { getCompanionKey } from '@/formats/companions';

// A location is { sourceId, path }.

export const toLocation = ({ sourceId, path }) => ({ sourceId, path });

export const getParent = ({ sourceId, path }) => ({ sourceId, path: getParentPath(path) });

export const getChild = ({ sourceId, path }, name) => ({ sourceId, path: joinPath(path, name) });

export const getSibling = (location, name) => getChild(getParent(location), name);

export function isSameLocation(location, otherLocation) {
  return location.sourceId === otherLocation.sourceId && location.path === otherLocation.path;
}

export function isLocationWithin(location, directory) {
  return location.sourceId === directory.sourceId && isPathWithin(location.path, directory.path);
}

/** Returns `location`, which is within `from`, as it is after `from` has moved to `to`. */
export function rebaseLocation(location, from, to) {
  return { sourceId: to.sourceId, path: rebasePath(location.path, from.path, to.path) };
}

/** Locations with equal folded ids are one entry on a case-insensitive volume. */
export const toFoldedId = (location) => foldText(toFileId(location));

/** Files with equal keys are in one directory and share their stem. */
export function toStemKey(location) {
  return `${toFileId(getParent(location))}/${getCompanionKey(getBaseName(location.path))}`;
}

export function assertNotRoot({ sourceId, path }) {
  if (path === '') {
    throw new CodedError('SOURCE_ROOT', `The root of source ${sourceId} cannot be changed`);
  }
}

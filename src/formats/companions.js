import { splitFileName } from '@/core/paths';
import { foldText } from '@/core/text';
import { getMediaType, hasRawExtension } from './mediaTypes';
import { doCaptureTimesDisagree } from './metadata/captureTime';
import { listTakeoutNames, renameTakeoutSidecar } from './takeoutNames';

// Every function here compares the names of files in one directory.

const SIDECAR_KINDS_BY_EXTENSION = new Map([
  ['.xmp', 'xmp'],
  ['.aae', 'edit'],
  ['.pp3', 'edit'],
  ['.dop', 'edit'],
  ['.json', 'takeout'],
]);
const LIVE_PHOTO_STILL_PATTERN = /\.(heic|heif|jpe?g)$/i;
const LIVE_PHOTO_VIDEO_PATTERN = /\.(mov|mp4)$/i;

/** Returns 'xmp', 'edit', 'takeout' or null. A file of such a kind need not have an owner. */
export function getSidecarKind(name) {
  return SIDECAR_KINDS_BY_EXTENSION.get(splitFileName(name).extension.toLowerCase()) ?? null;
}

export function isSidecarName(name) {
  return getSidecarKind(name) !== null;
}

/** Returns the stem that a file shares with its companions: "a" for a.nef, a.xmp and a.nef.xmp. */
export function getSharedStem(name) {
  const { stem } = splitFileName(name);
  return stem.includes('.') && isSidecarName(name) && getMediaType(stem)
    ? splitFileName(stem).stem
    : stem;
}

/**
 * Only names with equal keys can be companions, or an XMP or edit sidecar and its owner. A Takeout
 * sidecar can have another key than its owner, so it is found with createSidecarIndex.
 */
export function getCompanionKey(name) {
  return foldText(getSharedStem(name));
}

function isOrderedPair(name, otherName) {
  const isRawPair =
    hasRawExtension(name) && !hasRawExtension(otherName) && getMediaType(otherName) === 'image';
  const isLivePhoto =
    LIVE_PHOTO_STILL_PATTERN.test(name) && LIVE_PHOTO_VIDEO_PATTERN.test(otherName);
  return isRawPair || isLivePhoto;
}

/** Returns whether the names are a RAW file and its rendering, or the parts of a Live Photo. */
export function areCompanions(name, otherName) {
  return (
    (isOrderedPair(name, otherName) || isOrderedPair(otherName, name)) &&
    getCompanionKey(name) === getCompanionKey(otherName)
  );
}

/** Some video tags name the model without its brand. */
function doCamerasDisagree({ camera }, { camera: otherCamera }) {
  if (!camera || !otherCamera) {
    return false;
  }
  const [name, otherName] = [camera, otherCamera].map(foldText);
  return !name.endsWith(otherName) && !otherName.endsWith(name);
}

/**
 * Returns whether two files are one shot: their names are companions, and neither their capture
 * times nor their cameras disagree. A file is `{ name, takenAt, takenAtSource, camera }`; a value
 * that is absent disagrees with nothing.
 */
export function isPair(file, otherFile) {
  return (
    areCompanions(file.name, otherFile.name) &&
    !doCaptureTimesDisagree(file, otherFile) &&
    !doCamerasDisagree(file, otherFile)
  );
}

/**
 * `a.jpg.xmp` belongs to a.jpg alone; `a.xmp` belongs to every photo and video called "a". Of a
 * Takeout sidecar, it says whether it would apply if the file had no better one.
 */
export function isSidecarOf(sidecarName, fileName) {
  if (!isSidecarName(sidecarName) || !getMediaType(fileName)) {
    return false;
  }
  if (getSidecarKind(sidecarName) === 'takeout') {
    return listTakeoutNames(fileName).flat().map(foldText).includes(foldText(sidecarName));
  }
  const ownerName = foldText(splitFileName(sidecarName).stem);
  return ownerName === foldText(fileName) || ownerName === getCompanionKey(fileName);
}

const compareByPrecedence = (name, otherName) =>
  otherName.length - name.length || (name < otherName ? -1 : 1);

/** Finds the sidecars of a file in constant time, once each name of its directory is added. */
export function createSidecarIndex() {
  const namesByCompanionKey = new Map();
  const takeoutNamesByFoldedName = new Map();

  /** Ignores a name that is no sidecar's. */
  function addName(name) {
    const kind = getSidecarKind(name);
    if (kind !== null) {
      const [namesByKey, key] =
        kind === 'takeout'
          ? [takeoutNamesByFoldedName, foldText(name)]
          : [namesByCompanionKey, getCompanionKey(name)];
      namesByKey.set(key, [...(namesByKey.get(key) ?? []), name]);
    }
  }

  function findTakeoutNames(fileName) {
    for (const candidates of listTakeoutNames(fileName)) {
      const names = candidates.flatMap(
        (name) => takeoutNamesByFoldedName.get(foldText(name)) ?? [],
      );
      if (names.length > 0) {
        return names;
      }
    }
    return [];
  }

  function findStemNames(fileName) {
    return (namesByCompanionKey.get(getCompanionKey(fileName)) ?? [])
      .filter((name) => isSidecarOf(name, fileName))
      .sort(compareByPrecedence);
  }

  /** Returns the names as they were added. Within a kind, the first one takes precedence. */
  function findSidecarNames(fileName) {
    const hasTakeoutNames = takeoutNamesByFoldedName.size > 0 && getMediaType(fileName) !== null;
    const stemNames = namesByCompanionKey.size > 0 ? findStemNames(fileName) : [];
    return hasTakeoutNames ? stemNames.concat(findTakeoutNames(fileName)) : stemNames;
  }

  return { addName, findSidecarNames };
}

/** Returns the name that a sidecar takes when its owner, `ownerName`, becomes `newOwnerName`. */
export function getRenamedSidecarName(sidecarName, ownerName, newOwnerName) {
  if (ownerName === newOwnerName) {
    return sidecarName;
  }
  return getSidecarKind(sidecarName) === 'takeout'
    ? renameTakeoutSidecar(sidecarName, newOwnerName)
    : getSharedStem(newOwnerName) + sidecarName.slice(getSharedStem(sidecarName).length);
}

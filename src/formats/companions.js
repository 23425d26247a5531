import { splitFileName } from '@/core/paths';
import { foldText } from '@/core/text';
import { getMediaType, hasRawExtension } from './mediaTypes';

// Every function here compares the names of files in one directory.

const SIDECAR_PATTERN = /\.(xmp|aae|pp3|dop)$/i;
const LIVE_PHOTO_STILL_PATTERN = /\.(heic|heif|jpe?g)$/i;
const LIVE_PHOTO_VIDEO_PATTERN = /\.(mov|mp4)$/i;

export function isSidecarName(name) {
  return SIDECAR_PATTERN.test(name);
}

/** Returns the stem that a file shares with its companions: "a" for a.nef, a.xmp and a.nef.xmp. */
export function getSharedStem(name) {
  const { stem } = splitFileName(name);
  return isSidecarName(name) && getMediaType(stem) ? splitFileName(stem).stem : stem;
}

/** Only names with equal keys can be companions, or a sidecar and its owner. */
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

/** `a.jpg.xmp` belongs to a.jpg alone; `a.xmp` belongs to every photo and video called "a". */
export function isSidecarOf(sidecarName, fileName) {
  if (!isSidecarName(sidecarName) || !getMediaType(fileName)) {
    return false;
  }
  const ownerName = foldText(splitFileName(sidecarName).stem);
  return ownerName === foldText(fileName) || ownerName === getCompanionKey(fileName);
}

import { hasFeatureDifference } from '@/algorithms/duplicates/visibleDifference';
import { areCompanions } from '@/formats/companions';
import { THUMBNAIL_SIZE } from '@/services/indexing/createMediaReader';

/** Members with one of these reasons are no duplicates of the kept file, and cannot be marked. */
export const LOCKING_REASONS = ['unmatched', 'companionOfKept'];

/** These reasons follow from a file's bytes, so they hold for each of its identical copies. */
export const CONTENT_REASONS = ['format', 'frames', 'captureTime', 'difference'];

const MULTI_FRAME_FORMATS = ['gif', 'webp', 'tiff'];
const MIN_SAME_SIZE_PIXEL_SHARE = 0.8;

const isArchivalFormat = (file) => Boolean(file.isRaw) || file.format === 'tiff';
const hasCompanion = (file) => file.siblingNames.some((name) => areCompanions(file.name, name));

export function isCompanionOf(file, keptFile) {
  return (
    file.sourceId === keptFile.sourceId &&
    file.directoryPath === keptFile.directoryPath &&
    areCompanions(file.name, keptFile.name)
  );
}

/** A picture smaller than a thumbnail is blurred beside a larger one, so every copy would differ. */
export function haveComparableThumbnails(left, right) {
  const pixelCounts = [left, right].map(({ width, height }) => width * height);
  return (
    [left, right].every(({ width, height }) => Math.max(width, height) >= THUMBNAIL_SIZE) ||
    Math.min(...pixelCounts) >= MIN_SAME_SIZE_PIXEL_SHARE * Math.max(...pixelCounts)
  );
}

/** Editors drop the sub-seconds, so those count only when both files have them. */
function hasOtherCaptureTime(file, keptFile) {
  const differs = (fieldName) =>
    file[fieldName] !== null &&
    keptFile[fieldName] !== null &&
    file[fieldName] !== keptFile[fieldName];
  return differs('takenAt') || differs('takenAtSubseconds');
}

/** Returns why `file`, which matches `keptFile` in `orientationIndex`, may be another photo. */
export function findContentReason(file, keptFile, orientationIndex) {
  if (file.format !== keptFile.format && (isArchivalFormat(file) || isArchivalFormat(keptFile))) {
    return 'format';
  }
  // Only the first frame or page has been compared.
  if (MULTI_FRAME_FORMATS.includes(file.format)) {
    return 'frames';
  }
  if (hasOtherCaptureTime(file, keptFile)) {
    return 'captureTime';
  }
  return hasFeatureDifference(keptFile, file, orientationIndex) ? 'difference' : null;
}

/** A version is the sidecar's size and mtime. From a provider without dates it proves nothing. */
function hasOwnSidecar(file, keptFile) {
  const isShared = (fieldName) =>
    file.mtime !== null && file[fieldName] !== null && file[fieldName] === keptFile[fieldName];
  return (
    (file.xmpName !== null && !isShared('xmpVersion')) ||
    (file.editSidecarVersion !== null && !isShared('editSidecarVersion'))
  );
}

/** Returns what `file` has and `keptFile` lacks, or null. */
export function findAttachmentReason(file, keptFile) {
  if (hasOwnSidecar(file, keptFile)) {
    return 'sidecar';
  }
  if (hasCompanion(file) && !hasCompanion(keptFile)) {
    return 'companion';
  }
  if (file.hasLocation && !keptFile.hasLocation) {
    return 'location';
  }
  return file.caption && file.caption !== keptFile.caption ? 'caption' : null;
}

import { createPictureMatcher } from '@/algorithms/duplicates/pictureMatching';
import { hasFeatureDifference } from '@/algorithms/duplicates/visibleDifference';
import { areCompanions } from '@/formats/companions';
import { hasOtherCaptureTime } from './metadata';

function isCompanionOf(file, keptFile) {
  return (
    file.sourceId === keptFile.sourceId &&
    file.directoryPath === keptFile.directoryPath &&
    areCompanions(file.name, keptFile.name)
  );
}

/** The decoder shows only the preview of a RAW file, and Android has none for TIFF. */
const isArchivalFormat = (file) => file.isRaw || file.format === 'tiff';

function findFactReason(file, keptFile) {
  if (file.indexState === 'failed' || keptFile.indexState === 'failed') {
    return 'unproven';
  }
  if (!file.hasCurrentMetadata || !keptFile.hasCurrentMetadata) {
    return 'unverified';
  }
  if (isArchivalFormat(file) || isArchivalFormat(keptFile)) {
    return file.format === keptFile.format ? 'unproven' : 'format';
  }
  return hasOtherCaptureTime(file, keptFile) ? 'captureTime' : null;
}

/**
 * Decides what the index alone can. Returns `{ reason }` for a file that is not the kept picture,
 * `{ isIdentical: true }` for the same bytes, and otherwise `{ orientationIndex }`, in which the
 * pixels of `file` must be compared with those of `keptFile`.
 */
export function screenPair({ keptFile, file, level, hasSimilarEmbedding }) {
  if (!keptFile?.hash || !file?.hash) {
    return { reason: 'unmatched' };
  }
  if (isCompanionOf(file, keptFile)) {
    return { reason: 'companionOfKept' };
  }
  if (file.hash === keptFile.hash) {
    return { isIdentical: true };
  }
  const matchPicture = keptFile.luma && file.luma && createPictureMatcher(keptFile, level);
  if (!matchPicture) {
    return { reason: 'unmatched' };
  }
  const orientationIndex = matchPicture(file, false);
  if (orientationIndex === null) {
    // A match by embedding alone shows the same subject, not the same pixels.
    const isSimilar = hasSimilarEmbedding && matchPicture(file, true) !== null;
    return { reason: isSimilar ? 'difference' : 'unmatched' };
  }
  const reason =
    findFactReason(file, keptFile) ??
    (hasFeatureDifference(keptFile, file, orientationIndex) ? 'difference' : null);
  return reason ? { reason } : { orientationIndex };
}

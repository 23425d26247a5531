import { correlateDetails, extractDetail } from '@/algorithms/duplicates/lumaComparison';
import { computeDifferences, correlateCrop } from '@/algorithms/cropCorrelation';
import { LUMA_SIZE } from '@/algorithms/imageFeatures';
import { ORIENTATION_COUNT, orientLuma } from '@/algorithms/perceptualHash';
import { isLookAlike } from './isLookAlike';

// The lowest correlation of the whole frame, and of the best crop. An equal capture time is
// evidence of its own, so a stronger edit passes with it.
const LIMITS_WITH_TIME = { frame: 0.5, crop: 0.78 };
const LIMITS_WITHOUT_TIME = { frame: 0.85, crop: 0.86 };

// For a retouch or a watermark. A cell is textured where its mixed difference reaches this level.
const MIN_TEXTURE_LEVEL = 6;
const MAX_NOISE_LEVEL = 2;
const MIN_TEXTURED_CELL_COUNT = 20;
const MIN_UNCHANGED_SHARE = 0.7;

const DURATION_TOLERANCE_SEC = 0.1;

/** Returns true or false, or null when a picture has no capture time. */
function haveEqualCaptureTime(previous, current) {
  if (previous.capturedAt === null || current.capturedAt === null) {
    return null;
  }
  const subseconds = [previous.capturedAtSubseconds, current.capturedAtSubseconds];
  // Editors drop the subseconds or pad them with zeros.
  const haveEqualSubseconds =
    subseconds.includes(null) || Number(`0.${subseconds[0]}`) === Number(`0.${subseconds[1]}`);
  return previous.capturedAt === current.capturedAt && haveEqualSubseconds;
}

const haveEqualSize = (previous, current) =>
  previous.width === current.width && previous.height === current.height;

function haveEqualPixels(previous, current) {
  const checksums = [previous.sampleChecksum, current.sampleChecksum];
  return (
    (checksums.includes(null) || checksums[0] === checksums[1]) &&
    haveEqualSize(previous, current) &&
    previous.meanColor === current.meanColor &&
    previous.luma.every((level, index) => level === current.luma[index])
  );
}

/** Returns the correlation in each rotation and mirroring, upright first; 0 for a flat picture. */
function correlateFrame(previous, current) {
  const previousDetail = extractDetail(previous.luma);
  return Array.from({ length: ORIENTATION_COUNT }, (_, orientationIndex) => {
    const detail = previousDetail && extractDetail(orientLuma(current.luma, orientationIndex));
    return detail ? correlateDetails(previousDetail, detail) : 0;
  });
}

/** Returns whether most of the texture is as it was, whatever was painted over the rest. */
function isMostlyUnchanged(previous, current) {
  const previousValues = computeDifferences(previous.luma, LUMA_SIZE - 1);
  const currentValues = computeDifferences(current.luma, LUMA_SIZE - 1);
  const changes = previousValues.flatMap((value, index) =>
    Math.abs(value) >= MIN_TEXTURE_LEVEL ? [Math.abs(value - currentValues[index])] : [],
  );
  const unchangedCount = changes.filter((change) => change <= MAX_NOISE_LEVEL).length;
  return (
    changes.length >= MIN_TEXTURED_CELL_COUNT &&
    unchangedCount >= MIN_UNCHANGED_SHARE * changes.length
  );
}

/**
 * A computation that returns whether `current` is `previous`, edited. Each has `capturedAt`,
 * `capturedAtSubseconds`, `width`, `height`, `durationSec`, `meanColor`, `luma`,
 * `sampleChecksum`, `isLossless` and `jpegQuality`, or null.
 */
export function* isSamePicture(previous, current) {
  const hasEqualTime = haveEqualCaptureTime(previous, current);
  const isVideo = previous.durationSec !== null;
  if (previous.luma === null || current.luma === null || (isVideo && hasEqualTime)) {
    return hasEqualTime === true;
  }
  // Different videos can open on the same frame.
  if (isVideo && Math.abs(previous.durationSec - current.durationSec) > DURATION_TOLERANCE_SEC) {
    return false;
  }
  if (!isVideo && haveEqualPixels(previous, current)) {
    // Only the metadata was edited, perhaps the capture time itself.
    return true;
  }
  if (hasEqualTime === false) {
    return false;
  }
  const correlations = correlateFrame(previous, current);
  const bestCorrelation = Math.max(...correlations);
  const hasSameFrame = haveEqualSize(previous, current) && correlations[0] === bestCorrelation;
  // Equal subseconds identify one exposure.
  const isSameExposure =
    hasEqualTime && previous.capturedAtSubseconds !== null && current.capturedAtSubseconds !== null;
  if (!isVideo && hasSameFrame && !isSameExposure && isLookAlike(previous, current)) {
    return false;
  }
  const limits = hasEqualTime ? LIMITS_WITH_TIME : LIMITS_WITHOUT_TIME;
  if (bestCorrelation >= limits.frame || isMostlyUnchanged(previous, current)) {
    return true;
  }
  const canBeCropped = hasEqualTime || !haveEqualSize(previous, current);
  return canBeCropped && (yield* correlateCrop(previous, current)) >= limits.crop;
}

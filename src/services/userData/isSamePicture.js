import { correlateDetails, extractDetail } from '@/algorithms/duplicates/lumaComparison';
import { correlateCrop } from '@/algorithms/cropCorrelation';
import { ORIENTATION_COUNT, orientLuma } from '@/algorithms/perceptualHash';

// The lowest correlation of the whole frame, and of the best crop. An equal capture time is
// evidence of its own, so a stronger edit passes with it.
const LIMITS_WITH_TIME = { frame: 0.5, crop: 0.7 };
const LIMITS_WITHOUT_TIME = { frame: 0.85, crop: 0.93 };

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
  return (
    haveEqualSize(previous, current) &&
    previous.meanColor === current.meanColor &&
    previous.luma.every((level, index) => level === current.luma[index])
  );
}

/** Returns the best correlation among the rotations and mirrorings; 0 for a flat picture. */
function correlateFrame(previous, current) {
  const previousDetail = extractDetail(previous.luma);
  const correlations = Array.from({ length: ORIENTATION_COUNT }, (_, orientationIndex) => {
    const detail = previousDetail && extractDetail(orientLuma(current.luma, orientationIndex));
    return detail ? correlateDetails(previousDetail, detail) : 0;
  });
  return Math.max(...correlations);
}

/**
 * A computation that returns whether `current` is `previous`, edited. Each has `capturedAt`,
 * `capturedAtSubseconds`, `width`, `height`, `durationSec`, `meanColor` and `luma`, or null.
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
  const limits = hasEqualTime ? LIMITS_WITH_TIME : LIMITS_WITHOUT_TIME;
  if (correlateFrame(previous, current) >= limits.frame) {
    return true;
  }
  const canBeCropped = hasEqualTime || !haveEqualSize(previous, current);
  return canBeCropped && (yield* correlateCrop(previous, current)) >= limits.crop;
}

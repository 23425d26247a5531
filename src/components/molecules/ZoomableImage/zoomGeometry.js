// Sizes are { width, height } in points, unless a name says pixels.

const MAX_DECODE_PIXELS = 4096;
const MIN_MAX_SCALE = 2;
const MIN_DOUBLE_TAP_SCALE = 2.5;
export const OVERSHOOT_RATIO = 0.35;

/** Returns the largest size of the file's shape inside `frameSize`; the frame until it has one. */
export function getFittedSize(file, frameSize) {
  if (!file?.width || !file.height) {
    return { width: frameSize.width, height: frameSize.height };
  }
  const scale = Math.min(frameSize.width / file.width, frameSize.height / file.height);
  return { width: file.width * scale, height: file.height * scale };
}

/** Returns the zoom scale at which one pixel of the sharpest decode covers one screen pixel. */
export function getDetailScale(file, fittedSize, pixelRatio) {
  const decodedPixels = Math.min(MAX_DECODE_PIXELS, Math.max(file.width ?? 0, file.height ?? 0));
  return decodedPixels / (Math.max(fittedSize.width, fittedSize.height) * pixelRatio);
}

export function getMaxScale(detailScale) {
  return Math.max(MIN_MAX_SCALE, 2 * detailScale);
}

/** A double tap fills the frame, and zooms further when that would barely show. */
export function getDoubleTapScale({ frameSize, fittedSize, maxScale }) {
  const fillScale = Math.max(
    frameSize.width / fittedSize.width,
    frameSize.height / fittedSize.height,
  );
  return Math.min(maxScale, Math.max(MIN_DOUBLE_TAP_SCALE, fillScale));
}

// The functions below work on one axis. An `axis` is { frameLength, fittedLength }. An offset is
// the distance of the content's center from the frame's, as a fraction of fittedLength, so that
// two resolutions of one picture can share it.

/** Returns the largest offset that leaves no gap between the content and the frame's edge. */
export function getMaxOffset(axis, scale) {
  'worklet';
  return Math.max(0, (scale - axis.frameLength / axis.fittedLength) / 2);
}

export function clampOffset(axis, offset, scale) {
  'worklet';
  const maxOffset = getMaxOffset(axis, scale);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Converts a coordinate in the frame to the unit and origin of offsets. */
export function toOffset(axis, coordinate) {
  'worklet';
  return (coordinate - axis.frameLength / 2) / axis.fittedLength;
}

/** Returns the offset that keeps the content under `focalOffset` in place as the scale changes. */
export function scaleOffset(offset, focalOffset, scaleChange) {
  'worklet';
  return focalOffset + (offset - focalOffset) * scaleChange;
}

/** Lets `value` follow a finger only partly once it is outside `min` to `max`. */
export function dampOvershoot(value, min, max) {
  'worklet';
  const clampedValue = Math.min(max, Math.max(min, value));
  return clampedValue + (value - clampedValue) * OVERSHOOT_RATIO;
}

import { readJpegSegments } from '../containers/jpegSegments';
import { readOptionalPart } from '../corruption';
import { MAX_PREVIEW_BYTES } from '../limits';

/** Baseline, extended and progressive. A lossless JPEG holds sensor data. */
const VIEWABLE_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** A sensor is a little larger than the picture, because its border is masked. */
export const MIN_PICTURE_TO_SENSOR_RATIO = 0.9;

export const getLongSide = ({ width, height }) => Math.max(width, height);
export const compareAreas = (first, second) =>
  first.width * first.height - second.width * second.height;
const isPortrait = ({ width, height }) => height > width;

async function inspectPreview(reader, { position, length }) {
  if (!(length > 0 && length <= MAX_PREVIEW_BYTES && position + length <= reader.sizeBytes)) {
    return null;
  }
  const { width, height, frameMarker } = await readJpegSegments(reader.slice(position, length));
  return VIEWABLE_FRAME_MARKERS.includes(frameMarker) ? { position, length, width, height } : null;
}

/**
 * Resolves with the container fields that all RAW formats share. `previewRanges` are the
 * `{ position, length }` that may hold a JPEG; null ones are ignored. `sensorSize` can be null.
 */
export async function readRawPicture(reader, sensorSize, previewRanges) {
  const allPreviews = [];
  for (const range of previewRanges.filter(Boolean)) {
    allPreviews.push(await readOptionalPart(() => inspectPreview(reader, range)));
  }
  const previews = allPreviews.filter(Boolean).sort(compareAreas);
  const largest = previews[previews.length - 1];
  if (!largest) {
    return { isRaw: true, isLossless: true, ...sensorSize, previews };
  }

  const isFullSize =
    !sensorSize || getLongSide(largest) >= MIN_PICTURE_TO_SENSOR_RATIO * getLongSide(sensorSize);
  const { width, height } = isFullSize ? largest : sensorSize;
  // Editors store a rotated preview beside the unrotated sensor data.
  const isPreviewRotated = sensorSize !== null && isPortrait(largest) && !isPortrait(sensorSize);
  return {
    isRaw: true,
    isLossless: true,
    ...(isPreviewRotated && !isFullSize ? { width: height, height: width } : { width, height }),
    orientation: isPreviewRotated ? 1 : null,
    previews: previews.filter((preview) => isPortrait(preview) === isPortrait(largest)),
  };
}

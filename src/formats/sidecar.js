import { MAX_BLOCK_BYTES } from './limits';
import { mergeRecords } from './metadata/mergeRecords';
import { parseXmp } from './metadata/xmp';

/** Editors repeat the capture time less precisely, but its sub-seconds tell burst frames apart. */
function completeCaptureTime(captureTime, metadata) {
  if (captureTime?.takenAt !== metadata.takenAt) {
    return captureTime;
  }
  return {
    takenAt: captureTime.takenAt,
    takenAtSubseconds: metadata.takenAtSubseconds ?? captureTime.takenAtSubseconds,
    takenAtOffset: captureTime.takenAtOffset ?? metadata.takenAtOffset,
  };
}

/** Returns `metadata` with each value that the XMP sidecar holds in place of the embedded one. */
export function applySidecar(metadata, xmpBytes) {
  const { takenAt, takenAtSubseconds, takenAtOffset, lat, lon, altitudeM } = metadata;
  const sidecar = parseXmp(xmpBytes.subarray(0, MAX_BLOCK_BYTES));
  const embedded = {
    ...metadata,
    captureTime: takenAt === null ? null : { takenAt, takenAtSubseconds, takenAtOffset },
    location: lat === null ? null : { lat, lon, altitudeM },
    // Not united: a keyword that was removed in the sidecar is still embedded in the RAW file.
    keywords: sidecar.keywords.length > 0 ? [] : metadata.iptcKeywords,
    caption: metadata.iptcCaption,
  };
  const captureTime = completeCaptureTime(sidecar.captureTime, metadata);
  return mergeRecords([{ ...sidecar, captureTime }, embedded]);
}

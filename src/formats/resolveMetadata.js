import { MAX_BLOCK_BYTES, MAX_TAKEOUT_BYTES } from './limits';
import { areBeyondZoneOffset, DATE_SOURCE, toTimestamp } from './metadata/captureTime';
import { findLocalTimeInName, parseFileNameDate } from './metadata/fileNameDate';
import { mergeRecords, toRecord } from './metadata/mergeRecords';
import { METADATA_FIELDS } from './metadata/metadataFields';
import { parseTakeout } from './metadata/takeout';
import { buildXmpRecord } from './metadata/xmp';
import { parseXmpProperties } from './metadata/xmpProperties';

/** These dates say when a file was written, which can be long after the picture was taken. */
const FILE_DATE_SOURCES = [DATE_SOURCE.fileCreation, DATE_SOURCE.videoHeader];
/** More than a time zone and a name without a time of day can account for. */
const MIN_SCAN_DELAY_MS = 2 * 86_400_000;

/** Editors repeat the capture time less precisely, but its sub-seconds tell burst frames apart. */
function completeCaptureTime(sidecarTime, embeddedTime) {
  const isRepeated =
    sidecarTime &&
    embeddedTime?.takenAt.startsWith(sidecarTime.takenAt) &&
    !FILE_DATE_SOURCES.includes(embeddedTime.takenAtSource);
  if (!isRepeated) {
    return sidecarTime;
  }
  return {
    ...embeddedTime,
    takenAtSubseconds: embeddedTime.takenAtSubseconds ?? sidecarTime.takenAtSubseconds,
    takenAtOffset: sidecarTime.takenAtOffset ?? embeddedTime.takenAtOffset,
  };
}

/** Each value of the sidecar replaces the embedded one. */
function applyXmpSidecar(metadata, xmpBytes) {
  const sidecar = buildXmpRecord(parseXmpProperties(xmpBytes), DATE_SOURCE.xmpSidecar);
  const embedded = toRecord(metadata);
  for (const { name, isReplacedBySidecar } of METADATA_FIELDS) {
    if (isReplacedBySidecar && sidecar[name].length > 0) {
      embedded[name] = [];
    }
  }
  const captureTime = completeCaptureTime(sidecar.captureTime, embedded.captureTime);
  return mergeRecords([{ ...sidecar, captureTime }, embedded]);
}

/** Takeout's time is UTC, so the file's own time stays when only a time zone separates them. */
function isTakeoutTimeBetter({ takenAt, takenAtSource }, takeoutTime) {
  return (
    takenAt === null ||
    (FILE_DATE_SOURCES.includes(takenAtSource) && areBeyondZoneOffset(takenAt, takeoutTime.takenAt))
  );
}

/** The sidecar supplies what the file lacks. */
function applyTakeout(metadata, takeoutBytes, fileName) {
  const { captureTime, ...takeout } = parseTakeout(takeoutBytes);
  const merged = mergeRecords([toRecord(metadata), takeout]);
  if (!captureTime || !isTakeoutTimeBetter(metadata, captureTime)) {
    return merged;
  }
  const localTime = findLocalTimeInName(fileName, captureTime.takenAt) ?? captureTime;
  return { ...merged, ...localTime, takenAtSource: DATE_SOURCE.takeout };
}

/** A scan or a digitized tape is named after the day of its picture, long before the file's. */
function applyFileNameDate(metadata, fileName) {
  const { takenAt, takenAtSource } = metadata;
  if (takenAt !== null && !FILE_DATE_SOURCES.includes(takenAtSource)) {
    return metadata;
  }
  const nameDate = parseFileNameDate(fileName);
  const isBetter =
    nameDate &&
    (takenAt === null || toTimestamp(takenAt) - toTimestamp(nameDate.takenAt) > MIN_SCAN_DELAY_MS);
  return isBetter ? { ...metadata, ...nameDate } : metadata;
}

/**
 * Returns the `metadata` of readMediaInfo with what the file's sidecars and name add. The bytes of
 * a sidecar can be null; a damaged one, or one over its limit, is skipped.
 */
export function resolveMetadata({ metadata, fileName, xmpBytes, takeoutBytes }) {
  let resolved = metadata;
  if (xmpBytes && xmpBytes.length <= MAX_BLOCK_BYTES) {
    resolved = applyXmpSidecar(resolved, xmpBytes);
  }
  if (takeoutBytes && takeoutBytes.length <= MAX_TAKEOUT_BYTES) {
    resolved = applyTakeout(resolved, takeoutBytes, fileName);
  }
  return applyFileNameDate(resolved, fileName);
}

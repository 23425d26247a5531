// A capture time is `{ takenAt, takenAtSubseconds, takenAtOffset, takenAtSource }`. `takenAt` is
// wall-clock text that ends where the knowledge ends: 1978, 1965-07, 2019-07-14 or with seconds.

import { parseText } from './values';

export const DATE_SOURCE = {
  /** EXIF DateTimeOriginal, or a video's creation date tag or its header with an offset tag. */
  camera: 'camera',
  /** The capture date in embedded XMP or IPTC, which an editor writes. */
  editor: 'editor',
  /** When the file was made or scanned. */
  fileCreation: 'fileCreation',
  /** The movie header, which is in UTC for phones and in local time for many cameras. */
  videoHeader: 'videoHeader',
  xmpSidecar: 'xmpSidecar',
  takeout: 'takeout',
  fileName: 'fileName',
};

const DATE_PATTERN =
  /^(\d{4})(?:[:/-]?(\d\d| {2})(?:[:/-]?(\d\d| {2})(?:[T ]+(\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)?)?)?)? ?(.*)$/;
const OFFSET_PATTERN = /^([+-](?:0\d|1[0-4])):?([0-5]\d)?$/;
/** EXIF fills the unknown parts of a date with spaces. */
const BLANK_REMAINDER_PATTERN = /^[\s:]*$/;
const FULL_LENGTH = 'YYYY-MM-DDTHH:MM:SS'.length;
/** Smaller years are placeholders, such as 0000 and 0001. */
const MIN_YEAR = 1000;

const MS_PER_MINUTE = 60_000;
const ZONE_STEP_MS = 15 * MS_PER_MINUTE;
const MAX_ZONE_OFFSET_MS = 14 * 60 * MS_PER_MINUTE;
/** The video of a Live Photo starts up to three seconds before its still. */
const MAX_PAIR_DIFFERENCE_MS = 10_000;

/** Returns whether a date was derived from something else than the picture's own metadata. */
export function isInferredDateSource(takenAtSource) {
  return takenAtSource === DATE_SOURCE.fileName || takenAtSource === DATE_SOURCE.takeout;
}

export function hasTimeOfDay(takenAt) {
  return takenAt.length === FULL_LENGTH;
}

/** Returns the milliseconds of `takenAt` as if it were in UTC; of a partial date, its start. */
export function toTimestamp(takenAt) {
  return Date.parse(`${takenAt}${'0000-01-01T00:00:00'.slice(takenAt.length)}Z`);
}

export function formatTimestamp(timestamp) {
  return new Date(timestamp).toISOString().slice(0, FULL_LENGTH);
}

/** Returns "+01:00" for "+0100", "+01" and "+01:00", or null. */
export function parseOffset(text) {
  const match = OFFSET_PATTERN.exec(text === 'Z' ? '+00:00' : (text ?? ''));
  return match && `${match[1]}:${match[2] ?? '00'}`;
}

/** IPTC writes 00 for an unknown month or day. */
function joinKnownParts([year, month, day, hour, minute, second = '00']) {
  if (!(Number(month) > 0)) {
    return Number(day) > 0 ? null : year;
  }
  if (!(Number(day) > 0)) {
    return `${year}-${month}`;
  }
  return `${year}-${month}-${day}${hour ? `T${hour}:${minute}:${second}` : ''}`;
}

/** Date rolls 30 February over to March, so the text is compared with its round trip. */
function isValidDate(takenAt) {
  const timestamp = toTimestamp(takenAt);
  return (
    Number(takenAt.slice(0, 4)) >= MIN_YEAR &&
    !Number.isNaN(timestamp) &&
    formatTimestamp(timestamp).startsWith(takenAt)
  );
}

/** Returns the capture time of an EXIF, IPTC or ISO 8601 date, or null. No zone is applied. */
export function parseCaptureTime(text, takenAtSource, { subseconds, offset } = {}) {
  const match = DATE_PATTERN.exec(parseText(text) ?? '');
  if (!match) {
    return null;
  }
  const [day, fraction, remainder] = [match[3], match[7], match[8]];
  const takenAt = joinKnownParts(match.slice(1, 7));
  const isOtherText = day === undefined && !BLANK_REMAINDER_PATTERN.test(remainder);
  if (takenAt === null || isOtherText || !isValidDate(takenAt)) {
    return null;
  }
  if (!hasTimeOfDay(takenAt)) {
    return { takenAt, takenAtSubseconds: null, takenAtOffset: null, takenAtSource };
  }
  return {
    takenAt,
    takenAtSubseconds: /^\d+/.exec(parseText(subseconds) ?? fraction ?? '')?.[0] ?? null,
    takenAtOffset: parseOffset(parseText(offset) ?? remainder),
    takenAtSource,
  };
}

/** Parses the DateCreated of XMP or IPTC, to which editors add midnight when no time is known. */
export function parseDateCreated(text, takenAtSource) {
  const captureTime = parseCaptureTime(text, takenAtSource);
  const [date, time] = captureTime?.takenAt.split('T') ?? [];
  return time === '00:00:00' ? parseCaptureTime(date, takenAtSource) : captureTime;
}

/** Returns the UTC offset within `toleranceMs` of `differenceMs`, in milliseconds, or null. */
export function findZoneOffset(differenceMs, toleranceMs) {
  const offsetMs = Math.round(differenceMs / ZONE_STEP_MS) * ZONE_STEP_MS;
  const isOffset =
    Math.abs(offsetMs) <= MAX_ZONE_OFFSET_MS && Math.abs(differenceMs - offsetMs) <= toleranceMs;
  return isOffset ? offsetMs : null;
}

/** Returns whether two wall clocks differ by more than time zones can. */
export function areBeyondZoneOffset(takenAt, otherTakenAt) {
  const differenceMs = Math.abs(toTimestamp(takenAt) - toTimestamp(otherTakenAt));
  return differenceMs > MAX_ZONE_OFFSET_MS + ZONE_STEP_MS;
}

/** Returns "-03:30" for -210 minutes. */
export function formatOffset(offsetMinutes) {
  const hoursAndMinutes = formatTimestamp(Math.abs(offsetMinutes) * MS_PER_MINUTE).slice(11, 16);
  return `${offsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** Returns the capture time of the UTC time `takenAt` in the zone of `offset`, such as "+01:00". */
export function convertFromUtc(takenAt, offset, takenAtSource) {
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${offset}`);
  return parseCaptureTime(formatTimestamp(toTimestamp(takenAt) + offsetMs), takenAtSource, {
    offset,
  });
}

/** A sidecar's correction or a scan date can be in one file of a pair and not in the other. */
function hasRecordedTime({ takenAt, takenAtSource }) {
  const { xmpSidecar, fileCreation } = DATE_SOURCE;
  return (
    Boolean(takenAt) &&
    !isInferredDateSource(takenAtSource) &&
    ![xmpSidecar, fileCreation].includes(takenAtSource)
  );
}

/** Returns whether two files record capture times that cannot be those of one shot. */
export function doCaptureTimesDisagree(file, otherFile) {
  const files = [file, otherFile];
  if (!files.every(hasRecordedTime)) {
    return false;
  }
  if (!files.every(({ takenAt }) => hasTimeOfDay(takenAt))) {
    return (
      !file.takenAt.startsWith(otherFile.takenAt) && !otherFile.takenAt.startsWith(file.takenAt)
    );
  }
  const differenceMs = toTimestamp(file.takenAt) - toTimestamp(otherFile.takenAt);
  // A row that has no takenAtSource yet can hold the time of a movie header too.
  const canBeUtc = files.some(
    ({ takenAtSource }) => (takenAtSource ?? DATE_SOURCE.videoHeader) === DATE_SOURCE.videoHeader,
  );
  return canBeUtc
    ? findZoneOffset(differenceMs, MAX_PAIR_DIFFERENCE_MS) === null
    : Math.abs(differenceMs) > MAX_PAIR_DIFFERENCE_MS;
}

import { splitFileName } from '@/core/paths';
import {
  DATE_SOURCE,
  findZoneOffset,
  formatOffset,
  hasTimeOfDay,
  parseCaptureTime,
  toTimestamp,
} from './captureTime';

// 20190714 or 2019-07-14, with no digit before it. Captures what precedes it and the separator.
const DATE_PATTERN = /(^|\D)((?:19|20)\d\d)([-_. ]?)(\d\d)\3(\d\d)/g;
/** 24.12.1998. With dots the day comes first; with other separators it depends on the country. */
const DAY_FIRST_PATTERN = /(^|[^\d.])(\d\d)\.(\d\d)\.((?:19|20)\d\d)(?!\.?\d)/g;
// _154733, _220651983, -21-58-10-982, " at 4.38.44 PM", " um 10.45.52".
const SEPARATED_TIME_PATTERN =
  /^(?:[-_ T]|,? \S{1,5} | a las | à | - )(\d\d?)([-_.: h])(\d\d)(?:\2|m)(\d\d)(?!\d)(?:\s?([ap])\.?\s?m\b)?/i;
const COMPACT_TIME_PATTERN = /^[-_ T]?(\d\d)()(\d\d)(\d\d)(?:\d{3})?(?!\d)/;
/** The digits of a UUID or a hash can look like a date. */
const HEXADECIMAL_ID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|(?=\d*[a-f])[\da-f]{20,}/gi;
const UTC_NAME_PATTERN = /^PXL_|_iOS\b/;

/** Eight digits are more often a number than a date from before digital photography. */
const MIN_COMPACT_YEAR = 1980;
const UNSET_CLOCK_TIMES = ['1970-01-01', '1980-01-01', '2002-12-08T12:00:00'];
const MS_PER_DAY = 86_400_000;
/** Between the start of a recording and the writing of its header or name. */
const MAX_CLOCK_DIFFERENCE_MS = 120_000;

function parseTime(text) {
  const match = SEPARATED_TIME_PATTERN.exec(text) ?? COMPACT_TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, hourText, , minute, second, dayPeriod] = match;
  const periodStartHour = dayPeriod?.toLowerCase() === 'p' ? 12 : 0;
  const hour = dayPeriod ? (Number(hourText) % 12) + periodStartHour : hourText;
  return `${String(hour).padStart(2, '0')}:${minute}:${second}`;
}

function isPlausible({ takenAt }) {
  return (
    toTimestamp(takenAt) < Date.now() + MS_PER_DAY &&
    !UNSET_CLOCK_TIMES.some((unsetTime) => takenAt.startsWith(unsetTime))
  );
}

/** `remainder` is the part of the name behind the date. */
function parseMatch([, , year, separator, month, day], remainder, offset) {
  const isTooEarly = separator === '' && Number(year) < MIN_COMPACT_YEAR;
  if (isTooEarly || month === '00' || day === '00') {
    return null;
  }
  const date = `${year}-${month}-${day}`;
  const time = parseTime(remainder);
  const dateWithTime =
    time && parseCaptureTime(`${date}T${time}`, DATE_SOURCE.fileName, { offset });
  const isPartOfNumber = /^\d/.test(remainder);
  return dateWithTime ?? (isPartOfNumber ? null : parseCaptureTime(date, DATE_SOURCE.fileName));
}

/** Returns the capture time that `fileName` states, or null. A name in UTC has offset +00:00. */
export function parseFileNameDate(fileName) {
  const stem = splitFileName(fileName)
    .stem.replace(HEXADECIMAL_ID_PATTERN, '#')
    .replace(DAY_FIRST_PATTERN, '$1$4-$3-$2');
  const offset = UTC_NAME_PATTERN.test(stem) ? 'Z' : undefined;
  for (const match of stem.matchAll(DATE_PATTERN)) {
    const captureTime = parseMatch(match, stem.slice(match.index + match[0].length), offset);
    if (captureTime && isPlausible(captureTime)) {
      return captureTime;
    }
  }
  return null;
}

/**
 * Returns the local time in `fileName` when it is `utcTakenAt` in another time zone, or null. The
 * header of a video can hold the end of the recording, which is `durationSec` after its name.
 */
export function findLocalTimeInName(fileName, utcTakenAt, durationSec = 0) {
  const nameDate = parseFileNameDate(fileName);
  if (!nameDate || !hasTimeOfDay(nameDate.takenAt) || nameDate.takenAtOffset !== null) {
    return null;
  }
  const differenceMs = toTimestamp(nameDate.takenAt) - toTimestamp(utcTakenAt);
  const offsetMs =
    findZoneOffset(differenceMs + durationSec * 1000, MAX_CLOCK_DIFFERENCE_MS) ??
    findZoneOffset(differenceMs, MAX_CLOCK_DIFFERENCE_MS);
  const isOtherZone = offsetMs !== null && offsetMs !== 0;
  return isOtherZone ? { ...nameDate, takenAtOffset: formatOffset(offsetMs / 60_000) } : null;
}

// Converts EXIF, IPTC, XMP and QuickTime values to metadata fields. Invalid values give null.

const DATE_PATTERN =
  /^(\d{4})[:/-]?(\d\d)[:/-]?(\d\d)(?:[T ]+(\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)?)? ?(.*)$/;
const OFFSET_PATTERN = /^([+-](?:0\d|1[0-4])):?([0-5]\d)?$/;

/** Returns the trimmed text before the first NUL, in NFC. */
export function parseText(value) {
  return (typeof value === 'string' && value.split('\0', 1)[0].trim().normalize('NFC')) || null;
}

export function parsePositiveNumber(value) {
  return Number.isFinite(value) && value > 0 ? value : null;
}

/** Rounds an aperture or a focal length: 1.78 is often stored as 1244236/699009. */
export function parseLensMeasure(value) {
  return parsePositiveNumber(Math.round(value * 100) / 100);
}

export function parseIso(value) {
  return parsePositiveNumber(Math.round(value));
}

function parseOffset(text) {
  const match = OFFSET_PATTERN.exec(text === 'Z' ? '+00:00' : (text ?? ''));
  return match && `${match[1]}:${match[2] ?? '00'}`;
}

/** Returns the three capture time fields of an EXIF, IPTC or ISO 8601 date. No zone is applied. */
export function parseCaptureTime(text, { subseconds, offset } = {}) {
  const match = DATE_PATTERN.exec(parseText(text) ?? '');
  if (!match) {
    return null;
  }
  const [, year, month, day, hour = '00', minute = '00', second = '00', fraction, zone] = match;
  const takenAt = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  const date = new Date(`${takenAt}Z`);
  // Date rolls 30 February over to March, so the day is compared too.
  if (year === '0000' || date.getUTCDate() !== Number(day)) {
    return null;
  }
  return {
    takenAt,
    takenAtSubseconds: /^\d+/.exec(parseText(subseconds) ?? fraction ?? '')?.[0] ?? null,
    takenAtOffset: parseOffset(parseText(offset) ?? zone),
  };
}

/** Returns the three location fields. Cameras without a GPS fix write (0, 0). */
export function parseLocation(lat, lon, altitudeM) {
  const isValid =
    Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!isValid || (lat === 0 && lon === 0)) {
    return null;
  }
  return { lat, lon, altitudeM: Number.isFinite(altitudeM) ? altitudeM : null };
}

/** Returns null for the placeholders that cameras write when a lens reports no name. */
export function parseLens(value) {
  const lens = parseText(value);
  return lens === null || /^(-+|n\/a|unknown|0(\.0)? ?mm f\/0(\.0)?)$/i.test(lens) ? null : lens;
}

export function parseKeywords(values) {
  return Array.from(new Set(values.map(parseText).filter((keyword) => keyword !== null)));
}

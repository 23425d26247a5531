// Converts EXIF, IPTC, XMP and QuickTime values to metadata fields. Invalid values give null.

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

/** Returns the distinct texts among `values`. */
export function parseTexts(values) {
  return Array.from(new Set(values.map(parseText).filter((text) => text !== null)));
}

/** Returns whole stars from 0 to 5, or -1 for a rejected photo. */
export function parseRating(value) {
  return Number.isFinite(value) && value >= -1 && value <= 5 ? Math.round(value) : null;
}

import { decodeUtf8 } from '../bytes';
import { parseKeywords } from './values';

const NO_CAPTURE_TIME = { takenAt: null, takenAtSubseconds: null, takenAtOffset: null };
const NO_LOCATION = { lat: null, lon: null, altitudeM: null };

const MAX_IPTC_KEYWORD_BYTES = 64;

/** Returns the whole characters of `keyword` that fit into IPTC, or null when all of them do. */
function truncateKeyword(keyword) {
  const bytes = new TextEncoder().encode(keyword);
  if (bytes.length <= MAX_IPTC_KEYWORD_BYTES) {
    return null;
  }
  const text = decodeUtf8(bytes.subarray(0, MAX_IPTC_KEYWORD_BYTES));
  return text.replace(/\uFFFD$/, '').trim();
}

/** Editors write a long keyword to XMP in full and to IPTC truncated; it counts once. */
function uniteKeywords(records) {
  const keywords = parseKeywords(records.flatMap((record) => record.keywords ?? []));
  const truncatedKeywords = new Set(keywords.map(truncateKeyword));
  return keywords.filter((keyword) => !truncatedKeywords.has(keyword));
}

/**
 * Returns the metadata of `records`. A record holds what one EXIF, XMP, IPTC or QuickTime block
 * says; the first record with a value wins, and keywords are united. `creationTime` is when the
 * file was made or scanned, and counts only when no record has a `captureTime`.
 */
export function mergeRecords(records) {
  const findValue = (name) => records.find((record) => record[name])?.[name] ?? null;
  return {
    ...(findValue('captureTime') ?? findValue('creationTime') ?? NO_CAPTURE_TIME),
    camera: findValue('camera'),
    lens: findValue('lens'),
    iso: findValue('iso'),
    aperture: findValue('aperture'),
    exposureSec: findValue('exposureSec'),
    focalLengthMm: findValue('focalLengthMm'),
    ...(findValue('location') ?? NO_LOCATION),
    iptcKeywords: uniteKeywords(records),
    iptcCaption: findValue('caption'),
  };
}

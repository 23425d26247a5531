import { decodeText } from '../bytes';
import { DATE_SOURCE, formatTimestamp, parseCaptureTime } from './captureTime';
import { parseLocation, parseTexts } from './values';

const MAX_UNIX_SECONDS = Date.UTC(9999, 0) / 1000;

function parseJson(bytes) {
  try {
    // trim removes a byte order mark.
    return JSON.parse(decodeText(bytes).trim());
  } catch {
    return null;
  }
}

/** The timestamp is in UTC seconds, and 0 when it is unknown. */
function parseTakenTime(timestamp) {
  const seconds = ['string', 'number'].includes(typeof timestamp) ? Number(timestamp) : 0;
  return seconds !== 0 && Math.abs(seconds) < MAX_UNIX_SECONDS
    ? parseCaptureTime(formatTimestamp(seconds * 1000), DATE_SOURCE.takeout, { offset: 'Z' })
    : null;
}

/** Takeout writes altitude 0 when it is unknown. */
function parseGeoData(geoData) {
  return parseLocation(geoData?.latitude, geoData?.longitude, geoData?.altitude || null);
}

/**
 * Returns the metadata record of a Google Takeout sidecar, which is empty for a damaged one. Its
 * "title" is the name of the uploaded file, and no title.
 */
export function parseTakeout(bytes) {
  const { photoTakenTime, geoData, geoDataExif, description, people } = parseJson(bytes) ?? {};
  return {
    captureTime: parseTakenTime(photoTakenTime?.timestamp),
    location: parseGeoData(geoData) ?? parseGeoData(geoDataExif),
    descriptions: parseTexts([description]),
    people: parseTexts(Array.isArray(people) ? people.map((person) => person?.name) : []),
  };
}

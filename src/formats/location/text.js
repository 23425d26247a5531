// How a location looks in the name of a field and in free text.

import { decodeLatin1 } from '../bytes';
import { KIND } from './regions';

const SPACE = 0x20;

const POSITION_NAME_PATTERN = /latitude|longt?itude|location|coordinates|geotag|^(lat|lon|lng)$/i;
const PLACE_NAME_PATTERN = /^(city|state|province(state)?|country(code|name)?|worldregion)$/i;
const RECEIVER_NAME_PATTERN = /^gps|GPS|Gps|[Aa]ltitude/;
/** EXIF's SubjectLocation is in pixels, and the others are no places either. */
const UNRELATED_NAME_PATTERN = /(subject|schema|al|dis)location/i;

const COORDINATE_PATTERN = new RegExp(
  [
    // ISO 6709: +48.8584+002.2945/
    /[+-]\d{1,6}\.\d{2,}[+-]\d{1,7}\.\d{2,}([+-][\d.]+)?\//,
    // ISO 6709 without its final slash needs more digits to differ from other numbers.
    /[+-]\d\d\.\d{4,}[+-]\d{2,3}\.\d{4,}/,
    // A labelled value: geo:lat=48.8584, "longitude": 2.2945, GPS (2.2945, 48.8584)
    /\b(gps ?)?(lat(itude)?|lon(gt?itude)?|lng|gps|geo)["']?\s?[:=(]\s?[("']?[NSEW+-]?\d+[.,]\d{2}[\d., +-]*/,
    // Degrees and minutes, in UTF-8, Windows-1252 or ExifTool's form: 48°51'30"N, 48 deg 51' 30" N
    /\d ?(\xc2?[\xb0\xba]|deg) ?\d[\d.,'" \x80-\xff]{0,24}[NS]\b/,
    // The hemisphere comes first: N 48° 51.504, N48.8584 E2.2945
    /\b[NS] ?\d\d?(\xc2?[\xb0\xba] ?\d\d?[.,' ]+\d|\.\d{3,}[,\xc2\xb0\xba ]+[EW] ?\d)/,
    // Decimal degrees with a hemisphere: 48.8584° N, 2.2945° E
    /\d\.\d{2,}[\xc2\xb0\xba ]*[NS][,; ]+\d{1,3}\.\d/,
    // A pair as map apps and their links give it: 48.8584, 2.2945. Editors' settings are longer
    // lists of such numbers, or start with a fraction of 1.
    /\b(?<!\.|\d, ?-?)([1-9]|[1-8]\d)\.\d{4,}(,|%2C) ?-?1?\d\d?\.\d{4,}(?!\d|, ?-?\d+\.\d{4})/,
    // An NMEA sentence of a GPS receiver.
    /\$G[PN](RMC|GGA|GLL),[\w.,]*/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'i',
);
/**
 * Binary data names a field but encodes its value: content credentials, the logs of dashboard
 * cameras, a former movie header, GoPro's records, and the signature of Insta360's trailer.
 */
const BINARY_LABEL_PATTERN = /latitude|longt?itude|freeGPS |\xa9xyz|GPS5l|8db42d694ccc4187/i;

/** Returns the KIND of a field by its name, such as "exif:GPSLatitude", or null. */
export function classifyFieldName(name) {
  const localName = name.slice(name.lastIndexOf(':') + 1);
  if (UNRELATED_NAME_PATTERN.test(localName)) {
    return null;
  }
  if (POSITION_NAME_PATTERN.test(localName) || PLACE_NAME_PATTERN.test(localName)) {
    return KIND.location;
  }
  return RECEIVER_NAME_PATTERN.test(localName) ? KIND.opaque : null;
}

/** Removing NUL makes the ASCII characters of UTF-16 text searchable. */
export function decodeSearchableText(bytes) {
  return decodeLatin1(bytes).replace(/\0+/g, '');
}

export function hasCoordinates(text) {
  return COORDINATE_PATTERN.test(text);
}

/** Returns whether data of an unknown layout names or spells out a position. */
export function suggestsLocation(bytes) {
  const text = decodeSearchableText(bytes);
  return hasCoordinates(text) || BINARY_LABEL_PATTERN.test(text);
}

export function createSpaces(length) {
  return new Uint8Array(length).fill(SPACE);
}

/** Erases a keyword, comment or other text value that spells out coordinates. */
export async function inspectText(region) {
  if (hasCoordinates(decodeSearchableText(await region.readAll()))) {
    region.erase(KIND.location);
  }
}

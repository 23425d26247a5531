// The resizer writes no metadata, so a re-encoded picture gets a small EXIF block of its own.

import { concatenateBytes, encodeLatin1 } from '../bytes';
import { MARKER } from '../containers/jpegSegments';
import { FIELD_TYPE, TAG } from '../tiff/tags';

const ASCII_TYPE = 2;
const EXIF_TAG = {
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  subsecTimeOriginal: 0x9291,
};
const GPS_TAG = { latRef: 1, lat: 2, lonRef: 3, lon: 4 };
const TIFF_HEADER = 'MM\0\x2a\0\0\0\x08';
const ENTRY_LENGTH = 12;
const SECOND_DENOMINATOR = 10_000;
/** EXIF writes the unknown parts of a date as spaces. */
const BLANK_DATE = '    :  :     :  :  ';

function encodeIntegers(byteCount, values) {
  return Uint8Array.from({ length: values.length * byteCount }, (_, index) => {
    const shift = 8 * (byteCount - 1 - (index % byteCount));
    return values[Math.floor(index / byteCount)] >>> shift;
  });
}

function createTextEntry(tag, text) {
  return { tag, type: ASCII_TYPE, count: text.length + 1, bytes: encodeLatin1(`${text}\0`) };
}

function createCoordinateEntry(tag, coordinate) {
  const units = Math.round(Math.abs(coordinate) * 3600 * SECOND_DENOMINATOR);
  const minutes = Math.floor(units / (60 * SECOND_DENOMINATOR));
  const seconds = units % (60 * SECOND_DENOMINATOR);
  const terms = [Math.floor(minutes / 60), 1, minutes % 60, 1, seconds, SECOND_DENOMINATOR];
  return { tag, type: FIELD_TYPE.rational, count: 3, bytes: encodeIntegers(4, terms) };
}

const getTableLength = (entryCount) => 2 + entryCount * ENTRY_LENGTH + 4;

/** Returns a directory at `position`, followed by the values that do not fit into its entries. */
function encodeDirectory(entries, position) {
  const values = [];
  let valuePosition = position + getTableLength(entries.length);
  const encodedEntries = entries.flatMap(({ tag, type, count, bytes }) => {
    let field = concatenateBytes([bytes, new Uint8Array(4)]).subarray(0, 4);
    if (bytes.length > 4) {
      field = encodeIntegers(4, [valuePosition]);
      values.push(bytes, new Uint8Array(bytes.length % 2));
      valuePosition += bytes.length + (bytes.length % 2);
    }
    return [encodeIntegers(2, [tag, type]), encodeIntegers(4, [count]), field];
  });
  const entryCount = encodeIntegers(2, [entries.length]);
  return concatenateBytes([entryCount, ...encodedEntries, new Uint8Array(4), ...values]);
}

function listDateEntries({ takenAt, takenAtOffset, takenAtSubseconds }) {
  const date = takenAt?.replace(/-/g, ':').replace('T', ' ');
  return [
    date && createTextEntry(EXIF_TAG.dateTimeOriginal, date + BLANK_DATE.slice(date.length)),
    takenAtOffset && createTextEntry(EXIF_TAG.offsetTimeOriginal, takenAtOffset),
    takenAtSubseconds && createTextEntry(EXIF_TAG.subsecTimeOriginal, String(takenAtSubseconds)),
  ].filter(Boolean);
}

function listGpsEntries({ lat, lon }) {
  return [
    createTextEntry(GPS_TAG.latRef, lat < 0 ? 'S' : 'N'),
    createCoordinateEntry(GPS_TAG.lat, lat),
    createTextEntry(GPS_TAG.lonRef, lon < 0 ? 'W' : 'E'),
    createCoordinateEntry(GPS_TAG.lon, lon),
  ];
}

/** Returns `jpeg` with the `takenAt` fields of `captureTime` and the `location`; each can be null. */
export function writeExif(jpeg, { captureTime, location }) {
  const directories = [
    { tag: TAG.exifDirectory, entries: captureTime ? listDateEntries(captureTime) : [] },
    { tag: TAG.gpsDirectory, entries: location ? listGpsEntries(location) : [] },
  ].filter(({ entries }) => entries.length > 0);
  if (directories.length === 0) {
    return jpeg;
  }
  const encodedDirectories = [];
  let position = TIFF_HEADER.length + getTableLength(directories.length);
  const links = directories.map(({ tag, entries }) => {
    const link = { tag, type: FIELD_TYPE.long, count: 1, bytes: encodeIntegers(4, [position]) };
    const bytes = encodeDirectory(entries, position);
    encodedDirectories.push(bytes);
    position += bytes.length;
    return link;
  });
  const payload = concatenateBytes([
    encodeLatin1(`Exif\0\0${TIFF_HEADER}`),
    encodeDirectory(links, TIFF_HEADER.length),
    ...encodedDirectories,
  ]);
  const header = concatenateBytes([[0xff, MARKER.app1], encodeIntegers(2, [payload.length + 2])]);
  return concatenateBytes([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

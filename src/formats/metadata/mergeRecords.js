import { parseKeywords } from './values';

const NO_CAPTURE_TIME = { takenAt: null, takenAtSubseconds: null, takenAtOffset: null };
const NO_LOCATION = { lat: null, lon: null, altitudeM: null };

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
    iptcKeywords: parseKeywords(records.flatMap((record) => record.keywords ?? [])),
    iptcCaption: findValue('caption'),
  };
}

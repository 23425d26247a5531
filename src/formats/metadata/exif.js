import { readOptionalPart } from '../corruption';
import { readNikonIso } from '../raw/makerNotes';
import { TAG } from '../tiff/tags';
import { formatCameraName } from './cameraName';
import { DATE_SOURCE, parseCaptureTime } from './captureTime';
import { compactExif } from './compactExif';
import { exifr } from './exifr';
import {
  parseIso,
  parseLens,
  parseLensMeasure,
  parseLocation,
  parsePositiveNumber,
} from './values';

const MAIN_TAG = { make: 0x010f, model: 0x0110, orientation: 0x0112 };
const EXIF_TAG = {
  exposureTime: 0x829a,
  fNumber: 0x829d,
  iso: 0x8827,
  recommendedExposureIndex: 0x8832,
  dateTimeOriginal: 0x9003,
  dateTimeDigitized: 0x9004,
  offsetTimeOriginal: 0x9011,
  offsetTimeDigitized: 0x9012,
  shutterSpeedValue: 0x9201,
  apertureValue: 0x9202,
  focalLength: 0x920a,
  subsecTimeOriginal: 0x9291,
  subsecTimeDigitized: 0x9292,
  lensModel: 0xa434,
};
const GPS_TAG = { latRef: 1, lat: 2, lonRef: 3, lon: 4, altitudeRef: 5, altitude: 6 };

// TIFF/EP, which some RAW formats follow, puts EXIF tags into the main directory.
const COPIED_TAGS = {
  main: [...Object.values(MAIN_TAG), ...Object.values(EXIF_TAG)],
  exif: Object.values(EXIF_TAG),
  gps: Object.values(GPS_TAG),
};

// exifr caches its compiled options by the identity of this object.
const EXIFR_OPTIONS = {
  translateKeys: false,
  translateValues: false,
  reviveValues: false,
  mergeOutput: false,
};

/** The 16-bit ISO tag saturates at this value. */
const MAX_SHORT_ISO = 65535;

function getFirstValue(value) {
  return typeof value === 'object' ? value[0] : value;
}

function getIso(tags) {
  const iso = parseIso(getFirstValue(tags[EXIF_TAG.iso]));
  const exposureIndex = parseIso(tags[EXIF_TAG.recommendedExposureIndex]);
  return iso === null || iso === MAX_SHORT_ISO ? (exposureIndex ?? iso) : iso;
}

// apertureValue and shutterSpeedValue are in APEX units. Cameras write 0 for an unknown value.
function getAperture(tags) {
  const apexValue = tags[EXIF_TAG.apertureValue];
  return (
    parseLensMeasure(tags[EXIF_TAG.fNumber]) ??
    (apexValue ? parseLensMeasure(2 ** (apexValue / 2)) : null)
  );
}

function getExposureSec(tags) {
  const apexValue = tags[EXIF_TAG.shutterSpeedValue];
  return (
    parsePositiveNumber(tags[EXIF_TAG.exposureTime]) ??
    (apexValue ? parsePositiveNumber(Number((2 ** -apexValue).toPrecision(6))) : null)
  );
}

/** Some writers store unused minutes or seconds as 0/0, which exifr's own conversion makes NaN. */
function toDegrees(value, reference) {
  const [degrees, minutes, seconds] = Array.isArray(value) ? value : [value];
  const sign = /^[SW]/i.test(reference) ? -1 : 1;
  return sign * (degrees + (minutes || 0) / 60 + (seconds || 0) / 3600);
}

function getLocation(gps) {
  const altitudeSign = getFirstValue(gps[GPS_TAG.altitudeRef]) === 1 ? -1 : 1;
  return parseLocation(
    toDegrees(gps[GPS_TAG.lat], gps[GPS_TAG.latRef]),
    toDegrees(gps[GPS_TAG.lon], gps[GPS_TAG.lonRef]),
    altitudeSign * gps[GPS_TAG.altitude],
  );
}

/** Resolves with the metadata record of EXIF `directories`, and their `orientation`. */
export async function parseExif(directories) {
  const output = await exifr.parse(await compactExif(directories, COPIED_TAGS), EXIFR_OPTIONS);
  const tags = { ...output?.ifd0, ...output?.exif };
  const orientation = tags[MAIN_TAG.orientation];
  const camera = formatCameraName(tags[MAIN_TAG.make], tags[MAIN_TAG.model]);
  return {
    orientation: [1, 2, 3, 4, 5, 6, 7, 8].includes(orientation) ? orientation : null,
    captureTime: parseCaptureTime(tags[EXIF_TAG.dateTimeOriginal], DATE_SOURCE.camera, {
      subseconds: tags[EXIF_TAG.subsecTimeOriginal],
      offset: tags[EXIF_TAG.offsetTimeOriginal],
    }),
    creationTime: parseCaptureTime(tags[EXIF_TAG.dateTimeDigitized], DATE_SOURCE.fileCreation, {
      subseconds: tags[EXIF_TAG.subsecTimeDigitized],
      offset: tags[EXIF_TAG.offsetTimeDigitized],
    }),
    camera,
    lens: parseLens(tags[EXIF_TAG.lensModel]),
    iso:
      getIso(tags) ??
      parseIso(await readOptionalPart(() => readNikonIso(directories.exif, camera))),
    aperture: getAperture(tags),
    exposureSec: getExposureSec(tags),
    focalLengthMm: parseLensMeasure(tags[EXIF_TAG.focalLength]),
    hasMakerNote: directories.exif?.entries.has(TAG.makerNote) || null,
    location: getLocation(output?.gps ?? {}),
  };
}

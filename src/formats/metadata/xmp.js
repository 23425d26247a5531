import { formatCameraName } from './cameraName';
import {
  parseCaptureTime,
  parseIso,
  parseKeywords,
  parseLens,
  parseLensMeasure,
  parseLocation,
  parsePositiveNumber,
  parseText,
} from './values';
import { parseXmpProperties } from './xmpProperties';

/** Parses "28/10" or "2.8". */
function parseRational(text = '') {
  const [numerator, denominator = '1'] = text.split('/');
  return parseFloat(numerator) / parseFloat(denominator);
}

/** Parses "40,37.5N", "40,37,30N" or "-40.625". */
function parseCoordinate(text = '') {
  const [degrees, minutes = 0, seconds = 0] = text.split(',').map(parseFloat);
  const sign = /[SW]$/i.test(text.trim()) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/** Returns the metadata record of an XMP packet. */
export function parseXmp(bytes) {
  const getValues = parseXmpProperties(bytes);
  const getValue = (name) => getValues(name)[0];
  const getPositiveNumber = (name) => parsePositiveNumber(parseRational(getValue(name)));
  const altitudeSign = getValue('exif:GPSAltitudeRef') === '1' ? -1 : 1;
  return {
    captureTime:
      parseCaptureTime(getValue('exif:DateTimeOriginal')) ??
      parseCaptureTime(getValue('photoshop:DateCreated')),
    creationTime:
      parseCaptureTime(getValue('xmp:CreateDate')) ??
      parseCaptureTime(getValue('exif:DateTimeDigitized')),
    camera: formatCameraName(getValue('tiff:Make'), getValue('tiff:Model')),
    lens: parseLens(getValue('exifEX:LensModel')) ?? parseLens(getValue('aux:Lens')),
    iso: parseIso(
      getPositiveNumber('exifEX:PhotographicSensitivity') ??
        getPositiveNumber('exif:ISOSpeedRatings'),
    ),
    aperture: parseLensMeasure(getPositiveNumber('exif:FNumber')),
    exposureSec: getPositiveNumber('exif:ExposureTime'),
    focalLengthMm: parseLensMeasure(getPositiveNumber('exif:FocalLength')),
    location: parseLocation(
      parseCoordinate(getValue('exif:GPSLatitude')),
      parseCoordinate(getValue('exif:GPSLongitude')),
      altitudeSign * parseRational(getValue('exif:GPSAltitude')),
    ),
    keywords: parseKeywords(getValues('dc:subject')),
    caption: parseText(getValue('dc:description')),
  };
}

import { isBoilerplate } from './boilerplate';
import { formatCameraName } from './cameraName';
import { DATE_SOURCE, parseCaptureTime, parseDateCreated } from './captureTime';
import {
  parseIso,
  parseLens,
  parseLensMeasure,
  parseLocation,
  parsePositiveNumber,
  parseRating,
  parseText,
  parseTexts,
} from './values';

const REJECTED_RATING = -1;
/** The other region types are autofocus areas and barcodes. */
const PERSON_REGION_TYPES = [undefined, 'Face', 'Pet'];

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

/** digiKam and Lightroom reject a photo with a flag, and keep its stars. */
function getRating({ getText }) {
  const rating = parseRating(parseFloat(getText('xmp:Rating')));
  const isRejected = getText('digiKam:PickLabel') === '1' || getText('xmpDM:pick') === '-1';
  return isRejected && !(rating > 0) ? REJECTED_RATING : rating;
}

/** Returns the paths of hierarchical keywords, with "/" between their levels. */
function getKeywordPaths({ getTexts }) {
  const barPaths = [...getTexts('lr:hierarchicalSubject'), ...getTexts('mediapro:CatalogSets')];
  return parseTexts([
    ...getTexts('digiKam:TagsList'),
    ...getTexts('MicrosoftPhoto:LastKeywordXMP'),
    ...barPaths.map((path) => path.replace(/\|/g, '/')),
  ]);
}

function getPeople({ getTexts, getStructures }) {
  const getRegions = (name, listName) =>
    getStructures(name).flatMap((structure) => structure.getStructures(listName));
  return parseTexts([
    ...getRegions('mwg-rs:Regions', 'mwg-rs:RegionList')
      .filter((region) => PERSON_REGION_TYPES.includes(region.getText('mwg-rs:Type')))
      .map((region) => region.getText('mwg-rs:Name')),
    ...getRegions('MP:RegionInfo', 'MPRI:Regions').map((region) =>
      region.getText('MPReg:PersonDisplayName'),
    ),
    ...getTexts('Iptc4xmpExt:PersonInImage'),
    ...getStructures('Iptc4xmpExt:PersonInImageWDetails').map((person) =>
      person.getText('Iptc4xmpExt:PersonName'),
    ),
  ]);
}

function getPlaceNames({ getText, getStructures }) {
  const [place] = [
    ...getStructures('Iptc4xmpExt:LocationCreated'),
    ...getStructures('Iptc4xmpExt:LocationShown'),
  ];
  const getName = (name, fieldName) => parseText(getText(name) ?? place?.getText(fieldName));
  return {
    city: getName('photoshop:City', 'Iptc4xmpExt:City'),
    state: getName('photoshop:State', 'Iptc4xmpExt:ProvinceState'),
    country: getName('photoshop:Country', 'Iptc4xmpExt:CountryName'),
  };
}

function getWords(properties, camera) {
  const { getText, getTexts } = properties;
  const getUserTexts = (...names) =>
    parseTexts(names.map(getText)).filter((text) => !isBoilerplate(text, camera));
  return {
    iptcKeywords: parseTexts(getTexts('dc:subject')),
    iptcCaption: parseText(getText('dc:description')),
    title: parseText(getText('dc:title')),
    descriptions: getUserTexts('tiff:ImageDescription', 'photoshop:Headline'),
    comments: getUserTexts('exif:UserComment'),
    otherKeywords: getKeywordPaths(properties),
    people: getPeople(properties),
    ...getPlaceNames(properties),
    creator: parseText(parseTexts(getTexts('dc:creator')).join('; ')),
    copyright: parseText(getText('dc:rights')),
  };
}

/** Returns the metadata record of the result of parseXmpProperties. */
export function buildXmpRecord(properties, takenAtSource = DATE_SOURCE.editor) {
  const { getText } = properties;
  const getPositiveNumber = (name) => parsePositiveNumber(parseRational(getText(name)));
  const altitudeSign = getText('exif:GPSAltitudeRef') === '1' ? -1 : 1;
  const camera = formatCameraName(getText('tiff:Make'), getText('tiff:Model'));
  return {
    captureTime:
      parseCaptureTime(getText('exif:DateTimeOriginal'), takenAtSource) ??
      parseDateCreated(getText('photoshop:DateCreated'), takenAtSource),
    creationTime:
      parseCaptureTime(getText('xmp:CreateDate'), DATE_SOURCE.fileCreation) ??
      parseCaptureTime(getText('exif:DateTimeDigitized'), DATE_SOURCE.fileCreation),
    camera,
    lens: parseLens(getText('exifEX:LensModel')) ?? parseLens(getText('aux:Lens')),
    iso: parseIso(
      getPositiveNumber('exifEX:PhotographicSensitivity') ??
        getPositiveNumber('exif:ISOSpeedRatings'),
    ),
    aperture: parseLensMeasure(getPositiveNumber('exif:FNumber')),
    exposureSec: getPositiveNumber('exif:ExposureTime'),
    focalLengthMm: parseLensMeasure(getPositiveNumber('exif:FocalLength')),
    location: parseLocation(
      parseCoordinate(getText('exif:GPSLatitude')),
      parseCoordinate(getText('exif:GPSLongitude')),
      altitudeSign * parseRational(getText('exif:GPSAltitude')),
    ),
    rating: getRating(properties),
    ...getWords(properties, camera),
  };
}

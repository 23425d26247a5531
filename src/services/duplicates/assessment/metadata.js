import { FILE_FIELDS } from '@/database/fileFields';
import { isInferredDateSource } from '@/formats/metadata/captureTime';

/** These fields describe how the picture is stored. Every other field is metadata. */
const STORAGE_FIELD_NAMES = [
  ...['format', 'isRaw', 'width', 'height', 'orientation', 'durationSec', 'isHdr', 'hasMotion'],
  ...['hasDepth', 'hasAlpha', 'isAnimated', 'isLossless', 'bitDepth', 'jpegQuality'],
  ...['lacksEndMarker', 'takenAtSource'],
];

/** A field that is not listed here counts as `caption`, so a new one is protected by default. */
const FIELD_NAMES_BY_ADVANTAGE = {
  date: ['takenAt', 'takenAtSubseconds', 'takenAtOffset'],
  camera: ['camera', 'lens', 'iso', 'aperture', 'exposureSec', 'focalLengthMm', 'hasMakerNote'],
  location: ['lat', 'lon', 'altitudeM', 'city', 'state', 'country'],
  keywords: ['iptcKeywords', 'otherKeywords'],
  rating: ['rating'],
  people: ['people'],
};

const METADATA_FIELDS = FILE_FIELDS.filter(({ name }) => !STORAGE_FIELD_NAMES.includes(name)).map(
  ({ name }) => {
    const entry = Object.entries(FIELD_NAMES_BY_ADVANTAGE).find(([, names]) =>
      names.includes(name),
    );
    return { name, advantage: entry?.[0] ?? 'caption' };
  },
);

/** Editors write rational numbers with another precision. In degrees, this is about a meter. */
const NUMBER_TOLERANCE = 1e-5;

/** An inferred date is no evidence for or against, and cameras write a rating of 0 for none. */
function getValue(file, fieldName) {
  const isInferred =
    FIELD_NAMES_BY_ADVANTAGE.date.includes(fieldName) && isInferredDateSource(file.takenAtSource);
  return isInferred || (fieldName === 'rating' && file.rating === 0) ? null : file[fieldName];
}

/** Returns `held`, `missing` or `conflicting`: what the kept file has of a member's value. */
function compareField(file, keptFile, fieldName) {
  const [value, keptValue] = [getValue(file, fieldName), getValue(keptFile, fieldName)];
  if (Array.isArray(value)) {
    return value.every((item) => keptValue.includes(item)) ? 'held' : 'missing';
  }
  if (value === null || value === keptValue) {
    return 'held';
  }
  if (keptValue === null) {
    return 'missing';
  }
  // A date is cut to what is known, so a longer one can hold a shorter one.
  if (fieldName === 'takenAt' && (keptValue.startsWith(value) || value.startsWith(keptValue))) {
    return keptValue.length > value.length ? 'held' : 'missing';
  }
  const isClose = typeof value === 'number' && Math.abs(value - keptValue) <= NUMBER_TOLERANCE;
  return isClose ? 'held' : 'conflicting';
}

export function hasOtherCaptureTime(file, keptFile) {
  return ['takenAt', 'takenAtSubseconds'].some(
    (fieldName) => compareField(file, keptFile, fieldName) === 'conflicting',
  );
}

/** Returns the `advantages` for the values that `keptFile` lacks, and whether one differs. */
export function compareMetadata(file, keptFile) {
  const outcomes = METADATA_FIELDS.map(({ name }) => compareField(file, keptFile, name));
  return {
    advantages: METADATA_FIELDS.filter((_, index) => outcomes[index] === 'missing').map(
      ({ advantage }) => advantage,
    ),
    hasConflict: outcomes.includes('conflicting'),
  };
}

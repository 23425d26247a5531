// The properties that hold a rating or a date, as records of name to text. null removes one.

import { REJECTED_RATING } from '@/core/ratings';

const REJECT_FLAGS = { 'xmpDM:pick': '-1', 'digiKam:PickLabel': '1' };

export const lacksDay = (date) => date.length < 'YYYY-MM-DD'.length;

/** Stars lift a reject flag and leave any other flag as it is. */
function buildRatingProperties(document, rating) {
  const isRejected = rating === REJECTED_RATING;
  const properties = { 'xmp:Rating': String(rating) };
  for (const [name, flag] of Object.entries(REJECT_FLAGS)) {
    if (isRejected || document.getText(name) === flag) {
      properties[name] = isRejected ? flag : '0';
    }
  }
  if (document.getText('xmpDM:good')?.toLowerCase() === String(isRejected)) {
    properties['xmpDM:good'] = null;
  }
  return properties;
}

/** DateTimeOriginal outranks DateCreated, and Exiv2 reads "1987" there as 30 November 1986. */
function buildDateProperties(document, date) {
  return {
    'exif:DateTimeOriginal': lacksDay(date) ? null : date,
    'photoshop:DateCreated': date,
  };
}

export const VALUE_PROPERTY_BUILDERS = { rating: buildRatingProperties, date: buildDateProperties };

export const VALUE_PROPERTY_NAMES = [
  'xmp:Rating',
  'xmpDM:good',
  ...Object.keys(REJECT_FLAGS),
  'exif:DateTimeOriginal',
  'photoshop:DateCreated',
];

/** Returns the properties that reverse the change. */
export function setProperties(document, properties) {
  const replacedProperties = {};
  for (const [name, text] of Object.entries(properties)) {
    replacedProperties[name] = document.getText(name);
    document.setText(name, text);
  }
  return replacedProperties;
}

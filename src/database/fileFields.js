import { foldText } from '@/core/text';

/**
 * The fields that are read from a file's bytes and sidecars, and their columns in table `files`.
 *
 * - `type`: 'boolean' is stored as 0 or 1, and 'list' as a JSON array. Other values are stored as
 *   they are. A field is null, or an empty list, until the file has been read.
 * - `foldedColumn` holds foldText() of the value, because SQLite folds ASCII only. The items of a
 *   list are separated by line feeds.
 * - `isWordSearchable`: word search looks in `foldedColumn`.
 */
export const FILE_FIELDS = [
  { name: 'format', column: 'format' },
  { name: 'isRaw', column: 'is_raw', type: 'boolean' },
  { name: 'width', column: 'width' },
  { name: 'height', column: 'height' },
  { name: 'orientation', column: 'orientation' },
  { name: 'durationSec', column: 'duration_sec' },
  { name: 'isHdr', column: 'is_hdr', type: 'boolean' },
  { name: 'hasMotion', column: 'has_motion', type: 'boolean' },
  { name: 'hasDepth', column: 'has_depth', type: 'boolean' },
  { name: 'hasAlpha', column: 'has_alpha', type: 'boolean' },
  { name: 'isAnimated', column: 'is_animated', type: 'boolean' },
  { name: 'isLossless', column: 'is_lossless', type: 'boolean' },
  { name: 'bitDepth', column: 'bit_depth' },
  { name: 'jpegQuality', column: 'jpeg_quality' },
  { name: 'lacksEndMarker', column: 'lacks_end_marker', type: 'boolean' },
  { name: 'takenAt', column: 'taken_at' },
  { name: 'takenAtSubseconds', column: 'taken_at_subseconds' },
  { name: 'takenAtOffset', column: 'taken_at_offset' },
  { name: 'takenAtSource', column: 'taken_at_source' },
  defineWordField('camera', 'camera'),
  defineWordField('lens', 'lens'),
  { name: 'iso', column: 'iso' },
  { name: 'aperture', column: 'aperture' },
  { name: 'exposureSec', column: 'exposure_sec' },
  { name: 'focalLengthMm', column: 'focal_length_mm' },
  { name: 'hasMakerNote', column: 'has_maker_note', type: 'boolean' },
  { name: 'lat', column: 'lat' },
  { name: 'lon', column: 'lon' },
  { name: 'altitudeM', column: 'altitude_m' },
  { name: 'rating', column: 'rating' },
  // Searched, filtered and sorted through table file_keywords.
  { name: 'iptcKeywords', column: 'iptc_keywords', type: 'list' },
  { ...defineWordField('iptcCaption', 'iptc_caption'), foldedColumn: 'folded_caption' },
  defineWordField('title', 'title'),
  defineWordField('descriptions', 'descriptions', 'list'),
  defineWordField('comments', 'comments', 'list'),
  defineWordField('otherKeywords', 'other_keywords', 'list'),
  defineWordField('people', 'people', 'list'),
  defineWordField('city', 'city'),
  defineWordField('state', 'state'),
  defineWordField('country', 'country'),
  defineWordField('creator', 'creator'),
  defineWordField('copyright', 'copyright'),
];

function defineWordField(name, column, type) {
  return { name, column, type, foldedColumn: `folded_${column}`, isWordSearchable: true };
}

/** The part of a select list that parseFieldValues reads. It needs table `files` under that name. */
export const FIELD_COLUMNS = FILE_FIELDS.map(
  ({ name, column }) => `files.${column} AS ${name}`,
).join(', ');

const CONVERTED_FIELDS = FILE_FIELDS.filter(({ type }) => type !== undefined);

/** Returns the boolean and list fields of a row of FIELD_COLUMNS. The others need no conversion. */
export function parseFieldValues(row) {
  const values = {};
  for (const { name, type } of CONVERTED_FIELDS) {
    if (type === 'list') {
      values[name] = JSON.parse(row[name]);
    } else {
      values[name] = row[name] === null ? null : row[name] === 1;
    }
  }
  return values;
}

function toColumnValue(type, value) {
  if (type === 'list') {
    return JSON.stringify(value ?? []);
  }
  return type === 'boolean' && value !== null ? Number(value) : value;
}

/** Returns the column values for `values`, which are by field name. An absent field is cleared. */
export function buildFieldColumns(values) {
  const columns = {};
  for (const { name, column, type, foldedColumn } of FILE_FIELDS) {
    const value = values[name] ?? null;
    columns[column] = toColumnValue(type, value);
    if (foldedColumn) {
      const text = type === 'list' ? value?.join('\n') : value;
      columns[foldedColumn] = text ? foldText(text) : null;
    }
  }
  return columns;
}

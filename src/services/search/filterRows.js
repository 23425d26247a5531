// A row is what the user typed: { operator, field, isNegated, text, isExact, minimum, maximum }, where
// operator ('and' or 'or') joins it to the row above. A filter is a row after parsing.

import { QUERY_FIELDS } from '@/database/queryFields';

export const FILTER_FIELD_KEYS = Object.keys(QUERY_FIELDS).filter(getFilterType);

const DECIMAL = String.raw`(\d+[.,]?\d*|[.,]\d+)`;
const ASPECT_PATTERN = new RegExp(String.raw`^${DECIMAL}(?:\s*[:/x×]\s*${DECIMAL})?$`, 'i');

function parseAspect(text) {
  const [, width = '', height = '1'] = ASPECT_PATTERN.exec(text) ?? [];
  const aspect = Number(width.replace(',', '.')) / Number(height.replace(',', '.'));
  return aspect > 0 && Number.isFinite(aspect) ? aspect : undefined;
}

const DECIMAL_PATTERN = new RegExp(`^${DECIMAL}$`);

/** Each returns the value of a bound, or undefined when `text` is not valid. */
const BOUND_PARSERS = {
  integer: (text) => (/^\d{1,9}$/.test(text) ? Number(text) : undefined),
  megabytes: (text) => (DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : undefined),
  // A day such as "2021-08-28" comes from the date picker and is never typed.
  day: (day) => day,
  ratio: parseAspect,
};

export function getFilterType(field) {
  return QUERY_FIELDS[field].filterType;
}

export function hasSuggestions(field) {
  return QUERY_FIELDS[field].textColumn !== undefined;
}

/** Returns the values that a row of `field` can take, or undefined if they are typed. */
export function getChoices(field) {
  return QUERY_FIELDS[field].choices;
}

export function isRangeField(field) {
  return getFilterType(field) in BOUND_PARSERS;
}

export function createFilterRow(field, operator = 'and') {
  return { operator, field, isNegated: false, text: '', isExact: false, minimum: '', maximum: '' };
}

function parseRange(row) {
  const typedBounds = { minimum: row.minimum.trim(), maximum: row.maximum.trim() };
  const [minimum, maximum] = Object.values(typedBounds).map((text) =>
    text === '' ? null : BOUND_PARSERS[getFilterType(row.field)](text),
  );
  if (minimum === undefined || maximum === undefined) {
    return { errorName: row.field };
  }
  if (minimum !== null && maximum !== null && minimum > maximum) {
    return { errorName: 'order' };
  }
  const isEmpty = minimum === null && maximum === null;
  const { field, isNegated } = row;
  return isEmpty ? {} : { filter: { field, isNegated, minimum, maximum, typedBounds } };
}

/** Returns `{ filter }`, `{ errorName }`, or neither for an empty row. */
export function parseRow(row) {
  if (isRangeField(row.field)) {
    return parseRange(row);
  }
  const text = row.text.trim();
  const isExact = row.isExact || getFilterType(row.field) === 'wholeText';
  return text === ''
    ? {}
    : { filter: { field: row.field, isNegated: row.isNegated, text, isExact } };
}

/**
 * Returns the filters of the valid, non-empty rows as groups. AND binds tighter than OR, so a
 * file has to pass every filter of one group.
 */
export function toFilterGroups(rows) {
  const groups = [[]];
  for (const row of rows) {
    if (row.operator === 'or') {
      groups.push([]);
    }
    const { filter } = parseRow(row);
    if (filter) {
      groups.at(-1).push(filter);
    }
  }
  return groups.filter((filters) => filters.length > 0);
}

/** Returns the filter for an entry of the vocabulary, or for a value in the info sheet. */
export function toEntryFilter({ type, text }) {
  return type === 'year' || type === 'date'
    ? { field: 'date', minimum: text, maximum: text }
    : { field: type, text, isExact: true };
}

/** Returns the groups that a file passes if it passes `groups` and `filter`. */
export function addFilter(groups, filter) {
  return groups.length === 0 ? [[filter]] : groups.map((filters) => [filter, ...filters]);
}

export function removeFilter(groups, removedFilter) {
  return groups
    .map((filters) => filters.filter((filter) => filter !== removedFilter))
    .filter((filters) => filters.length > 0);
}

import { LAYOUT_KINDS } from '@/algorithms/layout/computeLayout';
import { QUERY_FIELDS } from '@/database/queryFields';
import { FIELD_SORT_KEYS } from '@/database/sortOrders';

export { ASPECT_NAMES, FIELD_SORT_KEYS } from '@/database/sortOrders';

// A sort is { key, direction }. A map has no direction, and a strip only when it is reversed.

export const DATE_SORT = { key: 'date', direction: 'descending' };

/** The order of a ranked result set. */
export const RANK_SORT = { key: 'rank' };

export function isFieldSort({ key }) {
  return FIELD_SORT_KEYS.includes(key);
}

export function isMapSort({ key }) {
  return key.endsWith('-map');
}

export function isLayoutSort(sort) {
  return isMapSort(sort) || sort.key.endsWith('-strip');
}

/** Returns whether `sort` is one that the settings can hold. */
export function isStorableSort(sort) {
  return isFieldSort(sort) ? sort.direction !== undefined : Object.hasOwn(LAYOUT_KINDS, sort.key);
}

/** Returns the sort by field `key`: reversed if `currentSort` has that key, else the usual way. */
export function selectFieldSort(key, currentSort) {
  const isDescending =
    key === currentSort.key
      ? currentSort.direction === 'ascending'
      : QUERY_FIELDS[key].isDescendingFirst;
  return { key, direction: isDescending ? 'descending' : 'ascending' };
}

export function isReversedStrip(sort) {
  return isLayoutSort(sort) && sort.direction === 'descending';
}

/** Returns the sort by layout `key`: reversed if `currentSort` is that strip. */
export function selectLayoutSort(key, currentSort) {
  const isReversed =
    key === currentSort.key && !isMapSort({ key }) && !isReversedStrip(currentSort);
  return isReversed ? { key, direction: 'descending' } : { key };
}

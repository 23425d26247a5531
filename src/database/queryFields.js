import { FILE_KINDS } from './fileKinds';

/**
 * What the user can filter and sort by, under the key that the translations use too.
 *
 * - `column` is compared and ordered. For text it is the folded column, and `textColumn` has the
 *   spelling to show.
 * - `valueTable` is for a field with several values a file: `{ name, fileKeyColumns }`.
 * - `isList`: `textColumn` is a JSON array, and `column` has one item a line.
 * - `hierarchy` is `{ column, textColumn }` of a further list, whose items are levels joined by "/".
 * - `filterType` is text, wholeText (so that the tag "cat" does not match "vacation"), integer,
 *   megabytes, ratio, day, kind or rating. Frequent values are suggested for a field with a
 *   `textColumn`. A field with `choices` takes one of them.
 * - `sortType` is a key of SORT_BUILDERS in sortOrders.js. A sort needs the index `files_by_<key>`,
 *   or `<valueTable.name>_by_<key>`. `sortColumn` replaces `column` in it.
 */
export const QUERY_FIELDS = {
  name: {
    column: 'folded_name',
    filterType: 'text',
    sortType: 'ungrouped',
    sortColumn: 'name_sort_key',
  },
  date: { column: 'display_date', filterType: 'day', sortType: 'day', isDescendingFirst: true },
  size: {
    column: 'size_bytes',
    filterType: 'megabytes',
    sortType: 'tileSize',
    isDescendingFirst: true,
  },
  aspect: { column: 'aspect', filterType: 'ratio', sortType: 'shape' },
  camera: { column: 'folded_camera', textColumn: 'camera', filterType: 'text', sortType: 'value' },
  lens: { column: 'folded_lens', textColumn: 'lens', filterType: 'text', sortType: 'value' },
  iso: { column: 'iso', filterType: 'integer', sortType: 'value' },
  caption: { column: 'folded_caption', filterType: 'text' },
  kind: { filterType: 'kind', choices: FILE_KINDS },
  rating: {
    column: 'effective_rating',
    filterType: 'rating',
    choices: ['5', '4', '3', '2', '1', 'unrated', 'rejected'],
    sortType: 'rating',
    isDescendingFirst: true,
  },
  people: { column: 'folded_people', textColumn: 'people', isList: true, filterType: 'text' },
  keyword: {
    column: 'folded_keyword',
    textColumn: 'keyword',
    valueTable: { name: 'file_keywords', fileKeyColumns: ['row_id'] },
    hierarchy: { column: 'folded_other_keywords', textColumn: 'other_keywords' },
    filterType: 'wholeText',
    sortType: 'firstValue',
  },
  tag: {
    column: 'folded_tag',
    textColumn: 'tag',
    valueTable: { name: 'file_tags', fileKeyColumns: ['source_id', 'path'] },
    filterType: 'wholeText',
    sortType: 'firstValue',
  },
};

/** Returns the FROM clause that has the field's columns and those of table `files`. */
export function buildValueSource({ valueTable }) {
  return valueTable
    ? `${valueTable.name} CROSS JOIN files USING (${valueTable.fileKeyColumns.join(', ')})`
    : 'files';
}

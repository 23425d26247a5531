/**
 * What the user can filter and sort by, under the key that the translations use too.
 *
 * - `column` is compared and ordered. For text it is the folded column, and `textColumn` has the
 *   spelling to show.
 * - `valueTable` is for a field with several values a file: `{ name, fileKeyColumns }`.
 * - `filterType` is text, wholeText (so that the tag "cat" does not match "vacation"), integer,
 *   ratio or day. Frequent values are suggested for a field with a `textColumn`.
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
  date: { column: 'display_date', filterType: 'day', sortType: 'month', isDescendingFirst: true },
  size: { column: 'size_bytes', sortType: 'ungrouped', isDescendingFirst: true },
  aspect: { column: 'aspect', filterType: 'ratio', sortType: 'shape' },
  camera: { column: 'folded_camera', textColumn: 'camera', filterType: 'text', sortType: 'value' },
  lens: { column: 'folded_lens', textColumn: 'lens', filterType: 'text', sortType: 'value' },
  iso: { column: 'iso', filterType: 'integer', sortType: 'value' },
  caption: { column: 'folded_caption', filterType: 'text' },
  keyword: {
    column: 'folded_keyword',
    textColumn: 'keyword',
    valueTable: { name: 'file_keywords', fileKeyColumns: ['row_id'] },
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

/** Returns the FROM clause that has the field's columns and the file's `row_id`. */
export function buildValueSource({ valueTable }) {
  if (!valueTable) {
    return 'files';
  }
  const { name, fileKeyColumns } = valueTable;
  return fileKeyColumns.includes('row_id')
    ? name
    : `${name} CROSS JOIN files USING (${fileKeyColumns.join(', ')})`;
}

// An order is { indexName, join, condition, columns, sectionKey }, all of them SQL. A sort is an
// order for the files that have its field, and `missingCondition` for those that come after them.
// `sectionKey` rises with the first column. `sectionTitle` is an expression of `section_key`.

const DATE_COLUMNS = ['display_date', 'name_sort_key', 'files.source_id', 'files.row_id'];

/** The sections of the aspect sort, by section key. */
export const ASPECT_NAMES = ['portrait', 'square', 'landscape', 'panorama'];
const ASPECT_SECTION_KEY = '(aspect >= 0.95) + (aspect > 1.05) + (aspect >= 2)';

function buildUngroupedSort(indexName, columnName) {
  return { indexName, columns: [columnName, 'files.source_id', 'files.row_id'], sectionKey: "''" };
}

function buildNullableSort(indexName, columnName) {
  return {
    indexName,
    condition: `${columnName} IS NOT NULL`,
    missingCondition: `${columnName} IS NULL`,
    columns: [columnName, 'display_date', 'files.source_id', 'files.row_id'],
    sectionKey: columnName,
  };
}

function buildTextSort(columnName) {
  return {
    ...buildNullableSort(`files_by_${columnName}`, `folded_${columnName}`),
    sectionTitle: `(SELECT ${columnName} FROM files WHERE folded_${columnName} = section_key)`,
  };
}

/** A file with several values is listed once, under the one that comes first in `direction`. */
function buildMultiValueSort({ tableName, columnName, fileKeyColumns }, direction) {
  const foldedColumn = `folded_${columnName}`;
  const matchFile = (alias) =>
    fileKeyColumns.map((name) => `${alias}.${name} = files.${name}`).join(' AND ');
  const otherValues = `SELECT 1 FROM ${tableName} AS other WHERE ${matchFile('other')}`;
  const precedes = direction === 'ascending' ? '<' : '>';
  return {
    indexName: `${tableName}_by_${columnName}`,
    join: { table: `${tableName} AS listed`, condition: matchFile('listed') },
    condition: `NOT EXISTS (${otherValues}
      AND other.${foldedColumn} ${precedes} listed.${foldedColumn})`,
    missingCondition: `NOT EXISTS (${otherValues})`,
    columns: [foldedColumn, ...fileKeyColumns].map((name) => `listed.${name}`),
    sectionKey: `listed.${foldedColumn}`,
    sectionTitle: `(SELECT ${columnName} FROM ${tableName} WHERE ${foldedColumn} = section_key)`,
  };
}

const KEYWORDS = { tableName: 'file_keywords', columnName: 'keyword', fileKeyColumns: ['row_id'] };
const TAGS = { tableName: 'file_tags', columnName: 'tag', fileKeyColumns: ['source_id', 'path'] };

const SORT_BUILDERS = {
  name: () => buildUngroupedSort('files_by_name', 'name_sort_key'),
  date: () => ({
    indexName: 'files_by_date',
    condition: "display_date > ''",
    missingCondition: "display_date = ''",
    columns: DATE_COLUMNS,
    sectionKey: 'substr(display_date, 1, 7)',
  }),
  size: () => buildUngroupedSort('files_by_size', 'size_bytes'),
  aspect: () => ({
    ...buildNullableSort('files_by_aspect', 'aspect'),
    sectionKey: ASPECT_SECTION_KEY,
  }),
  camera: () => buildTextSort('camera'),
  lens: () => buildTextSort('lens'),
  iso: () => buildNullableSort('files_by_iso', 'iso'),
  keyword: (direction) => buildMultiValueSort(KEYWORDS, direction),
  tag: (direction) => buildMultiValueSort(TAGS, direction),
};

export const FIELD_SORT_KEYS = Object.keys(SORT_BUILDERS);

const SQL_DIRECTIONS = { ascending: 'ASC', descending: 'DESC' };

/** Returns `{ orders, sectionTitle, sqlDirection }`; a list is its orders, one after the other. */
export function describeSort({ key, direction }) {
  if (!FIELD_SORT_KEYS.includes(key) || !Object.hasOwn(SQL_DIRECTIONS, direction)) {
    throw new RangeError(`sort must be a field sort, received key ${key}, direction ${direction}`);
  }
  const { missingCondition, sectionTitle = 'NULL', ...order } = SORT_BUILDERS[key](direction);
  const missingOrder = missingCondition && {
    indexName: 'files_by_date',
    condition: missingCondition,
    columns: DATE_COLUMNS,
    sectionKey: 'NULL',
  };
  return {
    orders: [order, missingOrder].filter(Boolean),
    sectionTitle,
    sqlDirection: SQL_DIRECTIONS[direction],
  };
}

// An order is { indexName, join, condition, columns, sectionKey }, all of them SQL. A sort is an
// order for the files that have its field, and `missingCondition` for those that come after them.
// `sectionKey` rises with the first column. `sectionTitle` is an expression of `section_key`.

import { QUERY_FIELDS } from './queryFields';

const DATE_COLUMNS = ['display_date', 'name_sort_key', 'files.source_id', 'files.row_id'];

/** The sections of the aspect sort, by section key. */
export const ASPECT_NAMES = ['portrait', 'square', 'landscape', 'panorama'];
const ASPECT_SECTION_KEY = '(aspect >= 0.95) + (aspect > 1.05) + (aspect >= 2)';

function buildUngroupedSort({ column, sortColumn = column }) {
  return { columns: [sortColumn, 'files.source_id', 'files.row_id'], sectionKey: "''" };
}

/** A file that is dated "1978" is in a section of its own, before those of that year's months. */
function buildMonthSort({ column }) {
  return {
    condition: `${column} > ''`,
    missingCondition: `${column} = ''`,
    columns: DATE_COLUMNS,
    sectionKey: `substr(${column}, 1, 7)`,
  };
}

function buildValueSort({ column, textColumn }) {
  return {
    condition: `${column} IS NOT NULL`,
    missingCondition: `${column} IS NULL`,
    columns: [column, 'display_date', 'files.source_id', 'files.row_id'],
    sectionKey: column,
    sectionTitle: textColumn && `(SELECT ${textColumn} FROM files WHERE ${column} = section_key)`,
  };
}

/** A file with several values is listed once, under the one that comes first in `direction`. */
function buildFirstValueSort({ column, textColumn, valueTable }, direction) {
  const { name: tableName, fileKeyColumns } = valueTable;
  const matchFile = (alias) =>
    fileKeyColumns.map((name) => `${alias}.${name} = files.${name}`).join(' AND ');
  const otherValues = `SELECT 1 FROM ${tableName} AS other WHERE ${matchFile('other')}`;
  const precedes = direction === 'ascending' ? '<' : '>';
  return {
    join: { table: `${tableName} AS listed`, condition: matchFile('listed') },
    condition: `NOT EXISTS (${otherValues} AND other.${column} ${precedes} listed.${column})`,
    missingCondition: `NOT EXISTS (${otherValues})`,
    columns: [column, ...fileKeyColumns].map((name) => `listed.${name}`),
    sectionKey: `listed.${column}`,
    sectionTitle: `(SELECT ${textColumn} FROM ${tableName} WHERE ${column} = section_key)`,
  };
}

const SORT_BUILDERS = {
  ungrouped: buildUngroupedSort,
  month: buildMonthSort,
  shape: (field) => ({ ...buildValueSort(field), sectionKey: ASPECT_SECTION_KEY }),
  value: buildValueSort,
  firstValue: buildFirstValueSort,
};

export const FIELD_SORT_KEYS = Object.keys(QUERY_FIELDS).filter(
  (key) => QUERY_FIELDS[key].sortType,
);

const SQL_DIRECTIONS = { ascending: 'ASC', descending: 'DESC' };

/** Returns `{ orders, sectionTitle, sqlDirection }`; a list is its orders, one after the other. */
export function buildSortOrders({ key, direction }) {
  if (!FIELD_SORT_KEYS.includes(key) || !Object.hasOwn(SQL_DIRECTIONS, direction)) {
    throw new RangeError(`sort must be a field sort, received key ${key}, direction ${direction}`);
  }
  const field = QUERY_FIELDS[key];
  const indexName = `${field.valueTable?.name ?? 'files'}_by_${key}`;
  const sort = SORT_BUILDERS[field.sortType](field, direction);
  const { missingCondition, sectionTitle = 'NULL', ...order } = sort;
  const missingOrder = missingCondition && {
    indexName: 'files_by_date',
    condition: missingCondition,
    columns: DATE_COLUMNS,
    sectionKey: 'NULL',
  };
  return {
    orders: [{ ...order, indexName }, missingOrder].filter(Boolean),
    sectionTitle,
    sqlDirection: SQL_DIRECTIONS[direction],
  };
}

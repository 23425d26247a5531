// A sort is a list of orders, whose tiles follow each other. An order is SQL:
// - `scanTables` reads along the index of the sort, and `tables` starts from the files of a scope.
//   Both have the tile as `files`.
// - `condition`, with `parameters`, selects the tiles, and `columns` orders them.
// - `sectionKey` rises with the first column. It is NULL for the tiles that lack the field.

import { TILE_FILE_ROW_IDS, TILE_RATING } from './pairs';
import { QUERY_FIELDS } from './queryFields';

export const UNGROUPED_SECTION_KEY = '';

/** The sections of the aspect sort, by section key. */
export const ASPECT_NAMES = ['portrait', 'square', 'landscape', 'panorama'];
const ASPECT_SECTION_KEY = '(aspect >= 0.95) + (aspect > 1.05) + (aspect >= 2)';

const SQL_DIRECTIONS = { ascending: 'ASC', descending: 'DESC' };
const TIE_COLUMNS = ['files.source_id', 'files.row_id'];

// Each is a select of `{ row_id, value, position }`: a file's value and its place in that section.
const VALUE_ROWS = {
  keyword: `SELECT row_id, folded_keyword AS value, keyword AS title, row_id AS position
    FROM file_keywords`,
  tag: `SELECT holder.row_id, folded_tag AS value, tag AS title, record_tags.record_id AS position
    FROM record_tags JOIN file_records AS records USING (record_id)
    JOIN files AS holder USING (source_id, path) WHERE records.state = 'attached'`,
  rating: `SELECT row_id, effective_rating AS value, display_date AS position FROM files
    WHERE effective_rating <> 0`,
};
const VALUE_TABLE_NAMES = { keyword: 'file_keywords', tag: 'record_tags' };

function buildIndexedOrder(indexName, fields) {
  return {
    scanTables: `files INDEXED BY ${indexName}`,
    tables: 'files',
    condition: 'TRUE',
    sectionKey: `'${UNGROUPED_SECTION_KEY}'`,
    ...fields,
  };
}

function buildDateOrder(condition, sectionKey = 'NULL') {
  const columns = ['display_date', 'name_sort_key', ...TIE_COLUMNS];
  return buildIndexedOrder('files_by_date', { condition, columns, sectionKey });
}

/** Lists a tile once for each value of each of its files. */
function buildMemberOrder(key, condition = 'TRUE') {
  const listed = `(${VALUE_ROWS[key]}) AS listed`;
  return {
    scanTables: `${listed} CROSS JOIN files NOT INDEXED ON files.row_id IN (SELECT listed.row_id
      UNION ALL SELECT partner_row_id FROM pair_partners WHERE row_id = listed.row_id)`,
    tables: `files CROSS JOIN ${listed} ON listed.row_id IN ${TILE_FILE_ROW_IDS}`,
    condition,
    columns: ['listed.value', 'listed.position'],
    sectionKey: 'listed.value',
  };
}

function buildUngroupedSort({ key, column, sortColumn = column }) {
  return {
    orders: [buildIndexedOrder(`files_by_${key}`, { columns: [sortColumn, ...TIE_COLUMNS] })],
  };
}

/** A pair has the size of all its files, so the indexes of single files and of pairs are merged. */
function buildTileSizeSort(field, { showsEachFile }) {
  if (showsEachFile) {
    return buildUngroupedSort(field);
  }
  const sized = `(
    SELECT row_id, size_bytes, source_id FROM files INDEXED BY files_by_size
    WHERE row_id NOT IN (SELECT row_id FROM pair_members)
    UNION ALL SELECT row_id, tile_size_bytes, source_id FROM pair_members
    WHERE tile_size_bytes IS NOT NULL) AS sized`;
  const order = {
    ...buildUngroupedSort(field).orders[0],
    scanTables: `${sized} CROSS JOIN files ON files.row_id = sized.row_id`,
    scanColumns: ['sized.size_bytes', 'sized.source_id', 'sized.row_id'],
    tables: 'files',
    columns: [
      `coalesce((SELECT tile_size_bytes FROM pair_members WHERE row_id = files.row_id), size_bytes)`,
      ...TIE_COLUMNS,
    ],
  };
  return { orders: [order] };
}

/** A file that is dated "1978" is in a section of its own, before those of that year's days. */
function buildDaySort({ column }) {
  return {
    orders: [
      buildDateOrder(`${column} > ''`, `substr(${column}, 1, length('YYYY-MM-DD'))`),
      buildDateOrder(`${column} = ''`),
    ],
  };
}

function buildValueSort({ key, column, textColumn }, { sectionKey = column }) {
  const valueOrder = buildIndexedOrder(`files_by_${key}`, {
    condition: `${column} IS NOT NULL`,
    columns: [column, 'display_date', ...TIE_COLUMNS],
    sectionKey,
  });
  const orders = [valueOrder, buildDateOrder(`${column} IS NULL`)];
  if (!textColumn) {
    return { orders };
  }
  return {
    orders,
    sectionTitle: `(SELECT ${textColumn} FROM files WHERE ${column} = section_key)`,
    textValues: { tableName: 'files', column },
  };
}

function buildFirstValueSort({ key, column }) {
  const values = `(${VALUE_ROWS[key]})`;
  return {
    orders: [
      buildMemberOrder(key),
      buildDateOrder(`NOT EXISTS (SELECT 1 FROM ${values} WHERE row_id IN ${TILE_FILE_ROW_IDS})`),
    ],
    sectionTitle: `(SELECT title FROM ${values} WHERE value = section_key)`,
    textValues: { tableName: VALUE_TABLE_NAMES[key], column },
    canRepeatTiles: true,
  };
}

/** Unrated photos are between the rejected ones and those with one star. */
function buildRatingSort(_, { direction }) {
  const buildRatedOrder = (operator) => ({
    ...buildMemberOrder('rating', `listed.value ${operator} 0 AND listed.value = ${TILE_RATING}`),
    columns: ['listed.value', 'listed.position', 'listed.row_id'],
  });
  const orders = [
    buildRatedOrder('<'),
    buildDateOrder(`${TILE_RATING} = 0`, '0'),
    buildRatedOrder('>'),
  ];
  return { orders: direction === 'ascending' ? orders : orders.reverse(), canRepeatTiles: true };
}

const SORT_BUILDERS = {
  ungrouped: buildUngroupedSort,
  tileSize: buildTileSizeSort,
  day: buildDaySort,
  shape: (field) => buildValueSort(field, { sectionKey: ASPECT_SECTION_KEY }),
  value: buildValueSort,
  firstValue: buildFirstValueSort,
  rating: buildRatingSort,
};

export const FIELD_SORT_KEYS = Object.keys(QUERY_FIELDS).filter(
  (key) => QUERY_FIELDS[key].sortType,
);

/**
 * Returns `{ orders, sqlDirection, sectionTitle, textValues, canRepeatTiles }`. `sectionTitle` is
 * an expression of `section_key`. A sort by text has `textValues`, the `{ tableName, column }` of
 * its section keys: SQLite compares them as bytes, so the caller puts them in natural order.
 */
export function buildSortPlan({ key, direction }, { showsEachFile }) {
  if (!FIELD_SORT_KEYS.includes(key) || !Object.hasOwn(SQL_DIRECTIONS, direction)) {
    throw new RangeError(`sort must be a field sort, received key ${key}, direction ${direction}`);
  }
  const field = { key, ...QUERY_FIELDS[key] };
  return {
    sectionTitle: 'NULL',
    sqlDirection: SQL_DIRECTIONS[direction],
    ...SORT_BUILDERS[field.sortType](field, { direction, showsEachFile }),
  };
}

/** Returns the plan that lists only the sections `sectionKeys`, in that order. Null is last. */
export function selectSections(plan, sectionKeys) {
  const [valueOrder, missingOrder] = plan.orders;
  const buildOrder = (sectionKey) => ({
    ...valueOrder,
    condition: `${valueOrder.sectionKey} = ?`,
    parameters: [sectionKey],
  });
  return {
    ...plan,
    orders: sectionKeys.map((sectionKey) =>
      sectionKey === null ? missingOrder : buildOrder(sectionKey),
    ),
  };
}

import { buildKindSql, FILE_KINDS } from './fileKinds';
import { buildSearchedKindSql } from './filterCondition';
import { TILE_ROW_ID } from './pairs';
import { buildValueSource, QUERY_FIELDS } from './queryFields';

/** The text after the last "/": rtrim removes every other character from the end. */
const LAST_LEVEL_SQL = `substr(value, length(rtrim(value, replace(value, '/', ''))) + 1)`;

const buildListSource = (column, valueSql = 'value') => ({
  valueSql,
  tables: `files, json_each(nullif(files.${column}, '[]'))`,
});

const buildColumnSource = (column) => ({ valueSql: `files.${column}`, tables: 'files' });

/** Returns the `{ valueSql, tables }` that yield the values of a row of QUERY_FIELDS. */
function listValueSources(field) {
  const { textColumn, valueTable, isList, hierarchy } = field;
  const ownSource = valueTable
    ? { valueSql: textColumn, tables: buildValueSource(field) }
    : (isList ? buildListSource : buildColumnSource)(textColumn);
  return hierarchy
    ? [ownSource, buildListSource(hierarchy.textColumn, LAST_LEVEL_SQL)]
    : [ownSource];
}

/** What the files of a `condition` can be searched for. Each `fileCount` counts tiles. */
export function createVocabularyRepository(database) {
  function countValues(condition, sources) {
    const selects = sources.map(
      ({ valueSql, tables }) =>
        `SELECT ${valueSql} AS text, ${TILE_ROW_ID} AS tile_id FROM ${tables} WHERE ${condition.sql}`,
    );
    return database.query(
      `SELECT text, count(DISTINCT tile_id) AS fileCount FROM (${selects.join(' UNION ALL ')})
       WHERE text <> '' GROUP BY text`,
      sources.flatMap(() => condition.parameters),
    );
  }

  /** Returns `{ text, fileCount }` for each spelling. `field` has a `textColumn` in QUERY_FIELDS. */
  function countFieldValues(condition, field) {
    return countValues(condition, listValueSources(QUERY_FIELDS[field]));
  }

  function countPlaceNames(condition) {
    return countValues(condition, ['city', 'state', 'country'].map(buildColumnSource));
  }

  /** Returns `{ sourceId, path, fileCount }`. The count leaves out the subdirectories. */
  function countDirectories({ sql, parameters }) {
    return database.query(
      `SELECT source_id AS sourceId, directory_path AS path,
         count(DISTINCT ${TILE_ROW_ID}) AS fileCount
       FROM files WHERE ${sql} AND directory_path <> '' GROUP BY source_id, directory_path`,
      parameters,
    );
  }

  /** Returns `{ year, fileCount, coverRowId }`, latest first. A cover is a photo if there is one. */
  function countYears({ sql, parameters }) {
    // With one max(), SQLite takes the bare column coverRowId from the row of that maximum.
    return database.query(
      `SELECT substr(display_date, 1, 4) AS year, count(DISTINCT ${TILE_ROW_ID}) AS fileCount,
         files.row_id AS coverRowId,
         max((thumbnail_name IS NOT NULL) || ${buildKindSql('photo')} || display_date) AS coverRank
       FROM files WHERE ${sql} AND display_date <> '' GROUP BY year ORDER BY year DESC`,
      parameters,
    );
  }

  /** Returns the count of each of FILE_KINDS, by kind. */
  async function countKinds({ sql, parameters }) {
    const counts = FILE_KINDS.map(
      (kind) =>
        `count(DISTINCT ${TILE_ROW_ID}) FILTER (WHERE ${buildSearchedKindSql(kind)}) AS ${kind}`,
    );
    const [row] = await database.query(
      `SELECT ${counts.join()} FROM files WHERE ${sql}`,
      parameters,
    );
    return row;
  }

  return { countFieldValues, countPlaceNames, countDirectories, countYears, countKinds };
}

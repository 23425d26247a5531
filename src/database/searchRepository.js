import { FILE_FIELDS } from './fileFields';
import { buildMembershipSql, buildTextComparison, buildTextCondition } from './filterCondition';
import { buildValueSource, QUERY_FIELDS } from './queryFields';
import { joinConditions } from './sql';

const WORD_FIELDS = [
  QUERY_FIELDS.name,
  { column: 'folded_directory_path' },
  QUERY_FIELDS.keyword,
  QUERY_FIELDS.tag,
  ...FILE_FIELDS.filter((field) => field.isWordSearchable).map((field) => ({
    column: field.foldedColumn,
  })),
];

function buildWordCondition({ text, sourceIds }) {
  return joinConditions('OR', [
    ...WORD_FIELDS.map((field) => buildTextCondition(field, { text, isExact: false })),
    ...sourceIds.map((sourceId) => ({ sql: 'files.source_id = ?', parameters: [sourceId] })),
  ]);
}

/** Matches text and metadata. Every `condition` is on table `files`. */
export function createSearchRepository(database) {
  // One JSON text crosses to JavaScript much faster than 100,000 row objects.
  async function queryRowIds(sql, parameters) {
    const [{ rowIds }] = await database.query(sql, parameters);
    return JSON.parse(rowIds);
  }

  async function countFiles({ sql, parameters }) {
    const [{ fileCount }] = await database.query(
      `SELECT count(*) AS fileCount FROM files WHERE ${sql}`,
      parameters,
    );
    return fileCount;
  }

  function findNewestFirst({ sql, parameters }) {
    return queryRowIds(
      `SELECT json_group_array(row_id ORDER BY display_date DESC, row_id DESC) AS rowIds
       FROM files WHERE ${sql}`,
      parameters,
    );
  }

  /**
   * Returns the files that contain any of `words`, those with the most words first. A word is
   * `{ text, sourceIds }`, and matches every file of those sources.
   */
  function findByWords(condition, words) {
    const wordConditions = words.map(buildWordCondition);
    const matchCountSql = wordConditions.map(({ sql }) => `iif(${sql}, 1, 0)`).join(' + ');
    return queryRowIds(
      `WITH scored AS MATERIALIZED (
         SELECT row_id, display_date, ${matchCountSql} AS match_count
         FROM files WHERE ${condition.sql}
       )
       SELECT json_group_array(row_id ORDER BY match_count DESC, display_date DESC, row_id DESC)
         AS rowIds
       FROM scored WHERE match_count > 0`,
      [...wordConditions.flatMap(({ parameters }) => parameters), ...condition.parameters],
    );
  }

  /** Returns `{ text, fileCount }` for the most frequent values of `field` that contain `text`. */
  function findSuggestions({ condition, field, text, limit }) {
    const { column, textColumn } = QUERY_FIELDS[field];
    const tables = buildValueSource(QUERY_FIELDS[field]);
    const comparison = buildTextComparison('foldedText', { text, isExact: false });
    // The spelling is looked up for the few results only, so that counting can stay in an index.
    return database.query(
      `SELECT (SELECT ${textColumn} FROM ${tables} WHERE ${column} = foldedText) AS text, fileCount
       FROM (
         SELECT ${column} AS foldedText, count(*) AS fileCount FROM ${tables}
         WHERE ${comparison.sql} AND ${buildMembershipSql(condition)}
         GROUP BY foldedText ORDER BY fileCount DESC, foldedText LIMIT ?
       )
       ORDER BY fileCount DESC, foldedText`,
      [...comparison.parameters, ...condition.parameters, limit],
    );
  }

  /** Returns those of `rowIds` that are no longer in the index. */
  function findRemovedRowIds(rowIds) {
    return queryRowIds(
      `SELECT json_group_array(value) AS rowIds FROM json_each(?)
       WHERE value NOT IN (SELECT row_id FROM files)`,
      [JSON.stringify(rowIds)],
    );
  }

  return { countFiles, findNewestFirst, findByWords, findSuggestions, findRemovedRowIds };
}

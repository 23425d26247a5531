import { foldText } from '@/core/text';
import { buildTextCondition } from './filterCondition';
import { joinConditions } from './sql';

const WORD_FIELDS = ['name', 'directory', 'caption', 'keyword', 'tag'];

const SUGGESTION_SOURCES = {
  camera: { tables: 'files', column: 'camera', foldedColumn: 'folded_camera' },
  lens: { tables: 'files', column: 'lens', foldedColumn: 'folded_lens' },
  keyword: {
    tables: 'file_keywords CROSS JOIN files USING (row_id)',
    column: 'keyword',
    foldedColumn: 'folded_keyword',
  },
  tag: {
    tables: 'file_tags CROSS JOIN files USING (source_id, path)',
    column: 'tag',
    foldedColumn: 'folded_tag',
  },
};

function buildWordCondition({ text, sourceIds }) {
  return joinConditions('OR', [
    ...WORD_FIELDS.map((field) => buildTextCondition({ field, text, isExact: false })),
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
    const { tables, column, foldedColumn } = SUGGESTION_SOURCES[field];
    return database.query(
      `SELECT min(${column}) AS text, count(*) AS fileCount FROM ${tables}
       WHERE instr(${foldedColumn}, ?) > 0 AND ${condition.sql}
       GROUP BY ${foldedColumn} ORDER BY fileCount DESC, ${foldedColumn} LIMIT ?`,
      [foldText(text), ...condition.parameters, limit],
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

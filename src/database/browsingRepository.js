import { foldText } from '@/core/text';
import { buildPairCondition, TILE_FILE_ROW_IDS, TILE_RATING } from './pairs';
import {
  buildRatedFileCondition,
  buildRowIdSelect,
  buildScopeCondition,
  buildTileScopeCondition,
  hasOnlyRatedTiles,
} from './scopeCondition';
import { buildInCondition, joinConditions } from './sql';

export const NO_LIMIT = -1;

/** From this many files, a first page is found sooner along the index of the sort. */
const LARGE_SCOPE_FILE_COUNT = 1000;

export function coversWholeSources(scope) {
  return (scope.type === 'all' || scope.type === 'source') && !scope.rating;
}

/** Returns a select with about one row for each file of `scope`. For a tag, it needs no join. */
function buildEstimateSelect(scope) {
  return scope.type === 'tag'
    ? { sql: 'SELECT 1 FROM record_tags WHERE folded_tag = ?', parameters: [foldText(scope.tag)] }
    : buildRowIdSelect(scope);
}

export function createBrowsingRepository(database) {
  /**
   * Returns the first `limit` tiles of `scope` by `plan`: `rowIdText`, their row ids separated by
   * commas, and `sections`, a list of `{ key, title, count }`. One statement reads both, so no tile
   * is missing or doubled while indexing changes the order. With `isScan`, it reads along the
   * index of the sort; without statistics SQLite would sort the scope instead.
   */
  async function getOrderedTiles(scope, plan, { limit, isScan }) {
    const { orders, sectionTitle, sqlDirection } = plan;
    const { sql, parameters } = buildTileScopeCondition(scope, { isScan });
    const selects = orders.map((order, orderIndex) => {
      const columns = (isScan && order.scanColumns) || order.columns;
      return `SELECT row_id, section_key, ${orderIndex} AS order_index FROM (
        SELECT files.row_id, ${order.sectionKey} AS section_key, ${columns.join(', ')}
        FROM ${isScan ? order.scanTables : order.tables} WHERE ${sql} AND ${order.condition}
        ORDER BY ${columns.map((column) => `${column} ${sqlDirection}`).join(', ')} LIMIT ?)`;
    });
    const [{ rowIdText, sections }] = await database.query(
      `WITH ordered AS MATERIALIZED (${selects.join(' UNION ALL ')} LIMIT ?)
       SELECT (SELECT coalesce(group_concat(row_id), '') FROM ordered) AS rowIdText,
         (SELECT json_group_array(
             json_object('key', section_key, 'title', ${sectionTitle}, 'count', tile_count)
             ORDER BY order_index, section_key ${sqlDirection})
           FROM (SELECT order_index, section_key, count(*) AS tile_count FROM ordered GROUP BY 1, 2)
         ) AS sections`,
      [...orders.flatMap((order) => [...parameters, ...(order.parameters ?? []), limit]), limit],
    );
    return { rowIdText, sections: JSON.parse(sections) };
  }

  /** Returns whether so many tiles are in `scope` that a scan soon meets a page of them. */
  async function isLargeScope(scope) {
    if (scope.type === 'rows') {
      return scope.rowIds.length > LARGE_SCOPE_FILE_COUNT;
    }
    const selects = [buildEstimateSelect(scope)];
    if (hasOnlyRatedTiles(scope)) {
      const { sql, parameters } = buildRatedFileCondition(scope.rating);
      selects.push({ sql: `SELECT 1 FROM files WHERE ${sql}`, parameters });
    }
    const tests = selects.map(({ sql }) => `EXISTS (${sql} LIMIT 1 OFFSET ?)`);
    const [{ isLarge }] = await database.query(
      `SELECT ${tests.join(' AND ')} AS isLarge`,
      selects.flatMap(({ parameters }) => [...parameters, LARGE_SCOPE_FILE_COUNT]),
    );
    return isLarge === 1;
  }

  /** Returns the distinct values of an indexed column, with one index lookup for each. */
  async function getDistinctValues({ tableName, column }) {
    const selectNext = (value) =>
      `SELECT min(${column}) FROM ${tableName} WHERE ${column} > ${value}`;
    const [{ valueText }] = await database.query(
      `WITH RECURSIVE found (value) AS (${selectNext(`''`)}
         UNION ALL SELECT (${selectNext('value')}) FROM found WHERE value IS NOT NULL)
       SELECT json_group_array(value) AS valueText FROM found WHERE value IS NOT NULL`,
    );
    return JSON.parse(valueText);
  }

  /** Returns `{ tileCount, fileCount }`. The counts of whole sources are stored. */
  async function countTiles(scope) {
    if (coversWholeSources(scope)) {
      const { sql, parameters } = buildScopeCondition(scope);
      const [counts] = await database.query(
        `SELECT total(file_count - ? * companion_count) AS tileCount, total(file_count) AS fileCount
         FROM source_counts AS files WHERE ${sql}`,
        [Number(!scope.showsEachFile), ...parameters],
      );
      return counts;
    }
    const { sql, parameters } = buildTileScopeCondition(scope);
    const [counts] = await database.query(
      `SELECT count(*) AS tileCount, count(*) + ? * total(
         (SELECT count(*) FROM pair_partners WHERE pair_partners.row_id = files.row_id)) AS fileCount
       FROM files WHERE ${sql}`,
      [Number(!scope.showsEachFile), ...parameters],
    );
    return counts;
  }

  /** Returns `{ rating, tileCount }` for each rating other than 0 that a tile of `scope` has. */
  function countRatedTiles(scope) {
    const isRated = { sql: 'effective_rating <> 0', parameters: [] };
    const { sql, parameters } = joinConditions('AND', [
      buildPairCondition(isRated),
      buildTileScopeCondition(scope),
    ]);
    return database.query(
      `SELECT ${TILE_RATING} AS rating, count(*) AS tileCount FROM files NOT INDEXED
       WHERE ${sql} GROUP BY 1`,
      parameters,
    );
  }

  /** Returns `{ fileCount, sizeBytes }` of the files that the tiles `rowIds` stand for. */
  async function sumFiles(rowIds, { showsEachFile }) {
    const { sql, parameters } = buildInCondition('files.row_id', rowIds);
    const [totals] = await database.query(
      `SELECT count(*) AS fileCount, total(member.size_bytes) AS sizeBytes
       FROM files CROSS JOIN files AS member
       ON member.row_id IN ${showsEachFile ? '(files.row_id)' : TILE_FILE_ROW_IDS} WHERE ${sql}`,
      parameters,
    );
    return totals;
  }

  /** Returns whether any of `rowIds` has the features that place it in a layout. */
  async function hasFeatures(rowIds) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    const rows = await database.query(
      `SELECT 1 FROM file_features WHERE ${sql} LIMIT 1`,
      parameters,
    );
    return rows.length > 0;
  }

  /** Returns `{ path }` of each subdirectory. */
  function getSubdirectories(sourceId, path) {
    return database.query('SELECT path FROM directories WHERE source_id = ? AND parent_path = ?', [
      sourceId,
      path,
    ]);
  }

  /** Returns `{ path, fileCount }` of each subdirectory; the count includes its descendants. */
  function getCountedSubdirectories(sourceId, path) {
    // The range is that of buildDescendantCondition.
    return database.query(
      `SELECT path, (SELECT count(*) FROM files WHERE files.source_id = directories.source_id
         AND files.path > directories.path || '/' AND files.path < directories.path || '0'
       ) AS fileCount
       FROM directories WHERE source_id = ? AND parent_path = ?`,
      [sourceId, path],
    );
  }

  return {
    getOrderedTiles,
    isLargeScope,
    getDistinctValues,
    countTiles,
    countRatedTiles,
    sumFiles,
    hasFeatures,
    getSubdirectories,
    getCountedSubdirectories,
  };
}

import { buildScopeCondition } from './scopeCondition';
import { buildSortOrders } from './sortOrders';
import { buildInCondition } from './sql';

export const NO_LIMIT = -1;

function coversWholeSources(scope) {
  return scope.type === 'all' || scope.type === 'source';
}

/**
 * Whole sources are read along the index of the sort; without statistics SQLite would sort them
 * instead. A narrower scope is found first and then sorted.
 */
function buildTables({ indexName, join }, scope) {
  if (!join) {
    return coversWholeSources(scope) ? `files INDEXED BY ${indexName}` : 'files';
  }
  return coversWholeSources(scope)
    ? `${join.table} INDEXED BY ${indexName} CROSS JOIN files ON ${join.condition}`
    : `files CROSS JOIN ${join.table} ON ${join.condition}`;
}

export function createBrowsingRepository(database) {
  /**
   * Returns the first `limit` files of `scope` in the order of `sort`: `rowIdText`, their row ids
   * separated by commas, and `sections`, a list of `{ key, title, count }`. One statement reads
   * both, so no file is missing or doubled while indexing changes the order.
   */
  async function getOrderedFiles(scope, sort, limit) {
    const { orders, sectionTitle, sqlDirection } = buildSortOrders(sort);
    const { sql, parameters } = buildScopeCondition(scope);
    const selects = orders.map(
      (order) => `SELECT * FROM (
        SELECT files.row_id, ${order.sectionKey} AS section_key FROM ${buildTables(order, scope)}
        WHERE ${sql} AND ${order.condition ?? 'TRUE'}
        ORDER BY ${order.columns.map((column) => `${column} ${sqlDirection}`).join(', ')} LIMIT ?)`,
    );
    const [{ rowIdText, sections }] = await database.query(
      `WITH ordered AS MATERIALIZED (${selects.join(' UNION ALL ')} LIMIT ?)
       SELECT (SELECT coalesce(group_concat(row_id), '') FROM ordered) AS rowIdText,
         (SELECT json_group_array(
             json_object('key', section_key, 'title', ${sectionTitle}, 'count', file_count)
             ORDER BY section_key ${sqlDirection} NULLS LAST)
           FROM (SELECT section_key, count(*) AS file_count FROM ordered GROUP BY section_key)
         ) AS sections`,
      [...orders.flatMap(() => [...parameters, limit]), limit],
    );
    return { rowIdText, sections: JSON.parse(sections) };
  }

  async function countFiles(scope) {
    const { sql, parameters } = buildScopeCondition(scope);
    const [{ fileCount }] = await database.query(
      coversWholeSources(scope)
        ? `SELECT total(file_count) AS fileCount FROM source_counts AS files WHERE ${sql}`
        : `SELECT count(*) AS fileCount FROM files WHERE ${sql}`,
      parameters,
    );
    return fileCount;
  }

  async function sumSizes(rowIds) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    const [{ sizeBytes }] = await database.query(
      `SELECT total(size_bytes) AS sizeBytes FROM files WHERE ${sql}`,
      parameters,
    );
    return sizeBytes;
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

  /** Returns the files of a directory whose folded name is `foldedStem` and an extension. */
  async function findRowIdsByStem({ sourceId, directoryPath }, foldedStem) {
    // "/" is the character after ".".
    const rows = await database.query(
      `SELECT row_id AS rowId FROM files
       WHERE source_id = ? AND directory_path = ? AND folded_name > ? AND folded_name < ?`,
      [sourceId, directoryPath, `${foldedStem}.`, `${foldedStem}/`],
    );
    return rows.map((row) => row.rowId);
  }

  return {
    findRowIdsByStem,
    getOrderedFiles,
    countFiles,
    sumSizes,
    getSubdirectories,
    getCountedSubdirectories,
  };
}

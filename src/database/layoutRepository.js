import { buildTileScopeCondition } from './scopeCondition';
import { toFloat32Array } from './sql';

export const CACHED_LAYOUT_LIMIT = 16;

const FEATURE_JOINS = `
  LEFT JOIN file_features ON file_features.row_id = files.row_id
  LEFT JOIN embedding_codes ON ? AND embedding_codes.row_id = files.row_id`;

const NEXT_USE_ORDER = '(SELECT coalesce(max(use_order), 0) + 1 FROM layouts)';

// Stays below 2^31, so that its square fits an SQLite integer.
const FILE_CHECKSUM = `(
  (files.row_id * 1000003 + coalesce(files.placeholder_color, -1)) % 2147483647 * 48271
  + files.size_bytes * 4
  + (file_features.row_id IS NOT NULL) * 2
  + (embedding_codes.row_id IS NOT NULL)
) % 2147483647`;

function toLayoutFile({ rowId, color, colorVector, pHash, projection }) {
  return {
    rowId,
    color,
    colorVector: colorVector && toFloat32Array(colorVector),
    pHash,
    projection: projection && toFloat32Array(projection),
  };
}

export function createLayoutRepository(database) {
  /** Returns text that changes when a file enters or leaves `scope` or its features change. */
  async function getFingerprint(scope, { includesEmbeddings }) {
    const { sql, parameters } = buildTileScopeCondition(scope);
    const [{ fingerprint }] = await database.query(
      `SELECT format('%d:%d:%d', count(*), sum(checksum), sum(checksum * checksum % 2147483629))
         AS fingerprint
       FROM (SELECT ${FILE_CHECKSUM} AS checksum FROM files ${FEATURE_JOINS} WHERE ${sql})`,
      [Number(includesEmbeddings), ...parameters],
    );
    return fingerprint;
  }

  /** Returns the row ids of `scope` by path, an order that does not depend on the scan. */
  async function getRowIds(scope) {
    const { sql, parameters } = buildTileScopeCondition(scope);
    const [{ rowIds }] = await database.query(
      `SELECT json_group_array(row_id ORDER BY path, row_id) AS rowIds FROM files WHERE ${sql}`,
      parameters,
    );
    return JSON.parse(rowIds);
  }

  /** Returns the input of computeLayout for those of `rowIds` that still exist, in order. */
  async function getLayoutFiles(rowIds, { includesEmbeddings }) {
    const rows = await database.query(
      `SELECT files.row_id AS rowId, files.placeholder_color AS color,
         color_vector AS colorVector, p_hash AS pHash, projection
       FROM json_each(?) AS requested JOIN files ON files.row_id = requested.value ${FEATURE_JOINS}
       ORDER BY requested.key`,
      [JSON.stringify(rowIds), Number(includesEmbeddings)],
    );
    return rows.map(toLayoutFile);
  }

  /** Returns the cached layout and marks it as the last one used, or returns null. */
  async function loadLayout(cacheKey) {
    const [row] = await database.query('SELECT * FROM layouts WHERE cache_key = ?', [cacheKey]);
    if (!row) {
      return null;
    }
    await database.executeBatch([
      [`UPDATE layouts SET use_order = ${NEXT_USE_ORDER} WHERE cache_key = ?`, [cacheKey]],
    ]);
    return {
      rowIds: new Int32Array(row.row_ids.buffer),
      colors: new Int32Array(row.colors.buffer),
      columnCount: row.column_count,
      usesEmbeddings: row.uses_embeddings === 1,
    };
  }

  /** Caches a layout and evicts the least recently used ones beyond CACHED_LAYOUT_LIMIT. */
  function saveLayout(cacheKey, { rowIds, colors, columnCount, usesEmbeddings }) {
    return database.executeBatch([
      [
        `REPLACE INTO layouts (cache_key, use_order, column_count, uses_embeddings, row_ids, colors)
         VALUES (?, ${NEXT_USE_ORDER}, ?, ?, ?, ?)`,
        [cacheKey, columnCount, Number(usesEmbeddings), rowIds, colors],
      ],
      [
        `DELETE FROM layouts WHERE cache_key NOT IN
           (SELECT cache_key FROM layouts ORDER BY use_order DESC LIMIT ?)`,
        [CACHED_LAYOUT_LIMIT],
      ],
    ]);
  }

  return { getFingerprint, getRowIds, getLayoutFiles, loadLayout, saveLayout };
}

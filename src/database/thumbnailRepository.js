import { buildInCondition } from './sql';

/** Queues the thumbnail step of the rows that have one. They keep their hash and embedding. */
export function buildThumbnailRenewal(rowIds) {
  const { sql, parameters } = buildInCondition('row_id', rowIds);
  return [
    `UPDATE files SET is_thumbnail_stale = 1,
       index_state = iif(index_state IN ('hashed', 'embedded'), 'metadata', index_state)
     WHERE ${sql} AND thumbnail_name IS NOT NULL`,
    parameters,
  ];
}

export function createThumbnailRepository(database) {
  /** Returns up to `limit` thumbnail `names` of the rows above `afterRowId`, and their `lastRowId`. */
  async function getNamePage(afterRowId, limit) {
    // Splitting the names is faster than receiving as many rows. No name contains "/".
    const [{ names, lastRowId }] = await database.query(
      `SELECT group_concat(thumbnail_name, '/') AS names, max(row_id) AS lastRowId
       FROM (SELECT row_id, thumbnail_name FROM files
         WHERE row_id > ? AND thumbnail_name IS NOT NULL ORDER BY row_id LIMIT ?)`,
      [afterRowId, limit],
    );
    return { names: names === null ? [] : names.split('/'), lastRowId };
  }

  /** Returns `{ rowId, sourceId }` of the rows with one of `thumbnailNames` that are not queued. */
  function findUnqueuedFiles(thumbnailNames) {
    const { sql, parameters } = buildInCondition('thumbnail_name', thumbnailNames);
    return database.query(
      `SELECT row_id AS rowId, source_id AS sourceId FROM files
       WHERE ${sql} AND NOT is_thumbnail_stale`,
      parameters,
    );
  }

  return { getNamePage, findUnqueuedFiles };
}

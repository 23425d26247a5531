export const EMPTY_COUNTS = {
  fileCount: 0,
  pendingCount: 0,
  unrenderedCount: 0,
  indexedCount: 0,
  failedCount: 0,
};

export function createSourceRepository(database) {
  /** Returns the sources in the order in which they were added. */
  function getSources() {
    return database.query(
      `SELECT id, access_token AS accessToken, uri, name, kind, location_key AS locationKey,
         status AS indexStatus, last_scan AS lastScan
       FROM sources ORDER BY rowid`,
    );
  }

  function saveSource({ id, accessToken, uri, name, kind, locationKey, indexStatus, lastScan }) {
    return database.executeBatch([
      [
        `INSERT INTO sources (id, access_token, uri, name, kind, location_key, status, last_scan)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET
           access_token = excluded.access_token, uri = excluded.uri, name = excluded.name,
           kind = excluded.kind, location_key = excluded.location_key, status = excluded.status,
           last_scan = excluded.last_scan`,
        [id, accessToken, uri, name, kind, locationKey, indexStatus, lastScan],
      ],
    ]);
  }

  function deleteSource(sourceId) {
    return database.executeBatch([['DELETE FROM sources WHERE id = ?', [sourceId]]]);
  }

  async function getCounts(sourceId) {
    const [counts] = await database.query(
      `SELECT file_count AS fileCount, pending_count AS pendingCount,
         unrendered_count AS unrenderedCount, indexed_count AS indexedCount,
         failed_count AS failedCount
       FROM source_counts WHERE source_id = ?`,
      [sourceId],
    );
    return counts ?? EMPTY_COUNTS;
  }

  /** Returns `{ path, sizeBytes }` of up to `limit` files, spread over the whole source. */
  function sampleFiles(sourceId, limit) {
    return database.query(
      `SELECT path, size_bytes AS sizeBytes FROM files WHERE source_id = ?
       ORDER BY random() LIMIT ?`,
      [sourceId, limit],
    );
  }

  /** Returns `{ rowId, thumbnailName }` of up to `limit` files with a row id above `afterRowId`. */
  function getFilePage(sourceId, afterRowId, limit) {
    // The unary plus keeps SQLite on the primary key, so no page sorts the whole source.
    return database.query(
      `SELECT row_id AS rowId, thumbnail_name AS thumbnailName FROM files
       WHERE +source_id = ? AND row_id > ? ORDER BY row_id LIMIT ?`,
      [sourceId, afterRowId, limit],
    );
  }

  function deleteIndex(sourceId) {
    return database.executeBatch(
      ['finished_scans', 'files', 'directories', 'source_counts'].map((tableName) => [
        `DELETE FROM ${tableName} WHERE source_id = ?`,
        [sourceId],
      ]),
    );
  }

  return { getSources, saveSource, deleteSource, getCounts, sampleFiles, getFilePage, deleteIndex };
}

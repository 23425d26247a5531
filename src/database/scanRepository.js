import { METADATA_VERSION } from './fileRows';
import { buildInCondition } from './sql';

/** Replaces the unreadable directories of a source with `paths`. */
export function buildUnreadablePathsUpdate(sourceId, paths) {
  const { sql, parameters } = buildInCondition('path', paths);
  return [
    [
      `UPDATE directories INDEXED BY unreadable_directories SET is_unreadable = 0
       WHERE source_id = ? AND is_unreadable = 1`,
      [sourceId],
    ],
    [
      `UPDATE directories SET is_unreadable = 1 WHERE source_id = ? AND ${sql}`,
      [sourceId, ...parameters],
    ],
  ];
}

/** Queues every step for all files of a source. Thumbnails and features stay until replaced. */
export function buildReindex(sourceId) {
  return [
    [
      'DELETE FROM embeddings WHERE row_id IN (SELECT row_id FROM files WHERE source_id = ?)',
      [sourceId],
    ],
    [
      `UPDATE files SET index_state = 'pending', error_code = NULL, attempt_count = 0, hash = NULL,
         is_location_redacted = 0, is_undecodable = 0,
         is_thumbnail_stale = thumbnail_name IS NOT NULL
       WHERE source_id = ?`,
      [sourceId],
    ],
    ['DELETE FROM reindex_requests WHERE source_id = ?', [sourceId]],
  ];
}

/** What the index stores about the scans of a source. */
export function createScanRepository(database) {
  async function hasRow(sql, parameters) {
    return (await database.query(`SELECT 1 FROM ${sql}`, parameters)).length > 0;
  }

  /**
   * Returns false for a source without a finished scan, such as that of a restored backup, and
   * after an upgrade, whose new file kinds and sidecars only a listing finds.
   */
  function hasCurrentScan(sourceId) {
    return hasRow('finished_scans WHERE source_id = ? AND metadata_version = ?', [
      sourceId,
      METADATA_VERSION,
    ]);
  }

  function recordFinishedScan(sourceId) {
    return database.executeBatch([
      [
        `REPLACE INTO finished_scans (source_id, last_row_id, metadata_version)
         SELECT ?, coalesce(max(row_id), 0), ? FROM files`,
        [sourceId, METADATA_VERSION],
      ],
    ]);
  }

  function requestReindex(sourceIds) {
    return database.executeBatch(
      sourceIds.map((sourceId) => ['REPLACE INTO reindex_requests VALUES (?)', [sourceId]]),
    );
  }

  function isReindexRequested(sourceId) {
    return hasRow('reindex_requests WHERE source_id = ?', [sourceId]);
  }

  async function getUnreadablePaths(sourceId) {
    const rows = await database.query(
      `SELECT path FROM directories INDEXED BY unreadable_directories
       WHERE source_id = ? AND is_unreadable = 1 ORDER BY path`,
      [sourceId],
    );
    return rows.map((row) => row.path);
  }

  return {
    hasCurrentScan,
    recordFinishedScan,
    requestReindex,
    isReindexRequested,
    getUnreadablePaths,
  };
}

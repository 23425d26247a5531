import { IS_PROTECTED } from './directoryRuleRepository';
import { buildDescendantCondition } from './sql';

export const PAGE_SIZE = 500;

/** NULL for a file without sidecars. It changes when a scan finds a changed sidecar. */
const SIDECAR_VERSIONS = `nullif(coalesce(sidecar_version, '') || '|' ||
  coalesce(edit_sidecar_version, '') || '|' || coalesce(takeout_version, '') || '|' ||
  coalesce(other_sidecar_suffixes, ''), '|||')`;

/** Android zeroes the GPS data in a redacted read, so files that differ could look equal. */
const IS_COMPARABLE = `(hash IS NOT NULL AND index_state <> 'failed' AND NOT is_location_redacted)`;

export function createBackupRepository(database) {
  /**
   * Returns the next PAGE_SIZE files below `directory` after `afterPath`, by path. `hash` is null
   * when it cannot be compared. `storedSidecarHashes` is JSON, or null when it is out of date.
   */
  function getFilePage({ sourceId, path }, afterPath) {
    const upperBound = path === '' ? '' : 'AND path < ?';
    const [lowerPath = '', ...upperParameters] = buildDescendantCondition('path', path).parameters;
    return database.query(
      `SELECT row_id AS rowId, source_id AS sourceId, path, size_bytes AS sizeBytes, mtime,
         iif(${IS_COMPARABLE}, lower(hex(hash)), NULL) AS hash, ${IS_PROTECTED} AS isProtected,
         user_rating AS userRating, corrected_date AS correctedDate,
         ${SIDECAR_VERSIONS} AS sidecarVersions,
         (SELECT hashes FROM sidecar_hashes AS stored WHERE stored.row_id = files.row_id
           AND stored.versions = ${SIDECAR_VERSIONS}) AS storedSidecarHashes
       FROM files WHERE source_id = ? AND path > ? ${upperBound} ORDER BY path LIMIT ?`,
      [sourceId, afterPath ?? lowerPath, ...upperParameters, PAGE_SIZE],
    );
  }

  /** Stores nothing for a row that has been removed meanwhile. */
  function storeSidecarHashes(files) {
    return database.executeBatch(
      files.map(({ rowId, sidecarVersions, sidecarHashes }) => [
        `REPLACE INTO sidecar_hashes (row_id, versions, hashes)
         SELECT row_id, ?, ? FROM files WHERE row_id = ?`,
        [sidecarVersions, JSON.stringify(sidecarHashes), rowId],
      ]),
    );
  }

  async function hasFinishedScan(sourceId) {
    const sql = 'SELECT 1 FROM finished_scans WHERE source_id = ?';
    return (await database.query(sql, [sourceId])).length > 0;
  }

  /** Returns the first `limit` other files with the bytes of `file`, each with their `totalCount`. */
  function getCopies({ rowId, hash }, limit) {
    return database.query(
      `SELECT row_id AS rowId, source_id AS sourceId, directory_path AS directoryPath, name,
         count(*) OVER () AS totalCount
       FROM files WHERE hash = unhex(?) AND row_id <> ? AND NOT is_location_redacted
       ORDER BY +source_id, path LIMIT ?`,
      [hash, rowId, limit],
    );
  }

  return { getFilePage, storeSidecarHashes, hasFinishedScan, getCopies };
}

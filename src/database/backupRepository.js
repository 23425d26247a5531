import { IS_PROTECTED } from './directoryRuleRepository';
import { buildDescendantCondition } from './sql';

/** NULL for a file without sidecars. It changes when a scan finds a changed sidecar. */
const SIDECAR_VERSIONS = `nullif(coalesce(sidecar_version, '') || '|' ||
  coalesce(edit_sidecar_version, '') || '|' || coalesce(takeout_version, '') || '|' ||
  coalesce(other_sidecar_suffixes, ''), '|||')`;

/** Android zeroes the GPS data in a redacted read, so files that differ could look equal. */
const IS_COMPARABLE = `(hash IS NOT NULL AND index_state <> 'failed' AND NOT is_location_redacted)`;

export function createBackupRepository(database) {
  /** Returns the row ids of the files below a directory, by path. */
  async function getRowIds({ sourceId, path }) {
    const { sql, parameters } = buildDescendantCondition('path', path);
    const [{ rowIds }] = await database.query(
      `SELECT json_group_array(row_id ORDER BY path) AS rowIds
       FROM files WHERE source_id = ? AND ${sql}`,
      [sourceId, ...parameters],
    );
    return JSON.parse(rowIds);
  }

  /**
   * Returns the files `rowIds` in their order. `hash` is null when it cannot be compared.
   * `storedSidecarHashes` is JSON, or null when it is out of date.
   */
  function getFiles(rowIds) {
    return database.query(
      `SELECT row_id AS rowId, source_id AS sourceId, files.path, size_bytes AS sizeBytes, mtime,
         iif(${IS_COMPARABLE}, lower(hex(hash)), NULL) AS hash, ${IS_PROTECTED} AS isProtected,
         user_rating AS userRating, corrected_date AS correctedDate,
         ${SIDECAR_VERSIONS} AS sidecarVersions,
         (SELECT hashes FROM sidecar_hashes AS stored WHERE stored.row_id = files.row_id
           AND stored.versions = ${SIDECAR_VERSIONS}) AS storedSidecarHashes
       FROM json_each(?) AS requested CROSS JOIN files ON row_id = requested.value
       ORDER BY requested.key`,
      [JSON.stringify(rowIds)],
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

  return { getRowIds, getFiles, storeSidecarHashes, hasFinishedScan, getCopies };
}

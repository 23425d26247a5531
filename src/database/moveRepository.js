import { KNOWN_FILE_COLUMNS } from './listingRepository';
import { buildInCondition } from './sql';

export function createMoveRepository(database) {
  /** Returns the location of each row and what identifies its content. Unknown values are null. */
  function getFingerprints(rowIds) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    return database.query(
      `SELECT row_id AS rowId, source_id AS sourceId, path, size_bytes AS sizeBytes, mtime,
         nullif(lower(hex(header_hash)), '') AS headerHash, nullif(hex(hash), '') AS hash
       FROM files WHERE ${sql} ORDER BY path`,
      parameters,
    );
  }

  /** Returns the unread files that have the size and mtime of one of `missingRowIds`. */
  async function getCandidateRowIds(sourceId, missingRowIds) {
    const { sql, parameters } = buildInCondition('row_id', missingRowIds);
    const [{ rowIds }] = await database.query(
      `SELECT json_group_array(row_id ORDER BY path) AS rowIds FROM files INDEXED BY files_by_state
       WHERE source_id = ? AND index_state = 'pending' AND header_hash IS NULL AND NOT ${sql}
         AND (size_bytes, mtime) IN (SELECT size_bytes, mtime FROM files WHERE ${sql})`,
      [sourceId, ...parameters, ...parameters],
    );
    return JSON.parse(rowIds);
  }

  /** Returns what the listing stored about each row, in the form that buildFileUpdate takes. */
  function getListedFiles(rowIds) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    return database.query(
      `SELECT ${KNOWN_FILE_COLUMNS}, source_id AS sourceId, path
       FROM files WHERE ${sql} ORDER BY path`,
      parameters,
    );
  }

  /** Returns each set of different files with one size and mtime of which one `hasRecord`. */
  function getAmbiguousFiles(sourceId) {
    return database.query(
      `WITH candidates AS MATERIALIZED (
         SELECT row_id, size_bytes, mtime, header_hash, EXISTS (SELECT 1 FROM file_records
             WHERE source_id = files.source_id AND path = files.path AND state = 'attached'
           ) AS has_record
         FROM files INDEXED BY files_by_size
         WHERE size_bytes IN (SELECT size_bytes FROM file_records WHERE source_id = ?)
           AND source_id = ? AND header_hash IS NOT NULL),
       ranked AS (SELECT row_id, has_record, max(has_record) OVER version
           AND min(header_hash) OVER version <> max(header_hash) OVER version AS is_ambiguous
         FROM candidates WINDOW version AS (PARTITION BY size_bytes, mtime))
       SELECT row_id AS rowId, source_id AS sourceId, path, relative_uri AS relativeUri,
         size_bytes AS sizeBytes, mtime, thumbnail_name AS thumbnailName,
         lower(hex(header_hash)) AS headerHash, has_record AS hasRecord
       FROM ranked CROSS JOIN files USING (row_id) WHERE is_ambiguous`,
      [sourceId, sourceId],
    );
  }

  return { getAmbiguousFiles, getFingerprints, getCandidateRowIds, getListedFiles };
}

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

  return { getFingerprints, getCandidateRowIds, getListedFiles };
}

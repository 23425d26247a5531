import { buildDescendantCondition, buildInCondition } from './sql';

// A trash file is { sourceId, deletionName, path, mediaType, sizeBytes }, with its original path.

const TRASH_FILE_COLUMNS = `source_id AS sourceId, deletion_name AS deletionName, path,
  media_type AS mediaType, size_bytes AS sizeBytes`;

const INDEXED_FILE_COLUMNS = `row_id AS rowId, source_id AS sourceId, path,
  media_type AS mediaType, size_bytes AS sizeBytes, mtime, thumbnail_name AS thumbnailName`;

/** `sharedHash` is null unless another row has it too, and when it was made without the GPS data. */
const VERSION_COLUMNS = `row_id AS rowId, size_bytes AS sizeBytes, mtime,
  iif(NOT is_location_redacted AND EXISTS (
    SELECT 1 FROM files AS other WHERE other.hash = files.hash AND other.row_id <> files.row_id
  ), lower(hex(hash)), NULL) AS sharedHash`;

/** Inserts nothing for a source that has been removed meanwhile. */
function buildInsert({ sourceId, deletionName, path, mediaType, sizeBytes }) {
  return [
    `INSERT OR REPLACE INTO trash_files (source_id, deletion_name, path, media_type, size_bytes)
     SELECT id, ?, ?, ?, ? FROM sources WHERE id = ?`,
    [deletionName, path, mediaType, sizeBytes ?? 0, sourceId],
  ];
}

function buildDelete({ sourceId, deletionName, path }) {
  return [
    'DELETE FROM trash_files WHERE source_id = ? AND deletion_name = ? AND path = ?',
    [sourceId, deletionName, path],
  ];
}

export function createTrashRepository(database) {
  const insertFiles = (files) => database.executeBatch(files.map(buildInsert));
  const deleteFiles = (files) => database.executeBatch(files.map(buildDelete));

  /** Returns the totals and the first and last path of each deletion, newest first. */
  function getDeletions() {
    return database.query(
      `SELECT source_id AS sourceId, deletion_name AS deletionName, count(*) AS fileCount,
         sum(size_bytes) AS sizeBytes, min(path) AS firstPath, max(path) AS lastPath
       FROM trash_files GROUP BY source_id, deletion_name ORDER BY deletion_name DESC, source_id`,
      [],
    );
  }

  /** Returns a page of a deletion's files: photos and videos first, then by path. */
  function getFilePage({ sourceId, deletionName }, { offset, limit }) {
    return database.query(
      `SELECT ${TRASH_FILE_COLUMNS} FROM trash_files WHERE source_id = ? AND deletion_name = ?
       ORDER BY media_type IS NULL, path LIMIT ? OFFSET ?`,
      [sourceId, deletionName, limit, offset],
    );
  }

  function getSourceFiles(sourceId) {
    return database.query(`SELECT ${TRASH_FILE_COLUMNS} FROM trash_files WHERE source_id = ?`, [
      sourceId,
    ]);
  }

  function getFilesBelow({ sourceId, deletionName, path }) {
    const { sql, parameters } = buildDescendantCondition('path', path);
    return database.query(
      `SELECT ${TRASH_FILE_COLUMNS} FROM trash_files
       WHERE source_id = ? AND deletion_name = ? AND ${sql}`,
      [sourceId, deletionName, ...parameters],
    );
  }

  function getFileVersions(rowIds) {
    return database.query(
      `SELECT ${VERSION_COLUMNS} FROM files WHERE row_id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(rowIds)],
    );
  }

  /** Returns those of `rowIds` that are in a pair, in their order, with its other `pairedFiles`. */
  async function getPairFiles(rowIds) {
    const rows = await database.query(
      `SELECT files.row_id AS rowId, files.source_id AS sourceId, files.path, files.name,
         files.media_type AS mediaType, files.size_bytes AS sizeBytes, files.mtime,
         files.index_state AS indexState,
         json_group_array(json_object('rowId', partner.row_id, 'name', partner.name,
           'mediaType', partner.media_type)) AS pairedFiles
       FROM json_each(?) AS requested CROSS JOIN files ON files.row_id = requested.value
         CROSS JOIN pair_partners ON pair_partners.row_id = files.row_id
         CROSS JOIN files AS partner ON partner.row_id = partner_row_id
       GROUP BY requested.key ORDER BY requested.key`,
      [JSON.stringify(rowIds)],
    );
    return rows.map((row) => ({ ...row, pairedFiles: JSON.parse(row.pairedFiles) }));
  }

  /** Returns the files of one pair in `rowIds` for each combination of extensions that it has. */
  async function getSamplePairRowIds(rowIds) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    const pairs = await database.query(
      `SELECT min(row_ids) AS rowIds FROM (
         SELECT json_group_array(row_id) AS row_ids, group_concat(ext ORDER BY ext) AS extensions
         FROM pair_members CROSS JOIN files USING (row_id) WHERE ${sql}
         GROUP BY tile_row_id HAVING count(*) > 1)
       GROUP BY extensions`,
      parameters,
    );
    return pairs.flatMap((pair) => JSON.parse(pair.rowIds));
  }

  function getFileVersionsIn({ sourceId, path }) {
    return database.query(
      `SELECT ${VERSION_COLUMNS}, path FROM files WHERE source_id = ? AND directory_path = ?`,
      [sourceId, path],
    );
  }

  function getIndexedFilesBelow({ sourceId, path }) {
    const { sql, parameters } = buildDescendantCondition('path', path);
    return database.query(
      `SELECT ${INDEXED_FILE_COLUMNS} FROM files WHERE source_id = ? AND ${sql}`,
      [sourceId, ...parameters],
    );
  }

  function getIndexedFilesByHash(hashes) {
    return database.query(
      `SELECT row_id AS rowId, source_id AS sourceId, path, size_bytes AS sizeBytes, mtime,
         lower(hex(hash)) AS hash
       FROM files WHERE files.hash IN (SELECT unhex(value) FROM json_each(?)) AND NOT is_location_redacted`,
      [JSON.stringify(hashes)],
    );
  }

  return {
    insertFiles,
    deleteFiles,
    getDeletions,
    getFilePage,
    getSourceFiles,
    getFilesBelow,
    getFileVersions,
    getPairFiles,
    getSamplePairRowIds,
    getFileVersionsIn,
    getIndexedFilesBelow,
    getIndexedFilesByHash,
  };
}

import { buildKindSql, buildPrimaryKindSql } from './fileKinds';
import { buildDescendantCondition, buildInCondition } from './sql';

// A location is { sourceId, path }. Each query covers the directory with all its descendants.

/** Stores what a listing found. `totalsByPath` has the value of `unindexed_files` by directory. */
export function buildUnindexedFilesUpdate(sourceId, totalsByPath) {
  const listedPaths = buildInCondition('path', totalsByPath.keys());
  return [
    [
      `UPDATE directories SET unindexed_files = NULL
       WHERE source_id = ? AND unindexed_files IS NOT NULL AND NOT ${listedPaths.sql}`,
      [sourceId, ...listedPaths.parameters],
    ],
    [
      `UPDATE directories SET unindexed_files = listed.value ->> 1 FROM json_each(?) AS listed
       WHERE source_id = ? AND directories.path = listed.value ->> 0
         AND unindexed_files IS NOT listed.value ->> 1`,
      [JSON.stringify([...totalsByPath]), sourceId],
    ],
  ];
}

export function buildUnindexedFilesMove(from, to) {
  return [
    `UPDATE directories SET unindexed_files =
       (SELECT unindexed_files FROM directories WHERE source_id = ? AND path = ?)
     WHERE source_id = ? AND path = ?`,
    [from.sourceId, from.path, to.sourceId, to.path],
  ];
}

function buildTreeCondition({ sourceId, path }) {
  const { sql, parameters } = buildDescendantCondition('path', path);
  return { sql: `source_id = ? AND ${sql}`, parameters: [sourceId, ...parameters] };
}

export function createStorageRepository(database) {
  /**
   * Returns `{ childName, kind, fileCount, sizeBytes }` for each subdirectory of `location` and
   * each kind. `childName` is '' for the directory's own files.
   */
  function getTotals(location) {
    const { sql, parameters } = buildTreeCondition(location);
    const prefix = location.path === '' ? '' : `${location.path}/`;
    return database.query(
      `SELECT substr(subpath, 1, max(0, instr(subpath, '/') - 1)) AS childName, kind,
         count(*) AS fileCount, total(size_bytes) AS sizeBytes
       FROM (SELECT substr(path, length(?) + 1) AS subpath, ${buildPrimaryKindSql()} AS kind,
         size_bytes FROM files WHERE ${sql})
       GROUP BY childName, kind`,
      [prefix, ...parameters],
    );
  }

  function getLargestFiles(location, limit) {
    const { sql, parameters } = buildTreeCondition(location);
    return database.query(
      location.path === ''
        ? `SELECT row_id AS rowId, size_bytes AS sizeBytes FROM files INDEXED BY files_by_size
           WHERE source_id = ? ORDER BY size_bytes DESC LIMIT ?`
        : `SELECT row_id AS rowId, size_bytes AS sizeBytes FROM files WHERE ${sql}
           ORDER BY +size_bytes DESC LIMIT ?`,
      [...parameters, limit],
    );
  }

  async function getKindRowIds(location, kind) {
    const { sql, parameters } = buildTreeCondition(location);
    const [{ rowIds }] = await database.query(
      `SELECT json_group_array(row_id) AS rowIds FROM files WHERE ${sql} AND ${buildKindSql(kind)}`,
      parameters,
    );
    return JSON.parse(rowIds);
  }

  function queryUnindexedFiles({ sourceId, path }, columnSql, clause, clauseParameters = []) {
    const { sql, parameters } = buildDescendantCondition('directories.path', path);
    return database.query(
      `SELECT ${columnSql}, total(counted.value ->> 0) AS fileCount,
         total(counted.value ->> 1) AS sizeBytes, total(counted.value ->> 2) AS sidecarCount
       FROM directories, json_each(unindexed_files) AS counted
       WHERE source_id = ? AND (directories.path = ? OR (${sql})) ${clause}`,
      [sourceId, path, ...parameters, ...clauseParameters],
    );
  }

  /** Returns `{ extension, fileCount, sizeBytes, sidecarCount }` of the files that have no row. */
  function getUnindexedExtensions(location) {
    return queryUnindexedFiles(location, 'counted.key AS extension', 'GROUP BY counted.key');
  }

  /** Returns `{ sourceId, path, fileCount, sizeBytes }` of each directory that holds such files. */
  function getUnindexedDirectories(location, extension) {
    return queryUnindexedFiles(
      location,
      'source_id AS sourceId, directories.path',
      'AND counted.key = ? GROUP BY directories.path',
      [extension],
    );
  }

  async function hasCountedUnindexedFiles(sourceId) {
    const rows = await database.query(
      `SELECT 1 FROM directories WHERE source_id = ? AND path = '' AND unindexed_files IS NOT NULL`,
      [sourceId],
    );
    return rows.length > 0;
  }

  return {
    getTotals,
    getLargestFiles,
    getKindRowIds,
    getUnindexedExtensions,
    getUnindexedDirectories,
    hasCountedUnindexedFiles,
  };
}

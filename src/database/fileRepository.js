import { toFileId } from '@/core/fileIdentity';
import { buildKindSql } from './fileKinds';
import { FILE_COLUMNS, toFile } from './fileRows';
import { createPairRepository } from './pairs';
import { buildTileScopeCondition } from './scopeCondition';

const RECENT_FILE_COUNT = 2000;
/** A cover chooses each picture among this many files, some of which can be copies. */
const CANDIDATES_PER_COVER_FILE = 3;

/** Copies of a photo share its exact capture time, and identical files their hash. */
const getPictureKey = (file) =>
  file.camera && file.takenAt?.includes('T') ? file.takenAt : (file.hash ?? file.rowId);

export function createFileRepository(database) {
  async function queryFiles(clause, parameters) {
    const rows = await database.query(`SELECT ${FILE_COLUMNS} FROM files ${clause}`, parameters);
    return rows.map(toFile);
  }

  /** Returns the files in the order of `rowIds`, without those that no longer exist. */
  function getFiles(rowIds) {
    return queryFiles(
      'JOIN json_each(?) AS requested ON requested.value = files.row_id ORDER BY requested.key',
      [JSON.stringify(Array.from(rowIds))],
    );
  }

  async function findFile(sourceId, path) {
    const [file] = await queryFiles('WHERE source_id = ? AND path = ?', [sourceId, path]);
    return file ?? null;
  }

  /** Returns the files at `locations`, each `{ sourceId, path }`, by file id. */
  async function findFiles(locations) {
    const files = await queryFiles(
      'WHERE (source_id, path) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
      [JSON.stringify(locations.map(({ sourceId, path }) => [sourceId, path]))],
    );
    return new Map(files.map((file) => [toFileId(file), file]));
  }

  /** Returns `limit` tiles of `scope` that have a thumbnail: the newest, camera photos first. */
  async function getCoverCandidates(scope, limit) {
    const { sql, parameters } = buildTileScopeCondition(scope);
    // Ordering a whole source reads each of its rows, and the newest files usually suffice.
    const recentFiles = await queryFiles(
      `WHERE row_id IN (SELECT row_id
         FROM (SELECT row_id FROM files ORDER BY display_date DESC LIMIT ${RECENT_FILE_COUNT})
         CROSS JOIN files USING (row_id)
         WHERE ${sql} AND thumbnail_name IS NOT NULL AND camera IS NOT NULL
         ORDER BY display_date DESC LIMIT ?) ORDER BY display_date DESC`,
      [...parameters, limit],
    );
    if (recentFiles.length === limit) {
      return recentFiles;
    }
    const order = `ORDER BY files.camera IS NULL, ${buildKindSql('screenshot')}, display_date DESC`;
    return queryFiles(
      `WHERE row_id IN (SELECT row_id FROM files
         WHERE ${sql} AND thumbnail_name IS NOT NULL ${order} LIMIT ?) ${order}`,
      [...parameters, limit],
    );
  }

  /** Returns the first `limit` cover candidates that show different pictures. */
  async function getCoverFiles(scope, limit) {
    const files = await getCoverCandidates(scope, CANDIDATES_PER_COVER_FILE * limit);
    const keys = files.map(getPictureKey);
    return files.filter((_, index) => keys.indexOf(keys[index]) === index).slice(0, limit);
  }

  /** Returns `{ sourceId, path, relativeUri }` of an indexed directory, or null. */
  async function findDirectory(sourceId, path) {
    const [directory] = await database.query(
      `SELECT source_id AS sourceId, path, relative_uri AS relativeUri
       FROM directories WHERE source_id = ? AND path = ?`,
      [sourceId, path],
    );
    return directory ?? null;
  }

  return {
    getFiles,
    findFile,
    findFiles,
    getCoverFiles,
    findDirectory,
    ...createPairRepository(database),
  };
}

import { FILE_COLUMNS, toFile } from './fileRows';
import { createPairRepository } from './pairs';
import { buildScopeCondition } from './scopeCondition';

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

  /** Returns the newest `limit` files of `scope` that have a thumbnail. */
  function getCoverFiles(scope, limit) {
    const { sql, parameters } = buildScopeCondition(scope);
    return queryFiles(
      `WHERE ${sql} AND thumbnail_name IS NOT NULL ORDER BY display_date DESC LIMIT ?`,
      [...parameters, limit],
    );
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

  return { getFiles, findFile, getCoverFiles, findDirectory, ...createPairRepository(database) };
}

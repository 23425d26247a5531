import { METADATA_VERSION } from './fileRows';
import { IS_TILE } from './pairs';

/** Lists and counts the tiles of a `condition` on table `files`. */
export function createSearchRepository(database) {
  // One JSON text crosses to JavaScript much faster than 100,000 row objects.
  async function queryRowIds(sql, parameters) {
    const [{ rowIds }] = await database.query(sql, parameters);
    return JSON.parse(rowIds);
  }

  async function countFiles({ sql, parameters }) {
    const [{ fileCount }] = await database.query(
      `SELECT count(*) AS fileCount FROM files WHERE ${sql} AND ${IS_TILE}`,
      parameters,
    );
    return fileCount;
  }

  function findNewestFirst({ sql, parameters }) {
    return queryRowIds(
      `SELECT json_group_array(row_id ORDER BY display_date DESC, row_id DESC) AS rowIds
       FROM files WHERE ${sql} AND ${IS_TILE}`,
      parameters,
    );
  }

  /** Returns `{ coveredCount, totalCount }` in files while some have unread metadata, else null. */
  async function getMetadataCoverage({ sql, parameters }) {
    const [coverage] = await database.query(
      `SELECT count(*) AS totalCount,
         total(index_state <> 'pending' AND metadata_version = ${METADATA_VERSION}) AS coveredCount
       FROM files WHERE ${sql} AND index_state <> 'failed'`,
      parameters,
    );
    return coverage.coveredCount < coverage.totalCount ? coverage : null;
  }

  /** Returns those of `rowIds` that are no longer in the index. */
  function findRemovedRowIds(rowIds) {
    return queryRowIds(
      `SELECT json_group_array(value) AS rowIds FROM json_each(?)
       WHERE value NOT IN (SELECT row_id FROM files)`,
      [JSON.stringify(rowIds)],
    );
  }

  return { countFiles, findNewestFirst, getMetadataCoverage, findRemovedRowIds };
}

import { METADATA_VERSION } from './fileRows';
import { IS_TILE } from './pairs';

/** Seeks in files_by_state, which is why it names each value of the columns before the version. */
const HAS_UNREAD_FILES_SQL = `
  SELECT EXISTS (SELECT 1 FROM source_counts WHERE pending_count > 0) OR EXISTS (
    SELECT 1 FROM source_counts CROSS JOIN files USING (source_id)
    WHERE index_state IN ('metadata', 'hashed', 'embedded') AND needs_thumbnail IN (0, 1)
      AND metadata_version < ${METADATA_VERSION}) AS hasUnreadFiles`;

/** Lists and counts the tiles of a `condition` on table `files`. */
export function createSearchRepository(database) {
  // One JSON text crosses to JavaScript much faster than 100,000 row objects.
  async function queryRowIds(sql, parameters) {
    const [{ rowIds }] = await database.query(sql, parameters);
    return JSON.parse(rowIds);
  }

  /** Returns a condition that lists the files of the given one, so that it is cheap to use again. */
  async function resolveCondition({ sql, parameters }) {
    const [{ rowIds }] = await database.query(
      `SELECT json_group_array(row_id) AS rowIds FROM files WHERE ${sql}`,
      parameters,
    );
    return { sql: 'files.row_id IN (SELECT value FROM json_each(?))', parameters: [rowIds] };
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
    const [{ hasUnreadFiles }] = await database.query(HAS_UNREAD_FILES_SQL);
    if (!hasUnreadFiles) {
      return null;
    }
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

  return { resolveCondition, countFiles, findNewestFirst, getMetadataCoverage, findRemovedRowIds };
}

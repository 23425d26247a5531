import { rebasePath } from '@/core/paths';
import {
  HAS_NEWER_FINGERPRINT,
  HAS_OTHER_CONTENT,
  HAS_SAME_CONTENT,
  IS_AT_RECORD_PATH,
  RECORDS_WITH_FILES,
} from './fingerprints';
import { buildLocationJoin } from './recordConditions';

const RECORD_COLUMNS = `records.record_id AS recordId, records.source_id AS sourceId,
  records.path, records.state`;

export function createRecordRepository(database) {
  async function queryIds(fromClause, { sql, parameters }) {
    const [{ recordIds }] = await database.query(
      `SELECT json_group_array(records.record_id) AS recordIds FROM ${fromClause} WHERE ${sql}`,
      parameters,
    );
    return JSON.parse(recordIds);
  }

  async function hasRecords() {
    return (await database.query('SELECT 1 FROM file_records LIMIT 1')).length > 0;
  }

  /** Returns `{ recordId, sourceId, path, state }` of the records that match `condition`. */
  function getRecords({ sql, parameters }) {
    return database.query(
      `SELECT ${RECORD_COLUMNS} FROM file_records AS records WHERE ${sql}`,
      parameters,
    );
  }

  /** Returns the attached records that lack the size or mtime which a listing reports. */
  function getChangedRecordIds(listedFiles) {
    const versions = listedFiles.map(({ sourceId, path, sizeBytes, mtime }) => [
      sourceId,
      path,
      sizeBytes,
      mtime,
    ]);
    return queryIds(
      `json_each(?) AS listed CROSS JOIN file_records AS records
         ON records.source_id = listed.value ->> 0 AND records.path = listed.value ->> 1`,
      {
        sql: `records.state = 'attached' AND (
          records.size_bytes <> nullif(listed.value ->> 2, 0) OR records.mtime <> listed.value ->> 3
          OR (records.size_bytes IS NULL AND records.mtime IS NULL AND records.hash IS NOT NULL))`,
        parameters: [JSON.stringify(versions)],
      },
    );
  }

  /**
   * Compares the records that match `condition` with the files at their paths, and returns the ids
   * of those that are attached to other content, that have their content back, and that are right
   * but lack what the index knows.
   */
  async function compareWithIndex({ sql, parameters }) {
    const listIds = (test) => `json_group_array(records.record_id) FILTER (WHERE ${test})`;
    const isAttached = `records.state = 'attached'`;
    const [lists] = await database.query(
      `SELECT ${listIds(`${isAttached} AND ${HAS_OTHER_CONTENT}`)} AS contradictedIds,
         ${listIds(`NOT ${isAttached} AND ${HAS_SAME_CONTENT}`)} AS returnedIds,
         ${listIds(
           `${isAttached} AND NOT ${HAS_OTHER_CONTENT} AND ${HAS_NEWER_FINGERPRINT}`,
         )} AS outdatedIds
       FROM ${RECORDS_WITH_FILES} WHERE ${sql}`,
      parameters,
    );
    return Object.fromEntries(Object.entries(lists).map(([name, ids]) => [name, JSON.parse(ids)]));
  }

  /**
   * Returns the records at or below each `from` of `pairs`, with their location `to`. `isOccupied`
   * says that a record is attached and that the index has its content at its present path.
   */
  async function getTransfers(pairs) {
    const { sql, parameters } = buildLocationJoin(
      'file_records',
      pairs.map(({ from }) => from),
    );
    const rows = await database.query(
      `SELECT locations.key AS pairIndex, entries.record_id AS recordId, entries.path,
         entries.state, entries.state = 'attached' AND EXISTS (SELECT 1 FROM files
           WHERE source_id = entries.source_id AND path = entries.path AND +hash = entries.hash) AS isOccupied
       FROM ${sql} WHERE entries.state <> 'detached'`,
      parameters,
    );
    return rows.map(({ pairIndex, recordId, path, state, isOccupied }) => {
      const { from, to } = pairs[pairIndex];
      const location = { sourceId: to.sourceId, path: rebasePath(path, from.path, to.path) };
      return { recordId, state, isOccupied: isOccupied === 1, to: location };
    });
  }

  /** Returns the records of a source in `state` whose path has no index row. */
  function getRecordsWithoutFile(sourceId, state) {
    return getRecords({
      sql: `records.source_id = ? AND records.state = ?
        AND NOT EXISTS (SELECT 1 FROM files WHERE ${IS_AT_RECORD_PATH})`,
      parameters: [sourceId, state],
    });
  }

  async function getSourceIds() {
    return (await database.query('SELECT id FROM sources')).map((row) => row.id);
  }

  return {
    hasRecords,
    getRecords,
    getRecordIds: (condition) => queryIds('file_records AS records', condition),
    getChangedRecordIds,
    compareWithIndex,
    getTransfers,
    getRecordsWithoutFile,
    getSourceIds,
  };
}

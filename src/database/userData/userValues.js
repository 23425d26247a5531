// The rating and the corrected date that a user gives a file. A record keeps them, and they are
// copied to the index row, where sorts and filters read them.

import { TILE_ROW_ID } from '../pairs';
import { buildInCondition } from '../sql';
import { IS_AT_RECORD_PATH, RECORDS_WITH_FILES } from './fingerprints';
import { buildRecordCreation } from './recordStatements';

/** The column of each value in table file_records, by its name in a row of getValues. */
const RECORD_COLUMNS = { userRating: 'rating', userDate: 'corrected_date' };

const ATTACHED_RECORD_JOIN = `LEFT JOIN file_records AS records
  ON ${IS_AT_RECORD_PATH} AND records.state = 'attached'`;
const HAS_OTHER_VALUES = `(files.user_rating, files.user_date)
  IS NOT (records.rating, records.corrected_date)`;
const STALE_ROW_COLUMNS = 'files.row_id AS rowId, files.source_id AS sourceId';

/** Stores each `{ rowId, value }` as the value `name` of that file. null removes the value. */
export function buildValueUpdate(name, entries) {
  const rowIds = entries.filter(({ value }) => value !== null).map(({ rowId }) => rowId);
  return [
    ...buildRecordCreation(rowIds),
    ...entries.map(({ rowId, value }) => [
      `UPDATE file_records SET ${RECORD_COLUMNS[name]} = ? WHERE state = 'attached'
       AND (source_id, path) = (SELECT source_id, path FROM files WHERE row_id = ?)`,
      [value, rowId],
    ]),
  ];
}

/** Gives the index rows the values of their attached records, or none. */
export function buildIndexValueUpdate(rowIds) {
  const { sql, parameters } = buildInCondition('row_id', rowIds);
  return [
    `UPDATE files SET (user_rating, user_date) = (SELECT records.rating, records.corrected_date
       FROM file_records AS records WHERE ${IS_AT_RECORD_PATH} AND records.state = 'attached')
     WHERE ${sql}`,
    parameters,
  ];
}

export function buildLocationQueueDelete() {
  return ['DELETE FROM unapplied_locations', []];
}

export function createUserValueRepository(database) {
  /** Returns `{ rowId, userRating, userDate, knownDate }`. That is the tile's date, if not an mtime. */
  function getValues(rowIds) {
    const { sql, parameters } = buildInCondition('files.row_id', rowIds);
    return database.query(
      `SELECT files.row_id AS rowId, records.rating AS userRating,
         records.corrected_date AS userDate,
         (SELECT coalesce(tiles.corrected_date, tiles.taken_at) FROM files AS tiles
          WHERE tiles.row_id = ${TILE_ROW_ID}) AS knownDate
       FROM files ${ATTACHED_RECORD_JOIN} WHERE ${sql}`,
      parameters,
    );
  }

  /** Returns `{ rowId, sourceId, isStale }` for each queued location, with or without a row. */
  function getQueuedRows() {
    return database.query(
      `SELECT ${STALE_ROW_COLUMNS}, ${HAS_OTHER_VALUES} AS isStale
       FROM unapplied_locations AS queued
       LEFT JOIN files ON files.source_id = queued.source_id AND files.path = queued.path
       ${ATTACHED_RECORD_JOIN}`,
    );
  }

  /** Returns the index rows that lack a value of their record, which matches `condition`. */
  function getStaleRows({ sql, parameters }) {
    return database.query(
      `SELECT ${STALE_ROW_COLUMNS} FROM ${RECORDS_WITH_FILES}
       WHERE ${sql} AND records.state = 'attached' AND ${HAS_OTHER_VALUES}`,
      parameters,
    );
  }

  return { getValues, getQueuedRows, getStaleRows };
}

// The rating and the corrected date that a user gives a file. A record keeps them, and they are
// copied to the index row, where sorts and filters read them.

import { TILE_ROW_ID } from '../pairs';
import { buildInCondition } from '../sql';
import { IS_AT_RECORD_PATH, RECORDS_WITH_FILES } from './fingerprints';
import { buildRecordCreation, buildValueUpsert } from './recordStatements';

/** The column of each value in table file_records, by its name in a row of getValues. */
const RECORD_COLUMNS = { userRating: 'rating', userDate: 'corrected_date' };

const ATTACHED_RECORD_JOIN = `LEFT JOIN file_records AS records
  ON ${IS_AT_RECORD_PATH} AND records.state = 'attached'`;
const HAS_OTHER_VALUES = `(files.user_rating, files.user_date)
  IS NOT (records.rating, records.corrected_date)`;

/** Stores each `{ rowId, value }` as the value `name` of that file. null removes the value. */
export function buildValueUpdate(name, entries) {
  const rows = entries.map(({ rowId, value }) => [rowId, value]);
  return [
    buildRecordCreation(entries.map(({ rowId }) => rowId)),
    buildValueUpsert([RECORD_COLUMNS[name]], rows, (column) => `excluded.${column}`),
  ];
}

/** Gives the index rows that match `condition` the values of their attached records, or none. */
export function buildIndexValueUpdate({ sql, parameters }) {
  return [
    `UPDATE files SET (user_rating, user_date) = (SELECT records.rating, records.corrected_date
       FROM file_records AS records WHERE ${IS_AT_RECORD_PATH} AND records.state = 'attached')
     WHERE ${sql}`,
    parameters,
  ];
}

export function buildQueuedValueUpdate() {
  return buildIndexValueUpdate({
    sql: `row_id IN (SELECT row_id FROM unapplied_locations AS queued
      CROSS JOIN files USING (source_id, path) ${ATTACHED_RECORD_JOIN} WHERE ${HAS_OTHER_VALUES})`,
    parameters: [],
  });
}

export function buildLocationQueueDelete() {
  return ['DELETE FROM unapplied_locations', []];
}

export function createUserValueRepository(database) {
  /**
   * Returns `{ rowId, tileRowId, value, knownDate }`: the value `name` of each file, and the date of
   * its tile unless that is an mtime.
   */
  async function getValues(name, rowIds) {
    const { sql, parameters } = buildInCondition('files.row_id', rowIds);
    const [{ rows }] = await database.query(
      `SELECT json_group_array(json_object('rowId', files.row_id, 'tileRowId', tiles.row_id,
         'value', records.${RECORD_COLUMNS[name]},
         'knownDate', coalesce(tiles.corrected_date, tiles.taken_at))) AS rows
       FROM files CROSS JOIN files AS tiles ON tiles.row_id = ${TILE_ROW_ID} ${ATTACHED_RECORD_JOIN}
       WHERE ${sql}`,
      parameters,
    );
    return JSON.parse(rows);
  }

  async function getQueuedSourceIds() {
    const rows = await database.query(
      'SELECT DISTINCT source_id FROM unapplied_locations AS queued',
    );
    return rows.map((row) => row.source_id);
  }

  /** Returns the index rows that lack a value of their record, which matches `condition`. */
  function getStaleRows({ sql, parameters }) {
    return database.query(
      `SELECT files.row_id AS rowId, files.source_id AS sourceId FROM ${RECORDS_WITH_FILES}
       WHERE ${sql} AND records.state = 'attached' AND ${HAS_OTHER_VALUES}`,
      parameters,
    );
  }

  return { getValues, getQueuedSourceIds, getStaleRows };
}

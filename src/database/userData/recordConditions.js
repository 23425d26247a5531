// Conditions on table file_records, named `records`.

import { buildInCondition } from '../sql';

const LAST_CHARACTER = '\u{10FFFF}';

/**
 * Returns the FROM clause for the rows of `tableName`, named `entries`, at or below `locations`.
 * `locations.key` is the index of the row's location. If that has a location `to`, its sourceId and
 * path are elements 4 and 5 of `locations.value`.
 */
export function buildLocationJoin(tableName, locations) {
  // "0" is the character after "/".
  const ranges = locations.map(({ sourceId, path, to }) => [
    sourceId,
    path,
    ...(path === '' ? ['', LAST_CHARACTER] : [`${path}/`, `${path}0`]),
    ...(to ? [to.sourceId, to.path] : []),
  ]);
  return {
    sql: `json_each(?) AS locations CROSS JOIN ${tableName} AS entries
      ON entries.source_id = locations.value ->> 0
        AND entries.path >= locations.value ->> 1 AND entries.path < locations.value ->> 3
        AND (entries.path = locations.value ->> 1 OR entries.path > locations.value ->> 2)`,
    parameters: [JSON.stringify(ranges)],
  };
}

export function buildIdCondition(recordIds) {
  return buildInCondition('records.record_id', recordIds);
}

export function buildSourceCondition(sourceId) {
  return { sql: 'records.source_id = ?', parameters: [sourceId] };
}

/** Matches the records, in any state, at or below `locations`. */
export function buildLocationCondition(locations) {
  const { sql, parameters } = buildLocationJoin('file_records', locations);
  return { sql: `records.record_id IN (SELECT entries.record_id FROM ${sql})`, parameters };
}

/** Matches the records, in any state, at the paths of index rows. */
export function buildFileCondition(rowIds) {
  const { sql, parameters } = buildInCondition('row_id', rowIds);
  return {
    sql: `(records.source_id, records.path) IN (SELECT source_id, path FROM files WHERE ${sql})`,
    parameters,
  };
}

/** Adds `sql`, which has no parameters, to `condition`. */
export function narrowCondition(condition, sql) {
  return { sql: `${condition.sql} AND (${sql})`, parameters: condition.parameters };
}

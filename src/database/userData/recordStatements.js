import { buildInCondition } from '../sql';
import {
  buildOlderFileTest,
  FINGERPRINT_EXPRESSIONS,
  HAS_OTHER_CONTENT,
  IS_AT_RECORD_PATH,
} from './fingerprints';
import { buildIdCondition, buildLocationCondition, narrowCondition } from './recordConditions';

// A rejected duplicate must not make the kept file a reject, and no rating may be lowered.
const RAISES_RATING = `givers.rating > max(0, coalesce(receivers.rating,
  (SELECT effective_rating FROM files
    WHERE files.source_id = receivers.source_id AND files.path = receivers.path), 0))`;

/**
 * The columns of file_records that hold one value of user data each. All pass to a copy of the
 * file that has no such value. `mergeTest` says when one passes from a duplicate to the kept file.
 */
const VALUE_COLUMNS = [
  { name: 'original_mtime', mergeTest: 'FALSE' },
  { name: 'name_date', mergeTest: 'receivers.name_date IS NULL' },
  { name: 'rating', mergeTest: RAISES_RATING },
  { name: 'corrected_date', mergeTest: 'receivers.corrected_date IS NULL' },
  { name: 'saved_sidecars', mergeTest: 'FALSE' },
];

const getCopyTest = ({ name }) => `receivers.${name} IS NULL`;

const IS_ATTACHED = `records.state = 'attached'`;

const toMoveList = (moves) =>
  JSON.stringify(moves.map(({ recordId, to }) => [recordId, to.sourceId, to.path]));

/** Replaces the fingerprints of the records with those of the files at their paths. */
export function buildFingerprintUpdate({ sql, parameters }) {
  const columns = Object.keys(FINGERPRINT_EXPRESSIONS).join(', ');
  const expressions = Object.values(FINGERPRINT_EXPRESSIONS).join(', ');
  return [
    `UPDATE file_records AS records
     SET (${columns}) = (SELECT ${expressions} FROM files WHERE ${IS_AT_RECORD_PATH})
     WHERE ${sql} AND EXISTS (SELECT 1 FROM files WHERE ${IS_AT_RECORD_PATH})`,
    parameters,
  ];
}

/** Gives each of the index rows an attached record. Call it in the batch that writes user data. */
export function buildRecordCreation(rowIds) {
  const { sql, parameters } = buildInCondition('row_id', rowIds);
  const columns = Object.keys(FINGERPRINT_EXPRESSIONS);
  return [
    `INSERT INTO file_records (source_id, path, ${columns.join(', ')})
     SELECT source_id, path, ${Object.values(FINGERPRINT_EXPRESSIONS).join(', ')}
     FROM files WHERE ${sql}
     ON CONFLICT (source_id, path) WHERE state = 'attached'
     DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}
     WHERE size_bytes IS NULL AND hash IS NULL`,
    parameters,
  ];
}

/**
 * Writes each of `rows`, `[rowId, ...values]`, to `columns` of its file's record, in order. A column
 * becomes `getExpression(column)`, in which `excluded` has the values of the row.
 */
export function buildValueUpsert(columns, rows, getExpression) {
  const names = columns.join(', ');
  const expressions = columns.map(getExpression).join(', ');
  return [
    `INSERT INTO file_records (source_id, path, ${names})
     SELECT source_id, files.path, ${columns.map((_, index) => `value ->> ${index + 1}`).join(', ')}
     FROM json_each(?) CROSS JOIN files WHERE files.row_id = value ->> 0
     ON CONFLICT (source_id, path) WHERE state = 'attached'
     DO UPDATE SET (${names}) = (${expressions}) WHERE (${names}) IS NOT (${expressions})`,
    [JSON.stringify(rows)],
  ];
}

/** Inserts an attached record, unless the location has one. It needs no index row. */
export function buildRecordInsert({ sourceId, path, hash = null }) {
  return [
    'INSERT OR IGNORE INTO file_records (source_id, path, hash) VALUES (?, ?, unhex(?))',
    [sourceId, path, hash],
  ];
}

export function buildStateUpdate({ sql, parameters }, state) {
  return [`UPDATE file_records AS records SET state = ? WHERE ${sql}`, [state, ...parameters]];
}

function buildKnownCopyInsert({ sql, parameters }, fileTest) {
  // Grouping keeps thousands of identical files linear.
  return [
    `INSERT OR IGNORE INTO known_copies (source_id, path, hash)
     SELECT files.source_id, files.path, files.hash
     FROM (SELECT DISTINCT source_id, hash FROM file_records AS records WHERE ${sql}) AS records
     CROSS JOIN files ON files.hash = records.hash
     WHERE ${fileTest} AND +files.source_id IN (SELECT id FROM sources)`,
    parameters,
  ];
}

/** For records whose file another app changed: a copy that is new since the last scan may be it. */
export function buildSuspension(condition) {
  return [
    buildKnownCopyInsert(condition, buildOlderFileTest('files')),
    buildStateUpdate(condition, 'unverified'),
  ];
}

/** For records whose file the app has removed: none of the indexed copies is that file. */
export function buildRemoval(condition, state) {
  return [buildKnownCopyInsert(condition, 'TRUE'), buildStateUpdate(condition, state)];
}

/** Puts each `{ recordId, to }` at its location, unverified, so that records can trade paths. */
export function buildRelocation(moves) {
  return [
    `UPDATE file_records SET
       state = 'unverified', source_id = moves.value ->> 1, path = moves.value ->> 2
     FROM json_each(?) AS moves WHERE record_id = moves.value ->> 0`,
    [toMoveList(moves)],
  ];
}

/** Accepts the mtime that the files at the paths of the records have now. */
export function buildMtimeUpdate({ sql, parameters }) {
  return [
    `UPDATE file_records AS records
     SET mtime = coalesce((SELECT files.mtime FROM files WHERE ${IS_AT_RECORD_PATH}), mtime)
     WHERE ${sql}`,
    parameters,
  ];
}

/** `links` selects `giver_id` and `receiver_id`. A value passes where `getTest(column)` holds. */
function buildDataTransfer(links, getTest) {
  return [
    [
      `INSERT OR IGNORE INTO record_tags (record_id, folded_tag, tag)
       SELECT receiver_id, folded_tag, tag
       FROM (${links.sql}) CROSS JOIN record_tags ON record_id = giver_id`,
      links.parameters,
    ],
    // Grouping picks one of several givers, and keeps SQLite from scanning all records as receivers.
    ...VALUE_COLUMNS.map((column) => [
      `UPDATE file_records SET ${column.name} = transfers.value
       FROM (SELECT receiver_id, max(givers.${column.name}) AS value FROM (${links.sql})
         CROSS JOIN file_records AS givers ON givers.record_id = giver_id
         CROSS JOIN file_records AS receivers ON receivers.record_id = receiver_id
         WHERE givers.${column.name} IS NOT NULL AND ${getTest(column)}
         GROUP BY receiver_id) AS transfers
       WHERE record_id = receiver_id`,
      links.parameters,
    ]),
  ];
}

/** Attaches unattached records at their paths. Each absorbs the record that is attached there. */
export function buildAttachment(condition) {
  const links = {
    sql: `SELECT residents.record_id AS giver_id, records.record_id AS receiver_id
      FROM file_records AS records CROSS JOIN file_records AS residents USING (source_id, path)
      WHERE ${condition.sql} AND residents.state = 'attached' AND NOT ${IS_ATTACHED}`,
    parameters: condition.parameters,
  };
  return [
    ...buildDataTransfer(links, getCopyTest),
    [
      `DELETE FROM file_records WHERE record_id IN (SELECT giver_id FROM (${links.sql}))`,
      links.parameters,
    ],
    [
      `UPDATE OR IGNORE file_records AS records SET state = 'attached' WHERE ${condition.sql}`,
      condition.parameters,
    ],
    buildMtimeUpdate(condition),
  ];
}

function buildDataCopy(copies, getTest) {
  const links = {
    sql: `SELECT copies.value ->> 0 AS giver_id, records.record_id AS receiver_id
      FROM json_each(?) AS copies CROSS JOIN file_records AS records
        ON records.source_id = copies.value ->> 1 AND records.path = copies.value ->> 2
      WHERE ${IS_ATTACHED}`,
    parameters: [toMoveList(copies)],
  };
  return [
    [
      `INSERT OR IGNORE INTO file_records (source_id, path)
       SELECT value ->> 1, value ->> 2 FROM json_each(?)`,
      links.parameters,
    ],
    ...buildDataTransfer(links, getTest),
  ];
}

/** Gives the data of each `{ recordId, to }` to the copy of its file at `to`. */
export function buildRecordCopy(copies) {
  return buildDataCopy(copies, getCopyTest);
}

/** Gives the data of each `{ recordId, to }` to the file at `to`, which is kept in its place. */
export function buildRecordMerge(merges) {
  return buildDataCopy(merges, ({ mergeTest }) => mergeTest);
}

export const IS_CONTRADICTED = `EXISTS (SELECT 1 FROM files
  WHERE ${IS_AT_RECORD_PATH} AND ${HAS_OTHER_CONTENT})`;

/** Detaches what other files left at `locations`, which the app has just filled. */
export function buildTargetRelease(locations, arrivingRecordIds) {
  const residents = buildLocationCondition(locations);
  const arrivals = buildIdCondition(arrivingRecordIds);
  return [
    ...buildSuspension(narrowCondition(residents, `${IS_ATTACHED} AND ${IS_CONTRADICTED}`)),
    buildStateUpdate(
      {
        sql: `${residents.sql} AND records.state = 'unverified' AND NOT ${arrivals.sql}`,
        parameters: [...residents.parameters, ...arrivals.parameters],
      },
      'detached',
    ),
  ];
}

/** Deletes the records of a source that hold no data and are not among `favoriteRecordIds`. */
export function buildEmptyRecordDelete(sourceId, favoriteRecordIds) {
  const favorites = buildIdCondition(favoriteRecordIds);
  const hasNoValue = VALUE_COLUMNS.map(({ name }) => `${name} IS NULL`).join(' AND ');
  return [
    `DELETE FROM file_records AS records
     WHERE source_id = ? AND ${hasNoValue} AND NOT ${favorites.sql}
       AND NOT EXISTS (SELECT 1 FROM record_tags WHERE record_id = records.record_id)`,
    [sourceId, ...favorites.parameters],
  ];
}

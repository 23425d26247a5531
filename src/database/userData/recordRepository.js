import { rebasePath } from '@/core/paths';
import { buildInCondition } from '../sql';
import {
  buildOlderFileTest,
  FINGERPRINT_EXPRESSIONS,
  HAS_NEWER_FINGERPRINT,
  HAS_OTHER_CONTENT,
  HAS_SAME_CONTENT,
  HAS_SAME_PARTIAL_FINGERPRINT,
  IS_AT_RECORD_PATH,
  IS_RECENTLY_DISPLACED,
} from './fingerprints';
import { buildIdCondition, buildLocationJoin } from './recordConditions';

const RECORD_COLUMNS = `records.record_id AS recordId, records.source_id AS sourceId,
  records.path, records.state`;

const RECORDS_WITH_FILES = `file_records AS records CROSS JOIN files ON ${IS_AT_RECORD_PATH}`;

// The parameter of both is the source whose scan is ending. The other sources take part only while
// they are ready, because a running scan has not yet seen all their files.
const IS_WAITING = `records.state <> 'attached'
  AND (records.state = 'detached' OR (records.state = 'unverified' AND +records.source_id = ?))`;
const IS_CANDIDATE = `+files.source_id IN (SELECT id FROM sources WHERE id = ? OR status = 'ready')
  AND NOT EXISTS (SELECT 1 FROM known_copies WHERE source_id = files.source_id
    AND path = files.path AND hash = files.hash)`;

/** True when the file's content was indexed elsewhere before, so that it is no edit. */
const HAS_KNOWN_CONTENT = `EXISTS (SELECT 1 FROM displaced_contents
    WHERE hash = files.hash AND ${IS_RECENTLY_DISPLACED})
  OR EXISTS (SELECT 1 FROM files AS others
    WHERE others.hash = files.hash AND +others.source_id = files.source_id
      AND others.name <> files.name AND ${buildOlderFileTest('others')})`;

const PICTURE_COLUMNS = {
  capturedAt: 'captured_at',
  capturedAtSubseconds: 'captured_at_subseconds',
  width: 'width',
  height: 'height',
  durationSec: 'duration_sec',
  meanColor: 'mean_color',
  luma: 'luma',
};

const listPictureColumns = (getExpression) =>
  Object.entries(PICTURE_COLUMNS)
    .map(([name, column]) => `${getExpression(column)} AS ${name}`)
    .join(', ');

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

  /** Returns the index rows that lack the original date of their record. */
  function getUnappliedDates({ sql, parameters }) {
    return database.query(
      `SELECT files.row_id AS rowId, files.source_id AS sourceId, files.taken_at AS takenAt,
         records.original_mtime AS originalMtime
       FROM ${RECORDS_WITH_FILES} WHERE ${sql} AND records.state = 'attached'
         AND records.original_mtime IS NOT NULL
         AND records.original_mtime IS NOT files.original_mtime`,
      parameters,
    );
  }

  /**
   * Returns the records at or below each `from` of `pairs`, with their location `to`. `isOccupied`
   * says that the index has their content at their present path.
   */
  async function getTransfers(pairs) {
    const { sql, parameters } = buildLocationJoin(
      'file_records',
      pairs.map(({ from }) => from),
    );
    const rows = await database.query(
      `SELECT locations.key AS pairIndex, entries.record_id AS recordId, entries.path,
         entries.state, EXISTS (SELECT 1 FROM files WHERE source_id = entries.source_id
           AND path = entries.path AND +hash = entries.hash) AS isOccupied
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

  /** Returns the SHA-256 values that a record waits for and that a new file has. */
  async function getArrivedHashes(sourceId) {
    const [{ hashes }] = await database.query(
      `SELECT json_group_array(hex(waiting.hash)) AS hashes
       FROM (SELECT DISTINCT hash FROM file_records AS records WHERE ${IS_WAITING}) AS waiting
       WHERE EXISTS (SELECT 1 FROM files WHERE files.hash = waiting.hash AND ${IS_CANDIDATE})`,
      [sourceId, sourceId],
    );
    return JSON.parse(hashes);
  }

  /** Returns the waiting `records` and the new `files` that have one of `hashes`. */
  async function getArrivals(sourceId, hashes) {
    const hashList = 'SELECT unhex(value) FROM json_each(?)';
    const parameters = [JSON.stringify(hashes), sourceId];
    const records = await database.query(
      `SELECT ${RECORD_COLUMNS}, mtime, hex(hash) AS hash FROM file_records AS records
       WHERE hash IN (${hashList}) AND ${IS_WAITING} ORDER BY source_id, path`,
      parameters,
    );
    const files = await database.query(
      `SELECT source_id AS sourceId, path, mtime, hex(hash) AS hash FROM files
       WHERE hash IN (${hashList}) AND ${IS_CANDIDATE} ORDER BY source_id, path`,
      parameters,
    );
    return { records, files };
  }

  /** Returns `{ recordId, to }` for each waiting record without a SHA-256 that one file fits. */
  async function getPartialMatches(sourceId) {
    const rows = await database.query(
      `SELECT records.record_id AS recordId, files.source_id AS sourceId, files.path
       FROM file_records AS records CROSS JOIN files ON ${HAS_SAME_PARTIAL_FINGERPRINT}
       WHERE ${IS_WAITING} AND ${IS_CANDIDATE}
         AND (records.header_hash IS NOT NULL OR NOT records.is_size_shared)
       GROUP BY records.record_id HAVING count(*) = 1`,
      [sourceId, sourceId],
    );
    return rows.map(({ recordId, ...to }) => ({ recordId, to }));
  }

  /** Returns the unverified records of a source whose path holds a file that has been read. */
  function getReplacedRecordIds(sourceId) {
    return queryIds(RECORDS_WITH_FILES, {
      sql: `records.source_id = ? AND records.state = 'unverified' AND files.hash IS NOT NULL`,
      parameters: [sourceId],
    });
  }

  /** Returns `{ recordId, previous, current }`: the pictures to compare, for possible edits. */
  async function getPossibleEdits(recordIds) {
    const { sql, parameters } = buildIdCondition(recordIds);
    const currentPictures = await database.query(
      `SELECT records.record_id AS recordId,
         ${listPictureColumns((column) => FINGERPRINT_EXPRESSIONS[column])}
       FROM ${RECORDS_WITH_FILES} WHERE ${sql} AND NOT (${HAS_KNOWN_CONTENT})`,
      parameters,
    );
    const selection = buildInCondition(
      'record_id',
      currentPictures.map((picture) => picture.recordId),
    );
    const previousPictures = await database.query(
      `SELECT record_id AS recordId, ${listPictureColumns((column) => column)}
       FROM file_records WHERE ${selection.sql}`,
      selection.parameters,
    );
    const picturesById = new Map(currentPictures.map((picture) => [picture.recordId, picture]));
    return previousPictures.map((previous) => ({
      recordId: previous.recordId,
      previous,
      current: picturesById.get(previous.recordId),
    }));
  }

  async function hasOriginalMtimes(locations) {
    const { sql, parameters } = buildLocationJoin('files', locations);
    const rows = await database.query(
      `SELECT 1 FROM ${sql} WHERE entries.original_mtime IS NOT NULL LIMIT 1`,
      parameters,
    );
    return rows.length > 0;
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
    getUnappliedDates,
    getTransfers,
    getRecordsWithoutFile,
    getArrivedHashes,
    getArrivals,
    getPartialMatches,
    getReplacedRecordIds,
    getPossibleEdits,
    hasOriginalMtimes,
    getSourceIds,
  };
}

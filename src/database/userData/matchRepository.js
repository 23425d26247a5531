import { buildInCondition } from '../sql';
import {
  buildOlderFileTest,
  FINGERPRINT_EXPRESSIONS,
  HAS_SAME_PARTIAL_FINGERPRINT,
  IS_RECENTLY_DISPLACED,
  RECORDS_WITH_FILES,
} from './fingerprints';
import { buildIdCondition } from './recordConditions';

// The parameter of both is the source whose scan is ending. The other sources take part only while
// they are ready, because a running scan has not yet seen all their files.
const IS_WAITING = `records.state <> 'attached'
  AND (records.state <> 'unverified' OR +records.source_id = ?)`;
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
  sampleChecksum: 'sample_checksum',
  isLossless: 'is_lossless',
  jpegQuality: 'jpeg_quality',
};

const listPictureColumns = (getExpression) =>
  Object.entries(PICTURE_COLUMNS)
    .map(([name, column]) => `${getExpression(column)} AS ${name}`)
    .join(', ');

/** Finds the files that the records without one may belong to. */
export function createMatchRepository(database) {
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

  /** Returns the waiting `records` and the new `files` that have one of `hashes`, short paths first. */
  async function getArrivals(sourceId, hashes) {
    const hashList = 'SELECT unhex(value) FROM json_each(?)';
    const parameters = [JSON.stringify(hashes), sourceId];
    const records = await database.query(
      `SELECT record_id AS recordId, state, path, mtime, hex(hash) AS hash FROM file_records AS records
       WHERE hash IN (${hashList}) AND ${IS_WAITING} ORDER BY length(path), path`,
      parameters,
    );
    const files = await database.query(
      `SELECT source_id AS sourceId, path, mtime, hex(hash) AS hash FROM files
       WHERE hash IN (${hashList}) AND ${IS_CANDIDATE} ORDER BY length(path), path`,
      parameters,
    );
    return { records, files };
  }

  /** Returns `{ recordId, to }` for each waiting record without a SHA-256 that one file fits. */
  async function getPartialMatches(sourceId) {
    const rows = await database.query(
      `SELECT records.record_id AS recordId, files.source_id AS sourceId, files.path
       FROM file_records AS records CROSS JOIN files ON ${HAS_SAME_PARTIAL_FINGERPRINT}
       WHERE ${IS_WAITING} AND ${IS_CANDIDATE} AND records.state <> 'trashed'
         AND (records.header_hash IS NOT NULL OR NOT records.is_size_shared)
       GROUP BY records.record_id HAVING count(*) = 1`,
      [sourceId, sourceId],
    );
    return rows.map(({ recordId, ...to }) => ({ recordId, to }));
  }

  /** Returns the unverified records of a source whose path holds a file that has been read. */
  async function getReplacedRecordIds(sourceId) {
    const [{ recordIds }] = await database.query(
      `SELECT json_group_array(records.record_id) AS recordIds FROM ${RECORDS_WITH_FILES}
       WHERE records.source_id = ? AND records.state = 'unverified' AND files.hash IS NOT NULL`,
      [sourceId],
    );
    return JSON.parse(recordIds);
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

  return {
    getArrivedHashes,
    getArrivals,
    getPartialMatches,
    getReplacedRecordIds,
    getPossibleEdits,
  };
}

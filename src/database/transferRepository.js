import { splitIntoBatches } from '@/core/slices';
import { foldText } from '@/core/text';
import { buildInCondition } from './sql';
import {
  FINGERPRINT_EXPRESSIONS,
  IS_AT_RECORD_PATH,
  RECORDS_WITH_FILES,
} from './userData/fingerprints';
import { buildRecordCreation } from './userData/recordStatements';

const INSERT_BATCH_SIZE = 500;

/** The values of an exported photo, with their columns in table file_records. */
const VALUE_COLUMNS = {
  rating: 'rating',
  date: 'corrected_date',
  originalMtime: 'original_mtime',
  nameDate: 'name_date',
  sidecars: 'saved_sidecars',
};

/** A source that is being indexed may not have shown the best match yet. */
const IS_SCANNED = `sources.status <> 'indexing'`;
const MATCH_COLUMNS = `entries.entry_id AS entryId, files.row_id AS rowId,
  files.source_id AS sourceId, sources.name AS sourceName, files.path`;

// Android zeroes GPS tags without the location permission, which changes both hashes.
const HAS_SAME_PARTIAL_CONTENT = `files.size_bytes = entry ->> 'sizeBytes' AND iif(
  coalesce(files.is_location_redacted, 0) <> coalesce(entry ->> 'isLocationRedacted', 0),
  ${FINGERPRINT_EXPRESSIONS.captured_at} = entry ->> 'capturedAt'
    AND files.taken_at_subseconds IS entry ->> 'capturedAtSubseconds'
    AND substr('/' || (entry ->> 'path'), -length(files.name) - 1) = '/' || files.name,
  entry ->> 'hash' IS NULL AND files.header_hash = unhex(entry ->> 'headerHash'))`;

// Tested before the files, of which thousands can have one size.
const NEEDS_PARTIAL_MATCH = `(entry ->> 'hash' IS NULL OR entry ->> 'isLocationRedacted'
  OR EXISTS (SELECT 1 FROM files WHERE is_location_redacted))`;

const toHex = (column) => `nullif(lower(hex(${column})), '')`;

/** `entryTexts` are JSON. An entry that is waiting already is not stored again. */
export function buildEntryInsert(kind, entryTexts) {
  return splitIntoBatches(entryTexts, INSERT_BATCH_SIZE).map((batch) => [
    'INSERT OR IGNORE INTO imported_entries (kind, entry) SELECT ?, value FROM json_each(?)',
    [kind, `[${batch.join()}]`],
  ]);
}

/** Lets the data of the records whose source is lost wait for its photos, as an import does. */
export function buildOrphanedRecordImport() {
  // json_patch drops the nulls.
  return [
    `INSERT OR IGNORE INTO imported_entries (kind, entry)
     SELECT 'photo', json_patch('{}', json_object('sourceName', '', 'path', path,
       'hash', ${toHex('hash')}, 'headerHash', ${toHex('header_hash')}, 'sizeBytes', size_bytes,
       'rating', rating, 'date', corrected_date, 'originalMtime', original_mtime,
       'nameDate', name_date, 'sidecars', json(saved_sidecars), 'tags',
       json((SELECT json_group_array(tag) FROM record_tags WHERE record_id = records.record_id))))
     FROM file_records AS records
     WHERE state IN ('attached', 'unverified') AND source_id NOT IN (SELECT id FROM sources)`,
    [],
  ];
}

export function buildEntryDelete(entryIds) {
  const { sql, parameters } = buildInCondition('entry_id', entryIds);
  return [`DELETE FROM imported_entries WHERE ${sql}`, parameters];
}

/** Gives the file of each `{ rowId, photo }` the tags of `photo`, and the values that it lacks. */
export function buildPhotoMerge(merges) {
  const recordId = `SELECT record_id FROM files CROSS JOIN file_records AS records
    ON ${IS_AT_RECORD_PATH} WHERE files.row_id = ? AND records.state = 'attached'`;
  const columns = Object.values(VALUE_COLUMNS);
  const assignments = columns.map((column) => `${column} = coalesce(${column}, ?)`).join(', ');

  function buildMerge({ rowId, photo }) {
    const values = { ...photo, sidecars: photo.sidecars && JSON.stringify(photo.sidecars) };
    return [
      [
        `UPDATE file_records SET ${assignments} WHERE record_id = (${recordId})`,
        [...Object.keys(VALUE_COLUMNS).map((name) => values[name] ?? null), rowId],
      ],
      ...photo.tags.map((tag) => [
        `INSERT OR IGNORE INTO record_tags (record_id, folded_tag, tag)
         SELECT record_id, ?, coalesce((SELECT tag FROM record_tags WHERE folded_tag = ?), ?)
         FROM (${recordId})`,
        [foldText(tag), foldText(tag), tag, rowId],
      ]),
    ];
  }
  return [...buildRecordCreation(merges.map(({ rowId }) => rowId)), ...merges.flatMap(buildMerge)];
}

export function createTransferRepository(database) {
  async function queryIds(sql, parameters = []) {
    const [{ ids }] = await database.query(
      `SELECT json_group_array(id) AS ids FROM (${sql})`,
      parameters,
    );
    return JSON.parse(ids);
  }

  /** The data of a deleted duplicate is left out, because the kept file would match it. */
  function getExportedRecordIds() {
    return queryIds(
      `SELECT record_id AS id FROM file_records AS records
       WHERE state IN ('attached', 'unverified')
         OR (state = 'detached' AND NOT EXISTS (SELECT 1 FROM files WHERE hash = records.hash))
       ORDER BY record_id`,
    );
  }

  /** Returns the records in the shape of exported photos, with nulls. */
  async function getRecords(recordIds) {
    const { sql, parameters } = buildInCondition('record_id', recordIds);
    const values = Object.entries(VALUE_COLUMNS).map(([name, column]) => `${column} AS ${name}`);
    const rows = await database.query(
      `SELECT source_id AS sourceId, state, sources.name AS sourceName, path,
         ${toHex('hash')} AS hash, ${toHex('header_hash')} AS headerHash, size_bytes AS sizeBytes,
         is_location_redacted AS isLocationRedacted,
         captured_at AS capturedAt, captured_at_subseconds AS capturedAtSubseconds,
         ${values.join(', ')},
         (SELECT json_group_array(tag) FROM record_tags WHERE record_id = records.record_id) AS tags
       FROM file_records AS records JOIN sources ON sources.id = source_id
       WHERE ${sql} ORDER BY record_id`,
      parameters,
    );
    return rows.map((row) => ({
      ...row,
      isLocationRedacted: row.isLocationRedacted === 1 || null,
      tags: JSON.parse(row.tags),
      sidecars: JSON.parse(row.sidecars),
    }));
  }

  /** Returns `{ rowId, sourceId }` of the files that have a record and no SHA-256. */
  function getUnhashedFiles() {
    return database.query(
      `SELECT files.row_id AS rowId, files.source_id AS sourceId FROM ${RECORDS_WITH_FILES}
       WHERE records.state = 'attached' AND records.hash IS NULL`,
    );
  }

  /** The latest import comes first, and entries with the same content are adjacent. */
  function getEntryIds(kind) {
    return queryIds(
      `SELECT entry_id AS id FROM imported_entries WHERE kind = ?
       ORDER BY entry ->> 'hash', entry_id DESC`,
      [kind],
    );
  }

  /** Returns `{ entryId, entry }` in the order of `entryIds`. */
  async function getEntries(entryIds) {
    const rows = await database.query(
      `SELECT entry_id AS entryId, entry FROM json_each(?) AS requested
       CROSS JOIN imported_entries ON entry_id = requested.value ORDER BY requested.key`,
      [JSON.stringify(entryIds)],
    );
    return rows.map(({ entryId, entry }) => ({ entryId, entry: JSON.parse(entry) }));
  }

  /** Returns `{ photoCount, directoryCount }` of the entries that are waiting. */
  async function countEntries() {
    const [counts] = await database.query(
      `SELECT count(*) FILTER (WHERE kind = 'photo') AS photoCount,
         count(*) FILTER (WHERE kind = 'directory') AS directoryCount FROM imported_entries`,
    );
    return counts;
  }

  /** Returns the files with one of `hashes`, short paths first. */
  function findFilesByHash(hashes) {
    return database.query(
      `SELECT files.row_id AS rowId, files.source_id AS sourceId, sources.name AS sourceName,
         files.path, ${toHex('files.hash')} AS hash
       FROM files CROSS JOIN sources ON sources.id = files.source_id
       WHERE files.hash IN (SELECT unhex(value) FROM json_each(?)) AND ${IS_SCANNED}
       ORDER BY length(files.path), files.path, sources.rowid`,
      [JSON.stringify(hashes)],
    );
  }

  /** Returns, with their `entryId`, the files that fit entries whose SHA-256 cannot decide. */
  function findPartialMatches(entryIds) {
    const { sql, parameters } = buildInCondition('entries.entry_id', entryIds);
    return database.query(
      `SELECT ${MATCH_COLUMNS} FROM imported_entries AS entries
       CROSS JOIN files ON ${HAS_SAME_PARTIAL_CONTENT}
       CROSS JOIN sources ON sources.id = files.source_id
       WHERE ${sql} AND ${NEEDS_PARTIAL_MATCH} AND ${IS_SCANNED}
       ORDER BY length(files.path), files.path, sources.rowid`,
      parameters,
    );
  }

  return {
    getExportedRecordIds,
    getRecords,
    getUnhashedFiles,
    getEntryIds,
    getEntries,
    countEntries,
    findFilesByHash,
    findPartialMatches,
    deleteEntries: () => database.executeBatch([['DELETE FROM imported_entries', []]]),
  };
}

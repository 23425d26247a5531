import { foldText } from '@/core/text';
import { buildInCondition } from './sql';
import {
  FINGERPRINT_EXPRESSIONS,
  IS_AT_RECORD_PATH,
  RECORDS_WITH_FILES,
} from './userData/fingerprints';
import { buildRecordCreation, buildValueUpsert } from './userData/recordStatements';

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

// Android zeroes GPS tags without the location permission, which changes both hashes.
const HAS_SAME_PARTIAL_CONTENT = `files.size_bytes = entry ->> 'sizeBytes' AND iif(
  coalesce(files.is_location_redacted, 0) <> coalesce(entry ->> 'isLocationRedacted', 0),
  ${FINGERPRINT_EXPRESSIONS.captured_at} = entry ->> 'capturedAt'
    AND files.taken_at_subseconds IS entry ->> 'capturedAtSubseconds'
    AND substr('/' || (entry ->> 'path'), -length(files.name) - 1) = '/' || files.name,
  entry ->> 'hash' IS NULL AND files.header_hash = unhex(entry ->> 'headerHash'))`;

// Tested before the files, of which thousands can have one size.
const NEEDS_PARTIAL_MATCH = `(entry ->> 'hash' IS NULL OR entry ->> 'isLocationRedacted'
  OR EXISTS (SELECT 1 FROM files WHERE is_location_redacted = 1))`;

const toHex = (column) => `nullif(lower(hex(${column})), '')`;

// json_patch drops the nulls of its second argument at any depth, and those in sidecars must stay.
const buildPhotoJson = (sourceName) => `json_patch(
  iif(saved_sidecars IS NULL, '{}', json_object('sidecars', json(saved_sidecars))),
  json_object('sourceName', ${sourceName}, 'path', records.path,
    'hash', ${toHex('hash')}, 'headerHash', ${toHex('header_hash')}, 'sizeBytes', size_bytes,
    'isLocationRedacted', json(iif(is_location_redacted, 'true', NULL)),
    'capturedAt', captured_at, 'capturedAtSubseconds', captured_at_subseconds,
    'rating', rating, 'date', corrected_date, 'originalMtime', original_mtime, 'nameDate', name_date,
    'tags', json((SELECT json_group_array(tag) FROM record_tags WHERE record_id = records.record_id))))`;

// Entries reach the database in batches, and are then stored in one transaction. Until then they
// are in a temporary table, which a kill leaves no trace of.

export function buildStagingCreation() {
  return ['CREATE TEMP TABLE staged_entries (kind TEXT NOT NULL, entry TEXT NOT NULL)', []];
}

export function buildStagingDrop() {
  return ['DROP TABLE IF EXISTS temp.staged_entries', []];
}

/** `entryTexts` are JSON. */
export function buildStagedEntryInsert(kind, entryTexts) {
  return [
    'INSERT INTO temp.staged_entries SELECT ?, value FROM json_each(?)',
    [kind, `[${entryTexts.join()}]`],
  ];
}

/** An entry that is waiting already is not stored again. */
export function buildStagedEntryImport() {
  return [
    `INSERT OR IGNORE INTO imported_entries (kind, entry)
     SELECT kind, entry FROM temp.staged_entries ORDER BY rowid`,
    [],
  ];
}

/** Lets the data of the records whose source is lost wait for its photos, as an import does. */
export function buildOrphanedRecordImport() {
  return [
    `INSERT OR IGNORE INTO imported_entries (kind, entry)
     SELECT 'photo', ${buildPhotoJson("''")} FROM file_records AS records
     WHERE state IN ('attached', 'unverified') AND source_id NOT IN (SELECT id FROM sources)`,
    [],
  ];
}

export function buildEntryDelete(entryIds) {
  const { sql, parameters } = buildInCondition('entry_id', entryIds);
  return [`DELETE FROM imported_entries WHERE ${sql}`, parameters];
}

/** A tag that is in use keeps its spelling, and a new one gets its first spelling in `merges`. */
function buildTagMerge(merges) {
  const spellingsByFoldedTag = new Map();
  const rows = merges.flatMap(({ rowId, photo }) =>
    photo.tags.map((tag) => {
      const foldedTag = foldText(tag);
      spellingsByFoldedTag.set(foldedTag, spellingsByFoldedTag.get(foldedTag) ?? tag);
      return [rowId, foldedTag, spellingsByFoldedTag.get(foldedTag)];
    }),
  );
  return [
    `INSERT OR IGNORE INTO record_tags (record_id, folded_tag, tag)
     SELECT record_id, value ->> 1,
       coalesce((SELECT tag FROM record_tags WHERE folded_tag = value ->> 1), value ->> 2)
     FROM json_each(?) CROSS JOIN files ON files.row_id = value ->> 0
     CROSS JOIN file_records AS records ON ${IS_AT_RECORD_PATH} AND records.state = 'attached'`,
    [JSON.stringify(rows)],
  ];
}

function buildValueMerge(merges) {
  const names = Object.keys(VALUE_COLUMNS);
  const rows = merges
    .filter(({ photo }) => names.some((name) => photo[name] !== undefined))
    .map(({ rowId, photo }) => [rowId, ...names.map((name) => photo[name])]);
  const keepOwnValue = (column) => `coalesce(${column}, excluded.${column})`;
  return buildValueUpsert(Object.values(VALUE_COLUMNS), rows, keepOwnValue);
}

/** Gives the file of each `{ rowId, photo }` the tags of `photo`, and the values that it lacks. */
export function buildPhotoMerge(merges) {
  return [
    buildRecordCreation(merges.map(({ rowId }) => rowId)),
    buildValueMerge(merges),
    buildTagMerge(merges),
  ];
}

export function createTransferRepository(database) {
  /** Returns `expression` for each row of `select`. One text crosses the port faster than rows do. */
  async function queryValues(expression, select, parameters = []) {
    const [{ list }] = await database.query(
      `SELECT json_group_array(${expression}) AS list FROM (${select})`,
      parameters,
    );
    return JSON.parse(list);
  }

  /** The data of a deleted duplicate is left out, because the kept file would match it. */
  function getExportedRecordIds() {
    return queryValues(
      'record_id',
      `SELECT record_id FROM file_records AS records
       WHERE state IN ('attached', 'unverified')
         OR (state = 'detached' AND NOT EXISTS (SELECT 1 FROM files WHERE hash = records.hash))
       ORDER BY record_id`,
    );
  }

  /** Returns `{ sourceId, state, photo }` of each record. `photo` is an entry without its slot. */
  function getRecords(recordIds) {
    const { sql, parameters } = buildInCondition('record_id', recordIds);
    return queryValues(
      `json_object('sourceId', source_id, 'state', state, 'photo', json(photo))`,
      `SELECT source_id, state, ${buildPhotoJson('sources.name')} AS photo
       FROM file_records AS records CROSS JOIN sources ON sources.id = source_id
       WHERE ${sql} ORDER BY record_id`,
      parameters,
    );
  }

  /** Returns `{ rowId, sourceId }` of the files that have a record and no SHA-256. */
  function getUnhashedFiles() {
    return database.query(
      `SELECT files.row_id AS rowId, files.source_id AS sourceId FROM ${RECORDS_WITH_FILES}
       WHERE records.state = 'attached' AND records.hash IS NULL`,
    );
  }

  /**
   * Returns an array of entry ids for each SHA-256, the latest import first. The arrays have the order
   * of the export, so that a batch of them touches few pages of the databases. Each entry without a
   * SHA-256 has its own array, and those come before the others, also the latest import first.
   */
  function getEntryIdGroups(kind) {
    return queryValues(
      'json(entry_ids)',
      `SELECT json_group_array(entry_id ORDER BY entry_id DESC) AS entry_ids FROM imported_entries
       WHERE kind = ? GROUP BY coalesce(entry ->> 'hash', entry_id)
       ORDER BY min(iif(entry ->> 'hash' IS NULL, -entry_id, entry_id))`,
      [kind],
    );
  }

  /** Returns `{ entryId, entry }` in the order of `entryIds`. */
  function getEntries(entryIds) {
    return queryValues(
      `json_object('entryId', entry_id, 'entry', json(entry))`,
      `SELECT entry_id, entry FROM json_each(?) AS requested
       CROSS JOIN imported_entries ON entry_id = requested.value ORDER BY requested.key`,
      [JSON.stringify(entryIds)],
    );
  }

  /** Returns `{ photoCount, directoryCount }` of the entries that are waiting. */
  async function countEntries() {
    const [counts] = await database.query(
      `SELECT count(*) FILTER (WHERE kind = 'photo') AS photoCount,
         count(*) FILTER (WHERE kind = 'directory') AS directoryCount FROM imported_entries`,
    );
    return counts;
  }

  /** Returns `{ key, rowId, sourceId, sourceName, path }` of the files that `sql` joins, short paths first. */
  function findFiles(keyExpression, { sql, parameters }) {
    return queryValues(
      `json_object('key', key, 'rowId', row_id, 'sourceId', source_id, 'sourceName', name, 'path', path)`,
      `SELECT ${keyExpression} AS key, files.row_id, files.source_id, sources.name, files.path
       FROM ${sql} CROSS JOIN sources ON sources.id = files.source_id WHERE ${IS_SCANNED}
       ORDER BY length(files.path), files.path, sources.rowid`,
      parameters,
    );
  }

  /** Returns the files with one of `hashes`, which is their `key`. */
  function findFilesByHash(hashes) {
    return findFiles('hashes.value', {
      sql: 'json_each(?) AS hashes CROSS JOIN files ON files.hash = unhex(hashes.value)',
      parameters: [JSON.stringify([...new Set(hashes)])],
    });
  }

  /** Returns the files that fit entries whose SHA-256 cannot decide. Their `key` is the entry's id. */
  function findPartialMatches(entryIds) {
    const { sql, parameters } = buildInCondition('entry_id', entryIds);
    return findFiles('entry_id', {
      sql: `imported_entries CROSS JOIN files
        ON ${sql} AND ${NEEDS_PARTIAL_MATCH} AND ${HAS_SAME_PARTIAL_CONTENT}`,
      parameters,
    });
  }

  return {
    getExportedRecordIds,
    getRecords,
    getUnhashedFiles,
    getEntryIdGroups,
    getEntries,
    countEntries,
    findFilesByHash,
    findPartialMatches,
    deleteEntries: () => database.executeBatch([['DELETE FROM imported_entries', []]]),
  };
}

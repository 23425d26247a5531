// Two dates that a move can take from a file: its mtime, and the date in its name. A record keeps
// them, and they are written back to the index row, where sorts and filters read them.

import { getBaseName } from '@/core/paths';
import { toDisplayDate } from '../fileRows';
import { buildRowCondition } from '../listingRepository';
import { buildUpdate } from '../sql';
import { RECORDS_WITH_FILES } from './fingerprints';
import { buildLocationJoin } from './recordConditions';

const NAME_DATE = `iif(entries.taken_at_source = 'fileName', entries.taken_at, NULL)`;

/** Stores `expression` of the index rows at or below `locations` in `column`, where that is NULL. */
function buildValueInsert(locations, column, expression) {
  const { sql, parameters } = buildLocationJoin('files', locations);
  return [
    `INSERT INTO file_records (source_id, path, ${column})
     SELECT entries.source_id, entries.path, ${expression} FROM ${sql}
     WHERE ${expression} IS NOT NULL
     ON CONFLICT (source_id, path) WHERE state = 'attached'
     DO UPDATE SET ${column} = excluded.${column} WHERE ${column} IS NULL`,
    parameters,
  ];
}

/** Stores the dates that the index still has for the files that `pairs` moved or copied. */
export function buildOriginalDateInserts(pairs) {
  const renames = pairs.filter(
    ({ from, to, isDirectory }) => !isDirectory && getBaseName(from.path) !== getBaseName(to.path),
  );
  const getTarget = ({ to }) => to;
  return [
    buildValueInsert(pairs.map(getTarget), 'original_mtime', 'entries.original_mtime'),
    buildValueInsert(renames.map(getTarget), 'name_date', NAME_DATE),
  ];
}

/** Stores the mtimes of the indexed files at `locations` as their original dates. */
export function buildIndexedMtimeInsert(locations) {
  const expression = 'coalesce(entries.original_mtime, entries.mtime)';
  return buildValueInsert(locations, 'original_mtime', expression);
}

/** Takes a row of getUnappliedDates. The date of a previous name is used when the file has none. */
export function buildIndexDateUpdate({ rowId, takenAt, nameDate, mtime, originalMtime }) {
  const columns = {
    original_mtime: originalMtime,
    ...(takenAt === null &&
      nameDate !== null && { taken_at: nameDate, taken_at_source: 'fileName' }),
    display_date: toDisplayDate({ takenAt: takenAt ?? nameDate, mtime: originalMtime ?? mtime }),
  };
  return buildUpdate('files', columns, buildRowCondition(rowId));
}

export function createOriginalDateRepository(database) {
  /** Returns whether an index row at or below `locations` has a date that a record would keep. */
  async function hasOriginalDates(locations) {
    const { sql, parameters } = buildLocationJoin('files', locations);
    const rows = await database.query(
      `SELECT 1 FROM ${sql}
       WHERE entries.original_mtime IS NOT NULL OR ${NAME_DATE} IS NOT NULL LIMIT 1`,
      parameters,
    );
    return rows.length > 0;
  }

  /** Returns the index rows that lack a date of their record, which matches `condition`. */
  function getUnappliedDates({ sql, parameters }) {
    return database.query(
      `SELECT files.row_id AS rowId, files.source_id AS sourceId, files.taken_at AS takenAt,
         files.mtime, records.name_date AS nameDate,
         coalesce(records.original_mtime, files.original_mtime) AS originalMtime
       FROM ${RECORDS_WITH_FILES}
       WHERE ${sql} AND records.state = 'attached' AND (
         (records.original_mtime IS NOT NULL AND records.original_mtime IS NOT files.original_mtime)
         OR (records.name_date IS NOT NULL AND files.taken_at IS NULL))`,
      parameters,
    );
  }

  return { hasOriginalDates, getUnappliedDates };
}

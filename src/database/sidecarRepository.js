import { foldText } from '@/core/text';
import { METADATA_VERSION } from './fileRows';
import { buildPairCondition, TILE_ROW_ID } from './pairs';
import { buildScopeCondition } from './scopeCondition';
import { buildInCondition } from './sql';
import { IS_AT_RECORD_PATH } from './userData/fingerprints';
import { buildFileCondition, narrowCondition } from './userData/recordConditions';
import { buildRecordCreation } from './userData/recordStatements';

const HAS_ATTACHED_RECORD = `${IS_AT_RECORD_PATH} AND records.state = 'attached'`;

const buildAttachedCondition = (rowIds) =>
  narrowCondition(buildFileCondition(rowIds), `records.state = 'attached'`);

/** Stores each `{ rowId, links }` in the record of that file. */
export function buildLinkUpdate(updates) {
  return [
    buildRecordCreation(updates.map(({ rowId }) => rowId)),
    ...updates.map(({ rowId, links }) => [
      `UPDATE file_records SET saved_sidecars = ?
       WHERE state = 'attached'
         AND (source_id, path) = (SELECT source_id, path FROM files WHERE row_id = ?)`,
      [JSON.stringify(links), rowId],
    ]),
  ];
}

/**
 * Changes the records of `rowIds` from the `{ tags, rating, date }` of `oldValues` to those of
 * `newValues`, which has no new tag. A rating or a date that the user has changed stays.
 */
export function buildValueAdoption(rowIds, oldValues, newValues) {
  const { sql, parameters } = buildAttachedCondition(rowIds);
  const removedTags = oldValues.tags.filter((tag) => !newValues.tags.includes(tag));
  const tags = buildInCondition('folded_tag', removedTags.map(foldText));
  const buildUpdate = (column, name) => [
    `UPDATE file_records AS records SET ${column} = ? WHERE ${column} = ? AND ${sql}`,
    [newValues[name], oldValues[name], ...parameters],
  ];
  return [
    buildUpdate('rating', 'rating'),
    buildUpdate('corrected_date', 'date'),
    [
      `DELETE FROM record_tags WHERE ${tags.sql}
         AND record_id IN (SELECT record_id FROM file_records AS records WHERE ${sql})`,
      [...tags.parameters, ...parameters],
    ],
  ];
}

export function createSidecarRepository(database) {
  /** Returns the tiles of `scope` with a file that has a record, or one with saved sidecars. */
  async function getTileRowIds(scope, { isSavedOnly }) {
    const condition = buildScopeCondition(scope);
    // The files of a pair are in one directory, so only these scopes can hold a part of one.
    const { sql, parameters } = ['rows', 'tag'].includes(scope.type)
      ? buildPairCondition(condition)
      : condition;
    // The "+" keeps SQLite from looping over the whole scope for each record.
    const [{ rowIds }] = await database.query(
      `SELECT json_group_array(DISTINCT ${TILE_ROW_ID}) AS rowIds
       FROM file_records AS records CROSS JOIN files ON ${HAS_ATTACHED_RECORD}
       WHERE +files.row_id IN (SELECT row_id FROM files WHERE ${sql})
         ${isSavedOnly ? 'AND records.saved_sidecars IS NOT NULL' : ''}`,
      parameters,
    );
    return JSON.parse(rowIds);
  }

  /** Returns a list of files for each tile, the still first, with their user data and `links`. */
  async function getPhotos(tileRowIds) {
    const { sql, parameters } = buildPairCondition(buildInCondition('files.row_id', tileRowIds));
    const rows = await database.query(
      `SELECT files.row_id AS rowId, ${TILE_ROW_ID} AS tileRowId, files.source_id AS sourceId,
         files.path, files.sidecar_name AS sidecarName,
         files.metadata_version = ${METADATA_VERSION} OR files.index_state = 'failed' AS isRead,
         files.iptc_keywords AS keywords, files.other_keywords AS keywordPaths,
         files.rating AS fileRating, files.taken_at AS takenAt,
         files.taken_at_source AS takenAtSource, records.rating AS userRating,
         records.corrected_date AS userDate, coalesce(records.saved_sidecars, '{}') AS links,
         (SELECT json_group_array(tag) FROM record_tags WHERE record_id = records.record_id) AS tags
       FROM files LEFT JOIN file_records AS records ON ${HAS_ATTACHED_RECORD}
       WHERE ${sql} ORDER BY tileRowId, files.row_id <> tileRowId, files.row_id`,
      parameters,
    );
    const filesByTile = new Map();
    for (const row of rows) {
      const file = {
        ...row,
        isRead: row.isRead === 1,
        keywords: JSON.parse(row.keywords),
        keywordPaths: JSON.parse(row.keywordPaths),
        links: JSON.parse(row.links),
        tags: JSON.parse(row.tags),
      };
      filesByTile.set(row.tileRowId, [...(filesByTile.get(row.tileRowId) ?? []), file]);
    }
    return [...filesByTile.values()];
  }

  return { getTileRowIds, getPhotos };
}

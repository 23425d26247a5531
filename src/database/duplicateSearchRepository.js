import { SIBLINGS } from './assessmentRepository';
import { IS_EXCLUDED, IS_PROTECTED } from './directoryRuleRepository';
import { buildInCondition, joinConditions } from './sql';

const HASH = `nullif(lower(hex(files.hash)), '')`;
export const MTIME = 'coalesce(files.original_mtime, files.mtime)';
export const SIDECAR_VERSIONS =
  'json_array(files.sidecar_version, files.edit_sidecar_version, files.takeout_version)';
export const IS_DAMAGED = `(files.index_state = 'failed')`;

/**
 * Intact files, then unprotected files, then the auto-keep rule: most pixels, oldest, shortest path.
 * The terms after the path length only make the order total.
 */
const KEEP_ORDER = `${IS_DAMAGED}, ${IS_PROTECTED},
  files.width * files.height DESC NULLS LAST, ${MTIME} NULLS LAST,
  length(files.path), files.path, sources.name, sources.location_key`;

const HAS_PICTURE = `(files.media_type = 'image'
  AND EXISTS (SELECT 1 FROM file_features WHERE file_features.row_id = files.row_id))`;

function buildScope(sourceIds) {
  return joinConditions('AND', [
    buildInCondition('files.source_id', sourceIds),
    { sql: `NOT ${IS_EXCLUDED}`, parameters: [] },
  ]);
}

/** `choice` is null unless the user has decided about a group with this file, as it is now. */
function toMemberFile(row) {
  const { rowId, name, takenAt, takenAtSource, camera, hash, sizeBytes, mtime } = row;
  const choice = {
    isSkipped: row.isSkipped === 1,
    isUnmarked: row.isUnmarked === 1,
    isLeftAlone: row.isLeftAlone === 1,
    keeperChoice: row.keeperChoice,
  };
  return {
    rowId,
    name,
    takenAt,
    takenAtSource,
    camera,
    siblings: JSON.parse(row.siblings),
    version: { hash, sizeBytes, mtime, sidecarVersions: row.sidecarVersions },
    isProtected: row.isProtected === 1,
    isDamaged: row.isDamaged === 1,
    choice: row.isSkipped === null ? null : choice,
  };
}

/** The reads of a duplicate search. */
export function createDuplicateSearchRepository(database) {
  /** Runs a query whose one value is a JSON array, which costs far less than a row for each id. */
  async function queryArray(sql, parameters) {
    const [{ items }] = await database.query(sql, parameters);
    return JSON.parse(items);
  }

  /**
   * Returns how many files are indexed far enough for `level`, and the others as `uncomparedFiles`,
   * each `{ rowId, isPending }`.
   */
  async function getCoverage(sourceIds, level) {
    const scope = buildScope(sourceIds);
    const isComparable =
      level === 'exact'
        ? 'files.header_hash IS NOT NULL'
        : `${HAS_PICTURE} OR (files.media_type = 'video' AND files.header_hash IS NOT NULL)`;
    const [{ comparableCount, uncomparedFiles }] = await database.query(
      `SELECT count(*) FILTER (WHERE ${isComparable}) AS comparableCount,
         json_group_array(
           json_object('rowId', row_id, 'isPending', index_state IN ('pending', 'metadata'))
         ) FILTER (WHERE NOT (${isComparable})) AS uncomparedFiles
       FROM files WHERE ${scope.sql}`,
      scope.parameters,
    );
    return { comparableCount, uncomparedFiles: JSON.parse(uncomparedFiles) };
  }

  /** Returns the files without SHA-256 that share their size and headerHash with another. */
  function getUnhashedCollisions(sourceIds) {
    const scope = buildScope(sourceIds);
    return queryArray(
      `SELECT json_group_array(row_id) AS items FROM (
         SELECT row_id, hash, count(*) OVER (PARTITION BY size_bytes, header_hash) AS peer_count
         FROM files WHERE ${scope.sql} AND header_hash IS NOT NULL
           AND size_bytes IN (SELECT size_bytes FROM files WHERE hash IS NULL)
       ) WHERE peer_count > 1 AND hash IS NULL`,
      scope.parameters,
    );
  }

  /** Returns, best file to keep first, the files that can be in a group at `level`. */
  function getCandidateRowIds(sourceIds, level) {
    const scope = buildScope(sourceIds);
    return queryArray(
      `SELECT json_group_array(files.row_id ORDER BY ${KEEP_ORDER}) AS items
       FROM files JOIN sources ON sources.id = files.source_id
       WHERE ${scope.sql} AND (${level === 'exact' ? 'FALSE' : HAS_PICTURE} OR EXISTS (
         SELECT 1 FROM files AS copies WHERE copies.hash = files.hash AND copies.row_id <> files.row_id
       ))`,
      scope.parameters,
    );
  }

  /** Returns the candidates of `rowIds` in that order. The features of a video are null. */
  function getCandidates(rowIds, level) {
    return database.query(
      `SELECT files.row_id AS rowId, ${HASH} AS hash, oriented_hashes AS orientedHashes, luma,
         sign_bits AS signBits
       FROM json_each(?) AS requested CROSS JOIN files ON files.row_id = requested.value
       LEFT JOIN file_features
         ON file_features.row_id = files.row_id AND files.media_type = 'image' AND ?
       LEFT JOIN embedding_codes ON embedding_codes.row_id = files.row_id AND ?
       ORDER BY requested.key`,
      [JSON.stringify(rowIds), Number(level !== 'exact'), Number(level === 'loose')],
    );
  }

  /** Returns the indexes of the `[rowId, rowId]` pairs whose embeddings are within `minCosine`. */
  function selectSimilarPairs(rowIdPairs, minCosine) {
    return queryArray(
      `SELECT json_group_array(pairs.key) AS items FROM json_each(?) AS pairs
       CROSS JOIN embeddings AS first ON first.row_id = pairs.value ->> 0
       CROSS JOIN embeddings AS second ON second.row_id = pairs.value ->> 1
       WHERE 1 - vec_distance_cosine(first.vector, second.vector) >= ?`,
      [JSON.stringify(rowIdPairs), minCosine],
    );
  }

  /** Returns the stored facts that decide about each member of a group. */
  async function getMemberFiles(rowIds) {
    const selection = buildInCondition('files.row_id', rowIds);
    const rows = await database.query(
      `SELECT files.row_id AS rowId, ${HASH} AS hash, size_bytes AS sizeBytes, ${MTIME} AS mtime,
         ${SIDECAR_VERSIONS} AS sidecarVersions, ${IS_PROTECTED} AS isProtected,
         ${IS_DAMAGED} AS isDamaged, name, taken_at AS takenAt, taken_at_source AS takenAtSource,
         camera, is_skipped AS isSkipped, is_unmarked AS isUnmarked, keeper_choice AS keeperChoice,
         is_left_alone AS isLeftAlone, ${SIBLINGS} AS siblings
       FROM files LEFT JOIN duplicate_choices AS choices
         ON (choices.source_id, choices.path, choices.hash) = (files.source_id, files.path, files.hash)
       WHERE ${selection.sql} AND files.hash IS NOT NULL`,
      selection.parameters,
    );
    return rows.map(toMemberFile);
  }

  return {
    getCoverage,
    getUnhashedCollisions,
    getCandidateRowIds,
    getCandidates,
    selectSimilarPairs,
    getMemberFiles,
  };
}

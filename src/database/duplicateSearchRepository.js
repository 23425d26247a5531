import { IS_EXCLUDED } from './directoryRuleRepository';
import { buildInCondition, joinConditions, toFloat32Array } from './sql';

const HASH = `nullif(lower(hex(files.hash)), '')`;
export const MTIME = 'coalesce(files.original_mtime, files.mtime)';
export const SIDECAR_VERSIONS = 'json_array(files.sidecar_version, files.edit_sidecar_version)';
const FOLDED_STEM =
  'substr(files.folded_name, 1, length(files.folded_name) - length(files.ext) - 1)';

/** The auto-keep rule. The terms after the path length only make the order total. */
const KEEP_ORDER = `files.width * files.height DESC NULLS LAST, ${MTIME} NULLS LAST,
  length(files.path), files.path, sources.name, sources.location_key`;

const HAS_PICTURE = `(files.media_type = 'image'
  AND EXISTS (SELECT 1 FROM file_features WHERE file_features.row_id = files.row_id))`;

function buildScope(sourceIds) {
  return joinConditions('AND', [
    buildInCondition('files.source_id', sourceIds),
    { sql: `NOT ${IS_EXCLUDED}`, parameters: [] },
  ]);
}

/** The reads of a duplicate search. */
export function createDuplicateSearchRepository(database) {
  /** Runs a query whose one value is a JSON array, which costs far less than a row for each id. */
  async function queryArray(sql, parameters) {
    const [{ items }] = await database.query(sql, parameters);
    return JSON.parse(items);
  }

  /** Returns `{ fileCount, comparableCount }`; a comparable file is indexed far enough for `level`. */
  async function countFiles(sourceIds, level) {
    const scope = buildScope(sourceIds);
    const isComparable =
      level === 'exact'
        ? 'files.header_hash IS NOT NULL'
        : `${HAS_PICTURE} OR (files.media_type = 'video' AND files.header_hash IS NOT NULL)`;
    const [counts] = await database.query(
      `SELECT count(*) AS fileCount, count(*) FILTER (WHERE ${isComparable}) AS comparableCount
       FROM files WHERE ${scope.sql}`,
      scope.parameters,
    );
    return counts;
  }

  /** Returns the files without SHA-256 that share their size and headerHash with another. */
  function getUnhashedCollisions(sourceIds) {
    const scope = buildScope(sourceIds);
    return queryArray(
      `SELECT json_group_array(row_id) AS items FROM (
         SELECT row_id, hash, count(*) OVER (PARTITION BY size_bytes, header_hash) AS peer_count
         FROM files WHERE ${scope.sql} AND header_hash IS NOT NULL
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

  /**
   * Returns what marking needs of each file, read at one instant. `siblingNames` are the other names
   * in its directory with the same folded text up to the extension: "/" is the character after ".".
   */
  async function getComparedFiles(rowIds, level) {
    const selection = buildInCondition('files.row_id', rowIds);
    const rows = await database.query(
      `SELECT files.row_id AS rowId, source_id AS sourceId, directory_path AS directoryPath, name,
         ${HASH} AS hash, size_bytes AS sizeBytes, ${MTIME} AS mtime, width, height, format,
         is_raw AS isRaw, taken_at AS takenAt, taken_at_subseconds AS takenAtSubseconds,
         lat IS NOT NULL AS hasLocation, iptc_caption AS caption, sidecar_name AS xmpName,
         sidecar_version AS xmpVersion, edit_sidecar_version AS editSidecarVersion,
         ${SIDECAR_VERSIONS} AS sidecarVersions, thumbnail_name AS thumbnailName,
         oriented_hashes AS orientedHashes, luma, color_vector AS colorVector,
         (SELECT json_group_array(siblings.name) FROM files AS siblings
           WHERE siblings.source_id = files.source_id
             AND siblings.directory_path = files.directory_path
             AND siblings.folded_name > ${FOLDED_STEM} || '.'
             AND siblings.folded_name < ${FOLDED_STEM} || '/'
             AND siblings.row_id <> files.row_id) AS siblingNames
       FROM files LEFT JOIN file_features
         ON file_features.row_id = files.row_id AND files.media_type = 'image' AND ?
       WHERE ${selection.sql}`,
      [Number(level !== 'exact'), ...selection.parameters],
    );
    return rows.map((row) => ({
      ...row,
      colorVector: row.colorVector && toFloat32Array(row.colorVector),
      siblingNames: JSON.parse(row.siblingNames),
    }));
  }

  return {
    countFiles,
    getUnhashedCollisions,
    getCandidateRowIds,
    getCandidates,
    selectSimilarPairs,
    getComparedFiles,
  };
}

import { FIELD_COLUMNS, parseFieldValues } from './fileFields';
import { buildKindSql } from './fileKinds';
import { HAS_CURRENT_METADATA } from './fileRows';
import { buildInCondition, toFloat32Array } from './sql';

const FOLDED_STEM =
  'substr(files.folded_name, 1, length(files.folded_name) - length(files.ext) - 1)';

/** The other files of the directory with the same folded stem: "/" is the character after ".". */
export const SIBLINGS = `(
  SELECT json_group_array(json_object('rowId', siblings.row_id, 'name', siblings.name,
    'takenAt', siblings.taken_at, 'takenAtSource', siblings.taken_at_source,
    'camera', siblings.camera))
  FROM files AS siblings
  WHERE siblings.source_id = files.source_id AND siblings.directory_path = files.directory_path
    AND siblings.folded_name > ${FOLDED_STEM} || '.'
    AND siblings.folded_name < ${FOLDED_STEM} || '/'
    AND siblings.row_id <> files.row_id)`;

function toComparedFile(row) {
  return {
    ...row,
    ...parseFieldValues(row),
    hasCurrentMetadata: row.hasCurrentMetadata === 1,
    hasSidecars: row.hasSidecars === 1,
    isScreenshot: row.isScreenshot === 1,
    colorVector: row.colorVector && toFloat32Array(row.colorVector),
    siblings: JSON.parse(row.siblings),
  };
}

/** What the assessment of duplicates reads, and its stored pixel verdicts. */
export function createAssessmentRepository(database) {
  /** Returns the facts and features of each file, read at one instant. Exact needs no features. */
  async function getComparedFiles(rowIds, level) {
    const selection = buildInCondition('files.row_id', rowIds);
    const rows = await database.query(
      `SELECT files.row_id AS rowId, files.source_id AS sourceId, name,
         directory_path AS directoryPath, files.relative_uri AS relativeUri,
         directories.relative_uri AS directoryRelativeUri, size_bytes AS sizeBytes,
         mtime AS providerMtime, nullif(lower(hex(hash)), '') AS hash, index_state AS indexState,
         ${FIELD_COLUMNS}, ${HAS_CURRENT_METADATA} AS hasCurrentMetadata,
         coalesce(sidecar_version, edit_sidecar_version, takeout_version) IS NOT NULL AS hasSidecars,
         oriented_hashes AS orientedHashes, luma, color_vector AS colorVector,
         ${SIBLINGS} AS siblings, ${buildKindSql('screenshot')} AS isScreenshot
       FROM files
       LEFT JOIN directories
         ON directories.source_id = files.source_id AND directories.path = files.directory_path
       LEFT JOIN file_features
         ON file_features.row_id = files.row_id AND files.media_type = 'image' AND ?
       WHERE ${selection.sql}`,
      [Number(level !== 'exact'), ...selection.parameters],
    );
    return rows.map(toComparedFile);
  }

  /** Returns the stored verdict, or null, of each `[firstHash, secondHash]`. */
  async function getVerdicts(hashPairs) {
    const rows = await database.query(
      `SELECT verdict FROM json_each(?) AS pairs LEFT JOIN pixel_verdicts
         ON first_hash = unhex(pairs.value ->> 0) AND second_hash = unhex(pairs.value ->> 1)
       ORDER BY pairs.key`,
      [JSON.stringify(hashPairs)],
    );
    return rows.map((row) => row.verdict);
  }

  function saveVerdict([firstHash, secondHash], verdict) {
    return database.executeBatch([
      [
        'INSERT OR REPLACE INTO pixel_verdicts VALUES (unhex(?), unhex(?), ?)',
        [firstHash, secondHash, verdict],
      ],
    ]);
  }

  /** Deletes the verdicts about contents that no indexed file has any more. */
  function deleteUnusedVerdicts() {
    return database.executeBatch([
      [
        `DELETE FROM pixel_verdicts WHERE NOT EXISTS (SELECT 1 FROM files WHERE hash = first_hash)
           OR NOT EXISTS (SELECT 1 FROM files WHERE hash = second_hash)`,
        [],
      ],
    ]);
  }

  return { getComparedFiles, getVerdicts, saveVerdict, deleteUnusedVerdicts };
}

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

const COMMON_COLUMNS = `files.row_id AS rowId, files.source_id AS sourceId, name,
  directory_path AS directoryPath, directories.relative_uri AS directoryRelativeUri,
  nullif(lower(hex(hash)), '') AS hash, ${HAS_CURRENT_METADATA} AS hasCurrentMetadata,
  coalesce(sidecar_version, edit_sidecar_version, takeout_version) IS NOT NULL AS hasSidecars,
  ${SIBLINGS} AS siblings`;

const FILES_WITH_DIRECTORIES = `files LEFT JOIN directories
  ON directories.source_id = files.source_id AND directories.path = files.directory_path`;

// These convert a row in place, because copying its columns is slow on Hermes.
function toComparedFile(row) {
  return Object.assign(row, {
    hasCurrentMetadata: row.hasCurrentMetadata === 1,
    hasSidecars: row.hasSidecars === 1,
    siblings: JSON.parse(row.siblings),
  });
}

function toComparedPicture(row) {
  return Object.assign(toComparedFile(row), parseFieldValues(row), {
    isScreenshot: row.isScreenshot === 1,
    colorVector: row.colorVector && toFloat32Array(row.colorVector),
  });
}

/** What the assessment of duplicates reads, and its stored pixel verdicts. */
export function createAssessmentRepository(database) {
  /** Returns the facts of each file that decide about a copy with the same bytes. */
  async function getComparedFiles(rowIds) {
    const selection = buildInCondition('files.row_id', rowIds);
    const rows = await database.query(
      `SELECT ${COMMON_COLUMNS}, taken_at AS takenAt, taken_at_source AS takenAtSource, camera
       FROM ${FILES_WITH_DIRECTORIES} WHERE ${selection.sql}`,
      selection.parameters,
    );
    return rows.map(toComparedFile);
  }

  /** Returns those facts with all fields and the features of each file, read at one instant. */
  async function getComparedPictures(rowIds) {
    const selection = buildInCondition('files.row_id', rowIds);
    const rows = await database.query(
      `SELECT ${COMMON_COLUMNS}, ${FIELD_COLUMNS}, files.relative_uri AS relativeUri,
         size_bytes AS sizeBytes, mtime AS providerMtime, index_state AS indexState,
         oriented_hashes AS orientedHashes, luma, color_vector AS colorVector,
         ${buildKindSql('screenshot')} AS isScreenshot
       FROM ${FILES_WITH_DIRECTORIES} LEFT JOIN file_features
         ON file_features.row_id = files.row_id AND files.media_type = 'image'
       WHERE ${selection.sql}`,
      selection.parameters,
    );
    return rows.map(toComparedPicture);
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

  return { getComparedFiles, getComparedPictures, getVerdicts, saveVerdict, deleteUnusedVerdicts };
}

import { toFileId } from '@/core/fileIdentity';
import { getBaseName, getParentPath, splitFileName } from '@/core/paths';
import { createNameSortKey } from '@/core/sortKeys';
import { foldText } from '@/core/text';
import { toWallClock } from '@/core/wallClock';
import { hasRawExtension } from '@/formats/mediaTypes';
import { FIELD_COLUMNS, parseFieldValues } from './fileFields';
import { TILE_FILE_ROW_IDS, TILE_RATING, TILE_ROW_ID } from './pairs';

/** Increase it when the readers learn a field or a format: every source is then read again. */
export const METADATA_VERSION = 2;

/**
 * False for a row that an earlier version of the app read, or that has not been read: its fields
 * and its sidecars are unknown. It needs table `files` under that name.
 */
export const HAS_CURRENT_METADATA = `(files.metadata_version = ${METADATA_VERSION}
  AND files.index_state NOT IN ('pending', 'failed'))`;

/** The select list of a file object. It needs table `files` under that name. */
export const FILE_COLUMNS = `
  files.row_id AS rowId, files.source_id AS sourceId, files.path,
  files.directory_path AS directoryPath, files.name, files.ext, files.relative_uri AS relativeUri,
  files.media_type AS mediaType, files.size_bytes AS sizeBytes,
  coalesce(files.original_mtime, files.mtime) AS mtime, files.mtime AS providerMtime,
  files.display_date AS displayDate, files.index_state AS indexState, files.error_code AS errorCode,
  files.corrected_date AS correctedDate, files.aspect, ${FIELD_COLUMNS},
  nullif(lower(hex(files.hash)), '') AS hash, files.is_location_redacted AS isLocationRedacted,
  files.sidecar_name AS sidecarName, files.thumbnail_name AS thumbnailName,
  files.placeholder_color AS placeholderColor, files.takeout_name AS takeoutName,
  files.other_sidecar_suffixes AS otherSidecarSuffixes,
  files.is_undecodable AS isUndecodable, ${HAS_CURRENT_METADATA} AS hasCurrentMetadata,
  ${TILE_ROW_ID} AS tileRowId, ${TILE_RATING} AS tileRating, files.user_rating AS userRating,
  (SELECT json_group_array(json_object('rowId', partner.row_id, 'name', partner.name,
      'ext', partner.ext, 'mediaType', partner.media_type, 'sizeBytes', partner.size_bytes))
    FROM pair_partners CROSS JOIN files AS partner ON partner.row_id = partner_row_id
    WHERE pair_partners.row_id = files.row_id) AS pairedFiles,
  (SELECT json_group_array(DISTINCT tag) FROM files AS tagged CROSS JOIN file_tags
    ON file_tags.source_id = tagged.source_id AND file_tags.path = tagged.path
    WHERE tagged.row_id IN ${TILE_FILE_ROW_IDS}) AS tags`;

function listSidecarNames({ name, sidecarName, otherSidecarSuffixes, takeoutName }) {
  const otherNames = otherSidecarSuffixes
    ?.split('/')
    .map((suffix) => splitFileName(name).stem + suffix);
  return [sidecarName, ...(otherNames ?? []), takeoutName].filter(Boolean);
}

/** Returns 'raw' for a pair with a RAW file, 'live' for another pair, or null for a single file. */
function getPairKind(file, pairedFiles) {
  if (pairedFiles.length === 0) {
    return null;
  }
  return [file, ...pairedFiles].some(({ name }) => hasRawExtension(name)) ? 'raw' : 'live';
}

/**
 * Converts a row of FILE_COLUMNS to a file object: an ImageFile with its Metadata fields.
 * `pairedFiles` are the other files of its tile, and `tags` are those of all of them.
 */
export function toFile(row) {
  const pairedFiles = JSON.parse(row.pairedFiles);
  return {
    ...row,
    id: toFileId(row),
    ...parseFieldValues(row),
    isLocationRedacted: row.isLocationRedacted === 1,
    isUndecodable: row.isUndecodable === 1,
    hasCurrentMetadata: row.hasCurrentMetadata === 1,
    sidecarNames: listSidecarNames(row),
    pairedFiles,
    pairKind: getPairKind(row, pairedFiles),
    tags: JSON.parse(row.tags),
  };
}

/** Returns every column of table `files` that depends on where the file is. */
export function buildLocationColumns({ sourceId, path, relativeUri }) {
  const name = getBaseName(path);
  const directoryPath = getParentPath(path);
  return {
    source_id: sourceId,
    path,
    directory_path: directoryPath,
    name,
    ext: splitFileName(name).extension.slice(1).toLowerCase(),
    relative_uri: relativeUri,
    folded_name: foldText(name),
    folded_directory_path: foldText(directoryPath),
    name_sort_key: createNameSortKey(name),
  };
}

/** Returns the value of column display_date. `mtime` is that of the file object. */
export function toDisplayDate({ takenAt = null, mtime }) {
  return takenAt ?? (mtime === null ? '' : toWallClock(mtime));
}

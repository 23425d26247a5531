import { foldText } from '@/core/text';
import { buildFieldColumns } from './fileFields';
import { FILE_COLUMNS, METADATA_VERSION, toDisplayDate, toFile } from './fileRows';
import { buildRowCondition } from './listingRepository';
import { buildInCondition, buildUpdate } from './sql';

const MAX_ATTEMPT_COUNT = 2;
const VERSION_COLUMNS_BY_SIDECAR_KIND = { xmp: 'sidecar_version', takeout: 'takeout_version' };

const UNRENDERED_CONDITION = `index_state = 'metadata' AND needs_thumbnail = 1`;
const OUTDATED_CONDITION = `index_state IN ('hashed', 'embedded') AND needs_thumbnail = 0
  AND metadata_version < ${METADATA_VERSION}`;
const CONDITIONS_BY_STEP = {
  metadata: `index_state = 'pending'`,
  thumbnail: UNRENDERED_CONDITION,
  thumbnailAndHash: UNRENDERED_CONDITION,
  hash: `index_state = 'metadata' AND needs_thumbnail = 0`,
  upgrade: OUTDATED_CONDITION,
};

/** A row that is past the metadata step keeps its state. */
export function buildMetadataUpdate(file, { info, headerHash, isLocationRedacted }) {
  const { rowId } = file;
  const { width, height, metadata } = info;
  const columns = {
    ...buildFieldColumns({ ...info, ...metadata }),
    metadata_version: METADATA_VERSION,
    size_bytes: info.sizeBytes,
    display_date: toDisplayDate({ takenAt: metadata.takenAt, mtime: file.mtime }),
    media_type: info.mediaType,
    aspect: width && height ? width / height : null,
    is_location_redacted: Number(isLocationRedacted || file.isLocationRedacted),
  };
  return [
    buildUpdate('files', columns, buildRowCondition(rowId)),
    [
      `UPDATE files SET header_hash = unhex(?),
         index_state = iif(index_state = 'pending', 'metadata', index_state)
       WHERE row_id = ?`,
      [headerHash, rowId],
    ],
    ['DELETE FROM file_keywords WHERE row_id = ?', [rowId]],
    ...metadata.iptcKeywords.map((keyword) => [
      'INSERT OR IGNORE INTO file_keywords (row_id, folded_keyword, keyword) VALUES (?, ?, ?)',
      [rowId, foldText(keyword), keyword],
    ]),
  ];
}

/**
 * Records that a row has a sidecar of `kind` that could not be read. The stored version equals no
 * other, so the next scan reads the sidecar, and no other file counts as having the same one.
 */
export function buildUnreadSidecarUpdate(rowId, kind) {
  const columns = { [VERSION_COLUMNS_BY_SIDECAR_KIND[kind]]: `unread:${rowId}` };
  return buildUpdate('files', columns, buildRowCondition(rowId));
}

export function buildThumbnailUpdate(rowId, thumbnailName, features) {
  const columns = {
    thumbnail_name: thumbnailName,
    is_thumbnail_stale: 0,
    placeholder_color: features.placeholderColor,
  };
  return [
    buildUpdate('files', columns, buildRowCondition(rowId)),
    [
      `INSERT OR REPLACE INTO file_features
         (row_id, p_hash, color_vector, luma, oriented_hashes, sample_checksum)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [
        rowId,
        features.pHash,
        features.colorVector,
        features.luma,
        features.orientedHashes,
        features.sampleChecksum,
      ],
    ],
  ];
}

/** Ends the thumbnail step of a file whose format the phone cannot decode. */
export function buildUndecodableUpdate(rowId) {
  const columns = { is_undecodable: 1, thumbnail_name: null, is_thumbnail_stale: 0 };
  return [
    buildUpdate('files', columns, buildRowCondition(rowId)),
    ['DELETE FROM file_features WHERE row_id = ?', [rowId]],
  ];
}

/** Stores `hash`, unless the row has changed or moved since `file` was read from the index. */
export function buildHashUpdate(file, { hash, isLocationRedacted }) {
  return [
    `UPDATE files SET hash = unhex(?), is_location_redacted = max(is_location_redacted, ?)
     WHERE row_id = ? AND path = ? AND size_bytes = ? AND mtime IS ?`,
    [hash, Number(isLocationRedacted), file.rowId, file.path, file.sizeBytes, file.providerMtime],
  ];
}

export function buildCompletionUpdate(rowId) {
  return [
    `UPDATE files SET error_code = NULL, attempt_count = 0, index_state =
       iif(EXISTS (SELECT 1 FROM embeddings WHERE row_id = files.row_id), 'embedded', 'hashed')
     WHERE row_id = ? AND hash IS NOT NULL AND NOT needs_thumbnail`,
    [rowId],
  ];
}

export function buildFailureUpdate(rowId, errorCode) {
  return [
    `UPDATE files SET index_state = 'failed', error_code = ?, attempt_count = attempt_count + 1
     WHERE row_id = ?`,
    [errorCode, rowId],
  ];
}

/** Fails a file that no scan retries until it changes or the user asks. */
export function buildFinalFailureUpdate(rowId, errorCode) {
  const columns = {
    index_state: 'failed',
    error_code: errorCode,
    attempt_count: MAX_ATTEMPT_COUNT,
  };
  return buildUpdate('files', columns, buildRowCondition(rowId));
}

/** Queues the metadata step of the unfinished files that an earlier version of the app read. */
export function buildOutdatedMetadataReset(sourceId) {
  return [
    `UPDATE files SET index_state = 'pending'
     WHERE source_id = ? AND index_state = 'metadata' AND metadata_version < ?`,
    [sourceId, METADATA_VERSION],
  ];
}

export function buildRetryUpdate(sourceId) {
  return [
    `UPDATE files SET index_state = 'pending', error_code = NULL
     WHERE source_id = ? AND index_state = 'failed' AND attempt_count < ?`,
    [sourceId, MAX_ATTEMPT_COUNT],
  ];
}

export function buildAttemptReset(sourceId) {
  return [
    `UPDATE files SET attempt_count = 0 WHERE source_id = ? AND index_state = 'failed'`,
    [sourceId],
  ];
}

/** Queues the metadata and the hash of the files that were read with their GPS tags zeroed. */
export function buildRedactionReset(sourceId) {
  return [
    `UPDATE files SET index_state = 'pending', hash = NULL, is_location_redacted = 0
     WHERE source_id = ? AND is_location_redacted = 1`,
    [sourceId],
  ];
}

export function createPipelineRepository(database) {
  /** Returns up to `limit` files that wait for `stepName`, among `rowIds` when that is given. */
  async function getQueuedFiles({ sourceId, stepName, rowIds, limit }) {
    const selection = rowIds ? buildInCondition('row_id', rowIds) : { sql: 'TRUE', parameters: [] };
    const rows = await database.query(
      `SELECT ${FILE_COLUMNS}, sidecar_relative_uri AS sidecarRelativeUri,
         takeout_relative_uri AS takeoutRelativeUri
       FROM files ${rowIds ? 'NOT INDEXED' : 'INDEXED BY files_by_state'}
       WHERE source_id = ? AND ${CONDITIONS_BY_STEP[stepName]} AND ${selection.sql} LIMIT ?`,
      [sourceId, ...selection.parameters, limit],
    );
    return rows.map(toFile);
  }

  /** Returns how many indexed files wait for the upgrade step. */
  async function countOutdatedFiles(sourceId) {
    const [{ fileCount }] = await database.query(
      `SELECT count(*) AS fileCount FROM files INDEXED BY files_by_state
       WHERE source_id = ? AND ${OUTDATED_CONDITION}`,
      [sourceId],
    );
    return fileCount;
  }

  /** Returns the row ids of the failed files of `sourceIds`, in path order. */
  async function getFailedRowIds(sourceIds) {
    const { sql, parameters } = buildInCondition('source_id', sourceIds);
    const [{ rowIds }] = await database.query(
      `SELECT json_group_array(row_id ORDER BY source_id, path) AS rowIds FROM files
       WHERE ${sql} AND index_state = 'failed'`,
      parameters,
    );
    return JSON.parse(rowIds);
  }

  async function hasRedactedFiles(sourceId) {
    const rows = await database.query(
      'SELECT 1 FROM files WHERE source_id = ? AND is_location_redacted = 1 LIMIT 1',
      [sourceId],
    );
    return rows.length > 0;
  }

  /** Returns the bytes that the rows of the index occupy; free pages are reused, not counted. */
  async function getDatabaseSize() {
    const [{ page_count: pageCount }] = await database.query('PRAGMA main.page_count');
    const [{ freelist_count: freeCount }] = await database.query('PRAGMA main.freelist_count');
    const [{ page_size: pageSize }] = await database.query('PRAGMA main.page_size');
    return (pageCount - freeCount) * pageSize;
  }

  return {
    getQueuedFiles,
    countOutdatedFiles,
    getFailedRowIds,
    hasRedactedFiles,
    getDatabaseSize,
  };
}

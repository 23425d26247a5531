import { getParentPath } from '@/core/paths';
import { splitIntoBatches } from '@/core/slices';
import { buildLocationColumns, toDisplayDate } from './fileRows';
import { buildDescendantCondition, buildInCondition, buildUpdate } from './sql';

const PAGE_SIZE = 2000;

/** The fields of a listed file that describe its sidecars: XMP, of other editors, and Takeout. */
const SIDECAR_COLUMNS_BY_FIELD = {
  sidecarName: 'sidecar_name',
  sidecarRelativeUri: 'sidecar_relative_uri',
  sidecarVersion: 'sidecar_version',
  editSidecarVersion: 'edit_sidecar_version',
  otherSidecarSuffixes: 'other_sidecar_suffixes',
  takeoutName: 'takeout_name',
  takeoutRelativeUri: 'takeout_relative_uri',
  takeoutVersion: 'takeout_version',
};
export const SIDECAR_FIELD_NAMES = Object.keys(SIDECAR_COLUMNS_BY_FIELD);

export const KNOWN_FILE_COLUMNS = `row_id AS rowId, name, relative_uri AS relativeUri,
  size_bytes AS sizeBytes, mtime,
  ${SIDECAR_FIELD_NAMES.map((name) => `${SIDECAR_COLUMNS_BY_FIELD[name]} AS ${name}`).join(', ')}`;

const UNREAD_COLUMNS = {
  index_state: 'pending',
  error_code: null,
  attempt_count: 0,
  header_hash: null,
  hash: null,
  is_location_redacted: 0,
  thumbnail_name: null,
  is_thumbnail_stale: 0,
  is_undecodable: 0,
};

export function buildRowCondition(rowId) {
  return { sql: 'row_id = ?', parameters: [rowId] };
}

function buildSidecarColumns(listedFile) {
  return Object.fromEntries(
    Object.entries(SIDECAR_COLUMNS_BY_FIELD).map(([fieldName, columnName]) => [
      columnName,
      listedFile[fieldName] ?? null,
    ]),
  );
}

// A listed file has the fields of a directory entry, its sidecar fields, sourceId and path.

function buildListedColumns(listedFile) {
  return {
    ...buildLocationColumns(listedFile),
    ...buildSidecarColumns(listedFile),
    media_type: listedFile.mediaType,
    size_bytes: listedFile.sizeBytes ?? 0,
    mtime: listedFile.mtime,
    display_date: toDisplayDate(listedFile),
  };
}

/**
 * Inserts one or more files in one statement, because the phone compiles the triggers of table
 * `files` again for each statement. SQLite's limit of 32,766 parameters allows 1,000 files.
 */
export function buildFileInsert(...listedFiles) {
  const rows = listedFiles.map(buildListedColumns);
  const columnNames = Object.keys(rows[0]);
  const placeholders = `(${columnNames.map(() => '?').join(', ')})`;
  return [
    `INSERT INTO files (${columnNames.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}`,
    rows.flatMap((row) => columnNames.map((columnName) => row[columnName])),
  ];
}

/** Stores the location and sidecars of a row. A changed XMP or Takeout sidecar queues its metadata. */
export function buildFileUpdate(rowId, listedFile) {
  const condition = buildRowCondition(rowId);
  return [
    [
      `UPDATE files SET index_state = 'pending'
       WHERE row_id = ? AND (sidecar_version IS NOT ? OR takeout_version IS NOT ?)`,
      [rowId, listedFile.sidecarVersion ?? null, listedFile.takeoutVersion ?? null],
    ],
    buildUpdate(
      'files',
      { ...buildLocationColumns(listedFile), ...buildSidecarColumns(listedFile) },
      condition,
    ),
  ];
}

/** Drops everything that was computed from the pixels or bytes of the rows, and queues them. */
export function buildContentReset(rowIds) {
  const condition = buildInCondition('row_id', rowIds);
  return [
    [`DELETE FROM file_features WHERE ${condition.sql}`, condition.parameters],
    [`DELETE FROM embeddings WHERE ${condition.sql}`, condition.parameters],
    buildUpdate('files', UNREAD_COLUMNS, condition),
  ];
}

export function buildVersionUpdate(rowId, { sizeBytes, mtime }) {
  const columns = { size_bytes: sizeBytes ?? 0, mtime, original_mtime: null };
  return buildUpdate('files', columns, buildRowCondition(rowId));
}

/** Stores the new mtime of an unchanged file, which keeps its date. */
export function buildMtimeShift(rowId, mtime) {
  return [
    `UPDATE files SET original_mtime = nullif(coalesce(original_mtime, mtime), ?), mtime = ?
     WHERE row_id = ?`,
    [mtime, mtime, rowId],
  ];
}

/** Keeps the duplicate groups of a row current when only the mtime of a sidecar has shifted. */
export function buildSidecarShift(rowId, { previousVersion, version }) {
  return [
    `UPDATE duplicate_members
     SET sidecar_versions = replace(sidecar_versions, json_quote(?), json_quote(?))
     WHERE row_id = ?`,
    [previousVersion, version, rowId],
  ];
}

export function buildFileDelete(rowIds) {
  const { sql, parameters } = buildInCondition('row_id', rowIds);
  return [`DELETE FROM files WHERE ${sql}`, parameters];
}

export function buildDirectoryUpsert({ sourceId, path, relativeUri }) {
  return [
    `INSERT INTO directories (source_id, path, parent_path, relative_uri) VALUES (?, ?, ?, ?)
     ON CONFLICT (source_id, path) DO UPDATE SET relative_uri = excluded.relative_uri`,
    [sourceId, path, path === '' ? null : getParentPath(path), relativeUri],
  ];
}

/** Deletes a subdirectory and its descendants. The outer range lets SQLite use the primary key. */
export function buildDirectoryDelete(sourceId, path) {
  const { sql, parameters } = buildDescendantCondition('+path', path);
  return [
    `DELETE FROM directories
     WHERE source_id = ? AND path >= ? AND path < ? AND (+path = ? OR (${sql}))`,
    [sourceId, path, `${path}0`, path, ...parameters],
  ];
}

export function createListingRepository(database) {
  async function getRowIds(sourceId, { sql, parameters }) {
    const [{ rowIds }] = await database.query(
      `SELECT json_group_array(row_id) AS rowIds FROM files WHERE source_id = ? AND ${sql}`,
      [sourceId, ...parameters],
    );
    return JSON.parse(rowIds);
  }

  /** Returns the indexed files of one directory by name. */
  async function getKnownFiles(sourceId, directoryPath) {
    const filesByName = new Map();
    let page = [];
    do {
      page = await database.query(
        `SELECT ${KNOWN_FILE_COLUMNS} FROM files INDEXED BY files_by_directory
         WHERE source_id = ? AND directory_path = ? AND row_id > ? ORDER BY row_id LIMIT ?`,
        [sourceId, directoryPath, page.at(-1)?.rowId ?? 0, PAGE_SIZE],
      );
      page.forEach((file) => filesByName.set(file.name, file));
    } while (page.length === PAGE_SIZE);
    return filesByName;
  }

  /** The same for several directories in two queries. Returns a Map by directory path. */
  async function getKnownFilesByDirectory(sourceId, directoryPaths) {
    const filesByDirectory = new Map(directoryPaths.map((path) => [path, new Map()]));
    const rowIds = await getRowIds(sourceId, buildInCondition('directory_path', directoryPaths));
    for (const page of splitIntoBatches(rowIds, PAGE_SIZE)) {
      const { sql, parameters } = buildInCondition('row_id', page);
      const files = await database.query(
        `SELECT ${KNOWN_FILE_COLUMNS}, directory_path AS directoryPath FROM files WHERE ${sql}`,
        parameters,
      );
      // A file operation may have moved a row since the first query.
      files.forEach((file) => filesByDirectory.get(file.directoryPath)?.set(file.name, file));
    }
    return filesByDirectory;
  }

  /** Returns the relativeUri of the subdirectories of `parentPath`, or of the root, by path. */
  async function getKnownDirectories(sourceId, parentPath) {
    const rows = await database.query(
      `SELECT path, relative_uri FROM directories INDEXED BY directories_by_parent
       WHERE source_id = ? AND parent_path IS ?`,
      [sourceId, parentPath],
    );
    return new Map(rows.map((row) => [row.path, row.relative_uri]));
  }

  /** Returns, by parent path, a Map of path to relativeUri. The parent path of the root is null. */
  async function getDirectoriesByParent(sourceId) {
    const directoriesByParent = new Map();
    let page = [];
    do {
      // A page starts with the last row of the one before, so that the first includes path ''.
      page = await database.query(
        `SELECT path, parent_path, relative_uri FROM directories
         WHERE source_id = ? AND path >= ? ORDER BY path LIMIT ?`,
        [sourceId, page.at(-1)?.path ?? '', PAGE_SIZE],
      );
      for (const row of page) {
        const siblings = directoriesByParent.get(row.parent_path) ?? new Map();
        directoriesByParent.set(row.parent_path, siblings.set(row.path, row.relative_uri));
      }
    } while (page.length === PAGE_SIZE);
    return directoriesByParent;
  }

  function getRowIdsBelow(sourceId, directoryPath) {
    return getRowIds(sourceId, buildDescendantCondition('path', directoryPath));
  }

  /** Leaves out the `paths` that have no row. */
  function getRowIdsAt(sourceId, paths) {
    return getRowIds(sourceId, buildInCondition('path', paths));
  }

  async function getThumbnailNames(rowIds) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    const rows = await database.query(`SELECT thumbnail_name FROM files WHERE ${sql}`, parameters);
    return rows.map((row) => row.thumbnail_name);
  }

  /** Returns a Map by row id, without the rows that have not been read. */
  async function getHeaderHashes(rowIds) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    const rows = await database.query(
      `SELECT row_id, lower(hex(header_hash)) AS hash FROM files
       WHERE ${sql} AND header_hash IS NOT NULL`,
      parameters,
    );
    return new Map(rows.map((row) => [row.row_id, row.hash]));
  }

  async function getLastRowId() {
    const [{ rowId }] = await database.query('SELECT coalesce(max(row_id), 0) AS rowId FROM files');
    return rowId;
  }

  return {
    getKnownFiles,
    getKnownFilesByDirectory,
    getKnownDirectories,
    getDirectoriesByParent,
    getRowIdsAt,
    getRowIdsBelow,
    getThumbnailNames,
    getHeaderHashes,
    getLastRowId,
  };
}

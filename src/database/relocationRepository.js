import { HAS_CURRENT_METADATA } from './fileRows';
import { buildContentReset, buildRowCondition, KNOWN_FILE_COLUMNS } from './listingRepository';
import { buildDescendantCondition, buildInCondition, buildUpdate } from './sql';

/** The tables with a `row_id` whose rows a copy of a file inherits, parents first. */
const INHERITED_TABLE_NAMES = ['file_features', 'file_keywords', 'embeddings', 'embedding_codes'];

/** What isPair compares, and the best known date. */
const SHOT_COLUMNS = `row_id AS rowId, taken_at AS takenAt, taken_at_source AS takenAtSource, camera,
  coalesce(corrected_date, taken_at) AS date`;

/** Gives row `rowId` the `columns` of a new location, in place of any other row there. */
export function buildRowMove(rowId, columns) {
  return [
    [
      'DELETE FROM files WHERE source_id = ? AND path = ? AND row_id <> ?',
      [columns.source_id, columns.path, rowId],
    ],
    buildUpdate('files', columns, buildRowCondition(rowId)),
  ];
}

/** The prefix of the columns that name a sidecar of each kind. Edit sidecars have only a version. */
const SIDECAR_COLUMN_PREFIXES = { xmp: 'sidecar', takeout: 'takeout' };

/**
 * Points the rows at `ownerPaths` that had the sidecar `previous`, a `{ name, version }`, at
 * `current`. A row that was read from an older version keeps that version, so that the next scan
 * reads the sidecar.
 */
export function buildSidecarMove({ kind, sourceId, ownerPaths }, previous, current) {
  const owners = buildInCondition('path', ownerPaths);
  const prefix = SIDECAR_COLUMN_PREFIXES[kind];
  if (!prefix) {
    return [
      `UPDATE files SET edit_sidecar_version = replace(edit_sidecar_version, ?, ?)
       WHERE source_id = ? AND ${owners.sql}`,
      [previous.version, current.version, sourceId, ...owners.parameters],
    ];
  }
  return [
    `UPDATE files SET ${prefix}_name = ?, ${prefix}_relative_uri = ?,
       ${prefix}_version = iif(${prefix}_version = ?, ?, ${prefix}_version)
     WHERE source_id = ? AND ${owners.sql} AND ${prefix}_name = ?`,
    [
      ...[current.name, current.relativeUri, previous.version, current.version],
      ...[sourceId, ...owners.parameters, previous.name],
    ],
  ];
}

/** Stores the `hash` that was read from a file whose row has another, and queues the row. */
export function buildHashCorrection(rowId, hash) {
  return [
    ...buildContentReset([rowId]),
    ['UPDATE files SET hash = unhex(?) WHERE row_id = ?', [hash, rowId]],
  ];
}

export function createRelocationRepository(database) {
  const columnNamesByTable = new Map();

  async function getColumnNames(tableName) {
    if (!columnNamesByTable.has(tableName)) {
      const rows = await database.query(
        `SELECT name FROM pragma_table_info(?) WHERE name <> 'row_id'`,
        [tableName],
      );
      columnNamesByTable.set(
        tableName,
        rows.map((row) => row.name),
      );
    }
    return columnNamesByTable.get(tableName);
  }

  /** Returns the statements that copy row `rowId` and its features, with `columns` replaced. */
  async function buildRowCopy(rowId, columns) {
    const newNames = Object.keys(columns);
    const keptNames = (await getColumnNames('files')).filter((name) => !(name in columns));
    const statements = [
      [
        `INSERT INTO files (${[...newNames, ...keptNames].join()})
         SELECT ${[...newNames.map(() => '?'), ...keptNames].join()} FROM files WHERE row_id = ?`,
        [...Object.values(columns), rowId],
      ],
    ];
    for (const tableName of INHERITED_TABLE_NAMES) {
      const nameList = (await getColumnNames(tableName)).join();
      statements.push([
        `INSERT INTO ${tableName} (row_id, ${nameList})
         SELECT (SELECT row_id FROM files WHERE source_id = ? AND path = ?), ${nameList}
         FROM ${tableName} WHERE row_id = ?`,
        [columns.source_id, columns.path, rowId],
      ]);
    }
    return statements;
  }

  /**
   * Returns what planning needs of `rowIds`, in their order: far fewer columns than a file object
   * has. Only a file without an mtime has a `hash`, unless it was made without the GPS data.
   */
  function getPlanningFields(rowIds) {
    return database.query(
      `SELECT ${SHOT_COLUMNS}, source_id AS sourceId, files.path, size_bytes AS sizeBytes, mtime,
         iif(mtime IS NULL AND NOT is_location_redacted, nullif(lower(hex(hash)), ''), NULL) AS hash,
         NOT ${HAS_CURRENT_METADATA} AND index_state <> 'failed' AS isUnread
       FROM json_each(?) AS requested CROSS JOIN files ON row_id = requested.value
       ORDER BY requested.key`,
      [JSON.stringify(rowIds)],
    );
  }

  /** Returns SHOT_COLUMNS for each of `locations` that has a row, with its `locationIndex`. */
  function getShotsAt(locations) {
    return database.query(
      `SELECT ${SHOT_COLUMNS}, requested.key AS locationIndex
       FROM json_each(?) AS requested CROSS JOIN files
         ON source_id = requested.value ->> 0 AND files.path = requested.value ->> 1`,
      [JSON.stringify(locations.map(({ sourceId, path }) => [sourceId, path]))],
    );
  }

  /** Returns the fields of `rowIds` that come from a listing, such as the sidecar versions. */
  function getListedFields(rowIds) {
    const { sql, parameters } = buildInCondition('row_id', rowIds);
    return database.query(`SELECT ${KNOWN_FILE_COLUMNS} FROM files WHERE ${sql}`, parameters);
  }

  /** Returns, for each of `rowIds`, its index among them by date and then by name. */
  async function getAgeRanks(rowIds) {
    const [{ ranks }] = await database.query(
      `SELECT json_group_array(age_rank) AS ranks FROM (
         SELECT row_number() OVER (
           ORDER BY display_date, taken_at_subseconds, name_sort_key, requested.key) - 1 AS age_rank
         FROM json_each(?) AS requested LEFT JOIN files ON row_id = requested.value
         ORDER BY requested.key)`,
      [JSON.stringify(rowIds)],
    );
    return JSON.parse(ranks);
  }

  async function hasFilesBelow({ sourceId, path }) {
    const { sql, parameters } = buildDescendantCondition('path', path);
    const rows = await database.query(
      `SELECT 1 FROM files WHERE source_id = ? AND ${sql} LIMIT 1`,
      [sourceId, ...parameters],
    );
    return rows.length > 0;
  }

  return {
    buildRowCopy,
    getPlanningFields,
    getShotsAt,
    getListedFields,
    getAgeRanks,
    hasFilesBelow,
  };
}

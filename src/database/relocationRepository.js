import { splitFileName } from '@/core/paths';
import { buildRowCondition } from './listingRepository';
import { buildUpdate } from './sql';

/** The tables with a `row_id` whose rows a copy of a file inherits, parents first. */
const INHERITED_TABLE_NAMES = ['file_features', 'file_keywords', 'embeddings', 'embedding_codes'];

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

/**
 * Points the rows that had the sidecar `previous` at `current`; both are `{ name, version }`.
 * A row that was read from an older version keeps it, so that the next scan reads the sidecar.
 */
export function buildSidecarMove(previous, current) {
  const ownerPath = splitFileName(current.path).stem;
  return [
    `UPDATE files SET sidecar_name = ?, sidecar_relative_uri = ?,
       sidecar_version = iif(sidecar_version = ?, ?, sidecar_version)
     WHERE source_id = ? AND path >= ? AND path < ? AND sidecar_name = ?
       AND (path = ? OR path > ?)`,
    [
      ...[current.name, current.relativeUri, previous.version, current.version],
      ...[current.sourceId, ownerPath, `${ownerPath}/`, previous.name],
      ...[ownerPath, `${ownerPath}.`],
    ],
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

  return { buildRowCopy };
}

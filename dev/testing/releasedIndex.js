import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { getDatabasePath } from './databaseFiles';

// The files that the release wrote give the schemas, so no list of its migrations is needed.
const RELEASED_APP_DIRECTORY = path.join(__dirname, 'releasedData', '8d50481', 'data', 'app');
const RELEASED_INDEX_PATH = path.join(RELEASED_APP_DIRECTORY, 'index', 'index.sqlite');
const RELEASED_USER_DATA_PATH = path.join(RELEASED_APP_DIRECTORY, 'user.sqlite');

const COPIED_INDEX_TABLE_NAMES = [
  'directories',
  'files',
  'file_features',
  'file_keywords',
  'embeddings',
  'finished_scans',
];

function openEmptyCopy(releasedPath, databasePath) {
  fs.copyFileSync(releasedPath, databasePath);
  const database = new Database(databasePath);
  const tableNames = database
    .prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
    .pluck();
  tableNames.all().forEach((tableName) => database.exec(`DELETE FROM ${tableName}`));
  return database;
}

/** Rewrites a closed database in the schema of `releasedPath`. `statements` can read `current`. */
function rewriteDatabase(databasePath, { releasedPath, tableNames, statements }) {
  const currentPath = `${databasePath}.current`;
  fs.renameSync(databasePath, currentPath);
  const database = openEmptyCopy(releasedPath, databasePath);
  database.prepare('ATTACH ? AS current').run(currentPath);
  for (const tableName of tableNames) {
    const columnNames = database.pragma(`main.table_info(${tableName})`).map(({ name }) => name);
    database.exec(`INSERT INTO main.${tableName} SELECT ${columnNames} FROM current.${tableName}`);
  }
  statements.forEach((sql) => database.exec(sql));
  database.close();
  fs.rmSync(currentPath);
}

/**
 * Stops the app and rewrites its index in the released schema, with the columns that this has. The
 * SQL in `statements` then runs on it, to store what the reader of that release would have.
 */
export async function downgradeIndex(device, statements = []) {
  const indexPath = await getDatabasePath(device, 'main');
  await device.shutDown();
  rewriteDatabase(indexPath, {
    releasedPath: RELEASED_INDEX_PATH,
    tableNames: COPIED_INDEX_TABLE_NAMES,
    statements,
  });
}

/** The same for both databases. Of the user data, only the sources and tags remain. */
export async function downgradeDatabases(device, indexStatements = []) {
  const userDataPath = await getDatabasePath(device, 'user');
  await downgradeIndex(device, indexStatements);
  rewriteDatabase(userDataPath, {
    releasedPath: RELEASED_USER_DATA_PATH,
    tableNames: ['sources'],
    statements: [
      `INSERT INTO main.file_tags SELECT source_id, path, folded_tag, tag, hash
       FROM current.file_records JOIN current.record_tags USING (record_id)`,
    ],
  });
}

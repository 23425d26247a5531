import fs from 'node:fs';
import Database from 'better-sqlite3';
import { createFiles } from '@/database/migrations/index/001-files';
import { createEmbeddings } from '@/database/migrations/index/002-embeddings';
import { createBrowsingIndexes } from '@/database/migrations/index/003-browsing';
import { createLayouts } from '@/database/migrations/index/004-layouts';
import { createDuplicateGroups } from '@/database/migrations/index/005-duplicates';
import { createLocationIndex } from '@/database/migrations/index/006-location';
import { getDatabasePath } from './databaseFiles';

const RELEASED_MIGRATIONS = [
  createFiles,
  createEmbeddings,
  createBrowsingIndexes,
  createLayouts,
  createDuplicateGroups,
  createLocationIndex,
];
const COPIED_TABLE_NAMES = [
  'directories',
  'files',
  'file_features',
  'file_keywords',
  'embeddings',
  'finished_scans',
];

/**
 * Stops the app and rewrites its index in schema 6, with the columns that this schema has. The SQL
 * in `statements` then runs on it, to store what the reader of that release would have.
 */
export async function downgradeIndex(device, statements = []) {
  const indexPath = await getDatabasePath(device, 'main');
  await device.shutDown();
  const currentPath = `${indexPath}.current`;
  fs.renameSync(indexPath, currentPath);

  const database = new Database(indexPath);
  RELEASED_MIGRATIONS.flat().forEach((sql) => database.exec(sql));
  database.pragma(`user_version = ${RELEASED_MIGRATIONS.length}`);
  database.prepare('ATTACH ? AS current').run(currentPath);
  for (const tableName of COPIED_TABLE_NAMES) {
    const columnNames = database.pragma(`main.table_info(${tableName})`).map(({ name }) => name);
    database.exec(`INSERT INTO main.${tableName} SELECT ${columnNames} FROM current.${tableName}`);
  }
  database.exec('DETACH current');
  statements.forEach((sql) => database.exec(sql));
  database.close();
  fs.rmSync(currentPath);
}

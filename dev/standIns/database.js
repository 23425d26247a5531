import fs from 'node:fs';
import path from 'node:path';
import { createSqliteDatabase } from '@/adapters/database';
import { createSqliteDouble } from '../contracts/doubles/sqlite';

const HOST_FILE_SYSTEM = {
  exists: async (filePath) => fs.existsSync(filePath),
  mkdir: async (directoryPath) => fs.mkdirSync(directoryPath, { recursive: true }),
  moveFile: async (filePath, destinationPath) => fs.renameSync(filePath, destinationPath),
  unlink: async (filePath) => fs.unlinkSync(filePath),
};

/** The phone's adapter over better-sqlite3. `indexPath` and `userPath` name the two files. */
export function createDatabaseStandIn({ indexPath, userPath }) {
  return createSqliteDatabase({
    sqlite: createSqliteDouble(),
    nativeFs: HOST_FILE_SYSTEM,
    indexPath: path.dirname(indexPath),
    userPath: path.dirname(userPath),
  });
}

import fs from 'node:fs';
import path from 'node:path';

const PAGE_SIZE_BYTES = 4096;

/** Returns the host path of the file of schema `schemaName`, which is main or user. */
export async function getDatabasePath(device, schemaName) {
  const sql = 'SELECT file FROM pragma_database_list WHERE name = ?';
  return (await device.ports.database.query(sql, [schemaName]))[0].file;
}

/** Stops the app, which empties the logs, and replaces a database file with `transform(bytes)`. */
export async function rewriteDatabase(device, schemaName, transformBytes) {
  const databasePath = await getDatabasePath(device, schemaName);
  await device.shutDown();
  fs.writeFileSync(databasePath, transformBytes(fs.readFileSync(databasePath)));
}

/** Stops the app and overwrites the root page of a table or index. */
export async function damageTable(device, schemaName, tableName) {
  const [{ rootpage: pageNumber }] = await device.ports.database.query(
    `SELECT rootpage FROM ${schemaName}.sqlite_schema WHERE name = ?`,
    [tableName],
  );
  await rewriteDatabase(device, schemaName, (bytes) =>
    bytes.fill(0xab, (pageNumber - 1) * PAGE_SIZE_BYTES, pageNumber * PAGE_SIZE_BYTES),
  );
}

/** Stops the app and overwrites the first page that holds `text`. */
export function damagePageWithText(device, schemaName, text) {
  return rewriteDatabase(device, schemaName, (bytes) => {
    const start = Math.floor(bytes.indexOf(text) / PAGE_SIZE_BYTES) * PAGE_SIZE_BYTES;
    return bytes.fill(0xab, start, start + PAGE_SIZE_BYTES);
  });
}

/** Returns the bytes of the databases and their logs, as Latin-1 text. */
export async function readDatabaseText(device, schemaNames = ['main', 'user']) {
  const paths = await Promise.all(schemaNames.map((name) => getDatabasePath(device, name)));
  return paths
    .flatMap((databasePath) => [databasePath, `${databasePath}-wal`])
    .filter((filePath) => fs.existsSync(filePath))
    .map((filePath) => fs.readFileSync(filePath, 'latin1'))
    .join();
}

export async function listArchivedDatabases(device) {
  const directory = path.dirname(await getDatabasePath(device, 'user'));
  const names = fs.readdirSync(directory).filter((name) => /^damaged-.*\.sqlite$/.test(name));
  return names.map((name) => fs.readFileSync(path.join(directory, name)));
}

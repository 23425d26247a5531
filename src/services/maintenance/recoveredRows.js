// The rows that were read from a damaged user database, kept in files until the new one has them.

import { splitIntoBatches } from '@/core/slices';
import { decodeLatin1, decodeText, encodeLatin1 } from '@/formats/bytes';

const ROWS_PER_FILE = 2000;

const getDirectoryUri = (appStorage) => `${appStorage.indexDirectoryUri}/recovery`;

const encodeBlob = (_, value) => (ArrayBuffer.isView(value) ? [decodeLatin1(value)] : value);

const decodeBlobs = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      Array.isArray(value) ? encodeLatin1(value[0]) : value,
    ]),
  );

/** The manifest is deleted first, so that an interrupted call leaves none without its rows. */
export async function deleteRecoveredRows(appStorage) {
  await appStorage.deleteEntry(`${getDirectoryUri(appStorage)}/manifest.json`);
  await appStorage.deleteEntry(getDirectoryUri(appStorage));
}

/** The manifest appears last and whole, so that an interrupted call has stored nothing. */
export async function storeRecoveredRows(appStorage, { version, rowsByTable }) {
  const directoryUri = getDirectoryUri(appStorage);
  await deleteRecoveredRows(appStorage);
  await appStorage.makeDirectory(directoryUri);
  const tables = [];
  for (const [tableName, rows] of rowsByTable) {
    const batches = splitIntoBatches(rows, ROWS_PER_FILE);
    for (const [index, batch] of batches.entries()) {
      const text = JSON.stringify(batch, encodeBlob);
      await appStorage.writeText(`${directoryUri}/${tableName}-${index}.json`, text);
    }
    tables.push({ tableName, fileCount: batches.length });
  }
  await appStorage.writeText(`${directoryUri}/staged`, JSON.stringify({ version, tables }));
  await appStorage.moveFile(`${directoryUri}/staged`, `${directoryUri}/manifest.json`);
}

/** Returns the argument of storeRecoveredRows, or null. */
export async function loadRecoveredRows(appStorage) {
  const toUri = (name) => `${getDirectoryUri(appStorage)}/${name}.json`;
  const readJson = async (name) => JSON.parse(decodeText(await appStorage.readFile(toUri(name))));
  if (!(await appStorage.hasEntry(toUri('manifest')))) {
    return null;
  }
  const { version, tables } = await readJson('manifest');
  const rowsByTable = new Map();
  for (const { tableName, fileCount } of tables) {
    const rows = [];
    for (let index = 0; index < fileCount; index += 1) {
      rows.push(...(await readJson(`${tableName}-${index}`)).map(decodeBlobs));
    }
    rowsByTable.set(tableName, rows);
  }
  return { version, rowsByTable };
}

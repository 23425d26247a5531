import { createIosDevice, IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('database on %s', (_, createDevice) => {
  async function openDatabase() {
    const { database } = createDevice().ports;
    await database.open();
    await database.executeBatch([
      ['CREATE TABLE items (id INTEGER PRIMARY KEY, value)', []],
      ['CREATE TABLE user.notes (text)', []],
    ]);
    return database;
  }

  test('deleteIndex removes the index and keeps the user data', async () => {
    const database = await openDatabase();

    await database.deleteIndex();

    expect(
      await database.query("SELECT name FROM pragma_table_list WHERE name NOT LIKE 'sqlite%'"),
    ).toEqual([{ name: 'notes' }]);
  });

  test('answers a query that is made while the index is compacted', async () => {
    const database = await openDatabase();

    const [, rows] = await Promise.all([database.compact(), database.query('SELECT * FROM items')]);

    expect(rows).toEqual([]);
  });

  test('rejects with NO_SPACE when a database cannot grow', async () => {
    const database = await openDatabase();

    const batch = database.executeBatch([
      ['PRAGMA main.max_page_count = 5', []],
      ['INSERT INTO items (value) VALUES (zeroblob(100000))', []],
    ]);

    await expect(batch).rejects.toMatchObject({ code: 'NO_SPACE' });
  });

  test.each([
    'UPDATE items SET value = sqrt(value)',
    'CREATE VIRTUAL TABLE words USING fts5 (text)',
    'CREATE VIRTUAL TABLE boxes USING rtree (id, x0, x1)',
    'INSERT INTO items (value) SELECT name FROM dbstat',
    'DELETE FROM items LIMIT 1',
  ])("refuses %s, as the phone's SQLite does", async (sql) => {
    const batch = (await openDatabase()).executeBatch([[sql, []]]);

    await expect(batch).rejects.toMatchObject({ code: 'DATABASE_ERROR' });
  });
});

test('the iOS adapter excludes only the index directory from backup', async () => {
  const { ports, libraries, resolveHostPath } = createIosDevice();

  await ports.database.open();

  const indexPath = resolveHostPath(ports.appStorage.indexDirectoryUri);
  const [{ file: userFile }] = await ports.database.query(
    "SELECT file FROM pragma_database_list WHERE name = 'user'",
  );
  expect([...libraries.nativeFs.excludedFromBackup]).toEqual([indexPath]);
  expect(userFile.startsWith(indexPath)).toBe(false);
});

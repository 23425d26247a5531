import { migrateDatabase } from '@/database/migrateDatabase';
import { createIosDevice, IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('database on %s', (_, createDevice) => {
  async function openDatabase() {
    const { database } = createDevice().ports;
    await database.open();
    await database.executeBatch([
      ['CREATE TABLE items (id INTEGER PRIMARY KEY, value)', []],
      ['CREATE TABLE parts (item_id INTEGER REFERENCES items (id))', []],
      ['CREATE TABLE user.notes (text)', []],
    ]);
    return database;
  }

  test.each([
    ['text', 'Jönköping 🙂'],
    ['a fraction', 1.5],
    ['a timestamp', 1630193400000],
    ['null', null],
    ['a blob', Uint8Array.of(0, 255)],
  ])('stores %s as the first parameter of a batch', async (__, value) => {
    const database = await openDatabase();

    await database.executeBatch([['INSERT INTO items (value, id) VALUES (?, ?)', [value, 1]]]);

    expect(await database.query('SELECT value FROM items WHERE id = ?', [1])).toEqual([{ value }]);
  });

  test('returns a blob that owns its buffer', async () => {
    const database = await openDatabase();
    const view = Float32Array.of(1, 2, 3).subarray(1);

    const [{ value }] = await database.query('SELECT ? AS value', [view]);

    expect(new Float32Array(value.buffer)).toEqual(Float32Array.of(2, 3));
  });

  test('accepts an empty batch', async () => {
    await expect((await openDatabase()).executeBatch([])).resolves.toBeUndefined();
  });

  test('rolls back a batch that violates a foreign key', async () => {
    const database = await openDatabase();

    const batch = database.executeBatch([
      ['INSERT INTO items (id) VALUES (1)', []],
      ['INSERT INTO parts (item_id) VALUES (2)', []],
    ]);

    await expect(batch).rejects.toMatchObject({ code: 'DATABASE_ERROR' });
    expect(await database.query('SELECT id FROM items')).toEqual([]);
  });

  test('refuses a write through query', async () => {
    const database = await openDatabase();

    await expect(database.query('DELETE FROM items RETURNING id')).rejects.toMatchObject({
      code: 'DATABASE_ERROR',
    });
  });

  test.each(['main', 'user'])('uses WAL for schema %s', async (schemaName) => {
    const rows = await (await openDatabase()).query(`PRAGMA ${schemaName}.journal_mode`);

    expect(rows).toEqual([{ journal_mode: 'wal' }]);
  });

  test('keeps user data after close and open', async () => {
    const database = await openDatabase();
    await database.executeBatch([['INSERT INTO user.notes VALUES (?)', ['a']]]);

    await database.close();
    await database.open();

    expect(await database.query('SELECT text FROM user.notes')).toEqual([{ text: 'a' }]);
  });

  test('compact returns the pages of deleted rows', async () => {
    const database = await openDatabase();
    await database.executeBatch([['INSERT INTO items (value) VALUES (zeroblob(100000))', []]]);
    await database.executeBatch([['DELETE FROM items', []]]);

    await database.compact();

    expect(await database.query('PRAGMA main.freelist_count')).toEqual([{ freelist_count: 0 }]);
  });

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

  test('has the sqlite-vec functions', async () => {
    const rows = await (
      await openDatabase()
    ).query('SELECT vec_distance_l1(?, ?) AS distance', [Float32Array.of(1), Float32Array.of(4)]);

    expect(rows).toEqual([{ distance: 3 }]);
  });

  test("runs the app's migrations, and again without effect", async () => {
    const { database } = createDevice().ports;
    await database.open();

    await migrateDatabase(database);
    await migrateDatabase(database);

    expect(await database.query('SELECT * FROM files')).toEqual([]);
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

import { migrateDatabase } from '@/database/migrateDatabase';
import { assertEqual, assertRejects, getErrorCode } from '../assertions';

const DROP_TABLES = ['check_parts', 'check_items', 'user.check_notes'].map((name) => [
  `DROP TABLE IF EXISTS ${name}`,
  [],
]);

const CREATE_TABLES = [
  ['CREATE TABLE check_items (id INTEGER PRIMARY KEY, value)', []],
  ['CREATE TABLE check_parts (item_id INTEGER REFERENCES check_items (id))', []],
  ['CREATE TABLE user.check_notes (text)', []],
];

/** Returns a case that calls `run` with the open database, which has the tables above meanwhile. */
const withTables =
  (run) =>
  async ({ database }) => {
    await database.open();
    await database.executeBatch([...DROP_TABLES, ...CREATE_TABLES]);
    try {
      return await run(database);
    } finally {
      await database.executeBatch(DROP_TABLES);
    }
  };

const createValueCase = (value) =>
  withTables(async (database) => {
    await database.executeBatch([
      ['INSERT INTO check_items (value, id) VALUES (?, ?)', [value, 1]],
    ]);

    assertEqual(await database.query('SELECT value FROM check_items WHERE id = ?', [1]), [
      { value },
    ]);
  });

const createJournalCase = (schemaName) =>
  withTables(async (database) => {
    assertEqual(await database.query(`PRAGMA ${schemaName}.journal_mode`), [
      { journal_mode: 'wal' },
    ]);
  });

export const DATABASE_CASES = {
  'stores text': createValueCase('Jönköping 🙂'),
  'stores a fraction': createValueCase(1.5),
  'stores a timestamp': createValueCase(1630193400000),
  'stores null': createValueCase(null),
  'stores a blob as the first parameter of a batch': createValueCase(Uint8Array.of(0, 255)),

  'returns a blob that owns its buffer': withTables(async (database) => {
    const view = Float32Array.of(1, 2, 3).subarray(1);

    const [{ value }] = await database.query('SELECT ? AS value', [view]);

    assertEqual(new Float32Array(value.buffer), [2, 3]);
  }),

  'accepts an empty batch': withTables(async (database) =>
    assertEqual(await getErrorCode(database.executeBatch([])), null),
  ),

  'rolls back a batch that violates a foreign key': withTables(async (database) => {
    const batch = database.executeBatch([
      ['INSERT INTO check_items (id) VALUES (1)', []],
      ['INSERT INTO check_parts (item_id) VALUES (2)', []],
    ]);

    await assertRejects(batch, 'DATABASE_ERROR');
    assertEqual(await database.query('SELECT id FROM check_items'), []);
  }),

  'refuses a write through query': withTables((database) =>
    assertRejects(database.query('DELETE FROM check_items RETURNING id'), 'DATABASE_ERROR'),
  ),

  'uses WAL for the index': createJournalCase('main'),
  'uses WAL for the user data': createJournalCase('user'),

  'keeps user data after close and open': withTables(async (database) => {
    await database.executeBatch([['INSERT INTO user.check_notes VALUES (?)', ['a']]]);

    await database.close();
    await database.open();

    assertEqual(await database.query('SELECT text FROM user.check_notes'), [{ text: 'a' }]);
  }),

  'compact returns the pages of deleted rows': withTables(async (database) => {
    await database.executeBatch([
      ['INSERT INTO check_items (value) VALUES (zeroblob(100000))', []],
    ]);
    await database.executeBatch([['DELETE FROM check_items', []]]);

    await database.compact();

    assertEqual(await database.query('PRAGMA main.freelist_count'), [{ freelist_count: 0 }]);
  }),

  'has the sqlite-vec functions': withTables(async (database) => {
    const [{ distance, sqliteVersion, vecVersion }] = await database.query(
      'SELECT vec_distance_l1(?, ?) AS distance, sqlite_version() AS sqliteVersion, vec_version() AS vecVersion',
      [Float32Array.of(1), Float32Array.of(4)],
    );

    assertEqual(distance, 3);
    return `SQLite ${sqliteVersion}, sqlite-vec ${vecVersion}`;
  }),

  "runs the app's migrations, and again without effect": async ({ database }) => {
    await database.open();

    await migrateDatabase(database);
    await migrateDatabase(database);

    assertEqual(await database.query('SELECT * FROM files LIMIT 0'), []);
  },
};

import { createTestDevice } from '@dev/testing/createTestDevice';
import { migrateDatabase } from './migrateDatabase';

const createTable = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('stored')"];
const addColumn = ['ALTER TABLE notes ADD COLUMN rank INTEGER'];

async function openDatabase() {
  const { database } = createTestDevice().createAdapters();
  await database.open();
  return database;
}

test('applies only the missing migrations and keeps stored rows', async () => {
  const database = await openDatabase();
  await migrateDatabase(database, { main: [createTable] });

  await migrateDatabase(database, { main: [createTable, addColumn] });

  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'stored', rank: null }]);
});

test('leaves the schema unchanged when a migration fails', async () => {
  const database = await openDatabase();

  await expect(migrateDatabase(database, { main: [createTable, ['INVALID']] })).rejects.toThrow();

  expect(await database.query('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('refuses a database from a later version', async () => {
  const database = await openDatabase();
  await migrateDatabase(database, { main: [createTable, addColumn] });

  await expect(migrateDatabase(database, { main: [createTable] })).rejects.toMatchObject({
    code: 'DATABASE_TOO_NEW',
  });
});

import { buildTagInsert } from '@/database/tagRepository';
import { buildImages } from '@dev/testing/buildImage';
import {
  damagePageWithText,
  damageTable,
  listArchivedDatabases,
  rewriteDatabase,
} from '@dev/testing/databaseFiles';
import { getIndexedFiles } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { recoverUserData } from './openDatabase';

const GARBAGE = Buffer.alloc(9000, 'garbage');

/** user_version is bytes 60 to 63 of an SQLite file. */
const overwriteVersion = (device, schemaName, byte) =>
  rewriteDatabase(device, schemaName, (bytes) => bytes.fill(byte, 60, 64));

async function indexTaggedFile() {
  const app = await launchServices();
  const { source, volume } = await app.addSource({ files: await buildImages(['a.jpg']) });
  const [file] = await getIndexedFiles(app.services);
  await app.services.tags.addTag([file.rowId], 'Keep');
  return { ...app, source, volume, file };
}

async function restartApp(device) {
  const { services } = await launchServices(device);
  await services.indexing.waitUntilIdle();
  await services.maintenance.waitUntilIdle();
  await services.indexing.waitUntilIdle();
  return services;
}

describe('a damaged index', () => {
  test.each([
    ['garbage', (device) => rewriteDatabase(device, 'main', () => GARBAGE)],
    ['a truncated file', (device) => rewriteDatabase(device, 'main', (b) => b.subarray(0, 9000))],
    ['a zeroed version', (device) => overwriteVersion(device, 'main', 0)],
    ['a garbage version', (device) => overwriteVersion(device, 'main', 0x5b)],
    ['a bad page of counts', (device) => damageTable(device, 'main', 'source_counts')],
    ['a bad page of embeddings', (device) => damageTable(device, 'main', 'embeddings_by_model')],
  ])('is rebuilt at launch, with the tags, after %s', async (_, damageIndex) => {
    const { device } = await indexTaggedFile();
    await damageIndex(device);

    const services = await restartApp(device);

    expect(await getIndexedFiles(services)).toMatchObject([{ name: 'a.jpg', tags: ['Keep'] }]);
    expect(services.maintenance.takeRebuildNotice()).toBe(true);
  });

  test('is rebuilt when a later query finds a bad page', async () => {
    const { device } = await indexTaggedFile();
    await damageTable(device, 'main', 'file_features');
    const services = await restartApp(device);

    await Promise.allSettled([services.database.query('SELECT * FROM file_features')]);
    await services.maintenance.waitUntilIdle();
    await services.indexing.waitUntilIdle();

    expect(await services.database.query('SELECT row_id FROM file_features')).toHaveLength(1);
  });

  test('can be cleared', async () => {
    const { device } = await indexTaggedFile();
    await damageTable(device, 'main', 'file_features');
    const services = await restartApp(device);

    await services.maintenance.clearIndex();

    expect(services.sources.getSources()).toMatchObject([{ status: 'idle', fileCount: 0 }]);
  });

  test.each(['file_features', 'files_by_location', 'layouts'])(
    'in %s does not prevent removing a source',
    async (tableName) => {
      const { device, source } = await indexTaggedFile();
      await damageTable(device, 'main', tableName);
      const services = await restartApp(device);

      await services.maintenance.removeSource(source.id);

      expect(services.sources.getSources()).toEqual([]);
    },
  );
});

describe('a damaged user database', () => {
  test('stops the launch', async () => {
    const { device } = await indexTaggedFile();
    await rewriteDatabase(device, 'user', () => GARBAGE);

    await expect(launchServices(device)).rejects.toMatchObject({ code: 'USER_DATA_DAMAGED' });
  });

  test('is kept under another name by the recovery', async () => {
    const { device } = await indexTaggedFile();
    await rewriteDatabase(device, 'user', () => GARBAGE);

    await recoverUserData(device.ports);

    expect(await listArchivedDatabases(device)).toEqual([GARBAGE]);
  });

  test('leaves no file of a lost source in the index', async () => {
    const { device } = await indexTaggedFile();
    await damageTable(device, 'user', 'sources');

    await recoverUserData(device.ports);

    expect(await getIndexedFiles(await restartApp(device))).toEqual([]);
  });

  test('keeps the sources and tags when another table is damaged', async () => {
    const { device } = await indexTaggedFile();
    await damageTable(device, 'user', 'search_queries');

    await recoverUserData(device.ports);

    expect(await getIndexedFiles(await restartApp(device))).toMatchObject([{ tags: ['Keep'] }]);
  });

  test('keeps the tags when the end of the file is missing', async () => {
    const { device, services } = await indexTaggedFile();
    await services.search.saveQuery({ type: 'text', payload: { prompt: 'long'.repeat(5000) } });
    await rewriteDatabase(device, 'user', (bytes) => bytes.subarray(0, -5000));

    await recoverUserData(device.ports);

    expect(await getIndexedFiles(await restartApp(device))).toMatchObject([{ tags: ['Keep'] }]);
  });

  test.each([0, 0x5b])('keeps the tags when its version bytes are %i', async (byte) => {
    const { device } = await indexTaggedFile();
    await overwriteVersion(device, 'user', byte);
    await expect(launchServices(device)).rejects.toMatchObject({ code: 'USER_DATA_DAMAGED' });

    await recoverUserData(device.ports);

    expect(await getIndexedFiles(await restartApp(device))).toMatchObject([{ tags: ['Keep'] }]);
  });

  test('keeps the rows behind a damaged page', async () => {
    const { device, services, file } = await indexTaggedFile();
    const tags = Array.from({ length: 600 }, (_, index) => `Tag ${1000 + index}`);
    await services.database.executeBatch(tags.flatMap((tag) => buildTagInsert([file.rowId], tag)));
    await damagePageWithText(device, 'user', 'tag 1001Tag 1001');

    await recoverUserData(device.ports);

    expect((await getIndexedFiles(await restartApp(device)))[0].tags).toContain('Tag 1599');
  });

  test('gives the tags of a lost source back when it is added again', async () => {
    const { device, volume } = await indexTaggedFile();
    await damageTable(device, 'user', 'sources');
    await recoverUserData(device.ports);
    const { services, indexVolume } = await launchServices(device);

    await indexVolume(volume);
    await services.transfer.waitUntilIdle();

    expect(await getIndexedFiles(services)).toMatchObject([{ tags: ['Keep'] }]);
  });

  test('keeps the nulls in the saved sidecar state of a lost source', async () => {
    const { device, services } = await indexTaggedFile();
    const sidecars = { file: { saved: { rating: null } } };
    await services.database.executeBatch([
      ['UPDATE file_records SET saved_sidecars = ?', [JSON.stringify(sidecars)]],
    ]);
    await damageTable(device, 'user', 'sources');
    await recoverUserData(device.ports);

    const { database } = await restartApp(device);

    const [{ entry }] = await database.query('SELECT entry FROM imported_entries');
    expect(JSON.parse(entry).sidecars).toEqual(sidecars);
  });

  test.each([0, 1])('loses no tag when the phone is full at write %i', async (skipCount) => {
    const { device } = await indexTaggedFile();
    await damageTable(device, 'user', 'search_queries');
    const matches = (call) => call.methodName === 'executeBatch';
    device.injectFault({ matches, skipCount, effect: 'fail', code: 'NO_SPACE' });

    await recoverUserData(device.createAdapters());
    await Promise.allSettled([launchServices(device)]);

    expect(await getIndexedFiles(await restartApp(device))).toMatchObject([{ tags: ['Keep'] }]);
  });
});

import { buildImages } from '@dev/testing/buildImage';
import { damageTable, listArchivedDatabases, rewriteDatabase } from '@dev/testing/databaseFiles';
import { getIndexedFiles } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { recoverUserData } from './openDatabase';

const GARBAGE = Buffer.alloc(9000, 'garbage');

async function indexTaggedFile() {
  const app = await launchServices();
  const { source } = await app.addSource({ files: await buildImages(['a.jpg']) });
  const [file] = await getIndexedFiles(app.services);
  await app.services.tags.addTag([file.rowId], 'Keep');
  return { ...app, source };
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

    await recoverUserData(device.ports.database);

    expect(await listArchivedDatabases(device)).toEqual([GARBAGE]);
  });

  test('leaves no file of a lost source in the index', async () => {
    const { device } = await indexTaggedFile();
    await damageTable(device, 'user', 'sources');

    await recoverUserData(device.ports.database);

    expect(await getIndexedFiles(await restartApp(device))).toEqual([]);
  });

  test('keeps the sources and tags when another table is damaged', async () => {
    const { device } = await indexTaggedFile();
    await damageTable(device, 'user', 'search_queries');

    await recoverUserData(device.ports.database);

    expect(await getIndexedFiles(await restartApp(device))).toMatchObject([{ tags: ['Keep'] }]);
  });
});

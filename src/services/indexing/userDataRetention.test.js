import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';

describe.each([
  ['clearIndex', 'maintenance'],
  ['reindex', 'indexing'],
])('after %s and a scan', (methodName, serviceName) => {
  async function rebuildIndex() {
    const { services, addSource } = await launchServices();
    const { source } = await addSource({ files: await buildImages(['a.jpg', 'Italy/b.jpg']) });
    const sourceId = source.id;
    await services.favorites.assignSlot(1, { targetType: 'file', sourceId, path: 'a.jpg' });
    await services.favorites.assignSlot(2, { targetType: 'directory', sourceId, path: 'Italy' });

    await services[serviceName][methodName]();
    await services.indexing.scanSource(sourceId);
    await services.indexing.waitUntilIdle();
    return services;
  }

  test('the source has all its photos', async () => {
    const { sources } = await rebuildIndex();

    expect(sources.getSources()).toMatchObject([{ fileCount: 2, indexedCount: 2 }]);
  });

  test('the favorites are in their slots', async () => {
    const { favorites } = await rebuildIndex();

    expect(await favorites.resolveFavorites()).toMatchObject([
      { slot: 1, path: 'a.jpg' },
      { slot: 2, path: 'Italy' },
    ]);
  });
});

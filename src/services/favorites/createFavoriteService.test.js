import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { EVENTS } from '@/core/events';

async function launchWithFiles() {
  const { device, services, addSource } = await launchServices();
  const { source } = await addSource({ files: await buildImages(['a.jpg', 'Italy/b.jpg']) });
  const locate = (path) => ({ sourceId: source.id, path });
  const assignFile = (slot, path) =>
    services.favorites.assignSlot(slot, { targetType: 'file', ...locate(path) });
  return { device, services, source, favorites: services.favorites, locate, assignFile, addSource };
}

async function getPathsBySlot(favorites) {
  const resolvedFavorites = await favorites.resolveFavorites();
  return Object.fromEntries(resolvedFavorites.map(({ slot, path }) => [slot, path]));
}

test('keeps slots through a restart', async () => {
  const { device, assignFile } = await launchWithFiles();
  await assignFile(3, 'a.jpg');

  const { services } = await launchServices(device);

  expect(await getPathsBySlot(services.favorites)).toEqual({ 3: 'a.jpg' });
});

test('replaces the target of a filled slot', async () => {
  const { favorites, assignFile } = await launchWithFiles();
  await assignFile(1, 'a.jpg');

  await assignFile(1, 'Italy/b.jpg');

  expect(await getPathsBySlot(favorites)).toEqual({ 1: 'Italy/b.jpg' });
});

test('moves a target that is assigned to another slot', async () => {
  const { favorites, assignFile } = await launchWithFiles();
  await assignFile(1, 'a.jpg');

  await assignFile(2, 'a.jpg');

  expect(await getPathsBySlot(favorites)).toEqual({ 2: 'a.jpg' });
});

test('refuses a slot outside 1 to 9', async () => {
  const { assignFile } = await launchWithFiles();

  await expect(assignFile(10, 'a.jpg')).rejects.toThrow(RangeError);
});

test('reports a target that the index does not have as missing', async () => {
  const { favorites, assignFile } = await launchWithFiles();

  await assignFile(1, 'deleted.jpg');

  expect(await favorites.resolveFavorites()).toMatchObject([{ isMissing: true }]);
});

test('covers a directory with one of its photos', async () => {
  const { favorites, locate } = await launchWithFiles();

  await favorites.assignSlot(1, { targetType: 'directory', ...locate('Italy') });

  expect(await favorites.resolveFavorites()).toMatchObject([{ coverFile: { name: 'b.jpg' } }]);
});

test('clears the slots of a removed source', async () => {
  const { services, source, favorites, assignFile } = await launchWithFiles();
  await assignFile(1, 'a.jpg');
  const change = new Promise((resolve) => services.events.on(EVENTS.favoritesChanged, resolve));

  await services.maintenance.removeSource(source.id);
  await change;

  expect(favorites.getFavorites()).toEqual([]);
});

test('lists the slots that removing a source empties', async () => {
  const { source, favorites, locate, assignFile, addSource } = await launchWithFiles();
  const other = await addSource({ name: 'Archive' });
  await assignFile(5, 'a.jpg');
  await favorites.assignSlot(2, { targetType: 'directory', ...locate('Italy') });
  await favorites.assignSlot(3, { targetType: 'directory', sourceId: other.source.id, path: '' });

  expect(favorites.getSourceSlots(source.id)).toEqual([2, 5]);
});

describe('stored favorites', () => {
  async function restartWith(device, text) {
    await device.ports.keyValueStorage.setItem('favorites', text);
    return (await launchServices(device)).services.favorites;
  }

  test.each(['[{"slot":1,', 'null', '7', '"text"', '{"slot":1}', '[null,[],3]'])(
    'launches with empty slots for %s',
    async (text) => {
      const { device } = await launchWithFiles();

      const favorites = await restartWith(device, text);

      expect(favorites.getFavorites()).toEqual([]);
    },
  );

  test.each([
    ['a slot outside 1 to 9', { slot: 12 }],
    ['a slot that is taken', { slot: 1 }],
    ['an unknown targetType', { targetType: 'album' }],
    ['a targetId that is not text', { targetId: 4 }],
    ['an unknown source', { targetId: 'other/Italy' }],
  ])('keeps the valid entry beside one with %s', async (_, fields) => {
    const { device, source } = await launchWithFiles();
    const entries = [
      { slot: 1, targetType: 'file', targetId: `${source.id}/a.jpg` },
      { slot: 2, targetType: 'directory', targetId: `${source.id}/Italy`, ...fields },
    ];

    const favorites = await restartWith(device, JSON.stringify(entries));

    expect(await getPathsBySlot(favorites)).toEqual({ 1: 'a.jpg' });
  });
});

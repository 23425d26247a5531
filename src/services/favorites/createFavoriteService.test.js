import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { EVENTS } from '@/core/events';

async function launchWithFiles() {
  const { device, services, addSource } = await launchServices();
  const { source } = await addSource({ files: await buildImages(['a.jpg', 'Italy/b.jpg']) });
  const locate = (path) => ({ sourceId: source.id, path });
  const assignFile = (slot, path) =>
    services.favorites.assignSlot(slot, { targetType: 'file', ...locate(path) });
  return { device, services, source, favorites: services.favorites, locate, assignFile };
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

test('follows a file whose directory moved', async () => {
  const { favorites, locate, assignFile } = await launchWithFiles();
  await assignFile(1, 'Italy/b.jpg');

  await favorites.moveTargets([{ from: locate('Italy'), to: locate('Trips/Italy') }]);

  expect(await getPathsBySlot(favorites)).toEqual({ 1: 'Trips/Italy/b.jpg' });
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

  await services.sources.removeSource(source.id);
  await change;

  expect(favorites.getFavorites()).toEqual([]);
});

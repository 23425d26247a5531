import { waitUntilSettled } from '@dev/testing/fileOperations';
import { getIndexedFiles } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { createReleasedDevice } from '@dev/testing/releasedData/createReleasedDevice';
import { listFiles } from '@dev/testing/temporaryDirectory';

async function upgradeApp() {
  const { device, ...volumes } = createReleasedDevice();
  const calls = device.recordCalls();
  const { services } = await launchServices(device);
  await waitUntilSettled(services);
  const findFile = async (name) =>
    (await getIndexedFiles(services)).find((file) => file.name === name);
  return { services, calls, findFile, ...volumes };
}

async function getMembers({ duplicates }) {
  const groups = await duplicates.getAllGroups();
  return groups.flatMap(({ memberIds, markedIds, state }) =>
    memberIds.map((id) => ({
      name: id.split('/').at(-1),
      isMarked: markedIds.includes(id),
      state,
    })),
  );
}

test('gives the same-named sources distinct names', async () => {
  const { services } = await upgradeApp();

  expect(services.sources.getSources()).toMatchObject([
    { name: 'DCIM', status: 'ready' },
    { name: 'DCIM (2)', status: 'ready' },
  ]);
});

test('keeps the settings', async () => {
  const { services } = await upgradeApp();

  expect(services.settings.getSettings()).toMatchObject({
    slideshowSec: 12,
    sort: { key: 'color-map' },
    lastUsedTag: 'Été',
  });
});

test('keeps the recent prompts', async () => {
  const { services } = await upgradeApp();

  expect(await services.search.getRecentPrompts()).toEqual(['harbor']);
});

test('keeps the tags', async () => {
  const { findFile } = await upgradeApp();

  expect((await findFile('tagged.jpg')).tags).toEqual(['Été']);
});

test('keeps the favorite slots', async () => {
  const { services } = await upgradeApp();

  expect(await services.favorites.resolveFavorites()).toMatchObject([
    { slot: 1, targetType: 'file', coverFile: { name: 'tagged.jpg' } },
    { slot: 2, targetType: 'directory', path: 'Trip' },
  ]);
});

test('keeps the protected directories', async () => {
  const { services } = await upgradeApp();

  expect(await services.duplicates.getDirectoryRules()).toMatchObject([
    { kind: 'protected', path: 'Archive' },
  ]);
});

test('finishes the interrupted move', async () => {
  const { phoneVolume, driveVolume } = await upgradeApp();

  expect(listFiles(driveVolume.directory)).toEqual([
    'first.jpg',
    'other.jpg',
    'scan.jpg',
    'second.jpg',
  ]);
  expect(listFiles(phoneVolume.directory)).not.toContain('Outbox/second.jpg');
});

test('moves the tags with the interrupted move', async () => {
  const { findFile } = await upgradeApp();

  expect(await findFile('second.jpg')).toMatchObject({ path: 'second.jpg', tags: ['Été'] });
});

test('keeps the date that a move had reset, also through Clear index', async () => {
  const { services, findFile } = await upgradeApp();
  const { sourceId } = await findFile('scan.jpg');

  await services.maintenance.clearIndex();
  await services.indexing.scanSource(sourceId);

  expect((await findFile('scan.jpg')).displayDate).toMatch(/^2009-06/);
});

test('unmarks an original that was marked beside a stripped copy', async () => {
  const { services } = await upgradeApp();

  expect((await getMembers(services)).filter((member) => member.isMarked)).toEqual([]);
});

test('keeps a skipped group skipped in the next search', async () => {
  const { services } = await upgradeApp();
  const sourceIds = services.sources.getSources().map((source) => source.id);

  await services.duplicates.findDuplicates({ sourceIds, level: 'near' });

  expect(await getMembers(services)).toContainEqual(
    expect.objectContaining({ name: 'skipped.jpg', state: 'skipped' }),
  );
});

test.each([
  ['IMG_20190509_154733.jpg', /^2019-05-09T15:47:33/],
  ['takeout.jpg', /^2019-07-1/],
])('reads the date of %s', async (name, expectedDate) => {
  const { findFile } = await upgradeApp();

  expect((await findFile(name)).takenAt).toMatch(expectedDate);
});

test('lists a kind of file that was not indexed before', async () => {
  const { findFile } = await upgradeApp();

  expect(await findFile('clip.avi')).toMatchObject({ indexState: 'hashed' });
});

test('makes no thumbnail again', async () => {
  const { calls } = await upgradeApp();

  // The stored thumbnails are sampled as PNG for their new color vectors.
  const isJpegResize = ({ methodName, parameters }) =>
    methodName === 'resizeImage' && parameters[0].format !== 'png';
  expect(calls.filter(isJpegResize)).toEqual([]);
});

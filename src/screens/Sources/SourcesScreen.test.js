import fs from 'node:fs';
import path from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildImages } from '@dev/testing/buildImage';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { listFiles, writeFiles } from '@dev/testing/temporaryDirectory';

const findButton = (name) => screen.findByRole('button', { name });
const pressButton = (name) => pressControl('button', name);

async function indexSource() {
  const app = await launchServices();
  const files = await buildImages(['trip/a.jpg']);
  return { ...app, ...(await app.addSource({ name: 'Travel', files })) };
}

async function renderAndAdd(device, volumeOptions) {
  device.queuePick(device.createVolume({ files: await buildImages(['a.jpg']), ...volumeOptions }));
  await renderApp(device);
  await pressButton('Add');
}

test('adds a picked directory and shows it as ready', async () => {
  await renderAndAdd(createTestDevice(), { name: 'Travel' });

  expect(await findButton('Travel, 1 file · scanned today, Ready')).toBeVisible();
});

test('warns before it downloads a cloud directory', async () => {
  await renderAndAdd(createTestDevice(), { isCloudBacked: true });

  expect(await screen.findByText(/^Indexing downloads every photo/)).toBeVisible();
});

test('explains the location permission before Android asks for it', async () => {
  const device = createTestDevice();
  device.state.mediaLocationStatus = 'denied';
  await renderAndAdd(device);

  await pressButton('Continue');
  await findButton(/Ready$/);

  expect(device.state.mediaLocationStatus).toBe('granted');
});

test('says so when the picked directory is inside a source', async () => {
  const { device, volume } = await indexSource();
  device.queuePick(volume, 'trip');
  await renderApp(device);

  await pressButton('Add');
  await pressButton(/^Choose folder/);

  expect(await screen.findByText(/^That folder is inside “Travel”/)).toBeOnTheScreen();
});

test('offers to reconnect a drive that is added under another URI', async () => {
  const { device, volume } = await indexSource();
  device.remountVolume(volume);
  device.queuePick(volume);
  await renderApp(device);

  await pressButton('Add');
  await pressButton(/^Choose folder/);
  await pressButton(/^Yes, reconnect it/);

  expect(await findButton(/^Travel, .*Ready$/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'All sources, 1 file' })).toBeVisible();
});

test('restores a revoked source through Grant access again', async () => {
  const { device, volume } = await indexSource();
  device.revokeAccess(volume);
  device.queuePick(volume);
  await renderApp(device);

  await pressButton('Grant access again');

  expect(await findButton(/^Travel, .*Ready$/)).toBeVisible();
});

test('finds new files on pull to refresh', async () => {
  const { device, volume } = await indexSource();
  await renderApp(device);
  writeFiles(volume.directory, await buildImages(['b.jpg']));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await findButton(/^Travel, 2 files .*Ready$/)).toBeVisible();
});

test('pauses and resumes indexing', async () => {
  const device = createTestDevice();
  device.injectFault({ matches: matchMethod('hashFile'), effect: 'hang' });
  await renderAndAdd(device, { name: 'Travel' });
  await screen.findByRole('progressbar', { name: /^Step 3 of 3/ });

  await pressButton('Options for Travel');
  await pressButton('Pause indexing');
  await pressButton('Resume indexing');

  expect(await findButton(/^Travel, .*Ready$/)).toBeVisible();
});

test('empties the index of a source only after a confirmation', async () => {
  const { services, device, source, volume } = await indexSource();
  fs.rmSync(path.join(volume.directory, 'trip'), { recursive: true });
  await services.indexing.scanSource(source.id);
  await renderApp(device);

  await pressButton('It is really empty');
  await pressButton('Remove from index');

  expect(await findButton(/^Travel, 0 files .*Ready$/)).toBeVisible();
});

test('removes a source after a confirmation and leaves its files', async () => {
  const { device, volume } = await indexSource();
  await renderApp(device);

  await pressButton('Options for Travel');
  await pressButton('Remove source');
  await pressButton('Remove');

  expect(await screen.findByText('Add a folder to begin')).toBeVisible();
  expect(listFiles(volume.directory)).toEqual(['trip/a.jpg']);
});

test('has Try again on the card of an unavailable source', async () => {
  const { device, volume } = await indexSource();
  volume.isConnected = false;
  await renderApp(device);
  await findButton(/Unavailable$/);

  volume.isConnected = true;
  await pressButton('Try again');

  expect(await findButton(/Ready$/)).toBeVisible();
});

test('renames a source', async () => {
  await renderApp((await indexSource()).device);
  await pressButton('Options for Travel');
  await pressButton('Rename');

  fireEvent.changeText(await screen.findByLabelText('Name in Proofsheet'), 'Studio SSD');
  await pressButton('Rename');

  expect(await findButton(/^Studio SSD, 1 file/)).toBeVisible();
});

test('does not call a source empty after Clear index', async () => {
  const { device, services } = await indexSource();
  await services.maintenance.clearIndex();
  await renderApp(device);

  await pressButton(/^Travel, /);

  expect(await screen.findByText(/^Your photos are still in their folders/)).toBeOnTheScreen();
});

test('names the favorite slots that removing a source empties', async () => {
  const { device, services, source } = await indexSource();
  const target = { targetType: 'directory', sourceId: source.id, path: 'trip' };
  await services.favorites.assignSlot(4, target);
  await renderApp(device);

  await pressButton('Options for Travel');
  await pressButton('Remove source');

  expect(await screen.findByText(/Favorite slot 4 is emptied/)).toBeVisible();
});

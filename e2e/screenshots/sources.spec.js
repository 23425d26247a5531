import fs from 'node:fs';
import path from 'node:path';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_BACKUP_DIRECTORY, SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { test } from '../support/screenshots';
import { getSourceButton, openSource, pickVolume } from '../support/sources';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function buildUnreadableFiles() {
  const image = await buildImage({ width: 400, height: 400 });
  return {
    'Recovered/IMG_0412.JPG': '',
    'Recovered/IMG_0413.JPG': image.subarray(0, image.length / 2),
    'Downloads/A picture that was saved from a web page with a long name.jpg': '<html></html>',
  };
}

test('no sources', async ({ launchApp, capture }) => {
  await launchApp();
  await capture('sources-empty');
});

test('ready, indexing, unavailable and revoked', async ({ page, device, launchApp, capture }) => {
  const { services, addSource } = await launchServices(device);
  await addSource({ name: 'Travel', copyOf: SAMPLE_PHOTOS_DIRECTORY });
  const matches = matchMethod('hashFile');
  device.injectFault({ matches, effect: 'fail', code: 'NO_SPACE', skipCount: 28, repeatCount: 22 });
  const drive = await addSource({
    name: 'Studio SSD',
    kind: 'external',
    copyOf: SAMPLE_PHOTOS_DIRECTORY,
  });
  await services.indexing.pauseSource(drive.source.id);
  device.clearFaults();
  const share = await addSource({
    name: 'Family archive',
    kind: 'network',
    copyOf: SAMPLE_BACKUP_DIRECTORY,
  });
  const scans = await addSource({ name: 'Scans', files: await buildImages(['a.jpg']) });
  share.volume.isConnected = false;
  device.revokeAccess(scans.volume);
  device.injectFault({ matches, effect: 'hang', repeatCount: Infinity });

  await launchApp();
  await pressButton(page, 'Resume indexing');
  await page.getByRole('progressbar', { name: 'Step 2 of 3' }).waitFor();
  await capture('sources-list');
  await capture('sources-list-end', { scrollTo: getSourceButton(page, 'Family archive') });

  await pressButton(page, 'Options for Family archive');
  await capture('sources-menu');
  await pressButton(page, 'Remove source');
  await capture('sources-remove');
  await pressButton(page, 'Cancel');
  await openSource(page, 'Family archive');
  await page.getByText('This source is unavailable').waitFor();
  await capture('sources-notice');
});

test('paused, emptied, stopped and unreadable', async ({ page, device, launchApp, capture }) => {
  const { services, addSource } = await launchServices(device);
  await addSource({
    name: 'Old laptop, everything from before the move',
    copyOf: SAMPLE_BACKUP_DIRECTORY,
    files: await buildUnreadableFiles(),
  });
  const emptied = await addSource({
    name: 'SD card',
    kind: 'external',
    files: await buildImages(['a.jpg']),
  });
  fs.rmSync(path.join(emptied.volume.directory, 'a.jpg'));
  await services.indexing.scanSource(emptied.source.id);
  const fault = { matches: matchMethod('moveFile'), effect: 'fail', code: 'NO_SPACE' };
  device.injectFault({ ...fault, repeatCount: Infinity });
  const paused = await addSource({
    name: 'Weddings',
    files: await buildImages(['a.jpg', 'b.jpg']),
  });
  await services.indexing.pauseSource(paused.source.id);
  await addSource({ name: 'Film', files: await buildImages(['a.jpg']) });
  device.state.mediaLocationStatus = 'denied';

  await launchApp();
  await getSourceButton(page, 'Film').getByText('Error').waitFor();
  await capture('sources-problems');
  await capture('sources-problems-paused', { scrollTo: getSourceButton(page, 'Weddings') });
  await capture('sources-problems-location', {
    scrollTo: page.getByText('Photo locations are hidden'),
  });

  await pressButton(page, 'It is really empty');
  await capture('sources-confirm-empty');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Allow');
  await capture('sources-location');
  await pressButton(page, 'Not now');
  await pressButton(page, '3 items could not be read');
  await page.getByText('The file is empty.').waitFor();
  await capture('unreadable-files');
});

test('questions while adding', async ({ page, device, launchApp, capture }) => {
  const { addSource } = await launchServices(device);
  const { volume } = await addSource({ name: 'Backup', copyOf: SAMPLE_BACKUP_DIRECTORY });
  device.remountVolume(volume);
  await launchApp();

  await pressButton(page, /^Add$/);
  await capture('sources-add-menu');
  await pressButton(page, 'Close');
  await pickVolume(page, device, device.createVolume({ isCloudBacked: true }));
  await page.getByRole('dialog', { name: 'This folder is in the cloud' }).waitFor();
  await capture('sources-cloud');
  await pressButton(page, 'Cancel');
  await pickVolume(page, device, volume);
  await page.getByRole('dialog', { name: 'Is this' }).waitFor();
  await capture('sources-match');
  await pressButton(page, 'Yes, reconnect it');
  await pickVolume(page, device, volume, 'Copies');
  await page.getByRole('alert').waitFor();
  await capture('sources-already-included');
});

test('network shares', async ({ page, device, launchApp, capture }) => {
  device.injectFault({ matches: matchMethod('findServers'), effect: 'hang' });
  await launchApp();
  await pressButton(page, 'Find network shares');
  await capture('shares-searching');

  await pressButton(page, 'Cancel');
  await launchApp();
  await pressButton(page, 'Find network shares');
  await page.getByText('No shares found').waitFor();
  await capture('shares-none');

  device.state.isLocalNetworkAllowed = false;
  await pressButton(page, 'Search again');
  await page.getByText('No access to this network').waitFor();
  await capture('shares-denied');

  device.state.isLocalNetworkAllowed = true;
  device.state.servers = [
    { name: 'DiskStation', host: 'diskstation.local' },
    { name: 'Studio iMac', host: 'studio-imac.local' },
  ];
  await pressButton(page, 'Search again');
  await page.getByText('DiskStation', { exact: true }).waitFor();
  await capture('shares-found');

  await pressButton(page, 'DiskStation');
  await capture('shares-connect');
});

import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { getTile } from '../support/browser';
import { openInfoSheet, setRadius } from '../support/location';
import { test } from '../support/screenshots';
import { browseVolume } from '../support/viewer';

async function openLocationTab({ page, device, launchApp }, volumeOptions) {
  await (await launchServices(device)).addSource(volumeOptions);
  await launchApp();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('tab', { name: 'Location' }).click();
}

test('location tab', async ({ page, device, launchApp, capture }) => {
  await openLocationTab({ page, device, launchApp }, { copyOf: SAMPLE_PHOTOS_DIRECTORY });
  await page.getByText('Choose a photo').waitFor();
  await capture('location-chooser');

  await getTile(page, 'harbor-village-dusk.jpg').click();
  await setRadius(page, '20 km');
  await capture('location-coast');
  await setRadius(page, '50 km');
  await capture('location-wide');

  await page.getByRole('button', { name: 'Choose another photo' }).click();
  await getTile(page, 'green-lake.jpg').click();
  await setRadius(page, '1 km');
  await capture('location-inland');
  await setRadius(page, '50 km');
  await capture('location-borders');
});

test('no photo with a location', async ({ page, device, launchApp, capture }) => {
  await openLocationTab({ page, device, launchApp }, { files: await buildImages(['a.jpg']) });
  await page.getByText('No photos with a location').waitFor();
  await capture('location-empty');
});

test('locations that Android hides', async ({ page, device, launchApp, capture }) => {
  device.state.mediaLocationStatus = 'denied';
  await openLocationTab({ page, device, launchApp }, { files: await buildImages(['a.jpg']) });
  await page.getByRole('button', { name: 'Allow locations' }).waitFor();
  await capture('location-hidden');
});

test('info sheet', async ({ page, device, launchApp, capture }) => {
  await browseVolume({ page, device, launchApp }, { copyOf: SAMPLE_PHOTOS_DIRECTORY });
  await openInfoSheet(page, 'beach-from-above.jpg');
  await page.getByRole('button', { name: 'Find nearby' }).waitFor();
  await capture('viewer-info-sheet');
});

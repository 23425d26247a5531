import path from 'node:path';
import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { getTile } from './support/browser';
import { expect, test } from './support/fixtures';
import { openInfoSheet, setRadius } from './support/location';
import { openSource } from './support/sources';
import { browseVolume } from './support/viewer';

const COAST = { copyOf: path.join(SAMPLE_PHOTOS_DIRECTORY, 'Coast') };

async function findNearby({ page, device, launchApp }) {
  await browseVolume({ page, device, launchApp }, COAST);
  await openInfoSheet(page, 'harbor-village-dusk.jpg');
  await page.getByRole('button', { name: 'Find nearby' }).click();
}

test('acceptance 8: a photo taken 2 km away is listed at 5 km', async ({
  page,
  device,
  launchApp,
}) => {
  await findNearby({ page, device, launchApp });

  await setRadius(page, '5 km');

  await expect(getTile(page, 'beach-from-above.jpg')).toHaveText('2 km');
});

test('acceptance 8: a photo taken 2 km away is not listed at 1 km', async ({
  page,
  device,
  launchApp,
}) => {
  await findNearby({ page, device, launchApp });

  await setRadius(page, '1 km');

  await expect(page.getByRole('button', { name: 'Show 1 result' })).toBeVisible();
  await expect(getTile(page, 'beach-from-above.jpg')).toBeHidden();
});

test('shows nearby photos in the Browser with their distances', async ({
  page,
  device,
  launchApp,
}) => {
  await browseVolume({ page, device, launchApp }, COAST);
  await openInfoSheet(page, 'harbor-village-dusk.jpg');
  await page.getByRole('button', { name: 'Find nearby' }).click();

  await page.getByRole('button', { name: /^Show \d+ results$/ }).click();

  await page.getByRole('heading', { name: /^Within/ }).waitFor();
  await expect(getTile(page, 'beach-from-above.jpg')).toHaveText('2 km');
});

test('Find nearby says that an image has no location', async ({ page, device, launchApp }) => {
  await browseVolume({ page, device, launchApp }, { files: await buildImages(['a.jpg']) });
  await openInfoSheet(page, 'a.jpg');

  await page.getByRole('button', { name: 'Find nearby' }).click();

  await expect(page.getByText('This image has no location')).toBeVisible();
});

test("Find nearby shows the map once Android's permission is granted", async ({
  page,
  device,
  launchApp,
}) => {
  device.state.mediaLocationStatus = 'denied';
  const { services, addSource } = await launchServices(device);
  const { volume } = await addSource(COAST);
  // Without the permission, Android returns the files without their GPS data.
  await services.database.executeBatch([['UPDATE files SET lat = NULL, lon = NULL', []]]);
  await launchApp();
  await openSource(page, volume.name);
  await openInfoSheet(page, 'harbor-village-dusk.jpg');
  await page.getByRole('button', { name: 'Find nearby' }).click();

  await page.getByRole('button', { name: 'Allow locations' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(getTile(page, 'beach-from-above.jpg')).toHaveText('2 km');
});

test('Show in folder opens the directory of the photo', async ({ page, device, launchApp }) => {
  await browseVolume(
    { page, device, launchApp },
    { files: await buildImages(['a.jpg', 'Italy/b.jpg']) },
  );
  await openInfoSheet(page, 'b.jpg');

  await page.getByRole('button', { name: 'Show in folder' }).click();

  await expect(page.getByRole('heading', { name: 'Italy' })).toBeVisible();
});

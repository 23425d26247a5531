import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { expect, test } from './support/fixtures';
import { addSource, getSourceButton, openSource } from './support/sources';

test('acceptance 1: a fresh install asks for a folder', async ({ page, launchApp }) => {
  await launchApp();

  await expect(page.getByRole('heading', { name: 'Add a folder to begin' })).toBeVisible();
});

test('acceptance 2: a folder with 50 images reaches ready', async ({ page, device, launchApp }) => {
  await launchApp();

  await addSource(page, device, { name: 'Travel', copyOf: SAMPLE_PHOTOS_DIRECTORY });

  await expect(getSourceButton(page, 'Travel')).toContainText('50 files');
  const { services } = await launchServices(device);
  expect(services.sources.getSources()).toMatchObject([{ status: 'ready', indexedCount: 50 }]);
});

async function openDisconnectedShare({ page, device, launchApp }) {
  await launchApp();
  const files = await buildImages(['a.jpg', 'b.jpg']);
  const share = await addSource(page, device, { name: 'Archive', kind: 'network', files });
  share.isConnected = false;
  await openSource(page, 'Archive');
  await page.getByText('This source is unavailable').waitFor();
}

test('acceptance 12: a disconnected share still shows its thumbnails', async ({
  page,
  device,
  launchApp,
}) => {
  await openDisconnectedShare({ page, device, launchApp });

  const thumbnail = page.getByRole('button', { name: 'a.jpg' }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 96);
});

test('acceptance 12: a disconnected share is marked unavailable', async ({
  page,
  device,
  launchApp,
}) => {
  await openDisconnectedShare({ page, device, launchApp });

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getSourceButton(page, 'Archive')).toContainText('Unavailable');
});

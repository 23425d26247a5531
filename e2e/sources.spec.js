import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { expect, test } from './support/fixtures';
import { addSource, getSourceButton } from './support/sources';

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

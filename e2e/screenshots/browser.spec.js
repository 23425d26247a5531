import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { selectFiles } from '../support/browser';
import { expect, test } from '../support/screenshots';
import { openSource } from '../support/sources';

test('grid', async ({ page, device, launchApp, capture }) => {
  await (await launchServices(device)).addSource({ copyOf: SAMPLE_PHOTOS_DIRECTORY });
  await launchApp();
  await openSource(page, 'Photos');
  const tiles = page.getByRole('button', { name: /\.jpg$/ });
  await expect(tiles.first()).toBeVisible();
  await capture('browser-grid', { isMain: true });
  const names = await tiles.evaluateAll((elements) => elements.map((tile) => tile.ariaLabel));
  await selectFiles(page, names.slice(1, 4));
  await capture('browser-selection');
});

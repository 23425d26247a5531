import { getTile } from '../support/browser';
import { test } from '../support/screenshots';
import {
  addFilter,
  addSamplePhotos,
  getButton,
  openTab,
  pickDate,
  searchText,
} from '../support/search';

async function closeResults(page) {
  const backButton = page.getByLabel('Back', { exact: true });
  await backButton.click();
  await backButton.waitFor({ state: 'detached' });
}

test('search without sources', async ({ page, launchApp, capture }) => {
  await launchApp();
  await openTab(page, 'Search');
  await capture('search-no-sources');
});

test('text search', async ({ page, device, launchApp, capture }) => {
  await addSamplePhotos(device);
  await launchApp();
  await openTab(page, 'Search');
  await page.getByRole('heading', { name: 'Years' }).waitFor();
  await capture('search-text-ai-off');
  await page.getByRole('button', { name: /^People and keywords: All/ }).click();
  await capture('search-all-keywords');
  await page.getByRole('dialog').getByLabel('Close').click();
  await page.getByRole('textbox', { name: 'Search text' }).fill('co');
  await page.getByRole('button', { name: /^Coast, .*Photos/ }).waitFor();
  await capture('search-suggestions');
  await searchText(page, 'orange leaves autumn');
  await page
    .getByRole('button', { name: /^Search without/ })
    .first()
    .waitFor();
  await capture('search-results-terms');
  await closeResults(page);
  await searchText(page, 'mountains sunset grandmother birthday');
  await page.getByRole('heading', { name: /^Without/ }).waitFor();
  await capture('search-results-long-terms');
  await closeResults(page);
  await page.getByRole('textbox', { name: 'Search text' }).fill('a long prompt '.repeat(15));
  await capture('search-text-too-long');
  await searchText(page, 'zebra');
  await page.getByText('Nothing found').waitFor();
  await capture('search-text-nothing-found');
  await capture('search-recent', { scrollTo: page.getByRole('heading', { name: /^Recent/ }) });

  device.injectFault({
    matches: (call) => call.methodName === 'embedImage',
    skipCount: 37,
    effect: 'fail',
  });
  await getButton(page, 'Turn on AI search').click();
  await capture('search-consent');
  await getButton(page, 'Turn on').click();
  await getButton(page, 'Continue now').waitFor();
  await searchText(page, 'mountain lake');
  await getTile(page, 'green-lake.jpg').waitFor();
  await capture('search-results-partial');
  await closeResults(page);
  await capture('search-text-preparing');
  await openTab(page, 'Settings');
  await capture('search-setting-interrupted');
  await getButton(page, 'Continue now').click();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });

  await openTab(page, 'Search');
  device.state.embeddingMode = 'networkError';
  await searchText(page, 'dog on a beach');
  await page.getByText('AI search needs a connection').waitFor();
  await capture('search-text-offline');
  device.state.embeddingMode = 'delay';
  await getButton(page, 'Search').click();
  await capture('search-text-busy');
});

test('image search', async ({ page, device, launchApp, capture }) => {
  device.queuePick(await addSamplePhotos(device, { aiEnabled: true }), 'Coast/sea-cliffs.jpg');
  device.state.embeddingMode = 'networkError';
  await launchApp();
  await openTab(page, 'Search');
  await openTab(page, 'Image');
  await capture('search-image-empty');
  await getButton(page, 'Paste').click();
  await page.getByText('The clipboard holds no image').waitFor();
  await capture('search-image-error');
  await getButton(page, 'Pick a file').click();
  await page.getByText('sea-cliffs.jpg').waitFor();
  await capture('search-image-reference');
  await getButton(page, 'Search').click();
  await page.getByText('AI search needs a connection').waitFor();
  await capture('search-image-offline');
});

test('metadata search', async ({ page, device, launchApp, capture }) => {
  await addSamplePhotos(device);
  await launchApp();
  await openTab(page, 'Search');
  await openTab(page, 'Metadata');
  await capture('search-metadata-empty');
  await getButton(page, 'Add filter').click();
  await capture('search-metadata-fields');
  await page.getByRole('dialog').getByLabel('Close').click();
  await page
    .getByRole('button', { name: /fujifilm/i })
    .first()
    .click();
  await page.getByRole('switch', { name: 'Camera: is not' }).click();
  await addFilter(page, 'ISO');
  await page.getByLabel('ISO from').fill('100');
  await page.getByLabel('ISO to').fill('80');
  await capture('search-metadata-invalid');
  await page.getByLabel('ISO from').fill('70');
  await page.getByLabel('ISO to').fill('71');
  await page.getByText('Nothing found').waitFor();
  await capture('search-metadata-nothing-found', { scrollTo: page.getByText('Nothing found') });
  await page.getByLabel('ISO from').fill('100');
  await page.getByLabel('ISO to').fill('800');
  await addFilter(page, 'Date range');
  await pickDate(page, 'Date from', '2015-06-01');
  await pickDate(page, 'Date to', '2026-09-30');
  await addFilter(page, 'IPTC keyword');
  await page.getByRole('radio', { name: 'Or' }).last().click();
  await page
    .getByRole('button', { name: /, \d+ files$/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Show \d+ results/ }).waitFor();
  await capture('search-metadata', { scrollTo: page.getByRole('button', { name: /^Date from/ }) });
  await openTab(page, 'Text');
  await capture('search-text-filtered', {
    scrollTo: page.getByRole('heading', { name: 'Colors' }),
  });
  await getButton(page, 'Search in: All sources').click();
  await capture('search-scope');
  await page.getByRole('radio', { name: 'Photos' }).click();
  await getButton(page, 'Orange').click();
  await page
    .getByRole('heading', { name: /matches$/ })
    .first()
    .waitFor();
  await capture('search-results-filtered');
  await getButton(page, 'Search').click();
  await capture('search-pushed');
});

test.describe('without an endpoint', () => {
  test.use({ deviceOptions: { hasEndpoint: false } });

  test('setting', async ({ page, launchApp, capture }) => {
    await launchApp();
    await openTab(page, 'Settings');
    await capture('search-setting-no-endpoint');
  });
});

import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_BACKUP_DIRECTORY, SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { addLargeSource } from '../../benchmarks/data/addLargeSource';
import { chooseSort, getTiles, selectFiles } from '../support/browser';
import { expect, test } from '../support/screenshots';
import { openSource } from '../support/sources';
import { getCenter, pressFingers } from '../support/touch';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

function failQuery(device, sqlText, fault) {
  const matches = ({ parameters }) => String(parameters[0]).includes(sqlText);
  device.injectFault({ matches, ...fault });
}

async function openSamples({ page, device, launchApp }) {
  const { addSource } = await launchServices(device);
  await addSource({ name: 'Travel', copyOf: SAMPLE_PHOTOS_DIRECTORY });
  await launchApp();
  await openSource(page, 'Travel');
  await expect(getTiles(page).first()).toBeVisible();
}

test('grid and selection', async ({ page, device, launchApp, capture }) => {
  await openSamples({ page, device, launchApp });
  await capture('browser-grid');

  const names = await getTiles(page).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
  await selectFiles(page, [names[1], names[2], names[5], names[10]]);
  await capture('browser-selection');

  await getButton(page, 'More').click();
  await capture('browser-selection-more');

  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel selection').click();
  await selectFiles(page, [names[0]]);
  await getButton(page, 'More').click();
  await getButton(page, 'Find similar').click();
  await expect(page.getByText(/best match first$/)).toBeVisible();
  await capture('browser-results');

  await page
    .getByRole('button', { name: /\.jpg$/ })
    .nth(2)
    .click();
  await getButton(page, 'Info').click();
  await getButton(page, 'Show in folder').click();
  await expect(getButton(page, 'Folders')).toBeVisible();
  await capture('browser-revealed-file');
});

test('sorts', async ({ page, device, launchApp, capture }) => {
  await openSamples({ page, device, launchApp });
  await getButton(page, 'Sort').click();
  await capture('browser-sort-sheet');

  await getButton(page, 'Camera, lens, ISO, keyword, tag').click();
  await page.getByRole('radio', { name: 'Camera' }).click();
  await capture('browser-by-camera');

  await chooseSort(page, 'Color strip');
  await expect(page.getByText('50 files · color strip')).toBeVisible();
  await capture('browser-color-strip');

  await chooseSort(page, 'Color map');
  await expect(page.getByText('50 files · color map')).toBeVisible();
  await capture('browser-color-map');

  failQuery(device, 'AS fingerprint', { effect: 'hang' });
  await chooseSort(page, 'Similarity map');
  await capture('browser-arranging');

  failQuery(device, 'WITH ordered', { effect: 'fail', code: 'DATABASE_ERROR' });
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('browser-error');
});

test('a large source', async ({ page, device, launchApp, capture }) => {
  await addLargeSource({ device, fileCount: 5000 });
  await launchApp();
  await openSource(page, 'Archive');
  await getButton(page, 'Folders').click();
  await capture('browser-directories');

  await page.getByRole('button', { name: /^2021, / }).click();
  await getButton(page, 'Folders').click();
  await page.getByRole('textbox').fill('hol');
  await capture('browser-directory-search');

  await page.getByRole('textbox').fill('zzz');
  await capture('browser-directory-no-match');

  await getButton(page, 'Clear text').click();
  await page.getByRole('switch').click();
  await capture('browser-directory-only');

  await getButton(page, 'Folder actions for 2021').click();
  await capture('browser-directory-menu');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getTiles(page).first().hover({ trial: true });
  await page.getByTestId('thumbnail-grid').evaluate((grid) => grid.scrollBy(0, 50));
  const handle = page.getByRole('slider', { name: 'Fast scroller' });
  await handle.hover({ trial: true });
  const fingers = await pressFingers(page, [await getCenter(handle)]);
  await fingers.moveTo([{ x: 380, y: 380 }]);
  await capture('browser-fast-scroller');
  await fingers.release();
});

test('other scopes and states', async ({ page, device, launchApp, capture }) => {
  const { services, addSource } = await launchServices(device);
  const { volume } = await addSource({
    name: 'Backup',
    kind: 'network',
    copyOf: SAMPLE_BACKUP_DIRECTORY,
  });
  await addSource({ name: 'Inbox' });
  const { source } = await addSource({ name: 'Scans' });
  await insertFiles(services.database, source.id, [{ path: 'undated.jpg' }]);
  await launchApp();
  await openSource(page, 'All sources');
  await capture('browser-all-sources');

  await getButton(page, 'Inbox').click();
  await expect(getButton(page, 'Scan for changes')).toBeVisible();
  await capture('browser-empty');

  volume.isConnected = false;
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Scan for changes')).toBeHidden();
  await getButton(page, 'Backup').click();
  await expect(page.getByText('This source is unavailable')).toBeVisible();
  await capture('browser-unavailable');
});

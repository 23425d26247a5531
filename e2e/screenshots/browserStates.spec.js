import fs from 'node:fs';
import path from 'node:path';
import { buildImages } from '@dev/testing/buildImage';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { writeFiles } from '@dev/testing/temporaryDirectory';
import { DATE_SORT } from '@/services/browsing/sorts';
import { openCleanupTool } from '../support/backup';
import { chooseSort, getTiles, selectFiles } from '../support/browser';
import { expect, test } from '../support/screenshots';
import { openSource } from '../support/sources';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function deleteAllFiles(page) {
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Move to trash').click();
}

test('loading', async ({ page, device, launchApp, capture }) => {
  await (await launchServices(device)).addSource({ name: 'Inbox' });
  await launchApp();
  device.injectFault({
    matches: ({ parameters }) => String(parameters[0]).startsWith('WITH ordered'),
    effect: 'hang',
  });
  await openSource(page, 'Inbox');
  await page.getByRole('progressbar').waitFor();
  await capture('browser-loading');

  await getButton(page, 'Back').click();
  await openSource(page, 'Inbox');
  await getButton(page, 'Scan for changes').hover({ trial: true });
  device.injectFault({
    matches: ({ methodName }) => methodName === 'listDirectory',
    effect: 'hang',
  });
  await getButton(page, 'Scan for changes').click();
  await page.getByRole('progressbar', { name: 'Looking for photos' }).waitFor();
  await capture('browser-looking-for-photos');
});

test('an empty directory that is removed', async ({ page, device, launchApp, capture }) => {
  const { services, addSource } = await launchServices(device);
  const { source, volume } = await addSource({ name: 'Travel' });
  fs.mkdirSync(path.join(volume.directory, 'Alps'));
  await services.indexing.scanSource(source.id);
  await launchApp();
  await openSource(page, 'Travel');
  await getButton(page, 'Alps').click();
  await getButton(page, 'Folder actions for Alps').hover({ trial: true });

  fs.rmdirSync(path.join(volume.directory, 'Alps'));
  await getButton(page, 'Scan for changes').click();
  await page.getByText('This folder is gone').waitFor();
  await capture('browser-empty-missing');
});

test('an empty source that is unavailable', async ({ page, device, launchApp, capture }) => {
  const { addSource } = await launchServices(device);
  const { volume } = await addSource({ name: 'Backup', kind: 'network' });
  await launchApp();
  volume.isConnected = false;
  await openSource(page, 'Backup');
  await page.getByText('Nothing to show yet').waitFor();
  await capture('browser-empty-unavailable');
});

test('results that lose their files', async ({ page, device, launchApp, capture }) => {
  const files = await buildImages(['a.jpg', 'b.jpg']);
  await (await launchServices(device)).addSource({ name: 'Travel', files });
  await launchApp();
  await openSource(page, 'Travel');
  await selectFiles(page, ['a.jpg']);
  await getButton(page, 'More').click();
  await getButton(page, 'Find similar').click();
  await page.getByText(/best match/).waitFor();
  await getButton(page, 'Sort').click();
  await page.getByRole('radio', { checked: true }).first().waitFor();
  await capture('browser-sort-sheet-ranked');
  await getButton(page, 'Close').click();

  await deleteAllFiles(page);
  await page.getByText('Nothing found').waitFor();
  await capture('browser-empty-results');
});

test('a tag that loses its files', async ({ page, device, launchApp, capture }) => {
  const { services, addSource } = await launchServices(device);
  await addSource({ name: 'Travel', files: await buildImages(['a.jpg']) });
  const rowIds = await services.browsing.getSortedRowIds({ type: 'all' }, DATE_SORT);
  await services.tags.addTag(rowIds, 'summer');
  await launchApp();
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await getButton(page, 'Tags').click();
  await page.getByRole('button', { name: /^summer/ }).click();
  await getButton(page, 'a.jpg').hover({ trial: true });

  await deleteAllFiles(page);
  await page.getByText('No photos with this tag').waitFor();
  await capture('browser-empty-tag');
});

test('a list from Storage that loses its files', async ({ page, device, launchApp, capture }) => {
  const { addSource } = await launchServices(device);
  await addSource({ name: 'Travel', files: await buildImages(['a.jpg']) });
  await launchApp();
  await openCleanupTool(page, 'Storage');
  await page.getByRole('button', { name: /^Photos, / }).click();
  await getButton(page, 'Sort').hover({ trial: true });

  await deleteAllFiles(page);
  await page.getByText('Nothing left here').waitFor();
  await capture('browser-empty-rows');
});

test('a source whose index was cleared', async ({ page, device, launchApp, capture }) => {
  const { services, addSource } = await launchServices(device);
  await addSource({ name: 'Travel', files: await buildImages(['a.jpg']) });
  await services.maintenance.clearIndex();
  await launchApp();
  await openSource(page, 'Travel');
  await page.getByText(/^Your photos are still in their folders/).waitFor();
  await capture('browser-empty-unindexed');
});

test('a layout that lacks new files', async ({ page, device, launchApp, capture }) => {
  const { addSource } = await launchServices(device);
  const { volume } = await addSource({ name: 'Travel', copyOf: SAMPLE_PHOTOS_DIRECTORY });
  await launchApp();
  await openSource(page, 'Travel');

  for (const layoutName of ['strip', 'map']) {
    await chooseSort(page, `Color ${layoutName}`);
    await page.getByText(`files · color ${layoutName}`).waitFor();
    await expect(getTiles(page).first()).toBeVisible();
    writeFiles(volume.directory, await buildImages([`${layoutName}.jpg`]));
    await getButton(page, 'Folder actions for Travel').click();
    await getButton(page, 'Scan for changes').click();
    await getButton(page, 'Arrange new photos').waitFor();
    await capture(`browser-rearrange-${layoutName}`);
  }
});

test('300 subdirectories', async ({ page, device, launchApp, capture }) => {
  const { services, addSource } = await launchServices(device);
  const { source } = await addSource({ name: 'Archive' });
  const files = Array.from({ length: 300 }, (_, index) => ({ path: `Roll ${index + 1}/a.jpg` }));
  await insertFiles(services.database, source.id, files);
  await launchApp();
  await openSource(page, 'Archive');
  await getButton(page, 'Folders').click();
  await expect(getButton(page, 'Roll 10, 1 file')).toBeInViewport();
  await page.mouse.move(200, 600);

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getButton(page, 'Roll 300, 1 file')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [100], timeout: 60_000 });
  await capture('browser-directories-end');
});

import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { chooseSort, getTile, selectFiles } from '../support/browser';
import { expect, test } from '../support/screenshots';
import { openSource } from '../support/sources';

const PHOTO_COUNT = 24;
const RATINGS = [5, 0, 3, -1, 4, 0];

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

function buildShot(samplePath, index) {
  const day = index < 8 ? 2 : 1 + (index % 2) * 20;
  const dateTime = `2024:06:${String(day).padStart(2, '0')} 10:${59 - index}:00`;
  const image = sharp(samplePath).withExif({ IFD2: { DateTimeOriginal: dateTime } });
  return (index % 5 === 2 ? image.resize(400, 600) : image).jpeg().toBuffer();
}

/** A shoot with pairs and portraits, a long name and a white screenshot. */
async function buildShoot() {
  const samplePaths = fs
    .readdirSync(SAMPLE_PHOTOS_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.jpg'))
    .sort();
  const white = { width: 390, height: 844, channels: 3, background: 'white' };
  const files = {
    'Screenshot 2024-06-21 at 10.50.00.png': await sharp({ create: white }).png().toBuffer(),
  };
  for (const [index, samplePath] of samplePaths.slice(0, PHOTO_COUNT).entries()) {
    const stem = index === 11 ? 'Harbor at dawn, second attempt' : `DSC_0${101 + index}`;
    files[`${stem}.jpg`] = await buildShot(path.join(SAMPLE_PHOTOS_DIRECTORY, samplePath), index);
    if (index % 3 !== 1) {
      files[`${stem}.nef`] = await buildRaw('nef');
    }
  }
  return { ...files, 'DSC_0114.mov': buildVideo() };
}

test('a shoot', async ({ page, device, launchApp, capture }) => {
  const { services, addSource } = await launchServices(device);
  await addSource({ name: 'Harbor', files: await buildShoot() });
  const byName = { key: 'name', direction: 'ascending' };
  const rowIds = await services.browsing.getSortedRowIds({ type: 'all' }, byName);
  for (const [index, rowId] of rowIds.slice(0, -1).entries()) {
    await services.ratings.setRating([rowId], RATINGS[(index >> 1) % RATINGS.length]);
  }
  await launchApp();
  await openSource(page, 'Harbor');
  await expect(page.getByRole('radio', { name: 'All' })).toBeVisible();
  await capture('browser-shoot');

  await getButton(page, 'Show proof sheet').click();
  await capture('browser-proof-sheet');

  await selectFiles(page, ['DSC_0110.jpg', 'DSC_0114.jpg']);
  await capture('browser-proof-sheet-selection');

  await getButton(page, 'More').click();
  await capture('browser-selection-of-two');

  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel selection').click();
  await getButton(page, 'Show squares').click();
  await page.getByRole('radio', { name: /^1 star or more/ }).click();
  await chooseSort(page, 'Size');
  await capture('browser-starred-by-size');

  await page.getByRole('radio', { name: 'All' }).click();
  await chooseSort(page, /^Rating/);
  await capture('browser-by-rating');

  await chooseSort(page, 'Color strip');
  await expect(getTile(page, 'DSC_0110.jpg')).toBeAttached();
  await getButton(page, 'Sort').click();
  await capture('browser-sort-sheet-strip');
});

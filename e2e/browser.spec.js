import { buildImages } from '@dev/testing/buildImage';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { writeFiles } from '@dev/testing/temporaryDirectory';
import { getTile, getTiles, waitForStableTile } from './support/browser';
import { expect, test } from './support/fixtures';
import { openSource } from './support/sources';
import { getCenter, longPress, pinch, pressFingers, swipe } from './support/touch';

const MONTH_FILE_COUNT = 40;

/** 2,000 rows, from 0.jpg in December 2025 to 1999.jpg in November 2021. */
const LONG_LIST = Array.from({ length: 2000 }, (_, index) => {
  const monthStart = Date.UTC(2025, 11 - Math.floor(index / MONTH_FILE_COUNT), 20);
  const takenAt = new Date(monthStart - index * 1000).toISOString().slice(0, 19);
  return { path: `${index}.jpg`, takenAt, sizeBytes: 1_000_000 };
});

async function openLongList({ page, device, launchApp }) {
  const { services, addSource } = await launchServices(device);
  const { source } = await addSource({ name: 'Archive' });
  await insertFiles(services.database, source.id, LONG_LIST);
  await launchApp();
  await openSource(page, 'Archive');
  await waitForStableTile(page, '0.jpg');
  // The first page alone is less than 10,000 high.
  await expect
    .poll(() => page.getByTestId('thumbnail-grid').evaluate((grid) => grid.scrollHeight))
    .toBeGreaterThan(50_000);
}

async function openSubdirectory({ page, device, launchApp }) {
  const files = await buildImages(['Alps/Day 2/a.jpg', 'b.jpg']);
  await (await launchServices(device)).addSource({ name: 'Travel', files });
  await launchApp();
  await openSource(page, 'Travel');
  await page.getByRole('button', { name: 'Alps' }).click();
}

/** Holds a tile until the drag has taken the touch from the scroll view. */
async function startDrag(page, name) {
  const fingers = await pressFingers(page, [await getCenter(getTile(page, name))]);
  await expect(page.getByTestId('thumbnail-grid')).toHaveCSS('overflow-y', 'hidden');
  return fingers;
}

const getHeading = (page, name) => page.getByRole('heading', { name });

test('a drag after a long press selects every file up to the finger', async ({
  page,
  device,
  launchApp,
}) => {
  await openLongList({ page, device, launchApp });

  const fingers = await startDrag(page, '1.jpg');
  await fingers.moveTo([await getCenter(getTile(page, '9.jpg'))]);
  await fingers.release();

  await expect(getHeading(page, '9 selected')).toBeVisible();
  await expect(page.getByText('9 MB')).toBeVisible();
});

test('a drag to the bottom edge scrolls and goes on selecting', async ({
  page,
  device,
  launchApp,
}) => {
  await openLongList({ page, device, launchApp });

  const fingers = await startDrag(page, '1.jpg');
  await fingers.moveTo([{ x: 200, y: 775 }]);

  await expect(getHeading(page, /^\d{3} selected$/)).toBeVisible();
  await fingers.release();
});

test('a swipe scrolls and selects nothing', async ({ page, device, launchApp }) => {
  await openLongList({ page, device, launchApp });

  await swipe(page, { x: 100, y: 700 }, { x: 100, y: 150 });

  await expect(getTile(page, '0.jpg')).not.toBeInViewport();
  await expect(getHeading(page, 'Archive')).toBeVisible();
});

test('a pinch changes the column count and keeps the pinched tile in place', async ({
  page,
  device,
  launchApp,
}) => {
  await openLongList({ page, device, launchApp });
  const tile = getTile(page, '17.jpg');
  const center = await getCenter(tile);

  await pinch(page, center, 60, 200);

  await expect.poll(async () => (await tile.boundingBox()).width).toBeCloseTo(194, 0);
  await expect.poll(async () => Math.abs((await getCenter(tile)).y - center.y)).toBeLessThan(20);
});

test('a pinch to small tiles groups the dates by year', async ({ page, device, launchApp }) => {
  await openLongList({ page, device, launchApp });

  await pinch(page, await getCenter(getTile(page, '5.jpg')), 200, 100);

  await expect(page.getByRole('heading', { name: '2025', exact: true })).toBeAttached();
});

test('the floating buttons leave while the grid scrolls down', async ({
  page,
  device,
  launchApp,
}) => {
  await openLongList({ page, device, launchApp });

  await page.getByTestId('thumbnail-grid').evaluate((grid) => {
    setInterval(() => grid.scrollBy(0, 10), 16);
  });

  await expect(page.getByRole('button', { name: 'Sort', exact: true })).not.toBeInViewport();
});

async function dragScrollerToEnd({ page, device, launchApp }) {
  await openLongList({ page, device, launchApp });
  await page.getByTestId('thumbnail-grid').evaluate((grid) => grid.scrollBy(0, 50));
  const handle = page.getByRole('slider', { name: 'Fast scroller' });
  await handle.hover({ trial: true });

  const fingers = await pressFingers(page, [await getCenter(handle)]);
  await fingers.moveTo([{ x: 380, y: 830 }]);
  await page.getByTestId('scroller-label').getByText('Nov 2021').waitFor();
  return fingers;
}

test('the fast scroller names the month that it reaches', async ({ page, device, launchApp }) => {
  await dragScrollerToEnd({ page, device, launchApp });

  await expect(page.getByTestId('scroller-label')).toHaveText('Nov 2021');
});

test('the fast scroller reaches the end with few tiles mounted', async ({
  page,
  device,
  launchApp,
}) => {
  const fingers = await dragScrollerToEnd({ page, device, launchApp });

  await fingers.release();

  await expect(getTile(page, '1999.jpg')).toBeInViewport();
  expect(await getTiles(page).count()).toBeLessThanOrEqual(300);
});

test('Show in folder scrolls to a file beyond the first page', async ({
  page,
  device,
  launchApp,
}) => {
  await openLongList({ page, device, launchApp });
  await page.getByTestId('thumbnail-grid').evaluate((grid) => grid.scrollBy(0, grid.scrollHeight));
  await getTile(page, '1990.jpg').click();

  await page.getByRole('button', { name: 'Info' }).click();
  await page.getByRole('button', { name: 'Show in folder' }).click();

  await expect(page.getByTestId('thumbnail-grid')).toHaveCount(2);
  await expect(getTile(page.getByTestId('thumbnail-grid').last(), '1990.jpg')).toBeInViewport();
});

test('follows its directory when that is renamed', async ({ page, device, launchApp }) => {
  await openSubdirectory({ page, device, launchApp });

  await page.getByRole('button', { name: 'Folder actions for Alps' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox').fill('Dolomites');
  await page.getByRole('button', { name: 'Rename' }).click();

  await expect(getHeading(page, 'Dolomites')).toBeVisible();
  await expect(getTile(page, 'a.jpg')).toBeVisible();
});

test('the grid stays still while a scan adds files above it', async ({
  page,
  device,
  launchApp,
}) => {
  const buildNames = (prefix, length) =>
    Array.from({ length }, (_, index) => `${prefix}${index}.jpg`);
  const { services, addSource } = await launchServices(device);
  const { volume } = await addSource({ files: await buildImages(buildNames('old', 48)) });
  await services.settings.updateSettings({ sort: { key: 'name', direction: 'ascending' } });
  await launchApp();
  await openSource(page, 'Photos');
  await waitForStableTile(page, 'old0.jpg');
  await page.getByTestId('thumbnail-grid').evaluate((grid) => grid.scrollBy(0, 300));
  const box = await getTile(page, 'old20.jpg').boundingBox();
  writeFiles(volume.directory, await buildImages(buildNames('new', 8), { firstSeed: 100 }));

  await page.getByRole('button', { name: 'Folder actions for Photos' }).click();
  await page.getByRole('button', { name: 'Scan for changes' }).click();

  await expect(page.getByText('56 files · name, A to Z')).toBeVisible();
  await expect.poll(() => getTile(page, 'old20.jpg').boundingBox()).toEqual(box);
});

test('a long press on a directory chip opens its menu', async ({ page, device, launchApp }) => {
  await openSubdirectory({ page, device, launchApp });

  const menu = page.getByRole('dialog', { name: 'Day 2' });
  await longPress(page, page.getByRole('button', { name: 'Day 2' }), menu);

  await expect(menu.getByRole('button', { name: 'Rename' })).toBeVisible();
});

test('the breadcrumb returns to the source', async ({ page, device, launchApp }) => {
  await openSubdirectory({ page, device, launchApp });
  await page.getByRole('button', { name: 'Day 2' }).click();
  await getHeading(page, 'Day 2').waitFor();

  await page.getByRole('button', { name: 'Folders' }).click();
  await page.getByRole('button', { name: 'Travel' }).click();

  await expect(getTile(page, 'b.jpg')).toBeVisible();
});

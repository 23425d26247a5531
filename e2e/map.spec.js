import tinycolor from 'tinycolor2';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { getAdjacentPairs } from '@dev/testing/measureNeighbors';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { chooseSort, getTile, selectFiles } from './support/browser';
import { expect, test } from './support/fixtures';
import { getMapTiles, openColorMap, showWholeMap } from './support/map';
import { addSource, openSource } from './support/sources';
import { getCenter, pinch, pressFingers } from './support/touch';
import { doubleTap, getViewerPhoto } from './support/viewer';

const SAMPLE_VOLUME = { copyOf: SAMPLE_PHOTOS_DIRECTORY };

const countDistinct = (values) => new Set(values.map(Math.round)).size;

function findNearestTile(tiles, point) {
  const getDistance = ({ x, y }) => Math.hypot(x - point.x, y - point.y);
  return [...tiles].sort((left, right) => getDistance(left) - getDistance(right))[0];
}

test('acceptance 9: sorting by color in 2D shows a square grid with similar hues adjacent', async ({
  page,
  device,
  launchApp,
}) => {
  // Four families of nine hues. Consecutive names belong to different families.
  const hues = Array.from({ length: 36 }, (_, index) => 90 * (index % 4) + 3 * (index >> 2));
  const files = {};
  for (const [index, hue] of hues.entries()) {
    files[`${index}.jpg`] = await buildImage({
      color: tinycolor({ h: hue, s: 0.8, v: 0.9 }).toHexString(),
    });
  }
  await launchApp();
  await addSource(page, device, { files });
  await openSource(page, 'Photos');

  await chooseSort(page, 'Color map');

  const map = page.getByTestId('map');
  await map.getByRole('button').first().waitFor();
  await showWholeMap(page, map);
  await expect(map.getByRole('button')).toHaveCount(36);
  const tiles = (await getMapTiles(map)).sort(
    (left, right) => Math.round(left.y - right.y) || left.x - right.x,
  );
  expect(countDistinct(tiles.map((tile) => tile.x))).toBe(6);
  expect(countDistinct(tiles.map((tile) => tile.y))).toBe(6);
  const pairs = getAdjacentPairs(
    tiles.map((tile) => hues[parseInt(tile.name, 10)]),
    6,
  );
  const similarPairs = pairs.filter(([left, right]) => Math.abs(left - right) < 30);
  // At best 80% of the pairs lie within a family; a random order gives 23%.
  expect(similarPairs.length / pairs.length).toBeGreaterThanOrEqual(0.7);
});

test('a pinch zooms about the fingers and shows the overview', async ({
  page,
  device,
  launchApp,
}) => {
  const map = await openColorMap({ page, device, launchApp }, SAMPLE_VOLUME);
  await showWholeMap(page, map);
  const tile = findNearestTile(await getMapTiles(map), await getCenter(map));

  await pinch(page, { x: tile.x, y: tile.y }, 40, 240);

  await expect(page.getByTestId('map-overview')).toBeVisible();
  await expect
    .poll(async () => findNearestTile(await getMapTiles(map), tile))
    .toMatchObject({ name: tile.name });
  expect((await getTile(page, tile.name).boundingBox()).width).toBeGreaterThan(2 * tile.width);
});

test('a double tap zooms in without opening the photo', async ({ page, device, launchApp }) => {
  const map = await openColorMap({ page, device, launchApp }, SAMPLE_VOLUME);
  await showWholeMap(page, map);
  const tile = findNearestTile(await getMapTiles(map), await getCenter(map));

  await doubleTap(page, { x: tile.x, y: tile.y });

  await expect
    .poll(async () => findNearestTile(await getMapTiles(map), tile).width)
    .toBeGreaterThan(2.9 * tile.width);
  await expect(getViewerPhoto(page, tile.name)).toBeHidden();
});

test('a tap opens the photo', async ({ page, device, launchApp }) => {
  const map = await openColorMap({ page, device, launchApp }, SAMPLE_VOLUME);
  const tile = findNearestTile(await getMapTiles(map), await getCenter(map));

  await getTile(page, tile.name).tap();

  await expect(getViewerPhoto(page, tile.name)).toBeVisible();
});

test('a long press starts a selection and moves no tile', async ({ page, device, launchApp }) => {
  const map = await openColorMap({ page, device, launchApp }, SAMPLE_VOLUME);
  await showWholeMap(page, map);
  const [first, second, third] = await getMapTiles(map);

  await selectFiles(page, [first.name, second.name]);

  await expect(map.getByRole('checkbox', { checked: true })).toHaveCount(2);
  expect(await getCenter(getTile(page, third.name))).toEqual({
    x: expect.closeTo(third.x, 0),
    y: expect.closeTo(third.y, 0),
  });
});

test('a large map never mounts more than 300 images', async ({ page, device, launchApp }) => {
  const names = Array.from({ length: 400 }, (_, index) => `${index}.jpg`);
  const map = await openColorMap({ page, device, launchApp }, { files: await buildImages(names) });
  await showWholeMap(page, map);
  const imageCounts = await map.evaluateHandle((element) => {
    const counts = [];
    const recordCount = () => counts.push(element.querySelectorAll('img').length);
    new MutationObserver(recordCount).observe(element, { childList: true, subtree: true });
    return counts;
  });
  const { x, y } = await getCenter(map);
  const spreadFingers = (distance) => [-1, 1].map((side) => ({ x: x + side * distance, y }));

  const fingers = await pressFingers(page, spreadFingers(20));
  for (const distance of [30, 45, 55, 70, 120, 55, 20]) {
    await fingers.moveTo(spreadFingers(distance));
  }
  await fingers.release();

  const maxImageCount = Math.max(...(await imageCounts.jsonValue()));
  expect(maxImageCount).toBeGreaterThan(150);
  expect(maxImageCount).toBeLessThanOrEqual(300);
});

import tinycolor from 'tinycolor2';
import { buildImage } from '@dev/testing/buildImage';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { selectFiles } from '../support/browser';
import { getMapTiles, openColorMap, showWholeMap } from '../support/map';
import { test } from '../support/screenshots';
import { getCenter, pinch } from '../support/touch';

test('map', async ({ page, device, launchApp, capture }) => {
  const map = await openColorMap({ page, device, launchApp }, { copyOf: SAMPLE_PHOTOS_DIRECTORY });
  await capture('map-opened');
  await showWholeMap(page, map);
  await capture('map-fitted');

  const tiles = await getMapTiles(map);
  await selectFiles(
    page,
    [10, 11, 19].map((index) => tiles[index].name),
  );
  await capture('map-selection');
  await page.getByRole('button', { name: 'Cancel selection' }).click();

  await pinch(page, await getCenter(map), 80, 220);
  await capture('map-zoomed');
});

test('map of more files than tiles', async ({ page, device, launchApp, capture }) => {
  const files = {};
  for (let index = 0; index < 410; index += 1) {
    const color = tinycolor({ h: 6 * (index % 60), s: 0.8, l: 0.3 + (index % 7) / 15 });
    files[`${index}.jpg`] = await buildImage({ color: color.toHexString() });
  }
  const map = await openColorMap({ page, device, launchApp }, { files });
  await capture('map-representatives');
  await showWholeMap(page, map);
  await capture('map-representatives-fitted');
});

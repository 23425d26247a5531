import { getCenter, pinch } from './touch';
import { browseVolume } from './viewer';

/** Indexes a volume from the options of `createVolume` and opens it in the color map. */
export async function openColorMap({ page, device, launchApp }, volumeOptions) {
  await browseVolume({ page, device, launchApp }, volumeOptions, { sort: { key: 'color-map' } });
  const map = page.getByTestId('map');
  await map.getByRole('button').first().waitFor();
  return map;
}

/** Pinches out until the whole map shows. */
export async function showWholeMap(page, map) {
  await pinch(page, await getCenter(map), 240, 40);
  await page.getByTestId('map-overview').waitFor({ state: 'hidden' });
}

/** Returns `{ name, x, y, width }` of each tile that can be pressed, where x and y are its center. */
export function getMapTiles(map) {
  return map.getByRole('button').evaluateAll((elements) =>
    elements.map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { name: element.ariaLabel, x: x + width / 2, y: y + height / 2, width };
    }),
  );
}

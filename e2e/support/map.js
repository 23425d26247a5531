import { launchServices } from '@dev/testing/launchServices';
import { openSource } from './sources';

/** Indexes a volume from the options of `createVolume` and opens it in the color map. */
export async function openColorMap({ page, device, launchApp }, volumeOptions) {
  const { services, addSource } = await launchServices(device);
  const { source } = await addSource(volumeOptions);
  await services.settings.updateSettings({ sort: { key: 'color-map' } });
  await launchApp();
  await openSource(page, source.name);
  const map = page.getByTestId('map');
  await map.getByRole('button').first().waitFor();
  return map;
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

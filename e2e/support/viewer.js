import { expect } from '@playwright/test';
import { launchServices } from '@dev/testing/launchServices';
import { getTile } from './browser';
import { openSource } from './sources';

/** Indexes a volume from the options of `createVolume`, launches the app and opens its Browser. */
export async function browseVolume({ page, device, launchApp }, volumeOptions, settings = {}) {
  const { services, addSource } = await launchServices(device);
  const { volume } = await addSource(volumeOptions);
  await services.settings.updateSettings({
    sort: { key: 'name', direction: 'ascending' },
    ...settings,
  });
  await launchApp();
  await openSource(page, volume.name);
  return volume;
}

/** Returns the Viewer's photo, which is named after the current file. */
export function getViewerPhoto(page, name) {
  return page.getByRole('slider', { name, exact: true });
}

/** Waits until the Viewer has grown to the whole screen. */
export async function waitUntilOpen(page) {
  const stage = page.getByTestId('viewer-stage');
  await expect.poll(() => stage.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await expect(stage).toHaveCSS('opacity', '1');
}

export async function openViewer(page, name) {
  await getTile(page, name).click();
  await waitUntilOpen(page);
}

/** Returns the rectangle of the whole picture `name`, which exceeds the screen when zoomed. */
export function getPhotoBox(page, name) {
  return page.getByTestId(`zoom-content-${name}`).boundingBox();
}

/** Sends both taps at once, so that a busy machine cannot part them. */
export async function doubleTap(page, point) {
  const session = await page.context().newCDPSession(page);
  const sendTap = () => [
    session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  ];
  await Promise.all([...sendTap(), ...sendTap()]);
  await session.detach();
}

import { buildImage, buildImages } from '@dev/testing/buildImage';
import { getTile } from './support/browser';
import { expect, test } from './support/fixtures';
import { getCenter, pinch, pressFingers, swipe } from './support/touch';
import { browseVolume, doubleTap, getPhotoBox, getViewerPhoto, openViewer } from './support/viewer';

const SCREEN_WIDTH = 390;
const CENTER = { x: 195, y: 422 };
const LEFT = { x: 60, y: 422 };
const RIGHT = { x: 330, y: 422 };
const SMALL_NAMES = Array.from({ length: 23 }, (_, index) => `c${index + 10}.jpg`);

const pollPhoto = (page, name, field) =>
  expect.poll(async () => Math.round((await getPhotoBox(page, name))[field]) + 0);

async function openLargePhoto(fixtures) {
  const files = {
    ...(await buildImages(['a.jpg', 'c.jpg'])),
    'b.jpg': await buildImage({ width: 1500, height: 1000 }),
  };
  await browseVolume(fixtures, { files });
  await openViewer(fixtures.page, 'b.jpg');
}

test('swipes past the end of its first window of pages', async ({ page, device, launchApp }) => {
  await browseVolume({ page, device, launchApp }, { files: await buildImages(SMALL_NAMES) });
  await openViewer(page, 'c20.jpg');

  for (const name of SMALL_NAMES.slice(11, 17)) {
    await swipe(page, RIGHT, LEFT);
    await expect(getViewerPhoto(page, name)).toBeVisible();
    await pollPhoto(page, name, 'x').toBe(0);
  }

  await expect(page.getByText(/17 of 23/)).toBeVisible();
});

test('scrubs with the thumbnail strip', async ({ page, device, launchApp }) => {
  await browseVolume({ page, device, launchApp }, { files: await buildImages(SMALL_NAMES) });
  await openViewer(page, 'c10.jpg');
  const { y } = await getCenter(page.getByTestId('thumbnail-strip'));

  const finger = await pressFingers(page, [{ x: 300, y }]);
  await finger.moveTo([{ x: 300 - 4 * 46 - 10, y }]);

  await expect(getViewerPhoto(page, 'c14.jpg')).toBeVisible();
  await pollPhoto(page, 'c14.jpg', 'x').toBe(0);
});

test('pinches about the focal point and adds a sharper decode', async ({
  page,
  device,
  launchApp,
}) => {
  await openLargePhoto({ page, device, launchApp });

  await pinch(page, { x: 130, y: 422 }, 60, 220);

  await expect(page.getByTestId('detail-b.jpg')).toBeVisible();
  const { x, width } = await getPhotoBox(page, 'b.jpg');
  expect(width).toBeGreaterThan(1.5 * SCREEN_WIDTH);
  expect((130 - x) / width).toBeCloseTo(130 / SCREEN_WIDTH, 1);
});

test('holds zoom and position from frame to frame while rating', async ({
  page,
  device,
  launchApp,
}) => {
  await openLargePhoto({ page, device, launchApp });
  await doubleTap(page, { x: 130, y: 422 });
  await pollPhoto(page, 'b.jpg', 'width').toBe(1266);
  await page.getByRole('button', { name: 'Rate' }).click();

  await page.getByRole('radio', { name: '3 stars' }).click();

  await expect(getViewerPhoto(page, 'c.jpg')).toBeVisible();
  await pollPhoto(page, 'c.jpg', 'width').toBe(1266);
  await pollPhoto(page, 'c.jpg', 'x').toBe(130 - 1266 / 3);
});

test('double tap zooms to the point and back to fit', async ({ page, device, launchApp }) => {
  await openLargePhoto({ page, device, launchApp });

  await doubleTap(page, { x: 130, y: 422 });
  // The photo fills the screen's height of 844, and its first third stays left of the finger.
  await pollPhoto(page, 'b.jpg', 'width').toBe(1266);
  await pollPhoto(page, 'b.jpg', 'x').toBe(130 - 1266 / 3);

  await doubleTap(page, CENTER);
  await pollPhoto(page, 'b.jpg', 'width').toBe(SCREEN_WIDTH);
});

test('a zoomed photo pans to its edge before it pages', async ({ page, device, launchApp }) => {
  await openLargePhoto({ page, device, launchApp });
  await doubleTap(page, { x: 350, y: 422 });
  await pollPhoto(page, 'b.jpg', 'width').toBe(1266);

  await swipe(page, RIGHT, LEFT);
  await pollPhoto(page, 'b.jpg', 'x').toBe(SCREEN_WIDTH - 1266);
  await expect(getViewerPhoto(page, 'b.jpg')).toBeVisible();

  await swipe(page, RIGHT, LEFT);
  await pollPhoto(page, 'c.jpg', 'x').toBe(0);
});

test('a tap hides the controls', async ({ page, device, launchApp }) => {
  await openLargePhoto({ page, device, launchApp });

  await page.touchscreen.tap(CENTER.x, CENTER.y);

  await expect(page.getByRole('button', { name: 'Share' })).toBeHidden();
});

test('a tap shows the hidden controls', async ({ page, device, launchApp }) => {
  await openLargePhoto({ page, device, launchApp });
  const shareButton = page.getByRole('button', { name: 'Share' });
  await page.touchscreen.tap(CENTER.x, CENTER.y);
  await shareButton.waitFor({ state: 'hidden' });

  await page.touchscreen.tap(CENTER.x, CENTER.y);

  await expect(shareButton).toBeVisible();
});

test('the controls take taps again after the info sheet', async ({ page, device, launchApp }) => {
  await openLargePhoto({ page, device, launchApp });
  await page.getByRole('button', { name: 'Info', exact: true }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: 'Rate', exact: true }).click();

  await expect(page.getByRole('radio', { name: 'Reject' })).toBeVisible();
});

test('a swipe down returns to the tile of the last photo', async ({ page, device, launchApp }) => {
  await openLargePhoto({ page, device, launchApp });
  await swipe(page, RIGHT, LEFT);
  await pollPhoto(page, 'c.jpg', 'x').toBe(0);
  const stage = await page.getByTestId('viewer-stage').elementHandle();

  await swipe(page, CENTER, { x: 195, y: 700 });

  const tile = await getTile(page, 'c.jpg').boundingBox();
  const { e, f } = await stage.evaluate(({ style }) => new DOMMatrix(style.transform).toJSON());
  expect(CENTER.x + e).toBeCloseTo(tile.x + tile.width / 2, -1);
  expect(CENTER.y + f).toBeCloseTo(tile.y + tile.height / 2, -1);
});

test('the slideshow advances until a touch pauses it', async ({ page, device, launchApp }) => {
  const files = await buildImages(SMALL_NAMES);
  await browseVolume({ page, device, launchApp }, { files }, { slideshowSec: 1 });
  await openViewer(page, 'c10.jpg');

  await page.getByRole('button', { name: 'Slideshow' }).click();
  await getViewerPhoto(page, 'c11.jpg').waitFor();
  await page.touchscreen.tap(CENTER.x, CENTER.y);

  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await expect.poll(() => device.state.keepAwakeTags.size).toBe(0);
});

test('a toast stays above the strip and the rating bar', async ({ page, device, launchApp }) => {
  await openLargePhoto({ page, device, launchApp });
  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  await page.getByRole('radio', { name: 'Reject' }).waitFor();
  const strip = await page.getByTestId('thumbnail-strip').boundingBox();

  await page.getByRole('button', { name: 'Drag to another app' }).click();

  const getToastBottom = (toast) => toast.getBoundingClientRect().bottom;
  await expect.poll(() => page.getByRole('alert').evaluate(getToastBottom)).toBeLessThan(strip.y);
});

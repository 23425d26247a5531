import { openViewer } from './viewer';

const STOP_COUNT = 17;
const THUMB_RADIUS = 10;

export const RADIUS_STOP_INDEXES = { '100 m': 0, '1 km': 6, '5 km': 10, '20 km': 14, '50 km': 16 };

/** Opens the photo `name` from the Browser and pulls up its info sheet. */
export async function openInfoSheet(page, name) {
  await openViewer(page, name);
  await page.getByRole('button', { name: 'Info', exact: true }).click();
}

/** Taps the slider at `radiusText`, a key of RADIUS_STOP_INDEXES. */
export async function setRadius(page, radiusText) {
  const slider = page.getByRole('slider', { name: 'Radius' });
  const { width, height } = await slider.boundingBox();
  const fraction = RADIUS_STOP_INDEXES[radiusText] / (STOP_COUNT - 1);
  await slider.click({
    position: { x: THUMB_RADIUS + fraction * (width - 2 * THUMB_RADIUS), y: height / 2 },
  });
  await slider.and(page.locator(`[aria-valuetext="${radiusText}"]`)).waitFor();
}

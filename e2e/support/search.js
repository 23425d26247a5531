import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';

/** Indexes the sample photos before the app is launched, and embeds them if `aiEnabled`. */
export async function addSamplePhotos(device, { aiEnabled = false } = {}) {
  const { services, addSource } = await launchServices(device);
  const { volume } = await addSource({ copyOf: SAMPLE_PHOTOS_DIRECTORY });
  await services.settings.updateSettings({ aiEnabled });
  await services.embeddings.waitUntilIdle();
  return volume;
}

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function searchText(page, prompt) {
  await page.getByRole('textbox', { name: 'Search text' }).fill(prompt);
  await getButton(page, 'Search').click();
}

export async function addFilter(page, name) {
  await getButton(page, 'Add filter').click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function pickDate(page, label, day) {
  await getButton(page, label).click();
  await page.getByLabel('Day', { exact: true }).fill(day);
  await getButton(page, 'OK').click();
}

/** Returns the file names of the mounted tiles in reading order. */
export function getTileNames(page) {
  return page.getByRole('button', { name: /\.jpg$/ }).evaluateAll((tiles) =>
    tiles
      .map((tile) => ({ name: tile.ariaLabel, rectangle: tile.getBoundingClientRect() }))
      .sort((a, b) => a.rectangle.top - b.rectangle.top || a.rectangle.left - b.rectangle.left)
      .map((tile) => tile.name),
  );
}

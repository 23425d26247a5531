import { expect } from '@playwright/test';

/** Returns the button of a source's card. Its label is the name, the summary and the status. */
export function getSourceButton(page, name) {
  return page.getByRole('button', { name: `${name}, ` });
}

/** Picks `volume` through Add on the Sources screen. */
export async function pickVolume(page, device, volume, volumePath) {
  device.queuePick(volume, volumePath);
  const hasSources = await getSourceButton(page, 'All sources').isVisible();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  if (hasSources) {
    await page.getByRole('button', { name: 'Choose folder' }).click();
  }
}

/** Creates a volume from the options of `createVolume`, adds it and waits until it is ready. */
export async function addSource(page, device, volumeOptions) {
  const volume = device.createVolume(volumeOptions);
  await pickVolume(page, device, volume);
  await expect(getSourceButton(page, volume.name)).toHaveAccessibleName(/, Ready$/, {
    timeout: 60_000,
  });
  return volume;
}

export function openSource(page, name) {
  return getSourceButton(page, name).click();
}

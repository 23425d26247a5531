import { longPress } from './touch';

/** Returns the tile of the file `name`. It is a button, and a checkbox during a selection. */
export function getTile(page, name) {
  const options = { name, exact: true };
  return page.getByRole('button', options).or(page.getByRole('checkbox', options));
}

/** Starts a selection with a long press on the first of `names` and taps the others. */
export async function selectFiles(page, [firstName, ...otherNames]) {
  await longPress(
    page,
    getTile(page, firstName),
    page.getByRole('heading', { name: '1 selected' }),
  );
  for (const name of otherNames) {
    await getTile(page, name).click();
  }
}

/** `name` is a row of the sort sheet, such as "Name", or a layout, such as "Color map". */
export async function chooseSort(page, name) {
  await page.getByRole('button', { name: 'Sort', exact: true }).click();
  await page.getByRole('radio', { name }).click();
}

/** Returns the mounted JPEG tiles inside `container`, a page or a locator. */
export function getTiles(container) {
  return container.getByLabel(/\.jpg$/);
}

/** Waits until the tile is shown and has stopped moving, so that its position can be used. */
export function waitForStableTile(page, name) {
  return getTile(page, name).hover({ trial: true });
}

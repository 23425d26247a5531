import fs from 'node:fs';
import path from 'node:path';
import { getTile, selectFiles } from './support/browser';
import { expect, test } from './support/fixtures';
import {
  addFilter,
  addSamplePhotos,
  getButton,
  getTileNames,
  openTab,
  searchText,
} from './support/search';

const BEACH_PHOTOS = [
  'beach-boardwalk.jpg',
  'beach-from-above.jpg',
  'boats-on-the-beach.jpg',
  'rocky-beach-sunset.jpg',
];

const getFirstTileNames = async (page, count) => (await getTileNames(page)).slice(0, count).sort();

test('acceptance 6: an AI text search ranks the beach photos first', async ({
  page,
  device,
  launchApp,
}) => {
  await addSamplePhotos(device);
  await launchApp();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'AI search' }).click();
  await getButton(page, 'Turn on').click();
  await expect.poll(() => device.ports.database.query('SELECT 1 FROM embeddings')).toHaveLength(50);

  await openTab(page, 'Search');
  await searchText(page, 'dog on a beach');

  await expect.poll(() => getFirstTileNames(page, 4)).toEqual(BEACH_PHOTOS);
});

async function searchOffline({ page, device, launchApp }) {
  await addSamplePhotos(device, { aiEnabled: true });
  device.state.embeddingMode = 'networkError';
  await launchApp();
  await openTab(page, 'Search');
  await searchText(page, 'dog on a beach');
  await page.getByText('AI search needs a connection').waitFor();
}

test('acceptance 7: an offline text search offers colors instead', async ({
  page,
  device,
  launchApp,
}) => {
  await searchOffline({ page, device, launchApp });

  await expect(page.getByText('Search by color instead. It works offline.')).toBeVisible();
});

test('the colors of the offline message find photos', async ({ page, device, launchApp }) => {
  await searchOffline({ page, device, launchApp });

  await getButton(page, 'Green').click();

  await expect.poll(() => getFirstTileNames(page, 3)).toContain('wet-grass.jpg');
});

test('a prompt with a useless word finds the photo under a header', async ({
  page,
  device,
  launchApp,
}) => {
  await addSamplePhotos(device);
  await launchApp();
  await openTab(page, 'Search');

  await searchText(page, 'photos of a handsome young deer');

  await expect(page.getByRole('heading', { name: 'Without “handsome”' })).toBeVisible();
  await expect.poll(() => getTileNames(page)).toEqual(['young-deer.jpg']);
});

async function searchWithFilter({ page, device, launchApp }) {
  await addSamplePhotos(device);
  await launchApp();
  await openTab(page, 'Search');
  await openTab(page, 'Metadata');
  await addFilter(page, 'Name contains');
  await page.getByRole('textbox', { name: 'Name' }).fill('YOUNG');
  await openTab(page, 'Text');
  await searchText(page, 'deer');
  // The Search screen has the filter's chip too.
  await page.getByRole('textbox', { name: 'Search text' }).waitFor({ state: 'hidden' });
}

test('a filter narrows a text search', async ({ page, device, launchApp }) => {
  await searchWithFilter({ page, device, launchApp });

  await expect.poll(() => getTileNames(page)).toEqual(['young-deer.jpg']);
});

test("removing a filter's chip widens the results", async ({ page, device, launchApp }) => {
  await searchWithFilter({ page, device, launchApp });

  await getButton(page, 'Remove filter: Name: YOUNG').click();

  await expect(getTile(page, 'grazing-deer.jpg')).toBeVisible();
});

test('a recent prompt survives a restart and searches again', async ({
  page,
  device,
  launchApp,
}) => {
  await addSamplePhotos(device);
  await launchApp();
  await openTab(page, 'Search');
  await searchText(page, 'puffin');
  await getTile(page, 'puffin.jpg').waitFor();

  await launchApp();
  await openTab(page, 'Search');
  await getButton(page, 'puffin').click();

  await expect(getTile(page, 'puffin.jpg')).toBeVisible();
});

test('a picked image finds photos of its subject', async ({ page, device, launchApp }) => {
  device.queuePick(await addSamplePhotos(device, { aiEnabled: true }), 'Wildlife/young-deer.jpg');
  await launchApp();
  await openTab(page, 'Search');
  await openTab(page, 'Image');

  await getButton(page, 'Pick a file').click();
  await getButton(page, 'Search').click();

  await expect
    .poll(() => getFirstTileNames(page, 2))
    .toEqual(['grazing-deer.jpg', 'young-deer.jpg']);
});

test('a dropped image finds its copy by color', async ({ page, device, launchApp }) => {
  const volume = await addSamplePhotos(device);
  const bytes = fs.readFileSync(path.join(volume.directory, 'Wildlife/puffin.jpg'));
  await launchApp();
  await openTab(page, 'Search');
  await openTab(page, 'Image');
  const dataTransfer = await page.evaluateHandle((values) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([new Uint8Array(values)], 'bird.jpg', { type: 'image/jpeg' }));
    return transfer;
  }, Array.from(bytes));

  await page.getByTestId('reference-drop-area').dispatchEvent('drop', { dataTransfer });
  await getButton(page, 'Find similar colors').click();

  await expect.poll(() => getFirstTileNames(page, 1)).toEqual(['puffin.jpg']);
});

test('Find similar works without AI search and says so', async ({ page, device, launchApp }) => {
  await addSamplePhotos(device);
  await launchApp();
  await openTab(page, 'Search');
  await searchText(page, 'puffin');
  await selectFiles(page, ['puffin.jpg']);

  await getButton(page, 'More').click();
  await getButton(page, 'Find similar').click();

  await expect(page.getByText('Similar to puffin.jpg')).toBeVisible();
  await expect(page.getByText('Compared by color and shape, without AI.')).toBeVisible();
});

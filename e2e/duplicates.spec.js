import fs from 'node:fs';
import Papa from 'papaparse';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { insertDuplicateFiles } from '@dev/testing/insertDuplicateFiles';
import { launchDuplicates, setMtimes } from '@dev/testing/launchDuplicates';
import { listFiles } from '@dev/testing/temporaryDirectory';
import { getTile } from './support/browser';
import { findDuplicates, getMember } from './support/duplicates';
import { expect, test } from './support/fixtures';
import { getSourceButton, openSource, pickVolume } from './support/sources';
import { getCenter, pinch } from './support/touch';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Adds a directory with one image and a byte copy in a subdirectory, and searches at Exact. */
async function findByteCopy({ page, device, launchApp }) {
  const image = await buildImage();
  const volume = device.createVolume({ files: { 'a.jpg': image, 'old/copy.jpg': image } });
  setMtimes(volume);
  await launchApp();
  await pickVolume(page, device, volume);
  await expect(getSourceButton(page, 'Photos')).toHaveAccessibleName(/, Ready$/);
  await findDuplicates(page, { level: 'Exact' });
  return volume;
}

test('acceptance 3: groups a byte copy and marks the longer path', async ({
  page,
  device,
  launchApp,
}) => {
  await findByteCopy({ page, device, launchApp });

  await expect(page.getByRole('heading', { name: '1 group' })).toBeVisible();
  await expect(page.getByText(/^Identical/)).toBeVisible();
  await expect(getMember(page, 'a.jpg', 'Keep')).toBeVisible();
  await expect(getMember(page, 'copy.jpg', 'Marked')).toBeVisible();
});

test('acceptance 4: shares a CSV with two rows and seven columns', async ({
  page,
  device,
  launchApp,
}) => {
  await findByteCopy({ page, device, launchApp });

  await clickButton(page, 'Export CSV');

  await expect.poll(() => device.state.sharedItems).toHaveLength(1);
  const text = fs.readFileSync(device.state.sharedItems[0].hostPaths[0], 'utf8');
  const { data, meta } = Papa.parse(text, { header: true, skipEmptyLines: true });
  expect(meta.fields.join()).toBe('group_id,level,path,size_bytes,width,height,marked');
  expect(data).toMatchObject([
    { level: 'exact', path: 'Photos/a.jpg', marked: 'false' },
    { level: 'exact', path: 'Photos/old/copy.jpg', marked: 'true' },
  ]);
});

test('acceptance 5: deletes the marked file from disk and from the Browser', async ({
  page,
  device,
  launchApp,
}) => {
  const volume = await findByteCopy({ page, device, launchApp });

  await clickButton(page, 'Delete marked');
  await page.getByRole('heading', { name: 'Delete 1 file?' }).waitFor();
  await clickButton(page, 'Delete permanently');
  await page.getByRole('heading', { name: 'All clear' }).waitFor();
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Sources' }).click();
  await openSource(page, 'Photos');

  expect(listFiles(volume.directory)).toEqual(['a.jpg']);
  await expect(getTile(page, 'a.jpg')).toBeVisible();
  await expect(getTile(page, 'copy.jpg')).toHaveCount(0);
});

test('moves the marked file to a new folder under its relative path', async ({
  page,
  device,
  launchApp,
}) => {
  const volume = await findByteCopy({ page, device, launchApp });

  await clickButton(page, 'Move marked');
  await clickButton(page, 'Photos, 2 files');
  await clickButton(page, 'New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill('Extra');
  await clickButton(page, 'Create');
  await page.getByLabel('Photos / Extra').waitFor();
  await clickButton(page, 'Move here');

  await expect(page.getByText('Moved 1 file to “Extra”.')).toBeVisible();
  expect(listFiles(volume.directory)).toEqual(['Extra/old/copy.jpg', 'a.jpg']);
});

/** Opens the review of Import, whose two files are also among the three of Japan. */
async function reviewDirectoryPair({ page, device, launchApp }) {
  const images = await buildImages(['Japan/a.jpg', 'Japan/b.jpg', 'Japan/c.jpg']);
  const copies = { 'Import/a.jpg': images['Japan/a.jpg'], 'Import/b.jpg': images['Japan/b.jpg'] };
  const { volume } = await launchDuplicates({ ...images, ...copies }, { device });
  await launchApp();
  await findDuplicates(page, { level: 'Exact' });
  await expect(page.getByText('Every photo in Import is also in Japan')).toBeVisible();
  return volume;
}

test('deletes the other side of a folder pair after one tap', async ({
  page,
  device,
  launchApp,
}) => {
  const volume = await reviewDirectoryPair({ page, device, launchApp });

  await page.getByRole('radio', { name: 'Photos / Import, Marked, all 2' }).click();
  await page.getByRole('radio', { name: 'Photos / Japan, Marked, 2 of 3' }).waitFor();
  await clickButton(page, 'Delete marked');
  await clickButton(page, 'Delete permanently');

  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
  expect(listFiles(volume.directory)).toEqual(['Import/a.jpg', 'Import/b.jpg', 'Japan/c.jpg']);
});

test('marks nothing in a folder pair that is left alone', async ({ page, device, launchApp }) => {
  await reviewDirectoryPair({ page, device, launchApp });

  await clickButton(page, 'Leave alone');

  await expect(page.getByText('Left alone: these copies stay')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete marked' })).toBeDisabled();
});

test('shows the groups of a folder pair', async ({ page, device, launchApp }) => {
  await reviewDirectoryPair({ page, device, launchApp });

  await page.getByRole('button', { name: /^2 copies/ }).click();

  await expect(getMember(page, 'b.jpg', 'Marked')).toBeVisible();
});

test('mounts only a few cards of 40,000 groups', async ({ page, device, launchApp }) => {
  const { duplicates, services, source } = await launchDuplicates({}, { device });
  const files = Array.from({ length: 80_000 }, (_, index) => ({
    name: `${index}.jpg`,
    contentId: index % 40_000,
  }));
  await insertDuplicateFiles(services, source.id, files);
  await duplicates.findDuplicates({ sourceIds: [source.id], level: 'exact' });
  await launchApp();

  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await page.getByRole('button', { name: 'Review 40,000 groups' }).click();
  await page.getByRole('radio', { name: 'Marked 40,000' }).click();
  await getMember(page, '0.jpg', 'Keep').first().hover();
  await page.mouse.wheel(0, 1_000_000);

  await expect(page.getByRole('button', { name: /^[4-5]\d{3}\.jpg, Keep/ }).first()).toBeVisible();
  expect(await page.getByRole('button', { name: 'More for this group' }).count()).toBeLessThan(20);
});

test('mounts no further cards while another screen covers the review', async ({
  page,
  device,
  launchApp,
}) => {
  const { duplicates, services, source } = await launchDuplicates({}, { device });
  const files = Array.from({ length: 400 }, (_, index) => ({
    name: `${index}.jpg`,
    directoryPath: `${Math.floor(index / 2)}`,
    contentId: index % 200,
  }));
  await insertDuplicateFiles(services, source.id, files);
  await duplicates.findDuplicates({ sourceIds: [source.id], level: 'exact' });
  await launchApp();
  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await clickButton(page, /^Review 200 groups/);

  await page
    .getByRole('button', { name: /^2 copies/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Compare' }).first().click();
  await page.getByRole('img', { name: /, Keep$/ }).waitFor({ state: 'attached' });

  expect(await page.getByText('Leave alone').count()).toBeLessThan(20);
});

test('shows the whole result of a search without duplicates in landscape', async ({
  page,
  device,
  launchApp,
}) => {
  const files = { 'a.jpg': await buildImage(), 'broken.jpg': 'text' };
  const { addSource } = await launchDuplicates(files, { device });
  await addSource({ name: 'Backup', kind: 'external' });
  await launchApp();
  await findDuplicates(page, { level: 'Near' });
  await page.getByText(/so it was not compared/).waitFor();

  await page.setViewportSize({ width: 844, height: 360 });

  await expect(page.getByText(/A looser level/)).toBeInViewport({ ratio: 1 });
});

test('zooms both pictures of Compare together', async ({ page, device, launchApp }) => {
  await findByteCopy({ page, device, launchApp });
  await clickButton(page, 'Compare');
  const [keptPicture, copyPicture] = ['a.jpg', 'copy.jpg'].map((name) =>
    page.getByTestId(`zoom-content-${name}`),
  );
  await page.getByRole('img', { name: 'a.jpg, Keep' }).hover();
  const { width: fittedWidth } = await copyPicture.boundingBox();

  await pinch(page, await getCenter(keptPicture), 60, 200);

  await expect
    .poll(async () => (await copyPicture.boundingBox()).width)
    .toBeGreaterThan(1.5 * fittedWidth);
});

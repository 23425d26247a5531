import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { holdDecodes } from '@dev/testing/assessMember';
import { launchServices } from '@dev/testing/launchServices';
import { setMtimes } from '@dev/testing/launchDuplicates';
import { SAMPLE_BACKUP_DIRECTORY, SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { findDuplicates, getMember } from '../support/duplicates';
import { pressDialogButton } from '../support/fileOperations';
import { test } from '../support/screenshots';

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();
const waitForHeading = (page, name) => page.getByRole('heading', { name }).first().waitFor();
const openTab = (page, name) => page.getByRole('radio', { name }).click();

async function waitForComparisons(page) {
  await waitForHeading(page, /^\d+ groups$/);
  await page.getByRole('button', { name: 'Stop' }).waitFor({ state: 'detached', timeout: 120_000 });
}

function listPhotos(name) {
  const directory = path.join(SAMPLE_PHOTOS_DIRECTORY, name);
  const names = fs.readdirSync(directory).filter((fileName) => fileName.endsWith('.jpg'));
  return names.map((fileName) => [fileName, fs.readFileSync(path.join(directory, fileName))]);
}

async function arrangeLibrary(device) {
  const { services, addSource, indexVolume } = await launchServices(device);
  const edit = await sharp(path.join(SAMPLE_PHOTOS_DIRECTORY, 'Coast/boats-on-the-beach.jpg'))
    .modulate({ saturation: 0 })
    .toBuffer();
  const strippedCopy = await sharp(path.join(SAMPLE_PHOTOS_DIRECTORY, 'Wildlife/young-deer.jpg'))
    .jpeg({ quality: 60 })
    .toBuffer();
  const volume = device.createVolume({
    name: 'Travel',
    copyOf: SAMPLE_PHOTOS_DIRECTORY,
    files: {
      'Edits/boats-mono.jpg': edit,
      'Exports/For the family/2026/deer-web.jpg': strippedCopy,
      'broken.jpg': 'not a picture',
    },
  });
  setMtimes(volume, {
    'Edits/boats-mono.jpg': new Date('2026-09-01'),
    'Exports/For the family/2026/deer-web.jpg': new Date('2001-01-01'),
  });
  const source = await indexVolume(volume);
  const drive = await addSource({
    name: 'Studio SSD',
    kind: 'external',
    copyOf: SAMPLE_BACKUP_DIRECTORY,
  });
  const archive = await addSource({ name: 'Family archive', kind: 'network' });
  archive.volume.isConnected = false;
  await services.duplicates.addDirectoryRule({
    sourceId: source.id,
    path: 'Night',
    kind: 'protected',
  });
  return { services, source, volume, drive };
}

test('without sources', async ({ page, launchApp, capture }) => {
  await launchApp();
  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await capture('duplicates-no-sources');
});

test('setup, progress and failure', async ({ page, device, launchApp, capture }) => {
  await arrangeLibrary(device);
  await launchApp();
  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await page.getByText('Travel / Night').waitFor();
  await capture('duplicates-setup');

  await clickButton(page, /^Protected folders/);
  await page.getByRole('button', { name: /^Stop protecting/ }).waitFor();
  await capture('duplicates-protected');
  await clickButton(page, 'Back');

  await findDuplicates(page, { level: 'Exact' });
  await waitForHeading(page, 'No duplicates found');
  await capture('duplicates-none-found');
  await clickButton(page, 'Done');

  const isComparison = ({ parameters: [sql] }) => String(sql).includes('AS siblings');
  device.injectFault({ matches: isComparison, effect: 'fail', code: 'DATABASE_ERROR' });
  await findDuplicates(page, { level: 'Near', sourceNames: ['Studio SSD'] });
  await page.getByText('The index could not be read or updated').waitFor();
  await capture('duplicates-failed', {
    scrollTo: page.getByRole('button', { name: 'Find duplicates' }),
  });

  device.injectFault({ matches: isComparison, effect: 'hang' });
  await clickButton(page, 'Find duplicates');
  await page.getByText('groups so far').waitFor();
  await capture('duplicates-progress', { scrollTo: page.getByRole('button', { name: 'Cancel' }) });
});

test('review, compare and delete', async ({ page, device, launchApp, capture }) => {
  await arrangeLibrary(device);
  await launchApp();
  await findDuplicates(page, { level: 'Near', sourceNames: ['Studio SSD'] });
  await waitForComparisons(page);
  await openTab(page, /^Marked/);
  await getMember(page, 'boats-mono.jpg', 'Keep too').waitFor();
  await page.getByText(/^Comparing pixels/).waitFor({ state: 'detached' });
  await capture('duplicates-review');

  await clickButton(page, 'All groups');
  await capture('duplicates-review-menu');
  await clickButton(page, 'Close');

  await getMember(page, 'boats-mono.jpg', 'Keep too').click();
  await page.getByRole('button', { name: 'Show in folder' }).waitFor();
  await capture('duplicates-member-menu');
  await page.getByRole('button', { name: 'Compare' }).last().click();
  await waitForHeading(page, 'Compare');
  await capture('duplicates-compare');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('heading', { name: 'Compare' }).waitFor({ state: 'detached' });

  await openTab(page, /^To decide/);
  await page.getByRole('button', { name: 'Keep the better file' }).first().waitFor();
  await capture('duplicates-to-decide');

  await clickButton(page, 'Delete marked');
  await waitForHeading(page, /^Delete \d+ files\?/);
  await capture('duplicates-confirm');
  await clickButton(page, 'Delete permanently');
  await page.getByText(/^Deleted \d+ files and freed/).waitFor();
  await capture('duplicates-deleted');
  await openTab(page, /^Marked/);
  await waitForHeading(page, 'Nothing is marked');
  await capture('duplicates-nothing-marked');
});

test('comparisons in progress', async ({ page, device, launchApp, capture }) => {
  const files = {};
  for (const [name, bytes] of ['Coast', 'Wildlife', 'Night'].flatMap(listPhotos)) {
    files[`DCIM/Camera/${name}`] = bytes;
    files[`Messages/Sent/${name}`] = await sharp(bytes).resize(480).toBuffer();
  }
  await (await launchServices(device)).addSource({ name: 'Studio', files });
  await launchApp();
  const firstHold = holdDecodes(device, { repeatCount: 1 });
  await findDuplicates(page, { level: 'Near' });
  await page.getByText(/possible copies/).waitFor();
  await capture('duplicates-comparing-pairs');

  await openTab(page, /^Marked/);
  await page
    .getByText(/^2 versions/)
    .first()
    .waitFor();
  await capture('duplicates-comparing');

  await clickButton(page, 'Stop');
  firstHold.release();
  await page.getByText('Waiting').first().waitFor();
  await capture('duplicates-comparing-stopped');

  const isSecondBatch = ({ parameters: [sql] }) => String(sql).includes('AS colorVector');
  device.injectFault({ matches: isSecondBatch, effect: 'hang', skipCount: 1 });
  await clickButton(page, 'Continue');
  await page
    .getByRole('button', { name: /, Marked, / })
    .first()
    .waitFor();
  await openTab(page, 'Folders');
  await page.getByText(/not compared yet/).waitFor();
  await capture('duplicates-comparing-pairs-later');

  await clickButton(page, 'Back');
  await page.getByRole('button', { name: /^Review/ }).waitFor();
  await capture('duplicates-comparing-setup');
});

test('pairs of folders', async ({ page, device, launchApp, capture }) => {
  const { addSource } = await launchServices(device);
  const toFiles = (directoryPath, photos) =>
    Object.fromEntries(photos.map(([name, bytes]) => [`${directoryPath}/${name}`, bytes]));
  const [coast, wildlife] = ['Coast', 'Wildlife'].map(listPhotos);
  const smallPhotos = await Promise.all(
    wildlife.map(async ([name, bytes]) => [name, await sharp(bytes).resize(480).toBuffer()]),
  );
  await addSource({
    name: 'Studio',
    files: {
      ...toFiles('Photos/2019/Coast', coast),
      ...toFiles('DCIM/Camera', wildlife),
      ...toFiles('Messages/Sent', smallPhotos),
    },
  });
  await addSource({
    name: 'Old laptop',
    kind: 'external',
    files: {
      ...toFiles('Users/me/Pictures/Import', coast.slice(1)),
      ...toFiles('Desktop', wildlife.slice(0, 1)),
    },
  });
  await launchApp();
  await findDuplicates(page, { level: 'Near', sourceNames: ['Old laptop'] });
  await waitForComparisons(page);
  await page.getByText(/^Every photo in Import/).waitFor();
  await capture('duplicates-pairs');

  await clickButton(page, 'Leave alone');
  await page.getByText(/^Left alone/).waitFor();
  await page.getByRole('radio', { name: 'Studio / Messages / Sent' }).click();
  await page.getByRole('radio', { name: 'Studio / Messages / Sent, Keep' }).first().waitFor();
  await capture('duplicates-pairs-changed');

  await page
    .getByRole('button', { name: /Show the groups$/ })
    .nth(1)
    .click();
  await page
    .getByText(/^2 versions/)
    .first()
    .waitFor();
  await capture('duplicates-pair-groups');
});

test('RAW and JPEG pairs', async ({ page, device, launchApp, capture }) => {
  const shootDirectory = path.join(SAMPLE_PHOTOS_DIRECTORY, '../Laptop/Shoot');
  const files = {};
  for (const name of fs.readdirSync(shootDirectory)) {
    files[`Shoot/${name}`] = fs.readFileSync(path.join(shootDirectory, name));
    files[`Old laptop/Import/${name}`] = files[`Shoot/${name}`];
  }
  const { services, addSource } = await launchServices(device);
  const { source } = await addSource({ name: 'Studio', files });
  await services.duplicates.findDuplicates({ sourceIds: [source.id], level: 'near' });
  await launchApp();

  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await clickButton(page, /^Review/);
  await openTab(page, /^Marked/);
  await page
    .getByText(/JPG \+ NEF/)
    .first()
    .waitFor();
  await capture('duplicates-raw-pair');
});

test('stale and skipped groups', async ({ page, device, launchApp, capture }) => {
  const { services, source, volume } = await arrangeLibrary(device);
  const { duplicates, indexing, sources } = services;
  const sourceIds = sources.getSources().map(({ id }) => id);
  await duplicates.findDuplicates({ sourceIds, level: 'exact' });
  for (const groupId of await duplicates.getGroupIds()) {
    await duplicates.setSkipped(groupId, true);
  }
  fs.appendFileSync(path.join(volume.directory, 'Wildlife/puffin.jpg'), 'edit');
  await indexing.scanSource(source.id);
  await launchApp();

  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await page.getByRole('button', { name: /^Review/ }).waitFor();
  await capture('duplicates-last-search');
  await clickButton(page, /^Review/);
  await page
    .getByText(/^Skipped/)
    .first()
    .waitFor();
  await capture('duplicates-skipped');
  await page.getByRole('button', { name: 'Include again' }).first().hover();
  await page.mouse.wheel(0, 500);
  await capture('duplicates-stale', { scrollTo: page.getByText(/Out of date/) });
});

test('an unplugged drive', async ({ page, device, launchApp, capture }) => {
  const { services, drive } = await arrangeLibrary(device);
  const sourceIds = services.sources.getSources().map(({ id }) => id);
  await services.duplicates.findDuplicates({ sourceIds, level: 'exact' });
  drive.volume.isConnected = false;
  await launchApp();

  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await clickButton(page, /^Review/);
  await page.getByText('Offline').first().waitFor();
  await capture('duplicates-offline');
});

async function findCopiesOfCoast(device) {
  const { services, addSource } = await launchServices(device);
  const photos = listPhotos('Coast').slice(0, 3);
  const files = { 'Spare/other.jpg': listPhotos('Night')[0][1] };
  for (const [name, bytes] of photos) {
    files[`Coast/${name}`] = bytes;
    files[`Old laptop/${name}`] = bytes;
  }
  const { source } = await addSource({ name: 'Studio', files });
  await services.duplicates.findDuplicates({ sourceIds: [source.id], level: 'near' });
  return services;
}

async function openReview(page) {
  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await clickButton(page, /^Review/);
}

test('outdated groups', async ({ page, device, launchApp, capture }) => {
  const { database } = await findCopiesOfCoast(device);
  await database.executeBatch([['UPDATE duplicate_runs SET is_outdated = 1']]);
  await launchApp();
  await openReview(page);
  await page.getByText('These groups need a new search').waitFor();
  await capture('duplicates-outdated');
});

test('moving every duplicate away', async ({ page, device, launchApp, capture }) => {
  await findCopiesOfCoast(device);
  await launchApp();
  await openReview(page);
  await clickButton(page, 'Move marked');
  await page.getByRole('dialog').getByText('Studio').click();
  await pressDialogButton(page, 'Spare');
  await pressDialogButton(page, 'Move here');
  await waitForHeading(page, 'Use this folder?');
  await capture('duplicates-exclusion');
  await pressDialogButton(page, 'Move here');
  await waitForHeading(page, 'All clear');
  await capture('duplicates-all-clear');
  await clickButton(page, 'Done');
  const rulesButton = page.getByRole('button', { name: /1 left out/ });
  await capture('duplicates-exclusion-setup', { scrollTo: rulesButton });
});

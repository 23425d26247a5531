import fs from 'node:fs';
import path from 'node:path';
import { TRASH_DIRECTORY_NAME } from '@/core/trashPaths';
import { getOpenedNames } from '@dev/testing/indexInspection';
import { launchTrash } from '@dev/testing/launchTrash';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { listFiles } from '@dev/testing/temporaryDirectory';
import { pressDialogButton, startFileAction } from '../support/fileOperations';
import { test } from '../support/screenshots';
import { openSource } from '../support/sources';
import { longPress } from '../support/touch';
import { openTrash } from '../support/trash';

const COAST_DIRECTORY = path.join(SAMPLE_PHOTOS_DIRECTORY, 'Coast');
const NAMES = ['sea-cliffs.jpg', 'beach-boardwalk.jpg', 'DJI_0412.jpg', 'DJI_0418.jpg'];
const JPEG_PATHS = listFiles(SAMPLE_PHOTOS_DIRECTORY).filter((name) => name.endsWith('.jpg'));

const readPhoto = (name) => fs.readFileSync(path.join(COAST_DIRECTORY, name));
const waitForHeading = (page, name) => page.getByRole('heading', { name }).waitFor();

/** Returns `count` sample photos from index `start`, as files of `directoryPath`. */
function readPhotos(directoryPath, start, count) {
  return Object.fromEntries(
    JPEG_PATHS.slice(start, start + count).map((photoPath) => [
      `${directoryPath}/${path.basename(photoPath)}`,
      fs.readFileSync(path.join(SAMPLE_PHOTOS_DIRECTORY, photoPath)),
    ]),
  );
}

async function openLaptop({ page, device, launchApp }, volumeOptions) {
  const { addLibrary } = await launchTrash(device);
  const files = {
    'sea-cliffs.jpg.xmp': '<x:xmpmeta/>',
    'Italy/harbor.jpg': readPhoto('harbor-village-dusk.jpg'),
    'Italy/cliffs.jpg': readPhoto('sea-cliffs.jpg'),
    'Italy/ferry.avi': 'clip',
    'Italy/tickets.pdf': 'tickets',
  };
  await addLibrary(files, { name: 'Old laptop', copyOf: COAST_DIRECTORY, ...volumeOptions });
  await launchApp();
  await openSource(page, 'Old laptop');
}

test('delete', async ({ page, device, launchApp, capture }) => {
  await openLaptop({ page, device, launchApp });
  await startFileAction(page, 'Delete', NAMES);
  await waitForHeading(page, 'Delete 5 files?');
  await capture('trash-delete');
  await page.getByRole('button', { name: 'Show them' }).click();
  await waitForHeading(page, 'without a copy');
  await capture('trash-delete-without-copy');
  await pressDialogButton(page, 'Close');
  await pressDialogButton(page, 'Move to trash');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await capture('trash-undo');
});

test('delete a directory', async ({ page, device, launchApp, capture }) => {
  await openLaptop({ page, device, launchApp }, { trashSupport: 'unknown' });
  await longPress(page, page.getByRole('button', { name: 'Italy' }), page.getByRole('dialog'));
  await pressDialogButton(page, 'Delete');
  await waitForHeading(page, 'Delete this folder?');
  await capture('trash-delete-directory');
  await pressDialogButton(page, 'Move to trash');
  await waitForHeading(page, 'No system trash here');
  await capture('trash-delete-second-confirmation');
});

test('delete with and without a system trash', async ({ page, device, launchApp, capture }) => {
  const { addLibrary } = await launchTrash(device);
  await addLibrary(readPhotos('Camera', 0, 1), { name: 'DCIM', trashSupport: 'supported' });
  await addLibrary(readPhotos('Import', 1, 1), { name: 'Studio SSD', kind: 'external' });
  await launchApp();
  await openSource(page, 'All sources');
  const names = JPEG_PATHS.slice(0, 2).map((photoPath) => path.basename(photoPath));
  await startFileAction(page, 'Delete', names);
  await page.getByRole('button', { name: 'Delete 1 permanently' }).waitFor();
  await capture('trash-delete-mixed');
});

test('empty trash', async ({ page, launchApp, capture }) => {
  await launchApp();
  await openTrash(page);
  await waitForHeading(page, 'The trash is empty');
  await capture('trash-none');
});

test('trash', async ({ page, device, launchApp, capture }) => {
  const { addLibrary, getListedFiles, trash, trashFiles } = await launchTrash(device);
  const laptopFiles = readPhotos('Import', 0, 4);
  const laptop = await addLibrary(laptopFiles, { name: 'Old laptop' });
  const harborPath = '.proofsheet-trash/2025-01-03 18.40.12.507/Shoots/Harbor';
  await addLibrary(
    { ...readPhotos(harborPath, 8, 14), [`${harborPath}/invoice.pdf`]: 'invoice' },
    { name: 'Studio SSD', kind: 'external' },
  );
  const card = await addLibrary(
    readPhotos('.proofsheet-trash/2024-12-12 09.30.05.120 duplicates/DCIM', 24, 4),
    { name: 'SD card', kind: 'external' },
  );
  await trashFiles(laptop, ...Object.keys(laptopFiles));
  await trash.refreshAllSources();
  await Promise.all((await getListedFiles()).map((file) => trash.loadThumbnail(file)));
  card.volume.isConnected = false;
  await launchApp();
  await openTrash(page);
  await page.getByRole('button', { name: 'Show all 15 files' }).waitFor();
  await capture('trash');
  await page.getByRole('button', { name: 'Empty the trash' }).click();
  await waitForHeading(page, 'Empty the trash?');
  await capture('trash-empty-confirmation');
  await pressDialogButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Show all 15 files' }).click();
  await page.getByRole('button', { name: 'invoice.pdf' }).waitFor();
  await capture('trash-deletion');
  await page
    .getByRole('button', { name: /\.jpg$/ })
    .last()
    .click();
  await page.getByRole('button', { name: 'Restore', exact: true }).waitFor();
  await capture('trash-file');
  await pressDialogButton(page, 'Restore');
  await page.getByText('Restored 1 file.').waitFor();
  await capture('trash-restored');
  await page.getByRole('button', { name: 'Back', exact: true }).last().click();
  await page.getByRole('button', { name: /SD card/ }).click();
  await page.getByText('Connect SD card').waitFor();
  await capture('trash-deletion-offline');
});

test('a trash that cannot be read', async ({ page, device, launchApp, capture }) => {
  const { addLibrary, trashFiles } = await launchTrash(device);
  const files = readPhotos('Import', 0, 4);
  const laptop = await addLibrary(files, { name: 'Old laptop' });
  await trashFiles(laptop, ...Object.keys(files));
  await launchApp();
  const matches = (call) =>
    getOpenedNames(device, [call], ['listDirectory']).includes(TRASH_DIRECTORY_NAME);
  device.injectFault({ matches, effect: 'fail', repeatCount: Infinity });
  await openTrash(page);
  await page.getByText('The trash on Old laptop could not be read').waitFor();
  await capture('trash-read-failed');
});

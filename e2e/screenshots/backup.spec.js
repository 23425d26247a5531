import fs from 'node:fs';
import { launchWithLibraries } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchBackupCheck } from '@dev/testing/launchBackupCheck';
import {
  SAMPLE_BACKUP_DIRECTORY,
  SAMPLE_LAPTOP_DIRECTORY,
  SAMPLE_PHOTOS_DIRECTORY,
} from '@dev/testing/sampleLibrary';
import { checkBackup, chooseSide, openCleanupTool } from '../support/backup';
import { pressDialogButton, startFileAction } from '../support/fileOperations';
import { test } from '../support/screenshots';
import { openSource } from '../support/sources';

const waitForHeading = (page, name) => page.getByRole('heading', { name }).waitFor();
const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function addSamples(device) {
  const { addLibrary } = await launchWithLibraries(device);
  const laptopFiles = { 'Shoot/broken.jpg': 'not a picture' };
  await addLibrary(laptopFiles, { name: 'Laptop', copyOf: SAMPLE_LAPTOP_DIRECTORY });
  await addLibrary({}, { name: 'Family NAS', kind: 'network', copyOf: SAMPLE_BACKUP_DIRECTORY });
  return addLibrary({}, { name: 'Studio SSD', kind: 'external', copyOf: SAMPLE_PHOTOS_DIRECTORY });
}

test('check a backup', async ({ page, device, launchApp, capture }) => {
  const drive = await addSamples(device);
  await launchApp();
  await checkBackup(page, 'Laptop', 'Laptop');
  await page.getByText('contains the other').waitFor();
  await capture('backup-nested');
  await chooseSide(page, 'Backup', 'Studio SSD');
  await waitForHeading(page, 'are missing');
  await capture('backup');
  await capture('backup-end', { scrollTo: page.getByText(/^Hidden files/) });
  await pressButton(page, 'Copy 4 missing');
  await waitForHeading(page, 'Copy 4 files?');
  await capture('backup-copy');
  await pressDialogButton(page, 'Cancel');
  await pressButton(page, /^Delete what is in both/);
  await waitForHeading(page, 'Delete 11 files?');
  await capture('backup-delete');
  drive.volume.isConnected = false;
  await launchApp();
  await openCleanupTool(page, 'Check a backup');
  await capture('backup-start');
  await pressButton(page, /^Folder, /);
  await pressButton(page, /^Family NAS, /);
  await capture('backup-choose');
  await pressDialogButton(page, 'Close');
  await pressButton(page, 'Laptop, Backup: Studio SSD');
  await page.getByText('Studio SSD is not connected').waitFor();
  await capture('backup-offline');
});

test('a complete backup', async ({ page, device, launchApp, capture }) => {
  const files = { 'a.jpg': 'a.jpg', 'a.xmp': 'a.xmp', 'b.jpg': 'b.jpg' };
  await launchBackupCheck(files, { 'Trip/a.jpg': 'a.jpg' }, device);
  await launchApp();
  await checkBackup(page, 'Phone', 'Drive');
  await pressButton(page, 'Copy 2 missing');
  await pressDialogButton(page, 'File by date');
  await page.getByText('Trip / a.xmp').waitFor();
  await capture('backup-filing');
  await pressDialogButton(page, 'Copy');
  await waitForHeading(page, 'No photo is missing');
  await capture('backup-complete');
});

test('a share that was added twice', async ({ page, device, launchApp, capture }) => {
  const { services, addLibrary } = await launchWithLibraries(device);
  const share = await addLibrary(
    {},
    { name: 'Family NAS', kind: 'network', copyOf: SAMPLE_BACKUP_DIRECTORY },
  );
  const { directory, kind } = share.volume;
  const alias = device.addVolume({ directory, kind, id: 'alias', name: 'Archive' });
  await services.sources.addSource(device.grantAccess(alias));
  await launchApp();
  await checkBackup(page, 'Family NAS', 'Archive');
  await page.getByText('one share that was added twice').waitFor();
  await capture('backup-same-share');
});

test('an emptied backup', async ({ page, device, launchApp, capture }) => {
  const files = { 'a.jpg': 'a.jpg' };
  const { drive } = await launchBackupCheck(files, files, device);
  fs.rmSync(drive.getHostPath('a.jpg'));
  await launchApp();
  await checkBackup(page, 'Phone', 'Drive');
  await page.getByText('Drive looks empty now').waitFor();
  await capture('backup-emptied');
});

test('a backup without access to locations', async ({ page, device, launchApp, capture }) => {
  device.state.mediaLocationStatus = 'denied';
  const files = { 'a.jpg': 'a.jpg' };
  await launchBackupCheck(files, files, device);
  await launchApp();
  await checkBackup(page, 'Phone', 'Drive');
  await page.getByText('Android hides part of each file').waitFor();
  await capture('backup-location-access');
});

test('Storage without files', async ({ page, device, launchApp, capture }) => {
  await launchBackupCheck({}, {}, device);
  await launchApp();
  await openCleanupTool(page, 'Storage');
  await waitForHeading(page, 'Nothing to measure');
  await capture('storage-empty');
});

test('error and loading states', async ({ page, device, launchApp, capture }) => {
  await launchBackupCheck({ 'a.jpg': 'a.jpg' }, {}, device);
  await launchApp();
  const injectQueryFault = (sqlText, effect) => {
    const matches = ({ parameters: [sql] }) => String(sql).includes(sqlText);
    device.injectFault({ matches, effect, code: 'DATABASE_ERROR' });
  };
  const retryButton = page.getByRole('button', { name: 'Try again' });
  const backButton = page.getByRole('button', { name: 'Back', exact: true });

  injectQueryFault('childName', 'fail');
  await openCleanupTool(page, 'Storage');
  await retryButton.waitFor();
  await capture('storage-error');
  await backButton.click();
  await retryButton.waitFor({ state: 'detached' });
  injectQueryFault('childName', 'hang');
  await openCleanupTool(page, 'Storage');
  await page.getByRole('progressbar').first().waitFor();
  await capture('storage-loading');
  await backButton.click();

  injectQueryFault('storedSidecarHashes', 'fail');
  await checkBackup(page, 'Phone', 'Drive');
  await retryButton.waitFor();
  await capture('backup-error');
  device.injectFault({ matches: matchMethod('listDirectory'), effect: 'hang' });
  await retryButton.click();
  await page.getByText(/^Scanning/).waitFor();
  await capture('backup-loading');
});

test('storage', async ({ page, device, launchApp, capture }) => {
  await addSamples(device);
  await launchApp();
  await openCleanupTool(page, 'Storage');
  await waitForHeading(page, 'Largest');
  await capture('storage');
  await capture('storage-end', { scrollTo: page.getByRole('button', { name: /^Trash/ }) });
  await pressButton(page, /^Laptop, /);
  await page.getByRole('button', { name: /^Shoot, / }).waitFor();
  await capture('storage-source');
  await pressButton(page, /^Other files, /);
  await page.getByRole('button', { name: /^GPX, / }).waitFor();
  await capture('storage-unindexed');
  await pressButton(page, /^GPX, /);
  await page.getByText(/^The folders that hold/).waitFor();
  await capture('storage-unindexed-directories');
});

test('delete one part of a pair', async ({ page, device, launchApp, capture }) => {
  await addSamples(device);
  await launchApp();
  await openSource(page, 'Laptop');
  await startFileAction(page, 'Delete', ['DSC_4310.jpg']);
  await page.getByRole('radio', { name: 'Only the RAW' }).click();
  await capture('trash-delete-raw');
});

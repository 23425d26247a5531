import fs from 'node:fs';
import { launchBackupCheck } from '@dev/testing/launchBackupCheck';
import { listTrashedFiles } from '@dev/testing/launchTrash';
import { checkBackup, openCleanupTool } from './support/backup';
import { getTile } from './support/browser';
import { pressDialogButton } from './support/fileOperations';
import { expect, test } from './support/fixtures';

const PHONE_FILES = { 'Import/a.jpg': 'a.jpg', 'Trip/b.jpg': 'b.jpg', 'Trip/b.xmp': 'b.xmp' };
const DRIVE_FILES = { 'renamed.jpg': 'a.jpg' };

test('copies what the backup lacks', async ({ page, device, launchApp }) => {
  const { drive } = await launchBackupCheck(PHONE_FILES, DRIVE_FILES, device);
  await launchApp();
  await checkBackup(page, 'Phone', 'Drive');

  await page.getByRole('button', { name: 'Copy 1 missing' }).click();
  await pressDialogButton(page, 'Copy to same folders');

  await expect(page.getByRole('heading', { name: 'No photo is missing' })).toBeVisible();
  expect(drive.listFiles()).toEqual(['Trip/b.jpg', 'Trip/b.xmp', 'renamed.jpg']);
});

test('files what the backup lacks by date', async ({ page, device, launchApp }) => {
  const { drive } = await launchBackupCheck({ 'IMG_20190714_182241.jpg': 'a.jpg' }, {}, device);
  await launchApp();
  await checkBackup(page, 'Phone', 'Drive');

  await page.getByRole('button', { name: 'Copy 1 missing' }).click();
  await pressDialogButton(page, 'File by date');
  await pressDialogButton(page, 'Copy');

  await expect(page.getByRole('heading', { name: 'No photo is missing' })).toBeVisible();
  expect(drive.listFiles()).toEqual(['2019/07/IMG_20190714_182241.jpg']);
});

test('does not call an emptied backup complete', async ({ page, device, launchApp }) => {
  const { drive } = await launchBackupCheck(DRIVE_FILES, DRIVE_FILES, device);
  fs.rmSync(drive.getHostPath('renamed.jpg'));
  await launchApp();

  await checkBackup(page, 'Phone', 'Drive');

  await expect(page.getByText('Drive looks empty now')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'None missing last time' })).toBeVisible();
});

test('trashes what is in both, with its emptied directory', async ({ page, device, launchApp }) => {
  const { phone } = await launchBackupCheck(PHONE_FILES, DRIVE_FILES, device);
  await launchApp();
  await checkBackup(page, 'Phone', 'Drive');

  await page.getByRole('button', { name: /^Delete what is in both/ }).click();
  await page.getByRole('checkbox', { name: /^Also remove 1 folder/ }).click();
  await pressDialogButton(page, 'Move to trash');

  await expect(page.getByText('0 in both')).toBeVisible();
  expect(listTrashedFiles(phone)).toEqual(['Import/a.jpg']);
  expect(fs.existsSync(phone.getHostPath('Import'))).toBe(false);
});

test('Storage leads to the files of a directory', async ({ page, device, launchApp }) => {
  await launchBackupCheck(PHONE_FILES, DRIVE_FILES, device);
  await launchApp();
  await openCleanupTool(page, 'Storage');

  for (const name of [/^Phone, 2 files/, /^Trip, 1 file/, /^Photos, 1 file/]) {
    await page.getByRole('button', { name }).click();
  }

  await expect(getTile(page, 'b.jpg').last()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Photos' })).toBeVisible();
});

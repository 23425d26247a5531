import { pressDialogButton } from './fileOperations';

/** Opens Check a backup or Storage from a main screen. */
export async function openCleanupTool(page, name) {
  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

/** Chooses the source `sourceName` for the side Folder or Backup. */
export async function chooseSide(page, side, sourceName) {
  await page.getByRole('button', { name: new RegExp(`^${side}, `) }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${sourceName}, `) })
    .click();
  await pressDialogButton(page, 'Choose this folder');
}

export async function checkBackup(page, sourceName, backupName) {
  await openCleanupTool(page, 'Check a backup');
  await chooseSide(page, 'Folder', sourceName);
  await chooseSide(page, 'Backup', backupName);
}

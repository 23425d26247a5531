import { launchWithLibraries } from '@dev/testing/fileOperations';
import { listTrashedFiles } from '@dev/testing/launchTrash';
import { getTile } from './support/browser';
import { pressDialogButton, startFileAction } from './support/fileOperations';
import { expect, test } from './support/fixtures';
import { openSource } from './support/sources';
import { longPress } from './support/touch';
import { openTrash } from './support/trash';

async function startDirectoryDelete({ page, device, launchApp }) {
  const { addLibrary } = await launchWithLibraries(device);
  const library = await addLibrary(['a.jpg', 'Trip/b.jpg', 'Trip/c.avi', 'Trip/notes.txt']);
  await launchApp();
  await openSource(page, 'Photos');
  await longPress(page, page.getByRole('button', { name: 'Trip' }), page.getByRole('dialog'));
  await pressDialogButton(page, 'Delete');
  return library;
}

test('Undo brings a trashed photo back to the Browser', async ({ page, device, launchApp }) => {
  const library = await (await launchWithLibraries(device)).addLibrary(['a.jpg', 'b.jpg']);
  await launchApp();
  await openSource(page, 'Photos');
  await startFileAction(page, 'Delete', ['a.jpg']);
  await pressDialogButton(page, 'Move to trash');
  await getTile(page, 'a.jpg').waitFor({ state: 'hidden' });

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getTile(page, 'a.jpg')).toBeVisible();
  expect(library.listFiles()).toEqual(['a.jpg', 'b.jpg']);
});

test('counts the kinds of files in a directory', async ({ page, device, launchApp }) => {
  await startDirectoryDelete({ page, device, launchApp });

  await expect(page.getByText('“Trip” holds 1 photo, 1 video and 1 other file')).toBeVisible();
});

test('deletes a directory permanently', async ({ page, device, launchApp }) => {
  const library = await startDirectoryDelete({ page, device, launchApp });

  await pressDialogButton(page, 'Delete permanently');

  await expect(page.getByText('Deleted “Trip” and freed')).toBeVisible();
  await expect(getTile(page, 'b.jpg')).toBeHidden();
  expect(library.listFiles()).toEqual(['a.jpg']);
});

test('restores a trashed directory after a restart', async ({ page, device, launchApp }) => {
  const library = await startDirectoryDelete({ page, device, launchApp });
  await pressDialogButton(page, 'Move to trash');
  await page.getByText('Moved “Trip” to the trash.').waitFor();
  await launchApp();
  await openTrash(page);
  await page.getByRole('button', { name: /^Today, .* 3 files/ }).click();

  await page.getByRole('button', { name: 'Restore all', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'The trash is empty' })).toBeVisible();
  expect(listTrashedFiles(library)).toEqual([]);
  expect(library.listFiles()).toHaveLength(4);
});

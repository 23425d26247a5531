import { launchWithLibraries } from '@dev/testing/fileOperations';
import { getTile } from './support/browser';
import { getNameField, pressDialogButton, startFileAction } from './support/fileOperations';
import { expect, test } from './support/fixtures';
import { openSource } from './support/sources';

test('acceptance 10: an invalid character is named and the file is unchanged', async ({
  page,
  device,
  launchApp,
}) => {
  const library = await (await launchWithLibraries(device)).addLibrary(['photo.jpg']);
  await launchApp();
  await openSource(page, 'Photos');
  await startFileAction(page, 'Rename', ['photo.jpg']);

  await getNameField(page).fill('a/b');
  await pressDialogButton(page, 'Rename');

  await expect(page.getByRole('alert')).toContainText('A name cannot contain “/”.');
  expect(library.listFiles()).toEqual(['photo.jpg']);
  expect(library.readFile('photo.jpg')).toEqual(library.contents['photo.jpg']);
});

async function moveToDrive({ page, device, launchApp }) {
  const { addLibrary } = await launchWithLibraries(device);
  const phone = await addLibrary(['a.jpg', 'a.xmp', 'b.jpg']);
  const drive = await addLibrary(['c.jpg'], { name: 'Drive', kind: 'external' });
  await launchApp();
  await openSource(page, 'Photos');
  await startFileAction(page, 'Move', ['a.jpg']);
  await pressDialogButton(page, 'All sources');
  await pressDialogButton(page, 'Drive, 1 file');
  await pressDialogButton(page, 'Choose this folder');
  await pressDialogButton(page, 'Move');
  await expect(page.getByText('Moved 2 files to “Drive”.')).toBeVisible();
  return { phone, drive };
}

test('moves a photo with its sidecar to another source', async ({ page, device, launchApp }) => {
  const { drive } = await moveToDrive({ page, device, launchApp });

  await expect(getTile(page, 'a.jpg')).toBeHidden();
  expect(drive.listFiles()).toEqual(['a.jpg', 'a.xmp', 'c.jpg']);
});

test('undoes a move from its toast', async ({ page, device, launchApp }) => {
  const { phone, drive } = await moveToDrive({ page, device, launchApp });

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('The change was undone.')).toBeVisible();
  await expect(getTile(page, 'a.jpg')).toBeVisible();
  expect([phone.listFiles(), drive.listFiles()]).toEqual([['a.jpg', 'a.xmp', 'b.jpg'], ['c.jpg']]);
});

test('files photos by month under their dates', async ({ page, device, launchApp }) => {
  const names = ['IMG_20190714_182241.jpg', 'scan.jpg'];
  const library = await (await launchWithLibraries(device)).addLibrary(names);
  await launchApp();
  await openSource(page, 'Photos');
  await startFileAction(page, 'Move', names);
  await pressDialogButton(page, 'Choose this folder');
  await page.getByRole('radio', { name: 'By month' }).click();
  await pressDialogButton(page, 'Add Date');

  await pressDialogButton(page, 'Move');

  await expect(page.getByText('Moved 2 files to “Photos”.')).toBeVisible();
  expect(library.listFiles()).toEqual(['2019/07/2019-07-14.jpg', 'Undated/scan.jpg']);
});

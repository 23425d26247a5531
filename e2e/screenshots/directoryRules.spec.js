import { launchWithLibraries } from '@dev/testing/fileOperations';
import { pressDialogButton } from '../support/fileOperations';
import { test } from '../support/screenshots';

const ORIGINALS_PATH = 'Family archive/Scanned by grandfather/Originals 1962 to 1978';

async function openRules(page) {
  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await page.getByRole('button', { name: /^Protected folders/ }).click();
}

async function addArchive(device) {
  const { services, addLibrary } = await launchWithLibraries(device);
  const paths = [`${ORIGINALS_PATH}/a.jpg`, 'Duplicates/b.jpg'];
  return { services, library: await addLibrary(paths, { name: 'Studio SSD' }) };
}

test('the first protected directory', async ({ page, device, launchApp, capture }) => {
  await addArchive(device);
  await launchApp();
  await openRules(page);
  await page.getByRole('heading', { name: 'Protect your backup' }).waitFor();
  await capture('rules-none');

  await page.getByRole('button', { name: 'Protect a folder' }).click();
  await page.getByRole('dialog').getByText('Studio SSD').click();
  for (const name of ORIGINALS_PATH.split('/')) {
    await pressDialogButton(page, name);
  }
  await page.getByText('No folders in here').waitFor();
  await capture('rules-choose');
});

test('protected and excluded directories', async ({ page, device, launchApp, capture }) => {
  const { services, library } = await addArchive(device);
  const { addDirectoryRule } = services.duplicates;
  await addDirectoryRule({ ...library.locate(ORIGINALS_PATH), kind: 'protected' });
  await addDirectoryRule({ ...library.locate('Duplicates'), kind: 'excluded' });
  await launchApp();
  await openRules(page);
  await page.getByRole('heading', { name: 'Left out' }).waitFor();
  await capture('rules');
});

import { launchWithLibraries } from '@dev/testing/fileOperations';
import { pressDialogButton } from '../support/fileOperations';
import { test } from '../support/screenshots';

const ORIGINALS_PATH = 'Family archive/Scanned by grandfather/Originals 1962 to 1978';

async function openRules(page) {
  await page.getByRole('tab', { name: 'Duplicates' }).click();
  await page.getByRole('button', { name: /^Protected folders/ }).click();
}

test('protected and excluded directories', async ({ page, device, launchApp, capture }) => {
  const { services, addLibrary } = await launchWithLibraries(device);
  const library = await addLibrary([`${ORIGINALS_PATH}/a.jpg`, 'Duplicates/b.jpg'], {
    name: 'Studio SSD',
  });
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

  await pressDialogButton(page, 'Protect');
  await page.getByRole('button', { name: /^Stop protecting/ }).waitFor();
  await services.duplicates.addDirectoryRule({ ...library.locate('Duplicates'), kind: 'excluded' });
  await launchApp();
  await openRules(page);
  await page.getByRole('heading', { name: 'Left out' }).waitFor();
  await capture('rules');
});

import fs from 'node:fs';
import { buildImages } from '@dev/testing/buildImage';
import { launchWithLibraries } from '@dev/testing/fileOperations';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { pressDialogButton } from '../support/fileOperations';
import { test } from '../support/screenshots';

const PATHS = ['DSC_0101.jpg', 'DSC_0102.jpg', 'DSC_0103.jpg', 'Scans/1978.jpg'];

const waitForHeading = (page, name) => page.getByRole('heading', { name }).waitFor();

async function addTaggedLibrary(device, extraFiles) {
  const { services, addLibrary } = await launchWithLibraries(device);
  const files = { ...(await buildImages(PATHS)), ...extraFiles };
  const library = await addLibrary(files, { name: 'Harbor' });
  await services.tags.addTag(await library.getRowIds(...PATHS), 'Portfolio');
  return { services, library };
}

async function openSaveSheet(page) {
  await page.getByRole('button', { name: 'Options for Harbor' }).click();
  await pressDialogButton(page, 'Save to sidecars');
}

test('save to sidecars', async ({ page, device, launchApp, capture }) => {
  const { library } = await addTaggedLibrary(device, {
    'DSC_0101.nef': await buildRaw('nef'),
    'DSC_0103.jpg.xmp': '<x:xmpmeta',
  });
  await launchApp();
  await openSaveSheet(page);
  await page.getByText('4 photos have unsaved changes').waitFor();
  await capture('sidecars-sheet');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await waitForHeading(page, '1 photo not saved');
  await capture('sidecars-failures');
  fs.rmSync(library.getHostPath('DSC_0103.jpg.xmp'));
  await pressDialogButton(page, 'Try again');
  await page.getByText('Saved the changes of 1 photo.').waitFor();
  await openSaveSheet(page);
  await page.getByText('No unsaved changes').waitFor();
  await capture('sidecars-nothing');
});

test('import', async ({ page, device, launchApp, capture }) => {
  const { services, library } = await addTaggedLibrary();
  await services.duplicates.addDirectoryRule({ ...library.locate('Scans'), kind: 'protected' });
  const bytes = await services.appStorage.readFile(await services.transfer.stageExport());
  const volume = device.createVolume({
    files: { 'whole.json': bytes, 'damaged.json': bytes.slice(0, -9) },
  });
  await launchApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  const importButton = page.getByRole('button', { name: /^Import,/ });
  device.queuePick(volume, 'damaged.json');
  await importButton.click();
  await waitForHeading(page, 'Not imported');
  await capture('transfer-refused');
  await pressDialogButton(page, 'Close');
  device.queuePick(volume, 'whole.json');
  await importButton.click();
  await waitForHeading(page, 'Imported');
  await capture('transfer-imported');
  await pressDialogButton(page, 'Done');
  const waitingButton = page.getByRole('button', { name: /^Imported, not found yet/ });
  await capture('transfer-settings', { scrollTo: waitingButton });
  await waitingButton.click();
  await waitForHeading(page, 'Not found yet');
  await capture('transfer-waiting');
});

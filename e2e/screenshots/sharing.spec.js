import fs from 'node:fs';
import path from 'node:path';
import { joinBytes } from '@dev/testing/formats/binary';
import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { startFileAction } from '../support/fileOperations';
import { test } from '../support/screenshots';
import { openSource } from '../support/sources';

const COAST_DIRECTORY = path.join(SAMPLE_PHOTOS_DIRECTORY, 'Coast');
const PHOTO_NAMES = fs
  .readdirSync(COAST_DIRECTORY)
  .filter((name) => name.endsWith('.jpg'))
  .slice(0, 7);

async function startSharing({ page, device, launchApp }, otherFiles = {}) {
  const photos = PHOTO_NAMES.map((name) => [
    name,
    fs.readFileSync(path.join(COAST_DIRECTORY, name)),
  ]);
  const files = { ...Object.fromEntries(photos), ...otherFiles };
  await (await launchServices(device)).addSource({ files });
  await launchApp();
  await openSource(page, 'Photos');
  await startFileAction(page, 'Share', Object.keys(files));
  await page.getByRole('switch').waitFor();
}

test('share', async ({ page, device, launchApp, capture }) => {
  await startSharing({ page, device, launchApp });
  await capture('share-sheet');
  await page.getByRole('switch').click();
  await page.getByRole('radio', { name: '2048 pixels' }).click();
  await capture('share-with-location');
});

test('share with a file that is left out', async ({ page, device, launchApp, capture }) => {
  await startSharing(
    { page, device, launchApp },
    { '00012.mpg': joinBytes('\0\0\x01\xba', 'MDPM') },
  );
  await page.getByRole('dialog').getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('heading', { name: '1 file is left out' }).waitFor();
  await capture('share-left-out');
});

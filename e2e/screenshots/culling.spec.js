import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { launchWithLibraries } from '@dev/testing/fileOperations';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { getTile, selectFiles } from '../support/browser';
import { pressDialogButton } from '../support/fileOperations';
import { expect, test } from '../support/screenshots';
import { openSource } from '../support/sources';
import { openViewer } from '../support/viewer';

const DARKTABLE_SIDECAR = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:darktable="http://darktable.sf.net/"
  xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:Rating="1" darktable:history_end="7"/>
</rdf:RDF></x:xmpmeta>`;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Pairs in mixed letter case, an edited RAW file, single files and a Live Photo. */
async function buildShoot() {
  const directory = path.join(SAMPLE_PHOTOS_DIRECTORY, 'Coast');
  const names = fs.readdirSync(directory).filter((name) => name.endsWith('.jpg'));
  const buildStill = (index) => sharp(path.join(directory, names[index % names.length])).toBuffer();
  return {
    'DSC_01.jpg': await buildStill(0),
    'DSC_01.NEF': await buildRaw('nef'),
    'DSC_01.NEF.xmp': DARKTABLE_SIDECAR,
    'DSC_02.jpg': await buildStill(1),
    'dsc_02.nef': await buildRaw('nef'),
    'DSC_03.jpg': await buildStill(2),
    'DSC_03.nef': await buildRaw('nef'),
    'DSC_04.nef': await buildRaw('nef'),
    'DSC_05.jpg': await buildStill(3),
    'IMG_06.jpg': await buildStill(4),
    'IMG_06.mov': buildVideo(),
  };
}

async function chooseMoreAction(page, name) {
  await getButton(page, 'More').click();
  await pressDialogButton(page, name);
}

test('culling a shoot', async ({ page, device, launchApp, capture }) => {
  const { addLibrary } = await launchWithLibraries(device);
  const library = await addLibrary(await buildShoot(), { name: 'Harbor' });
  const readSidecar = (name) => fs.readFileSync(library.getHostPath(name), 'utf8');
  await launchApp();
  await openSource(page, 'Harbor');
  await page.getByRole('radio', { name: /^Rejected/ }).click();
  await page.getByText('No photos with this rating').waitFor();
  await capture('browser-empty-rating');
  await page.getByRole('radio', { name: 'All' }).click();
  await selectFiles(page, ['DSC_01.jpg', 'DSC_02.jpg']);

  await chooseMoreAction(page, 'Rate');
  await page.getByRole('heading', { name: 'Rate 2 photos' }).waitFor();
  await capture('culling-rating-sheet');
  await page.getByRole('radio', { name: '4 stars', exact: true }).click();
  await page.getByText('2 photos rated').waitFor();
  await capture('culling-rated');

  await chooseMoreAction(page, 'Compare');
  await page.getByRole('radio', { name: '5 stars', exact: true }).first().click();
  await capture('culling-compare');
  await getButton(page, 'Back').last().click();

  await chooseMoreAction(page, 'Change date');
  await page.getByRole('textbox', { name: 'Year' }).fill('2019');
  await capture('culling-date');
  await pressDialogButton(page, 'Set date');
  await page.getByText('Changed the date of 2 photos.').waitFor();

  await chooseMoreAction(page, 'Save to sidecars');
  await page.getByText('2 photos have unsaved changes').waitFor();
  await expect(getButton(page, 'Undo')).toBeHidden();
  await capture('culling-sidecars');
  await pressDialogButton(page, 'Save');
  await page.getByText('Saved the changes of 2 photos.').waitFor();
  expect(readSidecar('DSC_01.NEF.xmp')).toContain('darktable:history_end="7"');
  expect(readSidecar('dsc_02.xmp')).toContain('2019');

  await getButton(page, 'Delete').click();
  await page.getByRole('radio', { name: 'Only the JPEG' }).click();
  await capture('culling-delete-jpeg');
  await page.getByRole('dialog').last().getByRole('button', { name: /trash/i }).first().click();
  await getTile(page, 'DSC_01.NEF').waitFor();
  await capture('culling-raw-files-kept');

  await openViewer(page, 'IMG_06.jpg');
  await capture('culling-live-photo');
  await page.getByRole('radio', { name: 'IMG_06.mov' }).click();
  await capture('culling-live-video');
});

import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { launchServices } from '@dev/testing/launchServices';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { chooseSort, getTile } from '../support/browser';
import { test } from '../support/screenshots';
import { openSource } from '../support/sources';
import { pinch } from '../support/touch';
import { openViewer } from '../support/viewer';

const CENTER = { x: 195, y: 300 };
const LONG_NAME = 'Grandmother and the neighbors in front of the old bakery, second print.jpg';
const SPARSE_NAMES = ['Zebra', 'Øresund', 'Łódź', 'Œuvre', 'x', 'x (2)', 'x-edit', 'Été', 'Oslo'];
const CAMERAS = ['iPhone 15', 'iPhone 4', 'Canon EOS 5D Mark IV with a battery grip'];
const SHOOT_FILE_COUNT = 14;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** One dense shoot, a photo or two a year before it, a panorama and an empty file. */
async function buildArchive() {
  const samplePaths = fs
    .readdirSync(SAMPLE_PHOTOS_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.jpg'))
    .sort();
  const entries = [
    ...SPARSE_NAMES.map((stem, index) => [
      `${stem}.jpg`,
      `${2012 + (index >> 1)}:0${index + 1}:14`,
    ]),
    [LONG_NAME, '1998:09:30'],
    ...Array.from({ length: SHOOT_FILE_COUNT }, (_, index) => [
      `IMG_${index + 1}.jpg`,
      `2024:09:${20 + (index % 3)}`,
    ]),
  ];
  const files = { 'Empty.jpg': '' };
  for (const [index, [name, date]] of entries.entries()) {
    const [width, height] = { 1: [400, 600], 6: [1200, 200] }[index % 7] ?? [600, 400];
    files[name] = await sharp(path.join(SAMPLE_PHOTOS_DIRECTORY, samplePaths[2 * index]))
      .resize(width, height)
      .withExif({
        IFD0: { Model: CAMERAS[index % CAMERAS.length] },
        IFD2: { DateTimeOriginal: `${date} 10:${10 + index}:00` },
      })
      .toBuffer();
  }
  return files;
}

async function openArchive({ page, device, launchApp }) {
  const name = 'Family archive, scanned and unsorted';
  await (await launchServices(device)).addSource({ name, files: await buildArchive() });
  await launchApp();
  await openSource(page, name);
  await getTile(page, 'IMG_1.jpg').hover({ trial: true });
}

test('headers and captions of an archive', async ({ page, device, launchApp, capture }) => {
  await openArchive({ page, device, launchApp });
  await pinch(page, CENTER, 240, 120);
  await page.getByRole('heading', { name: '2012', exact: true }).waitFor();
  await capture('browser-years');

  await getButton(page, 'Show proof sheet').click();
  await chooseSort(page, 'Name');
  await capture('browser-proof-sheet-by-name');

  await getButton(page, 'Sort').click();
  await getButton(page, 'Camera, lens, ISO, keyword, tag').click();
  await capture('browser-sort-sheet-expanded', { scrollTo: page.getByText('Thumbnail size') });

  await page.getByRole('radio', { name: 'Camera' }).click();
  await capture('browser-proof-sheet-by-camera');

  await getButton(page, 'Select').click();
  await capture('browser-selection-empty');
});

test('files of an archive in the Viewer', async ({ page, device, launchApp, capture }) => {
  await openArchive({ page, device, launchApp });
  await chooseSort(page, 'Name');
  await openViewer(page, LONG_NAME);
  await page.getByText('Hold to drag into another app').waitFor();
  await capture('viewer-first-use');

  await getButton(page, 'Drag to another app').click();
  await getButton(page, 'Rate').click();
  await capture('viewer-toast');

  await getButton(page, 'Info').click();
  await capture('viewer-info-long-name');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').last().click();
  await openViewer(page, 'Empty.jpg');
  await getButton(page, 'Try again').waitFor();
  await capture('viewer-empty-file');
});

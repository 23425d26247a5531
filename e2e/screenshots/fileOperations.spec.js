import fs from 'node:fs';
import path from 'node:path';
import { launchWithLibraries } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { getNameField, pressDialogButton, startFileAction } from '../support/fileOperations';
import { test } from '../support/screenshots';
import { openSource } from '../support/sources';
import { longPress } from '../support/touch';

const COAST_DIRECTORY = path.join(SAMPLE_PHOTOS_DIRECTORY, 'Coast');
const NAMES = ['sea-cliffs.jpg', 'beach-boardwalk.jpg', 'DJI_0412.jpg', 'DJI_0418.jpg'];

const readPhoto = (name) => fs.readFileSync(path.join(COAST_DIRECTORY, name));
const waitForHeading = (page, name) => page.getByRole('heading', { name }).waitFor();

async function arrangeLibraries(device, volumeOptions) {
  const context = await launchWithLibraries(device);
  const travelFiles = {
    'sea-cliffs.nef': readPhoto('sea-cliffs.jpg'),
    'sea-cliffs.jpg.xmp': '<x:xmpmeta/>',
    'Italy/harbor.jpg': readPhoto('harbor-village-dusk.jpg'),
    'Italy/boats.jpg': readPhoto('boats-on-the-beach.jpg'),
    'Italy/tickets.pdf': 'tickets',
    'Greece/dji_0412.jpg': readPhoto('IMG_7731.jpg'),
    'Greece/dji_0418.jpg': readPhoto('beach-from-above.jpg'),
  };
  const travel = await context.addLibrary(travelFiles, {
    name: 'Travel',
    copyOf: COAST_DIRECTORY,
    ...volumeOptions,
  });
  const drive = await context.addLibrary(['a.jpg'], { name: 'Studio SSD', kind: 'external' });
  return { ...context, travel, drive };
}

async function openTravel({ page, device, launchApp }, volumeOptions) {
  const context = await arrangeLibraries(device, volumeOptions);
  await launchApp();
  await openSource(page, 'Travel');
  return context;
}

async function openRecentOperations(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Recent file changes' }).click();
}

test('rename', async ({ page, device, launchApp, capture }) => {
  await openTravel({ page, device, launchApp });
  await startFileAction(page, 'Rename', ['sea-cliffs.jpg']);
  await getNameField(page).fill('Cliffs of Moher');
  await capture('operations-rename');
  await getNameField(page).fill('a/b');
  await capture('operations-rename-invalid');
  await getNameField(page).fill('beach-boardwalk');
  await pressDialogButton(page, 'Rename');
  await waitForHeading(page, 'Name already taken');
  await capture('operations-rename-conflict');
});

test('batch rename', async ({ page, device, launchApp, capture }) => {
  await openTravel({ page, device, launchApp });
  await startFileAction(page, 'Rename', NAMES);
  await getNameField(page).fill('Coast ');
  await pressDialogButton(page, 'Add Date');
  await pressDialogButton(page, 'Add Counter');
  await capture('operations-batch-rename');
});

test('destination, conflict and Undo', async ({ page, device, launchApp, capture }) => {
  const { drive } = await openTravel({ page, device, launchApp });
  await startFileAction(page, 'Move', NAMES);
  await page.getByRole('dialog').getByText('Greece').waitFor();
  await capture('operations-destination');
  await pressDialogButton(page, 'New folder');
  await capture('operations-new-directory');
  await pressDialogButton(page, 'Cancel');
  await pressDialogButton(page, 'All sources');
  await capture('operations-destination-sources');
  drive.volume.isConnected = false;
  await pressDialogButton(page, 'Studio SSD, 1 file');
  await page.getByText('Source not reachable').waitFor();
  await capture('operations-destination-unreachable');
  await pressDialogButton(page, 'All sources');
  await page.getByRole('dialog').getByText('Travel').click();
  await pressDialogButton(page, 'Greece');
  await page.getByText('No folders in here').waitFor();
  await capture('operations-destination-empty');
  await pressDialogButton(page, 'Choose this folder');
  await page.getByText('2 names are taken').waitFor();
  await capture('operations-filing-conflict');
  await pressDialogButton(page, 'Move');
  await waitForHeading(page, '2 names already taken');
  await capture('operations-conflict');
  await pressDialogButton(page, 'Keep both');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await capture('operations-undo');
});

test('a directory whose name is taken', async ({ page, device, launchApp, capture }) => {
  const { operations, drive } = await arrangeLibraries(device);
  await operations.createDirectory(drive.locate(), 'Italy');
  await launchApp();
  await openSource(page, 'Travel');
  await longPress(page, page.getByRole('button', { name: 'Italy' }), page.getByRole('dialog'));
  await pressDialogButton(page, 'Move');
  await pressDialogButton(page, 'All sources');
  await pressDialogButton(page, 'Studio SSD, 1 file');
  await pressDialogButton(page, 'Move here');
  await waitForHeading(page, 'Name already taken');
  await capture('operations-directory-conflict');
});

test('filing by date', async ({ page, device, launchApp, capture }) => {
  const { operations, travel, drive, runPlan } = await arrangeLibraries(device);
  const rowIds = await travel.getRowIds('IMG_7731.jpg');
  await runPlan(operations.planTransfer('copy', rowIds, travel.locate('Italy')));
  const destination = await operations.createDirectory(drive.locate(), 'Photos');
  await runPlan(operations.planTransfer('copy', rowIds, destination));
  await launchApp();
  await openSource(page, 'Travel');
  await startFileAction(page, 'Move', NAMES);
  await page.getByRole('radio', { name: 'By month' }).click();
  await pressDialogButton(page, 'Add Date');
  await pressDialogButton(page, 'Add Name');
  await page
    .getByText(/ \/ \d{4}-\d\d-\d\d_/)
    .first()
    .waitFor();
  await capture('operations-filing');
  await getNameField(page).fill('?');
  await capture('operations-filing-invalid');
  drive.volume.isConnected = false;
  await getNameField(page).fill(' trip');
  await page.getByText('Source not reachable').waitFor();
  await capture('operations-filing-unreachable');
  drive.volume.isConnected = true;
  await page.getByRole('button', { name: /^Destination/ }).click();
  await page.getByRole('button', { name: 'Recent: Travel / Italy' }).waitFor();
  await capture('operations-destination-recent');
});

test('progress and summary', async ({ page, device, launchApp, capture }) => {
  const { travel } = await openTravel({ page, device, launchApp }, { canMove: false });
  let releaseCopy;
  const release = new Promise((resolve) => (releaseCopy = resolve));
  const matches = matchMethod('copyFile');
  device.injectFault({ matches, skipCount: 1, effect: 'corrupt' });
  device.injectFault({ matches, skipCount: 3, effect: 'delay', result: release });
  await startFileAction(page, 'Move', NAMES);
  await pressDialogButton(page, 'Italy');
  await pressDialogButton(page, 'Choose this folder');
  await pressDialogButton(page, 'Move');
  await page.getByText('4 of 6').waitFor();
  await capture('operations-progress');
  travel.volume.isFull = true;
  releaseCopy();
  await waitForHeading(page, 'Move not finished');
  await capture('operations-summary');
});

test('no recent operations', async ({ page, launchApp, capture }) => {
  await launchApp();
  await openRecentOperations(page);
  await waitForHeading(page, 'No changes yet');
  await capture('operations-recent-empty');
});

test('recent operations', async ({ page, device, launchApp, capture }) => {
  const { operations, travel, drive, runPlan, planRename } = await arrangeLibraries(device);
  await runPlan(operations.planDelete(await travel.getRowIds('IMG_7731.jpg')));
  await runPlan(operations.planDirectoryRename(travel.locate('Italy'), 'Liguria'));
  await runPlan(planRename(await travel.getRowIds('beach-from-above.jpg'), 'Praia da Luz'));
  device.injectFault({ matches: matchMethod('copyFile'), skipCount: 1, effect: 'corrupt' });
  await runPlan(operations.planTransfer('move', await travel.getRowIds(...NAMES), drive.locate()));
  await launchApp();
  await openRecentOperations(page);
  await page.getByText('Not finished').waitFor();
  await capture('operations-recent');
  await page
    .getByRole('button', { name: /^Details/ })
    .first()
    .click();
  await page.getByText('The copy did not match').first().waitFor();
  await capture('operations-details');
});

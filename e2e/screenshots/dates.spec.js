import path from 'node:path';
import { launchWithLibraries } from '@dev/testing/fileOperations';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { selectFiles } from '../support/browser';
import { pressDialogButton } from '../support/fileOperations';
import { test } from '../support/screenshots';
import { openSource } from '../support/sources';

const NAMES = ['sea-cliffs.jpg', 'beach-boardwalk.jpg', 'DJI_0412.jpg'];

const getField = (page, name) => page.getByRole('textbox', { name });

test('change date', async ({ page, device, launchApp, capture }) => {
  const { services, addLibrary } = await launchWithLibraries(device);
  const copyOf = path.join(SAMPLE_PHOTOS_DIRECTORY, 'Coast');
  const library = await addLibrary({}, { name: 'Travel', copyOf });
  await services.dates.setDate(await library.getRowIds('DJI_0412.jpg'), '2026-07');
  await launchApp();
  await openSource(page, 'Travel');
  await selectFiles(page, NAMES);
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await pressDialogButton(page, 'Change date');
  await getField(page, 'Year').fill('1965');
  await getField(page, 'Day').fill('31');
  await capture('dates-invalid');
  await pressDialogButton(page, 'Month: Unknown');
  await capture('dates-month');
  await page.getByRole('radio', { name: 'July' }).click();
  await getField(page, 'Day').fill('');
  await capture('dates-set');
  await page.getByRole('radio', { name: 'Shift' }).click();
  await getField(page, 'Hours').fill('9');
  await capture('dates-shift');
});

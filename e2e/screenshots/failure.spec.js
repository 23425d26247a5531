import { buildImages } from '@dev/testing/buildImage';
import { damageTable } from '@dev/testing/databaseFiles';
import { launchServices } from '@dev/testing/launchServices';
import { crashScreen } from '../support/failure';
import { test } from '../support/screenshots';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function indexSameNamedSources(device) {
  const { addSource } = await launchServices(device);
  await addSource({ name: 'DCIM', files: await buildImages(['a.jpg', 'b.jpg']) });
  return addSource({ name: 'DCIM', kind: 'external', files: await buildImages(['c.jpg']) });
}

test('a failed screen, the log and the policy', async ({ page, device, launchApp, capture }) => {
  await crashScreen({ page, device, launchApp });
  await capture('failure-screen');
  await pressButton(page, 'Back to Sources');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Error log');
  await page.getByRole('button', { name: 'Share log' }).waitFor();
  await capture('error-log');
  await pressButton(page, 'Clear log');
  await page.getByText('No errors').waitFor();
  await capture('error-log-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Privacy policy');
  await capture('privacy-policy');
});

test('a slow launch', async ({ page, device, launchApp, capture }) => {
  let finishLaunch;
  device.injectFault({
    matches: (call) => call.methodName === 'open',
    effect: 'delay',
    result: new Promise((resolve) => (finishLaunch = resolve)),
  });
  const launch = launchApp();
  await page.getByTestId('slow-launch').waitFor();
  await capture('launch-slow');
  finishLaunch();
  await launch;
});

test('damaged user data', async ({ device, launchApp, capture }) => {
  await indexSameNamedSources(device);
  await damageTable(device, 'user', 'search_queries');
  await launchApp();
  await capture('failure-user-data');
});

test('a damaged index and a source name', async ({ page, device, launchApp, capture }) => {
  const { volume } = await indexSameNamedSources(device);
  await damageTable(device, 'main', 'source_counts');
  volume.isConnected = false;
  await launchApp();
  await page.getByText('The index is being rebuilt').waitFor();
  await capture('failure-index');
  await pressButton(page, 'Close');
  await capture('sources-same-name');
  await pressButton(page, 'Options for DCIM (2)');
  await pressButton(page, 'Rename');
  await capture('source-rename');
  await page.getByLabel('Name in Proofsheet').fill('DCIM');
  await pressButton(page, 'Rename');
  await page.getByText('Another source has that name.').waitFor();
  await capture('source-rename-invalid');
});

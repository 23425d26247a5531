import { test } from '../support/screenshots';

// The button appears after the last case.
const RUN_TIMEOUT_MS = 100_000;

test('device check', async ({ page, device, launchApp, capture }) => {
  device.queuePick(device.createVolume({ hasTrash: true }));
  device.injectFault({ effect: 'fail', matches: ({ methodName }) => methodName === 'trashEntry' });
  await launchApp('deviceCheck');
  await capture('device-check-start');

  await page.getByRole('button', { name: 'Choose a folder' }).click();
  await page.getByRole('button', { name: 'Share report' }).waitFor({ timeout: RUN_TIMEOUT_MS });
  await capture('device-check-results');
});

import { test } from '../support/screenshots';

test('device check', async ({ page, device, launchApp, capture }) => {
  device.queuePick(device.createVolume({ hasTrash: true }));
  device.injectFault({ effect: 'fail', matches: ({ methodName }) => methodName === 'trashEntry' });
  await launchApp('deviceCheck');
  await capture('device-check-start');

  await page.getByRole('button', { name: 'Choose a folder' }).click();
  await page.getByRole('button', { name: 'Share report' }).waitFor();
  await capture('device-check-results', { isMain: true });
});

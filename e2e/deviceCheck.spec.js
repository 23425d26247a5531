import fs from 'node:fs';
import { expect, test } from './support/fixtures';

// The button appears after the last case.
const RUN_TIMEOUT_MS = 100_000;

test('the device check passes in the preview and shares its report', async ({
  page,
  device,
  launchApp,
}) => {
  device.queuePick(device.createVolume({ hasTrash: true }));
  await launchApp('deviceCheck');

  await page.getByRole('button', { name: 'Choose a folder' }).click();
  await page.getByRole('button', { name: 'Share report' }).click({ timeout: RUN_TIMEOUT_MS });

  await expect.poll(() => device.state.sharedItems).toHaveLength(1);
  const [reportPath] = device.state.sharedItems[0].hostPaths;
  expect(fs.readFileSync(reportPath, 'utf8')).toMatch(/^\d{2,} passed, 0 failed/m);
});

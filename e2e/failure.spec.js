import fs from 'node:fs';
import { crashScreen } from './support/failure';
import { expect, test } from './support/fixtures';

test('a screen that throws offers a way back to Sources', async ({ page, device, launchApp }) => {
  await crashScreen({ page, device, launchApp });

  await page.getByRole('button', { name: 'Back to Sources' }).click();

  await expect(page.getByRole('button', { name: /^Travel, / })).toBeVisible();
});

test('the shared error log has the failure of a screen', async ({ page, device, launchApp }) => {
  await crashScreen({ page, device, launchApp });
  await page.getByRole('button', { name: 'Back to Sources' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Error log' }).click();

  await page.getByRole('button', { name: 'Share log' }).click();

  await expect.poll(() => device.state.sharedItems).toHaveLength(1);
  const [logPath] = device.state.sharedItems[0].hostPaths;
  expect(fs.readFileSync(logPath, 'utf8')).toMatch(/ screen x1 RangeError/);
});

import { expect, test } from './support/fixtures';

test('an open sheet moves to the top when a rotation leaves it too little height', async ({
  page,
  launchApp,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click({ trial: true });

  await page.setViewportSize({ width: 568, height: 320 });

  const heading = page.getByRole('heading', { name: 'Language' });
  await expect.poll(async () => (await heading.boundingBox()).y).toBeLessThan(60);
});

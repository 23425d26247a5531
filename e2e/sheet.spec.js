import { expect, test } from './support/fixtures';

test('a tall sheet moves to the top when its window gets shorter', async ({
  page,
  device,
  launchApp,
}) => {
  device.state.servers = [{ name: 'DiskStation', host: 'diskstation.local' }];
  await launchApp();
  await page.getByRole('button', { name: 'Find network shares' }).click();
  await page.getByRole('button', { name: 'DiskStation' }).click();
  // A tap that reaches its target shows that the sheet has finished opening.
  await page.getByRole('button', { name: 'Copy address' }).click();
  await page.getByText('Address copied').waitFor();

  await page.setViewportSize({ width: 390, height: 400 });

  const heading = page.getByRole('heading', { name: 'DiskStation' });
  await expect.poll(async () => (await heading.boundingBox()).y).toBeLessThan(60);
});

import { launchWithLibraries } from '@dev/testing/fileOperations';
import { pressDialogButton, startFileAction } from './support/fileOperations';
import { expect, test } from './support/fixtures';
import { openSource } from './support/sources';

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

test('the Move button needs no scroll in landscape', async ({ page, device, launchApp }) => {
  await (await launchWithLibraries(device)).addLibrary(['a.jpg', 'Trip/b.jpg']);
  await launchApp();
  await openSource(page, 'Photos');
  await startFileAction(page, 'Move', ['a.jpg']);
  await pressDialogButton(page, 'Trip');
  await pressDialogButton(page, 'Choose this folder');
  await page.getByRole('radio', { name: 'By year' }).click();

  await page.setViewportSize({ width: 844, height: 390 });

  const button = page.getByRole('dialog').getByRole('button', { name: 'Move', exact: true });
  await expect(button).toBeInViewport({ ratio: 0.99 });
});

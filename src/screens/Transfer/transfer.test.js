import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { launchSidecars } from '@dev/testing/launchSidecars';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function renderWithTag() {
  const app = await launchSidecars(['a.jpg']);
  await app.addTag('a.jpg', 'Keep');
  await renderApp(app.device);
  return app;
}

test("a source's menu saves its sidecars", async () => {
  const app = await renderWithTag();
  await pressControl('button', 'Options for Photos');
  await pressControl('button', 'Save to sidecars');
  await screen.findByText('1 photo has unsaved changes');

  await pressControl('button', 'Save');

  await screen.findByText('Saved the changes of 1 photo.');
  expect(app.readValues('a.jpg.xmp').keywords).toEqual(['Keep']);
});

test('Export hands one file to the share sheet', async () => {
  const { device } = await renderWithTag();
  await pressControl('tab', 'Settings');

  await pressControl('button', /^Export,/);

  await waitFor(() => expect(device.state.sharedItems).toHaveLength(1));
  const { data } = JSON.parse(fs.readFileSync(device.state.sharedItems[0].hostPaths[0], 'utf8'));
  expect(data.photos).toMatchObject([{ path: 'a.jpg', tags: ['Keep'] }]);
});

test('Import says that another file is no export', async () => {
  const { device, library } = await renderWithTag();
  await pressControl('tab', 'Settings');
  device.queuePick(library.volume, 'a.jpg');

  await pressControl('button', /^Import,/);

  expect(await screen.findByText(/^This is not a Proofsheet export/)).toBeVisible();
});

import { screen } from '@testing-library/react-native';
import { launchTrash, listTrashedFiles, listVisibleFiles } from '@dev/testing/launchTrash';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function openTrash(device) {
  await renderApp(device);
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Trash/);
}

async function openWithTrashedFiles({ isConnected = true } = {}) {
  const { addLibrary, device, trashFiles } = await launchTrash();
  const library = await addLibrary(['Trip/a.jpg', 'Trip/b.jpg', 'c.jpg']);
  await trashFiles(library, 'Trip/a.jpg', 'Trip/b.jpg');
  library.volume.isConnected = isConnected;
  await openTrash(device);
  return library;
}

test('explains an empty trash', async () => {
  await openTrash();

  expect(await screen.findByRole('heading', { name: 'The trash is empty' })).toBeOnTheScreen();
});

test('restores a whole deletion', async () => {
  const library = await openWithTrashedFiles();

  await pressControl('button', /^Restore all, Photos.*Trip · 2 files/);

  expect(await screen.findByRole('heading', { name: 'The trash is empty' })).toBeOnTheScreen();
  expect(listVisibleFiles(library)).toEqual(['Trip/a.jpg', 'Trip/b.jpg', 'c.jpg']);
});

test('restores one file', async () => {
  const library = await openWithTrashedFiles();
  await pressControl('button', 'a.jpg');

  await pressControl('button', 'Restore');

  expect(await screen.findByText('Restored 1 file.')).toBeOnTheScreen();
  expect(listTrashedFiles(library)).toEqual(['Trip/b.jpg']);
});

test('asks with a count before it empties', async () => {
  const library = await openWithTrashedFiles();

  await pressControl('button', 'Empty the trash');

  expect(await screen.findByText(/^2 files will be deleted permanently/)).toBeOnTheScreen();
  expect(listTrashedFiles(library)).toHaveLength(2);
});

test('empties after the confirmation', async () => {
  const library = await openWithTrashedFiles();
  await pressControl('button', 'Empty the trash');

  await pressControl('button', 'Delete permanently');

  expect(await screen.findByText(/^Deleted 2 files and freed/)).toBeOnTheScreen();
  expect(library.listFiles()).toEqual(['c.jpg']);
});

test('lists the files of a drive that is away, without Restore', async () => {
  await openWithTrashedFiles({ isConnected: false });

  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'a.jpg' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Restore all/ })).toBeNull();
});

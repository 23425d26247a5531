import { fireEvent, screen } from '@testing-library/react-native';
import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { launchTrash } from '@dev/testing/launchTrash';
import { pressControl, renderApp } from '@dev/testing/renderApp';

/** Launches the app with `target` in slot 1. */
async function renderWithFavorite(target, volumeChanges = {}) {
  const { device, services, addSource } = await launchServices();
  const { source, volume } = await addSource({
    files: await buildImages(['a.jpg', 'Italy/b.jpg']),
  });
  await services.favorites.assignSlot(1, { sourceId: source.id, ...target });
  Object.assign(volume, volumeChanges);
  await renderApp(device);
}

test('opens the directory in a slot', async () => {
  await renderWithFavorite({ targetType: 'directory', path: 'Italy' });
  await pressControl('tab', 'Favorites');

  await pressControl('button', 'Slot 1: Italy');

  expect(await screen.findByRole('button', { name: 'b.jpg' })).toBeOnTheScreen();
});

test('says that the target of a slot is missing', async () => {
  await renderWithFavorite({ targetType: 'file', path: 'deleted.jpg' });

  await pressControl('tab', 'Favorites');

  expect(
    await screen.findByRole('button', { name: 'Slot 1: deleted.jpg, Missing' }),
  ).toBeOnTheScreen();
});

test('says that the drive of a slot is not connected', async () => {
  await renderWithFavorite({ targetType: 'file', path: 'a.jpg' }, { isConnected: false });

  await pressControl('tab', 'Favorites');

  expect(
    await screen.findByRole('button', { name: 'Slot 1: a.jpg, Not connected' }),
  ).toBeOnTheScreen();
});

test('clears a slot that is held', async () => {
  await renderWithFavorite({ targetType: 'file', path: 'a.jpg' });
  await pressControl('tab', 'Favorites');

  fireEvent(await screen.findByRole('button', { name: 'Slot 1: a.jpg' }), 'longPress');
  await pressControl('button', 'Clear slot 1');

  expect(await screen.findByRole('button', { name: 'Slot 1: Empty' })).toBeOnTheScreen();
});

test('asks before it replaces a filled slot', async () => {
  await renderWithFavorite({ targetType: 'directory', path: 'Italy' });
  await pressControl('button', /^Photos, /);
  fireEvent(await screen.findByRole('button', { name: 'a.jpg' }), 'longPress');
  await pressControl('button', 'More');
  await pressControl('button', 'Favorite');

  await pressControl('button', 'Slot 1: Italy');

  expect(await screen.findByText('Replace slot 1?')).toBeOnTheScreen();
});

test('opens the trash from the slot of a trashed photo', async () => {
  const { device, services, addLibrary, trashFiles } = await launchTrash();
  const library = await addLibrary(['a.jpg', 'b.jpg']);
  await services.favorites.assignSlot(1, { targetType: 'file', ...library.locate('a.jpg') });
  await trashFiles(library, 'a.jpg');
  await renderApp(device);
  await pressControl('tab', 'Favorites');

  await pressControl('button', 'Slot 1: a.jpg, In the trash');

  expect(await screen.findByRole('heading', { name: 'Trash' })).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { renderApp } from '@dev/testing/renderApp';
import { writeFiles } from '@dev/testing/temporaryDirectory';

async function openScreen() {
  const { device, addSource } = await launchServices();
  const { volume } = await addSource({ name: 'Travel', files: { 'trip/a.jpg': '' } });
  await renderApp(device);
  fireEvent.press(screen.getByRole('button', { name: '1 item could not be read' }));
  const row = await screen.findByRole('button', { name: /^a\.jpg/ });
  return { volume, row };
}

test('lists a file with its directory and the reason', async () => {
  const { row } = await openScreen();

  expect(row).toHaveAccessibleName('a.jpg, Travel/trip, The file is empty.');
});

test('is empty after a repaired file is tried again', async () => {
  const { volume } = await openScreen();
  writeFiles(volume.directory, await buildImages(['trip/a.jpg']));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Every file could be read')).toBeOnTheScreen();
});

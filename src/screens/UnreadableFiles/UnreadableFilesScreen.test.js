import { fireEvent, screen } from '@testing-library/react-native';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { renderApp } from '@dev/testing/renderApp';
import { writeFiles } from '@dev/testing/temporaryDirectory';

async function openScreen(bytes = '') {
  const { device, addSource } = await launchServices();
  const { volume } = await addSource({ name: 'Travel', files: { 'trip/a.jpg': bytes } });
  await renderApp(device);
  fireEvent.press(screen.getByRole('button', { name: '1 item could not be read' }));
  const row = await screen.findByRole('button', { name: /^a\.jpg/ });
  return { volume, row };
}

test('lists a file with its directory and the reason', async () => {
  const { row } = await openScreen();

  expect(row).toHaveAccessibleName('a.jpg, Travel/trip, The file is empty.');
});

test('calls a truncated file incomplete', async () => {
  const image = await buildImage({ width: 400, height: 400 });

  const { row } = await openScreen(image.subarray(0, image.length / 2));

  expect(row).toHaveAccessibleName(/The file is incomplete/);
});

test('lists a directory that an earlier launch could not open', async () => {
  const { device, addSource } = await launchServices();
  device.injectFault({ matches: matchMethod('listDirectory'), effect: 'fail', skipCount: 1 });
  await addSource({ name: 'Travel', files: await buildImages(['trip/a.jpg']) });
  await renderApp(device);

  fireEvent.press(screen.getByRole('button', { name: '1 item could not be read' }));

  expect(await screen.findByRole('button', { name: /^trip/ })).toHaveAccessibleName(
    'trip, Travel, This folder could not be opened.',
  );
});

test('is empty after a repaired file is tried again', async () => {
  const { volume } = await openScreen();
  writeFiles(volume.directory, await buildImages(['trip/a.jpg']));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Every file could be read')).toBeOnTheScreen();
});

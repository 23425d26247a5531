import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildCamcorderClip, buildMotionPhoto } from '@dev/testing/archiveFiles';
import { buildImage } from '@dev/testing/buildImage';
import { listThumbnailNames } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function showTile(name, bytes) {
  const { device, services, addSource } = await launchServices();
  await addSource({ name: 'Travel', files: { [name]: bytes } });
  await renderApp(device);
  await pressControl('button', /^Travel, /);
  return { services, tile: await screen.findByRole('button', { name }) };
}

test('a file that the phone cannot decode shows its extension', async () => {
  const { tile } = await showTile('clip.MTS', buildCamcorderClip());

  expect(within(tile).getByText('mts', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(tile.props.accessibilityHint).toBe('This phone cannot show this kind of file');
});

test('a motion photo says that it is one', async () => {
  const { tile } = await showTile('a.jpg', await buildMotionPhoto());

  expect(tile.props.accessibilityHint).toBe('Motion photo');
});

test('a thumbnail that does not load is made again', async () => {
  const { services, tile } = await showTile('a.jpg', await buildImage());
  const [lostName] = listThumbnailNames(services);
  fs.rmSync(fileURLToPath(services.thumbnails.getThumbnailUri(lostName)));
  const getImage = () => within(tile).UNSAFE_getByType(Image);

  fireEvent(getImage(), 'error');

  await waitFor(() => expect(getImage().props.source.uri).not.toContain(lostName));
});

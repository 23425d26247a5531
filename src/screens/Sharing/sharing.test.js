import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { joinBytes } from '@dev/testing/formats/binary';
import { LOCATED_FILE_BUILDERS } from '@dev/testing/formats/buildLocatedFiles';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';
import { launchViewer } from '@dev/testing/launchViewer';
import { pressControl } from '@dev/testing/renderApp';

async function launchWithLocatedPhoto() {
  return launchViewer({ files: { 'a.jpg': await LOCATED_FILE_BUILDERS['exif.jpg']() } });
}

async function confirmSheet() {
  const sheet = await screen.findByLabelText('Share 1 file');
  fireEvent.press(within(sheet).getByRole('button', { name: 'Share' }));
}

async function readSharedMetadata(device) {
  await waitFor(() => expect(device.state.sharedItems).toHaveLength(1));
  return (await readFromMemory(fs.readFileSync(device.state.sharedItems[0].hostPaths[0]))).metadata;
}

test('keeps the location when Remove location is turned off', async () => {
  const { device } = await launchWithLocatedPhoto();
  await pressControl('button', 'Share');

  await pressControl('switch', 'Remove location, It shows where it was taken');
  await confirmSheet();

  expect((await readSharedMetadata(device)).lat).not.toBeNull();
});

test('names a file that is left out', async () => {
  await launchViewer({ files: { 'a.mpg': joinBytes('\0\0\x01\xba', 'MDPM') }, name: 'a.mpg' });
  await pressControl('button', 'Share');

  await confirmSheet();

  expect(await screen.findByLabelText('1 file is left out')).toHaveTextContent(/a\.mpg/);
});

test('the drag handle offers a copy without the location', async () => {
  await launchWithLocatedPhoto();
  await screen.findByRole('button', { name: 'Drag to another app', disabled: false });

  const [{ value }] = screen.getByTestId('drag-handle').props.draggableSources;

  expect((await readFromMemory(fs.readFileSync(fileURLToPath(value)))).metadata.lat).toBeNull();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildImages } from '@dev/testing/buildImage';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import {
  findViewerPhoto,
  launchViewer,
  waitForProp,
  waitUntilGone,
} from '@dev/testing/launchViewer';
import { pressControl } from '@dev/testing/renderApp';

async function deleteCurrentFile() {
  await pressControl('button', 'Delete');
  await screen.findByText('Delete 1 file?');
  await pressControl('button', 'Delete permanently');
}

test('Delete continues with the next file', async () => {
  await launchViewer({ name: 'b.jpg' });

  await deleteCurrentFile();

  expect(await findViewerPhoto('c.jpg')).toHaveAccessibilityValue({ text: '2 of 2' });
});

test('deleting the only file closes the Viewer', async () => {
  await launchViewer({ files: await buildImages(['a.jpg']) });

  await deleteCurrentFile();

  await waitUntilGone('viewer-screen');
});

test('Rename stays on the file in its new position', async () => {
  await launchViewer();
  await pressControl('button', 'More');
  await pressControl('button', 'Rename');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'z');
  await pressControl('button', 'Rename');

  await findViewerPhoto('z.jpg');
  await waitForProp('pager', 'page', 2);
});

test.each([
  ['Move', 'Move to'],
  ['Copy', 'Copy to'],
])('%s asks for a destination', async (action, title) => {
  await launchViewer();

  await pressControl('button', 'More');
  await pressControl('button', action);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('Share passes the current file to the share sheet', async () => {
  const { device } = await launchViewer({ name: 'b.jpg' });

  await pressControl('button', 'Share');

  await waitFor(() => expect(JSON.stringify(device.state.sharedItems)).toContain('b.jpg'));
});

test('Favorite shows the slot that was chosen', async () => {
  await launchViewer();

  await pressControl('button', 'Favorite');
  await pressControl('button', /^Slot 3/);

  expect(await screen.findByRole('button', { name: 'Favorite, slot 3' })).toBeOnTheScreen();
});

test('a star rates the photo and shows the next one', async () => {
  const { device } = await launchViewer();
  await pressControl('button', 'Rate');

  await pressControl('radio', '4 stars');

  await findViewerPhoto('b.jpg');
  await waitFor(async () =>
    expect(
      await device.ports.database.query('SELECT name FROM files WHERE user_rating = 4'),
    ).toEqual([{ name: 'a.jpg' }]),
  );
});

test('the page of a pair switches to its RAW file', async () => {
  await launchViewer({
    files: { ...(await buildImages(['a.jpg'])), 'a.nef': await buildRaw('nef') },
  });

  await pressControl('radio', 'a.nef');

  expect(await findViewerPhoto('a.nef')).toHaveAccessibilityValue({ text: '1 of 1' });
});

test('one tap adds the last-used tag', async () => {
  await launchViewer({ settings: { lastUsedTag: 'print' } });

  await pressControl('checkbox', 'Tag “print”');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/print/);
});

test('the drag handle offers the original of a RAW file, not its preview', async () => {
  const files = { 'a.nef': await buildRaw('nef') };
  const { device } = await launchViewer({ files, name: 'a.nef' });
  await screen.findByRole('button', { name: 'Drag to another app', disabled: false });

  const [{ type, value }] = screen.getByTestId('drag-handle').props.draggableSources;

  expect(type).toBe('file');
  expect(await device.ports.fileSystem.statFile(value)).toMatchObject({ name: 'a.nef' });
});

test('the hint of the drag handle waits for a file that can be dragged', async () => {
  const files = { 'a.jpg': '', ...(await buildImages(['b.jpg'])) };
  await launchViewer({ files, name: 'a.jpg' });
  await screen.findByRole('button', { name: 'Try again' });

  fireEvent(await findViewerPhoto('a.jpg'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await findViewerPhoto('b.jpg');
  expect(await screen.findByText('Hold to drag into another app')).toBeOnTheScreen();
});

test('a tap on the drag handle explains it', async () => {
  await launchViewer();

  fireEvent.press(await screen.findByRole('button', { name: /^Drag to/, disabled: false }));

  expect(await screen.findByText(/^Touch and hold this handle/)).toBeOnTheScreen();
});

test('a sheet hides the toast that would cover its controls', async () => {
  await launchViewer();
  fireEvent.press(await screen.findByRole('button', { name: /^Drag to/, disabled: false }));
  await screen.findByText(/^Touch and hold this handle/);

  await pressControl('button', 'More');

  await screen.findByRole('heading', { name: 'This file' });
  expect(screen.queryByText(/^Touch and hold this handle/)).toBeNull();
});

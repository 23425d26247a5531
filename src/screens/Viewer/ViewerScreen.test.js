import fs from 'node:fs';
import path from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { buildImages } from '@dev/testing/buildImage';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import {
  adjustPage,
  findOnStage,
  findViewerPhoto,
  launchViewer,
  queryOnStage,
  readBackupSample,
  waitForProp,
  waitUntilGone,
} from '@dev/testing/launchViewer';
import { pressControl } from '@dev/testing/renderApp';

const waitUntilClosed = () => waitUntilGone('viewer-screen');

function swipeVertically(translationY) {
  fireGestureHandler(getByGestureTestId('viewer-swipe'), [
    {},
    {},
    { translationY },
    { translationY },
  ]);
}

async function launchOnHdrPhoto(arrange) {
  const files = { 'a.jpg': readBackupSample('sunrise-hdr.jpg'), ...(await buildImages(['b.jpg'])) };
  return launchViewer({ files, arrange });
}

describe('paging', () => {
  test("follows the user's scroll", async () => {
    await launchViewer();
    const pager = await findOnStage('pager');

    fireEvent(pager, 'pageScrollStateChanged', { nativeEvent: { pageScrollState: 'dragging' } });
    fireEvent(pager, 'pageScroll', { nativeEvent: { position: 0, offset: 0.6 } });

    expect(await findViewerPhoto('b.jpg')).toHaveAccessibilityValue({ text: '2 of 3' });
  });

  test('returns to the current page when the pager selects another by itself', async () => {
    await launchViewer();
    const pager = await findOnStage('pager');

    fireEvent(pager, 'pageSelected', { nativeEvent: { position: 2 } });

    expect(pager).toHaveProp('page', 0);
  });

  test('turns the page for a screen reader', async () => {
    await launchViewer({ name: 'c.jpg' });

    await adjustPage('c.jpg', 'decrement');

    await waitForProp('pager', 'page', 1);
  });

  test('shows the file that is tapped in the strip', async () => {
    await launchViewer();

    fireEvent.press(await findOnStage('strip-c.jpg'));

    await waitForProp('pager', 'page', 2);
  });

  test('decodes only the neighbors of the current page', async () => {
    await launchViewer();

    await findOnStage('original-b.jpg');
    await findOnStage('thumbnail-c.jpg');

    expect(queryOnStage('original-c.jpg')).toBeNull();
  });
});

test('a flung photo glides on and stops at its edge', async () => {
  await launchViewer({ files: await buildImages(['a.jpg']) });
  const content = await findOnStage('zoom-content-a.jpg');
  const { width } = getAnimatedStyle(content);
  const getTransform = () => Object.assign({}, ...getAnimatedStyle(content).transform);
  fireGestureHandler(getByGestureTestId('zoom-double-tap'), [{ x: width / 2, y: 0 }]);
  await waitFor(() => expect(getTransform().scale).toBe(2));
  await waitForProp('pager', 'scrollEnabled', false);

  fireGestureHandler(getByGestureTestId('zoom-pan'), [{ translationX: 5, velocityX: 3000 }]);

  await waitFor(() => expect(getTransform().translateX).toBe(width / 2));
});

test('a pinched photo stays in place when a finger lifts and lands elsewhere', async () => {
  await launchViewer({ files: await buildImages(['a.jpg']) });
  const content = await findOnStage('zoom-content-a.jpg');
  const focalX = getAnimatedStyle(content).width / 2;
  const getTransform = () => Object.assign({}, ...getAnimatedStyle(content).transform);

  fireGestureHandler(getByGestureTestId('zoom-pinch'), [
    { numberOfPointers: 2, scale: 1, focalX },
    { numberOfPointers: 2, scale: 1, focalX },
    { numberOfPointers: 2, scale: 2, focalX },
    { numberOfPointers: 1, scale: 2, focalX: focalX + 100 },
    { numberOfPointers: 2, scale: 2, focalX: focalX + 50 },
    { numberOfPointers: 2, scale: 2, focalX: focalX + 50 },
  ]);

  await waitFor(() => expect(getTransform()).toMatchObject({ scale: 2, translateX: 0 }));
});

describe('leaving', () => {
  test('a swipe down closes the Viewer', async () => {
    await launchViewer();

    swipeVertically(200);

    await waitUntilClosed();
  });

  test('a swipe up opens the info sheet', async () => {
    await launchViewer();

    swipeVertically(-200);

    expect(await screen.findByRole('button', { name: 'Find similar' })).toBeOnTheScreen();
  });

  test('a swipe down closes only the info sheet while that is open', async () => {
    await launchViewer();
    await pressControl('button', 'Info');
    await screen.findByRole('button', { name: 'Find similar' });

    swipeVertically(200);

    expect(await screen.findByRole('button', { name: 'Slideshow' })).toBeOnTheScreen();
  });

  test("the platform's back action closes the info sheet before the Viewer", async () => {
    const backHandlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
    const goBack = async () =>
      Platform.OS === 'android'
        ? [...backHandlers].at(-1)()
        : fireEvent(await findViewerPhoto('a.jpg'), 'accessibilityEscape');
    await launchViewer();
    await pressControl('button', 'Info');
    await screen.findByRole('button', { name: 'Find similar' });

    await goBack();
    await screen.findByRole('button', { name: 'Slideshow' });
    await goBack();

    await waitUntilClosed();
  });
});

describe('formats and unreadable files', () => {
  test('a GIF reaches the image view as its animated original', async () => {
    const files = { 'a.gif': readBackupSample('Motion/clouds.gif') };
    const { device } = await launchViewer({ files, name: 'a.gif' });

    const [{ uri }] = (await findOnStage('original-a.gif')).props.source;

    expect(await device.ports.fileSystem.statFile(uri)).toMatchObject({ name: 'a.gif' });
  });

  test('a RAW file shows its embedded preview', async () => {
    const files = { 'a.nef': await buildRaw('nef') };
    const { services } = await launchViewer({ files, name: 'a.nef' });

    const [{ uri }] = (await findOnStage('original-a.nef')).props.source;

    expect(uri).toContain(services.appStorage.cacheDirectoryUri);
  });

  test('a missing file shows its thumbnail and says why', async () => {
    const { volume } = await launchViewer();
    fs.rmSync(path.join(volume.directory, 'c.jpg'));

    fireEvent.press(await findOnStage('strip-c.jpg'));

    expect(await screen.findByText('The file is no longer in its folder.')).toBeOnTheScreen();
    expect(queryOnStage('thumbnail-c.jpg')).not.toBeNull();
  });

  test('a file on a disconnected drive loads on Try again once the drive is back', async () => {
    const { volume } = await launchViewer();
    volume.isConnected = false;
    fireEvent.press(await findOnStage('strip-c.jpg'));
    await screen.findByText('Source not reachable');

    volume.isConnected = true;
    await pressControl('button', 'Try again');

    expect(await findOnStage('original-c.jpg')).toBeTruthy();
  });

  test('Try again makes the source of a returned drive available', async () => {
    const { volume } = await launchViewer();
    volume.isConnected = false;
    fireEvent.press(await findOnStage('strip-c.jpg'));
    await screen.findByText('Source not reachable');

    volume.isConnected = true;
    await pressControl('button', 'Try again');

    const findNotice = () =>
      screen.queryByText('This source is unavailable', { includeHiddenElements: true });
    await waitFor(() => expect(findNotice() === null).toBe(true));
  });

  test('an empty file has the reason that the list of unreadable files gives', async () => {
    await launchViewer({ files: { ...(await buildImages(['b.jpg'])), 'a.jpg': Buffer.alloc(0) } });

    expect(await screen.findByText('The file is empty.')).toBeOnTheScreen();
  });

  test('a picture that fails to decode says so', async () => {
    await launchViewer();

    fireEvent(await findOnStage('original-a.jpg'), 'error', { nativeEvent: { error: 'failed' } });

    expect(await screen.findByText(/^The picture is damaged/)).toBeOnTheScreen();
  });
});

describe('HDR', () => {
  test('SDR switches both the image and the window', async () => {
    const { device } = await launchOnHdrPhoto();
    await waitForProp('original-a.jpg', 'preferHighDynamicRange', true);
    await waitFor(() => expect(device.state.isHdrEnabled).toBe(true));

    await pressControl('radio', 'SDR');

    await waitForProp('original-a.jpg', 'preferHighDynamicRange', false);
    await waitFor(() => expect(device.state.isHdrEnabled).toBe(false));
  });

  test('an SDR photo has no toggle and ends the HDR mode', async () => {
    const { device } = await launchOnHdrPhoto();
    await waitFor(() => expect(device.state.isHdrEnabled).toBe(true));

    await adjustPage('a.jpg', 'increment');

    await waitFor(() => expect(device.state.isHdrEnabled).toBe(false));
    expect(screen.queryByRole('radio', { name: 'HDR' })).toBeNull();
  });

  test('the toggle is disabled and says why on a display without HDR', async () => {
    await launchOnHdrPhoto(({ device }) => {
      device.state.isHdrSupported = false;
    });

    await screen.findByText('This display cannot show HDR');

    expect(screen.getByRole('radio', { name: 'HDR' })).toBeDisabled();
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildCamcorderClip } from '@dev/testing/archiveFiles';
import { buildImages } from '@dev/testing/buildImage';
import {
  adjustPage,
  findOnStage,
  findViewerPhoto,
  launchViewer,
  readBackupSample,
  waitForProp,
  waitUntilGone,
} from '@dev/testing/launchViewer';
import { pressControl } from '@dev/testing/renderApp';

async function loadVideo() {
  fireEvent(await findOnStage('video'), 'load', { duration: 6, canPlayFastForward: true });
  await waitForProp('video', 'paused', false);
}

async function launchOnVideo() {
  const files = {
    'a.mp4': readBackupSample('Motion/green-pass.mp4'),
    ...(await buildImages(['b.jpg'])),
  };
  const context = await launchViewer({ files, name: 'a.mp4' });
  await loadVideo();
  await screen.findByRole('button', { name: 'Pause', disabled: false });
  return context;
}

async function startSlideshow() {
  await pressControl('button', 'Slideshow');
  return findOnStage('slideshow');
}

describe('a video', () => {
  test('pauses and plays', async () => {
    await launchOnVideo();

    await pressControl('button', 'Pause');
    await waitForProp('video', 'paused', true);

    await pressControl('button', 'Play');
    await waitForProp('video', 'paused', false);
  });

  test('plays at the chosen speed', async () => {
    await launchOnVideo();

    await pressControl('button', 'Speed, 1×');
    await pressControl('radio', '0.25×');

    await waitForProp('video', 'rate', 0.25);
  });

  test('repeats with Loop', async () => {
    await launchOnVideo();

    await pressControl('switch', 'Loop');

    await waitForProp('video', 'repeat', true);
  });

  test('stops when its page is left', async () => {
    await launchOnVideo();

    await adjustPage('a.mp4', 'increment');

    await waitUntilGone('video');
  });

  test('pauses when the app leaves the foreground', async () => {
    AppState.addEventListener.mockClear();
    await launchOnVideo();

    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('inactive'));

    await waitForProp('video', 'paused', true);
  });

  test('pauses when another app takes the audio focus', async () => {
    await launchOnVideo();

    fireEvent(await findOnStage('video'), 'audioFocusChanged', { hasAudioFocus: false });

    await waitForProp('video', 'paused', true);
  });

  test('lets the screen sleep while it is paused', async () => {
    const { device } = await launchOnVideo();

    await pressControl('button', 'Pause');

    await waitFor(() => expect(device.state.keepAwakeTags.size).toBe(0));
    await waitForProp('video', 'preventsDisplaySleepDuringVideoPlayback', false);
  });

  test('that the player refuses says so', async () => {
    await launchOnVideo();

    fireEvent(await findOnStage('video'), 'error', { error: {} });

    expect(await screen.findByText(/^The video is damaged/)).toBeOnTheScreen();
  });
});

describe('a video in a format that the phone lacks', () => {
  async function launchOnUnplayableVideo() {
    await launchViewer({ files: { 'a.mts': buildCamcorderClip() }, name: 'a.mts' });
    fireEvent(await findOnStage('video'), 'error', { error: {} });
    await screen.findByText(/^This phone cannot show MTS files/);
  }

  test('shows a placeholder', async () => {
    await launchOnUnplayableVideo();

    expect(await findOnStage('placeholder-a.mts')).toBeOnTheScreen();
  });

  test('has no playback controls', async () => {
    await launchOnUnplayableVideo();

    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  });

  test('offers no retry', async () => {
    await launchOnUnplayableVideo();

    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

describe('the slideshow', () => {
  test('keeps the screen awake', async () => {
    const { device } = await launchViewer();

    await startSlideshow();

    await waitFor(() => expect(device.state.keepAwakeTags.size).toBe(1));
  });

  test('releases the wake lock when it is stopped', async () => {
    const { device } = await launchViewer();
    const slideshow = await startSlideshow();

    fireEvent(slideshow, 'responderGrant');
    await pressControl('button', 'Stop');

    await findOnStage('pager');
    await waitFor(() => expect(device.state.keepAwakeTags.size).toBe(0));
  });

  test('continues when a video has played to its end', async () => {
    await launchOnVideo();
    await startSlideshow();
    await loadVideo();

    fireEvent(await findOnStage('video'), 'end');

    expect(await findViewerPhoto('b.jpg')).toBeOnTheScreen();
  });

  test('pauses its video on a touch and plays it on Resume', async () => {
    await launchOnVideo();
    const slideshow = await startSlideshow();
    await loadVideo();

    fireEvent(slideshow, 'responderGrant');
    await waitForProp('video', 'paused', true);

    await pressControl('button', 'Resume');
    await waitForProp('video', 'paused', false);
  });

  test('offers Resume when headphones are unplugged during its video', async () => {
    await launchOnVideo();
    await startSlideshow();
    await loadVideo();

    fireEvent(await findOnStage('video'), 'audioBecomingNoisy');

    expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('stores the interval that is set while it is paused', async () => {
    const { device } = await launchViewer();
    fireEvent(await startSlideshow(), 'responderGrant');

    fireEvent(await screen.findByLabelText('Time per photo'), 'valueChange', 30);

    await waitFor(async () => {
      const storedSettings = JSON.parse(await device.ports.keyValueStorage.getItem('settings'));
      expect(storedSettings.slideshowSec).toBe(30);
    });
  });
});

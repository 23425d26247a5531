import { SAMPLES } from '../deviceCheck/samples';
import { createTestDevice } from '../testing/createTestDevice';
import { NATIVE_FIXES } from './doubles/nativeFixes';
import {
  createAndroidDevice,
  createIosDevice,
  IMPLEMENTATIONS,
  PHONE_IMPLEMENTATIONS,
} from './implementations';

describe.each(PHONE_IMPLEMENTATIONS)('%s', (_, createDevice) => {
  test('has the same members as the stand-in in each port', () => {
    const standInPorts = createTestDevice().ports;

    for (const [portName, port] of Object.entries(createDevice().ports)) {
      expect(Object.keys(port).sort()).toEqual(Object.keys(standInPorts[portName]).sort());
    }
  });
});

describe.each(IMPLEMENTATIONS)('shareSheet on %s', (_, createDevice) => {
  test.each([
    [['report%201.csv'], 'text/csv'],
    [['a.jpg', 'b.jpg'], undefined],
  ])('shares %j with mimeType %s', async (names, mimeType) => {
    const { ports, state, resolveHostPath } = createDevice();
    const uris = names.map((name) => `${ports.appStorage.cacheDirectoryUri}/${name}`);

    await ports.shareSheet.shareFiles({ uris, mimeType });

    expect(state.sharedItems).toEqual([{ hostPaths: uris.map(resolveHostPath), mimeType }]);
  });
});

test('the iOS share sheet does not offer Save Image', async () => {
  const { ports, libraries } = createIosDevice();

  await ports.shareSheet.shareFiles({ uris: [`${ports.appStorage.cacheDirectoryUri}/a.jpg`] });

  expect(libraries.share.openedOptions[0].excludedActivityTypes).toContain(
    'com.apple.UIKit.activity.SaveToCameraRoll',
  );
});

describe.each(IMPLEMENTATIONS)('clipboard on %s', (_, createDevice) => {
  test.each(['sidewaysJpeg', 'gif'])('returns the bytes of sample %s unchanged', async (name) => {
    const { ports, state } = createDevice();
    state.clipboardImage = SAMPLES[name];

    expect(await ports.clipboard.getImage()).toEqual(state.clipboardImage);
  });

  test('returns null without an image', async () => {
    expect(await createDevice().ports.clipboard.getImage()).toBeNull();
  });

  test('copies text', async () => {
    const { ports, state } = createDevice();

    await ports.clipboard.setText('smb://archive.local');

    expect(state.clipboardText).toBe('smb://archive.local');
  });
});

// No double stands for the drop view, whose event never reaches JavaScript when this fix is missing.
test('the Android drop view converts styled text to a string', () => {
  expect(NATIVE_FIXES.dropsTextAsString).toBe(true);
});

describe.each([
  ['the stand-in', createTestDevice],
  ['the Android adapter', createAndroidDevice],
])('the media location permission on %s', (_, createDevice) => {
  test.each(['granted', 'denied', 'blocked'])('is %s after that answer', async (answer) => {
    const { ports, state } = createDevice();
    Object.assign(state, { mediaLocationStatus: 'denied', mediaLocationAnswer: answer });

    expect(await ports.permissions.requestMediaLocation()).toBe(answer);
    expect(await ports.permissions.getMediaLocationStatus()).toBe(answer);
  });

  test('is granted after the user lifts a block in Settings', async () => {
    const { ports, state } = createDevice();
    state.mediaLocationStatus = 'blocked';
    await ports.permissions.requestMediaLocation();

    state.mediaLocationStatus = 'granted';

    expect(await ports.permissions.getMediaLocationStatus()).toBe('granted');
  });
});

test.each([
  ['iOS', createIosDevice],
  ['Android 9', () => createAndroidDevice(28)],
])('the media location permission is not required on %s', async (_, createDevice) => {
  const { permissions } = createDevice().ports;

  expect(await permissions.getMediaLocationStatus()).toBe('notRequired');
  expect(await permissions.requestMediaLocation()).toBe('notRequired');
});

describe.each(IMPLEMENTATIONS)('permissions on %s', (_, createDevice) => {
  test('opens Settings', async () => {
    const { ports, state } = createDevice();

    await ports.permissions.openSettings();

    expect(state.settingsOpenCount).toBe(1);
  });
});

describe.each(IMPLEMENTATIONS)('display on %s', (_, createDevice) => {
  test('reports a display without HDR', async () => {
    const { ports, state } = createDevice();
    state.isHdrSupported = false;

    expect(await ports.display.isHdrSupported()).toBe(false);
  });

  test('switches HDR on', async () => {
    const { ports, state } = createDevice();

    await ports.display.setHdrEnabled(true);

    expect(state.isHdrEnabled).toBe(true);
  });

  test('plays one haptic', async () => {
    const { ports, state } = createDevice();

    await ports.display.playHaptic();

    expect(state.hapticCount).toBe(1);
  });

  test('releases only the given keep-awake tag', async () => {
    const { ports, state } = createDevice();
    await ports.display.setKeepAwake('indexing', true);
    await ports.display.setKeepAwake('slideshow', true);

    await ports.display.setKeepAwake('slideshow', false);

    expect([...state.keepAwakeTags]).toEqual(['indexing']);
  });
});

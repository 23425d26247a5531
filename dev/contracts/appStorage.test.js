import fs from 'node:fs';
import path from 'node:path';
import { listFiles } from '../testing/temporaryDirectory';
import { createNativeError } from './doubles/nativeError';
import { IMPLEMENTATIONS, PHONE_IMPLEMENTATIONS } from './implementations';
import { pickVolume } from './pickVolume';

const MAP_DIRECTORY = path.resolve(__dirname, '../../assets/map');

function setUp(createDevice) {
  const device = createDevice();
  const { appStorage } = device.ports;
  return {
    device,
    appStorage,
    toUri: (name) => `${appStorage.cacheDirectoryUri}/${name}`,
    readText: (uri) => fs.readFileSync(device.resolveHostPath(uri), 'utf8'),
  };
}

describe.each(IMPLEMENTATIONS)('appStorage on %s', (_, createDevice) => {
  test.each(['a %20#?+ 🙂.jpg', '12:30.jpg'])('imports the picked file %s', async (name) => {
    const { device, appStorage, toUri, readText } = setUp(createDevice);
    const { findUri } = await pickVolume(device, { files: { [name]: 'abc' } });
    const destinationUri = toUri(encodeURIComponent(name));

    await appStorage.importFile(await findUri(name), destinationUri);

    expect(readText(destinationUri)).toBe('abc');
  });

  test('a failed write leaves no file behind', async () => {
    const { device, appStorage, toUri } = setUp(createDevice);

    await expect(appStorage.writeText(toUri('missing/a'), 'abc')).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
    expect(listFiles(device.resolveHostPath(appStorage.cacheDirectoryUri))).toEqual([]);
  });

  test('a full phone reports no free space', async () => {
    const { device, appStorage } = setUp(createDevice);
    device.state.freeBytes = 0;

    expect(await appStorage.getFreeSpace()).toBe(0);
  });

  test('a write to a full phone reports NO_SPACE', async () => {
    const { device, appStorage, toUri } = setUp(createDevice);
    device.state.freeBytes = 2;

    await expect(appStorage.writeText(toUri('a'), 'abc')).rejects.toMatchObject({
      code: 'NO_SPACE',
    });
  });

  test('reads a bundled asset', async () => {
    const [assetName] = listFiles(MAP_DIRECTORY);

    const text = await createDevice().ports.appStorage.readAsset(`map/${assetName}`);

    expect(text).toBe(fs.readFileSync(path.join(MAP_DIRECTORY, assetName), 'utf8'));
  });
});

describe.each(PHONE_IMPLEMENTATIONS)('appStorage errors on %s', (_, createDevice) => {
  test.each([
    { code: 'NSCocoaErrorDomain:640', message: 'There is not enough space' },
    { code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)' },
  ])('reports library code $code of a full disk as NO_SPACE', async (libraryError) => {
    const { device, appStorage, toUri } = setUp(createDevice);
    device.libraries.nativeFs.writeFile = () => Promise.reject(libraryError);

    await expect(appStorage.writeText(toUri('a'), 'abc')).rejects.toMatchObject({
      code: 'NO_SPACE',
    });
  });

  test('reports a full disk during an import as NO_SPACE', async () => {
    const { device, appStorage, toUri } = setUp(createDevice);
    device.libraries.scopedStorage.importFile = () => Promise.reject(createNativeError('NO_SPACE'));

    await expect(appStorage.importFile(toUri('a'), toUri('b'))).rejects.toMatchObject({
      code: 'NO_SPACE',
    });
  });
});

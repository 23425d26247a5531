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
  test('has percent-encoded directory URIs without a trailing slash', () => {
    const { indexDirectoryUri, cacheDirectoryUri } = createDevice().ports.appStorage;

    expect(indexDirectoryUri).toMatch(/^file:\/\/\/\S*[^/]$/);
    expect(cacheDirectoryUri).toMatch(/^file:\/\/\/\S*[^/]$/);
  });

  test('reads back exactly the bytes of a view', async () => {
    const { appStorage, toUri } = setUp(createDevice);

    await appStorage.writeFile(toUri('a'), Uint8Array.of(1, 0, 255, 4).subarray(1, 3));

    expect(await appStorage.readFile(toUri('a'))).toEqual(Uint8Array.of(0, 255));
  });

  test('writeText replaces the file with UTF-8', async () => {
    const { appStorage, toUri, readText } = setUp(createDevice);
    await appStorage.writeText(toUri('a'), 'a longer earlier text');

    await appStorage.writeText(toUri('a'), 'Jönköping 🙂');

    expect(readText(toUri('a'))).toBe('Jönköping 🙂');
  });

  test('makeDirectory creates parents and accepts an existing directory', async () => {
    const { appStorage } = setUp(createDevice);
    const uri = `${appStorage.indexDirectoryUri}/a/b`;

    await appStorage.makeDirectory(uri);
    await appStorage.makeDirectory(uri);

    expect(await appStorage.hasEntry(uri)).toBe(true);
  });

  test('moveFile replaces the destination', async () => {
    const { appStorage, toUri, readText } = setUp(createDevice);
    await appStorage.writeText(toUri('a'), 'new');
    await appStorage.writeText(toUri('b'), 'old');

    await appStorage.moveFile(toUri('a'), toUri('b'));

    expect(readText(toUri('b'))).toBe('new');
    expect(await appStorage.hasEntry(toUri('a'))).toBe(false);
  });

  test.each(['moveFile', 'importFile'])(
    '%s of a missing file keeps the destination',
    async (name) => {
      const { appStorage, toUri, readText } = setUp(createDevice);
      await appStorage.writeText(toUri('b'), 'old');

      await expect(appStorage[name](toUri('a'), toUri('b'))).rejects.toMatchObject({
        code: 'NOT_FOUND',
      });
      expect(readText(toUri('b'))).toBe('old');
    },
  );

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

  test('deleteEntry is recursive and accepts a missing entry', async () => {
    const { appStorage, toUri } = setUp(createDevice);
    await appStorage.makeDirectory(toUri('a/b'));

    await appStorage.deleteEntry(toUri('a'));
    await appStorage.deleteEntry(toUri('a'));

    expect(await appStorage.hasEntry(toUri('a'))).toBe(false);
  });

  test('getDirectorySize sums the files of all subdirectories', async () => {
    const { appStorage, toUri } = setUp(createDevice);
    await appStorage.makeDirectory(toUri('a/b'));
    await appStorage.writeText(toUri('a/1'), 'abc');
    await appStorage.writeText(toUri('a/b/2'), 'de');

    expect(await appStorage.getDirectorySize(toUri('a'))).toBe(5);
  });

  test('reads a bundled asset', async () => {
    const [assetName] = listFiles(MAP_DIRECTORY);

    const text = await createDevice().ports.appStorage.readAsset(`map/${assetName}`);

    expect(text).toBe(fs.readFileSync(path.join(MAP_DIRECTORY, assetName), 'utf8'));
  });

  test('reports a missing asset', async () => {
    await expect(createDevice().ports.appStorage.readAsset('map/none')).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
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

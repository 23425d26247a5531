import fs from 'node:fs';
import path from 'node:path';
import { createTestDevice } from '../testing/createTestDevice';
import { listFiles } from '../testing/temporaryDirectory';
import { createAndroidDevice, createIosDevice, IMPLEMENTATIONS } from './implementations';
import { pickVolume } from './pickVolume';

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

function readContents(volume) {
  const readText = (filePath) => fs.readFileSync(path.join(volume.directory, filePath), 'utf8');
  return Object.fromEntries(listFiles(volume.directory).map((name) => [name, readText(name)]));
}

describe.each(IMPLEMENTATIONS)('fileSystem on %s', (_, createDevice) => {
  const pickFiles = (files, switches) => pickVolume(createDevice(), { files, ...switches });

  test('rejects the listing of a disconnected drive', async () => {
    const { fileSystem, volume, rootUri } = await pickFiles({ 'a.jpg': '' });
    volume.isConnected = false;

    await expect(fileSystem.listDirectory(rootUri)).rejects.toMatchObject({ name: 'CodedError' });
  });

  test('hashes a prepared file whose name needs encoding', async () => {
    const name = `a %20#?+'" 🙂.jpg`;
    const { fileSystem, findUri } = await pickFiles({ [name]: 'abc' });
    const uri = await findUri(name);

    await fileSystem.prepareRead(uri);

    expect(await fileSystem.hashFile(uri)).toBe(SHA256_OF_ABC);
  });

  test('copies a file to another source', async () => {
    const device = createDevice();
    const { fileSystem, findUri } = await pickVolume(device, { files: { 'a.jpg': 'abc' } });
    const destination = await pickVolume(device);

    const entry = await fileSystem.copyFile(await findUri('a.jpg'), destination.rootUri, 'b.jpg');

    expect(entry.uri).toBe(await destination.findUri('b.jpg'));
    expect(readContents(destination.volume)).toEqual({ 'b.jpg': 'abc' });
  });

  test('a copy to a full volume reports NO_SPACE and leaves no file', async () => {
    const { fileSystem, volume, rootUri, findUri } = await pickFiles({ a: '' }, { isFull: true });

    await expect(fileSystem.copyFile(await findUri('a'), rootUri, 'b')).rejects.toMatchObject({
      code: 'NO_SPACE',
    });
    expect(listFiles(volume.directory)).toEqual(['a']);
  });

  test('trashes a file where the volume has a trash', async () => {
    const { fileSystem, volume, findUri } = await pickFiles({ 'a.jpg': '' }, { hasTrash: true });

    await fileSystem.trashEntry(await findUri('a.jpg'));

    expect(listFiles(volume.directory)).toEqual([]);
  });

  test('keeps the file where the volume has no trash', async () => {
    const { fileSystem, volume, findUri } = await pickFiles({ 'a.jpg': '' });

    await expect(fileSystem.trashEntry(await findUri('a.jpg'))).rejects.toMatchObject({
      code: 'TRASH_UNSUPPORTED',
    });
    expect(listFiles(volume.directory)).toEqual(['a.jpg']);
  });
});

describe.each([
  ['the stand-in', createTestDevice],
  ['the iOS adapter', createIosDevice],
])('a symbolic link on %s', (_, createDevice) => {
  async function pickLink(linkTarget) {
    const picked = await pickVolume(createDevice(), { files: { 'trip/a.jpg': 'abc' } });
    fs.symlinkSync(linkTarget, path.join(picked.volume.directory, 'link'));
    return { ...picked, uri: await picked.findUri('link') };
  }

  test.each(['trip', 'trip/a.jpg', 'missing', '..'])(
    'to %s is listed as a link',
    async (linkTarget) => {
      const { fileSystem, rootUri } = await pickLink(linkTarget);

      expect(await fileSystem.listDirectory(rootUri)).toContainEqual(
        expect.objectContaining({
          name: 'link',
          isSymbolicLink: true,
          isDirectory: false,
          sizeBytes: null,
          linkTarget,
        }),
      );
    },
  );

  test.each(['trip', 'missing'])('to %s is copied as a link', async (linkTarget) => {
    const { fileSystem, volume, rootUri, uri } = await pickLink(linkTarget);

    await fileSystem.copyFile(uri, rootUri, 'copy');

    expect(fs.readlinkSync(path.join(volume.directory, 'copy'))).toBe(linkTarget);
  });

  test('is deleted without its target', async () => {
    const { fileSystem, volume, uri } = await pickLink('trip');

    await fileSystem.deleteEntry(uri);

    expect(readContents(volume)).toEqual({ 'trip/a.jpg': 'abc' });
  });
});

test('on iOS, the copy of a protected photo can be renamed', async () => {
  const { fileSystem, volume, rootUri, findUri } = await pickVolume(createIosDevice(), {
    files: { 'a.jpg': 'abc' },
  });
  fs.chmodSync(path.join(volume.directory, 'a.jpg'), 0o444);
  const copy = await fileSystem.copyFile(await findUri('a.jpg'), rootUri, '.staged');

  expect(await fileSystem.renameEntry(copy.uri, 'b.jpg')).toMatchObject({ name: 'b.jpg' });
});

describe('the trash of Android', () => {
  test('a trashed file keeps its hidden name', async () => {
    const name = '.trashed-1767225600-a.jpg';
    const { fileSystem, findUri } = await pickVolume(createAndroidDevice(37), {
      files: { [name]: '' },
    });

    expect(await fileSystem.statFile(await findUri(name))).toMatchObject({ name });
  });

  test.each([
    [37, 'DCIM', true, 'unknown'],
    [37, 'DCIM/Camera', true, 'supported'],
    [37, 'DCIM/Camera', false, 'unsupported'],
    [36, 'DCIM', true, 'unsupported'],
  ])(
    'on API level %i, %s with hasTrash %s has trashSupport %s',
    async (apiLevel, volumePath, hasTrash, trashSupport) => {
      const device = createAndroidDevice(apiLevel);
      const { fileSystem } = device.ports;
      device.queuePick(
        device.createVolume({ files: { 'DCIM/Camera/a.jpg': '' }, hasTrash }),
        volumePath,
      );

      const access = await fileSystem.restoreAccess(await fileSystem.pickDirectory());

      expect(access.trashSupport).toBe(trashSupport);
    },
  );
});

import fs from 'node:fs';
import path from 'node:path';
import { listFiles } from '../testing/temporaryDirectory';
import { IMPLEMENTATIONS } from './implementations';
import { pickVolume } from './pickVolume';

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

function readContents(volume) {
  const readText = (filePath) => fs.readFileSync(path.join(volume.directory, filePath), 'utf8');
  return Object.fromEntries(listFiles(volume.directory).map((name) => [name, readText(name)]));
}

describe.each(IMPLEMENTATIONS)('fileSystem on %s', (_, createDevice) => {
  const pickFiles = (files, switches) => pickVolume(createDevice(), { files, ...switches });

  test('lists files and directories, hidden ones included', async () => {
    const { fileSystem, rootUri } = await pickFiles({ '.hidden': 'abc', 'trip/a.jpg': '' });

    const entries = await fileSystem.listDirectory(rootUri);

    const common = { uri: expect.any(String), mtime: expect.any(Number), isSymbolicLink: false };
    expect(entries).toEqual([
      { ...common, name: '.hidden', isDirectory: false, sizeBytes: 3 },
      { ...common, name: 'trip', isDirectory: true, sizeBytes: null },
    ]);
  });

  test('rejects the listing of a disconnected drive', async () => {
    const { fileSystem, volume, rootUri } = await pickFiles({ 'a.jpg': '' });
    volume.isConnected = false;

    await expect(fileSystem.listDirectory(rootUri)).rejects.toMatchObject({ name: 'CodedError' });
  });

  test('rejects the listing of a file', async () => {
    const { fileSystem, findUri } = await pickFiles({ 'a.jpg': '' });

    await expect(fileSystem.listDirectory(await findUri('a.jpg'))).rejects.toMatchObject({
      code: 'IO_ERROR',
    });
  });

  test('statFile agrees with the listing', async () => {
    const { fileSystem, rootUri } = await pickFiles({ 'a.jpg': 'abc' });
    const [entry] = await fileSystem.listDirectory(rootUri);

    expect(await fileSystem.statFile(entry.uri)).toEqual(entry);
  });

  test.each(['statFile', 'hashFile', 'deleteEntry'])('%s reports a missing file', async (name) => {
    const { fileSystem, volume, findUri } = await pickFiles({ 'a.jpg': '' });
    const uri = await findUri('a.jpg');
    fs.rmSync(path.join(volume.directory, 'a.jpg'));

    await expect(fileSystem[name](uri)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test.each([
    [1, 2, 'bc'],
    [2, 10, 'cd'],
    [9, 2, ''],
    [1, 0, ''],
  ])('readRange at position %i with length %i gives "%s"', async (position, length, text) => {
    const { fileSystem, findUri } = await pickFiles({ 'a.jpg': 'abcd' });

    const bytes = await fileSystem.readRange(await findUri('a.jpg'), position, length);

    expect(bytes).toEqual(Uint8Array.from(Buffer.from(text)));
  });

  test('hashes a prepared file whose name needs encoding', async () => {
    const name = `a %20#?+'" 🙂.jpg`;
    const { fileSystem, findUri } = await pickFiles({ [name]: 'abc' });
    const uri = await findUri(name);

    await fileSystem.prepareRead(uri);

    expect(await fileSystem.hashFile(uri)).toBe(SHA256_OF_ABC);
  });

  test('reads appStorage URIs', async () => {
    const { fileSystem, appStorage } = createDevice().ports;
    const uri = `${appStorage.cacheDirectoryUri}/a%20b.txt`;
    await appStorage.writeText(uri, 'abc');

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

  test('moves a directory with its descendants', async () => {
    const { fileSystem, volume, rootUri, findUri } = await pickFiles({ 'a/1': '', 'b/2': '' });

    const entry = await fileSystem.moveEntry(await findUri('a'), rootUri, await findUri('b'));

    expect(entry.uri).toBe(await findUri('b/a'));
    expect(listFiles(volume.directory)).toEqual(['b/2', 'b/a/1']);
  });

  test('renames a file', async () => {
    const { fileSystem, volume, findUri } = await pickFiles({ 'a.jpg': 'abc' });

    const entry = await fileSystem.renameEntry(await findUri('a.jpg'), 'b c.jpg');

    expect(entry.uri).toBe(await findUri('b c.jpg'));
    expect(readContents(volume)).toEqual({ 'b c.jpg': 'abc' });
  });

  test('makes a directory', async () => {
    const { fileSystem, rootUri, findUri } = await pickFiles({});

    const entry = await fileSystem.makeDirectory(rootUri, 'trip');

    expect(entry).toMatchObject({ uri: await findUri('trip'), name: 'trip', isDirectory: true });
  });

  test.each([
    ['copyFile', async ({ findUri, rootUri }) => [await findUri('b'), rootUri, 'a']],
    ['renameEntry', async ({ findUri }) => [await findUri('b'), 'a']],
    ['makeDirectory', async ({ rootUri }) => [rootUri, 'a']],
    [
      'moveEntry',
      async ({ findUri, rootUri }) => [await findUri('c/a'), await findUri('c'), rootUri],
    ],
  ])('%s never overwrites', async (methodName, getParameters) => {
    const picked = await pickFiles({ a: 'original', b: 'other', 'c/a': 'other' });

    const outcome = await picked.fileSystem[methodName](...(await getParameters(picked))).then(
      (entry) => entry.name,
      (error) => error.code,
    );

    expect(['ALREADY_EXISTS', 'a (1)']).toContain(outcome);
    expect(readContents(picked.volume).a).toBe('original');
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

  test('deletes a directory with its descendants', async () => {
    const { fileSystem, volume, findUri } = await pickFiles({ 'a/b/c.jpg': '', 'd.jpg': '' });

    await fileSystem.deleteEntry(await findUri('a'));

    expect(listFiles(volume.directory)).toEqual(['d.jpg']);
  });
});

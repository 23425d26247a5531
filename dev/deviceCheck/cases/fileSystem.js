import { assertEqual, assertOneOf, assertRejects, getErrorCode } from '../assertions';
import { encodeText, SAMPLES, SHA256_OF_ABC } from '../samples';

const LARGE_FILE_BYTES = 4 * 1024 * 1024;

const createMissingFileCase =
  (methodName) =>
  async ({ fileSystem, createFile }) => {
    const { uri } = await createFile('a.txt', 'abc');
    await fileSystem.deleteEntry(uri);

    await assertRejects(fileSystem[methodName](uri), 'NOT_FOUND');
  };

const createRangeCase =
  (position, length, expectedText) =>
  async ({ fileSystem, createFile }) => {
    const { uri } = await createFile('a.txt', 'abcd');

    assertEqual(await fileSystem.readRange(uri, position, length), encodeText(expectedText));
  };

/** `collide` tries to give the file "b/a" or a new entry the name of the file "a". */
const createCollisionCase = (collide) => async (context) => {
  const { fileSystem, rootUri, createFile } = context;
  const original = await createFile('a', 'abc');
  const directory = await fileSystem.makeDirectory(rootUri, 'b');
  const file = await createFile('a', 'other', directory.uri);

  const outcome = await collide({ ...context, directory, file }).then(
    (entry) => (entry.name === 'a' ? 'same name' : 'another name'),
    (error) => error.code,
  );

  assertOneOf(outcome, ['ALREADY_EXISTS', 'MOVE_UNSUPPORTED', 'another name']);
  assertEqual(await fileSystem.hashFile(original.uri), SHA256_OF_ABC);
  return outcome;
};

export const FILE_SYSTEM_CASES = {
  'restores access to the same root': async ({ fileSystem, access }) => {
    const { rootUri, kind, trashSupport, isCloudBacked } = await fileSystem.restoreAccess(
      access.accessToken,
    );

    assertEqual(rootUri, access.rootUri);
    return `kind ${kind}, trashSupport ${trashSupport}, isCloudBacked ${isCloudBacked}`;
  },

  'baseUri is a proper prefix of the root and of its descendants': async ({
    access,
    createFile,
  }) => {
    const { uri } = await createFile('a.txt', 'abc');

    const hasPrefix = (candidate) => candidate.slice(0, -1).startsWith(access.baseUri);
    assertEqual([access.rootUri, uri].map(hasPrefix), [true, true]);
  },

  'lists files and directories, hidden ones included': async ({
    fileSystem,
    rootUri,
    createFile,
  }) => {
    const file = await createFile('.hidden', 'abc');
    const directory = await fileSystem.makeDirectory(rootUri, 'trip');

    const entries = await fileSystem.listDirectory(rootUri);

    const common = { isSymbolicLink: false, mtime: true };
    assertEqual(
      entries
        .map((entry) => ({ ...entry, mtime: entry.mtime > 0 }))
        .sort((left, right) => left.isDirectory - right.isDirectory),
      [
        { ...common, uri: file.uri, name: '.hidden', isDirectory: false, sizeBytes: 3 },
        { ...common, uri: directory.uri, name: 'trip', isDirectory: true, sizeBytes: null },
      ],
    );
  },

  'lists a file that the system has trashed under its hidden name': async ({
    createFile,
    listNames,
  }) => {
    await createFile('.trashed-4102444800-a.jpg', SAMPLES.jpeg);

    assertEqual(
      (await listNames()).filter((name) => !name.startsWith('.')),
      [],
    );
  },

  'rejects the listing of a file': async ({ fileSystem, createFile }) => {
    const { uri } = await createFile('a.txt', 'abc');

    await assertRejects(fileSystem.listDirectory(uri), 'IO_ERROR');
  },

  'statFile agrees with the listing': async ({ fileSystem, rootUri, createFile }) => {
    await createFile('a.txt', 'abc');
    const [entry] = await fileSystem.listDirectory(rootUri);

    assertEqual(await fileSystem.statFile(entry.uri), entry);
  },

  'statFile reports a missing file': createMissingFileCase('statFile'),
  'hashFile reports a missing file': createMissingFileCase('hashFile'),
  'deleteEntry reports a missing file': createMissingFileCase('deleteEntry'),

  'reads a range': createRangeCase(1, 2, 'bc'),
  'reads a range that passes the end': createRangeCase(2, 10, 'cd'),
  'reads nothing after the end': createRangeCase(9, 2, ''),
  'reads nothing for length 0': createRangeCase(1, 0, ''),

  'hashes a prepared file whose name needs encoding': async ({ fileSystem, createFile }) => {
    const { uri } = await createFile("a %20#+' 🙂.txt", 'abc');

    await fileSystem.prepareRead(uri);

    assertEqual(await fileSystem.hashFile(uri), SHA256_OF_ABC);
  },

  'reads appStorage URIs': async ({ fileSystem, appStorage, appUri }) => {
    await appStorage.writeText(`${appUri}/a%20b.txt`, 'abc');

    assertEqual(await fileSystem.hashFile(`${appUri}/a%20b.txt`), SHA256_OF_ABC);
  },

  // Android zeroes the GPS tags for an app without ACCESS_MEDIA_LOCATION.
  'reads a photo with its location': async ({ fileSystem, hasher, createFile }) => {
    const { uri } = await createFile('a.jpg', SAMPLES.locatedJpeg);

    assertEqual(await fileSystem.hashFile(uri), await hasher.hashBytes(SAMPLES.locatedJpeg));
  },

  'copies a file of 4 MB': async ({ fileSystem, hasher, rootUri, createFile }) => {
    const bytes = new Uint8Array(LARGE_FILE_BYTES).fill(7, LARGE_FILE_BYTES / 2 + 1);
    const { uri } = await createFile('a.bin', bytes);

    const copy = await fileSystem.copyFile(uri, rootUri, 'b.bin');

    assertEqual(
      [copy.name, await fileSystem.hashFile(copy.uri)],
      ['b.bin', await hasher.hashBytes(bytes)],
    );
  },

  'moves a directory with its descendants': async ({
    fileSystem,
    rootUri,
    createFile,
    listNames,
  }) => {
    const directory = await fileSystem.makeDirectory(rootUri, 'a');
    const destination = await fileSystem.makeDirectory(rootUri, 'b');
    await createFile('1.txt', 'abc', directory.uri);

    const entry = await fileSystem.moveEntry(directory.uri, rootUri, destination.uri);

    const listings = await Promise.all(
      [rootUri, destination.uri, entry.uri].map((uri) => listNames(uri)),
    );
    assertEqual(listings, [['b'], ['a'], ['1.txt']]);
  },

  'renames a file': async ({ fileSystem, createFile, listNames }) => {
    const { uri } = await createFile('a.txt', 'abc');

    const entry = await fileSystem.renameEntry(uri, 'b c.txt');

    assertEqual(
      [await listNames(), await fileSystem.hashFile(entry.uri)],
      [['b c.txt'], SHA256_OF_ABC],
    );
  },

  'copyFile never overwrites': createCollisionCase(({ fileSystem, file, rootUri }) =>
    fileSystem.copyFile(file.uri, rootUri, 'a'),
  ),
  'renameEntry never overwrites': createCollisionCase(async ({ fileSystem, createFile }) =>
    fileSystem.renameEntry((await createFile('c', 'other')).uri, 'a'),
  ),
  'makeDirectory never overwrites': createCollisionCase(({ fileSystem, rootUri }) =>
    fileSystem.makeDirectory(rootUri, 'a'),
  ),
  'moveEntry never overwrites': createCollisionCase(({ fileSystem, file, directory, rootUri }) =>
    fileSystem.moveEntry(file.uri, directory.uri, rootUri),
  ),

  'trashes a file or keeps it, as trashSupport says': async ({
    fileSystem,
    access,
    createFile,
    listNames,
  }) => {
    const { uri } = await createFile('Proofsheet check.txt', 'abc');

    const code = await getErrorCode(fileSystem.trashEntry(uri));

    const expectedCodes = {
      supported: [null],
      unsupported: ['TRASH_UNSUPPORTED'],
      unknown: [null, 'TRASH_UNSUPPORTED'],
    };
    assertOneOf(code, expectedCodes[access.trashSupport]);
    assertEqual((await listNames()).includes('Proofsheet check.txt'), code !== null);
    return code ?? 'moved to the system trash';
  },

  'deletes a directory with its descendants': async ({
    fileSystem,
    rootUri,
    createFile,
    listNames,
  }) => {
    const directory = await fileSystem.makeDirectory(rootUri, 'a');
    await createFile('b.txt', 'abc', directory.uri);
    await createFile('c.txt', 'abc');

    await fileSystem.deleteEntry(directory.uri);

    assertEqual(await listNames(), ['c.txt']);
  },
};

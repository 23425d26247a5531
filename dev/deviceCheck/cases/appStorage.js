import { assertEqual, assertRejects } from '../assertions';
import { encodeText } from '../samples';

const DIRECTORY_URI_PATTERN = /^file:\/\/\/\S*[^/]$/;

const createMissingFileCase =
  (methodName) =>
  async ({ appStorage, appUri }) => {
    await appStorage.writeText(`${appUri}/b`, 'old');

    await assertRejects(appStorage[methodName](`${appUri}/a`, `${appUri}/b`), 'NOT_FOUND');

    assertEqual(await appStorage.readFile(`${appUri}/b`), encodeText('old'));
  };

export const APP_STORAGE_CASES = {
  'has percent-encoded directory URIs without a trailing slash': async ({ appStorage }) => {
    const uris = [appStorage.indexDirectoryUri, appStorage.cacheDirectoryUri];

    assertEqual(
      uris.filter((uri) => !DIRECTORY_URI_PATTERN.test(uri)),
      [],
    );
  },

  'reads back exactly the bytes of a view': async ({ appStorage, appUri }) => {
    await appStorage.writeFile(`${appUri}/a`, Uint8Array.of(1, 0, 255, 4).subarray(1, 3));

    assertEqual(await appStorage.readFile(`${appUri}/a`), [0, 255]);
  },

  'writeText replaces the file with UTF-8': async ({ appStorage, appUri }) => {
    await appStorage.writeText(`${appUri}/a`, 'a longer earlier text');

    await appStorage.writeText(`${appUri}/a`, 'Jönköping 🙂');

    assertEqual(await appStorage.readFile(`${appUri}/a`), encodeText('Jönköping 🙂'));
  },

  'writeRange overwrites part of an imported file': async ({ appStorage, appUri, createFile }) => {
    const uri = `${appUri}/${encodeURIComponent('12:30 %20🙂.txt')}`;
    await appStorage.importFile((await createFile('a.txt', 'abcde')).uri, uri);

    await appStorage.writeRange(uri, 1, encodeText('-XY-').subarray(1, 3));

    await appStorage.moveFile(uri, `${appUri}/a`);
    assertEqual(await appStorage.readFile(`${appUri}/a`), encodeText('aXYde'));
  },

  'writeRange appends at the end of a file': async ({ appStorage, appUri }) => {
    await appStorage.writeText(`${appUri}/a`, 'abc');

    await appStorage.writeRange(`${appUri}/a`, 3, encodeText('de'));

    assertEqual(await appStorage.readFile(`${appUri}/a`), encodeText('abcde'));
  },

  'writeRange reports a missing file': async ({ appStorage, appUri }) => {
    await assertRejects(appStorage.writeRange(`${appUri}/a`, 1, encodeText('a')), 'NOT_FOUND');
  },

  'makeDirectory creates parents and accepts an existing directory': async ({
    appStorage,
    appUri,
  }) => {
    await appStorage.makeDirectory(`${appUri}/a/b`);
    await appStorage.makeDirectory(`${appUri}/a/b`);

    assertEqual(await appStorage.hasEntry(`${appUri}/a/b`), true);
  },

  'moveFile replaces the destination': async ({ appStorage, appUri }) => {
    await appStorage.writeText(`${appUri}/a`, 'new');
    await appStorage.writeText(`${appUri}/b`, 'old');

    await appStorage.moveFile(`${appUri}/a`, `${appUri}/b`);

    assertEqual(await appStorage.readFile(`${appUri}/b`), encodeText('new'));
    assertEqual(await appStorage.hasEntry(`${appUri}/a`), false);
  },

  'moveFile of a missing file keeps the destination': createMissingFileCase('moveFile'),
  'importFile of a missing file keeps the destination': createMissingFileCase('importFile'),

  'imports a picked file': async ({ appStorage, appUri, createFile }) => {
    const { uri } = await createFile('a #1.txt', 'abc');
    const destinationUri = `${appUri}/${encodeURIComponent('12:30 %20#?+ 🙂.txt')}`;

    await appStorage.importFile(uri, destinationUri);

    assertEqual(await appStorage.listNames(appUri), ['12:30 %20#?+ 🙂.txt']);
  },

  'deleteEntry is recursive and accepts a missing entry': async ({ appStorage, appUri }) => {
    await appStorage.makeDirectory(`${appUri}/a/b`);

    await appStorage.deleteEntry(`${appUri}/a`);
    await appStorage.deleteEntry(`${appUri}/a`);

    assertEqual(await appStorage.hasEntry(`${appUri}/a`), false);
  },

  'getDirectorySize sums the files of all subdirectories': async ({ appStorage, appUri }) => {
    await appStorage.makeDirectory(`${appUri}/a`);
    await appStorage.writeText(`${appUri}/1`, 'abc');
    await appStorage.writeText(`${appUri}/a/2`, 'de');

    assertEqual(await appStorage.getDirectorySize(appUri), 5);
  },

  'lists the names of the children': async ({ appStorage, appUri }) => {
    await appStorage.makeDirectory(`${appUri}/a/b`);
    await appStorage.writeText(`${appUri}/c%20d`, 'abc');

    assertEqual((await appStorage.listNames(appUri)).sort(), ['a', 'c d']);
  },

  'reports the listing of a missing directory': async ({ appStorage, appUri }) => {
    await assertRejects(appStorage.listNames(`${appUri}/a`), 'NOT_FOUND');
  },

  'reports the free space': async ({ appStorage }) => {
    const freeBytes = await appStorage.getFreeSpace();

    assertEqual(Number.isInteger(freeBytes) && freeBytes > 0, true);
    return `${(freeBytes / 1e9).toFixed(1)} GB`;
  },

  'reads a bundled asset': async ({ appStorage }) => {
    assertEqual(typeof JSON.parse(await appStorage.readAsset('map/index.json')), 'object');
  },

  'reports a missing asset': async ({ appStorage }) => {
    await assertRejects(appStorage.readAsset('map/none'), 'NOT_FOUND');
  },
};

import fs from 'node:fs';
import path from 'node:path';
import { createDevice } from '../standIns/createDevice';
import { buildImage, buildImages } from '../testing/buildImage';
import { buildJpeg } from '../testing/formats/buildImageFiles';
import { buildExif } from '../testing/formats/buildMetadata';
import { launchServices } from '../testing/launchServices';
import { createTemporaryDirectory, listFiles, writeFiles } from '../testing/temporaryDirectory';
import { runScan } from './runScan';

async function runCommand(...args) {
  const output = { stdout: '', stderr: '' };
  const createStream = (name) => ({ write: (text) => (output[name] += text) });
  const streams = { stdout: createStream('stdout'), stderr: createStream('stderr') };
  return { exitCode: await runScan(args, streams), ...output };
}

async function getReport(...args) {
  return JSON.parse((await runCommand(...args)).stdout);
}

function createDirectory(files) {
  const directory = createTemporaryDirectory();
  writeFiles(directory, files);
  return directory;
}

test('prints the source and the fields of each file', async () => {
  const report = await getReport(createDirectory(await buildImages(['trip/a.jpg'])));

  expect(report).toMatchObject({
    sources: [{ status: 'ready', fileCount: 1, indexedCount: 1 }],
    files: [
      {
        id: `${report.sources[0].id}/trip/a.jpg`,
        path: 'trip/a.jpg',
        width: 96,
        pHash: expect.stringMatching(/^[0-9a-f]{16}$/),
        colorVector: Array(12).fill(expect.any(Number)),
        indexState: 'hashed',
      },
    ],
  });
});

test('a name that is not UTF-8 does not fail its directory', async () => {
  const directory = createDirectory(await buildImages(['a.jpg']));
  // APFS refuses such a name, and has nothing to test.
  await Promise.allSettled([
    fs.promises.writeFile(Buffer.from(path.join(directory, 'caf\xe9.jpg'), 'latin1'), ''),
  ]);

  expect((await getReport(directory)).sources).toMatchObject([
    { status: 'ready', indexedCount: 1 },
  ]);
});

test('keeps the source between runs with --data-directory and finds new files', async () => {
  const directory = createDirectory(await buildImages(['a.jpg']));
  const args = [directory, '--data-directory', path.join(createTemporaryDirectory(), 'data')];
  const firstReport = await getReport(...args);
  writeFiles(directory, await buildImages(['b.jpg']));

  const secondReport = await getReport(...args);

  expect(secondReport.sources).toMatchObject([{ id: firstReport.sources[0].id, indexedCount: 2 }]);
  expect(listFiles(directory)).toEqual(['a.jpg', 'b.jpg']);
});

test('prints duplicate groups and writes their report', async () => {
  const bytes = await buildImage();
  const directory = createDirectory({ 'a.jpg': bytes, 'copies/a.jpg': bytes });
  const csvPath = path.join(createTemporaryDirectory(), 'report.csv');

  const { files, groups } = await getReport(directory, '--duplicates', 'exact', '--csv', csvPath);

  expect(groups).toMatchObject([{ level: 'exact', keepId: files[0].id, markedIds: [files[1].id] }]);
  expect(fs.readFileSync(csvPath, 'utf8').trim().split('\n')).toHaveLength(3);
});

test('sorts by a field into one column', async () => {
  const directory = createDirectory(await buildImages(['img10.jpg', 'img2.jpg']));

  const { files, layout } = await getReport(directory, '--sort', 'name');

  expect(layout).toEqual({ columnCount: 1, fileIds: [files[1].id, files[0].id] });
});

test('prints null for the empty cell of a map', async () => {
  const directory = createDirectory(await buildImages(['a.jpg', 'b.jpg', 'c.jpg']));

  const { files, layout } = await getReport(directory, '--sort', 'color-map');

  expect(layout.columnCount).toBe(2);
  expect(new Set(layout.fileIds)).toEqual(new Set([...files.map((file) => file.id), null]));
});

test('--share-directory writes each file without its location', async () => {
  const photo = await buildJpeg({ exif: buildExif({ lat: 48.85, lon: 2.29 }) });
  const shareDirectory = createTemporaryDirectory();

  await getReport(createDirectory({ 'trip/a.jpg': photo }), '--share-directory', shareDirectory);

  expect((await getReport(shareDirectory)).files).toMatchObject([
    { path: 'trip/a.jpg', lat: null },
  ]);
});

test.each([
  [[], 'At least one directory is required'],
  [['ROOT/missing'], 'is not a directory'],
  [['ROOT/trip/a.jpg'], 'is not a directory'],
  [['ROOT', 'ROOT/trip'], 'is within the scanned directory'],
  [['ROOT', '--data-directory', 'ROOT/data'], 'is within the scanned directory'],
  [['ROOT', '--share-directory', 'ROOT/shared'], 'is within the scanned directory'],
  [['ROOT', '--duplicates', 'all'], '--duplicates must be one of exact, near, loose'],
  [['ROOT', '--sort', 'mood'], '--sort must be one of name'],
  [['ROOT', '--csv', 'report.csv'], '--csv needs --duplicates'],
  [['ROOT', '--duplicates', 'near', '--csv', 'ROOT/trip/a.jpg'], 'would overwrite a file'],
  [['ROOT', '--fast'], "Unknown option '--fast'"],
])('refuses the arguments %j', async (args, expectedMessage) => {
  const directory = createDirectory({ 'trip/a.jpg': '' });

  const result = await runCommand(...args.map((argument) => argument.replace('ROOT', directory)));

  expect(result).toEqual({
    exitCode: 2,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('--compare lists the files of the first directory whose content the second lacks', async () => {
  const files = await buildImages(['a.jpg', 'b.jpg']);
  const backupDirectory = createDirectory({ 'old/renamed.jpg': files['a.jpg'] });

  const report = await getReport(createDirectory(files), backupDirectory, '--compare');

  expect(report.missingFileIds).toEqual([`${report.sources[0].id}/b.jpg`]);
});

test('--compare refuses a single directory', async () => {
  expect((await runCommand(createDirectory({}), '--compare')).exitCode).toBe(2);
});

test('--search lists the files that match every term first', async () => {
  const directory = createDirectory(await buildImages(['Été/café.jpg', 'café.jpg', 'fox.jpg']));

  const { sources, resultFileIds } = await getReport(directory, '--search', 'cafe ete');

  expect(resultFileIds).toEqual([`${sources[0].id}/Été/café.jpg`, `${sources[0].id}/café.jpg`]);
});

test('--search refuses a blank prompt', async () => {
  expect((await runCommand(createDirectory({}), '--search', ' ')).exitCode).toBe(2);
});

test('--write-sidecars saves the tags of the data directory', async () => {
  const directory = createDirectory(await buildImages(['a.jpg', 'b.jpg']));
  const dataDirectory = createTemporaryDirectory();
  const args = [directory, '--data-directory', dataDirectory];
  const [source] = (await getReport(...args)).sources;
  const { device, services } = await launchServices(createDevice({ dataDirectory }));
  await services.tags.addTag([(await services.files.findFile(source.id, 'a.jpg')).rowId], 'Keep');
  await device.shutDown();

  const report = await getReport(...args, '--write-sidecars');

  expect(report.sidecars).toEqual({ savedCount: 1, failures: [] });
  expect(listFiles(directory)).toEqual(['a.jpg', 'a.jpg.xmp', 'b.jpg']);
});

import fs from 'node:fs';
import { launchWithLibraries, waitUntilSettled } from '@dev/testing/fileOperations';
import { insertFiles } from '@dev/testing/insertFiles';
import { createReleasedDevice } from '@dev/testing/releasedData/createReleasedDevice';

const SIZES_BY_PATH = {
  'a.jpg': 1,
  '🌊 Trip/b.jpg': 20,
  '🌊 Trip/Day 1/c.jpg': 300,
  '🌊 Trip/Day 1/Screenshot 1.png': 4000,
  '🌊 Trip 2/d.jpg': 50_000,
};

async function launchStorage(files = {}) {
  const context = await launchWithLibraries();
  const library = await context.addLibrary(files);
  return { ...context, library, storage: context.services.storage };
}

async function launchWithRows() {
  const context = await launchStorage();
  const rows = Object.entries(SIZES_BY_PATH).map(([path, sizeBytes]) => ({ path, sizeBytes }));
  const rowIds = await insertFiles(context.services.database, context.library.id, rows);
  return { ...context, rowIds };
}

test('adds up all sources by kind and by source', async () => {
  const { library, storage } = await launchWithRows();

  expect(await storage.getUsage(null)).toMatchObject({
    fileCount: 5,
    sizeBytes: 54_321,
    kinds: [
      { kind: 'photo', fileCount: 4, sizeBytes: 50_321 },
      { kind: 'screenshot', fileCount: 1, sizeBytes: 4000 },
    ],
    children: [{ ...library.locate(), sizeBytes: 54_321 }],
  });
});

test('divides a directory into its subdirectories and its own files', async () => {
  const { library, storage } = await launchWithRows();

  expect((await storage.getUsage(library.locate('🌊 Trip'))).children).toMatchObject([
    { path: '🌊 Trip/Day 1', sizeBytes: 4300, isOwnFiles: false },
    { path: '🌊 Trip', sizeBytes: 20, isOwnFiles: true },
  ]);
});

test.each([
  ['', [50_000, 4000, 300, 20]],
  ['🌊 Trip', [4000, 300, 20]],
])('lists the largest files of "%s"', async (path, expectedSizes) => {
  const { library, storage } = await launchWithRows();

  const { largestFiles } = await storage.getUsage(library.locate(path));

  expect(largestFiles.map((file) => file.sizeBytes)).toEqual(expectedSizes);
});

test('finds the files of a kind', async () => {
  const { rowIds, storage } = await launchWithRows();

  expect(await storage.getKindRowIds(null, 'screenshot')).toEqual([rowIds[3]]);
});

describe('files that are not indexed', () => {
  const FILES = { 'a.pdf': '12', 'Trip/b.PDF': '345', 'Trip/README': '6', '.hidden.pdf': '7' };

  test('are counted by extension', async () => {
    const { storage } = await launchStorage(FILES);

    expect(await storage.getUnindexedFiles(null)).toMatchObject({
      isComplete: true,
      extensions: [
        { extension: 'pdf', fileCount: 2, sizeBytes: 5 },
        { extension: '', fileCount: 1, sizeBytes: 1 },
      ],
    });
  });

  test('leave the count at the scan after their deletion', async () => {
    const { library, services, storage } = await launchStorage(FILES);
    ['Trip/b.PDF', 'Trip/README'].forEach((path) => fs.rmSync(library.getHostPath(path)));

    await services.indexing.scanSource(library.id);

    expect(await storage.getUnindexedFiles(null)).toMatchObject({ fileCount: 1 });
  });

  test('follow a renamed directory', async () => {
    const { library, operations, runPlan, storage } = await launchStorage(FILES);

    await runPlan(operations.planDirectoryRename(library.locate('Trip'), 'Italy'));

    const directories = await storage.getUnindexedDirectories(null, 'pdf');
    expect(directories.map(({ path }) => path)).toEqual(['Italy', '']);
  });
});

test('counts the unindexed files of an index from the first release', async () => {
  const { services } = await launchWithLibraries(createReleasedDevice().device);
  await waitUntilSettled(services);

  expect(await services.storage.getUnindexedFiles(null)).toMatchObject({
    isComplete: true,
    extensions: [{ extension: 'json', fileCount: 1 }],
  });
});

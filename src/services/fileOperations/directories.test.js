import fs from 'node:fs';
import { buildFiles, launchWithLibraries } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { writeFiles } from '@dev/testing/temporaryDirectory';

const TRIP_PATHS = ['Trip/.hidden', 'Trip/Day 1/b.jpg', 'Trip/a.jpg', 'Trip/notes.txt'];

async function launchWithTrip(volumeOptions) {
  const context = await launchWithLibraries();
  const origin = await context.addLibrary([...TRIP_PATHS, 'Archive/c.jpg'], volumeOptions);
  const target = await context.addLibrary([], { name: 'Drive' });
  const planTransfer = (kind, destination, options) =>
    context.operations.planDirectoryTransfer(kind, origin.locate('Trip'), destination, options);
  return { ...context, origin, target, planTransfer };
}

test('keeps the rows, tags and favorites of a renamed directory', async () => {
  const { services, operations, origin, runPlan } = await launchWithTrip();
  const [rowId] = await origin.getRowIds('Trip/Day 1/b.jpg');
  await services.tags.addTag([rowId], 'Family');
  await services.favorites.assignSlot(1, { targetType: 'directory', ...origin.locate('Trip') });

  await runPlan(operations.planDirectoryRename(origin.locate('Trip'), 'Italy'));

  const file = await origin.findFile('Italy/Day 1/b.jpg');
  const entry = await services.fileSystem.statFile(services.sources.getEntryUri(file));
  expect(file).toMatchObject({ rowId, tags: ['Family'], sizeBytes: entry.sizeBytes });
  expect(await services.favorites.resolveFavorites()).toMatchObject([
    { path: 'Italy', isMissing: false },
  ]);
});

test.each(['Trip', 'Trip/Day 1'])('refuses to move Trip into %s', async (path) => {
  const { origin, planTransfer } = await launchWithTrip();

  await expect(planTransfer('move', origin.locate(path))).rejects.toMatchObject({
    code: 'INTO_ITSELF',
  });
});

test('refuses to delete the root of a source', async () => {
  const { operations, origin } = await launchWithTrip();

  await expect(operations.planDirectoryDelete(origin.locate())).rejects.toMatchObject({
    code: 'SOURCE_ROOT',
  });
});

test('moves documents and hidden files to another source too', async () => {
  const { origin, target, planTransfer, runPlan } = await launchWithTrip();

  await runPlan(planTransfer('move', target.locate()));

  expect(target.listFiles()).toEqual(TRIP_PATHS);
  expect(await target.getIndexedPaths()).toEqual(['Trip/Day 1/b.jpg', 'Trip/a.jpg']);
  expect(fs.existsSync(origin.getHostPath('Trip'))).toBe(false);
});

test('keeps every original while one copy is unverified', async () => {
  const { device, origin, target, planTransfer, runPlan } = await launchWithTrip();
  device.injectFault({ matches: matchMethod('copyFile'), skipCount: 3, effect: 'corrupt' });

  const operation = await runPlan(planTransfer('move', target.locate()));

  expect(operation.error).toBe('COPY_MISMATCH');
  expect(origin.listFiles()).toEqual(['Archive/c.jpg', ...TRIP_PATHS]);
});

test('keeps a file that arrived in the directory during its move', async () => {
  const { origin, target, planTransfer, runPlan } = await launchWithTrip();
  const plan = await planTransfer('move', target.locate());
  writeFiles(origin.volume.directory, { 'Trip/new.txt': 'new' });

  const operation = await runPlan(plan);

  expect(operation.error).toBe('DIRECTORY_NOT_EMPTY');
  expect(origin.listFiles()).toEqual(['Archive/c.jpg', 'Trip/new.txt']);
});

test('moves file by file where the provider cannot move', async () => {
  const { operations, origin, planTransfer, runPlan } = await launchWithTrip({ canMove: false });

  await runPlan(planTransfer('move', origin.locate('Archive')));

  expect(origin.listFiles()).toEqual([
    ...TRIP_PATHS.map((path) => `Archive/${path}`),
    'Archive/c.jpg',
  ]);
  expect(await operations.getRecentOperations()).toMatchObject([{ state: 'done' }]);
});

test('undoes the move to another source', async () => {
  const { operations, origin, target, planTransfer, runPlan } = await launchWithTrip();
  const operation = await runPlan(planTransfer('move', target.locate()));

  await operations.undoOperation(operation.id);

  expect([origin.listFiles(), target.listFiles()]).toEqual([['Archive/c.jpg', ...TRIP_PATHS], []]);
});

test('adds only the missing files when a copy is merged', async () => {
  const { target, planTransfer, runPlan } = await launchWithTrip();
  await runPlan(planTransfer('copy', target.locate()));
  fs.rmSync(target.getHostPath('Trip/notes.txt'));

  const operation = await runPlan(planTransfer('copy', target.locate(), { isMerge: true }));

  expect(operation.counts).toMatchObject({ done: 1, skipped: 3 });
  expect(target.listFiles()).toEqual(TRIP_PATHS);
});

test('counts the files that the app does not show before a delete', async () => {
  const { operations, origin } = await launchWithTrip();

  const plan = await operations.planDirectoryDelete(origin.locate('Trip'));

  expect([plan.rowIds.length, plan.contents.fileCount]).toEqual([2, 4]);
});

test('does not delete a directory that gained a file after the confirmation', async () => {
  const { operations, origin, runPlan } = await launchWithTrip();
  const plan = await operations.planDirectoryDelete(origin.locate('Trip'));
  writeFiles(origin.volume.directory, { 'Trip/new.txt': 'new' });

  const operation = await runPlan(plan);

  expect(operation.error).toBe('FILE_CHANGED');
  expect(origin.listFiles()).toHaveLength(6);
});

test('indexes a moved photo that no scan had seen yet', async () => {
  const { services, origin, target, planTransfer, runPlan } = await launchWithTrip();
  writeFiles(origin.volume.directory, await buildFiles(['Trip/new.jpg']));

  await runPlan(planTransfer('move', target.locate()));
  await services.indexing.waitUntilIdle();

  expect(await target.getIndexedPaths()).toContain('Trip/new.jpg');
});

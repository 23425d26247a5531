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

test('moves symbolic links to another source as links', async () => {
  const { origin, target, planTransfer, runPlan } = await launchWithTrip();
  const linkTargets = { 'Trip/best.jpg': 'a.jpg', 'Trip/Latest': 'Day 1', 'Trip/broken': 'none' };
  const linkPaths = Object.keys(linkTargets);
  linkPaths.forEach((path) => fs.symlinkSync(linkTargets[path], origin.getHostPath(path)));

  const operation = await runPlan(planTransfer('move', target.locate()));

  const movedTargets = linkPaths.map((path) => fs.readlinkSync(target.getHostPath(path)));
  expect(operation.state).toBe('done');
  expect(movedTargets).toEqual(Object.values(linkTargets));
});

test('copies the root of a source without its trash', async () => {
  const { operations, origin, target, runPlan } = await launchWithTrip({ name: 'Card: 1' });
  writeFiles(origin.volume.directory, { '.proofsheet-trash/1/d.jpg': 'deleted' });

  await runPlan(operations.planDirectoryTransfer('copy', origin.locate(), target.locate()));

  const expectedPaths = ['Archive/c.jpg', ...TRIP_PATHS].map((path) => `Card_ 1/${path}`);
  expect(target.listFiles()).toEqual(expectedPaths);
});

describe.each(['the same', 'another'])('a move that merges in %s source', (sourceChoice) => {
  /** The destination has an identical a.jpg, another notes.txt and "Day 1" in another case. */
  async function mergeTrip() {
    const context = await launchWithTrip();
    const { services, origin, target } = context;
    const library = sourceChoice === 'another' ? target : origin;
    writeFiles(library.volume.directory, {
      'All/Trip/a.jpg': origin.contents['Trip/a.jpg'],
      'All/Trip/day 1/map.txt': 'map',
      'All/Trip/notes.txt': 'other notes',
    });
    await services.indexing.scanSource(library.id);
    await services.tags.addTag(await origin.getRowIds('Trip/a.jpg'), 'Family');
    const filesBefore = [origin.listFiles(), target.listFiles()];
    const plan = context.planTransfer('move', library.locate('All'), { isMerge: true });
    return { ...context, library, filesBefore, operation: await context.runPlan(plan) };
  }

  test('keeps different files and drops identical ones', async () => {
    const { origin, library } = await mergeTrip();

    const names = [
      '.hidden',
      'a.jpg',
      'day 1/b.jpg',
      'day 1/map.txt',
      'notes (2).txt',
      'notes.txt',
    ];
    expect(library.listFiles().filter((path) => path.startsWith('All/'))).toEqual(
      names.map((name) => `All/Trip/${name}`),
    );
    expect(fs.existsSync(origin.getHostPath('Trip'))).toBe(false);
  });

  test('passes tags to the identical file', async () => {
    const { library } = await mergeTrip();

    expect((await library.findFile('All/Trip/a.jpg')).tags).toEqual(['Family']);
  });

  test('is undone without taking what was there before', async () => {
    const { operations, origin, target, filesBefore, operation } = await mergeTrip();

    await operations.undoOperation(operation.id);

    expect([origin.listFiles(), target.listFiles()]).toEqual(filesBefore);
  });
});

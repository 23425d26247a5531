import fs from 'node:fs';
import { buildFiles, launchWithLibraries, waitUntilSettled } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { writeFiles } from '@dev/testing/temporaryDirectory';

const TRIP_PATHS = ['Trip/a.jpg', 'Trip/b.jpg', 'Trip/c.jpg'];
const OTHER_PATH = 'other.jpg';

/** Runs a transfer to a drive that is full when the third file arrives. */
async function interruptTransfer(planTransfer, { paths = TRIP_PATHS, drivePaths = [] } = {}) {
  const context = await launchWithLibraries();
  const phone = await context.addLibrary([...paths, OTHER_PATH]);
  const drive = await context.addLibrary(drivePaths, { name: 'Drive' });
  context.device
    .injectFault({ matches: matchMethod('copyFile'), skipCount: 2, effect: 'fail' })
    .then(() => (drive.volume.isFull = true));
  const operation = await context.runPlan(planTransfer(context.operations, phone, drive));
  drive.volume.isFull = false;
  return { ...context, phone, drive, operation };
}

const planDirectory = (kind, options) => (operations, phone, drive) =>
  operations.planDirectoryTransfer(kind, phone.locate('Trip'), drive.locate(), options);

const planFiles = (kind) => async (operations, phone, drive) =>
  operations.planTransfer(kind, await phone.getRowIds(...TRIP_PATHS), drive.locate());

const removeFile = (library, path) => fs.rmSync(library.getHostPath(path));
const renameFile = (library, path, newPath) =>
  fs.renameSync(library.getHostPath(path), library.getHostPath(newPath));
const inTrip = (names) => names.map((name) => `Trip/${name}.jpg`);

const CHANGES = {
  'nothing changed': () => {},
  'the uncopied photo was deleted': ({ phone }) => removeFile(phone, 'Trip/c.jpg'),
  'a copied photo was deleted': ({ phone }) => removeFile(phone, 'Trip/a.jpg'),
  'the uncopied photo was renamed': ({ phone }) => renameFile(phone, 'Trip/c.jpg', 'Trip/d.jpg'),
  'a copied photo was renamed': ({ phone }) => renameFile(phone, 'Trip/a.jpg', 'Trip/d.jpg'),
  'a photo was added': async ({ phone }) =>
    writeFiles(phone.volume.directory, await buildFiles(['Trip/d.jpg'])),
  'a copy was deleted': ({ drive }) => removeFile(drive, 'Trip/a.jpg'),
  'a copied photo was edited': ({ phone }) =>
    fs.appendFileSync(phone.getHostPath('Trip/a.jpg'), '1'),
};

describe('an interrupted directory move', () => {
  test.each([
    ['nothing changed', ['a', 'b', 'c'], 3],
    ['the uncopied photo was deleted', ['a', 'b'], 2],
    ['a copied photo was deleted', ['a', 'b', 'c'], 2],
    ['the uncopied photo was renamed', ['a', 'b', 'd'], 3],
    ['a copied photo was renamed', ['b', 'c', 'd'], 3],
    ['a photo was added', ['a', 'b', 'c', 'd'], 4],
    ['a copy was deleted', ['a', 'b', 'c'], 3],
    ['a copied photo was edited', ['a (2)', 'a', 'b', 'c'], 3],
  ])('finishes on Retry after %s', async (changeName, expectedNames, fileCount) => {
    const context = await interruptTransfer(planDirectory('move'));
    await CHANGES[changeName](context);

    const retried = await context.operations.retryOperation(context.operation.id);

    expect(retried).toMatchObject({ state: 'done', totalCount: fileCount });
    expect(retried.counts.done).toBe(fileCount);
    expect(context.drive.listFiles()).toEqual(inTrip(expectedNames));
    expect(fs.readdirSync(context.phone.volume.directory)).toEqual([OTHER_PATH]);
  });

  test.each([
    ['nothing changed', ['a', 'b', 'c']],
    ['a copied photo was deleted', ['a', 'b', 'c']],
    ['a copied photo was renamed', ['b', 'c', 'd']],
    ['a copy was deleted', ['a', 'b', 'c']],
  ])('is rolled back after %s', async (changeName, expectedNames) => {
    const context = await interruptTransfer(planDirectory('move'));
    await CHANGES[changeName](context);

    const undo = await context.operations.undoOperation(context.operation.id);

    expect(undo.state).toBe('done');
    expect(context.phone.listFiles()).toEqual([...inTrip(expectedNames), OTHER_PATH]);
    expect(fs.readdirSync(context.drive.volume.directory)).toEqual([]);
  });

  test('finishes in the directory that was renamed since', async () => {
    const { operations, phone, drive, operation, runPlan } = await interruptTransfer(
      planDirectory('move'),
    );
    await runPlan(operations.planDirectoryRename(drive.locate('Trip'), 'Italy'));

    await operations.retryOperation(operation.id);

    expect(drive.listFiles()).toEqual(['Italy/a.jpg', 'Italy/b.jpg', 'Italy/c.jpg']);
    expect(phone.listFiles()).toEqual([OTHER_PATH]);
  });

  test('is finished by a new move that merges', async () => {
    const { operations, phone, drive, runPlan } = await interruptTransfer(planDirectory('move'));

    await runPlan(planDirectory('move', { isMerge: true })(operations, phone, drive));

    expect([phone.listFiles(), drive.listFiles()]).toEqual([[OTHER_PATH], TRIP_PATHS]);
  });

  test('keeps a sidecar with its photo that arrived under another name', async () => {
    const { operations, drive, operation } = await interruptTransfer(
      planDirectory('move', { isMerge: true }),
      { paths: ['Trip/a.jpg', 'Trip/b.jpg', 'Trip/b.xmp'], drivePaths: ['Trip/b.jpg'] },
    );

    await operations.retryOperation(operation.id);

    expect(drive.listFiles()).toEqual([...inTrip(['a', 'b (2)']), 'Trip/b (2).xmp', 'Trip/b.jpg']);
  });

  test('names the drive that is missing on Retry', async () => {
    const { operations, drive, operation } = await interruptTransfer(planDirectory('move'));
    drive.volume.isConnected = false;

    await expect(operations.retryOperation(operation.id)).rejects.toMatchObject({
      code: 'SOURCE_UNREACHABLE',
      details: { sourceId: drive.id },
    });
  });
});

test('does not count a file as moved while its original remains', async () => {
  const { device, operations, addLibrary, runPlan } = await launchWithLibraries();
  const [phone, drive] = [await addLibrary(TRIP_PATHS), await addLibrary([], { name: 'Drive' })];
  device.injectFault({ matches: matchMethod('deleteEntry'), effect: 'fail' });

  const operation = await runPlan(planDirectory('move')(operations, phone, drive));

  expect(operation.counts).toMatchObject({ done: 2, failed: 1 });
});

describe('an interrupted transfer of files', () => {
  test('finishes without a photo that was deleted', async () => {
    const { operations, phone, operation } = await interruptTransfer(planFiles('move'));
    removeFile(phone, 'Trip/c.jpg');

    const retried = await operations.retryOperation(operation.id);

    expect(retried).toMatchObject({ state: 'done', totalCount: 2 });
  });

  test('moves a photo that was renamed', async () => {
    const context = await interruptTransfer(planFiles('move'));
    const { operations, phone, drive, planRename, runPlan } = context;
    await runPlan(planRename(await phone.getRowIds('Trip/c.jpg'), 'd'));

    await operations.retryOperation(context.operation.id);

    expect(drive.listFiles()).toEqual(['a.jpg', 'b.jpg', 'd.jpg']);
  });

  test('moves a sidecar that was written since', async () => {
    const { operations, phone, drive, operation } = await interruptTransfer(planFiles('move'));
    writeFiles(phone.volume.directory, { 'Trip/c.xmp': 'edits' });

    await operations.retryOperation(operation.id);

    expect(drive.listFiles()).toEqual(['a.jpg', 'b.jpg', 'c.jpg', 'c.xmp']);
  });

  test('makes a deleted copy again', async () => {
    const { operations, drive, operation } = await interruptTransfer(planFiles('copy'));
    removeFile(drive, 'a.jpg');

    await operations.retryOperation(operation.id);

    expect(drive.listFiles()).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  });

  test('keeps both when the name was taken since', async () => {
    const { operations, drive, operation } = await interruptTransfer(planFiles('move'));
    writeFiles(drive.volume.directory, { 'c.jpg': 'another file' });

    await operations.retryOperation(operation.id);

    expect(drive.listFiles()).toEqual(['a.jpg', 'b.jpg', 'c (2).jpg', 'c.jpg']);
  });

  test('reports a taken name on request', async () => {
    const { operations, drive, operation } = await interruptTransfer(planFiles('move'));
    writeFiles(drive.volume.directory, { 'c.jpg': 'another file' });

    const retry = operations.retryOperation(operation.id, { rejectsConflicts: true });

    await expect(retry).rejects.toMatchObject({
      code: 'NAME_CONFLICT',
      details: { conflicts: [{ to: drive.locate('c (2).jpg') }] },
    });
  });

  test.each(['move', 'copy'])('rolls a %s back with the tags of its files', async (kind) => {
    const { services, operations, phone, drive, operation } = await interruptTransfer(
      planFiles(kind),
    );
    await services.tags.addTag(await drive.getRowIds('a.jpg'), 'Family');

    await operations.undoOperation(operation.id);
    await waitUntilSettled(services);

    expect([phone.listFiles(), drive.listFiles()]).toEqual([[...TRIP_PATHS, OTHER_PATH], []]);
    expect((await phone.findFile('Trip/a.jpg')).tags).toEqual(['Family']);
  });
});

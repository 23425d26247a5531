import fs from 'node:fs';
import { buildFiles, launchWithLibraries, waitUntilSettled } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { writeFiles } from '@dev/testing/temporaryDirectory';
import { EVENTS } from '@/core/events';
import { getConflicts, omitConflicts } from './planning/plans';

async function launchWithTwoSources(paths, targetPaths = [], targetOptions = {}) {
  const context = await launchWithLibraries();
  const origin = await context.addLibrary(paths);
  const target = await context.addLibrary(targetPaths, { name: 'Drive', ...targetOptions });
  const planTransfer = async (kind, ...selectedPaths) =>
    context.operations.planTransfer(
      kind,
      await origin.getRowIds(...selectedPaths),
      target.locate(),
    );
  const transfer = (kind, ...selectedPaths) =>
    context.runPlan(planTransfer(kind, ...selectedPaths));
  return { ...context, origin, target, planTransfer, transfer };
}

test('keeps the row, thumbnail, tag and favorite of a moved file', async () => {
  const { services, origin, target, transfer } = await launchWithTwoSources(['a.jpg']);
  const { rowId, thumbnailName, hash } = await origin.findFile('a.jpg');
  await services.tags.addTag([rowId], 'Family');
  await services.favorites.assignSlot(3, { targetType: 'file', ...origin.locate('a.jpg') });

  await transfer('move', 'a.jpg');

  const file = await target.findFile('a.jpg');
  expect(file).toMatchObject({ rowId, thumbnailName, hash, tags: ['Family'] });
  expect(services.favorites.getFavorites()[0].targetId).toBe(file.id);
});

test('gives a copy the features and tags of its original and a thumbnail of its own', async () => {
  const { services, origin, target, transfer } = await launchWithTwoSources(['a.jpg']);
  const original = await origin.findFile('a.jpg');
  await services.tags.addTag([original.rowId], 'Family');

  await transfer('copy', 'a.jpg');

  const copy = await target.findFile('a.jpg');
  const features = await services.database.query('SELECT p_hash FROM file_features');
  expect(copy).toMatchObject({ hash: original.hash, indexState: 'hashed', tags: ['Family'] });
  expect(copy.thumbnailName).not.toBe(original.thumbnailName);
  expect(features).toEqual([features[0], features[0]]);
});

test.each(['move', 'copy'])('leaves nothing for a scan to read after a %s', async (kind) => {
  const context = await launchWithTwoSources(['a.jpg', 'a.xmp'], ['a.jpg']);
  await context.transfer(kind, 'a.jpg');
  const calls = context.device.recordCalls();

  await context.services.indexing.scanSource(context.target.id);

  expect(calls.filter(matchMethod('readRange'))).toEqual([]);
  expect(await context.target.getIndexedPaths()).toEqual(['a (2).jpg', 'a.jpg']);
});

test.each([true, false])('keeps a 2009 date when preservesMtime is %s', async (preservesMtime) => {
  const context = await launchWithTwoSources(['scan.jpg'], [], { preservesMtime });
  const { services, origin, target, transfer } = context;
  const date = new Date('2009-06-15T12:00:00');
  fs.utimesSync(origin.getHostPath('scan.jpg'), date, date);
  await services.indexing.scanSource(origin.id);

  await transfer('move', 'scan.jpg');
  await services.indexing.scanSource(target.id);

  expect(await target.findFile('scan.jpg')).toMatchObject({
    mtime: date.getTime(),
    displayDate: '2009-06-15T12:00:00',
  });
});

test.each([true, false])('moves within a source past a taken name, canMove %s', async (canMove) => {
  const { operations, addLibrary, runPlan } = await launchWithLibraries();
  const library = await addLibrary(['a.jpg', 'Trip/A.jpg'], { canMove, isCaseInsensitive: true });
  const rowIds = await library.getRowIds('a.jpg');

  await runPlan(operations.planTransfer('move', rowIds, library.locate('Trip')));

  expect(library.listFiles()).toEqual(['Trip/A.jpg', 'Trip/a (2).jpg']);
  expect(library.readFile('Trip/a (2).jpg')).toEqual(library.contents['a.jpg']);
});

test('gives files of one name from several directories different names', async () => {
  const paths = ['1/a.jpg', '2/a.jpg', '3/a.jpg'];
  const { target, transfer } = await launchWithTwoSources(paths);

  await transfer('move', ...paths);

  expect(target.listFiles()).toEqual(['a (2).jpg', 'a (3).jpg', 'a.jpg']);
});

test('skips a conflict together with its companion', async () => {
  const context = await launchWithTwoSources(['a.jpg', 'a.nef', 'b.jpg'], ['a.jpg']);

  await context.runPlan(omitConflicts(await context.planTransfer('move', 'a.nef', 'b.jpg')));

  expect(context.origin.listFiles()).toEqual(['a.jpg', 'a.nef']);
});

test('refuses to move a file to where it is', async () => {
  const { operations, origin } = await launchWithTwoSources(['a.jpg']);

  const plan = operations.planTransfer('move', await origin.getRowIds('a.jpg'), origin.locate());

  await expect(plan).rejects.toMatchObject({ code: 'SAME_DIRECTORY' });
});

test('skips identical files when a copy is repeated', async () => {
  const context = await launchWithTwoSources(['a.jpg', 'b.jpg', 'c.jpg'], ['b.jpg']);
  await context.transfer('copy', 'a.jpg', 'b.jpg');

  const plan = await context.planTransfer('copy', 'a.jpg', 'b.jpg', 'c.jpg');
  const operation = await context.runPlan(plan);

  expect(getConflicts(plan)).toEqual([]);
  expect(operation.counts).toMatchObject({ done: 1, skipped: 2 });
  expect(context.target.listFiles()).toEqual(['a.jpg', 'b (2).jpg', 'b.jpg', 'c.jpg']);
});

test('does not overwrite a file that appeared after planning', async () => {
  const { origin, target, planTransfer, runPlan } = await launchWithTwoSources(['a.jpg']);
  const plan = await planTransfer('move', 'a.jpg');
  writeFiles(target.volume.directory, { 'a.jpg': 'another file' });

  const operation = await runPlan(plan);

  expect(operation.error).toBe('ALREADY_EXISTS');
  expect(target.readFile('a.jpg').toString()).toBe('another file');
  expect(origin.listFiles()).toEqual(['a.jpg']);
});

test('keeps the original of a corrupt copy and moves the other files', async () => {
  const { device, origin, target, transfer } = await launchWithTwoSources(['a.jpg', 'b.jpg']);
  device.injectFault({ matches: matchMethod('copyFile'), effect: 'corrupt' });

  const operation = await transfer('move', 'a.jpg', 'b.jpg');

  expect(operation).toMatchObject({ error: 'COPY_MISMATCH', counts: { done: 1, failed: 1 } });
  expect([origin.listFiles(), target.listFiles()]).toEqual([['a.jpg'], ['b.jpg']]);
});

test('leaves companions and sidecars with a file that could not be moved', async () => {
  const { device, origin, transfer } = await launchWithTwoSources(['a.jpg', 'a.jpg.xmp', 'a.nef']);
  device.injectFault({ matches: matchMethod('copyFile'), effect: 'fail' });

  await transfer('move', 'a.jpg');

  expect(origin.listFiles()).toEqual(['a.jpg', 'a.jpg.xmp', 'a.nef']);
});

test('finishes on Retry after the disk was full', async () => {
  const { operations, origin, target, transfer } = await launchWithTwoSources(['a.jpg']);
  target.volume.isFull = true;
  const operation = await transfer('move', 'a.jpg');
  target.volume.isFull = false;

  const retried = await operations.retryOperation(operation.id);

  expect([operation.error, retried.state]).toEqual(['NO_SPACE', 'done']);
  expect([origin.listFiles(), target.listFiles()]).toEqual([[], ['a.jpg']]);
});

test('removes on Retry an original that could not be deleted', async () => {
  const { device, operations, origin, target, transfer } = await launchWithTwoSources(['a.jpg']);
  device.injectFault({ matches: matchMethod('deleteEntry'), effect: 'fail' });
  const operation = await transfer('move', 'a.jpg');

  await operations.retryOperation(operation.id);

  expect([origin.listFiles(), target.listFiles()]).toEqual([[], ['a.jpg']]);
  expect(await origin.getIndexedPaths()).toEqual([]);
});

test.each(['move', 'copy'])('refuses a %s while Android redacts locations', async (kind) => {
  const { device, services, origin, target, transfer } = await launchWithTwoSources(['a.jpg']);
  device.state.mediaLocationStatus = 'denied';
  await services.sources.refreshLocationAccess();

  const operation = await transfer(kind, 'a.jpg');

  expect(operation.error).toBe('LOCATION_ACCESS_REQUIRED');
  expect([origin.listFiles(), target.listFiles()]).toEqual([['a.jpg'], []]);
});

test('cancels between files and never between companions', async () => {
  const context = await launchWithTwoSources(['a.jpg', 'a.nef', 'b.jpg']);
  const controller = new AbortController();
  context.services.events.on(EVENTS.operationProgress, (activity) => {
    if (activity?.progress) {
      controller.abort();
    }
  });

  const operation = await context.runPlan(context.planTransfer('move', 'a.jpg', 'b.jpg'), {
    signal: controller.signal,
  });

  expect(operation).toMatchObject({ error: 'CANCELLED', counts: { done: 2, cancelled: 1 } });
  expect(context.origin.listFiles()).toEqual(['b.jpg']);
});

test('undoes a move after a restart, into a directory that is gone', async () => {
  const { device, origin, target, transfer } = await launchWithTwoSources(['Trip/a.jpg']);
  const operation = await transfer('move', 'Trip/a.jpg');
  fs.rmdirSync(origin.getHostPath('Trip'));
  const { services } = await launchServices(device);

  await services.fileOperations.undoOperation(operation.id);

  expect([origin.listFiles(), target.listFiles()]).toEqual([['Trip/a.jpg'], []]);
});

test('loses and doubles no row while both sources are being scanned', async () => {
  const paths = ['1/a.jpg', '2/b.jpg', '3/c.jpg'];
  const { services, origin, target, planTransfer, runPlan } = await launchWithTwoSources(paths);
  const rowIds = await origin.getRowIds(...paths);
  const plan = await planTransfer('move', ...paths);
  writeFiles(origin.volume.directory, await buildFiles(['new.jpg']));
  origin.volume.delayMs = 2;
  [origin, target].forEach(({ id }) => services.indexing.scanSource(id));

  await runPlan(plan);
  await waitUntilSettled(services);

  expect(await origin.getIndexedPaths()).toEqual(['new.jpg']);
  expect(await target.getIndexedPaths()).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  expect(await target.getRowIds('a.jpg', 'b.jpg', 'c.jpg')).toEqual(rowIds);
});

test('lists each directory once for a whole batch', async () => {
  const paths = Array.from({ length: 12 }, (_, index) => `${index}.jpg`);
  const { device, planTransfer, runPlan } = await launchWithTwoSources(paths);
  const plan = await planTransfer('move', ...paths);
  const calls = device.recordCalls();

  await runPlan(plan);

  expect(calls.filter(matchMethod('listDirectory'))).toHaveLength(2);
});

test('keeps the screen awake only while it runs', async () => {
  const { device, transfer } = await launchWithTwoSources(['a.jpg']);
  const calls = device.recordCalls();

  await transfer('copy', 'a.jpg');

  expect(calls.filter(matchMethod('setKeepAwake')).map((call) => call.parameters)).toEqual([
    ['file-operation', true],
    ['file-operation', false],
  ]);
});

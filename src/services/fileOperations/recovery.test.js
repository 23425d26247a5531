import { buildImage } from '@dev/testing/buildImage';
import { launchWithLibraries, toDuplicate, waitUntilSettled } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { EVENTS } from '@/core/events';
import { CALL_TIMEOUT_MS } from '@/core/timeouts';

async function planMoveToDrive() {
  const context = await launchWithLibraries();
  const phone = await context.addLibrary(['a.jpg', 'b.jpg']);
  const drive = await context.addLibrary([], { name: 'Drive', kind: 'external' });
  const rowIds = await phone.getRowIds('a.jpg', 'b.jpg');
  const plan = await context.operations.planTransfer('move', rowIds, drive.locate());
  return { ...context, phone, drive, plan };
}

async function killRun({ device, operations, plan }, methodName, effect) {
  const kill = device.injectFault({ matches: matchMethod(methodName), effect });
  operations.runOperation(plan);
  await kill;
}

async function restartApp(device) {
  const { services } = await launchServices(device);
  await waitUntilSettled(services);
  return services;
}

async function reconnect(services, library) {
  library.volume.isConnected = true;
  await services.sources.checkSource(library.id);
  await waitUntilSettled(services);
}

/** Runs `plan` until its first `methodName` times out. That call takes effect on `releaseCall`. */
async function runIntoTimeout({ device, services, operations }, plan, methodName) {
  let release;
  const result = new Promise((resolve) => (release = resolve));
  const started = device.injectFault({ matches: matchMethod(methodName), effect: 'delay', result });
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
  const run = operations.runOperation(plan);
  await started;
  jest.advanceTimersByTime(2 * CALL_TIMEOUT_MS);

  function releaseCall() {
    release();
    return new Promise((resolve) => services.events.on(EVENTS.operationFinished, resolve));
  }

  return { operation: await run, releaseCall };
}

afterEach(() => jest.useRealTimers());

test('finishes a killed move at the next launch and reports it', async () => {
  const context = await planMoveToDrive();
  await killRun(context, 'copyFile', 'killDuring');

  const { fileOperations } = await restartApp(context.device);

  expect(context.drive.listFiles()).toEqual(['a.jpg', 'b.jpg']);
  expect(fileOperations.takeRecoveredOperations()).toMatchObject([{ state: 'done' }]);
});

test('removes a partial copy once a drive that was absent at launch returns', async () => {
  const context = await planMoveToDrive();
  await killRun(context, 'copyFile', 'killDuring');
  context.drive.volume.isConnected = false;
  const services = await restartApp(context.device);

  await reconnect(services, context.drive);

  expect(context.drive.listFiles()).toEqual([]);
  expect(context.phone.listFiles()).toEqual(['a.jpg', 'b.jpg']);
});

test('indexes a moved file whose old row a scan removed while the drive was absent', async () => {
  const context = await planMoveToDrive();
  await context.services.tags.addTag(await context.phone.getRowIds('a.jpg'), 'Family');
  await killRun(context, 'deleteEntry', 'killAfter');
  context.drive.volume.isConnected = false;
  const services = await restartApp(context.device);
  await services.indexing.scanSource(context.phone.id);

  await reconnect(services, context.drive);

  expect(await services.files.findFile(context.drive.id, 'a.jpg')).toMatchObject({
    indexState: 'hashed',
    tags: ['Family'],
  });
});

test('keeps the originals when the drive is unplugged during a move', async () => {
  const { device, services, operations, phone, drive, plan } = await planMoveToDrive();
  device
    .injectFault({ matches: matchMethod('hashFile'), effect: 'fail' })
    .then(() => (drive.volume.isConnected = false));

  const operation = await operations.runOperation(plan);
  await reconnect(services, drive);

  expect(operation).toMatchObject({ error: 'SOURCE_UNREACHABLE', counts: { failed: 2 } });
  expect([phone.listFiles(), drive.listFiles()]).toEqual([['a.jpg', 'b.jpg'], []]);
});

test('gives a file its name back when a rename arrives after its timeout', async () => {
  const context = await launchWithLibraries();
  const library = await context.addLibrary(['a.jpg']);
  const plan = await context.planRename(await library.getRowIds('a.jpg'), 'A');
  const { operation, releaseCall } = await runIntoTimeout(context, plan, 'renameEntry');

  await releaseCall();

  expect(operation.error).toBe('TIMEOUT');
  expect(library.listFiles()).toEqual(['a.jpg']);
});

test('does not delete the last copy while the delete of its duplicate may still arrive', async () => {
  const context = await launchWithLibraries();
  const { operations, runPlan } = context;
  const image = await buildImage();
  const library = await context.addLibrary({ 'a.jpg': image, 'b.jpg': image });
  const [first, second] = await Promise.all(['a.jpg', 'b.jpg'].map(library.findFile));
  const plan = await operations.planDuplicateDelete([toDuplicate(first, second)]);
  const { releaseCall } = await runIntoTimeout(context, plan, 'deleteEntry');

  await runPlan(operations.planDuplicateDelete([toDuplicate(second, first)]));
  await releaseCall();

  expect(library.listFiles()).toEqual(['b.jpg']);
});

test('gives a duplicate its name back at once when its destination is unplugged', async () => {
  const context = await launchWithLibraries();
  const files = { 'a.jpg': await buildImage() };
  const phone = await context.addLibrary(files);
  const drive = await context.addLibrary(files, { name: 'Drive', kind: 'external' });
  const duplicate = toDuplicate(await phone.findFile('a.jpg'), await drive.findFile('a.jpg'));
  const plan = await context.operations.planDuplicateMove([duplicate], drive.locate());
  context.device
    .injectFault({ matches: matchMethod('readRange'), effect: 'fail' })
    .then(() => (drive.volume.isConnected = false));

  await context.operations.runOperation(plan);

  expect(phone.listFiles()).toEqual(['a.jpg']);
});

test('stops waiting for a source that was removed', async () => {
  const context = await planMoveToDrive();
  await killRun(context, 'copyFile', 'killDuring');
  context.drive.volume.isConnected = false;
  await (await restartApp(context.device)).maintenance.removeSource(context.drive.id);

  const { fileOperations } = await restartApp(context.device);

  expect(await fileOperations.getRecentOperations()).toEqual([]);
});

test('removes a partial copy when its drive returns during another operation', async () => {
  const context = await planMoveToDrive();
  const { device, phone, drive } = context;
  await killRun(context, 'copyFile', 'killDuring');
  drive.volume.isConnected = false;
  const { services, planRename, runPlan } = await launchWithLibraries(device);
  const { rowId } = await services.files.findFile(phone.id, 'b.jpg');
  const returned = new Promise((resolve) =>
    services.events.on(
      EVENTS.sourceAvailable,
      ({ sourceId }) => sourceId === drive.id && resolve(),
    ),
  );
  const renameFault = { matches: matchMethod('renameEntry'), effect: 'delay', result: returned };
  const renameStarted = device.injectFault(renameFault);
  runPlan(planRename([rowId], 'c'));
  await renameStarted;

  await reconnect(services, drive);

  expect(drive.listFiles()).toEqual([]);
});

describe('a source that is removed while a photo has its staged name', () => {
  async function killCaseChange() {
    const context = await launchWithLibraries();
    const library = await context.addLibrary(['a.jpg'], { kind: 'external' });
    const plan = await context.planRename(await library.getRowIds('a.jpg'), 'A');
    await killRun({ ...context, plan }, 'renameEntry', 'killAfter');
    library.volume.isConnected = false;
    return { library, services: await restartApp(context.device) };
  }

  test('gives the name back first if it is connected again', async () => {
    const { library, services } = await killCaseChange();
    library.volume.isConnected = true;

    const stagedFiles = await services.fileOperations.prepareSourceRemoval(library.id);

    expect([stagedFiles, library.listFiles()]).toEqual([[], ['a.jpg']]);
  });

  test('reports the visible name that the photo keeps if it is not', async () => {
    const { library, services } = await killCaseChange();

    const stagedFiles = await services.fileOperations.prepareSourceRemoval(library.id);

    expect(stagedFiles).toEqual([{ path: 'a.jpg', stagedPath: library.listFiles()[0] }]);
    expect(library.listFiles()).toEqual([expect.stringMatching(/^a \(proofsheet-.*\)\.jpg$/)]);
  });
});

test('deletes the history of a removed source', async () => {
  const { services, operations, drive, plan } = await planMoveToDrive();
  const { id } = await operations.runOperation(plan);

  await services.maintenance.removeSource(drive.id);

  expect([await operations.getRecentOperations(), await operations.getItems(id)]).toEqual([[], []]);
});

describe('a file whose name differs from another only in Unicode form', () => {
  const [NFC_NAME, NFD_NAME] = ['NFC', 'NFD'].map((form) => 'é.jpg'.normalize(form));

  async function launchWithBothForms(volumeOptions) {
    const context = await launchWithLibraries();
    const bytes = await buildImage();
    const files = { [NFC_NAME]: bytes, [NFD_NAME]: bytes, 'Trip/a.txt': 'a' };
    const library = await context.addLibrary(files, volumeOptions);
    const rowIds = await library.getRowIds(NFD_NAME);
    const planMove = () => context.operations.planTransfer('move', rowIds, library.locate('Trip'));
    return { ...context, library, planMove };
  }

  test('is found at its target after a kill', async () => {
    const { device, library, operations, planMove } = await launchWithBothForms();
    await killRun({ device, operations, plan: await planMove() }, 'moveEntry', 'killAfter');

    await restartApp(device);

    expect(await library.getIndexedPaths()).toEqual([`Trip/${NFC_NAME}`, NFC_NAME]);
  });

  test('stays when a delete of the other is resumed after a kill', async () => {
    const { device, library, operations } = await launchWithBothForms({ hasMtime: false });
    const plan = await operations.planDelete(await library.getRowIds(NFC_NAME));
    await killRun({ device, operations, plan }, 'deleteEntry', 'killAfter');

    await restartApp(device);

    expect(library.listFiles()).toEqual(['Trip/a.txt', NFD_NAME]);
  });

  test('is moved by a provider that can only copy', async () => {
    const { library, planMove, runPlan } = await launchWithBothForms({ canMove: false });

    await runPlan(planMove());

    expect(library.listFiles()).toEqual(['Trip/a.txt', `Trip/${NFC_NAME}`, NFC_NAME]);
  });

  test('is deleted as a duplicate of the other', async () => {
    const { library, operations, runPlan } = await launchWithBothForms();
    const duplicate = toDuplicate(
      await library.findFile(NFD_NAME),
      await library.findFile(NFC_NAME),
    );

    await runPlan(operations.planDuplicateDelete([duplicate]));

    expect(library.listFiles()).toEqual(['Trip/a.txt', NFC_NAME]);
  });
});

import { launchWithLibraries, waitUntilSettled } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { CALL_TIMEOUT_MS } from './createDiskView';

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
  const { device, services, operations, addLibrary, planRename } = await launchWithLibraries();
  const library = await addLibrary(['a.jpg']);
  const plan = await planRename(await library.getRowIds('a.jpg'), 'A');
  let releaseRename;
  const release = new Promise((resolve) => (releaseRename = resolve));
  const renameStarted = device.injectFault({
    matches: matchMethod('renameEntry'),
    effect: 'delay',
    result: release,
  });
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
  const run = operations.runOperation(plan);
  await renameStarted;
  jest.advanceTimersByTime(CALL_TIMEOUT_MS);
  const operation = await run;

  const settled = new Promise((resolve) => services.events.on('operationFinished', resolve));
  releaseRename();
  await settled;

  expect(operation.error).toBe('TIMEOUT');
  expect(library.listFiles()).toEqual(['a.jpg']);
});

import fs from 'node:fs';
import { buildImage } from '@dev/testing/buildImage';
import { buildFiles, launchWithLibraries, toDuplicate } from '@dev/testing/fileOperations';
import { buildFileNames, matchMethod } from '@dev/testing/indexInspection';
import { launchTrash, listTrashedFiles, listVisibleFiles } from '@dev/testing/launchTrash';

/** Each of `names` is in Kept, and has a marked copy in Marked. */
async function launchWithCopies(names, volumeOptions) {
  const context = await launchTrash();
  const files = Object.entries(await buildFiles(names)).flatMap(([name, bytes]) => [
    [`Kept/${name}`, bytes],
    [`Marked/${name}`, bytes],
  ]);
  const library = await context.addLibrary(Object.fromEntries(files), volumeOptions);
  const findDuplicate = async (name) =>
    toDuplicate(await library.findFile(`Marked/${name}`), await library.findFile(`Kept/${name}`));
  const duplicates = await Promise.all(names.map(findDuplicate));
  return { ...context, library, plan: await context.operations.planDuplicateDelete(duplicates) };
}

/** Holds the first call of `methodName`, and returns the function that lets it run. */
function holdFirstCall(device, methodName) {
  let releaseCall;
  const result = new Promise((resolve) => (releaseCall = resolve));
  device.injectFault({ matches: matchMethod(methodName), effect: 'delay', result });
  return releaseCall;
}

const waitForCall = (device, methodName) =>
  device.injectFault({ matches: matchMethod(methodName), effect: 'delay' });

test('deletes a duplicate while an unrelated one is still being verified', async () => {
  const { device, library, plan, runPlan } = await launchWithCopies(['a.jpg', 'b.jpg']);
  const releaseHash = holdFirstCall(device, 'hashFile');
  waitForCall(device, 'deleteEntry').then(releaseHash);

  await runPlan(plan);

  expect(library.listFiles()).toEqual(['Kept/a.jpg', 'Kept/b.jpg']);
});

describe('copies of one kept file', () => {
  async function launchWithOneKeptFile() {
    const context = await launchWithLibraries();
    const image = await buildImage();
    const names = buildFileNames(8);
    const files = ['kept.jpg', ...names].map((name) => [name, image]);
    const library = await context.addLibrary(Object.fromEntries(files));
    const keptFile = await library.findFile('kept.jpg');
    const findDuplicate = async (name) => toDuplicate(await library.findFile(name), keptFile);
    const duplicates = await Promise.all(names.map(findDuplicate));
    const plan = await context.operations.planDuplicateDelete(duplicates);
    return { ...context, library, names, plan };
  }

  test('are verified while the read of the first one is slow', async () => {
    const { device, library, plan, runPlan } = await launchWithOneKeptFile();
    const releaseHash = holdFirstCall(device, 'hashFile');
    device
      .injectFault({ matches: matchMethod('hashFile'), effect: 'delay', skipCount: 1 })
      .then(releaseHash);

    await runPlan(plan);

    expect(library.listFiles()).toEqual(['kept.jpg']);
  });

  test('share one read of the kept file', async () => {
    const { device, names, plan, runPlan } = await launchWithOneKeptFile();
    const calls = device.recordCalls();

    await runPlan(plan);

    expect(calls.filter(matchMethod('hashFile'))).toHaveLength(names.length + 1);
  });

  test('all stay when the last one has changed', async () => {
    const { library, names, plan, runPlan } = await launchWithOneKeptFile();
    fs.appendFileSync(library.getHostPath(names.at(-1)), 'edit');

    await runPlan(plan);

    expect(library.listFiles()).toHaveLength(names.length + 1);
  });

  test('stay from the moment that another app deletes the kept file', async () => {
    const { device, library, names, plan, runPlan } = await launchWithOneKeptFile();
    waitForCall(device, 'deleteEntry').then(() => fs.rmSync(library.getHostPath('kept.jpg')));

    await runPlan(plan);

    expect(library.listFiles()).toHaveLength(names.length - 1);
  });
});

test('keeps a copy when two duplicates are the kept files of each other under other paths', async () => {
  const { device, services, operations, addLibrary, runPlan } = await launchWithLibraries();
  const image = await buildImage();
  const library = await addLibrary({ 'a.jpg': image, 'b.jpg': image });
  const alias = device.addVolume({ directory: library.volume.directory, id: 'alias' });
  const { id: aliasId } = await services.sources.addSource(device.grantAccess(alias));
  await services.indexing.waitUntilIdle();
  const findDuplicate = async (path, keptPath) =>
    toDuplicate(await library.findFile(path), await services.files.findFile(aliasId, keptPath));
  const duplicates = [await findDuplicate('a.jpg', 'b.jpg'), await findDuplicate('b.jpg', 'a.jpg')];

  const operation = await runPlan(operations.planDuplicateDelete(duplicates));

  expect(library.listFiles()).toEqual(['b.jpg']);
  expect(operation.error).toBe('KEPT_FILE_CHANGED');
});

describe.each(['runPlan', 'trashPlan'])('a duplicate that %s removes', (runnerName) => {
  test.each([
    ['Marked/a.jpg', 'FILE_CHANGED'],
    ['Kept/a.jpg', 'KEPT_FILE_CHANGED'],
  ])('stays when %s is saved over after it was hashed', async (editedPath, errorCode) => {
    const { device, library, plan, [runnerName]: run } = await launchWithCopies(['a.jpg']);
    const matches = ({ methodName, parameters }) =>
      methodName === 'executeBatch' && JSON.stringify(parameters).includes('started');
    device
      .injectFault({ matches, effect: 'delay' })
      .then(() => fs.appendFileSync(library.getHostPath(editedPath), 'edit'));

    const operation = await run(plan);

    expect(library.listFiles()).toEqual(['Kept/a.jpg', 'Marked/a.jpg']);
    expect(operation.error).toBe(errorCode);
  });
});

test('keeps the sidecar of a photo whose delete fails', async () => {
  const { device, operations, addLibrary, runPlan } = await launchWithLibraries();
  const library = await addLibrary(['a.jpg', 'a.xmp', 'b.jpg']);
  const isPhoto = (uri) => device.resolveHostPath(uri).endsWith('a.jpg');
  const matches = ({ methodName, parameters }) =>
    methodName === 'statFile' && isPhoto(parameters[0]);
  device.injectFault({ matches, effect: 'fail' });

  await runPlan(operations.planDelete(await library.getRowIds('b.jpg', 'a.jpg')));

  expect(library.listFiles()).toEqual(['a.jpg', 'a.xmp']);
});

test('makes each directory of the trash once', async () => {
  const names = buildFileNames(8);
  const { library, plan, trashPlan } = await launchWithCopies(names);

  await trashPlan(plan);

  expect(listTrashedFiles(library)).toEqual(names.map((name) => `Marked/${name}`));
  expect(listVisibleFiles(library)).toEqual(names.map((name) => `Kept/${name}`));
});

test('copies one file at a time to the trash of a provider that cannot move', async () => {
  const { device, plan, trashPlan } = await launchWithCopies(buildFileNames(3), { canMove: false });
  const calls = device.recordCalls();

  await trashPlan(plan);

  const methodNames = calls
    .filter(({ portName }) => portName === 'fileSystem')
    .map(({ methodName }) => methodName)
    .filter((name) => name === 'copyFile' || name === 'deleteEntry');
  expect(methodNames).toEqual(Array(3).fill(['copyFile', 'deleteEntry']).flat());
});

test('finishes the running deletes and starts no other after Cancel', async () => {
  const { device, library, plan, runPlan } = await launchWithCopies(buildFileNames(10));
  const controller = new AbortController();
  waitForCall(device, 'renameEntry').then(() => controller.abort());

  const operation = await runPlan(plan, { signal: controller.signal });

  expect(operation.counts).toMatchObject({ done: 6, cancelled: 4 });
  expect(library.listFiles()).toHaveLength(14);
});

test('rejects only when no delete is running after the journal has failed', async () => {
  const { device, library, plan, runPlan } = await launchWithCopies(['a.jpg', 'b.jpg']);
  const releaseHash = holdFirstCall(device, 'hashFile');
  const matches = ({ methodName, parameters }) =>
    methodName === 'executeBatch' && JSON.stringify(parameters).includes('started');
  device.injectFault({ matches, effect: 'fail', code: 'NO_SPACE' }).then(releaseHash);

  await expect(runPlan(plan)).rejects.toMatchObject({ code: 'NO_SPACE' });

  expect(library.listFiles()).toHaveLength(3);
});

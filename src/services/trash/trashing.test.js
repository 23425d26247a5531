import fs from 'node:fs';
import { toDuplicate } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchTrash, listTrashedFiles, listVisibleFiles } from '@dev/testing/launchTrash';

async function launchWithLibrary(files, volumeOptions) {
  const context = await launchTrash();
  return { ...context, library: await context.addLibrary(files, volumeOptions) };
}

test('keeps a file under its path in a directory named by the time', async () => {
  const { library, trashFiles } = await launchWithLibrary(['Trip/a.jpg']);

  await trashFiles(library, 'Trip/a.jpg');

  const [trashPath] = library.listFiles();
  expect(trashPath).toMatch(/^\.proofsheet-trash\/\d{4}-\d\d-\d\d [\d.]{12}\/Trip\/a\.jpg$/);
  expect(library.readFile(trashPath)).toEqual(library.contents['Trip/a.jpg']);
});

test('removes a trashed file from the index, also for the next scan', async () => {
  const { library, services, trashFiles } = await launchWithLibrary(['a.jpg', 'b.jpg']);
  await trashFiles(library, 'a.jpg');

  await services.indexing.scanSource(library.id);

  expect(await library.getIndexedPaths()).toEqual(['b.jpg']);
});

test('copies no bytes', async () => {
  const { device, library, trashFiles } = await launchWithLibrary(['a.jpg']);
  const calls = device.recordCalls();

  await trashFiles(library, 'a.jpg');

  expect(listTrashedFiles(library)).toEqual(['a.jpg']);
  expect(calls.filter(({ methodName }) => /^(copyFile|importFile)$/.test(methodName))).toEqual([]);
});

test('leaves the file in place when the drive has no room for a directory', async () => {
  const { library, trashFiles } = await launchWithLibrary(['a.jpg']);
  library.volume.isFull = true;

  const operation = await trashFiles(library, 'a.jpg');

  expect(operation.error).toBe('NO_SPACE');
  expect(library.listFiles()).toEqual(['a.jpg']);
});

test.each([true, false])('trashes a whole directory with canMove %s', async (canMove) => {
  const paths = ['Trip/.hidden', 'Trip/Day 1/b.jpg', 'Trip/a.jpg', 'Trip/notes.txt'];
  const { library, trashDirectory } = await launchWithLibrary([...paths, 'c.jpg'], { canMove });

  await trashDirectory(library, 'Trip');

  expect(listTrashedFiles(library)).toEqual(paths);
  expect(fs.existsSync(library.getHostPath('Trip'))).toBe(false);
  expect(await library.getIndexedPaths()).toEqual(['c.jpg']);
});

test('keeps two files that were deleted from one path', async () => {
  const { library, services, trashFiles } = await launchWithLibrary(['a.jpg', 'b.jpg']);
  await trashFiles(library, 'a.jpg');
  fs.renameSync(library.getHostPath('b.jpg'), library.getHostPath('a.jpg'));
  await services.indexing.scanSource(library.id);

  await trashFiles(library, 'a.jpg');

  expect(listTrashedFiles(library)).toEqual(['a.jpg', 'a.jpg']);
});

test('trashes paths that differ only in letter case', async () => {
  const paths = ['A.jpg', 'Trip/b.jpg', 'a.jpg', 'trip/c.jpg'];
  const { library, trashFiles } = await launchWithLibrary(paths);

  await trashFiles(library, ...paths);

  expect(listTrashedFiles(library)).toEqual(paths);
});

test('uses the system trash for the sources of a selection that have one', async () => {
  const { addLibrary, library, operations, trash, trashPlan } = await launchWithLibrary(['a.jpg']);
  const phone = await addLibrary(['b.jpg'], { hasTrash: true });
  const rowIds = [...(await library.getRowIds('a.jpg')), ...(await phone.getRowIds('b.jpg'))];

  const operation = await trashPlan(operations.planDelete(rowIds));

  expect([listTrashedFiles(library), phone.listFiles()]).toEqual([['a.jpg'], []]);
  expect(await trash.summarizeOperation(operation.id)).toMatchObject({
    appTrashCount: 1,
    systemTrashCount: 1,
    freedBytes: 0,
  });
});

describe('when the system trash turns out to be unsupported', () => {
  async function failInSystemTrash() {
    const context = await launchWithLibrary(['a.jpg', 'a.xmp'], { trashSupport: 'unknown' });
    return { ...context, operation: await context.trashFiles(context.library, 'a.jpg') };
  }

  test('leaves the files in place', async () => {
    const { library, operation } = await failInSystemTrash();

    expect(operation.error).toBe('TRASH_UNSUPPORTED');
    expect(library.listFiles()).toEqual(['a.jpg', 'a.xmp']);
  });

  test("moves them to the app's trash on request", async () => {
    const { library, operation, trash } = await failInSystemTrash();

    await trash.resumeDeletion(operation.id, 'trash');

    expect(listTrashedFiles(library)).toEqual(['a.jpg', 'a.xmp']);
  });

  test('deletes them permanently on request', async () => {
    const { library, operation, trash } = await failInSystemTrash();

    await trash.resumeDeletion(operation.id, 'permanent');

    expect(library.listFiles()).toEqual([]);
  });
});

test('counts only the bytes of files that were deleted as freed', async () => {
  const { library, operations, runAndSettle, trash } = await launchWithLibrary(['a.jpg', 'b.jpg']);
  const plan = await operations.planDelete(await library.getRowIds('a.jpg', 'b.jpg'));
  fs.appendFileSync(library.getHostPath('b.jpg'), 'edit');

  const operation = await runAndSettle(plan);

  expect(await trash.summarizeOperation(operation.id)).toMatchObject({
    deletedCount: 1,
    freedBytes: library.contents['a.jpg'].length,
  });
});

describe('duplicates', () => {
  async function planDuplicateDelete() {
    const context = await launchWithLibrary(['a.jpg']);
    const { library, operations, services } = context;
    fs.copyFileSync(library.getHostPath('a.jpg'), library.getHostPath('b.jpg'));
    await services.indexing.scanSource(library.id);
    const duplicate = toDuplicate(await library.findFile('b.jpg'), await library.findFile('a.jpg'));
    return { ...context, plan: await operations.planDuplicateDelete([duplicate]) };
  }

  test('are listed as duplicates', async () => {
    const { plan, trash, trashPlan } = await planDuplicateDelete();

    await trashPlan(plan);

    expect(await trash.getDeletions()).toMatchObject([{ hasDuplicates: true, fileCount: 1 }]);
  });

  test('stay when the kept file is gone', async () => {
    const { library, plan, trashPlan } = await planDuplicateDelete();
    fs.rmSync(library.getHostPath('a.jpg'));

    await trashPlan(plan);

    expect(library.listFiles()).toEqual(['b.jpg']);
  });
});

test('lists every trashed file after a kill during the deletion', async () => {
  const { device, library, trashFiles } = await launchWithLibrary(['a.jpg', 'b.jpg', 'c.jpg']);
  const matches = matchMethod('moveEntry');
  const kill = device.injectFault({ matches, skipCount: 1, effect: 'killAfter' });
  trashFiles(library, 'a.jpg', 'b.jpg', 'c.jpg');
  await kill;

  const { operations, getListedPaths } = await launchTrash(device);
  await operations.waitUntilIdle();

  expect(listVisibleFiles(library)).toEqual([]);
  expect(await getListedPaths()).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
});

import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { buildImage } from '@dev/testing/buildImage';
import {
  buildFiles,
  launchWithLibraries,
  toDuplicate,
  waitUntilSettled,
} from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { listFiles } from '@dev/testing/temporaryDirectory';

async function launchWithLibrary(files, volumeOptions) {
  const context = await launchWithLibraries();
  const library = await context.addLibrary(files, volumeOptions);
  const planDelete = async (paths, options) =>
    context.operations.planDelete(await library.getRowIds(...paths), options);
  return { ...context, library, planDelete };
}

function flipByte(hostPath) {
  const { atime, mtime } = fs.statSync(hostPath);
  const bytes = fs.readFileSync(hostPath);
  bytes[bytes.length - 10] ^= 1;
  fs.writeFileSync(hostPath, bytes);
  fs.utimesSync(hostPath, atime, mtime);
}

test('moves a file to the trash and removes its row and thumbnail', async () => {
  const context = await launchWithLibrary(['a.jpg'], { hasTrash: true });
  const { device, services, library } = context;

  await context.runPlan(context.planDelete(['a.jpg']));

  expect(listFiles(device.trashDirectory)).toEqual([expect.stringContaining('a.jpg')]);
  expect(await library.getIndexedPaths()).toEqual([]);
  expect(await services.thumbnails.getTotalSize()).toBe(0);
});

test('deletes permanently only on request when the trash turns out to be unsupported', async () => {
  const context = await launchWithLibrary(['a.jpg', 'a.xmp'], { trashSupport: 'unknown' });
  const operation = await context.runPlan(context.planDelete(['a.jpg']));
  const filesBeforeRequest = context.library.listFiles();

  await context.operations.changeItems(operation.id, {
    errorCode: 'TRASH_UNSUPPORTED',
    changeItem: (item) => ({ ...item, isPermanent: true }),
  });

  expect(operation.error).toBe('TRASH_UNSUPPORTED');
  expect(filesBeforeRequest).toEqual(['a.jpg', 'a.xmp']);
  expect(context.library.listFiles()).toEqual([]);
});

test('keeps a shared sidecar while an image needs it', async () => {
  const context = await launchWithLibrary(['b.jpg', 'b.jpg.xmp', 'b.nef', 'b.xmp']);

  await context.runPlan(context.planDelete(['b.jpg']));

  expect(context.library.listFiles()).toEqual(['b.nef', 'b.xmp']);
});

test.each([
  ['a.jpg', ['A.jpg', 'a.xmp'], ['A.jpg']],
  ['A.jpg', ['a.jpg', 'a.xmp'], ['a.jpg', 'a.xmp']],
  ['a.JPG', ['a.jpg', 'a.xmp'], ['a.jpg', 'a.xmp']],
])('deletes only the sidecar of %s beside %j', async (path, otherPaths, expectedPaths) => {
  const { library, planDelete, runPlan } = await launchWithLibrary([path, ...otherPaths]);

  await runPlan(planDelete([path]));

  expect(library.listFiles()).toEqual(expectedPaths);
});

test('deletes companions on request', async () => {
  const context = await launchWithLibrary(['b.jpg', 'b.nef', 'b.xmp', 'c.jpg']);

  await context.runPlan(context.planDelete(['b.jpg'], { includesCompanions: true }));

  expect(context.library.listFiles()).toEqual(['c.jpg']);
});

test('does not delete a file that changed since it was indexed', async () => {
  const context = await launchWithLibrary(['a.jpg', 'b.jpg']);
  fs.appendFileSync(context.library.getHostPath('a.jpg'), 'edit');

  const operation = await context.runPlan(context.planDelete(['a.jpg', 'b.jpg']));

  expect(operation.error).toBe('FILE_CHANGED');
  expect(context.library.listFiles()).toEqual(['a.jpg']);
});

test('notices an edit by its hash where the provider has no mtime', async () => {
  const context = await launchWithLibrary(['a.jpg'], { hasMtime: false });
  flipByte(context.library.getHostPath('a.jpg'));

  const operation = await context.runPlan(context.planDelete(['a.jpg']));

  expect(operation.error).toBe('FILE_CHANGED');
});

test('lists the directory of a file once for its plan and its run', async () => {
  const { device, planDelete, runPlan } = await launchWithLibrary(['a.jpg', 'b.jpg']);
  const calls = device.recordCalls();

  await runPlan(planDelete(['a.jpg']));

  expect(calls.filter(matchMethod('listDirectory'))).toHaveLength(1);
});

test('does not delete a file that changed after the plan', async () => {
  const { library, planDelete, runPlan } = await launchWithLibrary(['a.jpg', 'a.xmp']);
  const plan = await planDelete(['a.jpg']);
  fs.appendFileSync(library.getHostPath('a.xmp'), 'edit');

  const operation = await runPlan(plan);

  expect(operation.error).toBe('FILE_CHANGED');
  expect(library.listFiles()).toEqual(['a.xmp']);
});

test('finds the trash that another operation made after the plan', async () => {
  const { services, planDelete, runPlan } = await launchWithLibrary(['a.jpg', 'b.jpg']);
  const plans = [await planDelete(['a.jpg']), await planDelete(['b.jpg'])];
  await runPlan(services.trash.planTrashing(plans[0]));

  const operation = await runPlan(services.trash.planTrashing(plans[1]));

  expect(operation.state).toBe('done');
});

describe('duplicates', () => {
  async function launchWithDuplicates() {
    const image = await buildImage();
    const context = await launchWithLibrary({ 'a.jpg': image, 'b.jpg': image, 'c.jpg': image });
    const [kept, ...marked] = await Promise.all(
      ['a.jpg', 'b.jpg', 'c.jpg'].map(context.library.findFile),
    );
    const duplicates = marked.map((file) => toDuplicate(file, kept));
    const deleteMarked = () => context.runPlan(context.operations.planDuplicateDelete(duplicates));
    return { ...context, duplicates, deleteMarked };
  }

  test('keeps the sidecar of a duplicate whose name another app takes during its check', async () => {
    const image = await buildImage();
    const files = { 'a.jpg': image, 'a.xmp': 'edits', 'b.jpg': image, 'b.xmp': 'edits' };
    const { device, library, operations, runPlan } = await launchWithLibrary(files);
    const duplicate = toDuplicate(await library.findFile('b.jpg'), await library.findFile('a.jpg'));
    device
      .injectFault({ matches: matchMethod('renameEntry'), effect: 'delay', skipCount: 1 })
      .then(() => fs.writeFileSync(library.getHostPath('b.jpg'), 'new'));

    await runPlan(operations.planDuplicateDelete([duplicate]));

    expect(library.listFiles()).toEqual(['a.jpg', 'a.xmp', 'b (1).jpg', 'b.jpg', 'b.xmp']);
  });

  test('passes tags and favorite slots to the kept file', async () => {
    const { services, library, deleteMarked } = await launchWithDuplicates();
    await services.tags.addTag(await library.getRowIds('b.jpg'), 'Family');
    await services.favorites.assignSlot(3, { targetType: 'file', ...library.locate('c.jpg') });

    await deleteMarked();

    const keptFile = await library.findFile('a.jpg');
    expect(library.listFiles()).toEqual(['a.jpg']);
    expect(keptFile.tags).toEqual(['Family']);
    expect(services.favorites.getFavorites()[0].targetId).toBe(keptFile.id);
  });

  test.each([
    ['the kept file was edited', 'a.jpg', flipByte, 'KEPT_FILE_CHANGED'],
    ['the kept file was removed', 'a.jpg', fs.rmSync, 'KEPT_FILE_CHANGED'],
    ['a marked file was edited', 'c.jpg', flipByte, 'FILE_CHANGED'],
  ])('deletes none of a group when %s', async (_, path, changeFile, code) => {
    const { library, deleteMarked } = await launchWithDuplicates();
    changeFile(library.getHostPath(path));

    const operation = await deleteMarked();

    expect(operation.error).toBe(code);
    expect(library.listFiles()).toEqual(expect.arrayContaining(['b.jpg', 'c.jpg']));
  });

  test.each(['c.xmp', 'c.jpg.json', 'c.aae', 'c.nef'])(
    'keeps a marked file beside which %s was written after the search',
    async (path) => {
      const { library, deleteMarked } = await launchWithDuplicates();
      fs.writeFileSync(library.getHostPath(path), 'new');

      const operation = await deleteMarked();

      expect(operation.error).toBe('SIDECAR_CHANGED');
      expect(library.listFiles()).toEqual(expect.arrayContaining(['c.jpg', path]));
    },
  );

  test('keeps a marked file beside which a sidecar was written after the plan', async () => {
    const { operations, library, duplicates, runPlan } = await launchWithDuplicates();
    const listingCache = operations.createListingCache();
    const plan = await operations.planDuplicateDelete(duplicates, { listingCache });
    fs.writeFileSync(library.getHostPath('c.xmp'), 'new');

    const operation = await runPlan(plan);

    expect(operation.error).toBe('SIDECAR_CHANGED');
  });

  test('stores the hash that verification found', async () => {
    const { services, library, deleteMarked } = await launchWithDuplicates();
    flipByte(library.getHostPath('c.jpg'));

    await deleteMarked();
    await waitUntilSettled(services);

    const expectedHash = createHash('sha256').update(library.readFile('c.jpg')).digest('hex');
    expect((await library.findFile('c.jpg')).hash).toBe(expectedHash);
  });

  test('keeps both halves of a pair when one kept file has changed', async () => {
    const { 'a.jpg': jpeg, 'a.nef': raw } = await buildFiles(['a.jpg', 'a.nef']);
    const files = { 'a.jpg': jpeg, 'a.nef': raw, 'b.jpg': jpeg, 'b.nef': raw };
    const { operations, library, runPlan } = await launchWithLibrary(files);
    const [keptJpeg, keptRaw, markedJpeg, markedRaw] = await Promise.all(
      Object.keys(files).map(library.findFile),
    );
    const duplicates = [
      { ...toDuplicate(markedJpeg, keptJpeg), companionRowIds: [markedRaw.rowId] },
      { ...toDuplicate(markedRaw, keptRaw), companionRowIds: [markedJpeg.rowId] },
    ];
    flipByte(library.getHostPath('a.nef'));

    await runPlan(operations.planDuplicateDelete(duplicates));

    expect(library.listFiles()).toEqual(Object.keys(files));
  });

  test('does not delete on Retry a file that is no longer marked', async () => {
    const { services, operations, library } = await launchWithDuplicates();
    const { duplicates } = services;
    await duplicates.findDuplicates({ sourceIds: [library.id], level: 'exact' });
    const plan = await operations.planDuplicateDelete((await duplicates.planDeletion()).duplicates);
    const { id } = await operations.runOperation(plan, { signal: AbortSignal.abort() });
    await duplicates.setSkipped((await duplicates.getGroupIds())[0], true);

    const retry = await operations.retryOperation(id);

    expect(retry).toMatchObject({ error: 'MARK_REVOKED', canRetry: false });
    expect(library.listFiles()).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  });

  test('never deletes a file as the duplicate of itself', async () => {
    const { device, services, operations, library, runPlan } = await launchWithLibrary(['a.jpg']);
    const alias = device.addVolume({ directory: library.volume.directory, id: 'alias' });
    const { id: aliasId } = await services.sources.addSource(device.grantAccess(alias));
    await services.indexing.waitUntilIdle();
    const aliasFile = await services.files.findFile(aliasId, 'a.jpg');
    const duplicate = toDuplicate(aliasFile, await library.findFile('a.jpg'));

    const operation = await runPlan(operations.planDuplicateDelete([duplicate]));

    expect(operation.error).toBe('SAME_FILE');
    expect(library.listFiles()).toEqual(['a.jpg']);
  });

  test('moves each marked file to its own destination path', async () => {
    const { operations, library, duplicates, runPlan } = await launchWithDuplicates();
    const destination = await operations.createDirectory(library.locate(), 'Review');
    const [first, second] = duplicates;

    await runPlan(
      operations.planDuplicateMove([{ ...first, destinationPath: '1/2' }, second], destination),
    );

    expect(library.listFiles()).toEqual(['Review/1/2/b.jpg', 'Review/c.jpg', 'a.jpg']);
  });
});

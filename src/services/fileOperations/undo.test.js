import fs from 'node:fs';
import { buildImage } from '@dev/testing/buildImage';
import { launchWithLibraries } from '@dev/testing/fileOperations';

async function launchWithLibrary(paths) {
  const context = await launchWithLibraries();
  const { operations, planRename, runPlan } = context;
  const library = await context.addLibrary(paths);
  return {
    ...context,
    library,
    renameFile: async (path, stem) => runPlan(planRename(await library.getRowIds(path), stem)),
    deleteFile: async (path) => runPlan(operations.planDelete(await library.getRowIds(path))),
    renameDirectory: (path, name) =>
      runPlan(operations.planDirectoryRename(library.locate(path), name)),
  };
}

test('leaves a different photo that has taken the new name', async () => {
  const { library, operations, renameFile, deleteFile } = await launchWithLibrary([
    'a.jpg',
    'c.jpg',
  ]);
  const operation = await renameFile('a.jpg', 'b');
  await deleteFile('b.jpg');
  await renameFile('c.jpg', 'b');

  const undo = await operations.undoOperation(operation.id);

  expect(undo.error).toBe('FILE_CHANGED');
  expect(library.listFiles()).toEqual(['b.jpg']);
});

test('takes back a photo that was edited since', async () => {
  const { library, operations, renameFile } = await launchWithLibrary(['a.jpg']);
  const operation = await renameFile('a.jpg', 'b');
  fs.writeFileSync(library.getHostPath('b.jpg'), await buildImage({ seed: 99 }));

  await operations.undoOperation(operation.id);

  expect(library.listFiles()).toEqual(['a.jpg']);
});

test('takes back a photo after the index was cleared', async () => {
  const { services, library, operations, renameFile } = await launchWithLibrary(['a.jpg']);
  const operation = await renameFile('a.jpg', 'b');
  await services.maintenance.clearIndex();

  await operations.undoOperation(operation.id);

  expect(library.listFiles()).toEqual(['a.jpg']);
});

test('takes along a sidecar that was created since', async () => {
  const { library, operations, renameFile } = await launchWithLibrary(['a.jpg']);
  const operation = await renameFile('a.jpg', 'b');
  fs.writeFileSync(library.getHostPath('b.jpg.xmp'), 'edits');

  await operations.undoOperation(operation.id);

  expect(library.listFiles()).toEqual(['a.jpg', 'a.jpg.xmp']);
});

test('takes back a photo whose sidecar was deleted since', async () => {
  const { library, operations, renameFile } = await launchWithLibrary(['a.jpg', 'a.xmp']);
  const operation = await renameFile('a.jpg', 'b');
  fs.rmSync(library.getHostPath('b.xmp'));

  await operations.undoOperation(operation.id);

  expect(library.listFiles()).toEqual(['a.jpg']);
});

test('leaves a copy of a sidecar that another photo needs by now', async () => {
  const { library, operations, renameFile } = await launchWithLibrary(['a.jpg', 'a.xmp', 'c.png']);
  const operation = await renameFile('a.jpg', 'b');
  fs.renameSync(library.getHostPath('c.png'), library.getHostPath('b.png'));

  await operations.undoOperation(operation.id);

  expect(library.listFiles()).toEqual(['a.jpg', 'a.xmp', 'b.png', 'b.xmp']);
});

test('can be tried again when it changed nothing', async () => {
  const { library, operations, renameFile } = await launchWithLibrary(['a.jpg']);
  const first = await renameFile('a.jpg', 'b');
  const second = await renameFile('b.jpg', 'c');
  await operations.undoOperation(first.id);
  await operations.undoOperation(second.id);

  await operations.undoOperation(first.id);

  expect(library.listFiles()).toEqual(['a.jpg']);
});

test('leaves a different directory that has taken the new name', async () => {
  const { operations, renameDirectory } = await launchWithLibrary(['Trip/a.jpg', 'Work/b.jpg']);
  const operation = await renameDirectory('Trip', 'Italy');
  await renameDirectory('Italy', 'Rome');
  await renameDirectory('Work', 'Italy');

  await expect(operations.undoOperation(operation.id)).rejects.toMatchObject({
    code: 'FILE_CHANGED',
  });
});

describe('after a directory was renamed', () => {
  const RENAMERS = {
    'this app': ({ renameDirectory }, path, name) => renameDirectory(path, name),
    'another app': ({ library }, path, name) =>
      fs.renameSync(library.getHostPath(path), library.getHostPath(name)),
  };

  async function moveToWork() {
    const context = await launchWithLibrary(['Trip/a.jpg', 'Trip/b.jpg', 'Work/c.jpg']);
    const { library, operations, runPlan } = context;
    const rowIds = await library.getRowIds('Trip/a.jpg');
    const operation = await runPlan(
      operations.planTransfer('move', rowIds, library.locate('Work')),
    );
    return { ...context, operation };
  }

  test.each(Object.keys(RENAMERS))('returns a file to the origin that %s renamed', async (app) => {
    const context = await moveToWork();
    await RENAMERS[app](context, 'Trip', 'Italy');

    await context.operations.undoOperation(context.operation.id);

    expect(context.library.listFiles()).toEqual(['Italy/a.jpg', 'Italy/b.jpg', 'Work/c.jpg']);
  });

  test.each(Object.keys(RENAMERS))(
    'finds a file in the destination that %s renamed',
    async (app) => {
      const context = await moveToWork();
      await RENAMERS[app](context, 'Work', 'Jobs');

      await context.operations.undoOperation(context.operation.id);

      expect(context.library.listFiles()).toEqual(['Jobs/c.jpg', 'Trip/a.jpg', 'Trip/b.jpg']);
    },
  );

  async function emptyTrip() {
    const context = await launchWithLibrary(['Trip/Day/a.jpg', 'Trip/Work/c.jpg', 'Old/1/d.jpg']);
    const { library, operations, runPlan } = context;
    const rowIds = await library.getRowIds('Trip/Day/a.jpg', 'Old/1/d.jpg');
    const destination = library.locate('Trip/Work');
    return {
      ...context,
      operation: await runPlan(operations.planTransfer('move', rowIds, destination)),
    };
  }

  test('returns files to origins without photos that another app renamed', async () => {
    const context = await emptyTrip();
    RENAMERS['another app'](context, 'Trip/Day', 'Trip/Rome');
    RENAMERS['another app'](context, 'Old', 'Archive');

    await context.operations.undoOperation(context.operation.id);

    const expectedPaths = ['Archive/1/d.jpg', 'Trip/Rome/a.jpg', 'Trip/Work/c.jpg'];
    expect(context.library.listFiles()).toEqual(expectedPaths);
  });

  test('does not take a renamed destination for a deleted origin', async () => {
    const context = await emptyTrip();
    fs.rmdirSync(context.library.getHostPath('Trip/Day'));
    RENAMERS['another app'](context, 'Trip/Work', 'Trip/Jobs');

    await context.operations.undoOperation(context.operation.id);

    const expectedPaths = ['Old/1/d.jpg', 'Trip/Day/a.jpg', 'Trip/Jobs/c.jpg'];
    expect(context.library.listFiles()).toEqual(expectedPaths);
  });

  test('gives its subdirectory the old name', async () => {
    const { library, operations, renameDirectory } = await launchWithLibrary(['Trip/1/a.jpg']);
    const operation = await renameDirectory('Trip/1', 'Rome');
    await renameDirectory('Trip', 'Italy');

    await operations.undoOperation(operation.id);

    expect(library.listFiles()).toEqual(['Italy/1/a.jpg']);
  });
});

describe('of a copy', () => {
  async function copyToBest() {
    const context = await launchWithLibrary(['a.jpg', 'b.jpg']);
    const { library, operations, runPlan } = context;
    const destination = await operations.createDirectory(library.locate(), 'Best');
    const copyFiles = async (...paths) =>
      runPlan(operations.planTransfer('copy', await library.getRowIds(...paths), destination));
    await copyFiles('b.jpg');
    return { ...context, operation: await copyFiles('a.jpg', 'b.jpg') };
  }

  test('deletes only the files that it made', async () => {
    const { library, operations, operation } = await copyToBest();

    await operations.undoOperation(operation.id);

    expect(library.listFiles()).toEqual(['Best/b.jpg', 'a.jpg', 'b.jpg']);
  });

  test('finds an original that was renamed', async () => {
    const { library, operations, operation, renameFile } = await copyToBest();
    await renameFile('a.jpg', 'c');

    await operations.undoOperation(operation.id);

    expect(library.listFiles()).toEqual(['Best/b.jpg', 'b.jpg', 'c.jpg']);
  });

  test.each([
    ['was edited', (library) => fs.appendFileSync(library.getHostPath('Best/a.jpg'), 'edit')],
    ['has lost its original', (library) => fs.rmSync(library.getHostPath('a.jpg'))],
  ])('keeps a copy that %s', async (_, changeFile) => {
    const { library, operations, operation } = await copyToBest();
    changeFile(library);

    const undo = await operations.undoOperation(operation.id);

    expect(undo.error).toBe('ORIGINAL_CHANGED');
    expect(library.listFiles()).toContain('Best/a.jpg');
  });
});

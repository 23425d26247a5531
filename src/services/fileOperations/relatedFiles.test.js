import { buildImage } from '@dev/testing/buildImage';
import { launchWithLibraries } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { getConflicts, omitConflicts } from './planning/plans';

function buildShot(seed, camera, time = '2024:05:01 10:00:00') {
  return buildImage({ seed, exif: { IFD0: { Model: camera }, IFD2: { DateTimeOriginal: time } } });
}

async function launchWithLibrary(files) {
  const context = await launchWithLibraries();
  const library = await context.addLibrary(files);
  const destination = library.locate('To');
  const planMove = async (...paths) =>
    context.operations.planTransfer('move', await library.getRowIds(...paths), destination);
  const moveFiles = (...paths) => context.runPlan(planMove(...paths));
  return { ...context, library, planMove, moveFiles };
}

describe('a file of the same stem at the destination', () => {
  test.each([
    ['another camera', ['EOS R6']],
    ['another time', ['X100V', '2019:01:01 08:00:00']],
  ])('is a conflict when it is a RAW of %s', async (_, shot) => {
    const { library, planMove, runPlan } = await launchWithLibrary({
      'IMG_1.JPG': await buildShot(1, 'X100V'),
      'To/IMG_1.CR2': await buildShot(2, ...shot),
    });
    const plan = await planMove('IMG_1.JPG');

    await runPlan(plan);

    expect(getConflicts(plan)).toHaveLength(1);
    expect(library.listFiles()).toEqual(['To/IMG_1 (2).JPG', 'To/IMG_1.CR2']);
  });

  test('is no conflict when it is the RAW of the same shot', async () => {
    const { planMove } = await launchWithLibrary({
      'IMG_1.JPG': await buildShot(1, 'X100V'),
      'To/IMG_1.CR2': await buildShot(1, 'X100V'),
      'To/IMG_1.xmp': 'edits',
    });

    expect(getConflicts(await planMove('IMG_1.JPG'))).toEqual([]);
  });

  test.each([
    ['a RAW without metadata', ['a.jpg', 'To/a.nef']],
    ['a video', ['a.jpg', 'To/a.mov']],
    ['a sidecar', ['a.jpg', 'To/a.xmp']],
    ['a Takeout sidecar', ['a.jpg', 'To/a.jpg.json']],
    ['a photo that would take its sidecar', ['a.jpg', 'a.xmp', 'To/a.png']],
  ])('is a conflict when it is %s', async (_, paths) => {
    const { planMove } = await launchWithLibrary(paths);

    expect(getConflicts(await planMove('a.jpg'))).toHaveLength(1);
  });

  test('is a conflict when the same move brings it from another directory', async () => {
    const { library, moveFiles } = await launchWithLibrary(['1/a.jpg', '2/a.nef', 'To/b.jpg']);

    await moveFiles('1/a.jpg', '2/a.nef');

    expect(library.listFiles()).toEqual(['To/a (2).nef', 'To/a.jpg', 'To/b.jpg']);
  });

  test('stays there on Undo when it is a sidecar', async () => {
    const { operations, library, moveFiles } = await launchWithLibrary(['a.jpg', 'To/a.xmp']);
    const operation = await moveFiles('a.jpg');

    await operations.undoOperation(operation.id);

    expect(library.listFiles()).toEqual(['To/a.xmp', 'a.jpg']);
  });
});

test('leaves behind the RAW of another camera and its sidecar', async () => {
  const { library, moveFiles } = await launchWithLibrary({
    'IMG_1.JPG': await buildShot(1, 'X100V'),
    'IMG_1.CR2': await buildShot(2, 'EOS R6'),
    'IMG_1.CR2.xmp': 'edits',
    'To/notes.txt': 'notes',
  });

  await moveFiles('IMG_1.JPG');

  expect(library.listFiles()).toEqual([
    'IMG_1.CR2',
    'IMG_1.CR2.xmp',
    'To/IMG_1.JPG',
    'To/notes.txt',
  ]);
});

describe('a Takeout sidecar', () => {
  const SHARED_PATHS = ['To/b.jpg', 'a-edited.jpg', 'a.jpg', 'a.jpg.json'];
  const MOVED_PATHS = ['To/a-edited.jpg', 'To/a.jpg', 'To/a.jpg.json', 'To/b.jpg'];

  test.each([
    ['a.jpg', 'a.jpg.json', 'b.jpg.json'],
    ['a.jpg', 'a.jpg.supplemental-metadata.json', 'b.jpg.supplemental-metadata.json'],
    ['a(1).jpg', 'a.jpg(1).json', 'b.jpg.json'],
  ])('of %s called %s is renamed with it', async (name, sidecarName, expectedName) => {
    const { library, planRename, runPlan } = await launchWithLibrary([name, sidecarName]);

    await runPlan(planRename(await library.getRowIds(name), 'b'));

    expect(library.listFiles()).toEqual(['b.jpg', expectedName]);
  });

  test('is not read again after a rename', async () => {
    const context = await launchWithLibrary(['a.jpg', 'a.jpg.json']);
    const { device, services, library } = context;
    await context.runPlan(context.planRename(await library.getRowIds('a.jpg'), 'b'));
    const calls = device.recordCalls();

    await services.indexing.scanSource(library.id);

    expect(calls.filter(matchMethod('readRange'))).toEqual([]);
  });

  test('is copied while the edited photo still needs it', async () => {
    const { library, moveFiles } = await launchWithLibrary(SHARED_PATHS);

    await moveFiles('a.jpg');

    expect(library.listFiles()).toEqual([...MOVED_PATHS.slice(1), 'a-edited.jpg', 'a.jpg.json']);
  });

  test('moves when all its photos move together', async () => {
    const { library, moveFiles } = await launchWithLibrary(SHARED_PATHS);

    const operation = await moveFiles('a.jpg', 'a-edited.jpg');

    expect(library.listFiles()).toEqual(MOVED_PATHS);
    expect(operation.counts).toMatchObject({ done: 3, skipped: 0 });
  });

  test('moves when its photos move one after the other', async () => {
    const { library, moveFiles } = await launchWithLibrary(SHARED_PATHS);
    await moveFiles('a.jpg');

    await moveFiles('a-edited.jpg');

    expect(library.listFiles()).toEqual(MOVED_PATHS);
  });

  test('stays with a photo that is skipped', async () => {
    const context = await launchWithLibrary([...SHARED_PATHS, 'To/a-edited.jpg']);

    await context.runPlan(omitConflicts(await context.planMove('a.jpg', 'a-edited.jpg')));

    expect(context.library.listFiles()).toEqual([...MOVED_PATHS, 'a-edited.jpg', 'a.jpg.json']);
  });

  test('is copied for each photo of a batch rename', async () => {
    const { library, planRename, runPlan } = await launchWithLibrary(SHARED_PATHS.slice(1));

    await runPlan(planRename(await library.getRowIds('a.jpg', 'a-edited.jpg'), 'b'));

    expect(library.listFiles()).toEqual(['b 01.jpg', 'b 01.jpg.json', 'b 02.jpg', 'b 02.jpg.json']);
  });

  test.each([
    ['move', ({ moveFiles }) => moveFiles('a.jpg', 'a-edited.jpg')],
    [
      'rename',
      async ({ library, planRename, runPlan }) =>
        runPlan(planRename(await library.getRowIds('a.jpg', 'a-edited.jpg'), 'b')),
    ],
  ])('is shared again after the Undo of a %s', async (_, runOperation) => {
    const context = await launchWithLibrary(SHARED_PATHS);
    const operation = await runOperation(context);

    await context.operations.undoOperation(operation.id);

    expect(context.library.listFiles()).toEqual(SHARED_PATHS);
  });

  test.each([
    [['a.jpg'], ['To/b.jpg', 'a-edited.jpg', 'a.jpg.json']],
    [['a.jpg', 'a-edited.jpg'], ['To/b.jpg']],
  ])('is deleted only with its last photo, deleting %j', async (paths, expectedPaths) => {
    const { operations, library, runPlan } = await launchWithLibrary(SHARED_PATHS);

    await runPlan(operations.planDelete(await library.getRowIds(...paths)));

    expect(library.listFiles()).toEqual(expectedPaths);
  });
});

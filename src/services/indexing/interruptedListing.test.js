import path from 'node:path';
import * as fc from 'fast-check';
import { EVENTS } from '@/core/events';
import { buildFiles, waitUntilSettled } from '@dev/testing/fileOperations';
import { buildFileNames, getOpenedNames, matchMethod } from '@dev/testing/indexInspection';
import { listVisibleFiles } from '@dev/testing/launchTrash';
import { launchWithUserData } from '@dev/testing/userData';

/** The deepest file: a walk visits all other directories before the one that holds it. */
const LAST_PATH = 'Last/Deep/Deeper/Deepest/last.jpg';

async function launchLibrary(paths, volumeOptions) {
  const context = await launchWithUserData([...paths, LAST_PATH], volumeOptions);
  const { device, library, operations, runPlan, services } = context;
  const toPath = ({ parameters: [uri] }) =>
    path.relative(library.volume.directory, device.resolveHostPath(uri));
  const matchListing = (directoryPath) => (call) =>
    call.methodName === 'listDirectory' && toPath(call) === directoryPath;

  /** Resolves, once a call `matches`, with the function that lets this call run. */
  async function delayCall(matches, skipCount = 0) {
    let releaseCall;
    const result = new Promise((resolve) => (releaseCall = resolve));
    await device.injectFault({ matches, skipCount, effect: 'delay', result });
    return releaseCall;
  }

  function scanUntil(...parameters) {
    const delayedCall = delayCall(...parameters);
    library.rescan();
    return delayedCall;
  }

  const planMove = async (filePaths, directoryPath) =>
    operations.planTransfer(
      'move',
      await library.getRowIds(...filePaths),
      library.locate(directoryPath),
    );
  const planDelete = async (filePath) => operations.planDelete(await library.getRowIds(filePath));

  return {
    ...context,
    delayCall,
    matchListing,
    planDelete,
    planMove,
    scanUntil,
    scanUntilLastDirectory: () => scanUntil(matchListing(path.dirname(LAST_PATH))),
    finishScan: () => waitUntilSettled(services),
    deleteFile: (filePath) => runPlan(planDelete(filePath)),
    getListedPaths: (calls) => calls.filter(matchMethod('listDirectory')).map(toPath),
  };
}

describe('a listing that an operation interrupts', () => {
  test('does not list an unchanged directory twice', async () => {
    const app = await launchLibrary(['Culled/a.jpg', 'Culled/b.jpg', 'Other/c.jpg']);
    await app.scanUntilLastDirectory();
    const calls = app.device.recordCalls();

    await app.deleteFile('Culled/a.jpg');
    await app.finishScan();

    expect(app.getListedPaths(calls)).not.toContain('Other');
    expect(app.services.sources.getSource(app.library.id).status).toBe('ready');
  });

  test('lists the changed directory after the others', async () => {
    const app = await launchLibrary(['Culled/a.jpg', 'Culled/b.jpg']);
    await app.scanUntil(app.matchListing('Last/Deep'));
    const calls = app.device.recordCalls();

    await app.deleteFile('Culled/a.jpg');
    await app.finishScan();

    expect(app.getListedPaths(calls).slice(-2)).toEqual([path.dirname(LAST_PATH), 'Culled']);
  });

  test('still removes a file that it had found missing', async () => {
    const app = await launchLibrary(['Culled/a.jpg', 'Other/gone.jpg']);
    app.library.deleteEntry('Other/gone.jpg');
    await app.scanUntilLastDirectory();

    await app.deleteFile('Culled/a.jpg');
    await app.finishScan();

    expect(await app.library.getIndexedPaths()).toEqual([LAST_PATH]);
  });

  test('keeps a file that the operation put at the path of a missing one', async () => {
    const app = await launchLibrary(['Inbox/a.jpg', 'Trip/a.jpg']);
    await app.library.addTag('Inbox/a.jpg', 'Keep');
    app.library.deleteEntry('Trip/a.jpg');
    await app.scanUntilLastDirectory();

    await app.runPlan(app.planMove(['Inbox/a.jpg'], 'Trip'));
    await app.finishScan();

    expect(await app.library.getTags()).toEqual({ 'Trip/a.jpg': ['Keep'] });
  });

  test('keeps a directory that it had found missing and that the operation made again', async () => {
    const app = await launchLibrary(['Trip/Day/a.jpg', 'Inbox/b.jpg']);
    await app.library.addTag('Trip/Day/a.jpg', 'Keep');
    const move = await app.runPlan(app.planMove(['Trip/Day/a.jpg'], 'Inbox'));
    app.library.deleteEntry('Trip');
    await app.scanUntilLastDirectory();

    await app.operations.undoOperation(move.id);
    await app.finishScan();

    expect(await app.library.getTags()).toEqual({ 'Trip/Day/a.jpg': ['Keep'] });
  });

  test('lists the descendants of a directory that took the name of another', async () => {
    const app = await launchLibrary(['Old/Day/a.jpg', 'Old/Day/gone.jpg', 'New/Day/gone.jpg']);
    await app.library.addTag('New/Day/gone.jpg', 'Keep');
    app.library.deleteEntry('Old/Day/gone.jpg');
    await app.scanUntilLastDirectory();

    await app.runPlan(app.operations.planDirectoryRename(app.library.locate('Old'), 'Older'));
    await app.runPlan(app.operations.planDirectoryRename(app.library.locate('New'), 'Old'));
    await app.finishScan();

    expect(await app.library.getTags()).toEqual({ 'Old/Day/gone.jpg': ['Keep'] });
  });

  test('keeps a directory that the user created meanwhile', async () => {
    const app = await launchLibrary(['Trip/a.jpg']);
    app.library.deleteEntry('Trip');
    await app.scanUntilLastDirectory();

    await app.operations.createDirectory(app.library.locate(), 'Trip');
    await app.finishScan();

    expect(await app.services.files.findDirectory(app.library.id, 'Trip')).not.toBeNull();
  });

  test('ignores what it read in the middle of the operation', async () => {
    const app = await launchLibrary(['Inbox/a.jpg', 'Inbox/b.jpg', 'Trip/c.jpg']);
    const rowIds = await app.library.getRowIds('Inbox/a.jpg', 'Inbox/b.jpg');
    const plan = await app.planMove(['Inbox/a.jpg', 'Inbox/b.jpg'], 'Trip');
    const releaseListing = await app.scanUntil(app.matchListing('Trip'));
    const secondMove = app.delayCall(matchMethod('moveEntry'), 1);

    const operation = app.runPlan(plan);
    const releaseMove = await secondMove;
    releaseListing();
    await app.device.ports.fileSystem.listDirectory(
      app.services.sources.getSource(app.library.id).uri,
    );
    releaseMove();
    await operation;
    await app.finishScan();

    expect(await app.library.getRowIds('Trip/a.jpg', 'Trip/b.jpg')).toEqual(rowIds);
  });

  test('keeps the rows that it had already followed to their new paths', async () => {
    const app = await launchLibrary(['Culled/a.jpg', 'Inbox/b.jpg', 'Inbox/gone.jpg']);
    const rowIds = await app.library.getRowIds('Inbox/b.jpg');
    app.library.moveEntry('Inbox/b.jpg', 'Trip/b.jpg');
    app.library.deleteEntry('Inbox/gone.jpg');
    const isThumbnailDelete = ({ portName, methodName }) =>
      portName === 'appStorage' && methodName.startsWith('delete');
    await app.scanUntil(isThumbnailDelete);

    await app.deleteFile('Culled/a.jpg');
    await app.finishScan();

    expect(await app.library.getRowIds('Trip/b.jpg')).toEqual(rowIds);
  });

  test('does not read the header of a moved file twice', async () => {
    const names = buildFileNames(12);
    const app = await launchLibrary(['Culled/a.jpg', ...names.map((name) => `Trip/${name}`)]);
    app.library.moveEntry('Trip', 'Renamed');
    const calls = app.device.recordCalls();
    await app.scanUntil(matchMethod('readRange'), 8);
    const [firstName] = getOpenedNames(app.device, calls.splice(0));

    await app.deleteFile('Culled/a.jpg');
    await app.finishScan();

    expect(getOpenedNames(app.device, calls)).not.toContain(firstName);
  });
});

test('a file that was indexed under its staged name has one row and its tag after recovery', async () => {
  const app = await launchLibrary(['a.jpg'], { isCaseInsensitive: true });
  await app.library.addTag('a.jpg', 'Keep');
  const plan = await app.planRename(await app.library.getRowIds('a.jpg'), 'A');
  const matches = matchMethod('renameEntry');
  app.device.injectFault({ matches, effect: 'fail', skipCount: 1, repeatCount: Infinity });
  await app.runPlan(plan);
  await app.library.rescan();
  app.device.clearFaults();

  await app.services.sources.checkSource(app.library.id);
  await app.finishScan();

  expect(await app.library.getIndexedPaths()).toEqual([LAST_PATH, 'a.jpg']);
  expect(await app.library.getTags()).toEqual({ 'a.jpg': ['Keep'] });
});

describe('a scan that is past its listing', () => {
  async function scanUntilHash(app) {
    app.library.writeFile('new.jpg', (await buildFiles(['new.jpg']))['new.jpg']);
    await app.scanUntil(matchMethod('hashFile'));
  }

  test('indexes a file that is restored from the trash', async () => {
    const app = await launchLibrary(['a.jpg']);
    const { trash } = app.services;
    await app.runPlan(trash.planTrashing(await app.planDelete('a.jpg')));
    await scanUntilHash(app);

    await app.runPlan(trash.planRestore(await trash.getDeletions()));
    await app.finishScan();

    expect(await app.library.getIndexedPaths()).toContain('a.jpg');
  });

  test('lists again after its index was replaced', async () => {
    const app = await launchLibrary(['a.jpg']);
    await scanUntilHash(app);

    app.services.events.emit(EVENTS.databaseDamaged);
    await app.services.maintenance.waitUntilIdle();
    await app.finishScan();

    expect(await app.library.getIndexedPaths()).toEqual([LAST_PATH, 'a.jpg', 'new.jpg']);
  });
});

describe('random operations during a scan', () => {
  const FILE_PATHS = ['1.jpg', 'A/1.jpg', 'A/2.jpg', 'A/C/1.jpg', 'B/2.jpg', 'B/C/1.jpg'];
  const filePath = fc.constantFrom(...FILE_PATHS);
  const directoryPath = fc.constantFrom('A', 'B', 'A/C', 'B/C');
  const outsideChange = fc.record({ from: filePath, to: fc.option(filePath, { freq: 3 }) });
  const operation = fc.record({
    kind: fc.constantFrom('delete', 'move', 'renameDirectory', 'mergeDirectory'),
    filePath,
    from: directoryPath,
    to: directoryPath,
    skipCount: fc.nat(6),
  });

  function applyOutsideChange({ library }, { from, to }) {
    const paths = library.listFiles();
    if (paths.includes(from) && to === null) {
      library.deleteEntry(from);
    } else if (paths.includes(from) && !paths.includes(to)) {
      library.moveEntry(from, to);
    }
  }

  async function planOperation({ library, operations, ...app }, { kind, from, to, ...fields }) {
    const planners = {
      delete: () => app.planDelete(fields.filePath),
      move: () => app.planMove([fields.filePath], to),
      renameDirectory: () =>
        operations.planDirectoryRename(library.locate(from), path.basename(to)),
      mergeDirectory: () =>
        operations.planDirectoryTransfer('move', library.locate(from), library.locate(to), {
          isMerge: true,
        }),
    };
    return planners[kind]();
  }

  /** Runs an operation that can be planned when the scan has made `skipCount` further reads. */
  async function interruptScan(app, { skipCount, ...fields }) {
    const isRead = ({ methodName }) => ['listDirectory', 'readRange'].includes(methodName);
    const releaseCall = await Promise.race([app.delayCall(isRead, skipCount), app.finishScan()]);
    app.device.clearFaults();
    const [plan] = await Promise.allSettled([planOperation(app, fields)]);
    if (plan.value?.items.length > 0) {
      await app.runPlan(plan.value);
    }
    releaseCall?.();
  }

  /** Each file is tagged with the path at which its content started. */
  function getExpectedTags({ library }) {
    const findOrigin = (currentPath) =>
      Object.keys(library.contents).find((originalPath) =>
        library.contents[originalPath].equals(library.readFile(currentPath)),
      );
    return Object.fromEntries(
      listVisibleFiles(library).map((currentPath) => [currentPath, [findOrigin(currentPath)]]),
    );
  }

  test('leave each file indexed with its own tag', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(outsideChange, { minLength: 2, maxLength: 5 }),
        fc.array(operation, { minLength: 2, maxLength: 4 }),
        async (outsideChanges, operations) => {
          const app = await launchLibrary(FILE_PATHS);
          for (const taggedPath of [...FILE_PATHS, LAST_PATH]) {
            await app.library.addTag(taggedPath, taggedPath);
          }
          outsideChanges.forEach((change) => applyOutsideChange(app, change));

          app.library.rescan();
          for (const nextOperation of operations) {
            await interruptScan(app, nextOperation);
          }
          await app.finishScan();

          expect(await app.library.getIndexedPaths()).toEqual(app.library.listFiles().sort());
          expect(await app.library.getTags()).toEqual(getExpectedTags(app));
          await app.device.shutDown();
        },
      ),
      { seed: 22, numRuns: 10 },
    ));
});

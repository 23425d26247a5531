import fs from 'node:fs';
import * as fc from 'fast-check';
import { launchWithLibraries } from '@dev/testing/fileOperations';
import { getConflicts } from './planning/plans';

const toPaths = (numbers) => numbers.map((number) => `Set 0${number}.jpg`);

async function launchWithLibrary(paths) {
  const context = await launchWithLibraries();
  const library = await context.addLibrary(paths);

  async function planNumbering(selectedPaths, naming) {
    const groups = await context.operations.selectGroups(await library.getRowIds(...selectedPaths));
    return context.operations.planRename(groups, { baseName: 'Set', firstNumber: 1, ...naming });
  }

  const readContents = () => library.listFiles().map((path) => [path, library.readFile(path)]);
  return { ...context, library, planNumbering, readContents };
}

test('renumbers into names that the batch itself frees', async () => {
  const { library, planNumbering, runPlan } = await launchWithLibrary(toPaths([1, 2, 3]));
  const plan = await planNumbering(toPaths([1, 2, 3]), { firstNumber: 2, order: 'asSelected' });

  await runPlan(plan);

  expect(getConflicts(plan)).toEqual([]);
  expect(library.listFiles()).toEqual(toPaths([2, 3, 4]));
  expect(library.readFile('Set 02.jpg')).toEqual(library.contents['Set 01.jpg']);
});

test('numbers the oldest photo first', async () => {
  const { services, library, planNumbering, runPlan } = await launchWithLibrary(['a.jpg', 'b.jpg']);
  fs.utimesSync(library.getHostPath('b.jpg'), 1e9, 1e9);
  await services.indexing.scanSource(library.id);

  await runPlan(planNumbering(['a.jpg', 'b.jpg']));

  expect(library.readFile('Set 01.jpg')).toEqual(library.contents['b.jpg']);
});

test('keeps tags and sidecars with photos that exchange their names', async () => {
  const context = await launchWithLibrary([...toPaths([1, 2]), 'Set 01.xmp']);
  const { services, library, planNumbering, runPlan } = context;
  await services.tags.addTag(await library.getRowIds('Set 01.jpg'), 'Family');

  await runPlan(planNumbering(toPaths([2, 1]), { order: 'asSelected' }));

  expect(library.listFiles()).toEqual([...toPaths([1, 2]), 'Set 02.xmp']);
  expect((await library.findFile('Set 02.jpg')).tags).toEqual(['Family']);
  expect((await library.findFile('Set 01.jpg')).tags).toEqual([]);
});

describe('any renumbering that is cancelled at any file', () => {
  const PATHS = toPaths([1, 2, 3, 4]);
  const CASES = fc.sample(
    fc.tuple(
      fc.shuffledSubarray(PATHS, { minLength: PATHS.length }),
      fc.integer({ min: 1, max: 2 }),
      fc.integer({ min: 1, max: 5 }),
    ),
    { seed: 1, numRuns: 6 },
  );

  async function cancelRenumbering(selectedPaths, firstNumber, stepCount) {
    const context = await launchWithLibrary([...PATHS, 'Set 02.xmp']);
    const originalContents = context.readContents();
    const controller = new AbortController();
    let passedCount = 0;
    const onProgress = () => (passedCount += 1) > stepCount && controller.abort();
    const plan = context.planNumbering(selectedPaths, { firstNumber, order: 'asSelected' });
    const operation = await context.runPlan(plan, { signal: controller.signal, onProgress });
    return { ...context, originalContents, operation };
  }

  test.each(CASES)('finishes on Retry: %j from %i after %i', async (paths, firstNumber, count) => {
    const { operations, library, operation } = await cancelRenumbering(paths, firstNumber, count);

    await operations.retryOperation(operation.id);

    const newPaths = toPaths(paths.map((_, index) => firstNumber + index));
    const sidecarPath = newPaths[paths.indexOf('Set 02.jpg')].replace('.jpg', '.xmp');
    expect(library.listFiles()).toEqual([...newPaths, sidecarPath].sort());
    expect(newPaths.map(library.readFile)).toEqual(paths.map((path) => library.contents[path]));
  });

  test.each(CASES)('is undone: %j from %i after %i', async (...parameters) => {
    const context = await cancelRenumbering(...parameters);

    await context.operations.undoOperation(context.operation.id);

    expect(context.readContents()).toEqual(context.originalContents);
  });
});

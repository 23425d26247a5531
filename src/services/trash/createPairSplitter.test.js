import fs from 'node:fs';
import { createTagRepository } from '@/database/tagRepository';
import { buildFiles } from '@dev/testing/fileOperations';
import { buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { launchTrash, listTrashedFiles } from '@dev/testing/launchTrash';

const getPaths = (plan) => plan.items.map((item) => item.from.path);

test.each([
  ['raw', ['a.nef']],
  ['jpeg', ['a.jpg']],
])(
  'part %s has the files of the pairs that are selected whole',
  async (partName, expectedPaths) => {
    const { addLibrary, trash } = await launchTrash();
    const library = await addLibrary(['a.jpg', 'a.nef', 'b.jpg', 'b.nef', 'c.nef', 'd.jpg']);
    const rowIds = await library.getRowIds('a.jpg', 'a.nef', 'b.nef', 'c.nef', 'd.jpg');

    const plan = await trash.planPartDelete(rowIds, partName);

    expect(getPaths(plan)).toEqual(expectedPaths);
  },
);

test('plans no RAW file whose JPEG another app has deleted', async () => {
  const { addLibrary, trash } = await launchTrash();
  const names = ['a.jpg', 'a.nef', 'b.jpg', 'b.nef'];
  const library = await addLibrary(names);
  fs.rmSync(library.getHostPath('a.jpg'));

  const plan = await trash.planPartDelete(await library.getRowIds(...names), 'raw');

  expect(getPaths(plan)).toEqual(['b.nef']);
});

test('offers no JPEG whose RAW file is damaged', async () => {
  const { addLibrary, trash } = await launchTrash();
  const library = await addLibrary({ ...(await buildFiles(['a.jpg'])), 'a.nef': 'truncated' });

  const partNames = await trash.findPairPartNames(await library.getRowIds('a.jpg', 'a.nef'));

  expect(partNames).not.toContain('jpeg');
});

describe('between the plan and the run', () => {
  async function launchWithRawPlan() {
    const context = await launchTrash();
    const names = ['a.jpg', 'a.nef', 'b.jpg', 'b.nef'];
    const library = await context.addLibrary([...names, 'a.nef.xmp']);
    const plan = await context.trash.planPartDelete(await library.getRowIds(...names), 'raw');
    return { ...context, library, plan };
  }

  test('a RAW file stays, with its sidecar, when its JPEG is deleted', async () => {
    const { library, plan, runAndSettle } = await launchWithRawPlan();
    fs.rmSync(library.getHostPath('a.jpg'));

    await runAndSettle(plan);

    expect(library.listFiles()).toEqual(['a.nef', 'a.nef.xmp', 'b.jpg']);
  });

  test('a RAW file is not trashed when its JPEG is saved over', async () => {
    const { library, plan, trashPlan } = await launchWithRawPlan();
    fs.writeFileSync(library.getHostPath('a.jpg'), 'truncated');

    const { error } = await trashPlan(plan);

    expect([error, listTrashedFiles(library)]).toEqual(['COUNTERPART_CHANGED', ['b.nef']]);
  });
});

describe('the names of the parts', () => {
  test('cover each kind of pair that is selected whole', async () => {
    const { addLibrary, trash } = await launchTrash();
    const names = ['a.jpg', 'a.nef', 'b.jpg', 'b.nef', 'c.jpg'];
    const library = await addLibrary({ ...(await buildFiles(names)), 'c.mov': buildVideo() });
    const rowIds = await library.getRowIds('a.nef', 'b.jpg', 'b.nef', 'c.jpg', 'c.mov');

    const partNames = await trash.findPairPartNames(rowIds);

    expect(partNames).toEqual(['raw', 'jpeg', 'video']);
  });

  test.each([
    [['a.jpg'], ['raw', 'jpeg']],
    [['b.jpg'], ['raw', 'jpeg']],
    [['a.jpg', 'b.jpg'], ['jpeg']],
  ])('after another app has deleted %j are %j', async (deletedNames, expectedNames) => {
    const { addLibrary, trash } = await launchTrash();
    const names = ['a.jpg', 'a.nef', 'b.jpg', 'b.nef'];
    const library = await addLibrary(names);
    deletedNames.forEach((name) => fs.rmSync(library.getHostPath(name)));

    const partNames = await trash.findPairPartNames(await library.getRowIds(...names));

    expect(partNames).toEqual(expectedNames);
  });
});

test('leaves the tags of a deleted half on the other', async () => {
  const { addLibrary, operations, runAndSettle, services, trash } = await launchTrash();
  const library = await addLibrary(['a.jpg', 'a.nef']);
  await createTagRepository(services.database).addTag(await library.getRowIds('a.jpg'), 'Print');
  const plan = await operations.planDelete(await library.getRowIds('a.jpg'));

  await trash.preservePairData(plan);
  await runAndSettle(plan);

  expect((await library.findFile('a.nef')).tags).toEqual(['Print']);
});

test('leaves the tags of a deleted JPEG on each of its RAW files', async () => {
  const { addLibrary, operations, runAndSettle, services, trash } = await launchTrash();
  const library = await addLibrary(['a.jpg', 'a.dng', 'a.nef']);
  await createTagRepository(services.database).addTag(await library.getRowIds('a.jpg'), 'Print');
  const plan = await operations.planDelete(await library.getRowIds('a.jpg'));

  await trash.preservePairData(plan);
  await runAndSettle(plan);

  const keptFiles = await services.files.getFiles(await library.getRowIds('a.dng', 'a.nef'));
  expect(keptFiles.map((file) => file.tags)).toEqual([['Print'], ['Print']]);
});

test("leaves a deleted half's own rating on the other", async () => {
  const { addLibrary, operations, runAndSettle, services, trash } = await launchTrash();
  const library = await addLibrary(['a.jpg', 'a.nef']);
  await services.database.executeBatch([[`UPDATE files SET rating = 5 WHERE name = 'a.jpg'`, []]]);
  const plan = await operations.planDelete(await library.getRowIds('a.jpg'));

  await trash.preservePairData(plan);
  await runAndSettle(plan);

  expect((await library.findFile('a.nef')).tileRating).toBe(5);
});

test("keeps the user's rating on the half that is about to be deleted", async () => {
  const { addLibrary, operations, services, trash } = await launchTrash();
  const library = await addLibrary(['a.jpg']);
  await services.ratings.setRating(await library.getRowIds('a.jpg'), 4);
  fs.writeFileSync(library.getHostPath('a.nef'), (await buildFiles(['a.nef']))['a.nef']);
  await services.indexing.scanSource(library.id);
  const plan = await operations.planDelete(await library.getRowIds('a.jpg'));

  await trash.preservePairData(plan);

  const files = await services.files.getFiles(await library.getRowIds('a.jpg', 'a.nef'));
  expect(files.map((file) => file.userRating)).toEqual([4, 4]);
});

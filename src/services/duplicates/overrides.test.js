import * as fc from 'fast-check';
import { createDuplicateGroupRepository } from '@/database/duplicateGroupRepository';
import { buildImage } from '@dev/testing/buildImage';
import {
  buildPicture,
  flipHashBits,
  insertDuplicateFiles,
} from '@dev/testing/insertDuplicateFiles';
import { launchDuplicates, readGroups } from '@dev/testing/launchDuplicates';
import { launchServices } from '@dev/testing/launchServices';

const PATHS = ['a.jpg', 'x/b.jpg', 'xy/c.jpg'];

/** Launches with one Exact group of PATHS, whose first file is kept. */
async function launchWithGroup() {
  const image = await buildImage();
  const app = await launchDuplicates(Object.fromEntries(PATHS.map((path) => [path, image])));
  await app.findGroups('exact');
  const [groupId] = await app.duplicates.getGroupIds();
  const protectDirectory = (path) =>
    app.duplicates.addDirectoryRule({ sourceId: app.source.id, path, kind: 'protected' });
  return { ...app, groupId, protectDirectory };
}

test('marks the previous kept file when another is kept', async () => {
  const { duplicates, getRowId, groupId, services } = await launchWithGroup();

  await duplicates.keepFile(groupId, await getRowId('x/b.jpg'));

  expect(await readGroups(services)).toEqual([
    { kept: 'x/b.jpg', marked: ['a.jpg', 'xy/c.jpg'], unmarked: {} },
  ]);
});

test('leaves a file that the user unmarked when another is kept', async () => {
  const { duplicates, getRowId, groupId, services } = await launchWithGroup();
  await duplicates.setMarked(groupId, await getRowId('xy/c.jpg'), false);

  await duplicates.keepFile(groupId, await getRowId('x/b.jpg'));

  expect(await readGroups(services)).toMatchObject([{ marked: ['a.jpg'] }]);
});

test('leaves a file that the user unmarked after it was the kept one for a while', async () => {
  const { duplicates, getRowId, groupId, services, source } = await launchWithGroup();
  await duplicates.setMarked(groupId, await getRowId('xy/c.jpg'), false);
  await duplicates.preferDirectory({ sourceId: source.id, path: 'xy' });

  await duplicates.preferDirectory({ sourceId: source.id, path: 'x' });

  expect(await readGroups(services)).toMatchObject([{ marked: ['a.jpg'] }]);
});

test.each([
  ['nothing', () => {}, []],
  ['protection', ({ protectDirectory }) => protectDirectory('x'), ['x/b.jpg']],
  ['a skip', ({ duplicates, groupId }) => duplicates.setSkipped(groupId, true), PATHS.slice(1)],
  [
    'another kept file',
    async ({ duplicates, getRowId, groupId }) =>
      duplicates.keepFile(groupId, await getRowId('x/b.jpg')),
    PATHS.slice(1),
  ],
])('finds the planned marks that %s has revoked', async (_, changeGroup, revokedPaths) => {
  const app = await launchWithGroup();
  const plan = await app.duplicates.planDeletion();
  await changeGroup(app);

  const rowIds = await createDuplicateGroupRepository(app.services.database).findRevokedRowIds(
    plan.duplicates.map(({ rowId, kept }) => ({ rowId, keptRowId: kept.rowId })),
  );

  expect(new Set(rowIds)).toEqual(new Set(await Promise.all(revokedPaths.map(app.getRowId))));
});

test('refuses to mark the kept file', async () => {
  const { duplicates, getRowId, groupId } = await launchWithGroup();

  const marking = duplicates.setMarked(groupId, await getRowId('a.jpg'), true);

  await expect(marking).rejects.toMatchObject({ code: 'NOT_MARKABLE' });
});

test('locks a member that is beyond the threshold of the new kept file', async () => {
  const { duplicates, findGroups, getRowId, services, source } = await launchDuplicates({});
  const picture = buildPicture(1);
  await insertDuplicateFiles(services, source.id, [
    { name: 'a.jpg', contentId: 1, width: 300, picture },
    { name: 'b.jpg', contentId: 2, width: 200, picture: flipHashBits(picture, 0, 5) },
    { name: 'c.jpg', contentId: 3, width: 100, picture: flipHashBits(picture, 5, 10) },
  ]);
  await findGroups('near');
  const [groupId] = await duplicates.getGroupIds();

  await duplicates.keepFile(groupId, await getRowId('b.jpg'));

  await expect(duplicates.setMarked(groupId, await getRowId('c.jpg'), true)).rejects.toMatchObject({
    code: 'NOT_MARKABLE',
  });
});

test('lets the user mark a file that the search left unmarked', async () => {
  const image = await buildImage();
  const files = { 'a.jpg': image, 'x/b.jpg': image, 'x/b.xmp': '<x:xmpmeta/>' };
  const { duplicates, findGroups, getRowId, services } = await launchDuplicates(files);
  await findGroups('exact');
  const [groupId] = await duplicates.getGroupIds();

  await duplicates.setMarked(groupId, await getRowId('x/b.jpg'), true);

  expect(await readGroups(services)).toMatchObject([{ marked: ['x/b.jpg'] }]);
});

test('plans nothing for a skipped group', async () => {
  const { duplicates, groupId } = await launchWithGroup();

  await duplicates.setSkipped(groupId, true);

  expect((await duplicates.planDeletion()).duplicates).toEqual([]);
});

test('keeps groups and overrides after a restart', async () => {
  const { device, duplicates, getRowId, groupId } = await launchWithGroup();
  await duplicates.keepFile(groupId, await getRowId('x/b.jpg'));
  await duplicates.setMarked(groupId, await getRowId('a.jpg'), false);

  const { services } = await launchServices(device);

  expect(await readGroups(services)).toEqual([
    { kept: 'x/b.jpg', marked: ['xy/c.jpg'], unmarked: { 'a.jpg': null } },
  ]);
});

test('unmarks the files of a directory that is protected after the search', async () => {
  const { protectDirectory, services } = await launchWithGroup();

  await protectDirectory('x');

  expect(await readGroups(services)).toEqual([
    { kept: 'a.jpg', marked: ['xy/c.jpg'], unmarked: { 'x/b.jpg': 'protected' } },
  ]);
});

test('refuses to mark a file in a protected source', async () => {
  const { duplicates, getRowId, groupId, protectDirectory } = await launchWithGroup();
  await protectDirectory('');

  const marking = duplicates.setMarked(groupId, await getRowId('x/b.jpg'), true);

  await expect(marking).rejects.toMatchObject({ code: 'NOT_MARKABLE' });
});

test('prefers a directory in all groups that have a file there', async () => {
  const [first, second, third] = await Promise.all([1, 2, 3].map((seed) => buildImage({ seed })));
  const { duplicates, findGroups, services, source } = await launchDuplicates({
    ...{ 'a.jpg': first, 'b.jpg': second, 'c.jpg': third },
    ...{ 'best/a.jpg': first, 'best/deep/b.jpg': second, 'other/c.jpg': third },
  });
  await findGroups('exact');

  const changedCount = await duplicates.preferDirectory({ sourceId: source.id, path: 'best' });

  const keptPaths = (await readGroups(services)).map(({ kept }) => kept).sort();
  expect(keptPaths).toEqual(['best/a.jpg', 'best/deep/b.jpg', 'c.jpg']);
  expect(changedCount).toBe(2);
});

test('does not mark a larger file against a preferred directory', async () => {
  const files = {
    'a.jpg': await buildImage({ width: 192, height: 128 }),
    'small/a.jpg': await buildImage(),
  };
  const { duplicates, findGroups, services, source } = await launchDuplicates(files);
  await findGroups('near');

  await duplicates.preferDirectory({ sourceId: source.id, path: 'small' });

  expect(await readGroups(services)).toEqual([
    { kept: 'small/a.jpg', marked: [], unmarked: { 'a.jpg': 'better' } },
  ]);
});

test('leaves one unmarked kept file after any concurrent overrides', async () => {
  const { duplicates, getRowId, groupId, services } = await launchWithGroup();
  const rowId = fc.constantFrom(...(await Promise.all(PATHS.map(getRowId))));
  const override = fc.oneof(
    rowId.map((id) => () => duplicates.keepFile(groupId, id)),
    fc
      .tuple(rowId, fc.boolean())
      .map((parameters) => () => duplicates.setMarked(groupId, ...parameters)),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(override), async (overrides) => {
      await Promise.allSettled(overrides.map((applyOverride) => applyOverride()));
      const [{ kept, marked }] = await readGroups(services);
      expect(PATHS).toContain(kept);
      expect(marked).not.toContain(kept);
    }),
    { seed: 1, numRuns: 25 },
  );
});

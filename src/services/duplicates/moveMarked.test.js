import fs from 'node:fs';
import path from 'node:path';
import { buildImage } from '@dev/testing/buildImage';
import { launchDuplicates, readGroups } from '@dev/testing/launchDuplicates';
import { listFiles } from '@dev/testing/temporaryDirectory';

/** Launches with a.jpg, its two marked copies and the empty directory Extra. */
async function launchWithDestination() {
  const image = await buildImage();
  const app = await launchDuplicates({ 'a.jpg': image, 'x/a.jpg': image, 'x/y/a.jpg': image });
  const { duplicates, services, source, volume } = app;
  const { fileOperations } = services;
  fs.mkdirSync(path.join(volume.directory, 'Extra'));
  await services.indexing.scanSource(source.id);
  await app.findGroups('exact');
  const destination = { sourceId: source.id, path: 'Extra' };

  async function moveMarked(options) {
    const plan = await duplicates.planMove(destination);
    return fileOperations.runOperation(
      await fileOperations.planDuplicateMove(plan.duplicates, destination),
      options,
    );
  }

  const getExcludedPaths = async () =>
    (await duplicates.getDirectoryRules()).map((rule) => rule.path);
  return { ...app, destination, fileOperations, getExcludedPaths, moveMarked };
}

test('keeps the relative paths', async () => {
  const { moveMarked, volume } = await launchWithDestination();

  await moveMarked();

  expect(listFiles(volume.directory)).toEqual(['Extra/x/a.jpg', 'Extra/x/y/a.jpg', 'a.jpg']);
});

test('leaves the destination out of these groups', async () => {
  const { moveMarked, services } = await launchWithDestination();

  await moveMarked();

  expect(await readGroups(services)).toEqual([]);
});

test('leaves the destination out of later searches', async () => {
  const { findGroups, moveMarked } = await launchWithDestination();

  await moveMarked();

  expect(await findGroups('near')).toEqual([]);
});

test('does not exclude the destination of a move that moved nothing', async () => {
  const { getExcludedPaths, moveMarked } = await launchWithDestination();

  await moveMarked({ signal: AbortSignal.abort() });

  expect(await getExcludedPaths()).toEqual([]);
});

test('excludes the destination when a Retry moves the files', async () => {
  const { fileOperations, getExcludedPaths, moveMarked } = await launchWithDestination();
  const { id } = await moveMarked({ signal: AbortSignal.abort() });

  await fileOperations.retryOperation(id);

  expect(await getExcludedPaths()).toEqual(['Extra']);
});

test('searches the destination again after Undo', async () => {
  const { fileOperations, getExcludedPaths, moveMarked } = await launchWithDestination();
  const { id } = await moveMarked();

  await fileOperations.undoOperation(id);

  expect(await getExcludedPaths()).toEqual([]);
});

test('keeps the destination excluded after Undo while an earlier move stands', async () => {
  const { duplicates, fileOperations, findMember, getExcludedPaths, moveMarked } =
    await launchWithDestination();
  const member = await findMember('x/a.jpg');
  await duplicates.setMarked(...member, false);
  await moveMarked();
  await duplicates.setMarked(...member, true);
  const { id } = await moveMarked();

  await fileOperations.undoOperation(id);

  expect(await getExcludedPaths()).toEqual(['Extra']);
});

test.each(['x/y', ''])('refuses the destination "%s", which holds members', async (holderPath) => {
  const { destination, duplicates } = await launchWithDestination();

  const planning = duplicates.planMove({ ...destination, path: holderPath });

  await expect(planning).rejects.toMatchObject({ code: 'DESTINATION_HOLDS_DUPLICATES' });
});

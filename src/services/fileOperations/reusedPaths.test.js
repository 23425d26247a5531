import { launchWithLibraries } from '@dev/testing/fileOperations';
import { writeFiles } from '@dev/testing/temporaryDirectory';

/** Trip/a.jpg has a tag and a favorite slot, and goes to the trash with its directory. */
async function trashTaggedPhoto() {
  const context = await launchWithLibraries();
  const { services, operations, runPlan } = context;
  const library = await context.addLibrary(['Trip/a.jpg', 'Work/a.jpg'], { hasTrash: true });
  await services.tags.addTag(await library.getRowIds('Trip/a.jpg'), 'Family');
  await services.favorites.assignSlot(1, { targetType: 'file', ...library.locate('Trip/a.jpg') });
  await runPlan(operations.planDirectoryDelete(library.locate('Trip')));
  return { ...context, library };
}

async function transferOtherPhoto(kind, { operations, library, runPlan }) {
  const destination = await operations.createDirectory(library.locate(), 'Trip');
  await runPlan(operations.planTransfer(kind, await library.getRowIds('Work/a.jpg'), destination));
}

test.each([
  ['moved', (context) => transferOtherPhoto('move', context)],
  ['copied', (context) => transferOtherPhoto('copy', context)],
  [
    'renamed with its directory',
    ({ operations, library, runPlan }) =>
      runPlan(operations.planDirectoryRename(library.locate('Work'), 'Trip')),
  ],
])('a photo %s to the path of a trashed one inherits nothing', async (_, takePath) => {
  const context = await trashTaggedPhoto();

  await takePath(context);

  expect((await context.library.findFile('Trip/a.jpg')).tags).toEqual([]);
  expect(await context.services.favorites.resolveFavorites()).toMatchObject([{ isMissing: true }]);
});

test('a restored photo gets its tag and slot back although its path was taken', async () => {
  const context = await trashTaggedPhoto();
  const { services, library } = context;
  await transferOtherPhoto('move', context);
  writeFiles(library.volume.directory, { 'Trip/a 2.jpg': library.contents['Trip/a.jpg'] });

  await services.indexing.scanSource(library.id);

  const restoredFile = await library.findFile('Trip/a 2.jpg');
  expect(restoredFile.tags).toEqual(['Family']);
  expect(services.favorites.getFavorites()[0].targetId).toBe(restoredFile.id);
});

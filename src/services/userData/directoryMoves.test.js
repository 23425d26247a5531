import fs from 'node:fs';
import sharp from 'sharp';
import { buildFiles } from '@dev/testing/fileOperations';
import { buildFileNames, matchMethod } from '@dev/testing/indexInspection';
import { buildPaddedImage, launchWithUserData } from '@dev/testing/userData';

/** Trip holds two photos and a backup copy of each, has slot 1, and its Backup is protected. */
async function launchWithTrip() {
  const context = await launchWithUserData(['other.jpg']);
  const { services, library } = context;
  for (const [name, bytes] of Object.entries(await buildFiles(['a.jpg', 'b.jpg']))) {
    library.writeFile(`Trip/${name}`, bytes, 1e9);
    library.writeFile(`Trip/Backup/${name}`, bytes, 1e9);
  }
  await library.rescan();
  await library.addTag('Trip/a.jpg', 'Keep');
  await services.duplicates.addDirectoryRule({
    ...library.locate('Trip/Backup'),
    kind: 'protected',
  });
  await library.assignSlot(1, 'directory', 'Trip');
  const getRulePaths = async () =>
    (await services.duplicates.getDirectoryRules()).map((rule) => rule.path);
  return { ...context, getRulePaths };
}

describe.each([
  ['with the index', async () => {}],
  ['after Clear index', (services) => services.maintenance.clearIndex()],
])('a directory that another app renames %s', (_, prepareIndex) => {
  async function renameTrip() {
    const context = await launchWithTrip();
    await prepareIndex(context.services);
    context.library.moveEntry('Trip', 'Years/2021');
    await context.library.rescan();
    return context;
  }

  test('keeps its tags on the photos and not on their copies', async () => {
    const { library } = await renameTrip();

    expect(await library.getTags()).toEqual({ 'Years/2021/a.jpg': ['Keep'] });
  });

  test('keeps its slot', async () => {
    const { getSlotPaths } = await renameTrip();

    expect(await getSlotPaths()).toEqual({ 1: 'Years/2021' });
  });

  test('keeps the protection within it', async () => {
    const { getRulePaths } = await renameTrip();

    expect(await getRulePaths()).toEqual(['Years/2021/Backup']);
  });

  test('keeps its slot and protection when it swaps names with another one', async () => {
    const { services, library, getSlotPaths, getRulePaths } = await launchWithTrip();
    library.writeFile('Work/a.jpg', await buildPaddedImage(901));
    await library.rescan();
    await library.assignSlot(2, 'directory', 'Work');
    await services.duplicates.addDirectoryRule({ ...library.locate('Work'), kind: 'protected' });
    await prepareIndex(services);
    library.moveEntry('Trip', 'Swapped');
    library.moveEntry('Work', 'Trip');
    library.moveEntry('Swapped', 'Work');

    await library.rescan();

    expect(await getSlotPaths()).toEqual({ 1: 'Work', 2: 'Trip' });
    expect(await getRulePaths()).toEqual(['Trip', 'Work/Backup']);
  });
});

test('a renamed directory keeps its rows and thumbnails', async () => {
  const { library } = await launchWithTrip();
  const names = ['a.jpg', 'b.jpg', 'Backup/a.jpg', 'Backup/b.jpg'];
  async function readRows(directoryPath) {
    const files = await Promise.all(
      names.map((name) => library.findFile(`${directoryPath}/${name}`)),
    );
    return files.map(({ rowId, thumbnailName }) => ({ rowId, thumbnailName }));
  }
  const expectedRows = await readRows('Trip');
  library.moveEntry('Trip', '2021');

  await library.rescan();

  expect(await readRows('2021')).toEqual(expectedRows);
});

test('a renamed directory of files with one size and mtime costs one read a file', async () => {
  const { device, library } = await launchWithUserData(['other.jpg']);
  // More than one batch.
  const names = buildFileNames(260);
  const images = await Promise.all([901, 902].map((seed) => buildPaddedImage(seed)));
  names.forEach((name, index) => library.writeFile(`Trip/${name}`, images[index % 2], 1e9));
  await library.rescan();
  library.moveEntry('Trip', '2021');
  const calls = device.recordCalls();

  await library.rescan();

  expect(calls.filter(matchMethod('readRange'))).toHaveLength(names.length);
});

test('a photo that was edited in a renamed directory keeps its tag', async () => {
  const { library } = await launchWithTrip();
  library.moveEntry('Trip', '2021');
  library.writeFile('2021/a.jpg', await sharp(library.readFile('2021/a.jpg')).flop().toBuffer());

  await library.rescan();

  expect(await library.getTags()).toEqual({ '2021/a.jpg': ['Keep'] });
});

test('the slot of a directory without photos follows its renamed parent', async () => {
  const { library, getSlotPaths } = await launchWithTrip();
  fs.mkdirSync(library.getHostPath('Trip/Picks'));
  await library.rescan();
  await library.assignSlot(2, 'directory', 'Trip/Picks');
  library.moveEntry('Trip', '2021');

  await library.rescan();

  expect(await getSlotPaths()).toMatchObject({ 2: '2021/Picks' });
});

test.each([
  ['origin', ['library', 'archive']],
  ['destination', ['archive', 'library']],
])(
  'a slot follows its directory to another source, with the %s scanned first',
  async (_, order) => {
    const context = await launchWithTrip();
    const archive = await context.addLibrary(['old.jpg'], { name: 'Archive' });
    context.library.moveEntry('Trip', '2021', archive);

    for (const name of order) {
      await { library: context.library, archive }[name].rescan();
    }

    expect(context.services.favorites.getFavorites()).toMatchObject([archive.locate('2021')]);
  },
);

test('the protection of a deleted directory does not pass to its older mirror', async () => {
  const { library, getRulePaths } = await launchWithTrip();
  library.deleteEntry('Trip/Backup');

  await library.rescan();

  expect(await getRulePaths()).toEqual(['Trip/Backup']);
});

test('a directory whose photos were moved out keeps its slot', async () => {
  const { library, getSlotPaths } = await launchWithUserData(['Inbox/a.jpg']);
  await library.assignSlot(1, 'directory', 'Inbox');
  library.moveEntry('Inbox/a.jpg', 'Sorted/a.jpg');

  await library.rescan();

  expect(await getSlotPaths()).toEqual({ 1: 'Inbox' });
});

test('a directory that is emptied into a larger one and filled again keeps its slot', async () => {
  const paths = ['Inbox/a.jpg', 'Sorted/b.jpg', 'Sorted/c.jpg'];
  const { library, getSlotPaths } = await launchWithUserData(paths);
  await library.assignSlot(1, 'directory', 'Inbox');
  library.moveEntry('Inbox/a.jpg', 'Sorted/a.jpg');
  library.writeFile('Inbox/d.jpg', await buildPaddedImage(901));

  await library.rescan();

  expect(await getSlotPaths()).toEqual({ 1: 'Inbox' });
});

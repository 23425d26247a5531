import fs from 'node:fs';
import { toDuplicate } from '@dev/testing/fileOperations';
import { launchTrash, listTrashedFiles, listVisibleFiles } from '@dev/testing/launchTrash';
import { writeFiles } from '@dev/testing/temporaryDirectory';

async function launchWithLibrary(files, volumeOptions) {
  const context = await launchTrash();
  const library = await context.addLibrary(files, volumeOptions);
  const addFiles = (contents) => writeFiles(library.volume.directory, contents);
  return { ...context, library, addFiles };
}

test('restores a deletion, indexes it and leaves no trash directory', async () => {
  const paths = ['Trip/b.jpg', 'a.jpg'];
  const { library, restoreLatest, trash, trashFiles } = await launchWithLibrary(paths);
  await trashFiles(library, ...paths);

  await restoreLatest();

  expect(fs.readdirSync(library.volume.directory).sort()).toEqual(['Trip', 'a.jpg']);
  expect(await library.getIndexedPaths()).toEqual(paths);
  expect(await trash.getDeletions()).toEqual([]);
});

test('restores one file with its companions and sidecars', async () => {
  const group = ['a.jpg', 'a.jpg.supplemental-metadata.json', 'a.nef', 'a.xmp'];
  const context = await launchWithLibrary([...group, 'b.jpg']);
  const { library, getListedPaths, restoreLatest, trashFiles } = context;
  await trashFiles(library, 'a.jpg', 'b.jpg');

  await restoreLatest('a.jpg');

  expect(listVisibleFiles(library)).toEqual(group);
  expect(await getListedPaths()).toEqual(['b.jpg']);
});

test('recreates the directories of a file from a trashed directory', async () => {
  const context = await launchWithLibrary(['Trip/Day 1/a.jpg', 'Trip/b.jpg', 'c.jpg']);
  const { library, restoreLatest, trashDirectory } = context;
  await trashDirectory(library, 'Trip');

  await restoreLatest('Trip/Day 1/a.jpg');

  expect(listVisibleFiles(library)).toEqual(['Trip/Day 1/a.jpg', 'c.jpg']);
  expect(listTrashedFiles(library)).toEqual(['Trip/b.jpg']);
});

test.each([true, false])('restores a directory whole with canMove %s', async (canMove) => {
  const paths = ['Trip/.hidden', 'Trip/a.jpg', 'Trip/notes.txt', 'c.jpg'];
  const { library, restoreLatest, trashDirectory } = await launchWithLibrary(paths, { canMove });
  fs.mkdirSync(library.getHostPath('Trip/Empty'));
  await trashDirectory(library, 'Trip');

  await restoreLatest();

  expect(library.listFiles()).toEqual(paths);
  expect(fs.existsSync(library.getHostPath('Trip/Empty'))).toBe(true);
});

test('keeps the date of a file whose provider can only copy it', async () => {
  const { library, restoreLatest, trashFiles } = await launchWithLibrary(['a.jpg'], {
    canMove: false,
  });
  const { mtime } = await library.findFile('a.jpg');
  await trashFiles(library, 'a.jpg');

  await restoreLatest();

  expect(await library.findFile('a.jpg')).toMatchObject({ mtime });
});

describe('a name that is taken', () => {
  test('gives the whole group one suffix and overwrites nothing', async () => {
    const context = await launchWithLibrary(['a.jpg', 'a.jpg.xmp', 'a.nef']);
    const { addFiles, library, restoreLatest, trash, trashFiles } = context;
    await trashFiles(library, 'a.jpg');
    addFiles({ 'A.JPG': 'newcomer' });

    const operation = await restoreLatest();

    expect(library.listFiles()).toEqual(['A.JPG', 'a (2).jpg', 'a (2).jpg.xmp', 'a (2).nef']);
    expect(String(library.readFile('A.JPG'))).toBe('newcomer');
    expect(await trash.summarizeOperation(operation.id)).toMatchObject({ renamedCount: 3 });
  });

  test('does not take the name of another restored file', async () => {
    const context = await launchWithLibrary(['a (2).jpg', 'a.jpg']);
    const { addFiles, library, restoreLatest, trashFiles } = context;
    await trashFiles(library, 'a (2).jpg', 'a.jpg');
    addFiles({ 'a.jpg': 'newcomer' });

    await restoreLatest();

    expect(library.readFile('a (2).jpg')).toEqual(library.contents['a (2).jpg']);
    expect(library.readFile('a (3).jpg')).toEqual(library.contents['a.jpg']);
  });

  test('by a directory in another letter case merges into it', async () => {
    const context = await launchWithLibrary(['Trip/a.jpg', 'c.jpg']);
    const { addFiles, library, restoreLatest, trashDirectory } = context;
    await trashDirectory(library, 'Trip');
    addFiles({ 'TRIP/notes.txt': 'new' });

    await restoreLatest();

    expect(library.listFiles()).toEqual(['TRIP/a.jpg', 'TRIP/notes.txt', 'c.jpg']);
  });

  test('by a file gives the directory a suffix', async () => {
    const context = await launchWithLibrary(['Trip/a.jpg', 'c.jpg']);
    const { addFiles, library, restoreLatest, trashDirectory } = context;
    await trashDirectory(library, 'Trip');
    addFiles({ Trip: 'a file' });

    await restoreLatest();

    expect(library.listFiles()).toEqual(['Trip', 'Trip (2)/a.jpg', 'c.jpg']);
  });

  test('after planning leaves the file in the trash', async () => {
    const { addFiles, library, runAndSettle, trash, trashFiles } = await launchWithLibrary([
      'a.jpg',
    ]);
    await trashFiles(library, 'a.jpg');
    const plan = await trash.planRestore(await trash.getDeletions());
    addFiles({ 'a.jpg': 'newcomer' });

    const operation = await runAndSettle(plan);

    expect(operation.error).toBe('ALREADY_EXISTS');
    expect(String(library.readFile('a.jpg'))).toBe('newcomer');
    expect(listTrashedFiles(library)).toEqual(['a.jpg']);
  });
});

test('refuses to restore a file that another program took from the trash', async () => {
  const { library, restoreLatest, trashFiles } = await launchWithLibrary(['a.jpg']);
  await trashFiles(library, 'a.jpg');
  fs.rmSync(library.getHostPath('.proofsheet-trash'), { recursive: true });

  await expect(restoreLatest('a.jpg')).rejects.toMatchObject({ code: 'NOT_IN_TRASH' });
});

describe('tags and favorite slots', () => {
  async function launchWithUserData() {
    const context = await launchWithLibrary(['Trip/a.jpg', 'b.jpg']);
    const { library, services } = context;
    const { favorites, tags } = services;
    await tags.addTag(await library.getRowIds('Trip/a.jpg'), 'Best');
    await favorites.assignSlot(1, { targetType: 'file', ...library.locate('Trip/a.jpg') });
    await favorites.assignSlot(2, { targetType: 'directory', ...library.locate('Trip') });
    const getUserData = async (path) => ({
      tags: (await library.findFile(path)).tags,
      slotPaths: favorites.getFavorites().map((favorite) => favorite.path),
    });
    return { ...context, getUserData };
  }

  const EXPECTED_DATA = { tags: ['Best'], slotPaths: ['Trip/a.jpg', 'Trip'] };

  test('return with a file', async () => {
    const { getUserData, library, restoreLatest, trashFiles } = await launchWithUserData();
    await trashFiles(library, 'Trip/a.jpg');

    await restoreLatest('Trip/a.jpg');

    expect(await getUserData('Trip/a.jpg')).toEqual(EXPECTED_DATA);
  });

  test('return with a directory', async () => {
    const { getUserData, library, restoreLatest, trashDirectory } = await launchWithUserData();
    await trashDirectory(library, 'Trip');

    await restoreLatest();

    expect(await getUserData('Trip/a.jpg')).toEqual(EXPECTED_DATA);
  });

  test('return with a directory that is merged into a new one', async () => {
    const context = await launchWithUserData();
    const { addFiles, getUserData, library, restoreLatest, trashDirectory } = context;
    await trashDirectory(library, 'Trip');
    addFiles({ 'Trip/notes.txt': 'new' });

    await restoreLatest();

    expect(await getUserData('Trip/a.jpg')).toEqual(EXPECTED_DATA);
  });

  test('return from the kept file with a duplicate', async () => {
    const context = await launchWithUserData();
    const { getUserData, library, operations, restoreLatest, services, trashPlan } = context;
    fs.copyFileSync(library.getHostPath('Trip/a.jpg'), library.getHostPath('kept.jpg'));
    await services.indexing.scanSource(library.id);
    const [file, keptFile] = await Promise.all(['Trip/a.jpg', 'kept.jpg'].map(library.findFile));
    await trashPlan(operations.planDuplicateDelete([toDuplicate(file, keptFile)]));

    await restoreLatest();

    expect(await getUserData('Trip/a.jpg')).toEqual(EXPECTED_DATA);
  });

  test('return after Clear index', async () => {
    const context = await launchWithUserData();
    const { getUserData, library, restoreLatest, services, trashFiles } = context;
    await trashFiles(library, 'Trip/a.jpg');
    await services.maintenance.clearIndex();

    await restoreLatest();
    await services.indexing.scanSource(library.id);

    expect(await getUserData('Trip/a.jpg')).toEqual(EXPECTED_DATA);
  });

  test('follow the restored file and not the photo that took its name', async () => {
    const context = await launchWithUserData();
    const { getUserData, library, restoreLatest, services, trashFiles } = context;
    await trashFiles(library, 'Trip/a.jpg');
    fs.renameSync(library.getHostPath('b.jpg'), library.getHostPath('Trip/a.jpg'));
    await services.indexing.scanSource(library.id);

    await restoreLatest();

    expect((await library.findFile('Trip/a.jpg')).tags).toEqual([]);
    expect(await getUserData('Trip/a (2).jpg')).toEqual({
      tags: ['Best'],
      slotPaths: ['Trip/a (2).jpg', 'Trip'],
    });
  });
});

import fs from 'node:fs';
import { buildImage } from '@dev/testing/buildImage';
import { launchTrash } from '@dev/testing/launchTrash';

async function launchWithCopies(paths, otherFiles) {
  const context = await launchTrash();
  const image = await buildImage({ seed: 7 });
  const copies = Object.fromEntries(paths.map((path) => [path, image]));
  const library = await context.addLibrary({ ...copies, ...otherFiles });

  async function getCopyStates(...deletedPaths) {
    const plan = await context.operations.planDelete(await library.getRowIds(...deletedPaths));
    return (await context.trash.inspectDeletion(plan)).map((file) => file.copyState);
  }

  async function inspectDirectory(path) {
    const plan = await context.operations.planDirectoryDelete(library.locate(path));
    return context.trash.inspectDeletion(plan);
  }
  return { ...context, library, image, getCopyStates, inspectDirectory };
}

test('finds a copy under another name in another source', async () => {
  const { addLibrary, getCopyStates, image } = await launchWithCopies(['a.jpg']);
  await addLibrary({ 'Backup/x.jpg': image });

  expect(await getCopyStates('a.jpg')).toEqual(['present']);
});

test('does not count a copy that the same deletion removes', async () => {
  const { getCopyStates } = await launchWithCopies(['a.jpg', 'b.jpg']);

  expect(await getCopyStates('a.jpg', 'b.jpg')).toEqual(['none', 'none']);
});

test('does not count a copy in the trash', async () => {
  const { getCopyStates, library, trashFiles } = await launchWithCopies(['a.jpg', 'b.jpg']);
  await trashFiles(library, 'b.jpg');

  expect(await getCopyStates('a.jpg')).toEqual(['none']);
});

test.each([
  ['deleted', (hostPath) => fs.rmSync(hostPath)],
  ['edited', (hostPath) => fs.appendFileSync(hostPath, 'edit')],
])('does not count a copy that another app %s since the scan', async (_, changeFile) => {
  const { getCopyStates, library } = await launchWithCopies(['a.jpg', 'b.jpg']);
  changeFile(library.getHostPath('b.jpg'));

  expect(await getCopyStates('a.jpg')).toEqual(['none']);
});

test('reports a copy on a drive that is away as unverified', async () => {
  const { addLibrary, getCopyStates, image } = await launchWithCopies(['a.jpg']);
  const drive = await addLibrary({ 'a.jpg': image });
  drive.volume.isConnected = false;

  expect(await getCopyStates('a.jpg')).toEqual(['unverified']);
});

test('reports the same file on a share that was added twice as unverified', async () => {
  const { addLibrary, device, operations, services, trash } = await launchTrash();
  const share = await addLibrary(['a.jpg'], { kind: 'network' });
  const sameShare = device.addVolume({ ...share.volume, id: 'by-address' });
  await services.sources.addSource(device.grantAccess(sameShare));
  await services.indexing.waitUntilIdle();

  const plan = await operations.planDelete(await share.getRowIds('a.jpg'));

  expect(await trash.inspectDeletion(plan)).toMatchObject([{ copyState: 'unverified' }]);
});

test('does not count the copies inside a deleted directory', async () => {
  const { inspectDirectory } = await launchWithCopies(['Trip/a.jpg', 'Trip/Best/a.jpg']);

  expect((await inspectDirectory('Trip')).map((file) => file.copyState)).toEqual(['none', 'none']);
});

test('finds no copy for a file of a directory that was edited since the scan', async () => {
  const { inspectDirectory, library } = await launchWithCopies(['Trip/a.jpg', 'b.jpg']);
  fs.appendFileSync(library.getHostPath('Trip/a.jpg'), 'edit');

  expect(await inspectDirectory('Trip')).toMatchObject([{ copyState: 'none' }]);
});

test('classifies the files of a directory by name, indexed or not', async () => {
  const { inspectDirectory } = await launchWithCopies(['Trip/a.jpg', 'Trip/.private/b.jpg'], {
    'Trip/c.AVI': 'clip',
    'Trip/d.mts': 'clip',
    'Trip/notes.txt': 'notes',
    'Trip/._a.jpg': 'resource fork',
  });

  const deletedFiles = await inspectDirectory('Trip');

  expect(Object.fromEntries(deletedFiles.map((file) => [file.path, file.mediaType]))).toEqual({
    'Trip/a.jpg': 'image',
    'Trip/.private/b.jpg': 'image',
    'Trip/c.AVI': 'video',
    'Trip/d.mts': 'video',
    'Trip/notes.txt': null,
    'Trip/._a.jpg': null,
  });
});

test('does not count the copy of a companion that was edited since the scan', async () => {
  const { library, operations, trash } = await launchWithCopies(['a.jpg', 'a.nef', 'copy.nef']);
  fs.appendFileSync(library.getHostPath('a.nef'), 'edit');
  const rowIds = await library.getRowIds('a.jpg');
  const plan = await operations.planDelete(rowIds, { includesCompanions: true });

  const deletedFiles = await trash.inspectDeletion(plan);

  expect(deletedFiles.find((file) => file.path === 'a.nef').copyState).toBe('none');
});

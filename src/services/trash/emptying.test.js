import fs from 'node:fs';
import { launchTrash, listTrashedFiles } from '@dev/testing/launchTrash';

async function launchWithTrashedFiles() {
  const context = await launchTrash();
  const library = await context.addLibrary(['Trip/a.jpg', 'Trip/notes.txt', 'b.jpg', 'c.jpg']);
  await context.trashDirectory(library, 'Trip');
  await context.trashFiles(library, 'b.jpg');
  return { ...context, library };
}

test('counts the files and bytes on the disk before it empties', async () => {
  const { library, trash } = await launchWithTrashedFiles();
  const sizes = ['Trip/a.jpg', 'Trip/notes.txt', 'b.jpg'].map(
    (path) => library.contents[path].length,
  );

  const { plan } = await trash.planEmptying();

  expect(await trash.summarizePlan(plan)).toMatchObject({
    deletedCount: 3,
    freedBytes: sizes[0] + sizes[1] + sizes[2],
  });
});

test('removes the trash directory and nothing else', async () => {
  const { library, runAndSettle, trash } = await launchWithTrashedFiles();

  await runAndSettle((await trash.planEmptying()).plan);

  expect(fs.readdirSync(library.volume.directory)).toEqual(['c.jpg']);
  expect(await trash.getDeletions()).toEqual([]);
});

test('deletes the thumbnails of purged files', async () => {
  const { device, getListedFiles, runAndSettle, trash } = await launchWithTrashedFiles();
  const thumbnailUri = await trash.loadThumbnail((await getListedFiles())[0]);

  await runAndSettle((await trash.planEmptying()).plan);

  expect(await device.ports.appStorage.hasEntry(thumbnailUri)).toBe(false);
});

test('keeps what was trashed after the confirmation', async () => {
  const { library, runAndSettle, trash, trashFiles } = await launchWithTrashedFiles();
  const { plan } = await trash.planEmptying();
  await trashFiles(library, 'c.jpg');

  const operation = await runAndSettle(plan);

  expect(operation.state).toBe('done');
  expect(listTrashedFiles(library)).toEqual(['c.jpg']);
});

test('leaves out the files of a drive that is away', async () => {
  const { addLibrary, trash, trashFiles } = await launchWithTrashedFiles();
  const drive = await addLibrary(['d.jpg']);
  await trashFiles(drive, 'd.jpg');
  drive.volume.isConnected = false;

  const { plan, skippedCount } = await trash.planEmptying();

  expect(await trash.summarizePlan(plan)).toMatchObject({ deletedCount: 3 });
  expect(skippedCount).toBe(1);
});

test('rejects when no drive with a trash is connected', async () => {
  const { library, trash } = await launchWithTrashedFiles();
  library.volume.isConnected = false;

  await expect(trash.planEmptying()).rejects.toMatchObject({ code: 'SOURCE_UNREACHABLE' });
});

test('purges one deletion and keeps the others', async () => {
  const { library, runAndSettle, trash } = await launchWithTrashedFiles();
  const [latestDeletion] = await trash.getDeletions();

  await runAndSettle(trash.planPurge([latestDeletion]));

  expect(listTrashedFiles(library)).toEqual(['Trip/a.jpg', 'Trip/notes.txt']);
});

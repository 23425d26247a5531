import fs from 'node:fs';
import { launchBackupCheck } from '@dev/testing/launchBackupCheck';
import { listTrashedFiles, listVisibleFiles } from '@dev/testing/launchTrash';

async function planRemoval(phoneFiles, driveFiles) {
  const context = await launchBackupCheck(phoneFiles, driveFiles);
  const { plan, directoryRemovals, ...counts } = await context.backups.planRemoval(context.pair);
  const runRemoval = () =>
    context.runAndSettle(
      context.trash.planTrashing({ ...plan, items: [...plan.items, ...directoryRemovals] }),
      { checksMarks: true },
    );
  return { ...context, plan, counts, runRemoval };
}

test('moves the backed-up files to the trash with their sidecars', async () => {
  const { phone, runRemoval } = await planRemoval(
    { 'a.jpg': 'a.jpg', 'a.xmp': 'a.xmp', 'b.jpg': 'b.jpg', 'c.jpg': 'c.jpg', 'c.xmp': 'c.xmp' },
    { 'x.jpg': 'a.jpg', 'x.xmp': 'a.xmp', 'c.jpg': 'c.jpg' },
  );

  await runRemoval();

  expect(listTrashedFiles(phone)).toEqual(['a.jpg', 'a.xmp']);
});

test('keeps a pair of which one half is missing', async () => {
  const { plan, counts } = await planRemoval(
    { 'a.jpg': 'a.jpg', 'a.nef': 'a.nef' },
    { 'a.jpg': 'a.jpg' },
  );

  expect({ plan, counts }).toMatchObject({ plan: null, counts: { pairedCount: 1 } });
});

test('keeps the files of a protected directory', async () => {
  const files = { 'Keep/a.jpg': 'a.jpg' };
  const { backups, pair, phone, services } = await launchBackupCheck(files, files);
  await services.duplicates.addDirectoryRule({ ...phone.locate('Keep'), kind: 'protected' });

  expect(await backups.planRemoval(pair)).toMatchObject({ plan: null, protectedCount: 1 });
});

test.each([
  [2, ['b.jpg']],
  [5, ['a.jpg', 'b.jpg']],
  [0, ['a.jpg', 'b.jpg']],
])('with a photo rated 5 and its copy rated %i, deletes %j', async (backupRating, expected) => {
  const files = { 'a.jpg': 'a.jpg', 'b.jpg': 'b.jpg' };
  const { backups, drive, pair, phone, services } = await launchBackupCheck(files, files);
  await services.ratings.setRating(await phone.getRowIds('a.jpg'), 5);
  await services.ratings.setRating(await drive.getRowIds('a.jpg'), backupRating);

  const { plan } = await backups.planRemoval(pair);

  expect(plan.items.map((item) => item.from.path)).toEqual(expected);
});

function damageInPlace(hostPath) {
  const { atime, mtime } = fs.statSync(hostPath);
  fs.writeFileSync(hostPath, fs.readFileSync(hostPath).reverse());
  fs.utimesSync(hostPath, atime, mtime);
}

test.each([
  ['the copy is damaged', ({ drive }) => damageInPlace(drive.getHostPath('a.jpg'))],
  ['the copy loses its sidecar', ({ drive }) => fs.rmSync(drive.getHostPath('a.xmp'))],
  ['its sidecar is edited', ({ phone }) => fs.appendFileSync(phone.getHostPath('a.xmp'), 'edit')],
  ['the drive is unplugged', ({ drive }) => Object.assign(drive.volume, { isConnected: false })],
])('keeps a photo and its sidecar when %s after the confirmation', async (_, changeDisk) => {
  const files = { 'A/a.jpg': 'a.jpg', 'a.jpg': 'b.jpg', 'a.xmp': 'a.xmp' };
  const context = await planRemoval(files, files);
  changeDisk(context);

  await context.runRemoval();

  expect(listVisibleFiles(context.phone)).toEqual(expect.arrayContaining(['a.jpg', 'a.xmp']));
});

test.each([
  [
    'the sidecar of its copy is damaged',
    ({ drive }) => damageInPlace(drive.getHostPath('a.jpg.xmp')),
  ],
  ['it gets a second sidecar', ({ phone }) => fs.writeFileSync(phone.getHostPath('a.xmp'), 'edit')],
])('keeps a photo when %s after the check', async (_, changeDisk) => {
  const files = { 'a.jpg': 'a.jpg', 'a.jpg.xmp': 'a.xmp' };
  const context = await launchBackupCheck(files, files);
  await context.backups.checkBackup(context.pair);
  changeDisk(context);

  expect(await context.backups.planRemoval(context.pair)).toMatchObject({ plan: null });
});

test('removes only the directories that it empties', async () => {
  const { phone, runRemoval } = await planRemoval(
    { 'A/B/a.jpg': 'a.jpg', 'C/D/b.jpg': 'b.jpg', 'C/notes.txt': 'notes.txt' },
    { 'a.jpg': 'a.jpg', 'b.jpg': 'b.jpg' },
  );

  await runRemoval();

  const remainingPaths = ['A', 'C', 'C/D'].filter((path) => fs.existsSync(phone.getHostPath(path)));
  expect(remainingPaths).toEqual(['C']);
});

test('restores the files of a removed directory', async () => {
  const { phone, restoreLatest, runRemoval } = await planRemoval(
    { 'A/B/a.jpg': 'a.jpg' },
    { 'a.jpg': 'a.jpg' },
  );
  await runRemoval();

  await restoreLatest();

  expect(phone.listFiles()).toEqual(['A/B/a.jpg']);
});

test('gives the tags of a deleted file to its copy', async () => {
  const files = { 'a.jpg': 'a.jpg' };
  const { drive, phone, runRemoval, services } = await planRemoval(files, files);
  await services.tags.addTag(await phone.getRowIds('a.jpg'), 'Print');

  await runRemoval();

  expect((await drive.findFile('a.jpg')).tags).toEqual(['Print']);
});

test('deletes nothing when the backup is the same directory under another address', async () => {
  const context = await launchBackupCheck({ 'a.jpg': 'a.jpg' }, {});
  const { backups, device, phone, runAndSettle, services } = context;
  const alias = device.addVolume({ directory: phone.volume.directory, id: 'alias' });
  const { id: sourceId } = await services.sources.addSource(device.grantAccess(alias));
  await services.indexing.waitUntilIdle();
  const pair = { directory: phone.locate(), backup: { sourceId, path: '' } };

  await runAndSettle((await backups.planRemoval(pair)).plan);

  expect(phone.listFiles()).toEqual(['a.jpg']);
});

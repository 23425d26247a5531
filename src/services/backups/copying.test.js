import { matchMethod } from '@dev/testing/indexInspection';
import { launchBackupCheck } from '@dev/testing/launchBackupCheck';

async function copyMissing(phoneFiles, driveFiles) {
  const context = await launchBackupCheck(phoneFiles, driveFiles);
  const { plan, ...summary } = await context.backups.planCopy(context.pair);
  await context.runAndSettle(plan);
  return { ...context, summary };
}

test('copies a missing photo with its companion and sidecar, under its path', async () => {
  const { drive } = await copyMissing(
    { 'Trip/a.jpg': 'a.jpg', 'Trip/a.nef': 'a.nef', 'Trip/a.xmp': 'a.xmp', 'b.jpg': 'b.jpg' },
    { 'old.jpg': 'b.jpg' },
  );

  expect(drive.listFiles()).toEqual(['Trip/a.jpg', 'Trip/a.nef', 'Trip/a.xmp', 'old.jpg']);
});

test('makes paths relative to the two directories', async () => {
  const { backups, drive, phone, runAndSettle } = await launchBackupCheck(
    { 'DCIM/Trip/a.jpg': 'a.jpg' },
    { 'Photos/b.jpg': 'b.jpg' },
  );
  const pair = { directory: phone.locate('DCIM'), backup: drive.locate('Photos') };

  await runAndSettle((await backups.planCopy(pair)).plan);

  expect(drive.listFiles()).toEqual(['Photos/Trip/a.jpg', 'Photos/b.jpg']);
});

test('copies equal files once, and prefers the one with a sidecar', async () => {
  const { drive, summary } = await copyMissing(
    { 'a.jpg': 'a.jpg', 'B/a.jpg': 'a.jpg', 'B/a.xmp': 'a.xmp', 'C/a.jpg': 'a.jpg' },
    {},
  );

  expect(drive.listFiles()).toEqual(['B/a.jpg', 'B/a.xmp']);
  expect(summary).toMatchObject({ fileCount: 2, repeatedCount: 2 });
});

test('copies equal files whose sidecars differ', async () => {
  const files = { 'a.jpg': 'a.jpg', 'a.xmp': 'a.xmp', 'b.jpg': 'a.jpg', 'b.xmp': 'b.xmp' };

  const { drive } = await copyMissing(files, {});

  expect(drive.listFiles()).toEqual(Object.keys(files));
});

test('puts a missing sidecar beside the copy that the backup has', async () => {
  const { drive } = await copyMissing(
    { 'a.jpg': 'a.jpg', 'a.xmp': 'a.xmp' },
    { '2019/x.jpg': 'a.jpg' },
  );

  expect(drive.listFiles()).toEqual(['2019/x.jpg', '2019/x.xmp']);
});

test.each(['x.jpeg', 'x.JPG'])(
  'does not copy a photo again that the backup has as %s',
  async (name) => {
    const { drive } = await copyMissing(
      { 'a.jpg': 'a.jpg', 'a.xmp': 'a.xmp' },
      { [name]: 'a.jpg' },
    );

    expect(drive.listFiles()).toEqual([name, 'x.xmp']);
  },
);

describe('filed by date', () => {
  async function fileMissing(baseName, backupPath = 'Trip/x.jpg') {
    const { backups, drive, operations, pair, runAndSettle } = await launchBackupCheck(
      { 'a.jpg': 'a.jpg', 'a.xmp': 'a.xmp', 'b.jpg': 'b.jpg', 'c.jpg': 'b.jpg', 'd.jpg': 'd.jpg' },
      { [backupPath]: 'a.jpg' },
    );
    const { groups } = await backups.planCopy(pair);
    const filing = { scheme: 'year', undatedName: 'Undated', baseName };
    await runAndSettle(await operations.planFiling('copy', groups, pair.backup, { filing }));
    return drive.listFiles();
  }

  test('a missing sidecar still goes beside the copy that the backup has', async () => {
    const expectedPaths = ['Trip/x.jpg', 'Trip/x.xmp', 'Undated/b.jpg', 'Undated/d.jpg'];

    expect(await fileMissing('')).toEqual(expectedPaths);
  });

  test('the counter numbers only the photos that are copied', async () => {
    const expectedPaths = ['Trip/x.jpg', 'Trip/x.xmp', 'Undated/01.jpg', 'Undated/02.jpg'];

    expect(await fileMissing('<counter>')).toEqual(expectedPaths);
  });

  test('a sidecar joins a photo whose name could not be typed', async () => {
    const expectedPaths = ['Trip/x?.jpg', 'Trip/x?.xmp', 'Undated/01.jpg', 'Undated/02.jpg'];

    expect(await fileMissing('<counter>', 'Trip/x?.jpg')).toEqual(expectedPaths);
  });
});

test('keeps both where the backup has another sidecar of that name', async () => {
  const { drive } = await copyMissing(
    { 'a.jpg': 'a.jpg', 'a.xmp': 'new.xmp' },
    { 'a.jpg': 'a.jpg', 'a.xmp': 'old.xmp' },
  );

  expect(drive.listFiles()).toEqual(['a (2).jpg', 'a (2).xmp', 'a.jpg', 'a.xmp']);
});

test('leaves nothing missing in a collection with taken names and split pairs', async () => {
  const { listPaths } = await copyMissing(
    {
      'a.jpg': 'a.jpg',
      'b.jpg': 'b.jpg',
      'b.nef': 'b.nef',
      'b.xmp': 'b.xmp',
      'c.JPG': 'c.jpg',
      'c.JPG.xmp': 'c.xmp',
      'Takeout/d.jpg': 'd.jpg',
      'Takeout/d.jpg.json': 'd.json',
    },
    { 'a.jpg': 'other.jpg', 'Export/b.jpg': 'b.jpg', 'c.jpg': 'c.jpg', 'x.jpg': 'd.jpg' },
  );

  expect(await listPaths('missing')).toEqual([]);
});

test('a second attempt copies only what a failed one left missing', async () => {
  const files = { 'a.jpg': 'a.jpg', 'b.jpg': 'b.jpg', 'b.xmp': 'b.xmp', 'c.jpg': 'c.jpg' };
  const { backups, device, drive, pair, runAndSettle } = await launchBackupCheck(files, {});
  device.injectFault({ matches: matchMethod('copyFile'), skipCount: 1, effect: 'fail' });
  await runAndSettle((await backups.planCopy(pair)).plan);
  await backups.checkBackup(pair);

  await runAndSettle((await backups.planCopy(pair)).plan);

  expect(drive.listFiles()).toEqual(Object.keys(files));
});

import fs from 'node:fs';
import { buildImage } from '@dev/testing/buildImage';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { launchBackupCheck } from '@dev/testing/launchBackupCheck';

const PHOTO_WITH_SIDECAR = { 'a.jpg': 'a.jpg', 'a.xmp': 'a.xmp' };

test('sorts files by content, under any name or path', async () => {
  const { listPaths } = await launchBackupCheck(
    { 'a.jpg': 'a.jpg', 'b.jpg': 'b.jpg' },
    { '2019/renamed.jpg': 'a.jpg', 'b.jpg': 'c.jpg' },
  );

  expect({
    missing: await listPaths('missing'),
    backedUp: await listPaths('backedUp'),
    backupOnly: await listPaths('backupOnly'),
  }).toEqual({ missing: ['b.jpg'], backedUp: ['a.jpg'], backupOnly: ['b.jpg'] });
});

test('ignores the files beside the two directories', async () => {
  const { listPaths, phone } = await launchBackupCheck(
    { 'A/a.jpg': 'a.jpg', 'A 2/b.jpg': 'b.jpg', 'B/c.jpg': 'c.jpg', 'B2/a.jpg': 'a.jpg' },
    {},
  );
  const pair = { directory: phone.locate('A'), backup: phone.locate('B') };

  expect(await listPaths('missing', pair)).toEqual(['A/a.jpg']);
});

test('scans the backup first', async () => {
  const files = { 'a.jpg': 'a.jpg', 'b.jpg': 'b.jpg' };
  const { drive, listPaths } = await launchBackupCheck(files, files);
  fs.writeFileSync(drive.getHostPath('a.jpg'), await buildImage({ seed: 900 }));

  expect(await listPaths('missing')).toEqual(['a.jpg']);
});

test('counts an unreadable file apart, although the backup has its bytes', async () => {
  const files = { 'broken.jpg': 'notes.txt' };
  const { listPaths } = await launchBackupCheck(files, files);

  expect(await listPaths('unchecked')).toEqual(['broken.jpg']);
});

test('counts files apart that Android gave without their location', async () => {
  const device = createTestDevice();
  device.state.mediaLocationStatus = 'denied';
  const files = { 'a.jpg': 'a.jpg' };
  const { listPaths } = await launchBackupCheck(files, files, device);

  expect(await listPaths('unchecked')).toEqual(['a.jpg']);
});

test('says that a share which was added twice may be its own backup', async () => {
  const { addLibrary, backups, device, services } = await launchBackupCheck({}, {});
  const share = await addLibrary(['a.jpg'], { kind: 'network' });
  const { directory, kind } = share.volume;
  const alias = device.addVolume({ directory, kind, id: 'alias' });
  const { id: sourceId } = await services.sources.addSource(device.grantAccess(alias));
  const pair = { directory: share.locate(), backup: { sourceId, path: '' } };

  expect(await backups.checkBackup(pair)).toMatchObject({ mayBeSameShare: true });
});

test.each([
  ['lacks the sidecar', { 'x.jpg': 'a.jpg' }, 'missing'],
  ['has another sidecar', { 'x.jpg': 'a.jpg', 'x.xmp': 'b.xmp' }, 'missing'],
  ['has the sidecar beside another photo', { 'x.jpg': 'a.jpg', 'a.xmp': 'a.xmp' }, 'missing'],
  ['has the sidecar', { 'w.jpg': 'a.jpg', 'x.jpg': 'a.jpg', 'x.jpg.xmp': 'a.xmp' }, 'backedUp'],
])('a photo whose backup %s', async (_, driveFiles, listName) => {
  const { listPaths } = await launchBackupCheck(PHOTO_WITH_SIDECAR, driveFiles);

  expect(await listPaths(listName)).toEqual(['a.jpg']);
});

test.each(['a.jpg.xmp', 'a.xmp'])('notices an edit of %s since the last check', async (name) => {
  const files = { ...PHOTO_WITH_SIDECAR, 'a.jpg.xmp': 'b.xmp' };
  const { backups, listPaths, pair, phone } = await launchBackupCheck(files, files);
  await backups.checkBackup(pair);
  fs.appendFileSync(phone.getHostPath(name), 'edit');

  expect(await listPaths('missing')).toEqual(['a.jpg']);
});

describe('with the drive away', () => {
  test('uses the last scan and gives its time', async () => {
    const files = { 'a.jpg': 'a.jpg' };
    const { backups, drive, pair, services } = await launchBackupCheck(files, files);
    const { lastScan } = services.sources.getSource(drive.id);
    drive.volume.isConnected = false;

    expect(await backups.checkBackup(pair)).toMatchObject({
      backedUp: { rowIds: [expect.any(Number)] },
      outdatedScans: [{ sourceId: drive.id, lastScan }],
    });
  });

  test('counts a photo apart whose sidecars were never compared', async () => {
    const { drive, listPaths } = await launchBackupCheck(PHOTO_WITH_SIDECAR, PHOTO_WITH_SIDECAR);
    drive.volume.isConnected = false;

    expect(await listPaths('unchecked')).toEqual(['a.jpg']);
  });

  test('uses the sidecar hashes of an earlier check', async () => {
    const context = await launchBackupCheck(PHOTO_WITH_SIDECAR, PHOTO_WITH_SIDECAR);
    await context.backups.checkBackup(context.pair);
    context.drive.volume.isConnected = false;

    expect(await context.listPaths('backedUp')).toEqual(['a.jpg']);
  });

  test('refuses a directory whose index was cleared', async () => {
    const { backups, pair, phone, services } = await launchBackupCheck({ 'a.jpg': 'a.jpg' }, {});
    phone.volume.isConnected = false;
    await services.maintenance.clearIndex();

    await expect(backups.checkBackup(pair)).rejects.toMatchObject({ code: 'BACKUP_NOT_SCANNED' });
  });
});

test.each([
  ['', 'A', 'BACKUP_NESTED'],
  ['A', '', 'BACKUP_NESTED'],
  ['A', 'A', 'BACKUP_NESTED'],
  ['Gone', 'A', 'BACKUP_DIRECTORY_GONE'],
])('refuses to compare "%s" with "%s"', async (path, backupPath, code) => {
  const { backups, phone } = await launchBackupCheck({ 'A/a.jpg': 'a.jpg' }, {});
  const pair = { directory: phone.locate(path), backup: phone.locate(backupPath) };

  await expect(backups.checkBackup(pair)).rejects.toMatchObject({ code });
});

test('counts the files that are neither indexed nor the sidecar of a photo', async () => {
  const files = { ...PHOTO_WITH_SIDECAR, 'Trip/tickets.pdf': 'tickets.pdf', 'z.xmp': 'z.xmp' };
  const { backups, pair } = await launchBackupCheck(files, {});

  expect(await backups.checkBackup(pair)).toMatchObject({ unindexedCount: 2 });
});

test('remembers each pair once, the latest first', async () => {
  const { backups, pair } = await launchBackupCheck({}, {});
  const reversedPair = { directory: pair.backup, backup: pair.directory };

  for (const checkedPair of [pair, reversedPair, pair]) {
    await backups.rememberPair(checkedPair);
  }

  expect(backups.getRecentPairs()).toEqual([pair, reversedPair]);
});

test('lists the other copies of a file', async () => {
  const { backups, drive, phone } = await launchBackupCheck(
    { 'a.jpg': 'a.jpg', 'b.jpg': 'b.jpg' },
    { '2019/x.jpg': 'a.jpg' },
  );

  expect(await backups.getCopies(await phone.findFile('a.jpg'))).toMatchObject([
    { sourceId: drive.id, directoryPath: '2019', name: 'x.jpg', totalCount: 1 },
  ]);
});

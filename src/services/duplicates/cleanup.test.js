import fs from 'node:fs';
import path from 'node:path';
import { buildImage } from '@dev/testing/buildImage';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { launchDuplicates } from '@dev/testing/launchDuplicates';
import { listFiles } from '@dev/testing/temporaryDirectory';

const PATHS = ['a.jpg', 'copy/a.jpg', 'copy/deep/a.jpg'];

/** Launches with one Exact group of PATHS, whose first file is kept. */
async function launchWithGroup(options) {
  const image = await buildImage();
  const files = Object.fromEntries(PATHS.map((filePath) => [filePath, image]));
  const app = await launchDuplicates(files, options);
  await app.findGroups('exact');
  const getHostPath = (filePath) => path.join(app.volume.directory, filePath);
  const rescan = () => app.services.indexing.scanSource(app.source.id);
  return { ...app, getHostPath, rescan, listDisk: () => listFiles(app.volume.directory) };
}

/** Launches with a.jpg on a drive and its marked copy on a second one. */
async function launchWithMirror() {
  const image = await buildImage();
  const app = await launchDuplicates({ 'a.jpg': image }, { kind: 'external' });
  const files = { 'mirror/a.jpg': image };
  const mirror = await app.addSource({ name: 'Mirror', kind: 'external', files });
  await app.findGroups('exact');
  return { ...app, mirror };
}

test('deletes the marked files and resolves their group', async () => {
  const { deleteMarked, duplicates, listDisk } = await launchWithGroup();

  await deleteMarked();

  expect(listDisk()).toEqual(['a.jpg']);
  expect(await duplicates.getSummary()).toMatchObject({ groupCount: 0, resolvedCount: 1 });
});

test('passes the tag and the favorite slot of a deleted copy to the kept file', async () => {
  const { deleteMarked, getRowId, services, source } = await launchWithGroup();
  const copy = { sourceId: source.id, path: 'copy/a.jpg' };
  await services.tags.addTag([await getRowId(copy.path)], 'Print');
  await services.favorites.assignSlot(3, { targetType: 'file', ...copy });

  await deleteMarked();

  const keptFile = await services.files.findFile(source.id, 'a.jpg');
  expect(keptFile.tags).toEqual(['Print']);
  expect(services.favorites.getFavorites()).toMatchObject([{ slot: 3, targetId: keptFile.id }]);
});

describe.each([
  ['the kept file is edited', 'a.jpg', (hostPath) => fs.appendFileSync(hostPath, 'edit')],
  ['the kept file is removed', 'a.jpg', (hostPath) => fs.rmSync(hostPath)],
  ['a marked file is edited', 'copy/deep/a.jpg', (hostPath) => fs.appendFileSync(hostPath, 'edit')],
])('when %s after the search', (_, changedPath, changeFile) => {
  test('deletes nothing of the group and reports each file', async () => {
    const { deleteMarked, getHostPath, listDisk } = await launchWithGroup();
    changeFile(getHostPath(changedPath));

    expect(await deleteMarked()).toHaveLength(2);
    expect(listDisk()).toEqual(expect.arrayContaining(PATHS.slice(1)));
  });

  test('reports the group as stale after a rescan and plans nothing for it', async () => {
    const { duplicates, getHostPath, rescan } = await launchWithGroup();
    changeFile(getHostPath(changedPath));

    await rescan();

    expect(await duplicates.planDeletion()).toMatchObject({ duplicates: [], staleCount: 1 });
  });
});

test('deletes nothing when the kept file has other bytes under the same size and date', async () => {
  const { deleteMarked, getHostPath, listDisk } = await launchWithGroup();
  const { mtime, size } = fs.statSync(getHostPath('a.jpg'));
  fs.writeFileSync(getHostPath('a.jpg'), Buffer.alloc(size));
  fs.utimesSync(getHostPath('a.jpg'), mtime, mtime);

  expect(await deleteMarked()).toContain('KEPT_FILE_CHANGED');
  expect(listDisk()).toEqual(PATHS);
});

test.each(['a.jpg', 'copy/a.jpg'])(
  'does not find a false Exact group again after verification has read %s',
  async (editedPath) => {
    const { deleteMarked, findGroups, getHostPath, services } = await launchWithGroup();
    const hostPath = getHostPath(editedPath);
    const { mtime } = fs.statSync(hostPath);
    const bytes = fs.readFileSync(hostPath);
    bytes[bytes.length - 10] ^= 1;
    fs.writeFileSync(hostPath, bytes);
    fs.utimesSync(hostPath, mtime, mtime);
    await deleteMarked();
    await services.indexing.waitUntilIdle();

    const groups = await findGroups('exact');

    expect(groups.flatMap(({ kept, marked }) => [kept, ...marked])).not.toContain(editedPath);
  },
);

describe.each([
  ['copy/a.xmp', '<x:xmpmeta/>'],
  ['copy/a.AAE', '<plist/>'],
  ['copy/a.jpg.json', '{"title":"a.jpg"}'],
])('when %s is written after the search', (sidecarPath, text) => {
  test('does not delete its photo', async () => {
    const { deleteMarked, getHostPath, listDisk } = await launchWithGroup();
    fs.writeFileSync(getHostPath(sidecarPath), text);

    await deleteMarked();

    expect(listDisk()).toContain('copy/a.jpg');
  });

  test('plans nothing for the group after a rescan', async () => {
    const { duplicates, getHostPath, rescan } = await launchWithGroup();
    fs.writeFileSync(getHostPath(sidecarPath), text);

    await rescan();

    expect(await duplicates.planDeletion()).toMatchObject({ duplicates: [], staleCount: 1 });
  });
});

test('refuses an override in a stale group', async () => {
  const { duplicates, getHostPath, getRowId, rescan } = await launchWithGroup();
  const [groupId] = await duplicates.getGroupIds();
  fs.rmSync(getHostPath('a.jpg'));
  await rescan();

  const override = duplicates.keepFile(groupId, await getRowId('copy/a.jpg'));

  await expect(override).rejects.toMatchObject({ code: 'GROUP_CHANGED' });
});

test('still deletes the copies after another app has renamed the kept file', async () => {
  const { deleteMarked, getHostPath, listDisk, rescan } = await launchWithGroup();
  fs.renameSync(getHostPath('a.jpg'), getHostPath('renamed.jpg'));
  await rescan();

  await deleteMarked();

  expect(listDisk()).toEqual(['renamed.jpg']);
});

test('keeps the marks through Re-index', async () => {
  const { duplicates, services } = await launchWithGroup();

  await services.indexing.reindex();
  await services.indexing.waitUntilIdle();

  expect(await duplicates.getSummary()).toMatchObject({ markedCount: 2, staleCount: 0 });
});

test('forgets the search when the index is cleared', async () => {
  const { duplicates, services } = await launchWithGroup();

  await services.maintenance.clearIndex();

  expect(await duplicates.getSummary()).toBeNull();
});

test.each([
  ['kept', (app) => app.volume],
  ['marked', (app) => app.mirror.volume],
])('plans nothing while the drive of the %s file is disconnected', async (_, getVolume) => {
  const app = await launchWithMirror();
  getVolume(app).isConnected = false;

  expect(await app.duplicates.planDeletion()).toMatchObject({ duplicates: [], offlineCount: 1 });
});

test('counts the marks again when the drive returns', async () => {
  const { duplicates, volume } = await launchWithMirror();
  volume.isConnected = false;
  await duplicates.checkSources();
  volume.isConnected = true;

  await duplicates.checkSources();

  expect(await duplicates.getSummary()).toMatchObject({ markedCount: 1, offlineCount: 0 });
});

test('deletes nothing when the drive of the kept file is disconnected after planning', async () => {
  const { duplicates, mirror, services, volume } = await launchWithMirror();
  const { fileOperations } = services;
  const plan = await fileOperations.planDuplicateDelete(
    (await duplicates.planDeletion()).duplicates,
  );
  volume.isConnected = false;

  const operation = await fileOperations.runOperation(plan);

  expect(operation.error).toBe('SOURCE_UNREACHABLE');
  expect(listFiles(mirror.volume.directory)).toEqual(['mirror/a.jpg']);
});

test('plans nothing after the source of the kept file is removed', async () => {
  const { duplicates, services, source } = await launchWithMirror();

  await services.maintenance.removeSource(source.id);

  expect(await duplicates.planDeletion()).toMatchObject({ duplicates: [], staleCount: 1 });
});

test('counts files per source and the photos that will be on one drive only', async () => {
  const { duplicates, mirror } = await launchWithMirror();

  const plan = await duplicates.planDeletion();

  expect(plan.fileCountsBySourceId).toEqual({ [mirror.source.id]: 1 });
  expect(plan.singleSourceCount).toBe(1);
});

test('does not delete a file that is reached through two sources', async () => {
  const app = await launchDuplicates({ 'a.jpg': await buildImage() }, { kind: 'network' });
  const { directory } = app.volume;
  await app.indexVolume(app.device.addVolume({ directory, id: 'by-address', kind: 'network' }));
  await app.findGroups('exact');

  expect(await app.deleteMarked()).toEqual(['SAME_FILE']);
  expect(listFiles(directory)).toEqual(['a.jpg']);
});

test('does not delete a file that is also reached through a link', async () => {
  const app = await launchDuplicates({ 'a.jpg': await buildImage() });
  const { directory } = app.volume;
  fs.symlinkSync(directory, `${directory}-link`);
  await app.indexVolume(app.device.addVolume({ directory: `${directory}-link`, id: 'link' }));
  await app.findGroups('exact');

  expect(await app.deleteMarked()).toEqual(['SAME_FILE']);
  expect(listFiles(directory)).toEqual(['a.jpg']);
});

test('does not delete on Retry a file that has been protected since', async () => {
  const { duplicates, listDisk, services, source } = await launchWithGroup();
  const { fileOperations } = services;
  const plan = await fileOperations.planDuplicateDelete(
    (await duplicates.planDeletion()).duplicates,
  );
  const operation = await fileOperations.runOperation(plan, { signal: AbortSignal.abort() });
  await duplicates.addDirectoryRule({ sourceId: source.id, path: 'copy/deep', kind: 'protected' });

  await fileOperations.retryOperation(operation.id);

  expect(listDisk()).toEqual(['a.jpg', 'copy/deep/a.jpg']);
});

describe('with hashes made without ACCESS_MEDIA_LOCATION', () => {
  function launchRedacted() {
    const device = createTestDevice();
    device.state.mediaLocationStatus = 'denied';
    return launchWithGroup({ device });
  }

  test('refuses to plan a deletion', async () => {
    const { duplicates } = await launchRedacted();

    await expect(duplicates.planDeletion()).rejects.toMatchObject({ code: 'HASHES_REDACTED' });
  });

  test('deletes once the files have been hashed again with it', async () => {
    const { deleteMarked, listDisk, services } = await launchRedacted();
    await services.sources.requestLocationAccess();
    await services.indexing.waitUntilIdle();

    await deleteMarked();

    expect(listDisk()).toEqual(['a.jpg']);
  });
});

import { buildImages } from '@dev/testing/buildImage';
import { readDatabaseText } from '@dev/testing/databaseFiles';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { getIndexedFiles } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';

const DELETIONS = [
  ['Clear index', ({ maintenance }) => maintenance.clearIndex()],
  ['Remove source', ({ maintenance }, source) => maintenance.removeSource(source.id)],
];

async function indexFile() {
  const app = await launchServices();
  const files = await buildImages(['Private.jpg']);
  const { source, volume } = await app.addSource({ files, kind: 'external' });
  const [file] = await getIndexedFiles(app.services);
  return { ...app, source, volume, file, files };
}

describe('Clear index', () => {
  test('frees the space and stays cleared after a restart', async () => {
    const { services, device } = await indexFile();
    const sizeBefore = await services.indexing.getIndexSize();

    await services.maintenance.clearIndex();
    const { services: restarted } = await launchServices(device);
    await restarted.indexing.waitUntilIdle();

    expect(restarted.sources.getSources()).toMatchObject([{ status: 'idle', fileCount: 0 }]);
    expect(await restarted.indexing.getIndexSize()).toBeLessThan(sizeBefore);
  });

  test('works on a phone that has no space until the index is deleted', async () => {
    const { services, device } = await indexFile();
    const isWrite = (call) => ['executeBatch', 'compact'].includes(call.methodName);
    const calls = device.recordCalls();
    const isFull = () => !calls.some((call) => call.methodName === 'deleteIndex');
    const matches = (call) => isWrite(call) && isFull();
    device.injectFault({ matches, effect: 'fail', code: 'NO_SPACE', repeatCount: Infinity });

    await services.maintenance.clearIndex();

    expect(await getIndexedFiles(services)).toEqual([]);
  });

  test('does not give the row id of one file to another', async () => {
    const { services, source, file } = await indexFile();

    await services.maintenance.clearIndex();
    await services.indexing.scanSource(source.id);

    expect((await getIndexedFiles(services))[0].rowId).toBeGreaterThan(file.rowId);
  });

  test('deletes the search history', async () => {
    const { services, device } = await indexFile();
    await services.search.saveQuery({ type: 'text', payload: { prompt: 'secret prompt' } });

    await services.maintenance.clearIndex();

    expect(await readDatabaseText(device)).not.toContain('secret prompt');
  });

  test('leaves no file name in the index', async () => {
    const { services, device } = await indexFile();

    await services.maintenance.clearIndex();

    expect(await readDatabaseText(device, ['main'])).not.toMatch(/private\.jpg/i);
  });

  test('does not let a copy in another source take the tags', async () => {
    const { services, source, file, files, addSource } = await indexFile();
    await services.tags.addTag([file.rowId], 'Keep');
    await services.maintenance.clearIndex();

    await addSource({ name: 'Backup', files });
    await services.indexing.scanSource(source.id);

    expect((await services.files.findFile(source.id, file.path)).tags).toEqual(['Keep']);
  });

  test('does not let another directory replace a source', async () => {
    const { services, device, source } = await indexFile();
    await services.maintenance.clearIndex();
    const otherVolume = device.createVolume({ files: await buildImages(['other.jpg']) });

    const relocation = services.sources.relocateSource(source.id, device.grantAccess(otherVolume));

    await expect(relocation).rejects.toMatchObject({ code: 'DIFFERENT_DIRECTORY' });
  });

  test('still recognizes the drive of a source under another URI', async () => {
    const { services, device, source, volume } = await indexFile();
    await services.maintenance.clearIndex();
    device.remountVolume(volume);

    const { matchingSource } = await services.sources.inspectDirectory(device.grantAccess(volume));

    expect(matchingSource.id).toBe(source.id);
  });
});

test('Remove source leaves no name or tag in the database files', async () => {
  const { services, device, source, file, addSource } = await indexFile();
  await addSource({ name: 'Other', files: await buildImages(['b.jpg'], { firstSeed: 9 }) });
  await services.tags.addTag([file.rowId], 'Confidential');

  await services.maintenance.removeSource(source.id);

  expect(await readDatabaseText(device)).not.toMatch(/private\.jpg|confidential/i);
});

test.each(DELETIONS)('%s deletes the viewer copy of a RAW file', async (_, deleteIndex) => {
  const { services, addSource } = await launchServices();
  const { source } = await addSource({ files: { 'a.nef': await buildRaw('nef') } });
  const copyUri = await services.previews.getViewableUri((await getIndexedFiles(services))[0]);

  await deleteIndex(services, source);

  expect(await services.appStorage.hasEntry(copyUri)).toBe(false);
});

test.each(DELETIONS)('%s deletes the copies made for sharing', async (_, deleteIndex) => {
  const { services, source, file } = await indexFile();
  const [{ uri: copyUri }] = await services.sharing.stageFiles([file.rowId]);

  await deleteIndex(services, source);

  expect(await services.appStorage.hasEntry(copyUri)).toBe(false);
});

test.each(DELETIONS)('%s succeeds without the space to compact', async (_, deleteIndex) => {
  const { device, services, source } = await indexFile();
  const matches = (call) => call.methodName === 'compact';
  device.injectFault({ matches, effect: 'fail', code: 'NO_SPACE' });

  await deleteIndex(services, source);

  expect(await getIndexedFiles(services)).toEqual([]);
});

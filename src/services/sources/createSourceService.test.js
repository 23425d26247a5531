import { buildImages } from '@dev/testing/buildImage';
import { getIndexedFiles, getOpenedNames, listThumbnailNames } from '@dev/testing/indexInspection';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { listFiles } from '@dev/testing/temporaryDirectory';

const PATHS = ['2021/trip/a.jpg', '2021/trip/b.jpg', '2021 extra/c.jpg'];

async function indexDirectory(volumePath = '') {
  const app = await launchServices();
  const volume = app.device.createVolume({ files: await buildImages(PATHS), kind: 'external' });
  const source = await app.indexVolume(volume, volumePath);
  return { ...app, sources: app.services.sources, volume, source };
}

describe('adding', () => {
  test.each([
    ['2021/trip', 'INSIDE_SOURCE'],
    ['', 'CONTAINS_SOURCE'],
    ['2021', 'ALREADY_A_SOURCE'],
  ])('refuses "%s" beside the source "2021" with %s', async (volumePath, code) => {
    const { sources, device, volume } = await indexDirectory('2021');

    await expect(sources.addSource(device.grantAccess(volume, volumePath))).rejects.toMatchObject({
      code,
      details: { name: '2021' },
    });
  });

  test('accepts a sibling whose name starts with that of a source', async () => {
    const { indexVolume, volume } = await indexDirectory('2021');

    expect((await indexVolume(volume, '2021 extra')).indexedCount).toBe(1);
  });

  test('keeps the grant of a source whose directory is picked twice', async () => {
    const { sources, device, volume, source } = await indexDirectory();

    await Promise.allSettled([sources.addSource(device.grantAccess(volume))]);

    expect((await sources.checkSource(source.id)).status).toBe('ready');
  });

  test('ends the grant of a refused directory', async () => {
    const { sources, device, volume } = await indexDirectory();
    const accessToken = device.grantAccess(volume, '2021');

    await Promise.allSettled([sources.addSource(accessToken)]);

    await expect(device.ports.fileSystem.restoreAccess(accessToken)).rejects.toMatchObject({
      code: 'ACCESS_REVOKED',
    });
  });
});

describe('status', () => {
  test('is unavailable after a launch without the drive', async () => {
    const { device, volume } = await indexDirectory();
    volume.isConnected = false;

    const { services } = await launchServices(device);
    await services.indexing.waitUntilIdle();

    expect(services.sources.getSources()).toMatchObject([{ status: 'unavailable', fileCount: 3 }]);
  });

  test('is error after access is revoked', async () => {
    const { sources, device, volume, source } = await indexDirectory();
    device.revokeAccess(volume);

    expect(await sources.checkSource(source.id)).toMatchObject({
      status: 'error',
      errorCode: 'ACCESS_REVOKED',
    });
  });

  test('explains an error of a disconnected source as SOURCE_UNREACHABLE', async () => {
    const { sources, volume, source } = await indexDirectory();
    volume.isConnected = false;

    const error = await sources.classifyError(source.id, new Error('Decoding failed'));

    expect(error.code).toBe('SOURCE_UNREACHABLE');
  });

  test('leaves an error of a reachable source as it is', async () => {
    const { sources, source } = await indexDirectory();
    const error = new Error('Decoding failed');

    expect(await sources.classifyError(source.id, error)).toBe(error);
  });
});

describe('locating again', () => {
  async function remountTaggedSource() {
    const app = await indexDirectory();
    const [file] = await getIndexedFiles(app.services);
    await app.services.tags.addTag([file.rowId], 'Keep');
    await app.services.favorites.assignSlot(1, { targetType: 'file', ...file });
    app.device.remountVolume(app.volume);
    await app.sources.checkSource(app.source.id);
    return { ...app, file };
  }

  test('a drive under another URI keeps its source, tags and favorites', async () => {
    const { services, sources, device, volume, source, file } = await remountTaggedSource();

    await sources.relocateSource(source.id, device.grantAccess(volume));
    await services.indexing.waitUntilIdle();

    expect(sources.getSources()).toMatchObject([{ id: source.id, status: 'ready' }]);
    expect(await services.favorites.resolveFavorites()).toMatchObject([
      { coverFile: { rowId: file.rowId, tags: ['Keep'] } },
    ]);
  });

  test('its files open under their new URIs without having been read again', async () => {
    const { services, sources, device, volume, source } = await remountTaggedSource();
    const calls = device.recordCalls();

    await sources.relocateSource(source.id, device.grantAccess(volume));
    await services.indexing.waitUntilIdle();

    const [file] = await getIndexedFiles(services);
    expect(getOpenedNames(device, calls)).toEqual([]);
    expect(await services.fileSystem.hashFile(sources.getEntryUri(file))).toBe(file.hash);
  });

  test('refuses other pictures under the same names', async () => {
    const { sources, device, source } = await remountTaggedSource();
    const otherVolume = device.createVolume({ files: await buildImages(PATHS, { firstSeed: 50 }) });

    await expect(
      sources.relocateSource(source.id, device.grantAccess(otherVolume)),
    ).rejects.toMatchObject({ code: 'DIFFERENT_DIRECTORY' });
  });

  test('recognizes the drive when it is picked as a new directory', async () => {
    const { sources, device, volume, source } = await remountTaggedSource();

    const { matchingSource } = await sources.inspectDirectory(device.grantAccess(volume));

    expect(matchingSource.id).toBe(source.id);
  });

  test('adding the directory of a revoked source restores that source', async () => {
    const { sources, device, volume, source, indexVolume } = await indexDirectory();
    device.revokeAccess(volume);
    await sources.checkSource(source.id);

    expect(await indexVolume(volume)).toMatchObject({ id: source.id, status: 'ready' });
  });
});

describe('removing', () => {
  test('deletes the rows and thumbnails for good', async () => {
    const { services, device, source } = await indexDirectory();

    await services.maintenance.removeSource(source.id);

    const { services: restartedServices } = await launchServices(device);
    expect(restartedServices.sources.getSources()).toEqual([]);
    expect(await getIndexedFiles(restartedServices)).toEqual([]);
    expect(listThumbnailNames(restartedServices)).toEqual([]);
  });

  test('touches no file', async () => {
    const { services, volume, source } = await indexDirectory();

    await services.maintenance.removeSource(source.id);

    expect(listFiles(volume.directory)).toEqual([...PATHS].sort());
  });

  test('stops a running scan', async () => {
    const { services, device } = await launchServices();
    const volume = device.createVolume({ files: await buildImages(PATHS) });
    const { id } = await services.sources.addSource(device.grantAccess(volume));

    await services.maintenance.removeSource(id);
    await services.indexing.waitUntilIdle();

    expect(await getIndexedFiles(services)).toEqual([]);
  });
});

test('reports the bytes and the span of years of a source, ignoring undated files', async () => {
  const { services } = await launchServices();
  await insertFiles(services.database, 'source', [
    { path: 'a.jpg', sizeBytes: 1, takenAt: '1965-07' },
    { path: 'b.jpg', sizeBytes: 2, takenAt: '2021-03-05T18:22:41' },
    { path: 'c.jpg', sizeBytes: 4 },
  ]);

  const extent = await services.sources.getExtent('source');

  expect(extent).toEqual({ sizeBytes: 7, firstYear: '1965', lastYear: '2021' });
});

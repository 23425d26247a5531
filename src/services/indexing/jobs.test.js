import fs from 'node:fs';
import path from 'node:path';
import { buildImages } from '@dev/testing/buildImage';
import { createTestDevice } from '@dev/testing/createTestDevice';
import {
  buildFileNames,
  getIndexedFiles,
  getIndexedPaths,
  getOpenedNames,
  matchMethod,
  relaunchUntilIdle,
  waitForSources,
} from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';

/** Adds a source and resolves when `fault` has been applied to its indexing. */
async function indexUntilFault(fileCount, fault) {
  const app = await launchServices();
  const volume = app.device.createVolume({ files: await buildImages(buildFileNames(fileCount)) });
  const firstFault = app.device.injectFault(fault);
  const { id } = await app.services.sources.addSource(app.device.grantAccess(volume));
  await firstFault;
  return { ...app, volume, sourceId: id };
}

const HANGING_HASH = { matches: matchMethod('hashFile'), effect: 'hang' };

describe('after a kill', () => {
  test.each(['listDirectory', 'readRange', 'resizeImage', 'hashFile'])(
    'during %s, indexing resumes',
    async (methodName) => {
      const { device } = await indexUntilFault(5, {
        matches: matchMethod(methodName),
        effect: 'killAfter',
      });

      const services = await relaunchUntilIdle(device);

      expect(services.sources.getSources()).toMatchObject([{ status: 'ready', indexedCount: 5 }]);
    },
  );

  test('finished steps are not repeated', async () => {
    const { device } = await indexUntilFault(5, { ...HANGING_HASH, effect: 'killBefore' });
    const calls = device.recordCalls();

    await relaunchUntilIdle(device);

    expect(getOpenedNames(device, calls, ['readRange', 'resizeImage'])).toEqual([]);
  });
});

test('indexing keeps the screen awake', async () => {
  const { device } = await indexUntilFault(1, HANGING_HASH);

  expect(device.state.keepAwakeTags.size).toBe(1);
});

describe('pausing', () => {
  test('lasts through a restart', async () => {
    const { services, device, sourceId } = await indexUntilFault(2, HANGING_HASH);

    await services.indexing.pauseSource(sourceId);
    const restartedServices = await relaunchUntilIdle(device);

    expect(restartedServices.sources.getSources()).toMatchObject([
      { status: 'idle', indexedCount: 0 },
    ]);
  });

  test('ends with the next scan', async () => {
    const { services, sourceId } = await indexUntilFault(2, HANGING_HASH);
    await services.indexing.pauseSource(sourceId);

    await services.indexing.scanSource(sourceId);

    expect(services.sources.getSources()).toMatchObject([{ status: 'ready', indexedCount: 2 }]);
  });

  test('lets the screen sleep again', async () => {
    const { services, device, sourceId } = await indexUntilFault(1, HANGING_HASH);

    await services.indexing.pauseSource(sourceId);
    await services.indexing.waitUntilIdle();

    expect(device.state.keepAwakeTags.size).toBe(0);
  });
});

describe('an exclusive task', () => {
  test('is granted while a read hangs, and indexing finishes afterwards', async () => {
    const { services, sourceId } = await indexUntilFault(2, HANGING_HASH);

    const result = await services.sources.runExclusive([sourceId], async () => 'done');
    await services.indexing.waitUntilIdle();

    expect(result).toBe('done');
    expect(services.sources.getSource(sourceId).indexedCount).toBe(2);
  });

  test('is not undone by a listing that was read before it', async () => {
    const { services, device, addSource } = await launchServices();
    const { source, volume } = await addSource({ files: await buildImages(['a.jpg', 'b.jpg']) });
    const result = await device.ports.fileSystem.listDirectory(source.uri);
    const matches = matchMethod('listDirectory');
    const staleListing = device.injectFault({ matches, effect: 'return', result });
    const scan = services.indexing.scanSource(source.id);
    await staleListing;

    await services.sources.runExclusive([source.id], () => {
      fs.rmSync(path.join(volume.directory, 'b.jpg'));
      return services.database.executeBatch([[`DELETE FROM files WHERE name = 'b.jpg'`, []]]);
    });
    await scan;

    expect(await getIndexedPaths(services)).toEqual(['a.jpg']);
  });

  test('can hash files of its own source', async () => {
    const { services, sourceId } = await indexUntilFault(1, HANGING_HASH);
    const [{ rowId }] = await getIndexedFiles(services);

    const [file] = await services.sources.runExclusive([sourceId], async () => {
      await services.indexing.hashFiles([rowId]);
      return getIndexedFiles(services);
    });

    expect(file.hash).toMatch(/^[0-9a-f]{64}$/);
  });
});

test('files on screen get their thumbnails before the others are read', async () => {
  const { services, device } = await launchServices();
  const volume = device.createVolume({ files: await buildImages(buildFileNames(20)) });
  const calls = device.recordCalls();
  services.indexing.prioritizeFiles([17]);

  await services.sources.addSource(device.grantAccess(volume));
  await services.indexing.waitUntilIdle();

  const [visibleFile] = await services.files.getFiles([17]);
  const callsBeforeFirstThumbnail = calls.slice(0, calls.findIndex(matchMethod('moveFile')));
  expect(getOpenedNames(device, callsBeforeFirstThumbnail)).toEqual([visibleFile.name]);
});

test.each(['local', 'network'])('a %s photo is hashed with its thumbnail', async (kind) => {
  const { device, addSource } = await launchServices();
  const files = await buildImages(buildFileNames(10));
  const calls = device.recordCalls();

  await addSource({ kind, files });

  const firstHashIndex = calls.findIndex(matchMethod('hashFile'));
  expect(firstHashIndex).toBeLessThan(calls.findLastIndex(matchMethod('resizeImage')));
});

test('reads at most three files of a source at once', async () => {
  const { services, device } = await launchServices();
  const volume = device.createVolume({ files: await buildImages(buildFileNames(10)) });
  const matches = matchMethod('readRange');
  device.injectFault({ matches, effect: 'hang', repeatCount: 2 });
  const thirdRead = device.injectFault({ matches, effect: 'hang', skipCount: 2 });
  const calls = device.recordCalls();

  await services.sources.addSource(device.grantAccess(volume));
  await thirdRead;

  expect(getOpenedNames(device, calls)).toHaveLength(3);
});

test('reports the current step and how many files are past it', async () => {
  const { services, sourceId } = await indexUntilFault(2, HANGING_HASH);

  await waitForSources(services, () => services.sources.getSource(sourceId).progress !== null);

  expect(services.sources.getSource(sourceId).progress).toMatchObject({
    stepName: 'hash',
    completedCount: 0,
  });
});

describe('without the location permission', () => {
  async function indexRedacted() {
    const device = createTestDevice();
    device.state.mediaLocationStatus = 'denied';
    const app = await launchServices(device);
    await app.addSource({ files: await buildImages(['a.jpg']) });
    return app;
  }

  test('files are marked as redacted', async () => {
    const { services } = await indexRedacted();

    expect(await getIndexedFiles(services)).toMatchObject([{ isLocationRedacted: true }]);
  });

  test('granting it redoes metadata and hashes but not thumbnails', async () => {
    const { services, device } = await indexRedacted();
    const calls = device.recordCalls();

    await services.sources.requestLocationAccess();
    await services.indexing.waitUntilIdle();

    expect(await getIndexedFiles(services)).toMatchObject([{ isLocationRedacted: false }]);
    expect(getOpenedNames(device, calls, ['readRange'])).toEqual(['a.jpg']);
    expect(getOpenedNames(device, calls, ['hashFile'])).toEqual(['a.jpg']);
    expect(getOpenedNames(device, calls, ['resizeImage'])).toEqual([]);
  });

  test('a grant in the system settings is noticed at the next launch', async () => {
    const { device } = await indexRedacted();
    device.state.mediaLocationStatus = 'granted';

    const services = await relaunchUntilIdle(device);

    expect(await getIndexedFiles(services)).toMatchObject([{ isLocationRedacted: false }]);
  });

  test('asking opens the system settings once Android no longer prompts', async () => {
    const { services, device } = await indexRedacted();
    device.state.mediaLocationStatus = 'blocked';

    await services.sources.requestLocationAccess();

    expect(device.state.settingsOpenCount).toBe(1);
  });
});

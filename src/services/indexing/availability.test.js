import fs from 'node:fs';
import path from 'node:path';
import { buildImages } from '@dev/testing/buildImage';
import { addCleanup } from '@dev/testing/cleanup';
import {
  buildFileNames,
  getIndexedFiles,
  getIndexedPaths,
  getOpenedNames,
  listThumbnailNames,
  matchMethod,
  relaunchUntilIdle,
} from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { CALL_TIMEOUT_MS } from '@/core/timeouts';
import { ACCESS_TIMEOUT_MS } from '../sources/createSourceAccess';

const FIRST_MTIME_SEC = Date.UTC(2024, 0, 1) / 1000;

function installFakeTimers() {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
  addCleanup(() => jest.useRealTimers());
}

async function indexTaggedSource(fileCount) {
  const app = await launchServices();
  const { services } = app;
  const files = await buildImages(buildFileNames(fileCount, { hasDirectories: true }));
  const volume = app.device.createVolume({ files, kind: 'network' });
  // Each scan reads the headers of tagged files that share both size and mtime.
  Object.keys(files).forEach((name, index) => {
    const mtimeSec = FIRST_MTIME_SEC + index * 10;
    fs.utimesSync(path.join(volume.directory, name), mtimeSec, mtimeSec);
  });
  const source = await app.indexVolume(volume);
  const rowIds = (await getIndexedFiles(services)).map((file) => file.rowId);
  await services.tags.addTag(rowIds, 'Keep');
  return {
    ...app,
    source,
    volume,
    getSource: () => services.sources.getSource(source.id),
    rescan: () => services.indexing.scanSource(source.id),
  };
}

describe.each([
  ['returns nothing', { effect: 'return', result: [] }],
  ['returns nothing after 10 directories', { effect: 'return', result: [], skipCount: 10 }],
  ['fails after 10 directories', { effect: 'fail', skipCount: 10 }],
  ['hangs', { effect: 'hang' }],
])('when the listing of 50 tagged files %s', (_, fault) => {
  async function scanWithFault(app) {
    installFakeTimers();
    const matches = matchMethod('listDirectory');
    const firstFault = app.device.injectFault({ ...fault, matches, repeatCount: Infinity });
    const scan = app.rescan();
    await firstFault;
    if (fault.effect === 'hang') {
      jest.advanceTimersByTime(CALL_TIMEOUT_MS);
    }
    await scan;
  }

  test('the source is unavailable and no row, tag or thumbnail is lost', async () => {
    const app = await indexTaggedSource(50);
    const filesBefore = await getIndexedFiles(app.services);

    await scanWithFault(app);

    expect(app.getSource().status).toBe('unavailable');
    expect(await getIndexedFiles(app.services)).toEqual(filesBefore);
    expect(listThumbnailNames(app.services)).toHaveLength(50);
  });

  test('nothing is read again when it returns', async () => {
    const app = await indexTaggedSource(12);
    await scanWithFault(app);
    app.device.clearFaults();
    const calls = app.device.recordCalls();

    await app.services.sources.checkSource(app.source.id);
    await app.services.indexing.waitUntilIdle();

    expect(app.getSource().status).toBe('ready');
    expect(getOpenedNames(app.device, calls)).toEqual([]);
  });
});

describe('a directory that is really empty', () => {
  async function indexThenEmpty() {
    const app = await indexTaggedSource(1);
    fs.rmSync(path.join(app.volume.directory, 'roll0'), { recursive: true });
    await app.rescan();
    return app;
  }

  test('stays unavailable after a restart', async () => {
    const { device } = await indexThenEmpty();

    const { services } = await launchServices(device);
    await services.indexing.waitUntilIdle();

    expect(services.sources.getSources()).toMatchObject([
      { status: 'unavailable', errorCode: 'EMPTY_LISTING', fileCount: 1 },
    ]);
  });

  test('refuses operations', async () => {
    const { services, source } = await indexThenEmpty();

    await expect(services.sources.requireReachable(source.id)).rejects.toMatchObject({
      code: 'SOURCE_UNREACHABLE',
    });
  });

  test('loses its rows once the user confirms it', async () => {
    const { services, source, getSource } = await indexThenEmpty();

    await services.indexing.confirmEmptySource(source.id);

    expect(getSource()).toMatchObject({ status: 'ready', fileCount: 0 });
  });
});

describe('one unreadable subdirectory', () => {
  async function scanUnreadableDirectory() {
    const app = await indexTaggedSource(2);
    const { device } = app;
    device.injectFault({
      matches: ({ methodName, parameters }) =>
        methodName === 'listDirectory' && device.resolveHostPath(parameters[0]).endsWith('roll1'),
      effect: 'fail',
    });
    await app.rescan();
    return app;
  }

  test('is reported and keeps its rows', async () => {
    const { services, getSource } = await scanUnreadableDirectory();

    expect(getSource()).toMatchObject({ status: 'ready', unreadablePaths: ['roll1'] });
    expect(await getIndexedPaths(services)).toHaveLength(2);
  });

  test('is still reported after a restart', async () => {
    const { device } = await scanUnreadableDirectory();

    const services = await relaunchUntilIdle(device);

    expect(services.sources.getSources()).toMatchObject([{ unreadablePaths: ['roll1'] }]);
  });

  test('is no longer reported once a scan has listed it', async () => {
    const { getSource, rescan } = await scanUnreadableDirectory();

    await rescan();

    expect(getSource().unreadablePaths).toEqual([]);
  });
});

describe('a drive that is disconnected while its files are read', () => {
  async function disconnectWhileIndexing() {
    const app = await launchServices();
    const volume = app.device.createVolume({ files: await buildImages(buildFileNames(10)) });
    app.device
      .injectFault({ matches: matchMethod('resizeImage'), effect: 'fail', skipCount: 3 })
      .then(() => Object.assign(volume, { isConnected: false }));
    return { ...app, volume, source: await app.indexVolume(volume) };
  }

  test('fails no file', async () => {
    const { source } = await disconnectWhileIndexing();

    expect(source).toMatchObject({ status: 'unavailable', fileCount: 10, failedCount: 0 });
  });

  test('is finished when it returns', async () => {
    const { services, volume } = await disconnectWhileIndexing();
    volume.isConnected = true;

    await services.indexing.handleForeground();
    await services.indexing.waitUntilIdle();

    expect(services.sources.getSources()).toMatchObject([{ status: 'ready', indexedCount: 10 }]);
  });
});

test('a reachability check that hangs makes the source unavailable', async () => {
  const { services, device, source } = await indexTaggedSource(1);
  installFakeTimers();
  device.injectFault({ matches: matchMethod('restoreAccess'), effect: 'hang' });

  const check = services.sources.checkSource(source.id);
  jest.advanceTimersByTime(ACCESS_TIMEOUT_MS);

  expect((await check).status).toBe('unavailable');
});

test('a read that hangs fails its file with a timeout', async () => {
  const { services, device, addSource } = await launchServices();
  const files = await buildImages(['a.jpg']);
  installFakeTimers();
  device
    .injectFault({ matches: matchMethod('hashFile'), effect: 'hang' })
    .then(() => jest.advanceTimersByTime(2 * CALL_TIMEOUT_MS));

  await addSource({ files });

  expect(await getIndexedFiles(services)).toMatchObject([{ errorCode: 'TIMEOUT' }]);
});

describe('on return to the foreground', () => {
  test.each([
    ['local', 4, false],
    ['local', 6, true],
    ['network', 59, false],
    ['external', 61, true],
  ])('a %s source scanned %d minutes ago: rescan %s', async (kind, minuteCount, isExpected) => {
    const { services, device, addSource } = await launchServices();
    await addSource({ files: await buildImages(['a.jpg']), kind });
    installFakeTimers();
    jest.setSystemTime(Date.now() + minuteCount * 60_000);
    const calls = device.recordCalls();

    await services.indexing.handleForeground();
    await services.indexing.waitUntilIdle();

    expect(calls.some(matchMethod('listDirectory'))).toBe(isExpected);
  });
});

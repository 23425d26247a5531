import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getTransferTimeout } from '@/core/timeouts';
import { HEADER_BYTES } from '@/formats/limits';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { addCleanup } from '@dev/testing/cleanup';
import { countSourceReads } from '@dev/testing/countSourceReads';
import { buildJpeg, buildJpegSegment } from '@dev/testing/formats/buildImageFiles';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import {
  buildFileNames,
  getIndexedFiles,
  getOpenedNames,
  listThumbnailNames,
  matchMethod,
  relaunchUntilIdle,
} from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { listFiles } from '@dev/testing/temporaryDirectory';
import { MIN_LARGE_FILE_BYTES } from './createDecodeGuard';
import { MIN_FREE_BYTES } from './indexSpace';

const PHOTO_BYTES = 2_000_000;
const END_MARKER = Buffer.of(0xff, 0xd9);

const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

function padJpeg(jpeg, sizeBytes) {
  return Buffer.concat([Buffer.concat([jpeg], sizeBytes - END_MARKER.length), END_MARKER]);
}

async function launchWithShare(files) {
  const { device, services, indexVolume } = await launchServices();
  const volume = device.createVolume({ files, kind: 'network' });
  return {
    device,
    services,
    volume,
    calls: device.recordCalls(),
    indexShare: () => indexVolume(volume),
    listCacheFiles: () => listFiles(fileURLToPath(services.appStorage.cacheDirectoryUri)),
  };
}

/** Runs `changeSource` between the metadata step and the first copy. */
function runBeforeCopy(device, changeSource) {
  let startCopy;
  const result = new Promise((resolve) => (startCopy = resolve));
  device
    .injectFault({ matches: matchMethod('importFile'), effect: 'delay', result })
    .then(changeSource)
    .then(startCopy);
}

describe('a photo on a share', () => {
  test('is transferred once', async () => {
    const app = await launchWithShare({ 'a.jpg': padJpeg(await buildImage(), PHOTO_BYTES) });

    await app.indexShare();

    const { byteCount } = countSourceReads(app.device, app.calls)['a.jpg'];
    expect(byteCount).toBeLessThan(1.1 * PHOTO_BYTES);
  });

  test('is opened three times, also when its metadata exceeds 64 KiB', async () => {
    const segments = Array(2).fill(buildJpegSegment(0xe5, Buffer.alloc(40_000)));
    const app = await launchWithShare({
      'a.jpg': padJpeg(await buildJpeg({ segments }), PHOTO_BYTES),
    });

    await app.indexShare();

    expect(countSourceReads(app.device, app.calls)['a.jpg'].openCount).toBe(3);
  });

  test('has the hash of its bytes and the header hash of its first 64 KiB', async () => {
    const bytes = padJpeg(await buildImage(), PHOTO_BYTES);
    const { services, indexShare } = await launchWithShare({ 'a.jpg': bytes });

    await indexShare();

    const sql = 'SELECT lower(hex(hash)) AS hash, lower(hex(header_hash)) AS headerHash FROM files';
    expect(await services.database.query(sql)).toEqual([
      { hash: computeSha256(bytes), headerHash: computeSha256(bytes.subarray(0, HEADER_BYTES)) },
    ]);
  });

  test('leaves no copy in the cache', async () => {
    const { indexShare, listCacheFiles } = await launchWithShare(await buildImages(['a.jpg']));

    await indexShare();

    expect(listCacheFiles()).toEqual([]);
  });

  test.each(['resizeImage', 'hashFile'])(
    'leaves no copy or thumbnail when %s fails',
    async (methodName) => {
      const app = await launchWithShare(await buildImages(['a.jpg']));
      app.device.injectFault({ matches: matchMethod(methodName), effect: 'fail' });

      const source = await app.indexShare();

      expect(source.failedCount).toBe(1);
      expect([...app.listCacheFiles(), ...listThumbnailNames(app.services)]).toEqual([]);
    },
  );

  test('leaves no copy after a kill and a restart without the share', async () => {
    const app = await launchWithShare(await buildImages(['a.jpg']));
    const kill = app.device.injectFault({
      matches: matchMethod('importFile'),
      effect: 'killAfter',
    });
    await app.services.sources.addSource(app.device.grantAccess(app.volume));
    await kill;
    expect(app.listCacheFiles()).toHaveLength(1);
    app.volume.isConnected = false;

    await relaunchUntilIdle(app.device);

    expect(app.listCacheFiles()).toEqual([]);
  });

  test('leaves no copy when the copy ends after its timeout', async () => {
    const bytes = await buildImage();
    const { device, indexShare, listCacheFiles } = await launchWithShare({ 'a.jpg': bytes });
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
    addCleanup(() => jest.useRealTimers());
    let startCopy;
    const result = new Promise((resolve) => (startCopy = resolve));
    device
      .injectFault({ matches: matchMethod('importFile'), effect: 'delay', result })
      .then(() => jest.advanceTimersByTime(2 * getTransferTimeout(bytes.length)));
    expect((await indexShare()).failedCount).toBe(1);
    const deletion = device.injectFault({
      matches: matchMethod('deleteEntry'),
      effect: 'failAfter',
    });

    startCopy();
    await deletion;

    expect(listCacheFiles()).toEqual([]);
  });

  test('is read from the share when its copy fails', async () => {
    const { device, indexShare } = await launchWithShare(await buildImages(['a.jpg']));
    device.injectFault({ matches: matchMethod('importFile'), effect: 'fail' });

    expect(await indexShare()).toMatchObject({ status: 'ready', indexedCount: 1 });
  });

  test('is not hashed from a copy that ended early', async () => {
    const bytes = await buildImage();
    const { device, services, indexShare } = await launchWithShare({ 'a.jpg': bytes });
    const { importFile } = device.ports.appStorage;
    jest.spyOn(services.appStorage, 'importFile').mockImplementation(async (uri, copyUri) => {
      await importFile(uri, copyUri);
      fs.truncateSync(fileURLToPath(copyUri), bytes.length - 100);
    });

    await indexShare();

    expect(await getIndexedFiles(services)).toMatchObject([{ hash: computeSha256(bytes) }]);
  });

  test('that is replaced before its copy is right after the next scan', async () => {
    const newBytes = await buildImage({ seed: 2, width: 200 });
    const { device, services, volume, indexShare } = await launchWithShare(
      await buildImages(['a.jpg']),
    );
    runBeforeCopy(device, () => fs.writeFileSync(path.join(volume.directory, 'a.jpg'), newBytes));
    const source = await indexShare();

    await services.indexing.scanSource(source.id);

    expect(await getIndexedFiles(services)).toMatchObject([
      { width: 200, hash: computeSha256(newBytes) },
    ]);
  });

  test('is not copied when the copy would take the last free space', async () => {
    const bytes = padJpeg(await buildImage(), MIN_LARGE_FILE_BYTES);
    const { device, calls, indexShare } = await launchWithShare({ 'scan.jpg': bytes });
    device.state.freeBytes = MIN_FREE_BYTES + bytes.length - 1;

    const source = await indexShare();

    expect(source.indexedCount).toBe(1);
    expect(getOpenedNames(device, calls, ['importFile'])).toEqual([]);
  });
});

test('a share that is lost during the copies fails no file', async () => {
  const { device, volume, indexShare } = await launchWithShare(
    await buildImages(buildFileNames(5)),
  );
  runBeforeCopy(device, () => Object.assign(volume, { isConnected: false }));

  expect(await indexShare()).toMatchObject({ status: 'unavailable', failedCount: 0 });
});

test('a phone that fills during the copies fails no file', async () => {
  const { device, indexShare } = await launchWithShare(await buildImages(buildFileNames(5)));
  runBeforeCopy(device, () => Object.assign(device.state, { freeBytes: 0 }));

  expect(await indexShare()).toMatchObject({ errorCode: 'NO_SPACE', failedCount: 0 });
});

test('a RAW file on a share is not transferred whole before every file has a thumbnail', async () => {
  const { device, calls, indexShare } = await launchWithShare({
    'a.nef': await buildRaw('nef'),
    ...(await buildImages(buildFileNames(10))),
  });

  await indexShare();

  const lastThumbnailIndex = calls.findLastIndex(matchMethod('moveFile'));
  const earlierCalls = calls.slice(0, lastThumbnailIndex);
  expect(getOpenedNames(device, earlierCalls, ['importFile', 'hashFile'])).not.toContain('a.nef');
});

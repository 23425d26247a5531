import fs from 'node:fs';
import { buildCamcorderClip, buildTakeoutSidecar } from '@dev/testing/archiveFiles';
import { buildImage } from '@dev/testing/buildImage';
import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import {
  buildFileNames,
  getIndexedFiles,
  getOpenedNames,
  matchMethod,
  relaunchUntilIdle,
  waitForSources,
} from '@dev/testing/indexInspection';
import { indexSource } from '@dev/testing/indexSource';
import { launchServices } from '@dev/testing/launchServices';
import { downgradeIndex } from '@dev/testing/releasedIndex';
import { writeFiles } from '@dev/testing/temporaryDirectory';

const EMBED_ALL_FILES = [
  `INSERT INTO embeddings SELECT row_id, 'fake', zeroblob(2048) FROM files`,
  `UPDATE files SET index_state = 'embedded'`,
];

async function indexWithRelease(paths, extraFiles, statements) {
  const app = await indexSource(paths, extraFiles);
  await downgradeIndex(app.device, statements);
  return app;
}

async function upgradeAndGetFiles(device) {
  return getIndexedFiles(await relaunchUntilIdle(device));
}

test('a released row gains the new fields', async () => {
  const jpeg = await buildJpeg({ xmp: buildXmp({ attributes: 'xmp:Rating="4"' }) });
  const { device } = await indexWithRelease([], { 'a.jpg': jpeg });

  expect(await upgradeAndGetFiles(device)).toMatchObject([{ rating: 4, hasCurrentMetadata: true }]);
});

test('no file is decoded or hashed again', async () => {
  const { device } = await indexWithRelease(['a.jpg', 'trip/b.jpg']);
  const calls = device.recordCalls();

  await relaunchUntilIdle(device);

  expect(getOpenedNames(device, calls, ['resizeImage', 'hashFile'])).toEqual([]);
});

test('no file is opened by the launch after the upgrade', async () => {
  const { device } = await indexWithRelease(['a.jpg']);
  await relaunchUntilIdle(device);
  const calls = device.recordCalls();

  await relaunchUntilIdle(device);

  expect(getOpenedNames(device, calls)).toEqual([]);
});

test('a file keeps its embedding', async () => {
  const { device, services } = await indexSource(['a.jpg']);
  const modelName = services.embeddings.getModelName();
  await downgradeIndex(device, [
    ...EMBED_ALL_FILES,
    `UPDATE embeddings SET model_name = '${modelName}'`,
  ]);

  expect(await upgradeAndGetFiles(device)).toMatchObject([{ indexState: 'embedded' }]);
});

test('file kinds and sidecars that the release did not list are found', async () => {
  const { device, volume } = await indexWithRelease(['a.jpg']);
  writeFiles(volume.directory, {
    'a.jpg.json': buildTakeoutSidecar({ description: 'Lake' }),
    'clip.mts': buildCamcorderClip(),
  });

  expect(await upgradeAndGetFiles(device)).toMatchObject([
    { name: 'a.jpg', descriptions: ['Lake'] },
    { name: 'clip.mts', indexState: 'hashed' },
  ]);
});

test('a file that the released reader refused twice is read again', async () => {
  const { device } = await indexWithRelease(['a.jpg'], {}, [
    `UPDATE files SET index_state = 'failed', error_code = 'CORRUPT_FILE', attempt_count = 2,
       thumbnail_name = NULL, hash = NULL`,
  ]);

  expect(await upgradeAndGetFiles(device)).toMatchObject([{ indexState: 'hashed' }]);
});

test.each([
  ['a.raf', () => buildRaw('raf')],
  ['a.jpg', () => buildImage({ width: 400, height: 400 })],
])('a truncated %s that the release held as healthy is incomplete', async (name, buildFile) => {
  const bytes = await buildFile();
  const { device, toHostPath } = await indexSource([], { [name]: bytes });
  const sizeBytes = Math.floor(bytes.length * 0.7);
  fs.truncateSync(toHostPath(name), sizeBytes);
  fs.utimesSync(toHostPath(name), 1000, 1000);
  await downgradeIndex(device, [`UPDATE files SET size_bytes = ${sizeBytes}, mtime = 1000000`]);

  expect(await upgradeAndGetFiles(device)).toMatchObject([
    { indexState: 'failed', errorCode: 'INCOMPLETE_FILE', thumbnailName: expect.any(String) },
  ]);
});

test('a file that the release had not finished is read with the new reader', async () => {
  const { device } = await indexWithRelease([], { 'IMG_20190509_154733.jpg': await buildImage() }, [
    `UPDATE files SET index_state = 'metadata', thumbnail_name = NULL, taken_at = NULL`,
  ]);

  expect(await upgradeAndGetFiles(device)).toMatchObject([
    { indexState: 'hashed', takenAt: '2019-05-09T15:47:33' },
  ]);
});

describe('while the upgrade runs', () => {
  async function launchUntilFirstRead() {
    const { device } = await indexWithRelease(buildFileNames(3));
    const matches = matchMethod('readRange');
    const firstRead = device.injectFault({ matches, effect: 'hang', repeatCount: Infinity });
    const { services } = await launchServices(device);
    await firstRead;
    return { device, services, getSource: () => services.sources.getSources()[0] };
  }

  test('files stay indexed, and their new fields count as unknown', async () => {
    const { services } = await launchUntilFirstRead();

    const files = await getIndexedFiles(services);

    expect(files).toMatchObject(Array(3).fill({ indexState: 'hashed', hasCurrentMetadata: false }));
  });

  test('the source reports the upgrade step', async () => {
    const { services, getSource } = await launchUntilFirstRead();

    await waitForSources(services, () => getSource().progress !== null);

    expect(getSource().progress).toMatchObject({ stepName: 'upgrade', completedCount: 0 });
  });

  test('a kill postpones it to the next launch', async () => {
    const { device } = await launchUntilFirstRead();
    device.clearFaults();

    const files = await upgradeAndGetFiles(device);

    expect(files).toMatchObject(Array(3).fill({ hasCurrentMetadata: true }));
  });
});

test('an unplugged source is upgraded when it returns', async () => {
  const { device, volume } = await indexWithRelease(['a.jpg']);
  volume.isConnected = false;
  const services = await relaunchUntilIdle(device);
  volume.isConnected = true;

  await services.indexing.handleForeground();
  await services.indexing.waitUntilIdle();

  expect(await getIndexedFiles(services)).toMatchObject([{ hasCurrentMetadata: true }]);
});

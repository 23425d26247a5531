import { buildImages } from '@dev/testing/buildImage';
import { buildFileNames, matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { estimateIndexBytes, MIN_FREE_BYTES } from './indexSpace';

const FILE_COUNT = 20;

/** Fills the phone during the third resize, which reports that as a decoding failure. */
async function indexUntilPhoneIsFull(freeBytes) {
  const app = await launchServices();
  const { device } = app;
  device
    .injectFault({
      matches: matchMethod('resizeImage'),
      effect: 'fail',
      code: 'DECODE_FAILED',
      skipCount: 2,
    })
    .then(() => Object.assign(device.state, { freeBytes }));
  const { source } = await app.addSource({ files: await buildImages(buildFileNames(FILE_COUNT)) });
  return { ...app, source };
}

describe.each([0, MIN_FREE_BYTES - 1])('with %d bytes free', (freeBytes) => {
  test('indexing stops with the space error and fails no file', async () => {
    const { source } = await indexUntilPhoneIsFull(freeBytes);

    expect(source).toMatchObject({ status: 'error', errorCode: 'NO_SPACE', failedCount: 0 });
  });

  test('no file uses a retry', async () => {
    const { services, source } = await indexUntilPhoneIsFull(freeBytes);

    await services.indexing.scanSource(source.id);

    expect(await services.database.query('SELECT 1 FROM files WHERE attempt_count > 0')).toEqual(
      [],
    );
  });
});

test('indexing finishes when the user returns from making room', async () => {
  const { services, device } = await indexUntilPhoneIsFull(0);
  device.state.freeBytes = 2 * MIN_FREE_BYTES;

  await services.indexing.handleForeground();
  await services.indexing.waitUntilIdle();

  expect(services.sources.getSources()).toMatchObject([
    { status: 'ready', indexedCount: FILE_COUNT },
  ]);
});

test('a source that is added below the floor stores no row', async () => {
  const { device, addSource } = await launchServices();
  device.state.freeBytes = MIN_FREE_BYTES - 1;

  const { source } = await addSource({ files: await buildImages(['a.jpg']) });

  expect(source).toMatchObject({ errorCode: 'NO_SPACE', fileCount: 0 });
});

test('an unchanged source is scanned on a full phone', async () => {
  const { services, device, addSource } = await launchServices();
  const { source } = await addSource({ files: await buildImages(['a.jpg']) });
  device.state.freeBytes = 0;

  await services.indexing.scanSource(source.id);

  expect(services.sources.getSource(source.id).status).toBe('ready');
});

test.each([
  [100_000, 2_600_000_000],
  [500, null],
])('the expected index size of %d files is %s', (fileCount, expectedBytes) => {
  expect(estimateIndexBytes({ fileCount })).toBe(expectedBytes);
});

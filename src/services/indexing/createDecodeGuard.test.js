import { buildImage, buildImages } from '@dev/testing/buildImage';
import { createTestDevice } from '@dev/testing/createTestDevice';
import {
  buildFileNames,
  getIndexedFiles,
  getOpenedNames,
  relaunchUntilIdle,
  waitForSources,
} from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { MIN_LARGE_FILE_BYTES } from './createDecodeGuard';

const buildLargeImage = async () =>
  Buffer.concat([await buildImage(), Buffer.alloc(MIN_LARGE_FILE_BYTES)]);

function matchDecode(device, name) {
  return ({ methodName, parameters }) =>
    methodName === 'resizeImage' && device.resolveHostPath(parameters[0].uri).endsWith(name);
}

/** Launches once for each of `effects`, which is what the decode of `name` does in that launch. */
async function interruptDecodes({ files, name, effects, afterFault }) {
  const device = createTestDevice();
  const volume = device.createVolume({ files });
  for (const [launchIndex, effect] of effects.entries()) {
    const fault = device.injectFault({ matches: matchDecode(device, name), effect });
    const { services } = await launchServices(device);
    if (launchIndex === 0) {
      await services.sources.addSource(device.grantAccess(volume));
    }
    await fault;
    await afterFault?.(services);
    device.clearFaults();
  }
  return device;
}

async function getFailures(services) {
  const files = await getIndexedFiles(services);
  return files.filter((file) => file.errorCode !== null).map((file) => [file.name, file.errorCode]);
}

describe.each([
  ['large', buildLargeImage, 2],
  ['small', buildImage, 3],
])('a %s file whose decoding kills the process', (_, buildFile, killCount) => {
  async function killRepeatedly() {
    const files = { ...(await buildImages(buildFileNames(4))), 'scan.jpg': await buildFile() };
    const effects = Array(killCount).fill('killBefore');
    return interruptDecodes({ files, name: 'scan.jpg', effects });
  }

  test(`is the only one to fail, after ${killCount} kills`, async () => {
    const device = await killRepeatedly();

    const services = await relaunchUntilIdle(device);

    expect(await getFailures(services)).toEqual([['scan.jpg', 'DECODER_CRASHED']]);
    expect(services.sources.getSources()).toMatchObject([{ status: 'ready', indexedCount: 4 }]);
  });

  test('is not opened by a later scan', async () => {
    const device = await killRepeatedly();
    const services = await relaunchUntilIdle(device);
    const calls = device.recordCalls();

    await services.indexing.scanSource(services.sources.getSources()[0].id);

    expect(getOpenedNames(device, calls)).toEqual([]);
  });

  test('is read again when the user asks', async () => {
    const services = await relaunchUntilIdle(await killRepeatedly());

    await services.indexing.retryFailedFiles(services.sources.getSources()[0].id);

    expect(await getFailures(services)).toEqual([]);
  });
});

test('one kill during the decoding of a large file fails nothing', async () => {
  const files = { 'scan.jpg': await buildLargeImage() };
  const device = await interruptDecodes({ files, name: 'scan.jpg', effects: ['killBefore'] });

  const services = await relaunchUntilIdle(device);

  expect(services.sources.getSources()).toMatchObject([{ indexedCount: 1 }]);
});

test('kills after the user has left the app fail nothing', async () => {
  const device = await interruptDecodes({
    files: { 'scan.jpg': await buildLargeImage() },
    name: 'scan.jpg',
    effects: ['hang', 'hang', 'hang'],
    afterFault: (services) => services.indexing.handleBackground(),
  });

  const services = await relaunchUntilIdle(device);

  expect(services.sources.getSources()).toMatchObject([{ indexedCount: 1 }]);
});

test('a large file waits for the decoding of another, and a small one does not', async () => {
  const { services, device } = await launchServices();
  const largeImage = await buildLargeImage();
  const files = { 'a-scan.jpg': largeImage, 'b-scan.jpg': largeImage };
  const volume = device.createVolume({ files });
  const firstDecode = device.injectFault({
    matches: matchDecode(device, 'scan.jpg'),
    effect: 'hang',
  });
  const calls = device.recordCalls();
  await services.sources.addSource(device.grantAccess(volume));
  await firstDecode;

  const otherVolume = device.createVolume({ name: 'Other', files: await buildImages(['c.jpg']) });
  const { id } = await services.sources.addSource(device.grantAccess(otherVolume));
  await waitForSources(services, () => services.sources.getSource(id).status === 'ready');

  expect(getOpenedNames(device, calls, ['resizeImage'])).toEqual([
    expect.stringMatching(/scan/),
    'c.jpg',
  ]);
});

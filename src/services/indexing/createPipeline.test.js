import { buildImages } from '@dev/testing/buildImage';
import { addCleanup } from '@dev/testing/cleanup';
import {
  buildFileNames,
  getOpenedNames,
  matchMethod,
  waitForSources,
} from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { WRITE_INTERVAL_MS } from './createPipeline';

const FILE_COUNT = 12;

/** Resolves during the first metadata read, which `fault` affects, once a write has become due. */
async function indexUntilWriteIsDue(fault) {
  const { services, device } = await launchServices();
  const volume = device.createVolume({ files: await buildImages(buildFileNames(FILE_COUNT)) });
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
  addCleanup(() => jest.useRealTimers());
  const calls = device.recordCalls();
  const firstRead = device.injectFault({ matches: matchMethod('readRange'), ...fault });
  const { id } = await services.sources.addSource(device.grantAccess(volume));
  await firstRead;
  jest.advanceTimersByTime(WRITE_INTERVAL_MS);
  return { services, device, calls, getSource: () => services.sources.getSource(id) };
}

test('a stalled read does not hold back the results of other files', async () => {
  const { services, getSource } = await indexUntilWriteIsDue({ effect: 'hang' });

  await waitForSources(services, () => getSource().pendingCount < FILE_COUNT);

  expect(getSource().status).toBe('indexing');
});

test('a file that comes on screen does not wait for the running batch', async () => {
  const { services, device, calls } = await indexUntilWriteIsDue({ effect: 'delay' });

  services.indexing.prioritizeFiles([FILE_COUNT]);
  await services.indexing.waitUntilIdle();

  const callsBeforeFirstThumbnail = calls.slice(0, calls.findIndex(matchMethod('moveFile')));
  expect(getOpenedNames(device, callsBeforeFirstThumbnail).length).toBeLessThan(FILE_COUNT);
});

import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { listFiles, writeFiles } from '@dev/testing/temporaryDirectory';

async function launchWithCacheFile(name) {
  const device = createTestDevice();
  const cacheDirectory = fileURLToPath(device.ports.appStorage.cacheDirectoryUri);
  writeFiles(cacheDirectory, { [name]: 'content' });
  await launchServices(device);
  return listFiles(cacheDirectory);
}

test.each([
  ['a partial copy', `${randomUUID()}.tmp`],
  ["the resizer's output", `${randomUUID().toUpperCase()}.JPEG`],
])('a launch deletes %s', async (_, name) => {
  expect(await launchWithCacheFile(name)).toEqual([]);
});

test("a launch keeps another library's cache file", async () => {
  expect(await launchWithCacheFile('journal.db')).toEqual(['journal.db']);
});

test('a cache that cannot be listed is logged, and the launch continues', async () => {
  const device = createTestDevice();
  device.injectFault({ matches: matchMethod('listNames'), effect: 'fail' });

  const { services } = await launchServices(device);

  expect(await services.errorLog.getEntries()).toMatchObject([{ codes: ['IO_ERROR'] }]);
});

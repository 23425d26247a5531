import { createTestDevice } from '@dev/testing/createTestDevice';
import { createViewerCopyCache } from './viewerCopyCache';

const COPY_BYTES = 10;

function createCacheOfTwoCopies() {
  const adapters = createTestDevice().createAdapters();
  const { appStorage, keyValueStorage } = adapters;
  const cache = createViewerCopyCache(adapters, { maxBytes: 2 * COPY_BYTES });
  const createdKeys = [];

  function getCopy(key) {
    return cache.getCopy(key, async () => {
      createdKeys.push(key);
      const uri = `${appStorage.cacheDirectoryUri}/${key}`;
      await appStorage.writeFile(uri, new Uint8Array(COPY_BYTES));
      return uri;
    });
  }

  return { appStorage, keyValueStorage, cache, getCopy, createdKeys };
}

test('deletes the least recently used copy beyond maxBytes', async () => {
  const { appStorage, getCopy } = createCacheOfTwoCopies();
  const firstUri = await getCopy('first');
  const secondUri = await getCopy('second');
  await getCopy('first');

  await getCopy('third');

  expect(await appStorage.hasEntry(firstUri)).toBe(true);
  expect(await appStorage.hasEntry(secondUri)).toBe(false);
});

test('creates one copy for simultaneous requests', async () => {
  const { getCopy, createdKeys } = createCacheOfTwoCopies();

  await Promise.all([getCopy('first'), getCopy('first')]);

  expect(createdKeys).toEqual(['first']);
});

test('creates a copy again after the system purged it', async () => {
  const { appStorage, getCopy } = createCacheOfTwoCopies();
  await appStorage.deleteEntry(await getCopy('first'));

  expect(await appStorage.hasEntry(await getCopy('first'))).toBe(true);
});

test('tries again after a failure', async () => {
  const { cache, getCopy, createdKeys } = createCacheOfTwoCopies();
  await expect(cache.getCopy('first', () => Promise.reject(new Error('No drive')))).rejects.toThrow(
    'No drive',
  );

  await getCopy('first');

  expect(createdKeys).toEqual(['first']);
});

test.each(['[{"na', '{}'])('creates a copy although its manifest is %s', async (manifest) => {
  const { appStorage, keyValueStorage, getCopy } = createCacheOfTwoCopies();
  await keyValueStorage.setItem('viewerCopies', manifest);

  expect(await appStorage.hasEntry(await getCopy('first'))).toBe(true);
});

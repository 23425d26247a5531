import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { parseStoredJson } from '@/core/storedJson';

const MANIFEST_KEY = 'viewerCopies';
const MAX_CACHE_BYTES = 256 * 1024 * 1024;
const MAX_COPY_COUNT = 200;

const manifestSchema = z.array(z.object({ name: z.string(), sizeBytes: z.number() }));

/**
 * Keeps the most recently viewed JPEG copies in the cache directory. A manifest holds their names
 * and sizes, in the order of their last use.
 */
export function createViewerCopyCache(
  { appStorage, fileSystem, hasher, keyValueStorage },
  { maxBytes = MAX_CACHE_BYTES } = {},
) {
  const directoryUri = `${appStorage.cacheDirectoryUri}/viewerCopies`;
  const manifestMutex = new Mutex();
  const pendingUris = new Map();
  const getCopyUri = (name) => `${directoryUri}/${name}`;

  /** A damaged manifest counts as empty. The system purges the copies that it named. */
  async function readManifest() {
    const manifest = parseStoredJson(await keyValueStorage.getItem(MANIFEST_KEY));
    return manifestSchema.safeParse(manifest).data ?? [];
  }

  /** Makes `name` the newest entry, and deletes the oldest copies beyond the limits. */
  function recordUse(name, sizeBytes) {
    return manifestMutex.runExclusive(async () => {
      const storedEntries = await readManifest();
      const entries = [
        ...storedEntries.filter((entry) => entry.name !== name),
        { name, sizeBytes },
      ];
      let totalBytes = entries.reduce((total, entry) => total + entry.sizeBytes, 0);
      while (entries.length > MAX_COPY_COUNT || (totalBytes > maxBytes && entries.length > 1)) {
        const oldestEntry = entries.shift();
        totalBytes -= oldestEntry.sizeBytes;
        await appStorage.deleteEntry(getCopyUri(oldestEntry.name));
      }
      await keyValueStorage.setItem(MANIFEST_KEY, JSON.stringify(entries));
    });
  }

  async function loadCopy(key, createCopy) {
    const name = `${await hasher.hashBytes(new TextEncoder().encode(key))}.jpg`;
    const copyUri = getCopyUri(name);
    // The system purges the cache directory at any time, so the manifest proves nothing.
    const currentUri = (await appStorage.hasEntry(copyUri)) ? copyUri : await createCopy();
    // Recorded before the move, so that a kill leaves no copy that the manifest lacks.
    await recordUse(name, (await fileSystem.statFile(currentUri)).sizeBytes);
    if (currentUri !== copyUri) {
      await appStorage.makeDirectory(directoryUri);
      await appStorage.moveFile(currentUri, copyUri);
    }
    return copyUri;
  }

  /**
   * Resolves with the URI of the copy for `key`. On a miss, `createCopy` supplies a temporary file.
   */
  function getCopy(key, createCopy) {
    if (!pendingUris.has(key)) {
      pendingUris.set(
        key,
        loadCopy(key, createCopy).finally(() => pendingUris.delete(key)),
      );
    }
    return pendingUris.get(key);
  }

  function deleteCopies() {
    return manifestMutex.runExclusive(async () => {
      await appStorage.deleteEntry(directoryUri);
      await keyValueStorage.removeItem(MANIFEST_KEY);
    });
  }

  return { getCopy, deleteCopies };
}

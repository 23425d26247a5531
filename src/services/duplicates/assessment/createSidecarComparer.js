import { forEachInSlices } from '@/core/slices';
import { CALL_TIMEOUT_MS } from '@/core/timeouts';
import { createSidecarIndex, isSidecarName } from '@/formats/companions';

/**
 * Returns `compareSidecars(file, keptFile)`, which compares sidecars by their SHA-256 and resolves
 * with `held`, `missing` or `conflicting`: what the kept file has of the member's sidecars. It lists
 * each directory once, so create one for each assessment.
 */
export function createSidecarComparer({ fileSystem, scheduler, sources }) {
  const listingsByUri = new Map();

  async function listSidecars(directoryUri) {
    const listing = fileSystem.listDirectory(directoryUri);
    const index = createSidecarIndex();
    const urisByName = new Map();
    const entries = await scheduler.withTimeout(listing, CALL_TIMEOUT_MS);
    await forEachInSlices(scheduler, entries, ({ name, uri, isDirectory }) => {
      if (!isDirectory && isSidecarName(name)) {
        index.addName(name);
        urisByName.set(name, uri);
      }
    });
    return { index, urisByName };
  }

  async function getSidecarUris({ sourceId, directoryRelativeUri, name }) {
    const directoryUri = sources.getEntryUri({ sourceId, relativeUri: directoryRelativeUri });
    if (!listingsByUri.has(directoryUri)) {
      listingsByUri.set(directoryUri, listSidecars(directoryUri));
    }
    const { index, urisByName } = await listingsByUri.get(directoryUri);
    return index.findSidecarNames(name).map((sidecarName) => urisByName.get(sidecarName));
  }

  function hashFiles(uris) {
    return Promise.all(
      uris.map((uri) => scheduler.withTimeout(fileSystem.hashFile(uri), CALL_TIMEOUT_MS)),
    );
  }

  return async function compareSidecars(file, keptFile) {
    const uris = await getSidecarUris(file);
    if (uris.length === 0) {
      return 'held';
    }
    const keptUris = await getSidecarUris(keptFile);
    if (keptUris.length === 0) {
      return 'missing';
    }
    const [hashes, keptHashes] = await Promise.all([hashFiles(uris), hashFiles(keptUris)]);
    return hashes.every((hash) => keptHashes.includes(hash)) ? 'held' : 'conflicting';
  };
}

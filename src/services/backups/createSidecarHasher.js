import { throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachBatch } from '@/core/slices';
import { getParent, getSibling } from '@/services/fileOperations/locations';
import { indexRelations } from '@/services/fileOperations/planning/indexRelations';

const BATCH_SIZE = 200;

/** A scan misses the edit of a sidecar without an mtime, and of a file's second XMP sidecar. */
const UNTRACKED_VERSION_PATTERN = /:null|\.xmp/i;

/**
 * Returns `hashSidecars(files, signal)`, which sets `sidecarHashes` on each file whose sidecars are
 * stored or can be read. The index has no hash of a sidecar, so they are read once for each version,
 * or with `rereadsSidecars` whenever their source is readable.
 */
export function createSidecarHasher(
  { disk, repository, scheduler, sources },
  { rereadsSidecars = false } = {},
) {
  const relationsByDirectoryId = new Map();
  const stalledSourceIds = new Set();

  const isReadable = ({ sourceId }) =>
    sources.getSource(sourceId)?.errorCode === null && !stalledSourceIds.has(sourceId);

  async function readHashes(file) {
    const directory = getParent(file);
    const directoryId = toFileId(directory);
    if (!relationsByDirectoryId.has(directoryId)) {
      const computation = indexRelations(await disk.getListing(directory));
      relationsByDirectoryId.set(directoryId, await scheduler.run(computation));
    }
    await disk.requireEntry(file);
    const names = relationsByDirectoryId.get(directoryId).getSidecarNames(getBaseName(file.path));
    const hashes = [];
    for (const name of names) {
      hashes.push(await disk.hashFile(getSibling(file, name)));
    }
    return hashes;
  }

  /** Returns whether the sidecars were read. After a failure they stay unknown. */
  async function loadHashes(file) {
    const needsRead = rereadsSidecars || UNTRACKED_VERSION_PATTERN.test(file.sidecarVersions);
    if (file.storedSidecarHashes !== null && !(needsRead && isReadable(file))) {
      file.sidecarHashes = JSON.parse(file.storedSidecarHashes);
      return false;
    }
    if (!isReadable(file)) {
      return false;
    }
    const [outcome] = await Promise.allSettled([readHashes(file)]);
    if (outcome.reason?.code === 'TIMEOUT') {
      stalledSourceIds.add(file.sourceId);
    }
    file.sidecarHashes = outcome.value;
    return outcome.status === 'fulfilled';
  }

  return function hashSidecars(files, signal) {
    return forEachBatch(files, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
      const readFiles = [];
      for (const file of batch) {
        throwIfCancelled(signal);
        if (await loadHashes(file)) {
          readFiles.push(file);
        }
      }
      if (readFiles.length > 0) {
        await repository.storeSidecarHashes(readFiles);
      }
    });
  };
}

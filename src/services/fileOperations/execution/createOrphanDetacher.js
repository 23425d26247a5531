import { toFileId } from '@/core/fileIdentity';
import { getBaseName, joinPath } from '@/core/paths';
import { indexInSlices } from '@/core/slices';
import { isLocationWithin, rebaseLocation, toLocation } from '../locations';

/** Hidden, so no indexed file ever has a path below it. */
const DETACHED_DIRECTORY_PATH = '.detached';

function getDetachedLocation({ sourceId, path, hash }) {
  return { sourceId, path: joinPath(DETACHED_DIRECTORY_PATH, hash, getBaseName(path)) };
}

/**
 * The tags and the favorite slot of a vanished file stay at its path, where a different file must
 * not inherit them. Resolves with `detachOrphans(item)`, which moves them away from the target of
 * `item`. A scan still reattaches them by hash, for example after a restore from the trash.
 */
export async function createOrphanDetacher(services, disk) {
  const { favorites, files, tags } = services;
  const orphans = (await tags.getOrphans()).concat(await favorites.getOrphans());
  const orphansByKey = await indexInSlices(services.scheduler, orphans, toFileId);

  function findOrphans({ action, to, isDirectory }) {
    if (action !== 'move' && action !== 'copy') {
      return [];
    }
    return isDirectory
      ? orphans.filter((orphan) => isLocationWithin(orphan, to))
      : [orphansByKey.get(toFileId(to))].filter(Boolean);
  }

  return async function detachOrphans(item) {
    const pairs = [];
    for (const orphan of findOrphans(item)) {
      const origin = rebaseLocation(orphan, item.to, item.from);
      const isReturning =
        (await files.findFile(origin.sourceId, origin.path))?.hash === orphan.hash;
      if (!isReturning && (await disk.findEntry(orphan)) === null) {
        pairs.push({ from: toLocation(orphan), to: getDetachedLocation(orphan) });
      }
    }
    if (pairs.length > 0) {
      await tags.moveFileTags(pairs);
      await favorites.moveTargets(pairs);
    }
  };
}

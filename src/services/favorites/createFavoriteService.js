import { Mutex } from 'async-mutex';
import { EVENTS } from '@/core/events';
import { isPathWithin, rebasePath } from '@/core/paths';

const STORAGE_KEY = 'favorites';

export const FAVORITE_SLOTS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/** Returns the `{ sourceId, path }` that a favorite's `targetId` encodes. */
export function getTargetLocation({ targetId }) {
  const separatorIndex = targetId.indexOf('/');
  return { sourceId: targetId.slice(0, separatorIndex), path: targetId.slice(separatorIndex + 1) };
}

export function toTargetId({ sourceId, path }) {
  return `${sourceId}/${path}`;
}

/** A favorite is `{ slot, targetType, targetId, hash }`; `hash` is a file's last known SHA-256. */
export function createFavoriteService({ keyValueStorage, events, files, sources }) {
  const writeMutex = new Mutex();
  let favorites = [];

  async function start() {
    events.on(EVENTS.sourceRemoved, ({ sourceId }) =>
      clearSource(sourceId).catch((error) => events.emit(EVENTS.backgroundError, error)),
    );
    favorites = JSON.parse(await keyValueStorage.getItem(STORAGE_KEY)) ?? [];
    events.emit(EVENTS.favoritesChanged);
  }

  function updateFavorites(computeFavorites) {
    return writeMutex.runExclusive(async () => {
      const nextFavorites = await computeFavorites();
      if (JSON.stringify(nextFavorites) !== JSON.stringify(favorites)) {
        await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(nextFavorites));
        favorites = nextFavorites;
        events.emit(EVENTS.favoritesChanged);
      }
    });
  }

  function findFile(favorite) {
    const { sourceId, path } = getTargetLocation(favorite);
    return favorite.targetType === 'file' ? files.findFile(sourceId, path) : null;
  }

  async function withCurrentHash(favorite) {
    return { ...favorite, hash: (await findFile(favorite))?.hash ?? favorite.hash };
  }

  /** Puts `target`, a `{ targetType, sourceId, path }`, into `slot` and out of any other slot. */
  async function assignSlot(slot, { targetType, ...location }) {
    if (!FAVORITE_SLOTS.includes(slot)) {
      throw new RangeError(`slot must be an integer from 1 to 9, received ${slot}`);
    }
    const targetId = toTargetId(location);
    await updateFavorites(async () => [
      ...favorites.filter((favorite) => favorite.slot !== slot && favorite.targetId !== targetId),
      await withCurrentHash({ slot, targetType, targetId, hash: null }),
    ]);
  }

  function clearSlot(slot) {
    return updateFavorites(() => favorites.filter((favorite) => favorite.slot !== slot));
  }

  function clearSource(sourceId) {
    return updateFavorites(() =>
      favorites.filter((favorite) => getTargetLocation(favorite).sourceId !== sourceId),
    );
  }

  /** Makes favorites follow each `{ from, to }` pair of file or directory locations. */
  function moveTargets(pairs) {
    function followMove(favorite) {
      const { sourceId, path } = getTargetLocation(favorite);
      const pair = pairs.find(
        ({ from }) => from.sourceId === sourceId && isPathWithin(path, from.path),
      );
      if (!pair) {
        return favorite;
      }
      const newPath = rebasePath(path, pair.from.path, pair.to.path);
      return { ...favorite, targetId: toTargetId({ sourceId: pair.to.sourceId, path: newPath }) };
    }
    return updateFavorites(() => favorites.map(followMove));
  }

  function refreshHashes() {
    return updateFavorites(() => Promise.all(favorites.map(withCurrentHash)));
  }

  /** Returns `{ sourceId, path, hash }` of each favorite file that the index no longer has. */
  async function getOrphans() {
    const orphans = [];
    for (const favorite of favorites) {
      if (favorite.hash !== null && !(await findFile(favorite))) {
        orphans.push({ ...getTargetLocation(favorite), hash: favorite.hash });
      }
    }
    return orphans;
  }

  /** Adds what a slot shows: its location, its `coverFile` and whether the index has the target. */
  async function resolveFavorite(favorite) {
    const { sourceId, path } = getTargetLocation(favorite);
    if (favorite.targetType === 'file') {
      const coverFile = await findFile(favorite);
      return { ...favorite, sourceId, path, coverFile, isMissing: coverFile === null };
    }
    const scope = { type: 'directory', sourceId, path, isRecursive: true };
    const [coverFile = null] = await files.getCoverFiles(scope, 1);
    const isMissing =
      path === '' ? !sources.getSource(sourceId) : !(await files.findDirectory(sourceId, path));
    return { ...favorite, sourceId, path, coverFile, isMissing };
  }

  return {
    start,
    getFavorites: () => favorites,
    resolveFavorites: () => Promise.all(favorites.map(resolveFavorite)),
    assignSlot,
    clearSlot,
    moveTargets,
    refreshHashes,
    getOrphans,
  };
}

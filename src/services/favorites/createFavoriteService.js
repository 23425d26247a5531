/**
 * The nine slots as screens show them. A favorite is `{ slot, targetType, targetId, sourceId, path,
 * isInTrash }`. While its file is away, `targetId` is null and `path` is where it was last seen.
 */
export function createFavoriteService({ files, sources, userData }) {
  /** Adds the `coverFile` of a slot, and `isMissing` when the index does not have its target. */
  async function resolveFavorite(favorite) {
    const { targetType, targetId, sourceId, path } = favorite;
    if (targetId === null) {
      return { ...favorite, coverFile: null, isMissing: true };
    }
    if (targetType === 'file') {
      const coverFile = await files.findFile(sourceId, path);
      return { ...favorite, coverFile, isMissing: coverFile === null };
    }
    const scope = { type: 'directory', sourceId, path, isRecursive: true };
    const [coverFile = null] = await files.getCoverFiles(scope, 1);
    const isMissing =
      path === '' ? !sources.getSource(sourceId) : !(await files.findDirectory(sourceId, path));
    return { ...favorite, coverFile, isMissing };
  }

  /** Returns the slots that removing a source empties, in ascending order. */
  function getSourceSlots(sourceId) {
    return userData
      .getFavorites()
      .filter((favorite) => favorite.sourceId === sourceId)
      .map(({ slot }) => slot)
      .sort();
  }

  return {
    getFavorites: userData.getFavorites,
    resolveFavorites: () => Promise.all(userData.getFavorites().map(resolveFavorite)),
    getSourceSlots,
    /** `assignSlot(slot, { targetType, sourceId, path })` also takes the target out of other slots. */
    assignSlot: userData.assignSlot,
    clearSlot: userData.clearSlot,
  };
}

/** Returns a cover of `scope` that none of `otherSets` has, or else its first one, or null. */
export async function findCoverFile(files, scope, otherSets) {
  const candidates = await files.getCoverFiles(scope, otherSets.length + 1);
  const isUnused = ({ rowId }) => otherSets.every(({ coverFile }) => coverFile?.rowId !== rowId);
  return candidates.find(isUnused) ?? candidates[0] ?? null;
}

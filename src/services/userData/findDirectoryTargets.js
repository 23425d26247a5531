import { toFileId } from '@/core/fileIdentity';

/**
 * Returns the locations that hold more than half of the `fileCount` files of a directory, best
 * first. A sighting is `{ relativePath, to }`: a file's path in the directory and where it is now.
 * The root of a source is never a result.
 */
export function findDirectoryTargets(sightings, fileCount) {
  const targetsById = new Map();
  for (const { relativePath, to } of sightings) {
    if (to.path.endsWith(`/${relativePath}`)) {
      const location = { sourceId: to.sourceId, path: to.path.slice(0, -relativePath.length - 1) };
      const target = targetsById.get(toFileId(location)) ?? { location, voteCount: 0 };
      targetsById.set(toFileId(location), { location, voteCount: target.voteCount + 1 });
    }
  }
  return [...targetsById.values()]
    .filter(({ voteCount }) => voteCount > fileCount / 2)
    .sort(
      (left, right) =>
        right.voteCount - left.voteCount || left.location.path.length - right.location.path.length,
    )
    .map(({ location }) => location);
}

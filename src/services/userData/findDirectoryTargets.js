import { toFileId } from '@/core/fileIdentity';

function countCommonSuffixSegments(leftPath, rightPath) {
  const rightSegments = rightPath.split('/').reverse();
  const leftSegments = leftPath.split('/').reverse();
  const index = leftSegments.findIndex((segment, position) => segment !== rightSegments[position]);
  return index === -1 ? leftSegments.length : index;
}

/**
 * Returns the locations that hold more than half of the `fileCount` files of `directoryPath`. A
 * sighting is `{ relativePath, to }`: a file's path in the directory and where it is now. The order
 * is most files, longest common path suffix, shortest path. The root of a source is never a result.
 */
export function findDirectoryTargets(directoryPath, sightings, fileCount) {
  const targetsById = new Map();
  for (const { relativePath, to } of sightings) {
    if (to.path.endsWith(`/${relativePath}`)) {
      const location = { sourceId: to.sourceId, path: to.path.slice(0, -relativePath.length - 1) };
      const voteCount = (targetsById.get(toFileId(location))?.voteCount ?? 0) + 1;
      targetsById.set(toFileId(location), { ...location, voteCount });
    }
  }
  const countSuffix = ({ path }) => countCommonSuffixSegments(directoryPath, path);
  return [...targetsById.values()]
    .filter(({ voteCount }) => voteCount > fileCount / 2)
    .sort(
      (left, right) =>
        right.voteCount - left.voteCount ||
        countSuffix(right) - countSuffix(left) ||
        left.path.length - right.path.length,
    )
    .map(({ sourceId, path }) => ({ sourceId, path }));
}

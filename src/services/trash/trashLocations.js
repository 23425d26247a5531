import { parseTrashPath, toTrashPath } from '@/core/trashPaths';

// A trash key is { sourceId, deletionName, path }: a file by its original path or, without `path`,
// a whole deletion in one source.

export function toTrashLocation({ sourceId, deletionName, path }) {
  return { sourceId, path: toTrashPath(deletionName, path) };
}

export function toTrashKey(trashLocation) {
  const { deletionName, originalPath } = parseTrashPath(trashLocation.path);
  return { sourceId: trashLocation.sourceId, deletionName, path: originalPath };
}

import { CodedError } from '@/core/errors';
import { getBaseName, getParentPath, isPathWithin } from '@/core/paths';

/** Throws when the directory at `locationKey` is, contains or is inside one of `sources`. */
export function assertNoOverlap(locationKey, sources) {
  for (const source of sources) {
    const isInside = isPathWithin(locationKey, source.locationKey);
    const isOutside = isPathWithin(source.locationKey, locationKey);
    if (isInside || isOutside) {
      const nestingCode = isInside ? 'INSIDE_SOURCE' : 'CONTAINS_SOURCE';
      throw new CodedError(
        isInside && isOutside ? 'ALREADY_A_SOURCE' : nestingCode,
        `locationKey ${locationKey} overlaps ${source.locationKey} of source ${source.id}`,
        { details: { name: source.name } },
      );
    }
  }
}

/** Returns whether at least half of `files` are below `rootUri`, with their path and size. */
export async function containsFiles({ rootUri, files, listDirectory }) {
  const listingsByPath = new Map();

  async function findEntry(path) {
    if (path === '') {
      return { uri: rootUri, isDirectory: true };
    }
    const parentPath = getParentPath(path);
    if (!listingsByPath.has(parentPath)) {
      const parent = await findEntry(parentPath);
      listingsByPath.set(parentPath, parent?.isDirectory ? await listDirectory(parent.uri) : []);
    }
    const name = getBaseName(path);
    return listingsByPath.get(parentPath).find((entry) => entry.name.normalize('NFC') === name);
  }

  let matchCount = 0;
  for (const file of files) {
    const entry = await findEntry(file.path);
    if (entry && (entry.sizeBytes ?? file.sizeBytes) === file.sizeBytes) {
      matchCount += 1;
    }
  }
  return matchCount >= files.length / 2;
}

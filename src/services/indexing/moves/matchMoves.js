import { getParentPath, rebasePath } from '@/core/paths';
import { findDirectoryTargets } from '@/services/userData/findDirectoryTargets';
import { matchByPath } from '@/services/userData/matchByPath';

const toVersionKey = ({ sizeBytes, mtime }) => `${sizeBytes}:${mtime}`;
const toFingerprintKey = (file) => `${toVersionKey(file)}:${file.headerHash}`;
const hasHeaderHash = ({ headerHash }) => headerHash !== null;

/**
 * A computation that pairs missing rows with candidates. A row that was never read has only its
 * size and mtime, which a file beside it can have too, so it takes only a row of this listing.
 */
export function* matchFiles(missingFiles, candidates, lastKnownRowId) {
  const moves = yield* matchByPath(
    missingFiles.filter(hasHeaderHash),
    candidates.filter(hasHeaderHash),
    toFingerprintKey,
  );
  const takenFiles = new Set(moves.map(({ to }) => to));
  const unreadMoves = yield* matchByPath(
    missingFiles.filter((file) => !hasHeaderHash(file)),
    candidates.filter((file) => file.rowId > lastKnownRowId && !takenFiles.has(file)),
    toVersionKey,
  );
  return [...moves, ...unreadMoves];
}

/** A computation that returns `{ from, to }` for those of `directories` that moved. */
export function* matchDirectories(directories, missingFiles, moves) {
  const targetsByFile = new Map(moves.map(({ from, to }) => [from, to]));
  const filesByDirectory = new Map(directories.map(({ path }) => [path, []]));
  for (const file of missingFiles) {
    for (let path = getParentPath(file.path); path !== ''; path = getParentPath(path)) {
      filesByDirectory.get(path)?.push(file);
    }
    yield;
  }
  const pairs = [];
  for (const from of directories) {
    const files = filesByDirectory.get(from.path);
    const sightings = files
      .filter((file) => targetsByFile.has(file))
      .map((file) => ({
        relativePath: rebasePath(file.path, from.path, ''),
        to: targetsByFile.get(file),
      }));
    const [to] = findDirectoryTargets(from.path, sightings, files.length);
    pairs.push(...(to ? [{ from, to }] : []));
    yield;
  }
  return pairs;
}

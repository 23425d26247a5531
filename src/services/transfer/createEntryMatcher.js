import { joinPath } from '@/core/paths';
import { REJECTED_RATING } from '@/core/ratings';
import { createDirectorySampleRepository } from '@/database/userData/directorySampleRepository';
import { findDirectoryTargets } from '../userData/findDirectoryTargets';
import { matchByPath } from '../userData/matchByPath';

/** The source's name tells identical files apart that have one path on a phone and on its backup. */
const toFullPath = ({ sourceName, path }) => joinPath(sourceName, path);

/**
 * A computation that returns `{ entryId, photo, file }` for each of `rows` whose `getKey(row)` is the
 * `key` of one of `files`. Identical files are paired by their paths, and entries left over share a file.
 */
function* pairEntries(rows, files, getKey) {
  const targets = files.map((file) => ({ key: file.key, path: toFullPath(file), file }));
  const targetsByKey = new Map([...targets].reverse().map((target) => [target.key, target]));
  const targetsByPath = new Map(targets.map((target) => [`${target.key}/${target.path}`, target]));
  yield;
  const origins = rows
    .filter((row) => targetsByKey.has(getKey(row)))
    .map((row) => ({ key: getKey(row), hash: getKey(row), path: toFullPath(row.entry), row }));
  // Two imports can both have an entry for one file, so an equal path comes first.
  const findByPath = ({ key, path }) => targetsByPath.get(`${key}/${path}`);
  const pairs = origins.every(findByPath)
    ? []
    : yield* matchByPath(origins, targets, ({ key }) => key);
  const targetsByOrigin = new Map(pairs.map(({ from, to }) => [from, to]));
  const matches = [];
  const surplusMatches = [];
  for (const origin of origins) {
    const { entryId, entry } = origin.row;
    const target = findByPath(origin) ?? targetsByOrigin.get(origin);
    if (target) {
      matches.push({ entryId, photo: entry, file: target.file });
    } else {
      // A rejected duplicate must not make the only copy a reject.
      const rating = entry.rating === REJECTED_RATING ? undefined : entry.rating;
      const { file } = targetsByKey.get(origin.key);
      surplusMatches.push({ entryId, photo: { ...entry, rating }, file });
    }
  }
  return [...matches, ...surplusMatches];
}

/** Finds the indexed files and directories that imported entries describe. */
export function createEntryMatcher({ database, files, repository, scheduler, sources }) {
  const sampleRepository = createDirectorySampleRepository(database);

  /** Returns `{ entryId, photo, file }` for those of the rows of getEntries that have a file. */
  async function matchPhotos(entries) {
    const getHash = ({ entry }) => entry.hash;
    const getEntryId = ({ entryId }) => entryId;
    const hashedFiles = await repository.findFilesByHash(entries.map(getHash).filter(Boolean));
    const matches = await scheduler.run(pairEntries(entries, hashedFiles, getHash));
    const matchedIds = new Set(matches.map(getEntryId));
    const otherEntries = entries.filter(({ entryId }) => !matchedIds.has(entryId));
    const similarFiles = await repository.findPartialMatches(otherEntries.map(getEntryId));
    const partialMatches = await scheduler.run(pairEntries(otherEntries, similarFiles, getEntryId));
    return [...matches, ...partialMatches];
  }

  /** With a leading "/", findDirectoryTargets also returns the root of a source. */
  async function findSampleHolders({ path, files: sampleFiles }) {
    const sightings = (await sampleRepository.findSampledFiles(sampleFiles)).map((sighting) => ({
      ...sighting,
      to: { ...sighting.to, path: `/${sighting.to.path}` },
    }));
    return findDirectoryTargets(path, sightings, sampleFiles.length).map((holder) => ({
      ...holder,
      path: holder.path.slice(1),
    }));
  }

  /** A directory without photos has only its names. */
  async function findNamesakes({ sourceName, path }) {
    const locations = [];
    for (const { id, name } of sources.getSources()) {
      if (name === sourceName && (path === '' || (await files.findDirectory(id, path)))) {
        locations.push({ sourceId: id, path });
      }
    }
    return locations;
  }

  /** Returns the locations that may be `directory`, the likeliest first; by name where that decides. */
  async function matchDirectory(directory) {
    const getSource = ({ sourceId }) => sources.getSource(sourceId);
    const holders = (
      directory.files.length > 0
        ? await findSampleHolders(directory)
        : await findNamesakes(directory)
    ).filter((holder) => getSource(holder) && getSource(holder).indexStatus !== 'indexing');
    const samePathHolders = holders.filter(({ path }) => path === directory.path);
    const namesakes = samePathHolders.filter(
      (holder) => getSource(holder).name === directory.sourceName,
    );
    return [namesakes, samePathHolders].find((list) => list.length > 0) ?? holders;
  }

  return { matchPhotos, matchDirectory };
}

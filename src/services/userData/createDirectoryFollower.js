import { EVENTS } from '@/core/events';
import { toFileId } from '@/core/fileIdentity';
import { buildRuleMoveStatements } from '@/database/directoryRuleRepository';
import {
  buildSampleDelete,
  buildSampleUpsert,
  createDirectorySampleRepository,
} from '@/database/userData/directorySampleRepository';
import { findDirectoryTargets } from './findDirectoryTargets';

const toLocation = ({ sourceId, path }) => ({ sourceId, path });

/** Applies `pairs`, which have the deepest `from` first, at once, so that two can trade paths. */
function buildRuleExchange(pairs) {
  // No directory is named "..".
  const getTemporaryLocation = ({ sourceId }, index) => ({ sourceId, path: `../${index}` });
  return [
    ...pairs.map(({ from }, index) => ({ from, to: getTemporaryLocation(from, index) })),
    ...pairs.map(({ from, to }, index) => ({ from: getTemporaryLocation(from, index), to })),
  ].flatMap(buildRuleMoveStatements);
}

/**
 * Finds a directory with a slot or a rule by a sample of its files. That works where its index
 * rows cannot be followed: after Clear index, in another source, with new mtimes, and when another
 * directory has taken its name.
 */
export function createDirectoryFollower({ database, events, slots }) {
  const repository = createDirectorySampleRepository(database);

  /** Returns the locations of the directories that have a slot or a rule, without roots. */
  async function getTrackedDirectories() {
    const favorites = slots.getFavorites().filter(({ targetType }) => targetType === 'directory');
    const locations = [...favorites.map(toLocation), ...(await repository.getRuleLocations())];
    const locationsById = new Map(locations.map((location) => [toFileId(location), location]));
    return [...locationsById.values()].filter(({ path }) => path !== '');
  }

  async function findHolders({ path, files }) {
    return findDirectoryTargets(path, await repository.findSampledFiles(files), files.length);
  }

  /** Samples the tracked directories that have no sample, and all those of `scannedSourceId`. */
  async function sampleDirectories(scannedSourceId = null) {
    const unusedSamples = new Map(
      (await repository.getSamples()).map((sample) => [toFileId(sample), sample]),
    );
    const statements = [];
    for (const location of await getTrackedDirectories()) {
      const hasSample = unusedSamples.delete(toFileId(location));
      const isDue = !hasSample || location.sourceId === scannedSourceId;
      const files = isDue ? await repository.sampleFiles(location) : [];
      if (files.length > 0) {
        const copyIds = (await findHolders({ ...location, files })).map(toFileId);
        statements.push(buildSampleUpsert({ ...location, files, copyIds }));
      }
    }
    statements.push(...[...unusedSamples.values()].map(buildSampleDelete));
    if (statements.length > 0) {
      await database.executeBatch(statements);
    }
  }

  /** Returns whether the directory at `location` holds mostly the files of `sample`, and no others. */
  async function isSameDirectory(sample, location) {
    const toKey = ({ relativePath, hash }) => `${hash}/${relativePath}`;
    const keys = new Set(sample.files.map(toKey));
    const files = await repository.sampleFiles(location);
    return files.filter((file) => keys.has(toKey(file))).length > files.length / 2;
  }

  /** Returns where the directory of `sample` is now, which can be its own location, or undefined. */
  async function locateDirectory(sample, scannedSourceId) {
    if (!sample.hasVanished && sample.sourceId !== scannedSourceId) {
      return undefined;
    }
    const holders = await findHolders(sample);
    const newHolder = holders.find((holder) => !sample.copyIds.includes(toFileId(holder)));
    const ownHolder = holders.find((holder) => toFileId(holder) === toFileId(sample));
    if (ownHolder || !newHolder || sample.hasVanished) {
      return ownHolder ?? newHolder;
    }
    // Other photos have its name. A directory that was only emptied keeps its slot and rules.
    const isReplaced = (await repository.sampleFiles(sample)).length > 0;
    return isReplaced && (await isSameDirectory(sample, newHolder)) ? newHolder : undefined;
  }

  /** Moves the slots and rules of each vanished or replaced directory to where its sample is. */
  async function followDirectories(scannedSourceId) {
    await sampleDirectories();
    const pairs = [];
    for (const sample of await repository.getSamples(scannedSourceId)) {
      const to = await locateDirectory(sample, scannedSourceId);
      pairs.push(...(to ? [{ from: toLocation(sample), to }] : []));
    }
    const moves = pairs.filter(({ from, to }) => toFileId(from) !== toFileId(to));
    if (moves.length > 0) {
      // The pairs of the directories that stay keep them from moving with a parent. The samples go
      // in the same batch, so that a swap is never applied twice.
      await database.executeBatch([
        ...buildRuleExchange(pairs),
        ...moves.map(({ from }) => buildSampleDelete(from)),
      ]);
      await slots.moveDirectorySlots(pairs);
      moves.forEach((move) => events.emit(EVENTS.directoryMoved, move));
    }
    await sampleDirectories(scannedSourceId);
  }

  return { getTrackedDirectories, sampleDirectories, followDirectories };
}

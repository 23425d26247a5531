import { EVENTS } from '@/core/events';
import { toFileId } from '@/core/fileIdentity';
import {
  buildSampleDelete,
  buildSampleUpsert,
  createDirectorySampleRepository,
} from '@/database/userData/directorySampleRepository';
import { findDirectoryTargets } from './findDirectoryTargets';

const toLocation = ({ sourceId, path }) => ({ sourceId, path });

/**
 * Finds a directory with a slot or a rule by a sample of its files. That works where its index
 * rows cannot be followed: after Clear index, in another source, and with new mtimes.
 */
export function createDirectoryFollower({ database, events, slots, mover }) {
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

  /** Moves the slots and rules of each vanished directory to a new one that holds its sample. */
  async function followDirectories(scannedSourceId) {
    for (const sample of await repository.getSamples(scannedSourceId)) {
      const holders = sample.hasVanished ? await findHolders(sample) : [];
      const to = holders.find((holder) => !sample.copyIds.includes(toFileId(holder)));
      if (to) {
        const from = toLocation(sample);
        await mover.moveDirectoryReferences([{ from, to }]);
        events.emit(EVENTS.directoryMoved, { from, to });
      }
    }
    await sampleDirectories(scannedSourceId);
  }

  return { getTrackedDirectories, sampleDirectories, followDirectories };
}

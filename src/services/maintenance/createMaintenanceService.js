import { EVENTS } from '@/core/events';
import { createMaintenanceRepository } from '@/database/maintenanceRepository';
import { migrateDatabase } from '@/database/migrateDatabase';
import { requireIntactUserData } from './openDatabase';

async function retryOnDamage(task, repairIndex) {
  try {
    return await task();
  } catch (error) {
    if (error.code !== 'DATABASE_DAMAGED') {
      throw error;
    }
    await repairIndex();
    return task();
  }
}

/** Clear index, Remove source and the rebuild of a damaged index: jobs that span all services. */
export function createMaintenanceService({
  database,
  events,
  favorites,
  fileOperations,
  previews,
  search,
  sharing,
  sources,
  thumbnails,
  trash,
  userData,
}) {
  const repository = createMaintenanceRepository(database);
  let rebuild = null;
  let hasUnreportedRebuild = false;

  const getSourceIds = () => sources.getSources().map((source) => source.id);

  /** Deletes files instead of rows, which needs neither free space nor a readable index. */
  async function replaceIndex() {
    await search.stopColorRefresh();
    await thumbnails.deleteAllThumbnails();
    await previews.deleteViewerCopies();
    await database.deleteIndex();
    await migrateDatabase(database);
  }

  /** `getIndexStatus(source)` returns the status in which each source is left. */
  async function resetIndex(getIndexStatus) {
    await sources.runExclusive(getSourceIds(), async () => {
      // A row id that a selection or a result set still holds must never name another file.
      const lastRowId = await repository.getLastRowId();
      await replaceIndex();
      await repository.setLastRowId(lastRowId);
      for (const source of sources.getSources()) {
        await sources.resetSource(source.id, getIndexStatus(source));
      }
    });
    events.emit(EVENTS.indexCleared);
  }

  /** On a full phone the job is complete without this, and SQLite has zeroed the deleted rows. */
  async function compactDatabase() {
    try {
      await database.compact();
    } catch (error) {
      if (error.code !== 'NO_SPACE') {
        throw error;
      }
    }
  }

  /** Also deletes the search history and the cached copies. Sources stay idle until a scan. */
  async function clearIndex() {
    await rebuild;
    await sharing.deleteStagedFiles();
    await thumbnails.deleteAllThumbnails();
    // The samples identify directories after the index is gone. They are optional, because a
    // damaged index or a full phone must not prevent clearing.
    const indexedSources = sources.getSources().filter((source) => source.fileCount > 0);
    await Promise.allSettled([
      ...indexedSources.map(({ id }) => sources.saveSampleFiles(id)),
      userData.sampleDirectories(),
    ]);
    await rebuild;
    await resetIndex(() => 'idle');
    await search.deleteHistory();
    await compactDatabase();
  }

  async function rebuildIndex() {
    await requireIntactUserData(database);
    await resetIndex((source) => (source.indexStatus === 'idle' ? 'idle' : 'indexing'));
    hasUnreportedRebuild = true;
    events.emit(EVENTS.indexRebuilt);
  }

  function handleDamage() {
    rebuild ??= rebuildIndex()
      .catch((error) => events.emit(EVENTS.backgroundError, error))
      .finally(() => (rebuild = null));
  }

  /** Runs `task`, and once more after the rebuild that it starts by finding the index damaged. */
  function retryAfterRebuild(task) {
    return retryOnDamage(task, () => rebuild);
  }

  /** Runs a step of the launch, and once more with a new index if it finds the index damaged. */
  function runLaunchStep(runStep) {
    return retryOnDamage(runStep, async () => {
      await sources.runExclusive(getSourceIds(), replaceIndex);
      hasUnreportedRebuild = true;
    });
  }

  /**
   * Settles the source's interrupted operations. Resolves with the favorite `slots` that removing
   * it empties, its `trashedFileCount`, and the `stagedFiles` that an absent drive still has.
   */
  async function prepareSourceRemoval(sourceId) {
    const stagedFiles = await retryAfterRebuild(() =>
      fileOperations.prepareSourceRemoval(sourceId),
    );
    const trashedFileCount = (await retryAfterRebuild(trash.getDeletions))
      .filter((deletion) => deletion.sourceId === sourceId)
      .reduce((total, deletion) => total + deletion.fileCount, 0);
    return { slots: await favorites.getSourceSlots(sourceId), trashedFileCount, stagedFiles };
  }

  /** Removes a source with its index and tags. No file in its directory is changed. */
  async function removeSource(sourceId) {
    await retryAfterRebuild(() => fileOperations.prepareSourceRemoval(sourceId));
    await retryAfterRebuild(() => sources.deleteSource(sourceId));
    await fileOperations.forgetSource(sourceId);
    await previews.deleteViewerCopies();
    await sharing.deleteStagedFiles();
    // SQLite keeps copies of deleted rows in its logs and in pages that it has rebalanced.
    await retryAfterRebuild(compactDatabase);
  }

  /** Returns true once after each rebuild, so that the user is told once. */
  function takeRebuildNotice() {
    const hasNotice = hasUnreportedRebuild;
    hasUnreportedRebuild = false;
    return hasNotice;
  }

  return {
    start: () => events.on(EVENTS.databaseDamaged, handleDamage),
    runLaunchStep,
    clearIndex,
    prepareSourceRemoval,
    removeSource,
    takeRebuildNotice,
    waitUntilIdle: async () => rebuild,
  };
}

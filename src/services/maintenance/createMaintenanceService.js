import { CodedError } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { createMaintenanceRepository } from '@/database/maintenanceRepository';
import { migrateDatabase } from '@/database/migrateDatabase';

const isDamage = (error) => error.code === 'DATABASE_DAMAGED';

/** Clear index, Remove source and the rebuild of a damaged index: jobs that span all services. */
export function createMaintenanceService({
  database,
  events,
  previews,
  search,
  sharing,
  sources,
  thumbnails,
}) {
  const repository = createMaintenanceRepository(database);
  let rebuild = null;
  let hasUnreportedRebuild = false;

  const getSourceIds = () => sources.getSources().map((source) => source.id);

  /** Deletes files instead of rows, which needs neither free space nor a readable index. */
  async function replaceIndex() {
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

  /** Also deletes the search history and the cached copies. Sources stay idle until a scan. */
  async function clearIndex() {
    await rebuild;
    await sharing.deleteStagedFiles();
    await thumbnails.deleteAllThumbnails();
    // A source that was indexed only in part, or by an earlier release, has no stored sample.
    const indexedSources = sources.getSources().filter((source) => source.fileCount > 0);
    await Promise.allSettled(indexedSources.map(({ id }) => sources.saveSampleFiles(id)));
    await rebuild;
    await resetIndex(() => 'idle');
    await search.deleteHistory();
    await database.compact();
  }

  async function rebuildIndex() {
    if (!(await database.isUserDataIntact())) {
      throw new CodedError('USER_DATA_DAMAGED', 'The user database failed PRAGMA quick_check');
    }
    await resetIndex((source) => (source.indexStatus === 'idle' ? 'idle' : 'indexing'));
    hasUnreportedRebuild = true;
    events.emit(EVENTS.indexRebuilt);
  }

  function handleDamage() {
    rebuild ??= rebuildIndex()
      .catch((error) => events.emit(EVENTS.backgroundError, error))
      .finally(() => (rebuild = null));
  }

  /** Runs a step of the launch, and once more with a new index if it finds the index damaged. */
  async function runLaunchStep(runStep) {
    try {
      await runStep();
    } catch (error) {
      if (!isDamage(error)) {
        throw error;
      }
      await sources.runExclusive(getSourceIds(), replaceIndex);
      hasUnreportedRebuild = true;
      await runStep();
    }
  }

  /** Removes a source with its index and tags. No file in its directory is changed. */
  async function removeSource(sourceId) {
    await sources.deleteSource(sourceId).catch(async (error) => {
      if (!isDamage(error)) {
        throw error;
      }
      await rebuild;
      await sources.deleteSource(sourceId);
    });
    await previews.deleteViewerCopies();
    await sharing.deleteStagedFiles();
    // SQLite keeps copies of deleted rows in its logs and in pages that it has rebalanced.
    await database.compact().catch((error) => {
      if (!isDamage(error)) {
        throw error;
      }
      handleDamage();
    });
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
    removeSource,
    takeRebuildNotice,
    waitUntilIdle: async () => rebuild,
  };
}

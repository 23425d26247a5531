import { EVENTS } from '@/core/events';
import { createSourceRepository } from '@/database/sourceRepository';
import { createDirectoryPicks } from './createDirectoryPicks';
import { createLocationPermission } from './createLocationPermission';
import { createSourceAccess } from './createSourceAccess';
import { createSourceIndexes } from './createSourceIndexes';
import { createSourceLocks } from './createSourceLocks';
import { createSourceRegistry } from './createSourceRegistry';

/**
 * The added directories and their reachability. It emits `sourceAvailable` when a source may have
 * work for the indexing service: it was added, located, checked or changed by an exclusive task.
 */
export function createSourceService({
  database,
  events,
  fileSystem,
  permissions,
  scheduler,
  thumbnails,
}) {
  const repository = createSourceRepository(database);
  const registry = createSourceRegistry({ repository, events });
  const access = createSourceAccess({ fileSystem, scheduler, registry });
  const locks = createSourceLocks();
  const locationPermission = createLocationPermission({ permissions, events });
  const { getSource, getSources } = registry;

  async function start() {
    await locationPermission.refreshLocationAccess();
    await registry.loadSources();
    events.on(EVENTS.sourceIndexed, ({ sourceId }) =>
      repository
        .saveSampleFiles(sourceId)
        .catch((error) => events.emit(EVENTS.backgroundError, error)),
    );
  }

  async function checkSource(sourceId) {
    if ((await access.refreshAccess(sourceId)) === null) {
      events.emit(EVENTS.sourceAvailable, { sourceId });
    }
    return getSource(sourceId);
  }

  async function runLockedTask(sourceIds, task) {
    let changesBySourceId = new Map();
    try {
      return await task((reportedChanges) => (changesBySourceId = reportedChanges));
    } finally {
      for (const sourceId of sourceIds) {
        const diskChanges = changesBySourceId.get(sourceId) ?? null;
        events.emit(EVENTS.exclusiveTaskFinished, { sourceId, diskChanges });
      }
    }
  }

  /**
   * Runs `task(reportDiskChanges)` while no scan writes. The task can report its DiskChanges, in a
   * Map by source id. A running scan of a source without a report lists all its directories again.
   */
  async function runExclusive(sourceIds, task) {
    try {
      return await locks.runExclusive(sourceIds, () => runLockedTask(sourceIds, task));
    } finally {
      for (const sourceId of sourceIds) {
        await registry.refreshCounts(sourceId);
        if (getSource(sourceId)?.errorCode === null) {
          events.emit(EVENTS.sourceAvailable, { sourceId });
        }
      }
    }
  }

  return {
    start,
    getSources,
    getSource,
    checkSource,
    getExtent: repository.getExtent,
    renameSource: registry.renameSource,
    ...createDirectoryPicks({ access, events, registry, repository, runExclusive }),
    ...createSourceIndexes({ access, events, locks, registry, repository, thumbnails }),
    ...locationPermission,
    releaseUnusedAccess: access.releaseUnusedAccess,
    requireReachable: access.requireReachable,
    classifyError: access.classifyError,
    getEntryUri: access.getEntryUri,
    toRelativeUri: access.toRelativeUri,
    listDirectory: access.listDirectory,
    runExclusive,
    // For the indexing service.
    openSession: locks.openSession,
    cancelSession: locks.cancelSession,
    updateSource: registry.updateSource,
    saveSource: registry.saveSource,
    refreshCounts: registry.refreshCounts,
    saveSampleFiles: repository.saveSampleFiles,
  };
}

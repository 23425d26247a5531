import { EVENTS } from '@/core/events';
import { buildAttemptReset, createPipelineRepository } from '@/database/pipelineRepository';
import { createScanRepository } from '@/database/scanRepository';
import { createIndexer } from './createIndexer';
import { createMediaReader } from './createMediaReader';
import { createScanJobs, DEFAULT_LISTING_OPTIONS } from './createScanJobs';
import { createThumbnailAudit } from './createThumbnailAudit';
import { countUnfinishedFiles } from './progress';

const MINUTE_MS = 60_000;
const RESCAN_INTERVALS_MS = {
  local: 5 * MINUTE_MS,
  external: 60 * MINUTE_MS,
  network: 60 * MINUTE_MS,
};

/** Decides when sources are scanned. docs/indexing.md describes the parts. */
export function createIndexingService({
  appStorage,
  database,
  display,
  events,
  files,
  fileSystem,
  hasher,
  imageProcessor,
  previews,
  scheduler,
  sources,
  thumbnails,
  userData,
}) {
  const pipelineRepository = createPipelineRepository(database);
  const scanRepository = createScanRepository(database);
  const mediaReader = createMediaReader({
    appStorage,
    fileSystem,
    hasher,
    imageProcessor,
    previews,
    scheduler,
  });
  const { decodeGuard, hashFiles, lister, pipeline } = createIndexer({
    appStorage,
    database,
    events,
    files,
    scheduler,
    sources,
    thumbnails,
    userData,
    mediaReader,
  });
  const jobs = createScanJobs({ database, display, events, sources, userData, lister, pipeline });
  const audit = createThumbnailAudit({
    database,
    scheduler,
    sources,
    thumbnails,
    onFilesQueued: processQueuedFiles,
  });
  const runningTasks = new Set();

  const getSourceIds = () => sources.getSources().map((source) => source.id);

  /** The result never rejects, because most callers do not wait for it. */
  function trackTask(promise) {
    const task = promise
      .catch((error) => events.emit(EVENTS.backgroundError, error))
      .finally(() => runningTasks.delete(task));
    runningTasks.add(task);
    return task;
  }

  async function waitUntilIdle() {
    while (runningTasks.size > 0) {
      await Promise.all(runningTasks);
    }
  }

  function startScan(sourceId) {
    return trackTask(jobs.startJob(sourceId, DEFAULT_LISTING_OPTIONS));
  }

  function processQueuedFiles({ sourceId }) {
    const source = sources.getSource(sourceId);
    if (source?.status === 'ready' && countUnfinishedFiles(source) > 0 && !jobs.hasJob(sourceId)) {
      trackTask(jobs.startJob(sourceId, null));
    }
  }

  /**
   * Scans a source and checks the thumbnail files. Resolves when both have ended. A failure shows in
   * the source's status and `errorCode`.
   */
  async function scanSource(sourceId) {
    await Promise.all([startScan(sourceId), trackTask(audit.auditThumbnails())]);
    await jobs.waitForJob(sourceId);
  }

  /** Scans a source that lists nothing, and accepts that its files are gone. */
  function confirmEmptySource(sourceId) {
    return trackTask(jobs.startJob(sourceId, { isEmptyConfirmed: true }));
  }

  /** Leaves the source idle, also after a restart, until it is scanned again. */
  function pauseSource(sourceId) {
    return sources.runExclusive([sourceId], async () => {
      if (sources.getSource(sourceId).indexStatus === 'indexing') {
        await sources.saveSource(sourceId, { indexStatus: 'idle' });
      }
    });
  }

  function resumeWork({ sourceId }) {
    const source = sources.getSource(sourceId);
    if (source?.indexStatus === 'indexing' && !jobs.hasJob(sourceId)) {
      startScan(sourceId);
    } else {
      processQueuedFiles({ sourceId });
    }
    // A file operation may have renamed or deleted an unreadable directory.
    if (source?.unreadablePaths.length > 0) {
      trackTask(lister.loadUnreadablePaths(sourceId));
    }
  }

  async function isRescanDue({ id, indexStatus, kind, lastScan }) {
    if (indexStatus === 'idle') {
      return false;
    }
    if (sources.hasLocationAccess() && (await pipelineRepository.hasRedactedFiles(id))) {
      return true;
    }
    const hasCurrentScan = await scanRepository.hasCurrentScan(id);
    const hasExpired = Date.now() - lastScan > RESCAN_INTERVALS_MS[kind];
    return !jobs.hasJob(id) && (!hasCurrentScan || hasExpired);
  }

  async function refreshSource(sourceId) {
    const source = await sources.checkSource(sourceId);
    if (source?.errorCode === null && (await isRescanDue(source))) {
      startScan(sourceId);
    }
  }

  async function refreshSources() {
    await sources.refreshLocationAccess();
    await Promise.all(getSourceIds().map(refreshSource));
  }

  /** Checks every source and starts the scans that are due, without waiting for them. */
  function handleForeground() {
    return trackTask(refreshSources());
  }

  async function start() {
    await thumbnails.ensureDirectory();
    await decodeGuard.start();
    await Promise.all(getSourceIds().map(lister.loadUnreadablePaths));
    events.on(EVENTS.exclusiveTaskFinished, jobs.applyDiskChanges);
    events.on(EVENTS.sourceAvailable, resumeWork);
    events.on(EVENTS.sourceRelocated, ({ sourceId }) => startScan(sourceId));
    events.on(EVENTS.locationAccessGranted, handleForeground);
    trackTask(handleForeground().then(audit.auditThumbnails));
  }

  /** Reads the failed files of a source again, however often they have failed. */
  async function retryFailedFiles(sourceId) {
    await sources.requireReachable(sourceId);
    await database.executeBatch([buildAttemptReset(sourceId)]);
    await startScan(sourceId);
  }

  /**
   * Has every file read again and resolves once the scans have started. A source that is not
   * reachable keeps its index as it is until it returns.
   */
  async function reindex() {
    const sourceIds = getSourceIds();
    await scanRepository.requestReindex(sourceIds);
    sourceIds.forEach(startScan);
  }

  async function getIndexSize() {
    return (await pipelineRepository.getDatabaseSize()) + (await thumbnails.getTotalSize());
  }

  return {
    start,
    scanSource,
    confirmEmptySource,
    pauseSource,
    retryFailedFiles,
    handleForeground,
    handleBackground: () => trackTask(decodeGuard.discountRunningAttempts()),
    waitUntilIdle,
    prioritizeFiles: pipeline.prioritizeFiles,
    renewThumbnail: (file) => trackTask(audit.renewThumbnail(file)),
    hashFiles,
    getFailedRowIds: pipelineRepository.getFailedRowIds,
    reindex,
    getIndexSize,
    computeReferenceFeatures: mediaReader.computeReferenceFeatures,
  };
}

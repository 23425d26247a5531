import pLimit from 'p-limit';
import { EVENTS } from '@/core/events';
import { buildContentReset } from '@/database/listingRepository';
import { buildAttemptReset, createPipelineRepository } from '@/database/pipelineRepository';
import { createFileHasher } from './createFileHasher';
import { createLister } from './createLister';
import { createMediaReader } from './createMediaReader';
import { createMoveTracker } from './createMoveTracker';
import { createPipeline, READ_CONCURRENCY } from './createPipeline';
import { createScanJobs } from './createScanJobs';
import { createSteps } from './createSteps';
import { countUnfinishedFiles } from './progress';

const MINUTE_MS = 60_000;
const RESCAN_INTERVALS_MS = {
  local: 5 * MINUTE_MS,
  external: 60 * MINUTE_MS,
  network: 60 * MINUTE_MS,
};

/** Decides when sources are scanned. docs/indexing.md describes the parts. */
export function createIndexingService(services) {
  const { database, events, fileSystem, previews, sources, thumbnails } = services;
  const repository = createPipelineRepository(database);
  // One more than a single source uses, so that a stalled source does not stop the others.
  const limitReads = pLimit(READ_CONCURRENCY + 1);
  const mediaReader = createMediaReader(services);
  const { stepsByName, computeHashUpdate } = createSteps(services, { mediaReader });
  const moveTracker = createMoveTracker(services, { mediaReader, limitReads });
  const pipeline = createPipeline(services, { stepsByName, limitReads });
  const lister = createLister(services, { moveTracker, pipeline });
  const jobs = createScanJobs(services, { lister, pipeline, moveTracker });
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

  /** Resolves when the scan has ended. A failure shows in the source's status and `errorCode`. */
  function scanSource(sourceId) {
    return trackTask(jobs.startJob(sourceId, { isEmptyConfirmed: false }));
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
    if (!source || jobs.hasJob(sourceId)) {
      return;
    }
    if (source.indexStatus === 'indexing') {
      scanSource(sourceId);
    } else if (source.indexStatus === 'ready' && countUnfinishedFiles(source) > 0) {
      trackTask(jobs.startJob(sourceId, null));
    }
  }

  async function isRescanDue({ id, indexStatus, kind, lastScan }) {
    if (indexStatus === 'idle') {
      return false;
    }
    if (sources.hasLocationAccess() && (await repository.hasRedactedFiles(id))) {
      return true;
    }
    // A restored backup has the sources but no index, and so no finished scan.
    const hasIndex = (await repository.getFinishedScans()).has(id);
    return !jobs.hasJob(id) && (!hasIndex || Date.now() - lastScan > RESCAN_INTERVALS_MS[kind]);
  }

  async function refreshSource(sourceId) {
    const source = await sources.checkSource(sourceId);
    if (source?.errorCode === null && (await isRescanDue(source))) {
      scanSource(sourceId);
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
    events.on(EVENTS.sourceAvailable, resumeWork);
    events.on(EVENTS.sourceRelocated, ({ sourceId }) => scanSource(sourceId));
    events.on(EVENTS.sourceRemoved, () => trackTask(previews.deleteViewerCopies()));
    events.on(EVENTS.locationAccessGranted, handleForeground);
    handleForeground();
  }

  /** Reads the failed files of a source again, however often they have failed. */
  async function retryFailedFiles(sourceId) {
    await sources.requireReachable(sourceId);
    await database.executeBatch([buildAttemptReset(sourceId)]);
    await scanSource(sourceId);
  }

  async function resetSource(sourceId) {
    await sources.saveSource(sourceId, { indexStatus: 'indexing' });
    await sources.forEachFilePage(sourceId, async (page) => {
      await database.executeBatch(buildContentReset(page.map((file) => file.rowId)));
      await thumbnails.deleteThumbnails(page.map((file) => file.thumbnailName));
    });
    events.emit(EVENTS.filesChanged, { sourceId, rowIds: null, isStructural: true });
  }

  async function reindexSource(sourceId) {
    const source = await sources.checkSource(sourceId);
    if (source?.errorCode === null && (await lister.hasEntries(sourceId))) {
      await sources.runExclusive([sourceId], () => resetSource(sourceId));
    }
    scanSource(sourceId);
  }

  /**
   * Queues every file to be read again and resolves once the scans have started. A source that is
   * not reachable keeps its index, because its thumbnails could not be made again.
   */
  async function reindex() {
    await moveTracker.refreshUserHashes();
    await Promise.all(getSourceIds().map(reindexSource));
  }

  /** Deletes all rows, thumbnails and viewer copies. Sources stay idle until they are scanned. */
  async function clearIndex() {
    const sourceIds = getSourceIds();
    await sources.runExclusive(sourceIds, async () => {
      await moveTracker.refreshUserHashes();
      for (const sourceId of sourceIds) {
        await sources.deleteIndex(sourceId);
      }
      await thumbnails.deleteAllThumbnails();
      await previews.deleteViewerCopies();
      await database.compactIndex();
    });
    events.emit(EVENTS.indexCleared);
  }

  async function getIndexSize() {
    return (await repository.getDatabaseSize()) + (await thumbnails.getTotalSize());
  }

  /** For a file outside the index. The caller moves or deletes the file at `thumbnailUri`. */
  async function computeReferenceFeatures(uri) {
    const { name, sizeBytes } = await fileSystem.statFile(uri);
    const { info } = await mediaReader.readInfo({ uri, name, sizeBytes: sizeBytes ?? 0 });
    const thumbnailUri = await mediaReader.renderThumbnail({ ...info, uri, name });
    const features = await mediaReader.computeFeatures(thumbnailUri);
    return { ...features, thumbnailUri, metadata: info.metadata };
  }

  return {
    start,
    scanSource,
    confirmEmptySource,
    pauseSource,
    retryFailedFiles,
    handleForeground,
    waitUntilIdle,
    prioritizeFiles: pipeline.prioritizeFiles,
    hashFiles: createFileHasher(services, { computeHashUpdate, limitReads }),
    getFailedRowIds: repository.getFailedRowIds,
    reindex,
    clearIndex,
    getIndexSize,
    computeReferenceFeatures,
  };
}

import { throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { createPipelineRepository } from '@/database/pipelineRepository';
import { createScanRepository } from '@/database/scanRepository';
import { createListingState } from './createLister';
import { createProgressEstimator, LISTING_PROGRESS } from './progress';

export const DEFAULT_LISTING_OPTIONS = { isEmptyConfirmed: false };

function waitForAbort(signal) {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

/**
 * Runs at most one job for each source, for as long as its `indexStatus` is `indexing`. A job
 * whose session is cancelled opens another and continues from what the index and its `listing` hold.
 */
export function createScanJobs({ database, display, events, sources, userData, lister, pipeline }) {
  const pipelineRepository = createPipelineRepository(database);
  const scanRepository = createScanRepository(database);
  const jobs = new Map();

  const isIndexing = (sourceId) => sources.getSource(sourceId)?.indexStatus === 'indexing';

  async function finishJob({ sourceId, signal }, job) {
    if (job.hasListed) {
      await scanRepository.recordFinishedScan(sourceId);
    }
    throwIfCancelled(signal);
    const lastScan = job.hasListed ? Date.now() : sources.getSource(sourceId).lastScan;
    await sources.saveSource(sourceId, { indexStatus: 'ready', lastScan });
    events.emit(EVENTS.sourceIndexed, { sourceId });
  }

  async function runSession(session, job) {
    const { sourceId, signal } = session;
    await sources.requireReachable(sourceId);
    // A row must not count as upgraded before a listing has looked for its sidecars.
    if (!job.hasListed && !(await scanRepository.hasCurrentScan(sourceId))) {
      job.listing ??= createListingState(DEFAULT_LISTING_OPTIONS);
    }
    throwIfCancelled(signal);
    if (job.listing !== null) {
      sources.updateSource(sourceId, { progress: LISTING_PROGRESS });
      await lister.listSource(session, job.listing);
      throwIfCancelled(signal);
      job.listing = null;
      job.hasListed = true;
    }
    const publishProgress = async () => {
      const outdatedCount = await pipelineRepository.countOutdatedFiles(sourceId);
      throwIfCancelled(signal);
      const counts = { ...sources.getSource(sourceId), outdatedCount };
      sources.updateSource(sourceId, { progress: job.estimateProgress(counts, Date.now()) });
    };
    await pipeline.processSource(session, { onProgress: publishProgress });
    throwIfCancelled(signal);
    const { unreadablePaths } = sources.getSource(sourceId);
    await userData.reconcileSource(session, { unreadablePaths });
    await session.runWrite(() => finishJob(session, job));
  }

  /** Returns the error that ended the job, or null. */
  async function runSessions(sourceId, job) {
    while (isIndexing(sourceId)) {
      const session = await sources.openSession(sourceId);
      try {
        if (isIndexing(sourceId)) {
          // A cancelled session may still wait for a read. It can no longer write, so it is left.
          await Promise.race([runSession(session, job), waitForAbort(session.signal)]);
        }
      } catch (error) {
        if (!session.signal.aborted) {
          return error;
        }
      }
    }
    return null;
  }

  /** Android refuses this without a visible activity, which is no reason to stop indexing. */
  function setKeepAwake(sourceId, isEnabled) {
    return Promise.allSettled([display.setKeepAwake(`indexing-${sourceId}`, isEnabled)]);
  }

  async function runJob(sourceId, job, statusWrite) {
    let error = null;
    setKeepAwake(sourceId, true);
    do {
      error = await statusWrite.then(() => runSessions(sourceId, job)).catch((cause) => cause);
    } while (error === null && isIndexing(sourceId));
    sources.cancelSession(sourceId);
    jobs.delete(sourceId);
    const hasScanFailed = error !== null && !sources.getSource(sourceId)?.accessErrorCode;
    sources.updateSource(sourceId, {
      progress: null,
      scanErrorCode: hasScanFailed ? (error.code ?? 'IO_ERROR') : null,
    });
    await setKeepAwake(sourceId, false);
  }

  /**
   * Starts or restarts the job of a source. With null `listingOptions` it only processes queued
   * files. Resolves when the job has ended; a failure shows in the source's `errorCode`.
   */
  function startJob(sourceId, listingOptions) {
    const statusWrite = sources.saveSource(sourceId, {
      indexStatus: 'indexing',
      scanErrorCode: null,
    });
    const listing = listingOptions && createListingState(listingOptions);
    const runningJob = jobs.get(sourceId);
    if (runningJob) {
      runningJob.listing = listing;
      sources.cancelSession(sourceId);
      return statusWrite.then(() => runningJob.completion);
    }
    const job = { listing, hasListed: false, estimateProgress: createProgressEstimator() };
    jobs.set(sourceId, job);
    job.completion = runJob(sourceId, job, statusWrite);
    return job.completion;
  }

  /** Tells the job of a source, if it has one, what it must list again after an exclusive task. */
  function applyDiskChanges({ sourceId, diskChanges }) {
    const job = jobs.get(sourceId);
    if (job?.listing && diskChanges !== null) {
      job.listing.visitCache.invalidateVisits(diskChanges);
    } else if (job && (diskChanges === null || diskChanges.isIndexStale)) {
      job.listing = createListingState(job.listing ?? DEFAULT_LISTING_OPTIONS);
    }
  }

  return {
    startJob,
    applyDiskChanges,
    hasJob: (sourceId) => jobs.has(sourceId),
    waitForJob: async (sourceId) => jobs.get(sourceId)?.completion,
  };
}

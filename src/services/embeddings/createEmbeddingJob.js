import { EVENTS } from '@/core/events';
import { buildEmbeddingInsert } from '@/database/embeddingRepository';

const CONCURRENT_REQUEST_COUNT = 4;

/** The file stays queued: its thumbnail was replaced meanwhile, or AI search was turned off. */
const SKIPPED_ERROR_CODES = ['DECODE_FAILED', 'AI_DISABLED'];

/**
 * The `embedded` step of indexing. It works from cached thumbnails, so it needs no source to be
 * reachable. Its progress is `{ status, embeddedCount, totalCount }`, where `status` is idle,
 * running or interrupted.
 */
export function createEmbeddingJob({
  database,
  embedder,
  ensureCodes,
  events,
  modelName,
  repository,
  scheduler,
  thumbnails,
}) {
  let progress = { status: 'idle', embeddedCount: 0, totalCount: 0 };
  let runningTask = null;
  let isPassRequested = false;
  // It is kept after an interrupted pass, so that one image the server refuses cannot block the rest.
  let lastRowId = 0;

  function publishProgress(changes) {
    progress = { ...progress, ...changes };
    events.emit(EVENTS.embeddingProgress, progress);
  }

  async function embedFile(file) {
    const vector = await embedder.embedImage(thumbnails.getThumbnailUri(file.thumbnailName));
    return buildEmbeddingInsert(file, modelName, vector);
  }

  /** Stores the vectors that arrived, then throws the first failure. */
  async function embedFiles(files) {
    const outcomes = await Promise.allSettled(files.map(embedFile));
    const inserts = outcomes.filter(({ status }) => status === 'fulfilled');
    await database.executeBatch(inserts.flatMap(({ value }) => value));
    publishProgress({ embeddedCount: progress.embeddedCount + inserts.length });
    const failure = outcomes.find(
      ({ status, reason }) => status === 'rejected' && !SKIPPED_ERROR_CODES.includes(reason.code),
    );
    if (failure) {
      throw failure.reason;
    }
  }

  async function runPass() {
    publishProgress({ status: 'running', ...(await repository.getCounts()) });
    while (embedder.isEnabled()) {
      await scheduler.waitUntilResumed();
      const files = await repository.getQueuedFiles(lastRowId, CONCURRENT_REQUEST_COUNT);
      if (files.length === 0) {
        break;
      }
      lastRowId = files.at(-1).rowId;
      await embedFiles(files);
    }
    lastRowId = 0;
  }

  /** Returns the status that the job ends in. */
  async function runPasses() {
    try {
      while (isPassRequested) {
        // A pass that starts in the middle is followed by one for the files before that point.
        isPassRequested = lastRowId > 0;
        await runPass();
      }
      return 'idle';
    } catch (error) {
      isPassRequested = false;
      if (error.code !== 'EMBEDDING_UNAVAILABLE') {
        events.emit(EVENTS.backgroundError, error);
      }
      return 'interrupted';
    }
  }

  async function runJob() {
    try {
      while (isPassRequested) {
        const status = await runPasses();
        publishProgress({ status, ...(await repository.getCounts()) });
        await ensureCodes();
      }
    } catch (error) {
      events.emit(EVENTS.backgroundError, error);
    } finally {
      runningTask = null;
    }
  }

  /** Embeds the queued files, if AI search is on. It never rejects. */
  async function embedQueuedFiles() {
    if (embedder.isEnabled()) {
      isPassRequested = true;
      runningTask ??= runJob();
      await runningTask;
    }
  }

  async function refreshCounts() {
    publishProgress(await repository.getCounts());
  }

  return {
    embedQueuedFiles,
    refreshCounts,
    getProgress: () => progress,
    waitUntilIdle: async () => runningTask,
  };
}

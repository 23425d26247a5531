import pLimit from 'p-limit';
import { isCancellation, throwIfCancelled } from '@/core/errors';
import {
  buildFailureUpdate,
  buildUndecodableUpdate,
  createPipelineRepository,
} from '@/database/pipelineRepository';
import { isDecodeFailureExpected } from '@/formats/mediaTypes';
import { requireFreeSpace } from './indexSpace';
import { countRenderedFiles, COVER_FILE_COUNT } from './progress';

export const READ_CONCURRENCY = 3;
// The spare workers compute features and store thumbnails while the others read the source.
const WORKER_COUNT = READ_CONCURRENCY + 2;

const BATCH_SIZE = 96;
export const WRITE_INTERVAL_MS = 1000;

// Failures of the phone's own storage. They end the job and do not count against a file.
const APP_ERROR_CODES = ['NO_SPACE', 'DATABASE_ERROR', 'DATABASE_DAMAGED'];
const DECODING_STEP_NAMES = ['thumbnail', 'thumbnailAndHash'];
const METADATA_STEP_NAMES = ['metadata', 'upgrade'];

function buildFailureResult(file, error) {
  if (error.code === 'DECODE_FAILED' && isDecodeFailureExpected(file.format)) {
    const statements = buildUndecodableUpdate(file.rowId);
    return { statements, replacedThumbnailName: file.thumbnailName };
  }
  return { statements: [buildFailureUpdate(file.rowId, error.code ?? 'CORRUPT_FILE')] };
}

/** The second part of a scan: takes the queued files of a source through the steps, in batches. */
export function createPipeline({
  appStorage,
  database,
  scheduler,
  sources,
  thumbnails,
  userData,
  decodeGuard,
  limitReads,
  stepsByName,
  writeBatch,
}) {
  const repository = createPipelineRepository(database);
  let visibleRowIds = [];

  function getVisibleSelections() {
    const stepNames = visibleRowIds.length > 0 ? ['metadata', 'thumbnail'] : [];
    return stepNames.map((stepName) => ({ stepName, rowIds: visibleRowIds }));
  }

  /** Files on screen and the source's cover come first. Then each step ends before the next. */
  function getSelections(sourceId) {
    const source = sources.getSource(sourceId);
    const lacksCover = countRenderedFiles(source) < COVER_FILE_COUNT;
    // On a drive or share, a hash that needs a transfer of its own waits for all thumbnails.
    const stepNames = [
      'metadata',
      source.kind === 'local' ? 'thumbnailAndHash' : 'thumbnail',
      'hash',
      'upgrade',
    ];
    return [
      ...getVisibleSelections(),
      ...(lacksCover ? [{ stepName: 'thumbnail', limit: COVER_FILE_COUNT }] : []),
      ...stepNames.map((stepName) => ({ stepName })),
    ];
  }

  async function selectBatch(sourceId, selections) {
    for (const selection of selections) {
      const files = await repository.getQueuedFiles({ sourceId, limit: BATCH_SIZE, ...selection });
      if (files.length > 0) {
        return { stepName: selection.stepName, files };
      }
    }
    return null;
  }

  /** Stores a failure of the file. Rejects when the source is lost or the phone is full. */
  async function runStep(stepName, file, limitRead) {
    try {
      return await stepsByName[stepName](file, limitRead);
    } catch (error) {
      const cause = await sources.classifyError(file.sourceId, error);
      if (cause !== error || isCancellation(error) || APP_ERROR_CODES.includes(error.code)) {
        throw cause;
      }
      // A decoder that cannot write its output may report that as a damaged file.
      await requireFreeSpace(appStorage);
      return buildFailureResult(file, error);
    }
  }

  async function storeResults(session, stepName, results) {
    const rowIds = results.map((result) => result.rowId);
    let isStored = false;
    try {
      await writeBatch(
        session,
        results.flatMap((result) => result.statements),
        {
          rowIds,
          isStructural: METADATA_STEP_NAMES.includes(stepName),
          afterWrite() {
            isStored = true;
            return userData.verifyFiles(rowIds);
          },
        },
      );
    } finally {
      await thumbnails.deleteThumbnails(
        results.map((result) => (isStored ? result.replacedThumbnailName : result.thumbnailName)),
      );
    }
  }

  /** Applies the source's limit and the app's. A cancelled session starts no further read. */
  function createReadLimit({ signal }) {
    const limitSourceReads = pLimit(READ_CONCURRENCY);
    return (read) =>
      limitSourceReads(limitReads, () => {
        throwIfCancelled(signal);
        return read();
      });
  }

  /**
   * Stores the results every WRITE_INTERVAL_MS while the other workers keep reading. The batch ends
   * at such a write instead when other files have come on screen.
   */
  async function runWorkers(session, { stepName, files }, onProgress) {
    const initialVisibleRowIds = visibleRowIds;
    const limitRead = createReadLimit(session);
    const results = [];
    let writeTime = Date.now() + WRITE_INTERVAL_MS;

    async function runWorker() {
      while (files.length > 0 && !session.signal.aborted) {
        const file = files.shift();
        const result = await runStep(stepName, file, limitRead);
        results.push({ ...result, rowId: file.rowId });
        if (Date.now() >= writeTime) {
          if (visibleRowIds !== initialVisibleRowIds) {
            return;
          }
          writeTime = Date.now() + WRITE_INTERVAL_MS;
          await storeResults(session, stepName, results.splice(0));
          await onProgress?.();
        }
        await scheduler.waitUntilResumed();
      }
    }

    const outcomes = await Promise.allSettled(Array.from({ length: WORKER_COUNT }, runWorker));
    await storeResults(session, stepName, results);
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  }

  async function runBatch(session, batch, onProgress) {
    await requireFreeSpace(appStorage);
    const processFiles = () => runWorkers(session, batch, onProgress);
    await (DECODING_STEP_NAMES.includes(batch.stepName)
      ? decodeGuard.recordBatch(batch.files, processFiles)
      : processFiles());
  }

  async function processSource(session, { onProgress }) {
    const selectNextBatch = () => selectBatch(session.sourceId, getSelections(session.sourceId));
    for (let batch = await selectNextBatch(); batch !== null; batch = await selectNextBatch()) {
      await onProgress();
      await runBatch(session, batch, onProgress);
      await scheduler.yieldThread(session.signal);
    }
  }

  /** Runs one batch of the files on screen, so that a long listing does not leave them blank. */
  async function processVisibleFiles(session) {
    const batch = await selectBatch(session.sourceId, getVisibleSelections());
    if (batch !== null) {
      await runBatch(session, batch);
    }
  }

  function prioritizeFiles(rowIds) {
    visibleRowIds = Array.from(rowIds);
  }

  return { processSource, processVisibleFiles, prioritizeFiles };
}

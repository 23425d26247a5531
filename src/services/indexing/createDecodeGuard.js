import { Semaphore } from 'async-mutex';
import pLimit from 'p-limit';
import { createDecodeAttemptRepository } from '@/database/decodeAttemptRepository';
import { buildFinalFailureUpdate } from '@/database/pipelineRepository';

export const MIN_LARGE_FILE_BYTES = 24_000_000;
/** Most RAW files are shown through their embedded JPEG, which is a small part of them. */
const MIN_LARGE_RAW_FILE_BYTES = 100_000_000;
const MIN_LARGE_PIXEL_COUNT = 64_000_000;

const MAX_INTERRUPTED_ATTEMPT_COUNT = 2;
/** More than ever run at once. A decode that takes all of them runs alone. */
const DECODE_SLOT_COUNT = 32;

/** A video is never large, because only its first frame is read. */
function isLargeImage({ mediaType, isRaw, sizeBytes, width, height }) {
  if (isRaw) {
    return sizeBytes >= MIN_LARGE_RAW_FILE_BYTES;
  }
  return (
    mediaType === 'image' &&
    (sizeBytes >= MIN_LARGE_FILE_BYTES || width * height >= MIN_LARGE_PIXEL_COUNT)
  );
}

/**
 * Finds the file whose decoding ends the process, which no `catch` sees. Decodes are recorded before
 * they start. After a kill, each recorded file is decoded alone, and it fails with DECODER_CRASHED
 * once MAX_INTERRUPTED_ATTEMPT_COUNT of its own attempts were interrupted.
 */
export function createDecodeGuard({ database, scheduler, sources }) {
  const repository = createDecodeAttemptRepository(database);
  const decodeSlots = new Semaphore(DECODE_SLOT_COUNT);
  const limitLargeDecodes = pLimit(1);
  // By row id, for the files that an earlier process was decoding when it ended.
  const interruptedCounts = new Map();
  const countedRowIds = new Set();

  async function failFiles(attempts) {
    const rowIds = attempts.map(({ rowId }) => rowId);
    await database.executeBatch(
      rowIds.map((rowId) => buildFinalFailureUpdate(rowId, 'DECODER_CRASHED')),
    );
    await repository.deleteAttempts(rowIds);
    await Promise.all(attempts.map(({ sourceId }) => sources.refreshCounts(sourceId)));
  }

  async function start() {
    const exhaustedAttempts = [];
    for (const attempt of await repository.getAttempts()) {
      if (attempt.attemptCount >= MAX_INTERRUPTED_ATTEMPT_COUNT) {
        exhaustedAttempts.push(attempt);
      } else {
        interruptedCounts.set(attempt.rowId, attempt.attemptCount);
      }
    }
    if (exhaustedAttempts.length > 0) {
      await failFiles(exhaustedAttempts);
    }
  }

  /** Records all `files` for the duration of `runBatch`, with one write and no counted attempt. */
  async function recordBatch(files, runBatch) {
    const rowIds = files.map(({ rowId }) => rowId).filter((rowId) => !interruptedCounts.has(rowId));
    await repository.saveAttempts(rowIds, 0);
    try {
      return await runBatch();
    } finally {
      await repository.deleteAttempts(rowIds);
    }
  }

  async function runCountedAttempt(rowId, decode) {
    await scheduler.waitUntilResumed();
    countedRowIds.add(rowId);
    try {
      await repository.saveAttempts([rowId], (interruptedCounts.get(rowId) ?? 0) + 1);
      return await decode();
    } finally {
      countedRowIds.delete(rowId);
      interruptedCounts.delete(rowId);
      await repository.deleteAttempts([rowId]);
    }
  }

  /** Resolves with the result of `decode`. Large images are decoded one at a time. */
  function runDecode(file, decode) {
    const runAttempt = () => runCountedAttempt(file.rowId, decode);
    if (interruptedCounts.has(file.rowId)) {
      return decodeSlots.runExclusive(runAttempt, DECODE_SLOT_COUNT);
    }
    return isLargeImage(file)
      ? limitLargeDecodes(() => decodeSlots.runExclusive(runAttempt))
      : decodeSlots.runExclusive(decode);
  }

  /** Once the user has left the app, the end of the process is no evidence against a file. */
  async function discountRunningAttempts() {
    await Promise.all(
      Array.from(countedRowIds, (rowId) =>
        repository.saveAttempts([rowId], interruptedCounts.get(rowId) ?? 0),
      ),
    );
  }

  return { start, recordBatch, runDecode, discountRunningAttempts };
}

import pLimit from 'p-limit';
import { createBatchWriter } from './batches';
import { createDecodeGuard } from './createDecodeGuard';
import { createDirectoryWalker } from './createDirectoryWalker';
import { createFileHasher } from './createFileHasher';
import { createLister } from './createLister';
import { createMoveTracker } from './createMoveTracker';
import { createPipeline, READ_CONCURRENCY } from './createPipeline';
import { createShiftDetector } from './createShiftDetector';
import { createSteps } from './createSteps';

/** Builds the parts that read sources. They share one limit on the reads that run at once. */
export function createIndexer({
  appStorage,
  database,
  events,
  favorites,
  files,
  scheduler,
  sources,
  tags,
  thumbnails,
  mediaReader,
}) {
  // One more than a single source uses, so that a stalled source does not stop the others.
  const limitReads = pLimit(READ_CONCURRENCY + 1);
  const writeBatch = createBatchWriter({ database, events, sources });
  const decodeGuard = createDecodeGuard({ database, scheduler, sources });
  const { stepsByName, computeHashUpdate } = createSteps({
    sources,
    thumbnails,
    decodeGuard,
    mediaReader,
  });
  const pipeline = createPipeline({
    appStorage,
    database,
    scheduler,
    sources,
    thumbnails,
    decodeGuard,
    limitReads,
    stepsByName,
    writeBatch,
  });
  const walker = createDirectoryWalker({
    appStorage,
    database,
    scheduler,
    sources,
    thumbnails,
    detectShifts: createShiftDetector({ database, sources, mediaReader, limitReads }),
    processVisibleFiles: pipeline.processVisibleFiles,
    writeBatch,
  });
  const moveTracker = createMoveTracker(
    { database, events, favorites, sources, tags },
    { mediaReader, limitReads },
  );
  const lister = createLister({ database, sources, thumbnails, moveTracker, walker, writeBatch });
  const hashFiles = createFileHasher({
    database,
    events,
    files,
    scheduler,
    sources,
    computeHashUpdate,
    limitReads,
  });
  return { decodeGuard, hashFiles, lister, moveTracker, pipeline };
}

import pLimit from 'p-limit';
import { throwIfCancelled } from '@/core/errors';
import { createBatchWriter } from './batches';
import { createDecodeGuard } from './createDecodeGuard';
import { createDirectoryWalker } from './createDirectoryWalker';
import { createFileHasher } from './createFileHasher';
import { createLister } from './createLister';
import { createPipeline, READ_CONCURRENCY } from './createPipeline';
import { createShiftDetector } from './createShiftDetector';
import { createSteps } from './createSteps';
import { createMoveTracker } from './moves/createMoveTracker';
import { createSwapDetector } from './moves/createSwapDetector';

/** Builds the parts that read sources. They share one limit on the reads that run at once. */
export function createIndexer({
  appStorage,
  database,
  events,
  files,
  scheduler,
  sources,
  thumbnails,
  userData,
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

  function readHeaderHash(file, signal) {
    return limitReads(() => {
      throwIfCancelled(signal);
      return mediaReader.readHeaderHash(sources.getEntryUri(file));
    });
  }

  const pipeline = createPipeline({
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
  });
  const walker = createDirectoryWalker({
    appStorage,
    database,
    scheduler,
    sources,
    thumbnails,
    userData,
    detectShifts: createShiftDetector({ database, sources, readHeaderHash }),
    processVisibleFiles: pipeline.processVisibleFiles,
    writeBatch,
  });
  const { followMoves } = createMoveTracker({
    database,
    events,
    scheduler,
    userData,
    readHeaderHash,
    writeBatch,
  });
  const detectSwaps = createSwapDetector({
    database,
    scheduler,
    thumbnails,
    userData,
    readHeaderHash,
    writeBatch,
  });
  const lister = createLister({
    database,
    sources,
    thumbnails,
    detectSwaps,
    followMoves,
    walker,
    writeBatch,
  });
  const hashFiles = createFileHasher({
    database,
    events,
    files,
    scheduler,
    sources,
    userData,
    computeHashUpdate,
    limitReads,
  });
  return { decodeGuard, hashFiles, lister, pipeline };
}

import pLimit from 'p-limit';
import { MIN_COSINE } from '@/algorithms/duplicates/pictureMatching';
import { VERDICT } from '@/algorithms/duplicates/pixels/pixelComparison';
import { throwIfCancelled } from '@/core/errors';
import { forEachBatch, mapInSlices } from '@/core/slices';
import { createAssessmentRepository } from '@/database/assessmentRepository';
import { createDuplicateSearchRepository } from '@/database/duplicateSearchRepository';
import { createPixelComparer } from './createPixelComparer';
import { createSidecarComparer } from './createSidecarComparer';
import { createVerdictCache } from './createVerdictCache';
import { assessAttachments, assessContent, combineAssessments } from './decision';
import { orderPair } from './pictureGeometry';
import { createGuardedReader } from './readFailures';
import { screenPair } from './screening';

const BATCH_SIZE = 200;
/** One pair is decoded natively while JavaScript compares another. */
const READ_CONCURRENCY = 2;

async function assessPair({ keptFile, file, reason, pixelPair }, { getVerdict, getSidecarState }) {
  if (reason) {
    return { reason, advantages: [] };
  }
  const assessments = [];
  if (pixelPair) {
    const verdict = await getVerdict(pixelPair);
    if (verdict === null || verdict === VERDICT.different) {
      return { reason: verdict === null ? 'unverified' : 'difference', advantages: [] };
    }
    const { isMemberFirst } = pixelPair;
    assessments.push(assessContent(file, keptFile, { verdict, isMemberFirst }));
  }
  assessments.push(assessAttachments(file, keptFile, await getSidecarState(file, keptFile)));
  return combineAssessments(assessments);
}

/**
 * Returns `assessPairs(pairs, { level, signal, onProgress })`, the one function that decides whether
 * a file may be marked against a kept file. For each `[keptRowId, rowId]` it resolves with
 * `{ reason, advantages }` (codes.js). docs/duplicate-detection.md states the rules.
 */
export function createAssessor({
  appStorage,
  database,
  fileSystem,
  imageProcessor,
  scheduler,
  sources,
}) {
  const repository = createAssessmentRepository(database);
  const { selectSimilarPairs } = createDuplicateSearchRepository(database);
  const comparePixels = createPixelComparer({
    appStorage,
    fileSystem,
    imageProcessor,
    scheduler,
    sources,
  });
  const limitReads = pLimit(READ_CONCURRENCY);

  /** Returns each pair's files and its result of screenPair, with `pixelPair` if pixels decide. */
  async function screenPairs(pairs, level) {
    const files = await repository.getComparedFiles(pairs.flat(), level);
    const filesByRowId = new Map(files.map((file) => [file.rowId, file]));
    const similarPairIndexes = new Set(
      level === 'loose' ? await selectSimilarPairs(pairs, MIN_COSINE) : [],
    );
    return mapInSlices(scheduler, pairs, (rowIds, index) => {
      const [keptFile, file] = rowIds.map((rowId) => filesByRowId.get(rowId));
      const hasSimilarEmbedding = similarPairIndexes.has(index);
      const { reason, orientationIndex } = screenPair({
        keptFile,
        file,
        level,
        hasSimilarEmbedding,
      });
      const pixelPair =
        orientationIndex === undefined ? null : orderPair(keptFile, file, orientationIndex);
      return { keptFile, file, reason, pixelPair };
    });
  }

  return async function assessPairs(pairs, { level, signal, onProgress }) {
    const readIfPossible = createGuardedReader({ sources });
    const compareSidecars = createSidecarComparer({ fileSystem, scheduler, sources });
    const assessments = [];
    let assessedCount = 0;

    function readFiles(files, read) {
      return limitReads(async () => {
        await scheduler.waitUntilResumed();
        throwIfCancelled(signal);
        const result = await readIfPossible(files, read);
        onProgress?.(assessedCount / pairs.length);
        return result;
      });
    }

    async function getSidecarState(file, keptFile) {
      if (file.hasCurrentMetadata && !file.hasSidecars) {
        return 'held';
      }
      const state = await readFiles([file, keptFile], () => compareSidecars(file, keptFile));
      return state ?? 'unknown';
    }

    const { loadVerdicts, getVerdict, deleteUnusedVerdicts } = createVerdictCache({
      repository,
      computeVerdict: (pair) =>
        readFiles([pair.first, pair.second], () => comparePixels(pair, signal)),
    });

    const batchOptions = { batchSize: BATCH_SIZE, scheduler, signal, onProgress };
    await forEachBatch(pairs, batchOptions, async (batch) => {
      const screenedPairs = await screenPairs(batch, level);
      await loadVerdicts(screenedPairs.map(({ pixelPair }) => pixelPair).filter(Boolean));
      const results = screenedPairs.map(async (pair) => {
        const assessment = await assessPair(pair, { getVerdict, getSidecarState });
        assessedCount += 1;
        return assessment;
      });
      assessments.push(...(await Promise.all(results)));
    });
    await deleteUnusedVerdicts();
    return assessments;
  };
}

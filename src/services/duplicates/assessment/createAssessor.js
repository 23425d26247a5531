import pLimit from 'p-limit';
import { MIN_COSINE } from '@/algorithms/duplicates/pictureMatching';
import { VERDICT } from '@/algorithms/duplicates/pixels/verdicts';
import { throwIfCancelled } from '@/core/errors';
import { forEachBatch, mapInSlices } from '@/core/slices';
import { createAssessmentRepository } from '@/database/assessmentRepository';
import { createDuplicateSearchRepository } from '@/database/duplicateSearchRepository';
import { createPixelComparer } from './createPixelComparer';
import { createSidecarComparer } from './createSidecarComparer';
import { createVerdictCache, NO_VERDICT } from './createVerdictCache';
import { assessAttachments, assessContent, combineAssessments } from './decision';
import { orderPair } from './pictureGeometry';
import { createGuardedReader } from './readFailures';
import { screenPair } from './screening';

const BATCH_SIZE = 200;
/** One pair is decoded natively while JavaScript compares another. */
const READ_CONCURRENCY = 2;

const REASONS_BY_VERDICT = {
  [VERDICT.different]: 'difference',
  [NO_VERDICT.queued]: 'queued',
  [NO_VERDICT.unreadable]: 'unverified',
};

async function assessPair({ keptFile, file, reason, pixelPair }, { getVerdict, getSidecarState }) {
  if (reason) {
    return { reason, advantages: [] };
  }
  const assessments = [];
  if (pixelPair) {
    const verdict = await getVerdict(pixelPair);
    if (verdict in REASONS_BY_VERDICT) {
      return { reason: REASONS_BY_VERDICT[verdict], advantages: [] };
    }
    const { isMemberFirst } = pixelPair;
    assessments.push(assessContent(file, keptFile, { verdict, isMemberFirst }));
  }
  assessments.push(assessAttachments(file, keptFile, await getSidecarState(file, keptFile)));
  return combineAssessments(assessments);
}

/**
 * Returns `startAssessment({ level, signal, canDecode })`. That returns `assessPairs(pairs,
 * onProgress)`, the one function that decides whether a file may be marked against a kept file. For
 * each `[keptRowId, rowId]` it resolves with `{ reason, advantages }` (codes.js).
 * docs/duplicate-detection.md states the rules.
 *
 * The calls of one assessment share its directory listings and its lost sources. A pair without a
 * stored verdict is `queued` when `canDecode` is false or one of its sources is lost.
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

  /** Returns a Map of the files of `pairs`. Only those whose bytes differ need fields and features. */
  async function loadFiles(pairs, level) {
    const filesByRowId = new Map();
    const addFile = (file) => filesByRowId.set(file.rowId, file);
    const getHash = (rowId) => filesByRowId.get(rowId)?.hash;
    (await repository.getComparedFiles(pairs.flat())).forEach(addFile);
    const differingPairs = pairs.filter(([first, second]) => getHash(first) !== getHash(second));
    if (level !== 'exact' && differingPairs.length > 0) {
      (await repository.getComparedPictures(differingPairs.flat())).forEach(addFile);
    }
    return filesByRowId;
  }

  /** Returns each pair's files and its result of screenPair, with `pixelPair` if pixels decide. */
  async function screenPairs(pairs, level) {
    const filesByRowId = await loadFiles(pairs, level);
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

  return function startAssessment({ level, signal, canDecode = true }) {
    const { readIfPossible, hasLostSource } = createGuardedReader({ sources });
    const compareSidecars = createSidecarComparer({ fileSystem, scheduler, sources });
    const limitReads = pLimit(READ_CONCURRENCY);

    function readFiles(files, read) {
      return limitReads(async () => {
        await scheduler.waitUntilResumed();
        throwIfCancelled(signal);
        return readIfPossible(files, read);
      });
    }

    async function getSidecarState(file, keptFile) {
      if (file.hasCurrentMetadata && !file.hasSidecars) {
        return 'held';
      }
      const state = await readFiles([file, keptFile], () => compareSidecars(file, keptFile));
      return state ?? 'unknown';
    }

    async function computeVerdict(pair) {
      if (!canDecode) {
        return NO_VERDICT.queued;
      }
      const files = [pair.first, pair.second];
      const verdict = await readFiles(files, () => comparePixels(pair, signal));
      return verdict ?? (hasLostSource(files) ? NO_VERDICT.queued : NO_VERDICT.unreadable);
    }

    const { loadVerdicts, getVerdict } = createVerdictCache({ repository, computeVerdict });

    return async function assessPairs(pairs, onProgress) {
      const assessments = [];
      let assessedCount = 0;
      await forEachBatch(pairs, { batchSize: BATCH_SIZE, scheduler, signal }, async (batch) => {
        const screenedPairs = await screenPairs(batch, level);
        await loadVerdicts(screenedPairs.map(({ pixelPair }) => pixelPair).filter(Boolean));
        const results = screenedPairs.map(async (pair) => {
          const assessment = await assessPair(pair, { getVerdict, getSidecarState });
          assessedCount += 1;
          if (canDecode && pair.pixelPair) {
            onProgress?.(assessedCount / pairs.length);
          }
          return assessment;
        });
        assessments.push(...(await Promise.all(results)));
        onProgress?.(assessedCount / pairs.length);
      });
      return assessments;
    };
  };
}

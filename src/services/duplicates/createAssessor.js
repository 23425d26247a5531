import { createPictureMatcher, MIN_COSINE } from '@/algorithms/duplicates/pictureMatching';
import { forEachBatch } from '@/core/slices';
import { createThumbnailComparer } from './createThumbnailComparer';
import {
  findAttachmentReason,
  findContentReason,
  haveComparableThumbnails,
  isCompanionOf,
} from './reasons';

const BATCH_SIZE = 200;

/** Returns `{ reason }`, or `{ orientationIndex }` when only the thumbnails can decide. */
function compareContent({ keptFile, file, level, hasSimilarEmbedding }) {
  if (!keptFile?.hash || !file?.hash) {
    return { reason: 'unmatched' };
  }
  if (isCompanionOf(file, keptFile)) {
    return { reason: 'companionOfKept' };
  }
  if (file.hash === keptFile.hash) {
    return { reason: null };
  }
  const matchPicture = keptFile.luma && file.luma && createPictureMatcher(keptFile, level);
  if (!matchPicture || matchPicture(file, hasSimilarEmbedding) === null) {
    return { reason: 'unmatched' };
  }
  // A match by embedding alone shows the same subject, not the same pixels.
  const orientationIndex = matchPicture(file, false);
  if (orientationIndex === null) {
    return { reason: 'difference' };
  }
  const reason = findContentReason(file, keptFile, orientationIndex);
  return reason === null && haveComparableThumbnails(file, keptFile)
    ? { orientationIndex }
    : { reason };
}

function* compareContents(comparisons) {
  const outcomes = [];
  for (const comparison of comparisons) {
    outcomes.push(compareContent(comparison));
    yield;
  }
  return outcomes;
}

const toVersion = (file) => file && [file.hash, file.sizeBytes, file.mtime, file.sidecarVersions];

/**
 * Returns `assessPairs(pairs, { level, signal, onProgress })`, the one place that decides whether a
 * file may be marked against a kept file. For each `[keptRowId, rowId]` it resolves with
 * `{ reason, version, keptVersion }`: a null reason allows the mark, and a version is the
 * `[hash, sizeBytes, mtime, sidecarVersions]` that was compared.
 */
export function createAssessor(services, { searchRepository }) {
  const { scheduler } = services;

  async function assessBatch(pairs, { level, signal }) {
    const files = await searchRepository.getComparedFiles(pairs.flat(), level);
    const filesByRowId = new Map(files.map((file) => [file.rowId, file]));
    const similarPairIndexes = new Set(
      level === 'loose' ? await searchRepository.selectSimilarPairs(pairs, MIN_COSINE) : [],
    );
    const comparisons = pairs.map(([keptRowId, rowId], index) => ({
      keptFile: filesByRowId.get(keptRowId),
      file: filesByRowId.get(rowId),
      level,
      hasSimilarEmbedding: similarPairIndexes.has(index),
    }));
    const outcomes = await scheduler.run(compareContents(comparisons), { signal });
    const haveDifference = createThumbnailComparer(services, signal);

    async function findReason({ keptFile, file }, { reason, orientationIndex }) {
      if (
        orientationIndex !== undefined &&
        (await haveDifference(keptFile, file, orientationIndex))
      ) {
        return 'difference';
      }
      return reason ?? findAttachmentReason(file, keptFile);
    }

    return Promise.all(
      comparisons.map(async (comparison, index) => ({
        reason: await findReason(comparison, outcomes[index]),
        version: toVersion(comparison.file),
        keptVersion: toVersion(comparison.keptFile),
      })),
    );
  }

  return async function assessPairs(pairs, { level, signal, onProgress }) {
    const assessments = [];
    const batchOptions = { batchSize: BATCH_SIZE, scheduler, signal, onProgress };
    await forEachBatch(pairs, batchOptions, async (batch) => {
      assessments.push(...(await assessBatch(batch, { level, signal })));
    });
    return assessments;
  };
}

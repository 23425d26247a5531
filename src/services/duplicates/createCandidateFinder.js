// A content is the files with one SHA-256, each as `{ rowId, keepRank, hasHash }` and in keep order.

import { CODE_WORD_COUNT, findCosineCandidates } from '@/algorithms/duplicates/cosineCandidates';
import { groupPictures } from '@/algorithms/duplicates/groupPictures';
import { createPairList } from '@/algorithms/duplicates/pairList';
import { createPictureList } from '@/algorithms/duplicates/pictureList';
import { MIN_COSINE } from '@/algorithms/duplicates/pictureMatching';
import { forEachBatch, forEachIndex } from '@/core/slices';

const READ_BATCH_SIZE = 500;
const COSINE_BATCH_SIZE = 2000;

/** Collects candidates, which must arrive in keep order, into contents, pictures and codes. */
function createCollection(capacity) {
  const contentsByHash = new Map();
  const contents = [];
  const pictures = createPictureList(capacity);
  const pictureContents = [];
  const codes = Array.from({ length: CODE_WORD_COUNT }, () => new Int32Array(capacity));
  const codePictureIndexes = [];
  let keepRank = 0;

  function addPicture(candidate, content) {
    if (candidate.signBits) {
      new Int32Array(candidate.signBits.buffer).forEach((word, wordIndex) => {
        codes[wordIndex][codePictureIndexes.length] = word;
      });
      codePictureIndexes.push(pictureContents.length);
    }
    pictures.addPicture(candidate);
    pictureContents.push(content);
  }

  function addCandidate(candidate) {
    const { rowId, hash } = candidate;
    const file = { rowId, keepRank, hasHash: hash !== null };
    keepRank += 1;
    if (contentsByHash.has(hash)) {
      contentsByHash.get(hash).push(file);
      return;
    }
    const content = [file];
    contents.push(content);
    if (hash !== null) {
      contentsByHash.set(hash, content);
    }
    if (candidate.luma) {
      addPicture(candidate, content);
    }
  }

  const getCodes = () => codes.map((words) => words.subarray(0, codePictureIndexes.length));
  return { addCandidate, contents, pictures, pictureContents, getCodes, codePictureIndexes };
}

/** Adds to the groups of pictures one group for each other content that has several files. */
function* listGroups({ contents, pictureContents }, pictureGroups) {
  const groups = [];
  const groupedContents = new Set();
  yield* forEachIndex(pictureGroups.length, (groupIndex) => {
    const group = pictureGroups[groupIndex].map((index) => pictureContents[index]);
    group.forEach((content) => groupedContents.add(content));
    groups.push(group);
  });
  yield* forEachIndex(contents.length, (index) => {
    if (contents[index].length > 1 && !groupedContents.has(contents[index])) {
      groups.push([contents[index]]);
    }
  });
  return groups;
}

/** Finds the groups of a search, before their members are assessed. */
export function createCandidateFinder({ embeddings, scheduler, searchRepository }) {
  async function loadCollection({ sourceIds, level, signal, onProgress }) {
    const rowIds = await searchRepository.getCandidateRowIds(sourceIds, level);
    const collection = createCollection(level === 'exact' ? 0 : rowIds.length);
    const batchOptions = { batchSize: READ_BATCH_SIZE, scheduler, signal, onProgress };
    await forEachBatch(rowIds, batchOptions, async (batch) => {
      (await searchRepository.getCandidates(batch, level)).forEach(collection.addCandidate);
    });
    return collection;
  }

  /** Returns the flat pairs of picture indexes whose embeddings are within MIN_COSINE. */
  async function findSimilarPairs({ getCodes, codePictureIndexes, pictureContents }, options) {
    const candidates = await scheduler.run(findCosineCandidates(getCodes()), options);
    const { addPair, getPairs } = createPairList();
    const batchOptions = { batchSize: 2 * COSINE_BATCH_SIZE, scheduler, signal: options.signal };
    await forEachBatch(candidates, batchOptions, async (codeIndexes) => {
      const pairs = Array.from({ length: codeIndexes.length / 2 }, (_, pairIndex) => [
        codePictureIndexes[codeIndexes[2 * pairIndex]],
        codePictureIndexes[codeIndexes[2 * pairIndex + 1]],
      ]);
      const rowIdPairs = pairs.map((pair) => pair.map((index) => pictureContents[index][0].rowId));
      for (const pairIndex of await searchRepository.selectSimilarPairs(rowIdPairs, MIN_COSINE)) {
        addPair(...pairs[pairIndex]);
      }
    });
    return getPairs();
  }

  /** Resolves with the groups: arrays of contents, of which the first holds the kept file. */
  return async function findCandidateGroups({ sourceIds, level, signal, onProgress }) {
    const buildOptions = (start, end) => ({
      signal,
      onProgress: (progress) => onProgress(start + (end - start) * progress),
    });
    if (level === 'loose') {
      await embeddings.ensureCodes({ signal });
    }
    const collection = await loadCollection({ sourceIds, level, ...buildOptions(0, 0.2) });
    const similarPairs = await findSimilarPairs(collection, buildOptions(0.2, 0.3));
    const grouping = groupPictures(collection.pictures, { level, similarPairs });
    const pictureGroups =
      level === 'exact' ? [] : await scheduler.run(grouping, buildOptions(0.3, 1));
    return scheduler.run(listGroups(collection, pictureGroups), { signal });
  };
}

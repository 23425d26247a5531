import { forEachIndex, scaleProgress } from '@/core/slices';
import { ORIENTATION_COUNT } from '../perceptualHash';
import { findHashMatches, findHashPairs } from './hammingJoin';
import { buildAdjacency, createPairList, forEachPair } from './pairList';
import { createPictureMatcher, MAX_HASH_DISTANCES } from './pictureMatching';

/**
 * Puts pictures with equal pHash into one bucket, so that they cost the join nothing. A bucket is in
 * descending order: a flat picture finds a candidate at once, and stops, among thousands like it.
 */
function* buildBuckets(pictures) {
  const bucketIndexesByHash = new Map();
  const bucketIndexes = new Int32Array(pictures.getCount());
  const buckets = [];
  yield* forEachIndex(pictures.getCount(), (position) => {
    const index = pictures.getCount() - 1 - position;
    const hash = `${pictures.getHashWord(index, 0, 0)}:${pictures.getHashWord(index, 0, 1)}`;
    if (!bucketIndexesByHash.has(hash)) {
      bucketIndexesByHash.set(hash, buckets.length);
      buckets.push([]);
    }
    bucketIndexes[index] = bucketIndexesByHash.get(hash);
    buckets[bucketIndexes[index]].push(index);
  });
  return { buckets, bucketIndexes };
}

/** Returns the hash list of `count` pictures, the i-th of which is `getIndex(i)`. */
function* buildHashList(pictures, { count, getIndex, orientationIndex }) {
  const hashes = [new Int32Array(count), new Int32Array(count)];
  yield* forEachIndex(count, (position) => {
    hashes[0][position] = pictures.getHashWord(getIndex(position), orientationIndex, 0);
    hashes[1][position] = pictures.getHashWord(getIndex(position), orientationIndex, 1);
  });
  return hashes;
}

/** Returns the pairs of buckets in which a rotated or mirrored picture has a near hash. */
function* findReorientedPairs(pictures, { bucketIndexes, bucketHashes }) {
  const { addPair, getPairs } = createPairList();
  for (let orientationIndex = 1; orientationIndex < ORIENTATION_COUNT; orientationIndex += 1) {
    const start = (orientationIndex - 1) / (ORIENTATION_COUNT - 1);
    const end = orientationIndex / (ORIENTATION_COUNT - 1);
    const selection = { count: pictures.getCount(), getIndex: (index) => index, orientationIndex };
    const queries = yield* scaleProgress(buildHashList(pictures, selection), start, start);
    const join = findHashMatches(queries, bucketHashes, MAX_HASH_DISTANCES.near);
    const matches = yield* scaleProgress(join, start, end);
    yield* forEachPair(matches, (index, bucketIndex) => addPair(bucketIndexes[index], bucketIndex));
  }
  return getPairs();
}

/** Returns `getCandidateLists(index)`: the buckets that may hold a copy of that picture. */
function* indexHashes(pictures, level) {
  const { buckets, bucketIndexes } = yield* scaleProgress(buildBuckets(pictures), 0, 0.05);
  const getIndex = (bucketIndex) => buckets[bucketIndex][0];
  const selection = { count: buckets.length, getIndex, orientationIndex: 0 };
  const bucketHashes = yield* scaleProgress(buildHashList(pictures, selection), 0.05, 0.1);
  const join = findHashPairs(bucketHashes, MAX_HASH_DISTANCES[level]);
  const pairLists = [yield* scaleProgress(join, 0.1, 0.6)];
  if (level === 'loose') {
    const reorientedJoin = findReorientedPairs(pictures, { bucketIndexes, bucketHashes });
    pairLists.push(yield* scaleProgress(reorientedJoin, 0.6, 1));
  }
  const getNeighbors = yield* buildAdjacency(buckets.length, pairLists);
  return (index) => {
    const nearBucketIndexes = new Set(getNeighbors(bucketIndexes[index])).add(bucketIndexes[index]);
    return Array.from(nearBucketIndexes, (bucketIndex) => buckets[bucketIndex]);
  };
}

function* buildGroups(pictures, { level, getCandidateLists, getSimilarIndexes }) {
  const count = pictures.getCount();
  const isGrouped = new Uint8Array(count);

  /** Returns the pictures that match the one at `keptIndex`, and takes them out of the search. */
  function* takeMatches(keptIndex) {
    const similarIndexes = new Set(getSimilarIndexes(keptIndex));
    const matches = [];
    let matchPicture;
    for (const candidates of [similarIndexes, ...getCandidateLists(keptIndex)]) {
      for (const index of candidates) {
        if (index <= keptIndex || isGrouped[index]) {
          continue;
        }
        matchPicture ??= createPictureMatcher(pictures.getPicture(keptIndex), level);
        if (matchPicture === null) {
          return matches;
        }
        if (matchPicture(pictures.getPicture(index), similarIndexes.has(index)) !== null) {
          isGrouped[index] = 1;
          matches.push(index);
        }
        yield keptIndex / count;
      }
    }
    return matches;
  }

  const groups = [];
  for (let keptIndex = 0; keptIndex < count; keptIndex += 1) {
    const matches = isGrouped[keptIndex] ? [] : yield* takeMatches(keptIndex);
    if (matches.length > 0) {
      groups.push([keptIndex].concat(matches));
    }
    yield keptIndex / count;
  }
  return groups;
}

/**
 * A computation that returns groups of indexes into the picture list `pictures`, which is in keep
 * order. A group is its kept picture, then every ungrouped picture that matches it directly.
 * `similarPairs` are the flat index pairs whose embeddings are within MIN_COSINE.
 */
export function* groupPictures(pictures, { level, similarPairs = [] }) {
  const getCandidateLists = yield* scaleProgress(indexHashes(pictures, level), 0, 0.5);
  const getSimilarIndexes = yield* buildAdjacency(pictures.getCount(), [similarPairs]);
  const options = { level, getCandidateLists, getSimilarIndexes };
  return yield* scaleProgress(buildGroups(pictures, options), 0.5, 1);
}

import { forEachIndex, scaleProgress } from '@/core/slices';
import { computePrincipalComponents, projectVector } from '../principalComponents';

/** Returns the indexes of `keys` in about ascending order: a bucket sort, so that it can yield. */
function* sortByBuckets(keys) {
  let minKey = Infinity;
  let maxKey = -Infinity;
  yield* forEachIndex(keys.length, (index) => {
    minKey = Math.min(minKey, keys[index]);
    maxKey = Math.max(maxKey, keys[index]);
  });
  const bucketsPerUnit = maxKey > minKey ? (keys.length - 1) / (maxKey - minKey) : 0;
  const getBucket = (index) => Math.floor((keys[index] - minKey) * bucketsPerUnit);

  const bucketStarts = new Int32Array(keys.length + 1);
  yield* forEachIndex(keys.length, (index) => (bucketStarts[getBucket(index) + 1] += 1));
  yield* forEachIndex(keys.length, (bucket) => (bucketStarts[bucket + 1] += bucketStarts[bucket]));
  const order = new Int32Array(keys.length);
  yield* forEachIndex(keys.length, (index) => (order[bucketStarts[getBucket(index)]++] = index));
  return order;
}

/**
 * Returns the index of the vector in each cell, row by row. The first principal component orders
 * the rows and the second orders the cells of a row.
 */
export function* snapToGrid(vectors, { dimensionCount, columnCount }) {
  const cellCount = vectors.length / dimensionCount;
  const basis = yield* scaleProgress(
    computePrincipalComponents(vectors, { dimensionCount, componentCount: 2 }),
    0,
    0.2,
  );

  const rowKeys = new Float32Array(cellCount);
  const columnKeys = new Float32Array(cellCount);
  const projection = forEachIndex(cellCount, (index) => {
    const vector = vectors.subarray(index * dimensionCount, (index + 1) * dimensionCount);
    [rowKeys[index], columnKeys[index]] = projectVector(vector, basis);
  });
  yield* scaleProgress(projection, 0.2, 1);

  const order = yield* scaleProgress(sortByBuckets(rowKeys), 1, 1);
  for (let rowStart = 0; rowStart < cellCount; rowStart += columnCount) {
    order
      .subarray(rowStart, rowStart + columnCount)
      .sort((left, right) => columnKeys[left] - columnKeys[right] || left - right);
    yield 1;
  }
  return order;
}

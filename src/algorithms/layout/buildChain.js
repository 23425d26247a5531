/** Up to this many items form one exact greedy chain. */
export const EXACT_CHAIN_LIMIT = 1000;
/** Above that, items are split into clusters of at most this size. */
const CLUSTER_SIZE_LIMIT = 200;
const PIVOT_COUNT = 16;
const DISTANCES_PER_STEP = 2000;

function findNearestIndex(item, candidates, computeDistance) {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < candidates.length; index += 1) {
    const distance = computeDistance(item, candidates[index]);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** Returns the item farthest from the first one, so that the chain starts at an extreme. */
function findStartItem(items, computeDistance) {
  const computeNegatedDistance = (left, right) => -computeDistance(left, right);
  return items[findNearestIndex(items[0], items, computeNegatedDistance)];
}

/** Yields `items` in greedy order: each is the nearest remaining one to the one before it. */
function* iterateGreedily(items, previousItem, computeDistance) {
  const remaining = items.slice();
  let current = previousItem ?? findStartItem(items, computeDistance);
  while (remaining.length > 0) {
    [current] = remaining.splice(findNearestIndex(current, remaining, computeDistance), 1);
    yield current;
  }
}

/** Splits `items` into `groupCount` lists by `getGroupIndex`, and yields `progress` meanwhile. */
function* groupItems(items, groupCount, getGroupIndex, progress) {
  const groups = Array.from({ length: groupCount }, () => []);
  const itemsPerStep = DISTANCES_PER_STEP / PIVOT_COUNT;
  for (let index = 0; index < items.length; index += 1) {
    groups[getGroupIndex(items[index])].push(items[index]);
    if (index % itemsPerStep === 0) {
      yield progress;
    }
  }
  return groups;
}

/**
 * Orders `items` as a greedy nearest-neighbor chain under `computeDistance`. Above
 * EXACT_CHAIN_LIMIT it chains evenly sampled pivots, gives each item to its nearest pivot and
 * repeats that inside each cluster, which takes O(n log n) distances.
 */
export function* buildChain(items, computeDistance) {
  const chain = [];
  const sizeLimit = items.length <= EXACT_CHAIN_LIMIT ? EXACT_CHAIN_LIMIT : CLUSTER_SIZE_LIMIT;
  // A stack: the next cluster of the chain is last.
  const pendingClusters = [items];

  while (pendingClusters.length > 0) {
    const cluster = pendingClusters.pop();
    const progress = chain.length / items.length;
    if (cluster.length <= sizeLimit) {
      for (const item of iterateGreedily(cluster, chain.at(-1), computeDistance)) {
        chain.push(item);
        yield chain.length / items.length;
      }
      continue;
    }

    const sampledItems = Array.from(
      { length: PIVOT_COUNT },
      (_, index) => cluster[Math.floor((index * cluster.length) / PIVOT_COUNT)],
    );
    const pivots = [...iterateGreedily(sampledItems, chain.at(-1), computeDistance)];
    const isCopyOfFirstPivot = (item) => computeDistance(item, pivots[0]) === 0;
    if (pivots.every(isCopyOfFirstPivot)) {
      // Identical pivots cannot split the cluster, but their copies need no order.
      const getGroupIndex = (item) => (isCopyOfFirstPivot(item) ? 0 : 1);
      const [copies, others] = yield* groupItems(cluster, 2, getGroupIndex, progress);
      copies.forEach((item) => chain.push(item));
      pendingClusters.push(others);
    } else {
      const getPivotIndex = (item) => findNearestIndex(item, pivots, computeDistance);
      const clusters = yield* groupItems(cluster, PIVOT_COUNT, getPivotIndex, progress);
      pendingClusters.push(...clusters.reverse());
    }
  }
  return chain;
}

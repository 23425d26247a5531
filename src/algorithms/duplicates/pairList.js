const INITIAL_LENGTH = 1024;
const PAIRS_PER_STEP = 20_000;

/** Returns a growable list of index pairs. `getPairs` returns them flat: left, right, left, … */
export function createPairList() {
  let values = new Int32Array(INITIAL_LENGTH);
  let length = 0;

  function addPair(leftIndex, rightIndex) {
    if (length === values.length) {
      const grownValues = new Int32Array(2 * length);
      grownValues.set(values);
      values = grownValues;
    }
    values[length] = leftIndex;
    values[length + 1] = rightIndex;
    length += 2;
  }

  return { addPair, getPairs: () => values.subarray(0, length) };
}

/** A computation that calls `visitPair(leftIndex, rightIndex)` for each of the flat `pairs`. */
export function* forEachPair(pairs, visitPair) {
  for (let offset = 0; offset < pairs.length; offset += 2) {
    visitPair(pairs[offset], pairs[offset + 1]);
    if (offset % (2 * PAIRS_PER_STEP) === 0) {
      yield;
    }
  }
}

/** A computation that returns `getNeighbors(index)` for the undirected graph of `pairLists`. */
export function* buildAdjacency(nodeCount, pairLists) {
  const ends = new Int32Array(nodeCount);
  for (const pairs of pairLists) {
    yield* forEachPair(pairs, (leftIndex, rightIndex) => {
      ends[leftIndex] += 1;
      ends[rightIndex] += 1;
    });
  }
  for (let index = 1; index < nodeCount; index += 1) {
    ends[index] += ends[index - 1];
  }
  const starts = ends.slice();
  const neighbors = new Int32Array(ends[nodeCount - 1] ?? 0);
  for (const pairs of pairLists) {
    yield* forEachPair(pairs, (leftIndex, rightIndex) => {
      starts[leftIndex] -= 1;
      neighbors[starts[leftIndex]] = rightIndex;
      starts[rightIndex] -= 1;
      neighbors[starts[rightIndex]] = leftIndex;
    });
  }
  return (index) => neighbors.subarray(starts[index], ends[index]);
}

/** Returns each pair of `cells` that share an edge in a grid; empty cells are undefined. */
export function getAdjacentPairs(cells, columnCount) {
  const pairs = cells.flatMap((cell, index) => [
    [cell, (index + 1) % columnCount === 0 ? undefined : cells[index + 1]],
    [cell, cells[index + columnCount]],
  ]);
  return pairs.filter((pair) => !pair.includes(undefined));
}

/** Returns the mean distance of adjacent cells as a fraction of the mean over all pairs. */
export function measureAdjacentDistanceRatio(cells, columnCount, computeDistance) {
  const computeMean = (pairs) =>
    pairs.reduce((sum, [left, right]) => sum + computeDistance(left, right), 0) / pairs.length;
  const items = cells.filter((cell) => cell !== undefined);
  const allPairs = items.flatMap((left, index) =>
    items.slice(0, index).map((right) => [left, right]),
  );
  return computeMean(getAdjacentPairs(cells, columnCount)) / computeMean(allPairs);
}

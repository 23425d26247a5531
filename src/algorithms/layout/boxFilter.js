/** Reflects `position` at the ends of a line of `length` cells. */
function mirrorPosition(position, length) {
  if (position < 0) {
    return Math.min(-position - 1, length - 1);
  }
  return position < length ? position : Math.max(2 * length - 1 - position, 0);
}

/** Writes running sums along the `length` cells that start at `firstCell`, `cellStride` apart. */
function filterLine(source, target, { firstCell, cellStride, length, radius, dimensionCount }) {
  const firstOffset = firstCell * dimensionCount;
  const stride = cellStride * dimensionCount;

  target.fill(0, firstOffset, firstOffset + dimensionCount);
  for (let position = -radius; position <= radius; position += 1) {
    const offset = firstOffset + mirrorPosition(position, length) * stride;
    for (let dimension = 0; dimension < dimensionCount; dimension += 1) {
      target[firstOffset + dimension] += source[offset + dimension];
    }
  }

  for (let position = 1; position < length; position += 1) {
    const offset = firstOffset + position * stride;
    const previous = offset - stride;
    const entering = firstOffset + mirrorPosition(position + radius, length) * stride;
    const leaving = firstOffset + mirrorPosition(position - radius - 1, length) * stride;
    for (let dimension = 0; dimension < dimensionCount; dimension += 1) {
      target[offset + dimension] =
        target[previous + dimension] + source[entering + dimension] - source[leaving + dimension];
    }
  }
}

/**
 * Writes to `target` the sum of the vectors within `radius` rows and columns of each cell of
 * `source`, with mirrored edges. The last row can be short. `buffer` is scratch space.
 */
export function* applyBoxFilter(source, target, { buffer, radius, dimensionCount, columnCount }) {
  const cellCount = source.length / dimensionCount;
  for (let firstCell = 0; firstCell < cellCount; firstCell += columnCount) {
    const length = Math.min(columnCount, cellCount - firstCell);
    filterLine(source, buffer, { firstCell, cellStride: 1, length, radius, dimensionCount });
    yield 0;
  }
  for (let firstCell = 0; firstCell < Math.min(columnCount, cellCount); firstCell += 1) {
    const length = Math.ceil((cellCount - firstCell) / columnCount);
    const cellStride = columnCount;
    filterLine(buffer, target, { firstCell, cellStride, length, radius, dimensionCount });
    yield 0;
  }
}

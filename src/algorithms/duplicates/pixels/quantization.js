// A table holds the 64 quantization steps of a JPEG block, row by row.

export const BLOCK_SIZE = 8;
export const BLOCK_LENGTH = BLOCK_SIZE ** 2;

const COSINES = Float64Array.from({ length: BLOCK_LENGTH }, (_, index) => {
  const frequency = Math.floor(index / BLOCK_SIZE);
  const angle = (Math.PI * frequency * ((index % BLOCK_SIZE) + 0.5)) / BLOCK_SIZE;
  return Math.sqrt((frequency === 0 ? 1 : 2) / BLOCK_SIZE) * Math.cos(angle);
});

/** The result of the first pass. Allocating it would take as long as computing it. */
const COLUMNS = new Float64Array(BLOCK_LENGTH);

/**
 * Applies the DCT-II to `rowCount` rows at `start`, `stride` apart, for the first `frequencyCount`
 * frequencies, an even number. Fills and returns `result`, transposed.
 */
function transformRows(values, { start, stride, rowCount, frequencyCount, result }) {
  result.fill(0);
  const end = frequencyCount * BLOCK_SIZE;
  for (let row = 0; row < rowCount; row += 1) {
    const first = start + row * stride;
    const last = first + BLOCK_SIZE - 1;
    for (let x = 0; x < BLOCK_SIZE / 2; x += 1) {
      // A cosine of even frequency is symmetric and one of odd frequency antisymmetric.
      const sum = values[first + x] + values[last - x];
      const difference = values[first + x] - values[last - x];
      for (let even = 0; even < end; even += 2 * BLOCK_SIZE) {
        result[even + row] += sum * COSINES[even + x];
        result[even + BLOCK_SIZE + row] += difference * COSINES[even + BLOCK_SIZE + x];
      }
    }
  }
  return result;
}

/**
 * Returns the coefficients, as JPEG scales them, of the block of `plane` that starts at index `start`.
 * Those above `maxFrequency`, an odd number, are 0. They are written to `result`.
 */
export function transformBlock({ values, width }, start, result, maxFrequency = BLOCK_SIZE - 1) {
  const frequencyCount = maxFrequency + 1;
  const columns = transformRows(values, {
    start,
    stride: width,
    rowCount: BLOCK_SIZE,
    frequencyCount,
    result: COLUMNS,
  });
  return transformRows(columns, {
    start: 0,
    stride: BLOCK_SIZE,
    rowCount: frequencyCount,
    frequencyCount,
    result,
  });
}

export function transposeTable(table) {
  return table.map(
    (_, index) => table[(index % BLOCK_SIZE) * BLOCK_SIZE + Math.floor(index / BLOCK_SIZE)],
  );
}

/**
 * Returns the standard deviation, in levels, that quantizing with `table` adds to a 3×3 binomial
 * mean. The error of a coefficient is uniform within one step, so its variance is step² / 12.
 */
export function estimateNoise(table) {
  const getGain = (frequency) => Math.cos((Math.PI * frequency) / (2 * BLOCK_SIZE)) ** 2;
  const variance = table.reduce((sum, step, index) => {
    const gain = getGain(index % BLOCK_SIZE) * getGain(Math.floor(index / BLOCK_SIZE));
    return sum + (step * gain) ** 2 / 12;
  }, 0);
  return Math.sqrt(variance / BLOCK_LENGTH);
}

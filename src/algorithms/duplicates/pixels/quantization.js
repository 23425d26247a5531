// A table holds the 64 quantization steps of a JPEG block, row by row.

export const BLOCK_SIZE = 8;
export const BLOCK_LENGTH = BLOCK_SIZE ** 2;
/** JPEG subtracts 128 from each level before it quantizes, which lowers the first coefficient. */
export const LEVEL_SHIFT = 128 * BLOCK_SIZE;

/** Stands for the unknown compression of HEIC, WebP and AVIF. */
const DEFAULT_TABLE = new Array(BLOCK_LENGTH).fill(6);

const COSINES = Float64Array.from({ length: BLOCK_LENGTH }, (_, index) => {
  const frequency = Math.floor(index / BLOCK_SIZE);
  const angle = (Math.PI * frequency * ((index % BLOCK_SIZE) + 0.5)) / BLOCK_SIZE;
  return Math.sqrt((frequency === 0 ? 1 : 2) / BLOCK_SIZE) * Math.cos(angle);
});

/** The result of the first pass. Allocating it would take as long as computing it. */
const COLUMNS = new Float64Array(BLOCK_LENGTH);

/** `Cn` is cos(nπ / 16) / 2. */
const [C1, C2, C3, C4, C5, C6, C7] = [1, 2, 3, 4, 5, 6, 7].map(
  (frequency) => COSINES[frequency * BLOCK_SIZE],
);

/**
 * Applies the DCT-II to 8 rows at `start`, `stride` apart. Fills and returns `result`, transposed.
 * It is written out, because Hermes interprets a loop over the cosines several times more slowly.
 */
function transformRows(values, start, stride, result) {
  for (let row = 0, first = start; row < BLOCK_SIZE; row += 1, first += stride) {
    const value0 = values[first];
    const value1 = values[first + 1];
    const value2 = values[first + 2];
    const value3 = values[first + 3];
    const value4 = values[first + 4];
    const value5 = values[first + 5];
    const value6 = values[first + 6];
    const value7 = values[first + 7];
    // A cosine of even frequency is symmetric and one of odd frequency antisymmetric.
    const even0 = value0 + value7;
    const even1 = value1 + value6;
    const even2 = value2 + value5;
    const even3 = value3 + value4;
    const odd0 = value0 - value7;
    const odd1 = value1 - value6;
    const odd2 = value2 - value5;
    const odd3 = value3 - value4;
    result[row] = C4 * (even0 + even1 + even2 + even3);
    result[row + 8] = C1 * odd0 + C3 * odd1 + C5 * odd2 + C7 * odd3;
    result[row + 16] = C2 * (even0 - even3) + C6 * (even1 - even2);
    result[row + 24] = C3 * odd0 - C7 * odd1 - C1 * odd2 - C5 * odd3;
    result[row + 32] = C4 * (even0 - even1 - even2 + even3);
    result[row + 40] = C5 * odd0 - C1 * odd1 + C7 * odd2 + C3 * odd3;
    result[row + 48] = C6 * (even0 - even3) - C2 * (even1 - even2);
    result[row + 56] = C7 * odd0 - C5 * odd1 + C3 * odd2 - C1 * odd3;
  }
  return result;
}

/**
 * Returns the coefficients, as JPEG scales them, of the block of `plane` that starts at index `start`.
 * They are written to `result`.
 */
export function transformBlock({ values, width }, start, result) {
  return transformRows(transformRows(values, start, width, COLUMNS), 0, BLOCK_SIZE, result);
}

/** Applies the inverse DCT to each row of a block. Returns the result transposed. */
function restoreRows(coefficients) {
  const result = new Float64Array(BLOCK_LENGTH);
  for (let index = 0; index < BLOCK_LENGTH; index += 1) {
    const coefficient = coefficients[index];
    const row = index >> 3;
    const firstCosine = (index % BLOCK_SIZE) * BLOCK_SIZE;
    for (let x = 0; x < BLOCK_SIZE && coefficient !== 0; x += 1) {
      result[x * BLOCK_SIZE + row] += coefficient * COSINES[firstCosine + x];
    }
  }
  return result;
}

/** Returns the levels of the block that has `coefficients`. It is the inverse of transformBlock. */
export function restoreBlock(coefficients) {
  return restoreRows(restoreRows(coefficients));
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
function estimateNoise(table) {
  const getGain = (frequency) => Math.cos((Math.PI * frequency) / (2 * BLOCK_SIZE)) ** 2;
  const variance = table.reduce((sum, step, index) => {
    const gain = getGain(index % BLOCK_SIZE) * getGain(Math.floor(index / BLOCK_SIZE));
    return sum + (step * gain) ** 2 / 12;
  }, 0);
  return Math.sqrt(variance / BLOCK_LENGTH);
}

/** Returns the table of plane 0 (Y), 1 or 2 of a picture, or null when it is not compressed lossily. */
export function getTable({ jpeg, isLossless }, planeIndex) {
  return isLossless ? null : (jpeg?.tables[Math.min(planeIndex, 1)] ?? DEFAULT_TABLE);
}

export function getNoise(picture, planeIndex) {
  return picture.isLossless ? 0 : estimateNoise(getTable(picture, planeIndex));
}

/** The side, in pixels, of the square image that all features are computed from. */
export const SAMPLE_SIZE = 32;

export const HASH_BYTE_COUNT = 8;

/**
 * An orientation index is a set of flags: 1 mirrors left to right, 2 mirrors top to bottom, and 4
 * then transposes. Together they give the 8 rotations and mirrorings; 0 is the image as it is.
 */
export const ORIENTATION_COUNT = 8;
const MIRROR_X = 1;
const MIRROR_Y = 2;
const TRANSPOSE = 4;

const FREQUENCY_COUNT = 8;
const COEFFICIENT_COUNT = FREQUENCY_COUNT ** 2;

// Rounding turns the floating-point noise of flat and symmetric images into exact zeros.
const COEFFICIENT_SCALE = 1000;

const COSINES = Float64Array.from({ length: FREQUENCY_COUNT * SAMPLE_SIZE }, (_, index) => {
  const frequency = Math.floor(index / SAMPLE_SIZE);
  return Math.cos((Math.PI * frequency * ((index % SAMPLE_SIZE) + 0.5)) / SAMPLE_SIZE);
});

/** Applies the DCT-II to each row and returns the lowest frequencies, transposed. */
function transformRows(values, rowCount) {
  const result = new Float64Array(FREQUENCY_COUNT * rowCount);
  for (let frequency = 0; frequency < FREQUENCY_COUNT; frequency += 1) {
    const cosineOffset = frequency * SAMPLE_SIZE;
    // A cosine of even frequency is symmetric and one of odd frequency antisymmetric.
    const symmetry = frequency % 2 === 0 ? 1 : -1;
    for (let row = 0; row < rowCount; row += 1) {
      const first = row * SAMPLE_SIZE;
      const last = first + SAMPLE_SIZE - 1;
      let sum = 0;
      for (let x = 0; x < SAMPLE_SIZE / 2; x += 1) {
        sum += (values[first + x] + symmetry * values[last - x]) * COSINES[cosineOffset + x];
      }
      result[frequency * rowCount + row] = sum;
    }
  }
  return result;
}

/** Mirroring an image negates its coefficients of odd frequency along that axis. */
function mirrorCoefficients(coefficients, mirrorFlags) {
  const mirrored = new Float64Array(COEFFICIENT_COUNT);
  for (let index = 0; index < COEFFICIENT_COUNT; index += 1) {
    const isNegatedByX = (mirrorFlags & MIRROR_X) !== 0 && (index & 1) !== 0;
    const isNegatedByY = (mirrorFlags & MIRROR_Y) !== 0 && (index & FREQUENCY_COUNT) !== 0;
    const value = Math.round(coefficients[index] * COEFFICIENT_SCALE);
    mirrored[index] = isNegatedByX === isNegatedByY ? value : -value;
  }
  return mirrored;
}

function computeMedian(values) {
  const sortedValues = values.slice().sort();
  return (sortedValues[values.length / 2 - 1] + sortedValues[values.length / 2]) / 2;
}

/**
 * Returns 8 bytes for each orientation index: the pHash that `luma`, 32×32 values, has in that
 * orientation. A bit says whether one of the 8×8 lowest DCT coefficients is above their median.
 */
export function computeOrientedHashes(luma) {
  const coefficients = transformRows(transformRows(luma, SAMPLE_SIZE), FREQUENCY_COUNT);
  const hashes = new Uint8Array(ORIENTATION_COUNT * HASH_BYTE_COUNT);
  for (let mirrorFlags = 0; mirrorFlags < TRANSPOSE; mirrorFlags += 1) {
    const mirrored = mirrorCoefficients(coefficients, mirrorFlags);
    const median = computeMedian(mirrored);
    const offset = mirrorFlags * HASH_BYTE_COUNT;
    const transposedOffset = (mirrorFlags | TRANSPOSE) * HASH_BYTE_COUNT;
    for (let row = 0; row < FREQUENCY_COUNT; row += 1) {
      for (let column = 0; column < FREQUENCY_COUNT; column += 1) {
        if (mirrored[row * FREQUENCY_COUNT + column] > median) {
          hashes[offset + row] |= 0x80 >> column;
          hashes[transposedOffset + column] |= 0x80 >> row;
        }
      }
    }
  }
  return hashes;
}

/** Returns the square image `luma`, of any size, in the orientation `orientationIndex`. */
export function orientLuma(luma, orientationIndex) {
  const size = Math.sqrt(luma.length);
  const oriented = new Uint8Array(luma.length);
  for (let y = 0; y < size; y += 1) {
    const row = orientationIndex & MIRROR_Y ? size - 1 - y : y;
    for (let x = 0; x < size; x += 1) {
      const column = orientationIndex & MIRROR_X ? size - 1 - x : x;
      const index = orientationIndex & TRANSPOSE ? column * size + row : row * size + column;
      oriented[index] = luma[y * size + x];
    }
  }
  return oriented;
}

import { forEachIndex, scaleProgress } from '@/core/slices';
import { computePrincipalComponents, projectVector } from '../principalComponents';
import { COLOR_BIN_COUNT, HASH_BIT_COUNT } from '../similarity';

/** The distance from black to white, on the scale of the color vector. */
export const LIGHTNESS_WEIGHT = 0.3;

// In the histogram alone, green is as far from yellow as from magenta. The mean hue, as a point in
// the color wheel, tells the map which hues are related.
const WHEEL_WEIGHT = 0.4;
const BIN_ANGLES = Array.from(
  { length: COLOR_BIN_COUNT },
  (_, bin) => (2 * Math.PI * bin) / COLOR_BIN_COUNT,
);
// Math.fround gives every engine the same values.
const WHEEL_X = BIN_ANGLES.map((angle) => Math.fround(WHEEL_WEIGHT * Math.cos(angle)));
const WHEEL_Y = BIN_ANGLES.map((angle) => Math.fround(WHEEL_WEIGHT * Math.sin(angle)));
const COLOR_DIMENSION_COUNT = COLOR_BIN_COUNT + 3;

const HASH_COMPONENT_COUNT = 4;
const HASH_SAMPLE_COUNT = 300;
/** Makes a pHash component vary about as much as a strong hue bin. */
const HASH_BIT_WEIGHT = 0.12;

/** One more dimension keeps files with and without an embedding in separate regions. */
const GROUP_DIMENSION = COLOR_DIMENSION_COUNT + HASH_COMPONENT_COUNT;
const GROUP_DISTANCE = 2;

/** Returns the luma of a 0xRRGGBB color, from 0 to 1. */
export function getLightness(color) {
  return (0.299 * (color >> 16) + 0.587 * ((color >> 8) & 0xff) + 0.114 * (color & 0xff)) / 255;
}

function writeColor(vectors, offset, { colorVector, color }) {
  vectors.set(colorVector, offset);
  vectors[offset + COLOR_BIN_COUNT] = LIGHTNESS_WEIGHT * getLightness(color);
  for (let bin = 0; bin < COLOR_BIN_COUNT; bin += 1) {
    vectors[offset + COLOR_BIN_COUNT + 1] += WHEEL_X[bin] * colorVector[bin];
    vectors[offset + COLOR_BIN_COUNT + 2] += WHEEL_Y[bin] * colorVector[bin];
  }
}

function expandHashBits(pHash) {
  const bits = new Float32Array(HASH_BIT_COUNT);
  for (let bit = 0; bit < HASH_BIT_COUNT; bit += 1) {
    bits[bit] = HASH_BIT_WEIGHT * ((pHash[bit >> 3] >> (bit & 7)) & 1);
  }
  return bits;
}

function computeHashBasis(files) {
  const sampleCount = Math.min(files.length, HASH_SAMPLE_COUNT);
  const samples = new Float32Array(sampleCount * HASH_BIT_COUNT);
  for (let index = 0; index < sampleCount; index += 1) {
    const { pHash } = files[Math.floor((index * files.length) / sampleCount)];
    samples.set(expandHashBits(pHash), index * HASH_BIT_COUNT);
  }
  return computePrincipalComponents(samples, {
    dimensionCount: HASH_BIT_COUNT,
    componentCount: HASH_COMPONENT_COUNT,
  });
}

/** Returns `{ vectors, dimensionCount }`: each file's color vector, lightness and mean hue. */
export function* buildColorVectors(files) {
  const dimensionCount = COLOR_DIMENSION_COUNT;
  const vectors = new Float32Array(files.length * dimensionCount);
  yield* forEachIndex(files.length, (index) =>
    writeColor(vectors, index * dimensionCount, files[index]),
  );
  return { vectors, dimensionCount };
}

/**
 * Returns `{ vectors, dimensionCount }`: the projected embedding of each file or, without one, its
 * color and the principal components of its pHash bits.
 */
export function* buildSimilarityVectors(files) {
  const dimensionCount = GROUP_DIMENSION + 1;
  const vectors = new Float32Array(files.length * dimensionCount);
  const hashBasis = yield* scaleProgress(computeHashBasis(files), 0, 0);
  yield* forEachIndex(files.length, (index) => {
    const file = files[index];
    const offset = index * dimensionCount;
    if (file.projection) {
      vectors.set(file.projection, offset);
      vectors[offset + GROUP_DIMENSION] = GROUP_DISTANCE;
    } else {
      writeColor(vectors, offset, file);
      const hashCoordinates = projectVector(expandHashBits(file.pHash), hashBasis);
      vectors.set(hashCoordinates, offset + COLOR_DIMENSION_COUNT);
    }
  });
  return { vectors, dimensionCount };
}

import { createRandom } from './random';

const MULTIPLICATIONS_PER_STEP = 50_000;
/** A vector that orthogonalization shrinks below this ratio is rounding noise. */
const RANK_TOLERANCE = 1e-9;

function computeDotProduct(left, right) {
  const { length } = left;
  let sum = 0;
  for (let index = 0; index < length; index += 1) {
    sum += left[index] * right[index];
  }
  return sum;
}

function addScaled(target, vector, factor) {
  const { length } = target;
  for (let index = 0; index < length; index += 1) {
    target[index] += vector[index] * factor;
  }
}

function subtractMean(vector, mean) {
  const centered = new Float64Array(vector);
  addScaled(centered, mean, -1);
  return centered;
}

/** Gram–Schmidt, in place. A vector in the span of the earlier ones becomes zero. */
function orthonormalize(vectors) {
  vectors.forEach((vector, vectorIndex) => {
    const initialNorm = Math.sqrt(computeDotProduct(vector, vector));
    for (const earlier of vectors.slice(0, vectorIndex)) {
      addScaled(vector, earlier, -computeDotProduct(vector, earlier));
    }
    const norm = Math.sqrt(computeDotProduct(vector, vector));
    const factor = norm > initialNorm * RANK_TOLERANCE ? 1 / norm : 0;
    vector.set(vector.map((value) => value * factor));
  });
  return vectors;
}

function selectRows(samples, dimensionCount, maxRowCount) {
  const sampleCount = samples.length / dimensionCount;
  const rowCount = Math.min(sampleCount, maxRowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const offset = Math.floor((rowIndex * sampleCount) / rowCount) * dimensionCount;
    return samples.subarray(offset, offset + dimensionCount);
  });
}

/**
 * Finds the top `componentCount` principal components of `samples`, a Float32Array with
 * `dimensionCount` values a row, by subspace iteration on at most `maxSampleCount` evenly spaced
 * rows. Each iteration costs 2 × rows × dimensionCount × componentCount multiplications.
 * Returns `{ mean, components }`: a Float32Array and a list of them, largest variance first.
 * Components are orthonormal, or zero beyond the rank of the samples.
 */
export function* computePrincipalComponents(
  samples,
  { dimensionCount, componentCount, iterationCount = 12, maxSampleCount = 1000 },
) {
  const rows = selectRows(samples, dimensionCount, maxSampleCount);
  const rowsPerStep = Math.ceil(MULTIPLICATIONS_PER_STEP / (2 * dimensionCount * componentCount));
  const createVectors = () =>
    Array.from({ length: componentCount }, () => new Float64Array(dimensionCount));

  const sum = new Float64Array(dimensionCount);
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    addScaled(sum, rows[rowIndex], 1);
    if (rowIndex % rowsPerStep === 0) {
      yield 0;
    }
  }
  const mean = sum.map((value) => value / Math.max(rows.length, 1));

  const getRandom = createRandom(1);
  let basis = createVectors().map((vector) => vector.map(() => getRandom() - 0.5));
  for (let iteration = 0; iteration < iterationCount; iteration += 1) {
    const products = createVectors();
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
      const centered = subtractMean(rows[rowIndex], mean);
      for (let index = 0; index < componentCount; index += 1) {
        addScaled(products[index], centered, computeDotProduct(centered, basis[index]));
      }
      if (rowIndex % rowsPerStep === 0) {
        yield (iteration + rowIndex / rows.length) / iterationCount;
      }
    }
    basis = orthonormalize(products);
  }
  return {
    mean: new Float32Array(mean),
    components: basis.map((vector) => new Float32Array(vector)),
  };
}

/** Returns the coordinates of `vector` along the components, as a Float32Array. */
export function projectVector(vector, { mean, components }) {
  const centered = subtractMean(vector, mean);
  return Float32Array.from(components, (component) => computeDotProduct(centered, component));
}

// Also runs on Hermes, so it imports no Node module.
import { createRandom } from '@/algorithms/random';

const PROJECTION_LENGTH = 16;

function drawFeatures(getRandom) {
  const saturation = 0.8 * getRandom();
  const hueWeights = Float32Array.from({ length: 12 }, () => (getRandom() * getRandom()) ** 4);
  const weightSum = hueWeights.reduce((sum, weight) => sum + weight, 0);
  return {
    color: Math.floor(getRandom() * 2 ** 24),
    colorVector: hueWeights.map((weight) => (saturation * weight) / weightSum),
    pHash: Uint8Array.from({ length: 8 }, () => getRandom() * 256),
    projection: Float32Array.from({ length: PROJECTION_LENGTH }, () => 0.4 * (getRandom() - 0.5)),
  };
}

function drawVariant({ color, colorVector, pHash, projection }, noise, getRandom) {
  return {
    color,
    colorVector: colorVector.map((weight) => weight * (1 + noise * (getRandom() - 0.5))),
    pHash: pHash.map((byte) => (getRandom() < noise ? byte ^ (1 << (getRandom() * 8)) : byte)),
    projection: projection.map((value) => value + 0.1 * noise * (getRandom() - 0.5)),
  };
}

/**
 * Returns the input of computeLayout for `fileCount` invented files. With a `clusterCount` they
 * form clusters of very uneven size, and every fifth cluster consists of identical files.
 * `embeddedShare` of the files have a projection.
 */
export function buildLayoutFiles({ fileCount, clusterCount = 0, embeddedShare = 0, seed = 1 }) {
  const getRandom = createRandom(seed);
  const centers = Array.from({ length: clusterCount }, () => drawFeatures(getRandom));

  function drawClusteredFeatures() {
    const clusterIndex = Math.floor(getRandom() * getRandom() * getRandom() * clusterCount);
    const noise = clusterIndex % 5 === 1 ? 0 : 0.5;
    return { clusterIndex, ...drawVariant(centers[clusterIndex], noise, getRandom) };
  }

  return Array.from({ length: fileCount }, (_, index) => {
    const features = clusterCount > 0 ? drawClusteredFeatures() : drawFeatures(getRandom);
    const projection = getRandom() < embeddedShare ? features.projection : null;
    return { rowId: index + 1, ...features, projection };
  });
}

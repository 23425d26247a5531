import { computeDotProduct } from './vectors';

/** The share of the dimensions, those of least magnitude, that the probes leave out. */
const IGNORED_SHARE = 0.45;

/** Packs as vec_quantize_binary does: value i is bit i % 8 of byte i / 8. */
function packSigns(values) {
  const bytes = new Uint8Array(values.length / 8);
  values.forEach((value, index) => {
    bytes[index >> 3] |= Number(value > 0) << (index & 7);
  });
  return bytes;
}

/**
 * Returns two bit strings, one after the other, whose summed Hamming distance to the sign bits of
 * `embedding - mean` falls as the embedding gets nearer to `vector`. They disagree where `vector`
 * is near zero, so those dimensions, whose signs are mostly noise, add the same to every sum.
 */
export function buildSignProbes(vector, mean) {
  // All embeddings have almost the same coordinate along their mean, so it ranks nothing.
  const meanFactor = computeDotProduct(vector, mean) / (computeDotProduct(mean, mean) || 1);
  const direction = vector.map((value, index) => value - meanFactor * mean[index]);
  const threshold = direction.map(Math.abs).sort()[Math.floor(IGNORED_SHARE * vector.length)];
  const probes = new Uint8Array((2 * vector.length) / 8);
  probes.set(packSigns(direction.map((value) => value + threshold)));
  probes.set(packSigns(direction.map((value) => value - threshold)), vector.length / 8);
  return probes;
}

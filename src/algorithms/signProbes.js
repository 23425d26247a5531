import { computeDotProduct } from './vectors';

/** The share of the dimensions, those of least magnitude, that count as weak. */
const WEAK_SHARE = 0.65;

/** Packs as vec_quantize_binary does: value i is bit i % 8 of byte i / 8. */
function packSigns(values) {
  const bytes = new Uint8Array(values.length / 8);
  values.forEach((value, index) => {
    bytes[index >> 3] |= Number(value > 0) << (index & 7);
  });
  return bytes;
}

/**
 * Returns three bit strings, one after the other, whose summed Hamming distance to the sign bits of
 * `embedding - mean` falls as the embedding gets nearer to `vector`. They agree only where `vector`
 * is large, so those dimensions weigh three times as much as the weak ones.
 */
export function buildSignProbes(vector, mean) {
  // All embeddings have almost the same coordinate along their mean, so that component of
  // `vector` does not affect the ranking.
  const meanFactor = computeDotProduct(vector, mean) / (computeDotProduct(mean, mean) || 1);
  const direction = vector.map((value, index) => value - meanFactor * mean[index]);
  const threshold = direction.map(Math.abs).sort()[Math.floor(WEAK_SHARE * vector.length)];
  const probes = [0, threshold, -threshold].map((offset) =>
    packSigns(direction.map((value) => value + offset)),
  );
  return Uint8Array.from(probes.flatMap((bytes) => Array.from(bytes)));
}

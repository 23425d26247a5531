import { createRandom } from '@/algorithms/random';
import { toUnitVector } from '@/algorithms/vectors';
import { EMBEDDING_DIMENSION_COUNT } from '@/core/embeddingProtocol';
import { buildEmbeddingInsert } from '@/database/embeddingRepository';

/** Returns a unit vector. Those of different seeds are almost orthogonal. */
export function buildVector(seed) {
  const getRandom = createRandom(seed);
  return toUnitVector(Array.from({ length: EMBEDDING_DIMENSION_COUNT }, () => getRandom() - 0.5));
}

/** Returns a unit vector whose cosine similarity to the unit `vector` is `cosine`. */
export function buildSimilarVector(vector, cosine, seed) {
  const noise = buildVector(seed);
  const overlap = noise.reduce((sum, value, index) => sum + value * vector[index], 0);
  const orthogonal = toUnitVector(noise.map((value, index) => value - overlap * vector[index]));
  const sine = Math.sqrt(1 - cosine ** 2);
  return vector.map((value, index) => cosine * value + sine * orthogonal[index]);
}

/** Stores `embeddings`, a list of `{ rowId, vector }`, for the current model and without codes. */
export async function insertEmbeddings(services, embeddings) {
  const files = await services.files.getFiles(embeddings.map(({ rowId }) => rowId));
  const modelName = services.embeddings.getModelName();
  await services.database.executeBatch(
    embeddings.flatMap(({ vector }, index) =>
      buildEmbeddingInsert(files[index], modelName, toUnitVector(vector)),
    ),
  );
}

import { runToCompletion } from '@/core/scheduler';
import { toPairKeys } from '@dev/testing/buildHashList';
import { buildSimilarVector, buildVector } from '@dev/testing/insertEmbeddings';
import { CODE_WORD_COUNT, findCosineCandidates } from './cosineCandidates';

function findCandidates(vectors) {
  const codes = Array.from({ length: CODE_WORD_COUNT }, (_, wordIndex) =>
    Int32Array.from(vectors, (vector) =>
      vector
        .subarray(32 * wordIndex, 32 * wordIndex + 32)
        .reduce((word, value, bit) => word | (Number(value > 0) << bit), 0),
    ),
  );
  return toPairKeys(runToCompletion(findCosineCandidates(codes)));
}

const vectors = Array.from({ length: 100 }, (_, index) => buildVector(index + 1));

test('returns each pair at cosine 0.95 once', () => {
  const copies = vectors.map((vector, index) => buildSimilarVector(vector, 0.95, 1000 + index));

  expect(findCandidates([...vectors, ...copies])).toEqual(
    toPairKeys(vectors.flatMap((_, index) => [vectors.length + index, index])),
  );
});

test('returns no pair at cosine 0.5', () => {
  const others = vectors.map((vector, index) => buildSimilarVector(vector, 0.5, 1000 + index));

  expect(findCandidates([...vectors, ...others])).toEqual([]);
});

import { createHash } from 'node:crypto';
import { createRandom } from '@/algorithms/random';
import { EMBEDDING_DIMENSION_COUNT } from '@/core/embeddingProtocol';
import { CodedError } from '@/core/errors';
import { findSampleWords } from './sampleWords';

const ENDPOINT = { host: 'embeddings.example', modelName: 'hash-vectors' };

const STOP_WORDS = ['a', 'an', 'and', 'at', 'in', 'of', 'on', 'the', 'with'];

function computeHashVector(input) {
  const getRandom = createRandom(createHash('sha256').update(input).digest().readInt32LE());
  return Array.from({ length: EMBEDDING_DIMENSION_COUNT }, () => getRandom() - 0.5);
}

function sumVectors(vectors) {
  return vectors.reduce((sum, vector) => sum.map((value, index) => value + vector[index]));
}

/** Treats "wave" and "waves" as one word. */
function computeWordVector(word) {
  return computeHashVector(word.replace(/s$/, ''));
}

function computeTextVector(prompt) {
  const words = (prompt.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).filter(
    (word) => !STOP_WORDS.includes(word),
  );
  return words.length > 0 ? sumVectors(words.map(computeWordVector)) : computeHashVector(prompt);
}

async function computeImageVector(jpegBytes) {
  const words = await findSampleWords(jpegBytes);
  return sumVectors([computeHashVector(jpegBytes), ...words.map(computeWordVector)]);
}

/**
 * Returns deterministic vectors from a hash of the input. It exercises ranking and is no model.
 * `state.embeddingMode` is succeed, delay, networkError or serverError.
 */
export function createEmbeddingServiceFake({ state, hasEndpoint }) {
  async function respond(computeVector) {
    switch (state.embeddingMode) {
      case 'succeed':
        return computeVector();
      case 'delay':
        // It never answers, so only the app's deadline ends the call.
        return new Promise(() => {});
      case 'networkError':
        throw new CodedError('EMBEDDING_UNAVAILABLE', 'Network request failed');
      case 'serverError':
        throw new CodedError('EMBEDDING_UNAVAILABLE', 'Request failed with status code 500');
      default:
        throw new RangeError(`embeddingMode is unknown, received ${state.embeddingMode}`);
    }
  }

  if (!hasEndpoint) {
    return { endpoint: null };
  }
  return {
    endpoint: ENDPOINT,
    embedText: (prompt) => respond(() => computeTextVector(prompt)),
    embedImage: (jpegBytes) => respond(() => computeImageVector(jpegBytes)),
  };
}

import { Mutex } from 'async-mutex';
import { computePrincipalComponents } from '@/algorithms/principalComponents';
import { EMBEDDING_DIMENSION_COUNT } from '@/core/embeddingProtocol';
import { throwIfCancelled } from '@/core/errors';

const COMPONENT_COUNT = 16;
const SAMPLE_COUNT = 500;
const ITERATION_COUNT = 6;
const PAGE_SIZE = 1000;

/** The basis is fitted again when the number of embeddings has grown by this factor. */
const REFIT_FACTOR = 2;

/** Returns `ensureCodes`, which gives every embedding its sign bits and its projection. */
export function createCodeBuilder({ modelName, repository, scheduler }) {
  const mutex = new Mutex();

  async function fitBasis(embeddingCount, signal) {
    const vectors = await repository.getSampleVectors(modelName, SAMPLE_COUNT);
    const samples = new Float32Array(vectors.length * EMBEDDING_DIMENSION_COUNT);
    vectors.forEach((vector, index) => samples.set(vector, index * EMBEDDING_DIMENSION_COUNT));
    const computation = computePrincipalComponents(samples, {
      dimensionCount: EMBEDDING_DIMENSION_COUNT,
      componentCount: COMPONENT_COUNT,
      iterationCount: ITERATION_COUNT,
    });
    return { embeddingCount, ...(await scheduler.run(computation, { signal })) };
  }

  async function updateCodes(signal) {
    throwIfCancelled(signal);
    const { embeddedCount } = await repository.getCounts();
    if (embeddedCount === 0) {
      return;
    }
    let basis = await repository.findBasis(modelName);
    if (basis === null || embeddedCount >= REFIT_FACTOR * basis.embeddingCount) {
      basis = await fitBasis(embeddedCount, signal);
      await repository.replaceBasis(modelName, basis);
    }
    const rowIds = await repository.getUncodedRowIds(modelName);
    for (let start = 0; start < rowIds.length; start += PAGE_SIZE) {
      await scheduler.yieldThread(signal);
      await repository.insertCodes(rowIds.slice(start, start + PAGE_SIZE), basis);
    }
  }

  return function ensureCodes({ signal } = {}) {
    return mutex.runExclusive(() => updateCodes(signal));
  };
}

import { HUE_NAMES, MIN_HUE_SCORE } from '@/algorithms/hues';
import { buildSignProbes } from '@/algorithms/signProbes';
import { CodedError } from '@/core/errors';
import { createEmbeddingRepository } from '@/database/embeddingRepository';
import { createRankingRepository } from '@/database/rankingRepository';

export const RESULT_LIMIT = 100;

/** Above twice this many embeddings, only this many are scored exactly. */
const CANDIDATE_COUNT = 4250;

function toCoverage(coveredCount, totalCount) {
  return coveredCount < totalCount ? { coveredCount, totalCount } : null;
}

function toResult(method, matches, coverage) {
  return {
    method,
    rowIds: matches.map((match) => match.rowId),
    scores: matches.map((match) => match.score),
    coverage,
  };
}

/** The searches that score pictures. Each takes a condition on `files`. */
export function createRanker({ database, embeddings }, { candidateCount = CANDIDATE_COUNT } = {}) {
  const repository = createRankingRepository(database);
  const embeddingRepository = createEmbeddingRepository(database);

  async function rankByVector(condition, vector) {
    const { embeddedCount, totalCount } = await repository.getCoverage(condition);
    const basis = await embeddingRepository.findBasis(embeddings.getModelName());
    const request = { condition, vector, limit: RESULT_LIMIT };
    const matches = await (basis !== null && embeddedCount > 2 * candidateCount
      ? repository.rankCandidatesByCosine({
          ...request,
          probes: buildSignProbes(vector, basis.mean),
          candidateCount,
        })
      : repository.rankByCosine(request));
    return toResult('ai', matches, toCoverage(embeddedCount, totalCount));
  }

  async function getFeatureCoverage(condition) {
    const { analyzedCount, totalCount } = await repository.getCoverage(condition);
    return toCoverage(analyzedCount, totalCount);
  }

  async function rankByFeatures(condition, features) {
    const matches = await repository.rankByFeatures({ condition, features, limit: RESULT_LIMIT });
    return toResult('colors', matches, await getFeatureCoverage(condition));
  }

  async function rankByHue(condition, hueIndex) {
    const hueName = HUE_NAMES[hueIndex];
    const matches = await repository.rankByHue({ condition, hueName, limit: RESULT_LIMIT });
    const visibleMatches = matches.filter((match) => match.score >= MIN_HUE_SCORE);
    return toResult('hue', visibleMatches, await getFeatureCoverage(condition));
  }

  /** With AI search off, the files without an embedding never get one and could never be found. */
  async function canUseEmbeddings(condition) {
    if (embeddings.isEnabled()) {
      return true;
    }
    const { embeddedCount, analyzedCount } = await repository.getCoverage(condition);
    return embeddedCount >= analyzedCount;
  }

  /** Uses what the index holds for `rowId`, so it sends nothing. */
  async function rankBySimilarity(condition, rowId) {
    const vector = await embeddingRepository.findVector(rowId);
    if (vector && (await canUseEmbeddings(condition))) {
      return rankByVector(condition, vector);
    }
    const features = await repository.findFeatures(rowId);
    if (!features) {
      throw new CodedError('NOT_ANALYZED', `The file with rowId ${rowId} has no features`);
    }
    return rankByFeatures(condition, features);
  }

  return { getFeatureCoverage, rankByVector, rankByFeatures, rankByHue, rankBySimilarity };
}

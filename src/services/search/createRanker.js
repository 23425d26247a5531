import { HUE_NAMES, MIN_HUE_SCORE } from '@/algorithms/hues';
import { buildSignProbes } from '@/algorithms/signProbes';
import { CodedError } from '@/core/errors';
import { createEmbeddingRepository } from '@/database/embeddingRepository';
import { MATCH_ALL } from '@/database/filterCondition';
import { createRankingRepository } from '@/database/rankingRepository';

export const RESULT_LIMIT = 100;

/** Above about twice this many embeddings, only about this many are scored exactly. */
const CANDIDATE_COUNT = 5000;

/** A prime, so that the sample is not in step with periodic files such as RAW+JPEG pairs. */
const SAMPLE_STRIDE = 97;

function toResult(method, matches, coverage) {
  return {
    method,
    rowIds: matches.map((match) => match.rowId),
    scores: matches.map((match) => match.score),
    coverage,
  };
}

/** The searches that score pictures. Each takes a condition on `files`. */
export function createRanker(
  { database, embeddings },
  { candidateCount = CANDIDATE_COUNT, sampleStride = SAMPLE_STRIDE } = {},
) {
  const repository = createRankingRepository(database);
  const embeddingRepository = createEmbeddingRepository(database);

  /**
   * `countName` is analyzedCount or embeddedCount. The counts of the whole index are stored, so the
   * files of `condition` are counted only if those show a gap.
   */
  async function getCoverage(condition, countName) {
    if (condition !== MATCH_ALL && (await getCoverage(MATCH_ALL, countName)) === null) {
      return null;
    }
    const { [countName]: coveredCount, totalCount } = await repository.getCoverage(condition);
    return coveredCount < totalCount ? { coveredCount, totalCount } : null;
  }

  const getFeatureCoverage = (condition) => getCoverage(condition, 'analyzedCount');

  async function rankByVector(condition, vector) {
    const basis = await embeddingRepository.findBasis(embeddings.getModelName());
    const request = { condition, vector, limit: RESULT_LIMIT };
    const matches = await (basis !== null
      ? repository.rankCandidatesByCosine({
          ...request,
          probes: buildSignProbes(vector, basis.mean),
          candidateCount,
          sampleStride,
        })
      : repository.rankByCosine(request));
    return toResult('ai', matches, await getCoverage(condition, 'embeddedCount'));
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

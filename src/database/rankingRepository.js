import { HASH_BIT_COUNT } from '@/algorithms/similarity';
import { buildHueScore } from './colorScores';
import { buildMembershipSql, MATCH_ALL } from './filterCondition';
import { IS_TILE } from './pairs';
import { joinConditions, toFloat32Array } from './sql';

const STORED_COVERAGE_SQL = `
  SELECT total(file_count - failed_count - undecodable_count) AS totalCount,
    total(file_count - failed_count - undecodable_count - unrendered_count) AS analyzedCount,
    (SELECT count(*) FROM embeddings) AS embeddedCount
  FROM source_counts`;

// One call on the tripled bits is faster than one call for each probe.
const PROBE_DISTANCE_SQL =
  'vec_distance_hamming(vec_bit(CAST(sign_bits || sign_bits || sign_bits AS BLOB)), vec_bit(?))';

/** Every nth row id from that of the first code to that of the last. Its parameter is n. */
const SAMPLED_ROW_IDS_SQL = `WITH RECURSIVE sampled (row_id) AS (
    SELECT min(row_id) FROM embedding_codes
    UNION ALL SELECT row_id + ? FROM sampled WHERE row_id < (SELECT max(row_id) FROM embedding_codes)
  ) SELECT row_id FROM sampled`;

/** Each ranking takes a condition on `files` and returns `{ rowId, score }`, best first. */
export function createRankingRepository(database) {
  /** Returns how many files of `condition` are readable, have features and have an embedding. */
  async function getCoverage(condition) {
    const countingSql = `
      SELECT count(*) AS totalCount,
        total(index_state NOT IN ('pending', 'metadata') OR thumbnail_name IS NOT NULL)
          AS analyzedCount,
        total(index_state = 'embedded') AS embeddedCount
      FROM files WHERE ${condition.sql} AND index_state <> 'failed' AND NOT is_undecodable`;
    const [coverage] = await database.query(
      condition === MATCH_ALL ? STORED_COVERAGE_SQL : countingSql,
      condition.parameters,
    );
    return coverage;
  }

  async function findFeatures(rowId) {
    const [row] = await database.query(
      'SELECT p_hash, color_vector FROM file_features WHERE row_id = ?',
      [rowId],
    );
    return row ? { pHash: row.p_hash, colorVector: toFloat32Array(row.color_vector) } : null;
  }

  function scoreEmbeddings({ sql, parameters }, vector, limit) {
    return database.query(
      `SELECT row_id AS rowId, 1 - vec_distance_cosine(vector, ?) AS score FROM embeddings
       WHERE ${sql} ORDER BY score DESC, row_id LIMIT ?`,
      [vector, ...parameters, limit],
    );
  }

  /** Scores every embedding by its cosine similarity to `vector`. */
  function rankByCosine({ condition, vector, limit }) {
    return scoreEmbeddings({ ...condition, sql: buildMembershipSql(condition) }, vector, limit);
  }

  async function hasUncodedEmbeddings() {
    const [{ uncodedCount }] = await database.query(
      `SELECT (SELECT count(*) FROM embeddings) - (SELECT count(*) FROM embedding_codes)
         AS uncodedCount`,
    );
    return uncodedCount > 0;
  }

  /**
   * Returns the distance to `probes` within which about `candidateCount` codes lie, or null if
   * `condition` has at most about twice as many. A sample is far faster than sorting all codes.
   */
  async function estimateMaxDistance({ condition, probes, candidateCount, sampleStride }) {
    const candidateRank = Math.ceil(candidateCount / sampleStride);
    const rows = await database.query(
      `SELECT ${PROBE_DISTANCE_SQL} AS distance
       FROM (${SAMPLED_ROW_IDS_SQL}) CROSS JOIN embedding_codes USING (row_id)
       CROSS JOIN files USING (row_id)
       WHERE ${condition.sql} AND ${IS_TILE} ORDER BY distance LIMIT ?`,
      [probes, sampleStride, ...condition.parameters, 2 * candidateRank + 1],
    );
    return rows.length > 2 * candidateRank ? rows[candidateRank - 1].distance : null;
  }

  /**
   * Returns a condition that lists the about `candidateCount` codes nearest to `probes`, or null if
   * the whole of `condition` has to be scored: it is small, or the sample did not represent it.
   */
  async function selectNearestCodes(request) {
    const { condition, probes, candidateCount } = request;
    const maxDistance = await estimateMaxDistance(request);
    if (maxDistance === null) {
      return null;
    }
    const [{ rowIds, codeCount }] = await database.query(
      `SELECT json_group_array(row_id) AS rowIds, count(*) AS codeCount FROM embedding_codes
       WHERE ${PROBE_DISTANCE_SQL} <= ? AND ${buildMembershipSql(condition)}`,
      [probes, maxDistance, ...condition.parameters],
    );
    const nearest = { sql: 'row_id IN (SELECT value FROM json_each(?))', parameters: [rowIds] };
    return codeCount >= candidateCount / 2 ? nearest : null;
  }

  /** As rankByCosine, but scores only the result of selectNearestCodes and what has no code yet. */
  async function rankCandidatesByCosine({ vector, limit, ...request }) {
    const { condition } = request;
    const nearest = await selectNearestCodes(request);
    if (nearest === null) {
      return rankByCosine({ condition, vector, limit });
    }
    const uncoded = {
      sql: `row_id IN (SELECT row_id FROM embeddings INDEXED BY embeddings_by_model
        WHERE row_id NOT IN (SELECT row_id FROM embedding_codes) AND ${buildMembershipSql(condition)})`,
      parameters: condition.parameters,
    };
    const candidates = (await hasUncodedEmbeddings())
      ? joinConditions('OR', [nearest, uncoded])
      : nearest;
    return scoreEmbeddings(candidates, vector, limit);
  }

  /** The score is 1 minus a third of computeFallbackDistance, which is at most 3. */
  function rankByFeatures({ condition, features, limit }) {
    return database.query(
      `SELECT row_id AS rowId, 1 - (
         vec_distance_l1(color_vector, ?) +
         vec_distance_hamming(vec_bit(p_hash), vec_bit(?)) / ${HASH_BIT_COUNT}
       ) / 3 AS score
       FROM file_features WHERE ${buildMembershipSql(condition)}
       ORDER BY score DESC, row_id LIMIT ?`,
      [features.colorVector, features.pHash, ...condition.parameters, limit],
    );
  }

  function rankByHue({ condition, hueName, limit }) {
    const score = buildHueScore(hueName);
    return database.query(
      `SELECT row_id AS rowId, ${score.sql} AS score
       FROM file_features WHERE ${buildMembershipSql(condition)}
       ORDER BY score DESC, row_id LIMIT ?`,
      [...score.parameters, ...condition.parameters, limit],
    );
  }

  return {
    getCoverage,
    findFeatures,
    rankByCosine,
    rankCandidatesByCosine,
    rankByFeatures,
    rankByHue,
  };
}

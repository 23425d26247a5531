import { HASH_BIT_COUNT } from '@/algorithms/similarity';
import { buildHueScore } from './colorScores';
import { buildMembershipSql, MATCH_ALL } from './filterCondition';
import { joinConditions, toFloat32Array } from './sql';

const STORED_COVERAGE_SQL = `
  SELECT total(file_count - failed_count - undecodable_count) AS totalCount,
    total(file_count - failed_count - undecodable_count - unrendered_count) AS analyzedCount,
    (SELECT count(*) FROM embeddings) AS embeddedCount
  FROM source_counts`;

// One call on the tripled bits is faster than one call for each probe.
const PROBE_DISTANCE_SQL =
  'vec_distance_hamming(vec_bit(CAST(sign_bits || sign_bits || sign_bits AS BLOB)), vec_bit(?))';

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
   * As rankByCosine, but scores only the `candidateCount` embeddings whose sign bits are nearest to
   * `probes`, and those that have no code yet.
   */
  async function rankCandidatesByCosine({ condition, vector, probes, candidateCount, limit }) {
    const membershipSql = buildMembershipSql(condition);
    const nearest = {
      sql: `row_id IN (SELECT row_id FROM embedding_codes WHERE ${membershipSql}
        ORDER BY ${PROBE_DISTANCE_SQL} LIMIT ?)`,
      parameters: [...condition.parameters, probes, candidateCount],
    };
    const uncoded = {
      sql: `row_id IN (SELECT row_id FROM embeddings INDEXED BY embeddings_by_model
        WHERE row_id NOT IN (SELECT row_id FROM embedding_codes) AND ${membershipSql})`,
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

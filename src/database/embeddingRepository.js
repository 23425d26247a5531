import { computeDotProduct } from '@/algorithms/vectors';
import { buildInCondition, toFloat32Array } from './sql';

/** Stores a unit `vector`, unless the file was removed or changed since its thumbnail was read. */
export function buildEmbeddingInsert({ rowId, thumbnailName }, modelName, vector) {
  const condition = 'row_id = ? AND thumbnail_name IS ?';
  return [
    [
      `REPLACE INTO embeddings (row_id, model_name, vector)
       SELECT row_id, ?, ? FROM files WHERE ${condition}`,
      [modelName, vector, rowId, thumbnailName],
    ],
    [
      `UPDATE files SET index_state = 'embedded' WHERE ${condition} AND index_state = 'hashed'`,
      [rowId, thumbnailName],
    ],
  ];
}

function splitComponents(values, dimensionCount) {
  return Array.from({ length: values.length / dimensionCount }, (_, index) =>
    values.subarray(index * dimensionCount, (index + 1) * dimensionCount),
  );
}

export function createEmbeddingRepository(database) {
  /** Deletes the vectors of every model but `modelName`, and queues their files again. */
  function deleteOtherModels(modelName) {
    const staleRowIds =
      'SELECT row_id FROM embeddings INDEXED BY embeddings_by_model WHERE model_name IS NOT ?';
    return database.executeBatch([
      [
        `UPDATE files SET index_state = 'hashed'
         WHERE row_id IN (${staleRowIds}) AND index_state = 'embedded'`,
        [modelName],
      ],
      [`DELETE FROM embeddings WHERE row_id IN (${staleRowIds})`, [modelName]],
    ]);
  }

  /** Returns `{ rowId, thumbnailName }` of the next files that wait for an embedding. */
  function getQueuedFiles(afterRowId, limit) {
    return database.query(
      `SELECT row_id AS rowId, thumbnail_name AS thumbnailName FROM files
       WHERE row_id > ? AND index_state = 'hashed' AND NOT is_undecodable ORDER BY row_id LIMIT ?`,
      [afterRowId, limit],
    );
  }

  /** Returns `{ embeddedCount, totalCount }`, where the total is that of the indexed files. */
  async function getCounts() {
    const [counts] = await database.query(
      `SELECT (SELECT count(*) FROM embeddings) AS embeddedCount,
         (SELECT coalesce(sum(indexed_count - undecodable_count), 0) FROM source_counts) AS totalCount`,
    );
    return counts;
  }

  async function findVector(rowId) {
    const [row] = await database.query('SELECT vector FROM embeddings WHERE row_id = ?', [rowId]);
    return row ? toFloat32Array(row.vector) : null;
  }

  /**
   * Returns up to `sampleCount` vectors. Fibonacci hashing picks them, because a fixed stride can be
   * in step with periodic files such as RAW+JPEG pairs.
   */
  async function getSampleVectors(modelName, sampleCount) {
    const rows = await database.query(
      `SELECT vector FROM embeddings WHERE row_id IN (
         SELECT row_id FROM embeddings WHERE model_name = ?
         ORDER BY (row_id * 2654435761) % 4294967296 LIMIT ?
       )`,
      [modelName, sampleCount],
    );
    return rows.map((row) => toFloat32Array(row.vector));
  }

  /** Returns `{ embeddingCount, mean, components }`, or null before the first fit. */
  async function findBasis(modelName) {
    const [row] = await database.query('SELECT * FROM embedding_bases WHERE model_name = ?', [
      modelName,
    ]);
    if (!row) {
      return null;
    }
    const mean = toFloat32Array(row.mean);
    const components = splitComponents(toFloat32Array(row.components), mean.length);
    return { embeddingCount: row.embedding_count, mean, components };
  }

  /** Also deletes all codes, because codes of two bases cannot be compared. */
  function replaceBasis(modelName, { embeddingCount, mean, components }) {
    const values = new Float32Array(components.length * mean.length);
    components.forEach((component, index) => values.set(component, index * mean.length));
    return database.executeBatch([
      ['DELETE FROM embedding_codes', []],
      [
        `REPLACE INTO embedding_bases (model_name, embedding_count, mean, components)
         VALUES (?, ?, ?, ?)`,
        [modelName, embeddingCount, mean, values],
      ],
    ]);
  }

  async function getUncodedRowIds(modelName) {
    const [{ rowIds }] = await database.query(
      `SELECT json_group_array(row_id) AS rowIds FROM embeddings
       WHERE model_name = ? AND row_id NOT IN (SELECT row_id FROM embedding_codes)`,
      [modelName],
    );
    return JSON.parse(rowIds);
  }

  /**
   * Computes the codes in SQLite, which is faster than Hermes and off its thread. For unit vectors
   * the dot product is 1 minus the cosine distance. A zero component has a NULL distance.
   */
  function insertCodes(rowIds, { mean, components }) {
    const coordinates = components.map(() => 'coalesce(1 - vec_distance_cosine(vector, ?) - ?, 0)');
    const selection = buildInCondition('row_id', rowIds);
    return database.executeBatch([
      [
        `REPLACE INTO embedding_codes (row_id, sign_bits, projection)
         SELECT row_id, vec_quantize_binary(vec_sub(vector, ?)),
           vec_f32(json_array(${coordinates.join(', ')}))
         FROM embeddings WHERE ${selection.sql}`,
        [
          mean,
          ...components.flatMap((component) => [component, computeDotProduct(mean, component)]),
          ...selection.parameters,
        ],
      ],
    ]);
  }

  return {
    deleteOtherModels,
    getQueuedFiles,
    getCounts,
    findVector,
    getSampleVectors,
    findBasis,
    replaceBasis,
    getUncodedRowIds,
    insertCodes,
  };
}

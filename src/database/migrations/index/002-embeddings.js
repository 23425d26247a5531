export const createEmbeddings = [
  // vector: 512 float32 of unit length. Each launch deletes the rows of other models.
  `CREATE TABLE embeddings (
    row_id INTEGER PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    model_name TEXT NOT NULL,
    vector BLOB NOT NULL
  )`,
  // Lists and counts the embedded files without reading their vectors.
  'CREATE INDEX embeddings_by_model ON embeddings (model_name)',

  // Derived from embeddings after subtracting the model's mean vector.
  // sign_bits: 64 bytes. projection: 16 float32.
  `CREATE TABLE embedding_codes (
    row_id INTEGER PRIMARY KEY REFERENCES embeddings ON DELETE CASCADE,
    sign_bits BLOB NOT NULL,
    projection BLOB NOT NULL
  )`,

  // What embedding_codes was computed with. mean: 512 float32. components: 16 × 512 float32.
  // embedding_count: how many embeddings existed when the basis was fitted.
  `CREATE TABLE embedding_bases (
    model_name TEXT PRIMARY KEY,
    embedding_count INTEGER NOT NULL,
    mean BLOB NOT NULL,
    components BLOB NOT NULL
  )`,
  `CREATE TRIGGER clear_embedding_bases AFTER DELETE ON embeddings
  WHEN NOT EXISTS (SELECT 1 FROM embeddings) BEGIN
    DELETE FROM embedding_bases;
  END`,
];

export const createEmbeddings = [
  // vector: 512 float32 of unit length.
  `CREATE TABLE embeddings (
    row_id INTEGER PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    model_name TEXT NOT NULL,
    vector BLOB NOT NULL
  )`,

  // Derived from embeddings after subtracting the model's mean vector.
  // sign_bits: 64 bytes. projection: 16 float32.
  `CREATE TABLE embedding_codes (
    row_id INTEGER PRIMARY KEY REFERENCES embeddings ON DELETE CASCADE,
    sign_bits BLOB NOT NULL,
    projection BLOB NOT NULL
  )`,
];

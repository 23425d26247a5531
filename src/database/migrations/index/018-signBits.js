export const createSignBitIndex = [
  // An AI search reads the sign bits of every code, which are half of its row.
  'CREATE INDEX embedding_sign_bits ON embedding_codes (row_id, sign_bits)',
];

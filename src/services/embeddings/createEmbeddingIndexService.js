export function createEmbeddingIndexService() {
  return { start: async () => {} };
}

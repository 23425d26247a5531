export function createEmbeddingServiceFake() {
  return { endpoint: null };
}

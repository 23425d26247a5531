export function createIndexingService() {
  return { start: async () => {} };
}

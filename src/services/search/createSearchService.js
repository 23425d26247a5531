export function createSearchService() {
  return { start: async () => {} };
}

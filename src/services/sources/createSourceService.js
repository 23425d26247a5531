export function createSourceService() {
  return { start: async () => {} };
}

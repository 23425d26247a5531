export function createFileOperationService() {
  return { start: async () => {} };
}

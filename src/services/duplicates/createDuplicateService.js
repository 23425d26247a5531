export function createDuplicateService() {
  return {};
}

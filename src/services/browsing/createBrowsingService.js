export function createBrowsingService() {
  return {};
}

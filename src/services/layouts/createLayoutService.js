export function createLayoutService() {
  return {};
}

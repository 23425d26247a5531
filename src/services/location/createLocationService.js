export function createLocationService() {
  return {};
}

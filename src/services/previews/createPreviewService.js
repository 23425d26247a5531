export function createPreviewService() {
  return {};
}

export function useFileActions() {
  return {};
}

export function useTagActions() {
  return {};
}

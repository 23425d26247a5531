export function useSearchActions() {
  return {};
}

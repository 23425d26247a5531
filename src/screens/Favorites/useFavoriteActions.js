export function useFavoriteActions() {
  return {};
}

export function TagsScreen() {
  return null;
}

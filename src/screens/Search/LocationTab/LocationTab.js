export function LocationTab() {
  return null;
}

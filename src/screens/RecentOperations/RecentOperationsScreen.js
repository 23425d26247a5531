export function RecentOperationsScreen() {
  return null;
}

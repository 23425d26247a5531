export function NetworkSharesScreen() {
  return null;
}

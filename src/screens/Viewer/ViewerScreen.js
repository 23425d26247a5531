export function ViewerScreen() {
  return null;
}

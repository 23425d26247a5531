export function BrowserScreen() {
  return null;
}

export function InfoSheet() {
  return null;
}

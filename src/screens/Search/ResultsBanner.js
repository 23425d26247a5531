export function ResultsBanner() {
  return null;
}

export function SimilarityMap() {
  return null;
}

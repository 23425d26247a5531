export function DuplicateReviewScreen() {
  return null;
}

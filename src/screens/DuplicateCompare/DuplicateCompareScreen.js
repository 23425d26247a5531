export function DuplicateCompareScreen() {
  return null;
}

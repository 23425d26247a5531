export function Pager() {
  return null;
}

export function DragDropView() {
  return null;
}

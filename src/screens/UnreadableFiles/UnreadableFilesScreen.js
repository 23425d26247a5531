export function UnreadableFilesScreen() {
  return null;
}

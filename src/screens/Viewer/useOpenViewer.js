export function useOpenViewer() {
  return () => {};
}

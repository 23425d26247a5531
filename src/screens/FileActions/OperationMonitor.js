export function OperationMonitor() {
  return null;
}

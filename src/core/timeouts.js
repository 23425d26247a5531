/** The timeout of a fileSystem call whose duration does not depend on a file's size. */
export const CALL_TIMEOUT_MS = 60_000;

const MIN_BYTES_PER_MS = 100;

/** Returns the timeout of a call that reads or writes `sizeBytes`, at 100 KB/s or more. */
export function getTransferTimeout(sizeBytes) {
  return CALL_TIMEOUT_MS + sizeBytes / MIN_BYTES_PER_MS;
}

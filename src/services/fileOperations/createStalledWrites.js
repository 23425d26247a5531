/**
 * Tracks the writes that timed out and may still take effect. Their sources accept no other item
 * meanwhile: a late delete could otherwise remove a file that a later operation relied on.
 */
export function createStalledWrites({ onSettled }) {
  const writes = new Set();

  function addWrite(sourceId, call) {
    const write = { sourceId };
    writes.add(write);
    Promise.allSettled([call]).then(() => {
      writes.delete(write);
      onSettled();
    });
  }

  const hasWrite = (sourceId) => [...writes].some((write) => write.sourceId === sourceId);

  return { addWrite, hasWrite };
}

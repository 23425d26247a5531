import { Mutex } from 'async-mutex';
import { throwIfCancelled } from '@/core/errors';

/**
 * Keeps indexing and file operations apart. Indexing reads inside a session and holds a source's
 * lock only to write. An exclusive task cancels the session, so it never waits for a slow read and
 * nothing that was read before it is written after it.
 */
export function createSourceLocks() {
  const locks = new Map();

  function getLock(sourceId) {
    if (!locks.has(sourceId)) {
      locks.set(sourceId, { mutex: new Mutex(), sessionController: null });
    }
    return locks.get(sourceId);
  }

  function cancelSession(sourceId) {
    getLock(sourceId).sessionController?.abort();
  }

  /** Waits for exclusive tasks, then returns `{ sourceId, signal, runWrite }`. */
  function openSession(sourceId) {
    const lock = getLock(sourceId);
    return lock.mutex.runExclusive(() => {
      lock.sessionController = new AbortController();
      const { signal } = lock.sessionController;
      const runWrite = (write) =>
        lock.mutex.runExclusive(() => {
          throwIfCancelled(signal);
          return write();
        });
      return { sourceId, signal, runWrite };
    });
  }

  async function runExclusive(sourceIds, task) {
    const releaseCallbacks = [];
    // One order of acquisition prevents a deadlock between two tasks.
    for (const sourceId of [...new Set(sourceIds)].sort()) {
      releaseCallbacks.push(await getLock(sourceId).mutex.acquire());
      cancelSession(sourceId);
    }
    try {
      return await task();
    } finally {
      releaseCallbacks.forEach((release) => release());
    }
  }

  return { openSession, cancelSession, runExclusive };
}

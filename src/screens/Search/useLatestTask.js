import { useCallback, useEffect, useRef, useState } from 'react';

const IDLE_STATE = { isPending: false, result: null, error: null };

/**
 * Tracks one asynchronous task at a time. A reset, a newer task or an unmount discards its outcome.
 * useMutation is no fit: with gcTime 0 it spins a timer for as long as a discarded task is pending.
 */
export function useLatestTask() {
  const [state, setState] = useState(IDLE_STATE);
  const latestPromise = useRef(null);

  useEffect(
    () => () => {
      latestPromise.current = null;
    },
    [],
  );

  async function startTask(task, onSuccess) {
    const promise = task();
    latestPromise.current = promise;
    setState({ ...IDLE_STATE, isPending: true });
    const [{ status, value = null, reason = null }] = await Promise.allSettled([promise]);
    if (latestPromise.current === promise) {
      setState({ isPending: false, result: value, error: reason });
      if (status === 'fulfilled') {
        onSuccess(value);
      }
    }
  }

  const reset = useCallback(() => {
    latestPromise.current = null;
    setState(IDLE_STATE);
  }, []);

  return { ...state, startTask, reset };
}

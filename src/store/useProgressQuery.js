import { useState } from 'react';
import { useServiceQuery } from './useServiceQuery';

/** Each step renders the caller again. */
const PROGRESS_STEP_COUNT = 20;

/**
 * useServiceQuery for a long job. Its `queryFn` gets `{ signal, onProgress }`. Returns the `query`
 * and its `progress`, which is null until the first report.
 */
export function useProgressQuery({ queryFn, ...queryOptions }) {
  const [progress, setProgress] = useState(null);

  function runJob({ signal }) {
    setProgress(null);
    function onProgress(fraction) {
      if (!signal.aborted) {
        setProgress(Math.ceil(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
      }
    }
    return queryFn({ signal, onProgress });
  }

  return { query: useServiceQuery({ ...queryOptions, queryFn: runJob }), progress };
}

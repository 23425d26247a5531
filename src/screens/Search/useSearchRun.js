import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAppStores } from '@/store/AppContext';
import { useLatestTask } from '@/store/queries/useLatestTask';
import { useOpenResults } from './useOpenResults';

/**
 * The state of one tab's search in `scope`. `startSearch(query, fetchVector)` opens any
 * results; `fetchVector` is given for an AI search. `reset` also cancels a search that is running.
 */
export function useSearchRun(scope) {
  const { search } = useAppStores();
  const openResults = useOpenResults();
  const { startTask, reset, isPending, result: lastOutcome, error } = useLatestTask();

  // The outcome of a search is valid only for its scope.
  useEffect(reset, [reset, scope]);

  function handleSuccess(outcome) {
    if (outcome.result.rowIds.length > 0) {
      openResults(outcome);
    }
  }

  function startSearch(query, fetchVector) {
    Keyboard.dismiss();
    startTask(() => search.runQuery({ ...query, scope }, fetchVector), handleSuccess);
  }

  const isOffline = error?.code === 'EMBEDDING_UNAVAILABLE';
  return {
    startSearch,
    reset,
    isPending,
    isOffline,
    error: isOffline ? null : error,
    emptyOutcome: lastOutcome?.result.rowIds.length === 0 ? lastOutcome : null,
  };
}

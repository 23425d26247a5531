import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { useAppStores } from '@/store/AppContext';
import { useOpenResults } from './useOpenResults';

/**
 * The state of one tab's search. `startSearch(query, fetchVector)` opens the results if there are
 * any; `fetchVector` is given for an AI search. `reset` also cancels a search that is running.
 */
export function useSearchRun() {
  const { search } = useAppStores();
  const openResults = useOpenResults();
  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: async ({ query, fetchVector }) =>
      search.runQuery({ ...query, vector: await fetchVector?.() }),
  });

  function handleSuccess(outcome) {
    if (outcome.result.rowIds.length > 0) {
      openResults(outcome);
    }
  }

  function startSearch(query, fetchVector) {
    Keyboard.dismiss();
    // react-query drops this callback after a reset, a newer search or an unmount.
    mutate({ query, fetchVector }, { onSuccess: handleSuccess });
  }

  const isOffline = error?.code === 'EMBEDDING_UNAVAILABLE';
  return {
    startSearch,
    reset,
    isPending,
    isOffline,
    error: isOffline ? null : error,
    emptyOutcome: data?.result.rowIds.length === 0 ? data : null,
  };
}

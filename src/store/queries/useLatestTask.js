import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import uuid from 'react-native-uuid';

/**
 * Runs one task at a time as a query, such as an AI search. A reset, a newer task or an unmount
 * cancels the query, which discards its outcome. useMutation cannot be cancelled.
 */
export function useLatestTask() {
  const [request, setRequest] = useState(null);
  const { data, error, isFetching } = useQuery({
    queryKey: ['task', request?.id],
    queryFn: async ({ signal }) => {
      const result = await request.task();
      if (!signal.aborted) {
        request.onSuccess(result);
      }
      return result ?? null;
    },
    enabled: request !== null,
    staleTime: Infinity,
  });

  return {
    isPending: isFetching,
    result: data ?? null,
    error,
    startTask: (task, onSuccess) => setRequest({ id: uuid.v4(), task, onSuccess }),
    reset: useCallback(() => setRequest(null), []),
  };
}

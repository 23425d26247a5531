import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppServices } from './AppContext';

/** Calls a query's `refetch` after each of the service events `refetchOn`. */
export function useRefetchOnEvents(refetch, refetchOn) {
  const { events } = useAppServices();
  const eventNameList = refetchOn.join();

  useEffect(() => {
    let isStale = false;
    let isRefetching = false;

    // A running query is never restarted, so frequent events cannot keep it from finishing. Any
    // number of events during a query cause exactly one more query after it.
    async function refetchUntilCurrent() {
      isStale = true;
      if (isRefetching) {
        return;
      }
      isRefetching = true;
      while (isStale) {
        isStale = false;
        await refetch();
      }
      isRefetching = false;
    }

    const eventNames = eventNameList.split(',').filter(Boolean);
    eventNames.forEach((eventName) => events.on(eventName, refetchUntilCurrent));
    return () => {
      isStale = false;
      eventNames.forEach((eventName) => events.off(eventName, refetchUntilCurrent));
    };
  }, [events, eventNameList, refetch]);
}

/** react-query's `useQuery`, which also runs again after each service event in `refetchOn`. */
export function useServiceQuery({ refetchOn = [], ...queryOptions }) {
  const query = useQuery(queryOptions);
  useRefetchOnEvents(query.refetch, queryOptions.enabled === false ? [] : refetchOn);
  return query;
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppServices } from './AppContext';

/** react-query's `useQuery`, which also runs again after each service event in `refetchOn`. */
export function useServiceQuery({ refetchOn = [], ...queryOptions }) {
  const { events } = useAppServices();
  const query = useQuery(queryOptions);
  const { refetch } = query;
  const eventNameList = queryOptions.enabled === false ? '' : refetchOn.join();

  useEffect(() => {
    let isStale = false;
    let isRefetching = false;

    // Events during a query cause one more query, so a burst neither starves nor outruns it.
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

  return query;
}

import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useRefetchOnEvents, useServiceQuery } from '../useServiceQuery';
import { FILTER_EVENTS } from './searchQueries';

const PAGE_SIZE = 400;

/** `request` is `{ center, radiusKm, scope, filterGroups }`. */
export function useNearbyArea(request) {
  const { location } = useAppServices();
  return useServiceQuery({
    queryKey: ['nearbyArea', request],
    queryFn: ({ signal }) => location.findNearbyClusters({ ...request, signal }),
    placeholderData: keepPreviousData,
    refetchOn: FILTER_EVENTS,
  });
}

/** Returns the paged `query` of the files in `scope` that have a location, and their `rowIds`. */
export function useLocatedFiles(scope) {
  const { location } = useAppServices();
  const query = useInfiniteQuery({
    queryKey: ['locatedFiles', scope],
    queryFn: ({ pageParam }) =>
      location.getLocatedRowIds(scope, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
  });
  const rowIds = [...new Set(query.data?.pages.flat())];
  // A first scan can take an hour. Once there are tiles, they are not reordered until it ends.
  useRefetchOnEvents(
    query.refetch,
    rowIds.length === 0 ? [EVENTS.filesChanged, EVENTS.sourceIndexed] : [EVENTS.sourceIndexed],
  );
  return { query, rowIds };
}

export function useMapAround(center) {
  const { location } = useAppServices();
  return useServiceQuery({
    queryKey: ['offlineMap', center],
    queryFn: ({ signal }) => location.loadMap(center, { signal }),
  });
}

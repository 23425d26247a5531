import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

const REFETCH_EVENTS = [
  EVENTS.favoritesChanged,
  EVENTS.filesChanged,
  EVENTS.indexCleared,
  EVENTS.sourceRemoved,
];

/** Returns the query for the filled slots, each with its `coverFile` and `isMissing`. */
export function useResolvedFavorites() {
  const { favorites } = useAppServices();
  return useServiceQuery({
    queryKey: ['favorites'],
    queryFn: favorites.resolveFavorites,
    refetchOn: REFETCH_EVENTS,
  });
}

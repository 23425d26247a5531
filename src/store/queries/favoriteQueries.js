import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

const MAX_TAG_SET_COUNT = 8;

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

/** Returns the query for `tagCount`, `tagSets` and `ratedSets`. It is idle without `isEnabled`. */
export function usePhotoSets({ isEnabled }) {
  const { ratings, tags } = useAppServices();
  return useServiceQuery({
    queryKey: ['photoSets'],
    queryFn: async () => ({
      ...(await tags.getTagSets(MAX_TAG_SET_COUNT)),
      ratedSets: await ratings.getRatedSets(),
    }),
    enabled: isEnabled,
    staleTime: 0,
    refetchOn: [...REFETCH_EVENTS, EVENTS.tagsChanged],
  });
}

import { EVENTS } from '@/core/events';
import { getBaseName } from '@/core/paths';
import { FAVORITE_SLOTS } from '@/services/favorites/createFavoriteService';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { useServiceQuery } from '@/store/useServiceQuery';

function findProblem({ isMissing }, source) {
  if (source && ['unavailable', 'error'].includes(source.status)) {
    return 'unavailable';
  }
  if (!isMissing) {
    return null;
  }
  return source && source.status !== 'ready' ? 'notIndexed' : 'missing';
}

/**
 * Returns the query state and the nine `{ slot, favorite }`. A favorite also has its `name` and its
 * `problem`: null, missing, unavailable or notIndexed. Call it in an observer.
 */
export function useSlots() {
  const { favorites } = useAppServices();
  const { sources } = useAppStores();
  const query = useServiceQuery({
    queryKey: ['favorites'],
    queryFn: favorites.resolveFavorites,
    refetchOn: [
      EVENTS.favoritesChanged,
      EVENTS.filesChanged,
      EVENTS.indexCleared,
      EVENTS.sourceRemoved,
    ],
  });

  function describeSlot(slot) {
    const favorite = query.data?.find((candidate) => candidate.slot === slot);
    if (!favorite) {
      return { slot, favorite: null };
    }
    const source = sources.getSource(favorite.sourceId);
    const name = getBaseName(favorite.path) || source?.name;
    return { slot, favorite: { ...favorite, name, problem: findProblem(favorite, source) } };
  }

  return { query, slots: FAVORITE_SLOTS.map(describeSlot) };
}

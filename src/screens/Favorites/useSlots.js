import { getBaseName } from '@/core/paths';
import { FAVORITE_SLOTS } from '@/services/userData/createFavoriteSlots';
import { useAppStores } from '@/store/AppContext';
import { useResolvedFavorites } from '@/store/queries/favoriteQueries';

function findProblem({ isMissing, isInTrash }, source) {
  if (isInTrash) {
    return 'inTrash';
  }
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
 * `problem`: null, inTrash, missing, unavailable or notIndexed. Call it in an observer.
 */
export function useSlots() {
  const { sources } = useAppStores();
  const query = useResolvedFavorites();

  function buildSlotState(slot) {
    const favorite = query.data?.find((candidate) => candidate.slot === slot);
    if (!favorite) {
      return { slot, favorite: null };
    }
    const source = sources.getSource(favorite.sourceId);
    const name = getBaseName(favorite.path) || source?.name;
    return { slot, favorite: { ...favorite, name, problem: findProblem(favorite, source) } };
  }

  return { query, slots: FAVORITE_SLOTS.map(buildSlotState) };
}

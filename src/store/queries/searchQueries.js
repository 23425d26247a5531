import { keepPreviousData } from '@tanstack/react-query';
import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

/** The events after which other files can pass a filter. */
export const FILTER_EVENTS = [EVENTS.filesChanged, EVENTS.tagsChanged];

/** `data` is null without filters. */
export function useFilteredCount(scope, filterGroups) {
  const { search } = useAppServices();
  return useServiceQuery({
    queryKey: ['filteredCount', scope, filterGroups],
    queryFn: () => (filterGroups.length > 0 ? search.countFiles(scope, filterGroups) : null),
    placeholderData: keepPreviousData,
    refetchOn: FILTER_EVENTS,
  });
}

/** `request` is `{ scope, field, text }`. The chips stay in their order while a scan runs. */
export function useFilterSuggestions(request) {
  const { search } = useAppServices();
  return useServiceQuery({
    queryKey: ['filterSuggestions', request],
    queryFn: () => search.getSuggestions(request),
    placeholderData: keepPreviousData,
    refetchOn: [EVENTS.sourceIndexed, EVENTS.operationFinished, EVENTS.tagsChanged],
  });
}

export function useRecentPrompts() {
  const { search } = useAppServices();
  return useServiceQuery({
    queryKey: ['recentPrompts'],
    queryFn: search.getRecentPrompts,
    refetchOn: [EVENTS.searchHistoryChanged],
  });
}

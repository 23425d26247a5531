import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { EVENTS } from '@/core/events';
import { useAppServices, useAppStores } from '../AppContext';
import { useRefetchOnEvents, useServiceQuery } from '../useServiceQuery';

/** The events after which other files can pass a filter. */
export const FILTER_EVENTS = [EVENTS.filesChanged, EVENTS.tagsChanged];

/**
 * Lists that refetch on these stay in their order while a scan runs. They also refetch when their
 * screen `isFocused` again, because a date can have been changed in the results.
 */
const VOCABULARY_EVENTS = [
  EVENTS.sourceIndexed,
  EVENTS.sourceRemoved,
  EVENTS.indexCleared,
  EVENTS.operationFinished,
  EVENTS.tagsChanged,
];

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

/** `request` is `{ scope, field, text }`. */
export function useFilterSuggestions(request) {
  const { search } = useAppServices();
  return useServiceQuery({
    queryKey: ['filterSuggestions', request],
    queryFn: () => search.getSuggestions(request),
    placeholderData: keepPreviousData,
    refetchOn: VOCABULARY_EVENTS,
  });
}

/** Stops counting while it is not `isEnabled`, so that a search and its results wait for no count. */
function useVocabularyQuery({ isEnabled, ...queryOptions }) {
  const queryClient = useQueryClient();
  const query = useServiceQuery({
    ...queryOptions,
    enabled: isEnabled,
    refetchOn: VOCABULARY_EVENTS,
  });
  const [queryName] = queryOptions.queryKey;
  useEffect(() => {
    if (!isEnabled) {
      queryClient.cancelQueries({ queryKey: [queryName], type: 'inactive' });
    }
  }, [isEnabled, queryClient, queryName]);
  return query;
}

export function usePromptSuggestions({ scope, prompt }, isEnabled) {
  const { search } = useAppServices();
  const request = { scope, prompt };
  const provisionalSuggestions = useMemo(
    () => search.getProvisionalSuggestions({ scope, prompt }),
    [prompt, scope, search],
  );
  return useVocabularyQuery({
    queryKey: ['promptSuggestions', request],
    queryFn: ({ signal }) => search.getPromptSuggestions(request, { signal }),
    isEnabled,
    placeholderData: provisionalSuggestions,
  });
}

export function useSearchOverview(scope, isEnabled) {
  const { search } = useAppServices();
  return useVocabularyQuery({
    queryKey: ['searchOverview', scope],
    queryFn: ({ signal }) => search.getOverview(scope, { signal }),
    isEnabled,
  });
}

/** `data` is `{ coveredCount, totalCount }` while files of `scope` are unread, and else null. */
export function useMetadataCoverage(scope) {
  const { search } = useAppServices();
  return useServiceQuery({
    queryKey: ['metadataCoverage', scope],
    queryFn: () => search.getCoverage(scope),
    refetchOn: [EVENTS.filesChanged, EVENTS.sourceIndexed],
  });
}

/**
 * Keeps a result set current. It waits for the end of a scan, and until its screen `isFocused`, so
 * that a photo does not leave the Viewer while it is being tagged or rated.
 */
export function useResultRefresh(resultSetId, isFocused) {
  const { search } = useAppStores();
  const { sources } = useAppServices();
  const isStale = useRef(false);

  const refresh = useCallback(async () => {
    isStale.current = !isFocused;
    if (isFocused) {
      await search.refreshResultSet(resultSetId);
    }
  }, [isFocused, resultSetId, search]);
  const refreshUnlessIndexing = useCallback(async () => {
    if (!sources.getSources().some(({ status }) => status === 'indexing')) {
      await refresh();
    }
  }, [refresh, sources]);

  useRefetchOnEvents(refresh, [EVENTS.tagsChanged, EVENTS.sourceIndexed]);
  useRefetchOnEvents(refreshUnlessIndexing, [EVENTS.filesChanged]);
  useEffect(() => {
    if (isStale.current) {
      refresh();
    }
  }, [refresh]);
}

export function useRecentPrompts() {
  const { search } = useAppServices();
  return useServiceQuery({
    queryKey: ['recentPrompts'],
    queryFn: search.getRecentPrompts,
    refetchOn: [EVENTS.searchHistoryChanged],
  });
}

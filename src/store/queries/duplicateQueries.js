import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useRefetchOnEvents, useServiceQuery } from '../useServiceQuery';

// The totals read every member, so they wait for a scan or an operation to end.
const REFETCH_EVENTS = [
  EVENTS.duplicatesChanged,
  EVENTS.indexCleared,
  EVENTS.operationFinished,
  EVENTS.sourceIndexed,
  EVENTS.sourceRemoved,
];

/** The last search with its current totals; `data` is null before the first one. */
export function useDuplicateSummary({ isEnabled }) {
  const { duplicates } = useAppServices();
  return useServiceQuery({
    queryKey: ['duplicates', 'summary'],
    queryFn: duplicates.getSummary,
    enabled: isEnabled,
    refetchOn: REFETCH_EVENTS,
  });
}

const getReviewListsKey = (revision) => ['duplicates', 'reviewLists', revision];
const appendNewItems = (items, latestItems) => [...new Set([...items, ...latestItems])];

/** Adds what is new in `latestLists` to the ends of `lists`. Only a pair without copies is removed. */
function extendLists(lists, latestLists) {
  const toKeys = (pairs) => pairs.map((pair) => JSON.stringify(pair));
  const latestKeys = new Set(toKeys(latestLists.pairs));
  return {
    ...lists,
    pairs: appendNewItems(toKeys(lists.pairs), latestKeys)
      .filter((key) => latestKeys.has(key))
      .map((key) => JSON.parse(key)),
    markedGroupIds: appendNewItems(lists.markedGroupIds, latestLists.markedGroupIds),
    undecidedGroupIds: appendNewItems(lists.undecidedGroupIds, latestLists.undecidedGroupIds),
  };
}

/**
 * The pairs and groups of the review. An override does not load them again, and the comparisons only
 * extend them, so that no card moves while the user taps it. `reloadIfChanged` discards them if
 * there has been a change.
 */
export function useReviewLists() {
  const { duplicates, events } = useAppServices();
  const queryClient = useQueryClient();
  const latestRevision = useRef(0);
  const [revision, setRevision] = useState(0);
  const countChange = useCallback(() => {
    latestRevision.current += 1;
  }, []);
  useRefetchOnEvents(countChange, [EVENTS.duplicatesChanged, EVENTS.sourceIndexed]);
  const listsQuery = useServiceQuery({
    queryKey: getReviewListsKey(revision),
    queryFn: duplicates.getReviewLists,
    refetchOn: [EVENTS.operationFinished],
  });
  const addComparedGroups = useCallback(async () => {
    try {
      const latestLists = await duplicates.getReviewLists();
      queryClient.setQueryData(
        getReviewListsKey(revision),
        (lists) => lists && extendLists(lists, latestLists),
      );
    } catch (error) {
      events.emit(EVENTS.backgroundError, error);
    }
  }, [duplicates, events, queryClient, revision]);
  useRefetchOnEvents(addComparedGroups, [EVENTS.duplicatesCompared]);
  return { listsQuery, reloadIfChanged: () => setRevision(latestRevision.current) };
}

/** `data` is the summary of the directory `pair`, or null when it has no copies any more. */
export function useDirectoryPair(pair) {
  const { duplicates } = useAppServices();
  return useServiceQuery({
    queryKey: ['duplicates', 'pair', pair],
    queryFn: () => duplicates.getPairSummary(pair),
    refetchOn: REFETCH_EVENTS,
  });
}

/** `data` is `{ groupIds, pairedGroupIds }`. */
export function usePairGroupIds(pair) {
  const { duplicates } = useAppServices();
  return useServiceQuery({
    queryKey: ['duplicates', 'pairGroupIds', pair],
    queryFn: async () => ({
      groupIds: (await duplicates.getPairCopies(pair)).groupIds,
      pairedGroupIds: await duplicates.getPairedGroupIds(),
    }),
  });
}

/** `data` is the groups that are not gone, each with the `files` of its first `fileCount` members. */
export function useDuplicateGroups(groupIds, fileCount = 0) {
  const { duplicates, files } = useAppServices();
  async function addFiles(group) {
    const rowIds = group.members.slice(0, fileCount).map((member) => member.rowId);
    return { ...group, files: await files.getFiles(rowIds) };
  }
  return useServiceQuery({
    queryKey: ['duplicates', 'groups', groupIds, fileCount],
    queryFn: async () => Promise.all((await duplicates.getGroups(groupIds)).map(addFiles)),
    refetchOn: [EVENTS.duplicatesChanged, EVENTS.filesChanged],
  });
}

export function useDirectoryRules() {
  const { duplicates } = useAppServices();
  return useServiceQuery({
    queryKey: ['duplicates', 'directoryRules'],
    queryFn: duplicates.getDirectoryRules,
    refetchOn: [...REFETCH_EVENTS, EVENTS.sourceAvailable],
  });
}

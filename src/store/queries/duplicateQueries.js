import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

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

/** An override does not load the order again, so that no card moves while the user taps it. */
export function useDuplicateGroupIds() {
  const { duplicates } = useAppServices();
  return useServiceQuery({
    queryKey: ['duplicates', 'groupIds'],
    queryFn: duplicates.getGroupIds,
    refetchOn: [EVENTS.operationFinished],
  });
}

/** `data` is the group with `files`, those of its first `fileCount` members, or null when it is gone. */
export function useDuplicateGroup(groupId, fileCount = 0) {
  const { duplicates, files } = useAppServices();
  return useServiceQuery({
    queryKey: ['duplicates', 'group', groupId, fileCount],
    queryFn: async () => {
      const [group] = await duplicates.getGroups([groupId]);
      const rowIds = group?.members.slice(0, fileCount).map((member) => member.rowId);
      return group ? { ...group, files: await files.getFiles(rowIds) } : null;
    },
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

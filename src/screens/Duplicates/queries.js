import { useIsFocused } from '@react-navigation/native';
import { EVENTS } from '@/core/events';
import { useAppServices } from '@/store/AppContext';
import { useServiceQuery } from '@/store/useServiceQuery';

// The totals read every member, so they wait for a scan or an operation to end.
const SUMMARY_EVENT_NAMES = [
  EVENTS.duplicatesChanged,
  EVENTS.operationFinished,
  EVENTS.sourceIndexed,
  EVENTS.sourceRemoved,
];

/** The last search with its current totals; `data` is null before the first one. */
export function useDuplicateSummary() {
  const { duplicates } = useAppServices();
  return useServiceQuery({
    queryKey: ['duplicateSummary'],
    queryFn: duplicates.getSummary,
    enabled: useIsFocused(),
    refetchOn: SUMMARY_EVENT_NAMES,
  });
}

export function useDirectoryRules() {
  const { duplicates } = useAppServices();
  return useServiceQuery({
    queryKey: ['directoryRules'],
    queryFn: duplicates.getDirectoryRules,
    refetchOn: [EVENTS.duplicatesChanged, EVENTS.operationFinished, EVENTS.sourceRemoved],
  });
}

/** `data` is the group with `files`, those of its first `fileCount` members, or null when it is gone. */
export function useDuplicateGroup(groupId, fileCount = 0) {
  const { duplicates, files } = useAppServices();
  return useServiceQuery({
    queryKey: ['duplicateGroup', groupId, fileCount],
    queryFn: async () => {
      const [group] = await duplicates.getGroups([groupId]);
      const rowIds = group?.members.slice(0, fileCount).map((member) => member.rowId);
      return group ? { ...group, files: await files.getFiles(rowIds) } : null;
    },
    refetchOn: [EVENTS.duplicatesChanged, EVENTS.filesChanged],
  });
}

import { useId } from 'react';
import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useProgressQuery } from '../useProgressQuery';
import { useServiceQuery } from '../useServiceQuery';

const JOURNAL_EVENTS = [EVENTS.operationsChanged, EVENTS.indexCleared];

export function useRecentOperationsQuery() {
  const { fileOperations } = useAppServices();
  return useServiceQuery({
    queryKey: ['operations', 'recent'],
    queryFn: fileOperations.getRecentOperations,
    refetchOn: JOURNAL_EVENTS,
  });
}

/** `data` is `{ operation, items }` with the items that the user sees. `operation` can be null. */
export function useOperationDetailsQuery(operationId) {
  const { fileOperations } = useAppServices();
  return useServiceQuery({
    queryKey: ['operations', 'details', operationId],
    queryFn: async () => ({
      operation: await fileOperations.getOperation(operationId),
      items: await fileOperations.getFileResults(operationId),
    }),
    refetchOn: JOURNAL_EVENTS,
    // Comparing up to 100,000 items with the previous result would block the thread.
    structuralSharing: false,
  });
}

/** `data` is the subdirectories of `location` on the disk. It waits while `location` is null. */
export function useDestinationsQuery(location) {
  const { fileOperations } = useAppServices();
  return useServiceQuery({
    queryKey: ['operations', 'destinations', location],
    queryFn: () => fileOperations.listSubdirectories(location),
    enabled: location !== null,
  });
}

export function useRecentDestinationsQuery() {
  const { fileOperations } = useAppServices();
  return useServiceQuery({
    queryKey: ['operations', 'recentDestinations'],
    queryFn: fileOperations.getRecentDestinations,
  });
}

/** `data` is `{ groups, fileCount }` for the result of `loadGroups`, which runs once. */
export function useFilingGroupsQuery(loadGroups) {
  return useProgressQuery({
    queryKey: ['operations', 'filingGroups', useId()],
    queryFn: async (options) => {
      const groups = await loadGroups(options);
      const fileCount = groups.reduce((count, group) => count + group.members.length, 0);
      return { groups, fileCount };
    },
    staleTime: Infinity,
  });
}

/** `data` is `{ plan, summary }`. It waits for `groups`, which are too many for a key. */
export function useFilingPlanQuery({ kind, groups, destination, filing }) {
  const { fileOperations } = useAppServices();
  return useProgressQuery({
    queryKey: ['operations', 'filingPlan', useId(), kind, destination, filing],
    queryFn: async (options) => {
      const plan = await fileOperations.planFiling(kind, groups, destination, {
        ...options,
        filing,
      });
      return { plan, summary: await fileOperations.buildTransferPreview(plan) };
    },
    enabled: groups !== undefined,
  });
}

/** `data` is the indexed subdirectories of a location, with their file counts. */
export function useSubdirectoriesQuery({ sourceId, path }) {
  const { browsing } = useAppServices();
  return useServiceQuery({
    queryKey: ['operations', 'subdirectories', sourceId, path],
    queryFn: () => browsing.getSubdirectories(sourceId, path),
    refetchOn: [EVENTS.sourceIndexed, EVENTS.operationFinished],
  });
}

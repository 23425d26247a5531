import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

// Each query reads every row of its sources, so none runs after each batch of a scan.
const USAGE_EVENTS = [
  EVENTS.sourceIndexed,
  EVENTS.sourceRemoved,
  EVENTS.indexCleared,
  EVENTS.operationFinished,
];

function useStorageQuery(methodName, ...parameters) {
  const { storage } = useAppServices();
  return useServiceQuery({
    queryKey: ['storage', methodName, ...parameters],
    queryFn: () => storage[methodName](...parameters),
    refetchOn: USAGE_EVENTS,
  });
}

export const useUsageQuery = (location) => useStorageQuery('getUsage', location);

export const useTotalSizeQuery = () => useStorageQuery('getTotalSize');

export const useUnindexedFilesQuery = (location) => useStorageQuery('getUnindexedFiles', location);

export const useUnindexedDirectoriesQuery = (location, extension) =>
  useStorageQuery('getUnindexedDirectories', location, extension);

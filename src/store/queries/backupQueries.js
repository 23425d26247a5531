import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useRefetchOnEvents, useServiceQuery } from '../useServiceQuery';

const LISTED_COPY_COUNT = 3;
const CHECK_KEY = ['backups', 'check'];

const OUTDATING_EVENTS = [
  EVENTS.operationFinished,
  EVENTS.locationAccessGranted,
  EVENTS.indexCleared,
];

/**
 * A check scans both sources, so one that is out of date runs again only while `isEnabled`.
 * `accessErrorCodes` are in the key, so that it also does when a drive leaves or returns.
 */
export function useBackupCheckQuery(pair, { rescans, accessErrorCodes, isEnabled }) {
  const { backups } = useAppServices();
  const queryClient = useQueryClient();
  const invalidateCheck = useCallback(
    () => queryClient.invalidateQueries({ queryKey: CHECK_KEY }),
    [queryClient],
  );
  useRefetchOnEvents(invalidateCheck, OUTDATING_EVENTS);
  return useServiceQuery({
    queryKey: [...CHECK_KEY, pair, rescans, accessErrorCodes],
    queryFn: ({ signal }) => backups.checkBackup(pair, { rescans, signal }),
    staleTime: Infinity,
    enabled: isEnabled,
  });
}

/** Lists the subdirectories from the index, so that a drive that is away can be browsed. */
export function useIndexedSubdirectoriesQuery(location) {
  const { browsing } = useAppServices();
  return useServiceQuery({
    queryKey: ['backups', 'subdirectories', location],
    queryFn: async () => {
      const { sourceId, path } = location;
      const subdirectories = (await browsing.getDirectory(sourceId, path))?.subdirectories ?? [];
      return subdirectories.map((subdirectory) => ({ ...subdirectory, sourceId }));
    },
    enabled: location !== null,
    refetchOn: [EVENTS.sourceIndexed],
  });
}

export function useFileCopiesQuery(file) {
  const { backups } = useAppServices();
  return useServiceQuery({
    queryKey: ['backups', 'copies', file.rowId, file.hash, file.isLocationRedacted],
    queryFn: () => backups.getCopies(file, { limit: LISTED_COPY_COUNT }),
    refetchOn: [EVENTS.sourceIndexed, EVENTS.sourceRemoved, EVENTS.operationFinished],
  });
}

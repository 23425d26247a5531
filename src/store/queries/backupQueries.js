import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useProgressQuery } from '../useProgressQuery';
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
 * `lastScan` is the end of the latest scan of either source; a result from an earlier one is renewed.
 */
export function useBackupCheckQuery(pair, { rescans, accessErrorCodes, lastScan, isEnabled }) {
  const { backups } = useAppServices();
  const queryClient = useQueryClient();
  const invalidateCheck = useCallback(
    () => queryClient.invalidateQueries({ queryKey: CHECK_KEY }),
    [queryClient],
  );
  useRefetchOnEvents(invalidateCheck, OUTDATING_EVENTS);
  const { query, progress } = useProgressQuery({
    queryKey: [...CHECK_KEY, pair, rescans, accessErrorCodes],
    queryFn: (options) => backups.checkBackup(pair, { ...options, rescans }),
    staleTime: Infinity,
    enabled: isEnabled,
  });
  const isOutdated = query.isSuccess && !query.isFetching && lastScan > query.data.lastScan;
  useEffect(() => {
    if (isOutdated) {
      invalidateCheck();
    }
  }, [invalidateCheck, isOutdated]);
  return { query, progress };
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

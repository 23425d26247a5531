import { keepPreviousData } from '@tanstack/react-query';
import { EVENTS } from '@/core/events';
import { COVER_FILE_COUNT, countRenderedFiles } from '@/services/indexing/progress';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

const SERVER_SEARCH_DURATION_MS = 4000;

export function useNetworkServers() {
  const { shareDiscovery } = useAppServices();
  return useServiceQuery({
    queryKey: ['networkServers'],
    queryFn: () => shareDiscovery.findServers(SERVER_SEARCH_DURATION_MS),
  });
}

export function useSourceCoverFiles(source) {
  const { files } = useAppServices();
  // While indexing, the cover is read only until it is full, not after every batch.
  const version =
    source.indexStatus === 'indexing'
      ? Math.min(countRenderedFiles(source), COVER_FILE_COUNT)
      : [source.fileCount, source.lastScan];
  return useServiceQuery({
    queryKey: ['sourceCover', source.id, version],
    queryFn: () => files.getCoverFiles({ type: 'source', sourceId: source.id }, COVER_FILE_COUNT),
    placeholderData: keepPreviousData,
  });
}

/** It reads every row of the source, so it is not queried during a scan. */
export function useSourceExtent(source) {
  const { sources } = useAppServices();
  return useServiceQuery({
    queryKey: ['sourceExtent', source.id, source.fileCount, source.lastScan],
    queryFn: () => sources.getExtent(source.id),
    placeholderData: keepPreviousData,
    enabled: source.indexStatus !== 'indexing' && source.fileCount > 0,
  });
}

/** `data` is the bytes that the index and its thumbnails take. */
export function useIndexSize() {
  const { indexing } = useAppServices();
  return useServiceQuery({
    queryKey: ['indexSize'],
    queryFn: () => indexing.getIndexSize(),
    refetchOn: [EVENTS.sourceIndexed, EVENTS.sourceRemoved, EVENTS.indexCleared],
  });
}

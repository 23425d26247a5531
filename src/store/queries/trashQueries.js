import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EVENTS } from '@/core/events';
import { useFormatters } from '@/translations/useFormatters';
import { useAppServices } from '../AppContext';
import { useRefetchOnEvents, useServiceQuery } from '../useServiceQuery';

const FILE_PAGE_SIZE = 240;

const CATALOG_EVENTS = [EVENTS.trashChanged];
// Emitted when a drive returns, and after each operation on a source.
const DISK_EVENTS = [EVENTS.sourceAvailable];

function addTotals(deletions) {
  const sum = (name) => deletions.reduce((total, deletion) => total + deletion[name], 0);
  return { deletions, fileCount: sum('fileCount'), sizeBytes: sum('sizeBytes') };
}

/** The data is `{ deletions, fileCount, sizeBytes }`, from the catalog. */
export function useTrashQuery() {
  const { trash } = useAppServices();
  return useServiceQuery({
    queryKey: ['trash', 'deletions'],
    queryFn: async () => addTotals(await trash.getDeletions()),
    refetchOn: CATALOG_EVENTS,
  });
}

/** Reads each source's trash into the catalog. The data lists the `{ sourceId, error }` failures. */
export function useTrashRefreshQuery() {
  const { trash } = useAppServices();
  return useServiceQuery({
    queryKey: ['trash', 'refresh'],
    queryFn: trash.refreshAllSources,
    refetchOn: DISK_EVENTS,
  });
}

/** Returns "287 files · 1.9 GB" or "Empty" for a link to the Trash screen; undefined at first. */
export function useTrashSummaryText() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { trash } = useAppServices();
  const { data } = useTrashQuery();
  useServiceQuery({
    queryKey: ['trash', 'staleRefresh'],
    queryFn: trash.refreshStaleSources,
    refetchOn: DISK_EVENTS,
  });

  if (!data) {
    return undefined;
  }
  return data.fileCount === 0
    ? t('trash:emptySummary')
    : t('trash:summary', { count: data.fileCount, size: formatBytes(data.sizeBytes) });
}

export function useTrashPreviewQuery({ sourceId, deletionName }, limit) {
  const { trash } = useAppServices();
  return useServiceQuery({
    queryKey: ['trash', 'preview', sourceId, deletionName, limit],
    queryFn: () => trash.getFilePage({ sourceId, deletionName }, { offset: 0, limit }),
    refetchOn: CATALOG_EVENTS,
  });
}

export function useTrashFilesQuery({ sourceId, deletionName }) {
  const { trash } = useAppServices();
  const query = useInfiniteQuery({
    queryKey: ['trash', 'files', sourceId, deletionName],
    queryFn: ({ pageParam: offset }) =>
      trash.getFilePage({ sourceId, deletionName }, { offset, limit: FILE_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === FILE_PAGE_SIZE ? pages.length * FILE_PAGE_SIZE : undefined,
  });
  useRefetchOnEvents(query.refetch, CATALOG_EVENTS);
  return query;
}

/** `isAvailable` is in the key, so that a missing thumbnail is rendered when its drive returns. */
export function useTrashThumbnailQuery(trashFile, { isAvailable }) {
  const { trash } = useAppServices();
  const { sourceId, deletionName, path } = trashFile;
  return useServiceQuery({
    queryKey: ['trash', 'thumbnail', sourceId, deletionName, path, isAvailable],
    queryFn: ({ signal }) => trash.loadThumbnail(trashFile, { signal }),
    staleTime: Infinity,
  });
}

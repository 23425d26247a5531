import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

const REFETCH_EVENTS = [EVENTS.filesChanged, EVENTS.indexCleared];

/** The row ids of the files of `sourceIds` that could not be read, in path order. */
export function useFailedRowIdsQuery(sourceIds) {
  const { indexing } = useAppServices();
  return useServiceQuery({
    queryKey: ['failedRowIds', sourceIds],
    queryFn: () => indexing.getFailedRowIds(sourceIds),
    refetchOn: REFETCH_EVENTS,
  });
}

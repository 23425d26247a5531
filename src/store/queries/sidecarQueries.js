import { useId } from 'react';
import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

/** Returns the query for `{ rawCount, otherCount }`: the photos of `scope` with unsaved changes. */
export function useUnsavedCounts(scope) {
  const { sidecars } = useAppServices();
  return useServiceQuery({
    // A scope can hold 100,000 row ids, and the query lasts only as long as its sheet.
    queryKey: ['unsavedCounts', useId()],
    queryFn: () => sidecars.countUnsavedPhotos(scope),
  });
}

/** Returns the query for `{ photoCount, directoryCount }` of imported data that is waiting. */
export function useWaitingCounts() {
  const { transfer } = useAppServices();
  return useServiceQuery({
    queryKey: ['waitingCounts'],
    queryFn: () => transfer.countWaitingEntries(),
    refetchOn: [EVENTS.importedEntriesChanged],
  });
}

import { useId } from 'react';
import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useProgressQuery } from '../useProgressQuery';
import { useServiceQuery } from '../useServiceQuery';

/** `data` is `{ rawCount, otherCount }`: the photos of `scope` with unsaved changes. */
export function useUnsavedCounts(scope) {
  const { sidecars } = useAppServices();
  return useProgressQuery({
    // A scope can hold 100,000 row ids, and the query lasts only as long as its sheet.
    queryKey: ['unsavedCounts', useId()],
    queryFn: (options) => sidecars.countUnsavedPhotos(scope, options),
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

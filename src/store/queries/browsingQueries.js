import { keepPreviousData } from '@tanstack/react-query';
import { useId } from 'react';
import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

/** `data` is the bytes of the selected files. Call it from a MobX observer. */
export function useSelectionSize(selection) {
  const { browsing } = useAppServices();
  return useServiceQuery({
    queryKey: ['selectionSize', useId(), selection.revision],
    queryFn: ({ signal }) => browsing.getTotalSize(selection.getSelectedRowIds(), { signal }),
    placeholderData: keepPreviousData,
    enabled: selection.count > 0,
  });
}

/** `data` is the names of the files that form a pair with `file`. */
export function usePairedNames(file) {
  const { browsing } = useAppServices();
  return useServiceQuery({
    queryKey: ['pairedNames', file.id],
    queryFn: () => browsing.getPairedNames(file),
    refetchOn: [EVENTS.sourceIndexed, EVENTS.operationFinished],
  });
}

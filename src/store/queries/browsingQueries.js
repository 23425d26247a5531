import { keepPreviousData } from '@tanstack/react-query';
import { useId } from 'react';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

/** `data` is `{ tileCount, fileCount, sizeBytes }` of the selection. Call it from a MobX observer. */
export function useSelectionTotals({ scope, selection }) {
  const { browsing } = useAppServices();
  return useServiceQuery({
    queryKey: ['selectionTotals', useId(), selection.revision],
    queryFn: async ({ signal }) => {
      const rowIds = selection.getSelectedRowIds();
      return { tileCount: rowIds.length, ...(await browsing.getTotals(scope, rowIds, { signal })) };
    },
    placeholderData: keepPreviousData,
    enabled: selection.count > 0,
  });
}

import { useId } from 'react';
import { EVENTS } from '@/core/events';
import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

// Only indexed files are counted, so a count also changes when rows are added or removed.
const REFETCH_EVENTS = [
  EVENTS.tagsChanged,
  EVENTS.filesChanged,
  EVENTS.indexCleared,
  EVENTS.sourceRemoved,
];

/** Returns the query for `{ tag, fileCount }` of every tag. */
export function useTagCounts() {
  const { tags } = useAppServices();
  return useServiceQuery({
    queryKey: ['tagCounts'],
    queryFn: () => tags.countTags({ type: 'all' }),
    refetchOn: REFETCH_EVENTS,
  });
}

/**
 * Returns the query for `allTags`, as useTagCounts has them, and `taggedCounts`, a Map of tag to its
 * count among `rowIds`. It runs once, so that the editor's rows keep their order while it is open.
 */
export function useSelectionTagCounts(rowIds) {
  const { tags } = useAppServices();
  return useServiceQuery({
    queryKey: ['selectionTagCounts', useId()],
    queryFn: async () => {
      const selectionTags = await tags.countTags({ type: 'rows', rowIds });
      return {
        allTags: await tags.countTags({ type: 'all' }),
        taggedCounts: new Map(selectionTags.map(({ tag, fileCount }) => [tag, fileCount])),
      };
    },
  });
}

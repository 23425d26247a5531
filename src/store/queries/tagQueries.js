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

/** Returns the query for `{ tag, photoCount }` of every tag. */
export function useTagCounts() {
  const { tags } = useAppServices();
  return useServiceQuery({
    queryKey: ['tagCounts'],
    queryFn: () => tags.countTags({ type: 'all' }),
    refetchOn: REFETCH_EVENTS,
  });
}

/**
 * Returns the query for `allTags`, as useTagCounts has them, the `photoCount` of `rowIds`, and
 * `taggedCounts`, a Map of tag to how many of those photos have it. It runs once, so that the
 * editor's rows keep their order while it is open.
 */
export function useSelectionTagCounts(rowIds) {
  const { files, tags } = useAppServices();
  return useServiceQuery({
    queryKey: ['selectionTagCounts', useId()],
    queryFn: async () => {
      const selectionTags = await tags.countTags({
        type: 'rows',
        rowIds: await files.expandPairs(rowIds),
      });
      return {
        allTags: await tags.countTags({ type: 'all' }),
        photoCount: (await files.getTileRowIds(rowIds)).length,
        taggedCounts: new Map(selectionTags.map(({ tag, photoCount }) => [tag, photoCount])),
      };
    },
  });
}

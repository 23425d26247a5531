import { EVENTS } from '@/core/events';
import { foldText } from '@/core/text';
import { normalizeTag } from '@/services/tags/createTagService';
import { useAppServices } from '@/store/AppContext';
import { useServiceQuery } from '@/store/useServiceQuery';

/** Returns the query for `{ tag, fileCount }` of every tag. */
export function useTagCounts() {
  const { tags } = useAppServices();
  return useServiceQuery({
    queryKey: ['tagCounts'],
    queryFn: () => tags.countTags({ type: 'all' }),
    refetchOn: [EVENTS.tagsChanged, EVENTS.sourceIndexed],
  });
}

export function filterTags(tagCounts, text) {
  const foldedText = foldText(normalizeTag(text));
  return tagCounts.filter(({ tag }) => foldText(tag).includes(foldedText));
}

/** Returns the existing tag that `text` spells in any letter case, or undefined. */
export function findTag(tagCounts, text) {
  const foldedText = foldText(normalizeTag(text));
  return tagCounts.find(({ tag }) => foldText(tag) === foldedText)?.tag;
}

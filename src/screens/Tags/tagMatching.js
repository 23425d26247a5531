import { foldText } from '@/core/text';
import { normalizeTag } from '@/services/tags/createTagService';

export function filterTags(tagCounts, text) {
  const foldedText = foldText(normalizeTag(text));
  return tagCounts.filter(({ tag }) => foldText(tag).includes(foldedText));
}

/** Returns the existing tag that `text` spells in any letter case, or undefined. */
export function findTag(tagCounts, text) {
  const foldedText = foldText(normalizeTag(text));
  return tagCounts.find(({ tag }) => foldText(tag) === foldedText)?.tag;
}

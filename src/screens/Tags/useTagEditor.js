import { useState } from 'react';
import { foldText } from '@/core/text';
import { useAppServices } from '@/store/AppContext';
import { useSelectionTagCounts } from '@/store/queries/tagQueries';

/**
 * Holds the tag changes for `rowIds` until they are saved, so that a wrong tap cannot erase which files
 * of a mixed selection had a tag. A row is `{ tag, taggedCount, checked }`.
 */
export function useTagEditor(rowIds) {
  const { tags } = useAppServices();
  const [changes, setChanges] = useState(new Map());
  const query = useSelectionTagCounts(rowIds);
  const { allTags = [], photoCount, taggedCounts = new Map() } = query.data ?? {};

  function getStoredState(tag) {
    const taggedCount = taggedCounts.get(tag) ?? 0;
    return taggedCount === photoCount || (taggedCount > 0 && 'mixed');
  }

  const storedTags = new Set(allTags.map(({ tag }) => foldText(tag)));
  const newTags = [...changes.keys()].filter((tag) => !storedTags.has(foldText(tag))).reverse();
  // The selection's own tags come first, then suggestions by how often they are used.
  const rankedTags = [...allTags].sort(
    (left, right) =>
      taggedCounts.has(right.tag) - taggedCounts.has(left.tag) ||
      right.photoCount - left.photoCount,
  );
  const rows = [...newTags, ...rankedTags.map(({ tag }) => tag)].map((tag) => ({
    tag,
    taggedCount: taggedCounts.get(tag) ?? 0,
    checked: changes.get(tag) ?? getStoredState(tag),
  }));

  function setChecked(tag, checked) {
    setChanges(new Map(changes).set(tag, checked));
  }

  /** A mixed tag goes to all files, to none, and back to mixed. */
  function toggleRow({ tag, checked }) {
    const canBeMixed = getStoredState(tag) === 'mixed';
    setChecked(tag, checked === false && canBeMixed ? 'mixed' : checked !== true);
  }

  /** Also adds `addedTag`, unless it is null. */
  async function saveChanges(addedTag) {
    const allChanges = addedTag === null ? changes : new Map(changes).set(addedTag, true);
    for (const [tag, checked] of allChanges) {
      if (checked !== getStoredState(tag)) {
        await (checked ? tags.addTag(rowIds, tag) : tags.removeTag(rowIds, tag));
      }
    }
  }

  return { query, photoCount, rows, setChecked, toggleRow, saveChanges };
}

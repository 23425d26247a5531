import { useOverlays, useToast } from '@/components/hooks';
import { useAppServices } from '@/store/AppContext';
import { TagEditorSheet } from './TagEditorSheet';

export function useTagActions() {
  const { tags } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();

  function toggleTag(file, tag) {
    const changeTag = file.tags.includes(tag) ? tags.removeTag : tags.addTag;
    return changeTag([file.rowId], tag).catch(showError);
  }

  return { editTags: (rowIds) => showOverlay(TagEditorSheet, { rowIds }), toggleTag };
}

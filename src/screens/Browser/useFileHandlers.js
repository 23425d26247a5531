import { useCallback, useLayoutEffect, useRef } from 'react';
import { useOpenViewer } from '@/components/hooks/useOpenViewer';

/** The press handlers of the tiles in `viewRef`, a grid or a map. */
export function useFileHandlers(browser, viewRef) {
  const { selection } = browser;
  const openViewer = useOpenViewer();
  // Stable handlers keep the mounted tiles from rendering again with the screen.
  const openViewerRef = useRef(openViewer);
  useLayoutEffect(() => {
    openViewerRef.current = openViewer;
  });

  const onPressFile = useCallback(
    (rowId) => {
      if (selection.isSelecting) {
        selection.setFile(rowId, !selection.isSelected(rowId));
        return;
      }
      openViewerRef.current({
        getRowIds: () => browser.rowIds,
        initialRowId: rowId,
        showsEachFile: browser.showsEachFile,
        revealFile: async (shownRowId) => viewRef.current?.revealFile(shownRowId) ?? null,
      });
    },
    [browser, selection, viewRef],
  );
  const onLongPressFile = useCallback((rowId) => selection.setFile(rowId, true), [selection]);
  return { onPressFile, onLongPressFile };
}

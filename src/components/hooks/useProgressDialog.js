import { useCallback } from 'react';
import { ProgressDialog } from '../molecules/ProgressDialog/ProgressDialog';
import { useOverlays } from './useOverlays';

/**
 * Returns `runWithProgress(title, task)`, which settles as `task({ signal, onProgress })` does and
 * shows a dialog with Cancel while the task takes noticeable time.
 */
export function useProgressDialog() {
  const { showOverlay } = useOverlays();
  return useCallback(
    async (title, task) => {
      const outcome = await showOverlay(ProgressDialog, { title, task });
      if (outcome.status === 'rejected') {
        throw outcome.reason;
      }
      return outcome.value;
    },
    [showOverlay],
  );
}

import { useCallback } from 'react';
import { ProgressDialog } from '../molecules/ProgressDialog/ProgressDialog';
import { useOverlays } from './useOverlays';

/**
 * Returns `runWithProgress(title, task, children)`, which settles as `task({ signal, onProgress })`
 * does. A task that takes noticeable time gets a dialog with progress, `children` and Cancel.
 */
export function useProgressDialog() {
  const { showOverlay } = useOverlays();
  return useCallback(
    async (title, task, children) => {
      const outcome = await showOverlay(ProgressDialog, { title, task, children });
      if (outcome.status === 'rejected') {
        throw outcome.reason;
      }
      return outcome.value;
    },
    [showOverlay],
  );
}

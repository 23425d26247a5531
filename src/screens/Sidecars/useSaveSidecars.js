import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { useAppServices } from '@/store/AppContext';
import { SaveFailuresDialog } from './SaveFailuresDialog';
import { SaveSidecarsSheet } from './SaveSidecarsSheet';

/** Returns `saveSidecars(scope)`, which never rejects, and resolves with whether it saved a photo. */
export function useSaveSidecars() {
  const { t } = useTranslation();
  const { sidecars } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showToast, showError } = useToast();
  const runWithProgress = useProgressDialog();

  /** Resolves with the number of photos saved by this attempt and by those after it. */
  async function runSave(scope) {
    const { savedCount, failures, isCancelled } = await runWithProgress(
      t('sidecars:saving'),
      (options) => sidecars.saveSidecars(scope, options),
    );
    if (failures.length === 0) {
      const message = t('sidecars:saved', { count: savedCount });
      showToast(isCancelled ? `${t('sidecars:stopped')} ${message}` : message);
      return savedCount;
    }
    const isRetried = await showOverlay(SaveFailuresDialog, { savedCount, failures });
    return savedCount + (isRetried ? await runSave(scope) : 0);
  }

  return async function saveSidecars(scope) {
    try {
      const isConfirmed = await showOverlay(SaveSidecarsSheet, { scope });
      return Boolean(isConfirmed) && (await runSave(scope)) > 0;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}

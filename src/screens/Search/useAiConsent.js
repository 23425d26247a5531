import { useTranslation } from 'react-i18next';
import { useOverlays, useToast } from '@/components/hooks';
import { ConfirmDialog } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';

/** Returns `enableAiSearch()`, which says what is sent and where, and waits for agreement. */
export function useAiConsent() {
  const { t } = useTranslation();
  const { embeddings, settings } = useAppStores();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();

  return async function enableAiSearch() {
    const isConfirmed = await showOverlay(ConfirmDialog, {
      title: t('search:consent.title'),
      message: t('search:consent.message', { host: embeddings.endpoint.host }),
      confirmTitle: t('search:consent.confirm'),
    });
    if (isConfirmed) {
      await settings.updateSettings({ aiEnabled: true }).catch(showError);
    }
  };
}

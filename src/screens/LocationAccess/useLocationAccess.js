import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/components/hooks';
import { ConfirmDialog } from '@/components/molecules';
import { useAppServices } from '@/store/AppContext';

/** Returns `ensureLocationAccess()`, which explains Android's permission before it asks for it. */
export function useLocationAccess() {
  const { t } = useTranslation();
  const { sources } = useAppServices();
  const { showOverlay } = useOverlays();

  return async function ensureLocationAccess() {
    if (sources.hasLocationAccess()) {
      return true;
    }
    const isAccepted = await showOverlay(ConfirmDialog, {
      title: t('sources:location.title'),
      message: t('sources:location.explanation'),
      confirmTitle: t('sources:location.continue'),
      cancelTitle: t('sources:location.notNow'),
    });
    return isAccepted && sources.requestLocationAccess();
  };
}

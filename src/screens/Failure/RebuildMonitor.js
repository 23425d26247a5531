import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/components/hooks';
import { ConfirmDialog } from '@/components/molecules';
import { EVENTS } from '@/core/events';
import { useAppServices } from '@/store/AppContext';

/** Tells the user that a damaged index was replaced, at launch or later. */
export function RebuildMonitor() {
  const { t } = useTranslation();
  const { events, maintenance } = useAppServices();
  const { showOverlay } = useOverlays();

  useEffect(() => {
    function showNotice() {
      if (maintenance.takeRebuildNotice()) {
        showOverlay(ConfirmDialog, {
          title: t('common:rebuild.title'),
          message: t('common:rebuild.message'),
        });
      }
    }
    showNotice();
    events.on(EVENTS.indexRebuilt, showNotice);
    return () => events.off(EVENTS.indexRebuilt, showNotice);
  }, [events, maintenance, showOverlay, t]);

  return null;
}

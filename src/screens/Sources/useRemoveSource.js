import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog } from '@/components/hooks';
import { ConfirmDialog } from '@/components/molecules';
import { useAppServices } from '@/store/AppContext';

/** Returns `removeSource()`, which first says what is lost and what stays on the drive. */
export function useRemoveSource({ id: sourceId, name }) {
  const { t } = useTranslation();
  const { maintenance } = useAppServices();
  const { showOverlay } = useOverlays();
  const runWithProgress = useProgressDialog();

  return async function removeSource() {
    const { slots, trashedFileCount, stagedFiles } = await runWithProgress(
      t('sources:checking'),
      () => maintenance.prepareSourceRemoval(sourceId),
    );
    const messages = [
      t('sources:remove.message', { name }),
      trashedFileCount > 0 && t('sources:remove.trash', { count: trashedFileCount }),
    ];
    const warnings = [
      t('sources:remove.warning'),
      slots.length > 0 &&
        t('sources:remove.slots', { count: slots.length, slots: slots.join(', ') }),
      stagedFiles.length > 0 && t('sources:remove.interrupted', stagedFiles[0]),
    ];
    const isConfirmed = await showOverlay(ConfirmDialog, {
      title: t('sources:remove.title'),
      message: messages.filter(Boolean).join(' '),
      warning: warnings.filter(Boolean).join(' '),
      confirmTitle: t('sources:remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWithProgress(t('sources:remove.running'), () => maintenance.removeSource(sourceId));
    }
  };
}

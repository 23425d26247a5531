import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/atoms';
import { ConfirmDialog } from '@/components/molecules';
import { FailureList } from '@/screens/FileActions/dialogs/SummaryDialog';

/** Lists the photos that were not saved, by reason. Closes with true to try again. */
export function SaveFailuresDialog({ savedCount, failures, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('sidecars:failed.title', { count: failures.length })}
      message={t('sidecars:failed.message')}
      confirmTitle={t('common:retry')}
      cancelTitle={t('common:close')}
      onClose={onClose}
    >
      <FailureList failures={failures} />
      {savedCount > 0 && <AppText>{t('sidecars:saved', { count: savedCount })}</AppText>}
    </ConfirmDialog>
  );
}

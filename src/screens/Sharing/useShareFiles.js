import { useTranslation } from 'react-i18next';
import { useProgressDialog, useToast } from '@/components/hooks';
import { useAppServices } from '@/store/AppContext';

/** Returns `shareFiles(rowIds)`, which opens the share sheet or shows why it cannot. */
export function useShareFiles() {
  const { t } = useTranslation();
  const { sharing } = useAppServices();
  const { showError } = useToast();
  const runWithProgress = useProgressDialog();

  return (rowIds) =>
    runWithProgress(t('common:preparingShare'), (options) => sharing.stageFiles(rowIds, options))
      .then(sharing.shareStagedFiles)
      .catch(showError);
}

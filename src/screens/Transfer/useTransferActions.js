import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { ConfirmDialog } from '@/components/molecules';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { ImportResultDialog } from './ImportResultDialog';
import { useFormatCounts } from './useFormatCounts';

const REFUSAL_CODES = ['IMPORT_NOT_AN_EXPORT', 'IMPORT_DAMAGED', 'IMPORT_TOO_NEW'];

/** None of the returned functions rejects. */
export function useTransferActions() {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const formatCounts = useFormatCounts();
  const { transfer } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const runWithProgress = useProgressDialog();

  async function exportData() {
    const uri = await runWithProgress(t('sidecars:transfer.exporting'), transfer.stageExport);
    await transfer.shareExport(uri);
  }

  async function importData() {
    const file = await transfer.pickFile();
    if (file === null) {
      return;
    }
    try {
      const result = await runWithProgress(t('sidecars:transfer.importing'), (options) =>
        transfer.importFile(file.uri, options),
      );
      await showOverlay(ImportResultDialog, result);
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) {
        throw error;
      }
      await showOverlay(ConfirmDialog, {
        title: t('sidecars:transfer.refused'),
        message: formatError(error),
      });
    }
  }

  async function showWaitingData(counts) {
    const isDiscarded = await showOverlay(ConfirmDialog, {
      title: t('sidecars:transfer.waiting'),
      message: `${formatCounts(counts)}. ${t('sidecars:transfer.waitingHint')}`,
      warning: t('sidecars:transfer.discardHint'),
      confirmTitle: t('sidecars:transfer.discard'),
      cancelTitle: t('common:close'),
      isDestructive: true,
    });
    if (isDiscarded) {
      await transfer.discardWaitingEntries();
    }
  }

  return {
    exportData: () => exportData().catch(showError),
    importData: () => importData().catch(showError),
    showWaitingData: (counts) => showWaitingData(counts).catch(showError),
  };
}

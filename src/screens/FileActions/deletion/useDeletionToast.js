import { useTranslation } from 'react-i18next';
import { useProgressDialog, useToast } from '@/components/hooks';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { useOperationTexts } from '../useOperationTexts';

export const DELETION_KINDS = ['delete', 'restore', 'purge'];

/**
 * Returns `showDeletionToast(operation)`, which says what an operation of DELETION_KINDS did. Its
 * Undo restores what went to the app's trash, through `runPlan`.
 */
export function useDeletionToast(runPlan) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { formatName } = useOperationTexts();
  const { trash } = useAppServices();
  const { showError, showToast } = useToast();
  const runWithProgress = useProgressDialog();

  function formatDirectoryResult({ directory, isPermanent }, { deletions, freedBytes }) {
    const values = { name: formatName(directory.from), size: formatBytes(freedBytes) };
    if (deletions.length > 0) {
      return t('trash:result.directory.appTrash', values);
    }
    return isPermanent
      ? t('trash:result.directory.deleted', values)
      : t('trash:result.directory.systemTrash', values);
  }

  function formatFileResult(summary) {
    const size = formatBytes(summary.freedBytes);
    return [
      ['trash:result.files.appTrash', summary.appTrashCount],
      ['trash:result.files.systemTrash', summary.systemTrashCount],
      ['trash:result.files.deleted', summary.deletedCount],
      ['trash:result.restored', summary.restoredCount],
      ['trash:result.renamed', summary.renamedCount],
    ]
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(key, { count, size }));
  }

  function formatResult(operation, summary) {
    if (operation.state !== 'done') {
      return [t('operations:stopped'), ...formatFileResult(summary)].join(' ');
    }
    if (operation.directory) {
      return formatDirectoryResult(operation, summary);
    }
    const isEmptyDirectory = operation.kind === 'restore' && summary.restoredCount === 0;
    return isEmptyDirectory
      ? t('trash:result.restoredDirectory')
      : formatFileResult(summary).join(' ');
  }

  async function restoreDeletions(deletions) {
    const planRestore = (options) => trash.planRestore(deletions, options);
    await runPlan(await runWithProgress(t('operations:progress.preparing'), planRestore));
  }

  return async function showDeletionToast(operation) {
    const summary = await trash.summarizeOperation(operation.id);
    const undoAction = {
      title: t('operations:undo'),
      onPress: () => restoreDeletions(summary.deletions).catch(showError),
    };
    const canUndo = operation.kind === 'delete' && summary.deletions.length > 0;
    showToast(formatResult(operation, summary), canUndo ? undoAction : undefined);
  };
}

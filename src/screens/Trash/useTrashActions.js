import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { ConfirmDialog } from '@/components/molecules';
import { useOperationRunner } from '@/screens/FileActions/useOperationRunner';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { TrashFileSheet } from './TrashFileSheet';

/** The flows of the Trash screen. A trash key names a file or a deletion. None rejects. */
export function useTrashActions() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { trash } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const { runPlan } = useOperationRunner();
  const runWithProgress = useProgressDialog();

  const prepare = (task) => runWithProgress(t('operations:progress.preparing'), task);

  async function restore(trashKey) {
    await runPlan(await prepare((options) => trash.planRestore([trashKey], options)));
  }

  async function confirmPurge(title, { plan, skippedCount = 0 }) {
    const { deletedCount, freedBytes } = await trash.summarizePlan(plan);
    const sentences = [
      t('trash:purge.message', { count: deletedCount, size: formatBytes(freedBytes) }),
      skippedCount > 0 && t('trash:purge.skipped', { count: skippedCount }),
    ];
    const isConfirmed = await showOverlay(ConfirmDialog, {
      title,
      message: sentences.filter(Boolean).join('\n\n'),
      warning: t('trash:purge.warning'),
      confirmTitle: t('trash:method.permanent'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runPlan(plan);
    }
  }

  async function purge(trashKey) {
    const plan = await prepare((options) => trash.planPurge([trashKey], options));
    await confirmPurge(t('trash:purge.title'), { plan });
  }

  async function emptyTrash() {
    await confirmPurge(t('trash:purge.emptyTitle'), await prepare(trash.planEmptying));
  }

  async function openFile(file) {
    const choice = await showOverlay(TrashFileSheet, { file });
    await { restore, purge }[choice]?.(file);
  }

  /** A failure can mean that another program changed the trash, so the list is read again. */
  function handleError(error) {
    showError(error);
    return trash.refreshAllSources();
  }

  return {
    restore: (trashKey) => restore(trashKey).catch(handleError),
    purge: (trashKey) => purge(trashKey).catch(handleError),
    emptyTrash: () => emptyTrash().catch(handleError),
    openFile: (file) => openFile(file).catch(handleError),
  };
}

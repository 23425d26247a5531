import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { ConfirmDialog } from '@/components/molecules';
import { useFormatLocation } from '@/screens/Duplicates/useFormatLocation';
import { useFileActions } from '@/screens/FileActions/useFileActions';
import { useLocationAccess } from '@/screens/Sources/useLocationAccess';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { DeletionDetails } from './DeletionDetails';

/** The actions on all groups at once. None rejects. */
export function useReviewActions({ onGroupsReordered }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { duplicates, fileOperations } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showError, showToast } = useToast();
  const { chooseDestination, deleteDuplicates, moveDuplicates } = useFileActions();
  const runWithProgress = useProgressDialog();
  const ensureLocationAccess = useLocationAccess();
  const formatLocation = useFormatLocation();

  async function exportReport() {
    const text = await runWithProgress(t('duplicates:review.exporting'), duplicates.buildReport);
    await duplicates.shareReport(text);
  }

  async function preferDirectory() {
    const location = await chooseDestination({
      title: t('duplicates:prefer.title'),
      confirmTitle: t('duplicates:prefer.confirm'),
    });
    if (!location) {
      return;
    }
    const count = await runWithProgress(t('duplicates:member.comparing'), (options) =>
      duplicates.preferDirectory(location, options),
    );
    await onGroupsReordered();
    const name = formatLocation(location);
    showToast(
      count > 0
        ? t('duplicates:prefer.done', { count, name })
        : t('duplicates:prefer.unchanged', { name }),
    );
  }

  async function showFreedSpace(plan, { id, counts, isPermanent }) {
    const deletedRowIds = new Set(await fileOperations.getDoneRowIds(id));
    const freedBytes = plan.duplicates
      .filter(({ rowId }) => deletedRowIds.has(rowId))
      .reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    const values = { count: counts.done, size: formatBytes(freedBytes) };
    showToast(
      isPermanent
        ? t('duplicates:deletion.deleted', values)
        : t('duplicates:deletion.trashed', values),
    );
  }

  async function deleteMarked() {
    if (!(await ensureLocationAccess())) {
      return;
    }
    const plan = await runWithProgress(t('duplicates:review.planning'), duplicates.planDeletion);
    if (plan.duplicates.length === 0) {
      showToast(t('duplicates:review.nothingMarked'));
      return;
    }
    const operation = await deleteDuplicates({
      duplicates: plan.duplicates,
      message: t('duplicates:deletion.message', {
        count: plan.groupCount,
        size: formatBytes(plan.freedBytes),
      }),
      children: <DeletionDetails plan={plan} />,
    });
    if (operation?.counts.done > 0) {
      await showFreedSpace(plan, operation);
    }
  }

  /** Asks before a move would take files that are already in `destination` out of the searches. */
  async function confirmExclusion(destination) {
    const count = await duplicates.countIncludedFiles(destination);
    return (
      count === 0 ||
      showOverlay(ConfirmDialog, {
        title: t('duplicates:exclusion.confirmTitle'),
        message: t('duplicates:exclusion.warning', { count, name: formatLocation(destination) }),
        confirmTitle: t('duplicates:review.moveHere'),
      })
    );
  }

  async function moveMarked() {
    const destination = await chooseDestination({
      title: t('duplicates:review.move'),
      confirmTitle: t('duplicates:review.moveHere'),
    });
    if (!destination || !(await confirmExclusion(destination))) {
      return;
    }
    await duplicates.moveToExcludedDirectory(destination, async () => {
      const plan = await runWithProgress(t('duplicates:review.planning'), duplicates.planMove);
      return plan.duplicates.length === 0
        ? showToast(t('duplicates:review.nothingToMove'))
        : moveDuplicates({ duplicates: plan.duplicates, destination });
    });
    await onGroupsReordered();
  }

  return {
    exportReport: () => exportReport().catch(showError),
    preferDirectory: () => preferDirectory().catch(showError),
    deleteMarked: () => deleteMarked().catch(showError),
    moveMarked: () => moveMarked().catch(showError),
  };
}

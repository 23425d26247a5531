import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { ConfirmDialog } from '@/components/molecules';
import { useLocationAccess } from '@/screens/Sources/useLocationAccess';
import { canUndoOperation } from '@/services/fileOperations/operationRecords';
import { copiesPhoto } from '@/services/fileOperations/planning/plans';
import { useAppServices } from '@/store/AppContext';
import { ActivityDetails } from './dialogs/ActivityDetails';
import { SummaryDialog } from './dialogs/SummaryDialog';
import { useOperationTexts } from './useOperationTexts';

/**
 * Runs operations behind a progress dialog and reports how they ended. Each function resolves with
 * the operation as it is after any Retry, or with undefined when nothing was started.
 */
export function useOperationRunner() {
  const { t } = useTranslation();
  const { fileOperations } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showToast, showError } = useToast();
  const { describeResult, describeCounts } = useOperationTexts();
  const runWithProgress = useProgressDialog();
  const ensureLocationAccess = useLocationAccess();

  async function runTask(progressName, task) {
    const title = t(`operations:progress.${progressName}`);
    return reportOperation(await runWithProgress(title, task, <ActivityDetails />));
  }

  function undoOperation({ id }) {
    return runTask('undo', (options) => fileOperations.undoOperation(id, options));
  }

  function showResultToast(operation, message) {
    const onPress = () => undoOperation(operation).catch(showError);
    const undoAction = { title: t('operations:undo'), onPress };
    showToast(message, canUndoOperation(operation) ? undoAction : undefined);
  }

  function confirmPermanentDelete({ directory }, failures) {
    return showOverlay(ConfirmDialog, {
      title: t('operations:permanent.title'),
      rowIds: failures.map((failure) => failure.rowId).filter(Boolean),
      totalCount: failures.length,
      warning: directory
        ? t('operations:permanent.directory')
        : t('operations:permanent.files', { count: failures.length }),
      confirmTitle: t('operations:delete.confirm.permanent'),
      isDestructive: true,
    });
  }

  /** Names what failed and why, and offers what can be done about it. */
  async function showSummary(operation) {
    const { id, kind } = operation;
    const failures = await fileOperations.getFailures(id);
    const selectFailures = (code) => failures.filter((failure) => failure.errorCode === code);

    const trashFailures = selectFailures('TRASH_UNSUPPORTED');
    if (trashFailures.length > 0 && (await confirmPermanentDelete(operation, trashFailures))) {
      return runTask(kind, (options) => fileOperations.deletePermanently(id, options));
    }
    if (trashFailures.length > 0 && trashFailures.length === failures.length) {
      return operation;
    }

    const choice = await showOverlay(SummaryDialog, { operation, failures });
    if (choice === 'undo') {
      await undoOperation(operation);
    } else if (choice === 'retry') {
      const needsLocation = selectFailures('LOCATION_ACCESS_REQUIRED').length > 0;
      if (!needsLocation || (await ensureLocationAccess())) {
        return runTask(kind, (options) => fileOperations.retryOperation(id, options));
      }
    }
    return operation;
  }

  async function reportOperation(operation) {
    if (operation.state === 'done') {
      showResultToast(operation, describeResult(operation));
    } else if (operation.error === 'CANCELLED') {
      showResultToast(operation, `${t('operations:stopped')} ${describeCounts(operation)}`);
    } else {
      return showSummary(operation);
    }
    return operation;
  }

  async function runPlan(plan) {
    if (!plan || plan.items.length === 0) {
      return undefined;
    }
    if (plan.items.some(copiesPhoto) && !(await ensureLocationAccess())) {
      return undefined;
    }
    return runTask(plan.kind, (options) => fileOperations.runOperation(plan, options));
  }

  return { runPlan, undoOperation, reportOperation, showSummary };
}

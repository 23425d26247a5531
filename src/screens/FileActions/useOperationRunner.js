import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { useLocationAccess } from '@/screens/LocationAccess/useLocationAccess';
import { canUndoOperation } from '@/services/fileOperations/operationRecords';
import { copiesPhoto } from '@/services/fileOperations/planning/plans';
import { useAppServices } from '@/store/AppContext';
import { useDeletionPrompts } from './deletion/useDeletionPrompts';
import { DELETION_KINDS, useDeletionToast } from './deletion/useDeletionToast';
import { ActivityDetails } from './dialogs/ActivityDetails';
import { ConflictDialog } from './dialogs/ConflictDialog';
import { SummaryDialog } from './dialogs/SummaryDialog';
import { useOperationTexts } from './useOperationTexts';

/**
 * Runs operations behind a progress dialog and reports how they ended. Each function resolves with
 * the operation as it is after any Retry, or with undefined when nothing was started.
 */
export function useOperationRunner() {
  const { t } = useTranslation();
  const { fileOperations, trash } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showToast, showError } = useToast();
  const { addSourceName, formatCounts, formatResult, formatUndoTitle } = useOperationTexts();
  const runWithProgress = useProgressDialog();
  const ensureLocationAccess = useLocationAccess();
  const { promptFallbackMethod } = useDeletionPrompts();
  const showDeletionToast = useDeletionToast(runPlan);

  const showOperationError = (error) => showError(addSourceName(error));

  async function runTask(progressName, task) {
    const title = t(`operations:progress.${progressName}`);
    return reportOperation(await runWithProgress(title, task, <ActivityDetails />));
  }

  function undoOperation({ id }) {
    return runTask('undo', (options) => fileOperations.undoOperation(id, options));
  }

  /** Asks before it keeps both files of a name that has been taken since the first run. */
  async function retryOperation(operation, { rejectsConflicts = true } = {}) {
    if (operation.error === 'LOCATION_ACCESS_REQUIRED' && !(await ensureLocationAccess())) {
      return operation;
    }
    try {
      return await runTask(operation.kind, (options) =>
        fileOperations.retryOperation(operation.id, { ...options, rejectsConflicts }),
      );
    } catch (error) {
      if (error.code !== 'NAME_CONFLICT') {
        showOperationError(error);
        return operation;
      }
      const choice = await showOverlay(ConflictDialog, { ...error.details, choices: [] });
      return choice ? retryOperation(operation, { rejectsConflicts: false }) : operation;
    }
  }

  async function showResultToast(operation) {
    if (DELETION_KINDS.includes(operation.kind)) {
      await showDeletionToast(operation);
      return;
    }
    const message =
      operation.state === 'done'
        ? formatResult(operation)
        : `${t('operations:stopped')} ${formatCounts(operation)}`;
    const onPress = () => undoOperation(operation).catch(showOperationError);
    const undoAction = { title: formatUndoTitle(operation), onPress };
    showToast(message, canUndoOperation(operation) ? undoAction : undefined);
  }

  /** Names what failed and why, and offers what can be done about it. */
  async function showSummary(operation) {
    const { id, kind } = operation;
    const failures = await fileOperations.getFailures(id);
    const trashFailures = failures.filter((item) => item.errorCode === 'TRASH_UNSUPPORTED');
    const method = trashFailures.length > 0 && (await promptFallbackMethod(operation));
    if (method) {
      return runTask(kind, (options) => trash.resumeDeletion(id, method, options));
    }
    if (trashFailures.length > 0 && trashFailures.length === failures.length) {
      await showResultToast(operation);
      return operation;
    }

    const choice = await showOverlay(SummaryDialog, { operation, failures });
    if (choice === 'retry') {
      return retryOperation(operation);
    }
    if (choice === 'undo') {
      await undoOperation(operation);
    } else if (DELETION_KINDS.includes(kind) && operation.counts.done > 0) {
      await showDeletionToast(operation);
    }
    return operation;
  }

  async function reportOperation(operation) {
    if (operation.state !== 'done' && operation.error !== 'CANCELLED') {
      return showSummary(operation);
    }
    await showResultToast(operation);
    return operation;
  }

  async function runPlan(plan) {
    if (!plan || plan.items.length === 0) {
      return undefined;
    }
    if (plan.items.some(copiesPhoto) && !(await ensureLocationAccess())) {
      return undefined;
    }
    return runTask(plan.kind, (options) =>
      fileOperations.runOperation(plan, { ...options, checksMarks: true }),
    );
  }

  return { runPlan, retryOperation, undoOperation, reportOperation, showOperationError };
}

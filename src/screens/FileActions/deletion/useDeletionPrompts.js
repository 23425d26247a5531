import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog } from '@/components/hooks';
import { useAppServices } from '@/store/AppContext';
import { DeleteDialog } from './DeleteDialog';
import { NoSystemTrashDialog } from './NoSystemTrashDialog';
import { summarizeDeletedFiles } from './summarizeDeletedFiles';

/** The questions of every delete. Each resolves with undefined when the user cancels. */
export function useDeletionPrompts() {
  const { t } = useTranslation();
  const { fileOperations, trash } = useAppServices();
  const { showOverlay } = useOverlays();
  const runWithProgress = useProgressDialog();

  const prepare = (task) =>
    runWithProgress(t('operations:progress.preparing'), (options) =>
      task({ ...options, listingCache: fileOperations.createListingCache() }),
    );

  async function inspectPlan(plan, options) {
    return { plan, deletedFiles: await trash.inspectDeletion(plan, options) };
  }

  /** Resolves with the plan to run. */
  async function confirmDeletion(dialogProps) {
    const choice = await showOverlay(DeleteDialog, dialogProps);
    return choice?.method === 'trash'
      ? prepare(() => trash.planTrashing(choice.plan))
      : choice?.plan;
  }

  async function planSelections(rowIds, options) {
    const planSelection = async (selectedRowIds, includesCompanions) =>
      inspectPlan(
        await fileOperations.planDelete(selectedRowIds, { ...options, includesCompanions }),
        options,
      );
    const selectionWithCompanions = await planSelection(rowIds, true);
    const selectionsByPart = {};
    for (const part of await trash.findPairParts(rowIds, options)) {
      selectionsByPart[part.name] = await planSelection(part.rowIds, false);
    }
    return selectionWithCompanions.plan.items.some((item) => item.role === 'companion')
      ? { selection: await planSelection(rowIds, false), selectionWithCompanions, selectionsByPart }
      : { selection: selectionWithCompanions, selectionsByPart };
  }

  async function promptFileDelete(rowIds) {
    const plan = await confirmDeletion(await prepare((options) => planSelections(rowIds, options)));
    if (plan) {
      await prepare(() => trash.preservePairData(plan));
    }
    return plan;
  }

  /** `plan` and `directoryRemovals` are those of backups.planRemoval. */
  async function promptBackedUpDelete({ plan, directoryRemovals, message }) {
    const selection = await prepare((options) => inspectPlan(plan, options));
    return confirmDeletion({ selection, directoryRemovals, message, hasSidecarCopies: true });
  }

  async function promptDuplicateDelete({ duplicates, message, children }) {
    const selection = await prepare(async (options) =>
      inspectPlan(await fileOperations.planDuplicateDelete(duplicates, options), options),
    );
    return confirmDeletion({ selection, message, children });
  }

  async function promptDirectoryDelete(location) {
    const selection = await prepare(async (options) =>
      inspectPlan(await fileOperations.planDirectoryDelete(location, options), options),
    );
    return confirmDeletion({ selection });
  }

  /** Resolves with the method, trash or permanent, for the items that the system trash refused. */
  async function promptFallbackMethod({ id, directory }) {
    const deletedFiles = await prepare(async (options) => {
      const items = await fileOperations.getItems(id);
      const refusedItems = items.filter((item) => item.errorCode === 'TRASH_UNSUPPORTED');
      return trash.inspectDeletion({ directory, items: refusedItems }, options);
    });
    const summary = summarizeDeletedFiles(deletedFiles);
    return showOverlay(NoSystemTrashDialog, { summary, isDirectory: directory !== null });
  }

  return {
    promptFileDelete,
    promptBackedUpDelete,
    promptDuplicateDelete,
    promptDirectoryDelete,
    promptFallbackMethod,
  };
}

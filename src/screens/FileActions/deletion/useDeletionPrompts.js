import { useOverlays } from '@/components/hooks';
import { scaleOptions } from '@/core/slices';
import { useAppServices } from '@/store/AppContext';
import { usePreparation } from '../usePreparation';
import { DeleteDialog } from './DeleteDialog';
import { NoSystemTrashDialog } from './NoSystemTrashDialog';
import { summarizeDeletedFiles } from './summarizeDeletedFiles';

/** The questions of every delete. Each resolves with undefined when the user cancels. */
export function useDeletionPrompts() {
  const { fileOperations, trash } = useAppServices();
  const { showOverlay } = useOverlays();
  const prepareTask = usePreparation();

  const prepare = (task, listingCache = fileOperations.createListingCache()) =>
    prepareTask((options) => task({ ...options, listingCache }));

  async function inspectPlan(plan, options) {
    return { plan, deletedFiles: await trash.inspectDeletion(plan, options) };
  }

  /** Resolves with the selection of DeleteDialog for the plan of `makePlan(options)`. */
  async function planSelection(makePlan, options) {
    const plan = await makePlan(scaleOptions(options, 0, 0.7));
    return inspectPlan(plan, scaleOptions(options, 0.7, 1));
  }

  /** Resolves with the plan to run. */
  async function confirmDeletion(dialogProps) {
    const choice = await showOverlay(DeleteDialog, dialogProps);
    return choice?.method === 'trash'
      ? prepare((options) => trash.planTrashing(choice.plan, options))
      : choice?.plan;
  }

  /** Resolves with the props of DeleteDialog. Its other choices are prepared when they are chosen. */
  async function prepareFileDelete(rowIds, options) {
    const planOptions = { ...scaleOptions(options, 0, 0.7), includesCompanions: true };
    const planWithCompanions = await fileOperations.planDelete(rowIds, planOptions);
    const companions = planWithCompanions.items.filter((item) => item.role === 'companion');
    const plan =
      companions.length > 0
        ? await fileOperations.planDelete(rowIds, scaleOptions(options, 0.7, 0.8))
        : planWithCompanions;

    function loadSelection(choiceName) {
      const makePlan = (choiceOptions) =>
        choiceName === 'companions'
          ? planWithCompanions
          : trash.planPartDelete(rowIds, choiceName, choiceOptions);
      return prepare(
        (choiceOptions) => planSelection(makePlan, choiceOptions),
        options.listingCache,
      );
    }

    return {
      selection: await inspectPlan(plan, scaleOptions(options, 0.8, 0.95)),
      partNames: await trash.findPairPartNames(rowIds, scaleOptions(options, 0.95, 1)),
      companions,
      loadSelection,
    };
  }

  async function promptFileDelete(rowIds) {
    const plan = await confirmDeletion(
      await prepare((options) => prepareFileDelete(rowIds, options)),
    );
    if (plan) {
      await prepare((options) => trash.preservePairData(plan, options));
    }
    return plan;
  }

  /** `plan` and `directoryRemovals` are those of backups.planRemoval. */
  async function promptBackedUpDelete({ plan, directoryRemovals, message }) {
    const selection = await prepare((options) => inspectPlan(plan, options));
    return confirmDeletion({ selection, directoryRemovals, message, hasSidecarCopies: true });
  }

  async function promptDuplicateDelete({ duplicates, message, children }) {
    const makePlan = (options) => fileOperations.planDuplicateDelete(duplicates, options);
    const selection = await prepare((options) => planSelection(makePlan, options));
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

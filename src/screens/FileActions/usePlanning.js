import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/components/hooks';
import { getBaseName } from '@/core/paths';
import { getParent } from '@/services/fileOperations/locations';
import { getConflicts, omitConflicts } from '@/services/fileOperations/planning/plans';
import { useAppServices } from '@/store/AppContext';
import { BatchRenameDialog } from './dialogs/BatchRenameDialog';
import { ConflictDialog } from './dialogs/ConflictDialog';
import { DestinationSheet } from './dialogs/DestinationSheet';
import { NameDialog } from './dialogs/NameDialog';
import { RenameFileDialog } from './dialogs/RenameFileDialog';
import { FilingSheet } from './filing/FilingSheet';
import { usePreparation } from './usePreparation';

/** The questions before each operation. Each function resolves with a plan, or with undefined. */
export function usePlanning() {
  const { t } = useTranslation();
  const { fileOperations, files } = useAppServices();
  const { showOverlay } = useOverlays();
  const prepare = usePreparation();

  /** Resolves with keepBoth when no name is taken. `choices` are offered beside Keep both. */
  async function askAboutConflicts(plan, choices) {
    const conflicts = getConflicts(plan);
    return conflicts.length === 0
      ? 'keepBoth'
      : showOverlay(ConflictDialog, { conflicts, choices });
  }

  async function promptRename(Dialog, props, planRename, naming) {
    const nextNaming = await showOverlay(Dialog, { ...props, ...naming });
    if (!nextNaming) {
      return undefined;
    }
    const plan = await prepare((options) => planRename(nextNaming, options));
    const choice = await askAboutConflicts(plan, ['changeName']);
    if (choice === 'changeName') {
      return promptRename(Dialog, props, planRename, nextNaming);
    }
    return choice && plan;
  }

  async function promptFileRename(rowIds) {
    const groups = await prepare((options) => fileOperations.selectGroups(rowIds, options));
    const Dialog = groups.length === 1 ? RenameFileDialog : BatchRenameDialog;
    return promptRename(Dialog, { groups }, (naming, options) =>
      fileOperations.planRename(groups, naming, options),
    );
  }

  function promptDirectoryRename(location) {
    const props = {
      title: t('operations:rename.directoryTitle'),
      confirmTitle: t('operations:kinds.rename'),
      baseName: getBaseName(location.path),
    };
    return promptRename(NameDialog, props, ({ baseName }) =>
      fileOperations.planDirectoryRename(location, baseName),
    );
  }

  function promptDestination(kind, props) {
    return showOverlay(DestinationSheet, {
      title: t(`operations:destination.title.${kind}`),
      confirmTitle: t(`operations:destination.confirm.${kind}`),
      ...props,
    });
  }

  async function resolveFileConflicts(plan) {
    const otherPlan = omitConflicts(plan);
    const choice = await askAboutConflicts(plan, otherPlan.items.length > 0 ? ['skip'] : []);
    return choice === 'skip' ? otherPlan : choice && plan;
  }

  function chooseFilingDestination(kind, initialLocation) {
    const confirmTitle = t('operations:destination.choose');
    return promptDestination(kind, { initialLocation, confirmTitle });
  }

  /** `loadGroups(options)` resolves with the groups to file. The sheet is usable meanwhile. */
  async function promptFiling(kind, loadGroups, { destination, scheme }) {
    const request = await showOverlay(FilingSheet, {
      kind,
      loadGroups,
      initialDestination: destination,
      initialScheme: scheme,
      chooseDestination: (location) => chooseFilingDestination(kind, location),
    });
    if (!request) {
      return undefined;
    }
    const planFiling = (options) =>
      fileOperations.planFiling(kind, request.groups, request.destination, {
        ...options,
        filing: request.filing,
      });
    return resolveFileConflicts(request.plan ?? (await prepare(planFiling)));
  }

  async function chooseFirstDestination(kind, rowId) {
    const [file] = await files.getFiles([rowId]);
    return chooseFilingDestination(kind, file ? { sourceId: file.sourceId, path: '' } : null);
  }

  /** The sheet opens on the last destination. The very first is asked for. */
  async function promptFileTransfer(kind, rowIds) {
    const destination =
      (await fileOperations.getRecentDestinations())[0] ??
      (await chooseFirstDestination(kind, rowIds[0]));
    const loadGroups = (options) => fileOperations.selectGroups(rowIds, options);
    return destination && promptFiling(kind, loadGroups, { destination });
  }

  async function promptDirectoryTransfer(kind, location) {
    const destination = await promptDestination(kind, {
      // The root of a source can only be copied to another source.
      initialLocation: location.path === '' ? null : getParent(location),
      excludedDirectory: location,
    });
    if (!destination) {
      return undefined;
    }
    const planTransfer = (planOptions) =>
      prepare((options) =>
        fileOperations.planDirectoryTransfer(kind, location, destination, {
          ...options,
          ...planOptions,
        }),
      );
    const plan = await planTransfer({ isMerge: false });
    const choice = await askAboutConflicts(plan, plan.directory.canMerge ? ['merge'] : []);
    if (choice !== 'merge') {
      return choice && plan;
    }
    const mergePlan = await planTransfer({ isMerge: true });
    return (await askAboutConflicts(mergePlan, [])) && mergePlan;
  }

  async function promptDuplicateMove({ duplicates, destination }) {
    return resolveFileConflicts(
      await prepare((options) =>
        fileOperations.planDuplicateMove(duplicates, destination, options),
      ),
    );
  }

  return {
    promptFileRename,
    promptFileTransfer,
    promptFiling,
    promptDirectoryRename,
    promptDirectoryTransfer,
    promptDuplicateMove,
  };
}

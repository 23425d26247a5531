import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog } from '@/components/hooks';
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

/** The questions before each operation. Each function resolves with a plan, or with undefined. */
export function usePlanning() {
  const { t } = useTranslation();
  const { fileOperations } = useAppServices();
  const { showOverlay } = useOverlays();
  const runWithProgress = useProgressDialog();

  const prepare = (task) => runWithProgress(t('operations:progress.preparing'), task);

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

  /** The sheet opens on `destination`, else on the last one. The very first is asked for. */
  async function promptFiling(kind, groups, { destination, scheme } = {}) {
    const chooseDestination = (initialLocation) =>
      promptDestination(kind, {
        initialLocation,
        confirmTitle: t('operations:destination.choose'),
      });
    const initialDestination =
      destination ??
      (await fileOperations.getRecentDestinations())[0] ??
      (await chooseDestination({ sourceId: groups[0].directory.sourceId, path: '' }));
    const request =
      initialDestination &&
      (await showOverlay(FilingSheet, {
        kind,
        groups,
        initialDestination,
        initialScheme: scheme,
        chooseDestination,
      }));
    if (!request) {
      return undefined;
    }
    const planFiling = (options) =>
      fileOperations.planFiling(kind, groups, request.destination, {
        ...options,
        filing: request.filing,
      });
    return resolveFileConflicts(request.plan ?? (await prepare(planFiling)));
  }

  async function promptFileTransfer(kind, rowIds) {
    const groups = await prepare((options) => fileOperations.selectGroups(rowIds, options));
    return promptFiling(kind, groups);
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

import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { ConfirmDialog, MenuSheet } from '@/components/molecules';
import { CodedError } from '@/core/errors';
import { useFileActions } from '@/screens/FileActions/useFileActions';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { useLocationAccess } from '@/screens/LocationAccess/useLocationAccess';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { DeletionDetails } from './DeletionDetails';

/** The actions on all groups at once. None rejects. `onGroupsChanged` follows those that mark. */
export function useReviewActions({ summary, onGroupsChanged, onSourcesChecked }) {
  const { t } = useTranslation();
  const { duplicates } = useAppServices();
  const { duplicates: duplicatesStore, sources } = useAppStores();
  const { showOverlay } = useOverlays();
  const { showError, showToast } = useToast();
  const { chooseDestination, deleteDuplicates, moveDuplicates } = useFileActions();
  const runWithProgress = useProgressDialog();
  const ensureLocationAccess = useLocationAccess();
  const { formatLocation } = useOperationTexts();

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
    onGroupsChanged();
    const name = formatLocation(location);
    showToast(
      count > 0
        ? t('duplicates:prefer.done', { count, name })
        : t('duplicates:prefer.unchanged', { name }),
    );
  }

  async function keepBetterFiles() {
    const count = await runWithProgress(
      t('duplicates:member.comparing'),
      duplicates.keepBetterFiles,
    );
    onGroupsChanged();
    showToast(t('duplicates:better.done', { count }));
  }

  /** Repeats the search in those of its sources that are connected. */
  async function searchAgain() {
    const sourceIds = summary.sourceIds.filter(
      (sourceId) => sources.getSource(sourceId) && sources.isAvailable(sourceId),
    );
    if (sourceIds.length === 0) {
      throw new CodedError('SOURCE_UNREACHABLE', 'No source of the last search is reachable');
    }
    await runWithProgress(t('duplicates:member.comparing'), ({ signal, onProgress }) =>
      duplicatesStore.findGroups({
        sourceIds,
        level: summary.level,
        signal,
        onProgress: ({ progress }) => onProgress(progress),
      }),
    );
    onGroupsChanged();
  }

  async function openMenu() {
    const runAction = await showOverlay(MenuSheet, {
      title: t('duplicates:review.menu'),
      items: [
        {
          icon: 'folder-check-outline',
          title: t('duplicates:prefer.title'),
          value: preferDirectory,
        },
        {
          icon: 'medal-outline',
          title: t('duplicates:better.keepAll'),
          isDisabled: summary.betterCount === 0,
          value: keepBetterFiles,
        },
        { icon: 'refresh', title: t('duplicates:review.searchAgain'), value: searchAgain },
      ],
    });
    await runAction?.();
  }

  /** Resolves with the plan of `planCleanup(options)`, or with null when nothing is marked. */
  async function preparePlan(planCleanup) {
    const plan = await runWithProgress(t('duplicates:review.planning'), planCleanup);
    if (plan.duplicates.length === 0) {
      showToast(t('duplicates:review.nothingMarked'));
      return null;
    }
    return plan;
  }

  async function deleteMarked() {
    const plan = (await ensureLocationAccess()) && (await preparePlan(duplicates.planDeletion));
    if (plan) {
      await deleteDuplicates({
        duplicates: plan.duplicates,
        message: t('duplicates:deletion.message', { count: plan.groupCount }),
        children: <DeletionDetails plan={plan} />,
      });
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
    const plan =
      destination && (await preparePlan((options) => duplicates.planMove(destination, options)));
    if (plan && (await confirmExclusion(destination))) {
      await moveDuplicates({ duplicates: plan.duplicates, destination });
    }
  }

  return {
    exportReport: () => exportReport().catch(showError),
    openMenu: () => openMenu().catch(showError),
    keepBetterFiles: () => keepBetterFiles().catch(showError),
    searchAgain: () => searchAgain().catch(showError),
    checkSources: () => duplicates.checkSources().then(onSourcesChecked).catch(showError),
    deleteMarked: () => deleteMarked().catch(showError),
    moveMarked: () => moveMarked().catch(showError),
  };
}

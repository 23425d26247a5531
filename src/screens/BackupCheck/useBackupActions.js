import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/components/hooks';
import { ConfirmDialog } from '@/components/molecules';
import { useDeletionPrompts } from '@/screens/FileActions/deletion/useDeletionPrompts';
import { useOperationRunner } from '@/screens/FileActions/useOperationRunner';
import { usePlanning } from '@/screens/FileActions/usePlanning';
import { usePreparation } from '@/screens/FileActions/usePreparation';
import { useAppServices } from '@/store/AppContext';
import { CopyMissingDialog } from './CopyMissingDialog';
import { useFormatPair } from './useFormatPair';

/** The flows that act on the result for `pair`. Neither rejects. */
export function useBackupActions(pair, { onOutdated }) {
  const { t } = useTranslation();
  const { backups } = useAppServices();
  const { showOverlay } = useOverlays();
  const { promptFiling } = usePlanning();
  const { runPlan, showOperationError } = useOperationRunner();
  const { promptBackedUpDelete } = useDeletionPrompts();
  const formatPair = useFormatPair();
  const prepare = usePreparation();

  async function copyMissing() {
    const copy = await prepare((options) => backups.planCopy(pair, options));
    if (copy === null) {
      onOutdated();
      return;
    }
    const choice = await showOverlay(CopyMissingDialog, { copy, ...formatPair(pair) });
    if (choice === 'keepPaths') {
      await runPlan(copy.plan);
    } else if (choice === 'fileByDate') {
      const defaults = { destination: pair.backup, scheme: 'month' };
      await runPlan(await promptFiling('copy', () => copy.groups, defaults));
    }
  }

  async function deleteBackedUp() {
    const removal = await prepare((options) => backups.planRemoval(pair, options));
    const { plan, directoryRemovals, protectedCount, conflictCount, pairedCount } = removal;
    const message = [
      plan && t('backup:removal.message', formatPair(pair)),
      protectedCount > 0 && t('backup:removal.protected', { number: protectedCount }),
      conflictCount > 0 && t('backup:removal.conflicts', { number: conflictCount }),
      pairedCount > 0 && t('backup:removal.paired', { number: pairedCount }),
    ]
      .filter(Boolean)
      .join(' ');
    if (plan === null) {
      await showOverlay(ConfirmDialog, { title: t('backup:removal.nothing'), message });
      return;
    }
    await runPlan(await promptBackedUpDelete({ plan, directoryRemovals, message }));
  }

  return {
    copyMissing: () => copyMissing().catch(showOperationError),
    deleteBackedUp: () => deleteBackedUp().catch(showOperationError),
  };
}

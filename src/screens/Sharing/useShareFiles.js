import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { useAppServices } from '@/store/AppContext';
import { OmittedFilesDialog } from './OmittedFilesDialog';
import { ShareOptionsSheet } from './ShareOptionsSheet';

function selectFiles(stagedFiles, expectedOutcome) {
  return stagedFiles.filter(({ outcome }) => outcome === expectedOutcome).map(({ file }) => file);
}

/** Returns `shareFiles(rowIds)`, which opens the system's share sheet or shows why it cannot. */
export function useShareFiles() {
  const { t } = useTranslation();
  const { sharing } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showToast, showError } = useToast();
  const runWithProgress = useProgressDialog();

  /** Resolves with the options of stageFiles, or with undefined when the user closes the sheet. */
  async function chooseOptions(rowIds) {
    const inspection = await runWithProgress(t('sharing:checking'), (taskOptions) =>
      sharing.inspectFiles(rowIds, taskOptions),
    );
    return inspection.presentCount + inspection.possibleCount > 0
      ? showOverlay(ShareOptionsSheet, { inspection })
      : { removesLocation: true };
  }

  async function confirmOmissions(stagedFiles) {
    const files = selectFiles(stagedFiles, 'omitted');
    const hasOtherFiles = files.length < stagedFiles.length;
    return files.length === 0 || showOverlay(OmittedFilesDialog, { files, hasOtherFiles });
  }

  async function shareFiles(rowIds) {
    const options = await chooseOptions(rowIds);
    if (!options) {
      return;
    }
    const stagedFiles = await runWithProgress(t('common:preparingShare'), (taskOptions) =>
      sharing.stageFiles(rowIds, { ...options, ...taskOptions }),
    );
    if (!(await confirmOmissions(stagedFiles))) {
      await sharing.discardStagedFiles(stagedFiles);
      return;
    }
    const reencodedCount = selectFiles(stagedFiles, 'reencoded').length;
    if (reencodedCount > 0) {
      showToast(t('sharing:reencoded', { count: reencodedCount }));
    }
    await sharing.shareStagedFiles(stagedFiles);
  }

  return (rowIds) => shareFiles(rowIds).catch(showError);
}

import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { CodedError } from '@/core/errors';
import { useAppServices } from '@/store/AppContext';
import { DateSheet } from './DateSheet';

const PREVIEW_COUNT = 2;
/** A larger selection is offered Reset without a look at each of its photos. */
const INSPECTED_COUNT = 250;

/** `changeDate(rowIds)` runs the whole flow, never rejects, and resolves with whether a date changed. */
export function useDateActions() {
  const { t } = useTranslation();
  const { dates, files } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showToast, showError } = useToast();
  const runWithProgress = useProgressDialog();

  async function promptChange(rowIds) {
    const tileRowIds = await files.getTileRowIds(rowIds);
    const firstFiles = await files.getFiles(tileRowIds.slice(0, INSPECTED_COUNT));
    if (firstFiles.length === 0) {
      throw new CodedError('NOT_FOUND', 'None of rowIds is indexed');
    }
    return showOverlay(DateSheet, {
      photoCount: tileRowIds.length,
      previewFiles: firstFiles.slice(0, PREVIEW_COUNT),
      canReset:
        tileRowIds.length > INSPECTED_COUNT || firstFiles.some((file) => file.correctedDate),
    });
  }

  function applyChange(rowIds, { mode, date, amount }) {
    const tasksByMode = {
      set: (options) => dates.setDate(rowIds, date, options),
      shift: (options) => dates.shiftDate(rowIds, amount, options),
      reset: (options) => dates.resetDate(rowIds, options),
    };
    return runWithProgress(t('dates:progress'), tasksByMode[mode]);
  }

  async function undoChange(change) {
    await runWithProgress(t('operations:progress.undo'), (options) =>
      dates.undoChange(change, options),
    );
    showToast(t('operations:undone'));
  }

  async function runFlow(rowIds) {
    const request = await promptChange(rowIds);
    if (!request) {
      return false;
    }
    const change = await applyChange(rowIds, request);
    const count = change.changedCount;
    if (count === 0) {
      showToast(t('dates:unchanged'));
      return false;
    }
    showToast(t('dates:changed', { count }), {
      title: t('operations:undo'),
      onPress: () => undoChange(change).catch(showError),
    });
    return true;
  }

  async function changeDate(rowIds) {
    try {
      return await runFlow(rowIds);
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { changeDate };
}

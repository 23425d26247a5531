import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { NO_RATING, REJECTED_RATING } from '@/core/ratings';
import { useAppServices } from '@/store/AppContext';
import { RatingSheet } from './RatingSheet';

const RESULT_KEYS = {
  [REJECTED_RATING]: 'ratings:results.rejected',
  [NO_RATING]: 'ratings:results.cleared',
};

/** Each action covers both files of a pair and never rejects. */
export function useRatingActions() {
  const { t } = useTranslation();
  const { files, ratings } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showToast, showError } = useToast();
  const runWithProgress = useProgressDialog();

  function undoChange(change) {
    const task = (options) => ratings.undoChange(change, options);
    return runWithProgress(t('ratings:progress'), task).catch(showError);
  }

  async function promptRating(rowIds) {
    const photoCount = (await files.getTileRowIds(rowIds)).length;
    const rating = await showOverlay(RatingSheet, { photoCount });
    if (rating === undefined) {
      return false;
    }
    const change = await runWithProgress(t('ratings:progress'), (options) =>
      ratings.setRating(rowIds, rating, options),
    );
    showToast(t(RESULT_KEYS[rating] ?? 'ratings:results.rated', { count: photoCount }), {
      title: t('ratings:undo'),
      onPress: () => undoChange(change),
    });
    return true;
  }

  return {
    /** Asks for a rating, and resolves with whether the files got one. */
    rateFiles: (rowIds) => promptRating(rowIds).catch(showError).then(Boolean),
    /** Resolves with whether the rating was stored. */
    rateFile: (rowId, rating) => ratings.setRating([rowId], rating).catch(showError).then(Boolean),
  };
}

import { useTranslation } from 'react-i18next';

/** Returns `formatRange({ minimum, maximum })`: "Rejected", "Unrated", "5 stars" or "4 stars or more". */
export function useFormatRatingRange() {
  const { t } = useTranslation();
  return function formatRange({ minimum, maximum }) {
    if (minimum <= 0) {
      return minimum === 0 ? t('browser:ratings.unrated') : t('browser:ratings.rejected');
    }
    return minimum === maximum
      ? t('browser:ratings.stars', { count: minimum })
      : t('browser:ratings.starsOrMore', { count: minimum });
  };
}

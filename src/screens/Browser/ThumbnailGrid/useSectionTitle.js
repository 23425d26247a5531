import { useTranslation } from 'react-i18next';
import { ASPECT_NAMES } from '@/services/browsing/sorts';
import { useFormatters } from '@/translations/useFormatters';
import { useFormatRatingRange } from '../useFormatRatingRange';

/** Returns `getSectionTitle(section)` for the field sort `sortKey`. */
export function useSectionTitle(sortKey, dateStyleNames) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatRatingRange = useFormatRatingRange();

  return function getSectionTitle({ key, title }) {
    if (key === null) {
      return t(`browser:sections.missing.${sortKey}`);
    }
    switch (sortKey) {
      case 'date':
        return formatDate(key, dateStyleNames[key.length > 'YYYY-MM'.length ? 'day' : 'month']);
      case 'aspect':
        return t(`browser:sections.aspects.${ASPECT_NAMES[key]}`);
      case 'iso':
        return t('browser:sections.iso', { iso: key });
      case 'rating':
        return formatRatingRange({ minimum: key, maximum: key });
      default:
        return title;
    }
  };
}

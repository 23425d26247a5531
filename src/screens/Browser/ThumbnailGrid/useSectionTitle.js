import { useTranslation } from 'react-i18next';
import { ASPECT_NAMES } from '@/services/browsing/sorts';
import { useFormatters } from '@/translations/useFormatters';

/** Returns `getSectionTitle(section)` for the field sort `sortKey`. */
export function useSectionTitle(sortKey, dateStyleName) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return function getSectionTitle({ key, title }) {
    if (key === null) {
      return t(`browser:sections.missing.${sortKey}`);
    }
    switch (sortKey) {
      case 'date':
        return formatDate(key, dateStyleName);
      case 'aspect':
        return t(`browser:sections.aspects.${ASPECT_NAMES[key]}`);
      case 'iso':
        return t('browser:sections.iso', { iso: key });
      default:
        return title;
    }
  };
}

import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/translations/useFormatters';

/** Returns `describeSearch(summary)`, which gives "Near · frees 1.9 GB". */
export function useDescribeSearch() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();

  return ({ level, markedCount, markedBytes }) => {
    const outcome =
      markedCount > 0
        ? t('duplicates:group.frees', { size: formatBytes(markedBytes) })
        : t('duplicates:group.states.open');
    return `${t(`duplicates:levels.${level}`)} · ${outcome}`;
  };
}

import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/translations/useFormatters';

/** Returns `formatSummary(summary, { hasLevel })`, which gives "Near · 287 marked · 1.9 GB". */
export function useFormatSummary() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();

  return ({ level, isOutdated, markedCount, markedBytes }, { hasLevel = true } = {}) => {
    const outcome =
      markedCount > 0
        ? t('duplicates:group.marked', { count: markedCount, size: formatBytes(markedBytes) })
        : t(`duplicates:group.states.${isOutdated ? 'outdated' : 'open'}`);
    return hasLevel ? `${t(`duplicates:levels.${level}`)} · ${outcome}` : outcome;
  };
}

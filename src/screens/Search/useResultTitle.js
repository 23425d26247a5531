import { useTranslation } from 'react-i18next';
import { HUE_NAMES } from '@/algorithms/hues';
import { useFilterText } from './useFilterText';
import { useFormatDistance } from './useFormatDistance';

/** Returns the title of the results of `query`, or null without a query. */
export function useResultTitle(query) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { formatTitle } = useFilterText();
  if (!query) {
    return null;
  }

  const { type, payload, filterGroups } = query;
  switch (type) {
    case 'text':
      return payload.prompt ?? t(`search:hues.${HUE_NAMES[payload.hueIndex]}`);
    case 'image':
      return payload.name
        ? t('search:results.similarTo', { name: payload.name })
        : t('search:results.similarToImage');
    case 'location':
      return t('search:results.within', { distance: formatDistance(payload.radiusKm) });
    default: {
      const filters = filterGroups.flat();
      return filters.length === 1 ? formatTitle(filters[0]) : t('search:results.filtered');
    }
  }
}

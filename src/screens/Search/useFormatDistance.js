import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/translations/useFormatters';

/** Returns `formatDistance(distanceKm)`: "40 m", "1.2 km", "12 km". */
export function useFormatDistance() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return function formatDistance(distanceKm) {
    const distanceM = Math.round(distanceKm * 1000);
    return distanceM < 1000
      ? t('search:distance.meters', { value: formatNumber(distanceM) })
      : t('search:distance.kilometers', {
          value: formatNumber(distanceKm, distanceKm < 10 ? 1 : 0),
        });
  };
}

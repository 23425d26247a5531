import { useTranslation } from 'react-i18next';
import { useMapAround } from '@/store/queries/locationQueries';
import { useFormatDistance } from '../useFormatDistance';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** Returns the `map` around `center` once it has loaded, and `placeText`: "Amalfi, 2 km NE". */
export function useOfflineMap(center) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { data: map, isError } = useMapAround(center);

  if (!map?.nearestTown) {
    return { map, placeText: isError ? t('location:mapFailed') : null };
  }
  const { name, distanceKm, bearingDegrees } = map.nearestTown;
  const compassPoint = COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
  const placeText = t('location:nearestTown', {
    name,
    // Town positions are rounded to about 100 m.
    distance: formatDistance(Math.max(0.1, Math.round(distanceKm * 10) / 10)),
    direction: t(`location:compass.${compassPoint}`),
  });
  return { map, placeText };
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppStores } from '@/store/AppContext';
import { useFormatDistance } from './useFormatDistance';

/** Returns `openResults({ query, result })`, which pushes the Browser with a new result set. */
export function useOpenResults() {
  const navigation = useNavigation();
  const { search } = useAppStores();
  const { i18n } = useTranslation();
  const formatDistance = useFormatDistance();

  return function openResults({ query, result }) {
    const scoreFormat = new Intl.NumberFormat(i18n.language, {
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
    const formatScore =
      query.type === 'location'
        ? formatDistance
        : (score) => scoreFormat.format(Math.max(0, score));
    const openIds = navigation.getState().routes.map((route) => route.params?.resultSetId);
    const resultSetId = search.addResultSet({ query, result, formatScore }, openIds);
    navigation.push('Browser', { resultSetId });
  };
}

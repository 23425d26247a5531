import { useNavigation } from '@react-navigation/native';
import { useAppStores } from '@/store/AppContext';
import { useFormatDistance } from './useFormatDistance';

/** Returns `openResults({ query, result })`, which pushes the Browser with a new result set. */
export function useOpenResults() {
  const navigation = useNavigation();
  const { search } = useAppStores();
  const formatDistance = useFormatDistance();

  return function openResults({ query, result }) {
    // After a double tap, the first search has already covered this screen.
    if (!navigation.isFocused()) {
      return;
    }
    const formatScore = query.type === 'location' ? formatDistance : null;
    const openIds = navigation.getState().routes.map((route) => route.params?.resultSetId);
    const resultSetId = search.addResultSet({ query, result, formatScore }, openIds);
    navigation.push('Browser', { resultSetId });
  };
}

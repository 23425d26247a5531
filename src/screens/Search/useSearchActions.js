import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProgressDialog, useToast } from '@/components/hooks';
import { throwIfCancelled } from '@/core/errors';
import { useAppStores } from '@/store/AppContext';
import { useOpenResults } from './useOpenResults';

/** The searches that other screens start. None of them rejects. */
export function useSearchActions() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { search, sources } = useAppStores();
  const { showToast, showError } = useToast();
  const runWithProgress = useProgressDialog();
  const openResults = useOpenResults();

  function showResults(query) {
    return runWithProgress(t('search:searching'), async ({ signal }) => {
      const outcome = await search.runQuery(query);
      throwIfCancelled(signal);
      return outcome;
    })
      .then(openResults)
      .catch(showError);
  }

  function findSimilar(file) {
    return showResults({
      type: 'image',
      scope: { type: 'all' },
      payload: { referenceRowId: file.rowId, name: file.name },
    });
  }

  /** `filter` is as parseRow returns it, such as `{ field: 'kind', text: 'video' }`. */
  function showFiltered(scope, filter) {
    return showResults({ type: 'metadata', scope, filter, payload: {} });
  }

  /** The Location tab offers Android's permission for a file whose location may be hidden. */
  function findNearby(file) {
    if (file.lat === null && sources.hasLocationAccess && !file.isLocationRedacted) {
      showToast(t('search:noLocation'));
    } else if (navigation.isFocused()) {
      navigation.push('Search', { tab: 'location', referenceRowId: file.rowId });
    }
  }

  return { showResults, showFiltered, findSimilar, findNearby };
}

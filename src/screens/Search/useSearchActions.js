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
  const { search } = useAppStores();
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

  function findNearby(file) {
    if (file.lat === null) {
      showToast(t('search:noLocation'));
    } else {
      navigation.push('Search', { tab: 'location', referenceRowId: file.rowId });
    }
  }

  return { showResults, findSimilar, findNearby };
}

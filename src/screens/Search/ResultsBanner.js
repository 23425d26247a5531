import { useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/atoms';
import { useProgressDialog, useToast } from '@/components/hooks';
import { removeFilter } from '@/services/search/filterRows';
import { formatPrompt } from '@/services/search/prompts/parsePrompt';
import { useAppStores } from '@/store/AppContext';
import { useResultRefresh } from '@/store/queries/searchQueries';
import { QueryChips } from './QueryChips';
import { useStyles } from './styles';
import { useCoverageText } from './useCoverageText';

/** Shows above the results what the search was taken to mean, and what it could not cover. */
function ResultsBannerView({ resultSetId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { search } = useAppStores();
  const { showError } = useToast();
  const runWithProgress = useProgressDialog();
  const { query, result } = search.getResultSet(resultSetId);
  const coverageText = useCoverageText(result);
  useResultRefresh(resultSetId, useIsFocused());

  /** Goes back when nothing is left to search for. */
  function changeQuery(changes) {
    const newQuery = { ...query, ...changes };
    if (newQuery.type === 'metadata' && newQuery.filterGroups.length === 0) {
      navigation.goBack();
      return;
    }
    runWithProgress(t('search:searching'), ({ signal }) =>
      search.changeResultQuery(resultSetId, newQuery, signal),
    ).catch(showError);
  }

  function removeTerm(removedTerm) {
    const prompt = formatPrompt(result.terms.filter((term) => term !== removedTerm));
    changeQuery(prompt === '' ? { type: 'metadata', payload: {} } : { payload: { prompt } });
  }

  // These results could be taken for those of an AI search.
  const fallbackText = result.method === 'colors' && t('search:results.withoutAi');
  const note = [fallbackText, coverageText].filter(Boolean).join(' ');
  const hasChips = result.terms !== undefined || query.filterGroups.length > 0;
  if (!hasChips && note === '') {
    return null;
  }
  return (
    <View style={styles.banner}>
      {hasChips && (
        <QueryChips
          terms={result.terms}
          filterGroups={query.filterGroups}
          onRemoveTerm={removeTerm}
          onRemoveFilter={(filter) =>
            changeQuery({ filterGroups: removeFilter(query.filterGroups, filter) })
          }
        />
      )}
      {note !== '' && (
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.4}
          style={styles.bannerNote}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

export const ResultsBanner = observer(ResultsBannerView);

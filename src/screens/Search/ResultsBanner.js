import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, Chip, Hatching, Icon, IconButton } from '@/components/atoms';
import { useProgressDialog, useToast } from '@/components/hooks';
import { useAppStores } from '@/store/AppContext';
import { HUE_NAMES } from './hues';
import { useStyles } from './styles';
import { useCoverageText } from './useCoverageText';
import { useFilterText } from './useFilterText';
import { useFormatDistance } from './useFormatDistance';

const ICONS = {
  text: 'text-search',
  image: 'image-search-outline',
  location: 'map-marker-radius-outline',
  metadata: 'filter-variant',
};

/** These results could be taken for those of an AI search, so a note says what they are. */
const FALLBACK_METHODS = ['colors', 'words'];

function useQueryTitle({ type, payload }) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  switch (type) {
    case 'text':
      return payload.prompt ?? t(`search:hues.${HUE_NAMES[payload.hueIndex]}`);
    case 'image':
      return payload.name
        ? t('search:results.similarTo', { name: payload.name })
        : t('search:results.similarToImage');
    case 'location':
      return t('search:results.within', { distance: formatDistance(payload.radiusKm) });
    default:
      return t('search:results.filtered');
  }
}

function FilterChips({ filterGroups, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatChip } = useFilterText();

  return (
    <ScrollView horizontal contentContainerStyle={styles.bannerChips}>
      {filterGroups.map((filters, groupIndex) => (
        <Fragment key={groupIndex}>
          {groupIndex > 0 && (
            <AppText variant="smallLabel">{t('search:filters.operators.or')}</AppText>
          )}
          {filters.map((filter, index) => (
            <Chip
              key={index}
              title={formatChip(filter)}
              label={t('search:filters.removeNamed', { filter: formatChip(filter) })}
              trailingIcon="close"
              onPress={() => onRemove(filter)}
            />
          ))}
        </Fragment>
      ))}
    </ScrollView>
  );
}

/** Names the search above its results, with its filters and what it could not cover. */
function ResultsBannerView({ resultSetId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { search } = useAppStores();
  const { showError } = useToast();
  const runWithProgress = useProgressDialog();
  const { query, result } = search.getResultSet(resultSetId);
  const title = useQueryTitle(query);
  const coverageText = useCoverageText(result);

  const fallbackText =
    FALLBACK_METHODS.includes(result.method) && t(`search:fallbacks.${result.method}`);
  const note = [fallbackText, coverageText].filter(Boolean).join(' ');
  const hasFilters = query.filterGroups.length > 0;

  function removeFilter(filter) {
    runWithProgress(t('search:searching'), ({ signal }) =>
      search.removeResultFilter(resultSetId, filter, signal),
    ).catch(showError);
  }

  return (
    <View style={styles.banner}>
      <View style={styles.bannerBar}>
        <Hatching />
        <Icon name={'hueIndex' in query.payload ? 'palette-outline' : ICONS[query.type]} />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.bannerTitle}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          label={t('search:results.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      {(hasFilters || note !== '') && (
        <View style={styles.bannerDetails}>
          {hasFilters && <FilterChips filterGroups={query.filterGroups} onRemove={removeFilter} />}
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
      )}
    </View>
  );
}

export const ResultsBanner = observer(ResultsBannerView);

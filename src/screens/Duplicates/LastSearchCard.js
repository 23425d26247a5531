import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { toWallClock } from '@/core/wallClock';
import { useDuplicateSummary } from '@/store/queries/duplicateQueries';
import { useFormatters } from '@/translations/useFormatters';
import { ComparisonBar } from './ComparisonBar';
import { useStyles } from './styles';
import { useFormatSummary } from './useFormatSummary';

/** Leads back to the groups of the last search while any are left. */
export function LastSearchCard() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatError } = useFormatters();
  const formatSummary = useFormatSummary();
  const navigation = useNavigation();
  const { data: summary, error } = useDuplicateSummary({ isEnabled: useIsFocused() });

  if (error) {
    return <Notice title={t('common:loadFailed')} message={formatError(error)} />;
  }
  if (!summary?.groupCount) {
    return null;
  }
  const title = t('duplicates:setup.review', { count: summary.groupCount });
  const details = `${formatSummary(summary)} · ${formatDate(toWallClock(summary.finishedAt), 'day')}`;

  return (
    <View>
      <Touchable
        label={`${title}, ${details}`}
        style={styles.lastSearch}
        onPress={() => navigation.navigate('DuplicateReview')}
      >
        <Icon name="content-duplicate" />
        <View style={styles.lastSearchTexts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {details}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <ComparisonBar queuedCount={summary.queuedCount} style={styles.lastComparison} />
    </View>
  );
}

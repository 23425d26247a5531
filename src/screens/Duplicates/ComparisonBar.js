import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ProgressBar } from '@/components/atoms';
import { useAppStores } from '@/store/AppContext';
import { useStyles } from './styles';

const MAX_FONT_SCALE = 1.3;

/** The progress of the pixel comparisons with Stop, or the `queuedCount` left with Continue. */
function ComparisonBarView({ queuedCount, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { duplicates } = useAppStores();
  const { comparisonStatus, isComparing } = duplicates;

  if (queuedCount === 0) {
    return null;
  }
  const { comparedCount = 0, totalCount = null } = comparisonStatus ?? {};
  const title = isComparing
    ? t('duplicates:comparison.running', {
        count: totalCount === null ? queuedCount : Math.max(1, totalCount - comparedCount),
      })
    : t('duplicates:comparison.stopped', { count: queuedCount });

  return (
    <View style={[styles.comparison, style]}>
      <View style={styles.comparisonTexts}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {isComparing && (
          <ProgressBar label={title} progress={totalCount && comparedCount / totalCount} />
        )}
      </View>
      <Button
        size="small"
        title={isComparing ? t('duplicates:comparison.stop') : t('duplicates:comparison.continue')}
        onPress={() => (isComparing ? duplicates.stopComparison() : duplicates.startComparison())}
      />
    </View>
  );
}

export const ComparisonBar = observer(ComparisonBarView);

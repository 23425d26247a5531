import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Chip, Icon } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useStyles } from './styles';

export function ReviewNotices({ summary, onPrefer }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={[styles.column, styles.notices]}>
      {summary.staleCount > 0 && (
        <Notice
          title={t('duplicates:review.stale', { count: summary.staleCount })}
          message={t('duplicates:review.staleHint')}
        />
      )}
      {summary.uncomparedCount > 0 && (
        <View style={styles.uncompared}>
          <Icon name="timer-sand" size={18} />
          <AppText variant="caption" style={styles.shrinking}>
            {t('duplicates:review.uncompared', { count: summary.uncomparedCount })}{' '}
            {t('duplicates:review.uncomparedHint')}
          </AppText>
        </View>
      )}
      <View style={styles.toolbar}>
        <AppText variant="caption" color="secondaryText">
          {t('duplicates:review.hint')}
        </AppText>
        <Chip icon="folder-star-outline" title={t('duplicates:prefer.title')} onPress={onPrefer} />
      </View>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

/** A row with a bar whose length is `totals.sizeBytes` as a share of `maxSizeBytes`. */
export function SizeRow({ icon, title, note, totals, maxSizeBytes, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const countText = t('common:fileCount', { count: totals.fileCount });
  const value = [note, countText, formatBytes(totals.sizeBytes)].filter(Boolean).join(' · ');
  const percent = (100 * totals.sizeBytes) / Math.max(1, maxSizeBytes);

  return (
    <Touchable label={`${title}, ${value}`} onPress={onPress} style={styles.row}>
      <Icon name={icon} />
      <View style={styles.flexible}>
        <View style={styles.rowTexts}>
          <AppText variant="bodyStrong" style={styles.rowTitle}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText" style={styles.rowTitle}>
            {value}
          </AppText>
        </View>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

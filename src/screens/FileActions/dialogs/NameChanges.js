import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/atoms';
import { useStyles } from './styles';

/** Shows `changes`, each an `{ oldName, newName }`, and how many of `totalCount` are left out. */
export function NameChanges({ title, changes, totalCount = changes.length }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.panel}>
      <AppText variant="smallLabel">{title}</AppText>
      {changes.map((change, index) => (
        <View
          key={index}
          accessible
          aria-label={t('operations:nameChange', change)}
          style={styles.nameChange}
        >
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}
          >
            {change.oldName}
          </AppText>
          <Icon name="arrow-right" size={16} color="secondaryText" />
          <AppText variant="captionStrong" style={styles.name}>
            {change.newName}
          </AppText>
        </View>
      ))}
      {totalCount > changes.length && (
        <AppText variant="caption" color="secondaryText">
          {t('operations:more', { moreCount: totalCount - changes.length })}
        </AppText>
      )}
    </View>
  );
}

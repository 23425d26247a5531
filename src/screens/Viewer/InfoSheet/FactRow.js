import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Chip, Icon, Touchable } from '@/components/atoms';
import { styles } from './styles';

/** A row of buildFactRows. `onSearch(filter)` is called for a tap on it or on one of its items. */
export function FactRow({ icon, title, details, filter, items, onSearch }) {
  const { t } = useTranslation();
  const searchHint = t('location:info.searchHint');
  const content = (
    <>
      <Icon name={icon} />
      <View style={styles.factTexts}>
        {items ? (
          <View style={styles.tags}>
            {items.map((item) => (
              <Chip
                key={item.text}
                title={item.text}
                accessibilityHint={searchHint}
                onPress={() => onSearch(item.filter)}
              />
            ))}
          </View>
        ) : (
          <AppText selectable={!filter} variant="bodyStrong">
            {title}
          </AppText>
        )}
        {Boolean(details) && (
          <AppText variant="caption" color="secondaryText">
            {details}
          </AppText>
        )}
      </View>
    </>
  );

  if (!filter) {
    return <View style={styles.fact}>{content}</View>;
  }
  return (
    <Touchable
      label={[title, details].filter(Boolean).join(', ')}
      accessibilityHint={searchHint}
      style={[styles.fact, styles.searchableFact]}
      onPress={() => onSearch(filter)}
    >
      {content}
      <Icon name="magnify" size={20} color="secondaryText" />
    </Touchable>
  );
}

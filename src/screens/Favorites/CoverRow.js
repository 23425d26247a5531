import { ScrollView } from 'react-native';
import { AppText, Badge, Thumbnail, Touchable } from '@/components/atoms';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

/** Sets of photos side by side. A set is `{ key, label, title, photoCount, coverFile, scope }`. */
export function CoverRow({ sets, coverSize, onOpenScope }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.coverRow}
      contentContainerStyle={styles.coverRowContent}
    >
      {sets.map(({ key, label, title, photoCount, coverFile, scope }) => (
        <Touchable
          key={key}
          label={label}
          onPress={() => onOpenScope(scope)}
          style={[styles.cover, { width: coverSize }]}
        >
          <Thumbnail file={coverFile} style={styles.coverPicture}>
            <Badge title={formatNumber(photoCount)} />
          </Thumbnail>
          {title}
        </Touchable>
      ))}
    </ScrollView>
  );
}

export function CoverTitle({ children }) {
  return (
    <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
      {children}
    </AppText>
  );
}

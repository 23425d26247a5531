import { useWindowDimensions } from 'react-native';
import { AppText, StatusLabel, Thumbnail, Touchable } from '@/components/atoms';
import { MAX_CONTENT_WIDTH } from '@/theme';
import { useStyles } from './styles';
import { useDescribeMember } from './useDescribeMember';

const MIN_TILE_WIDTH = 120;
const MIN_COLUMN_COUNT = 2;

export function MemberTile({ member, file, groupState, onPress }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const describeMember = useDescribeMember();
  const texts = describeMember({ member, file, groupState });
  const details = [texts.sizeAndFormat, texts.date, texts.directory].filter(Boolean);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (MIN_TILE_WIDTH * fontScale)),
  );

  return (
    <Touchable
      label={[file.name, texts.status, texts.reason, texts.dimensions, ...details]
        .filter(Boolean)
        .join(', ')}
      style={[styles.member, { width: `${100 / columnCount}%` }]}
      onPress={onPress}
    >
      <Thumbnail file={file} style={styles.thumbnail}>
        <StatusLabel title={texts.status} variant={texts.statusVariant} style={styles.status} />
      </Thumbnail>
      <AppText variant="captionStrong" numberOfLines={2}>
        {file.name}
      </AppText>
      {texts.dimensions && <AppText variant="captionStrong">{texts.dimensions}</AppText>}
      {details.map((text, index) => (
        <AppText key={index} variant="caption" color="secondaryText">
          {text}
        </AppText>
      ))}
      {texts.reason && (
        <AppText variant="captionStrong" style={styles.reason}>
          {texts.reason}
        </AppText>
      )}
    </Touchable>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { ThumbnailRow } from '@/components/molecules';
import { useIsShortWindow } from '@/theme';
import { useStyles } from './styles';
import { joinTexts } from './texts';

const MAX_INLINE_COUNT = 2;
const INLINE_CELL_WIDTH = 48;

/** The pictures of a pair are a strip above its title, or beside it when few or in landscape. */
export function PairHeader({ title, note, rowIds, totalCount, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isInline = useIsShortWindow() || rowIds.length <= MAX_INLINE_COUNT;
  const pictures = <ThumbnailRow rowIds={rowIds} totalCount={totalCount} isFilling />;

  return (
    <Touchable
      label={joinTexts([title, note, t('duplicates:pairs.showGroups')], ', ')}
      onPress={onPress}
    >
      {!isInline && <View style={styles.pairPictures}>{pictures}</View>}
      <View style={styles.pairHeader}>
        {isInline && <View style={{ width: rowIds.length * INLINE_CELL_WIDTH }}>{pictures}</View>}
        <View style={styles.pairTitles}>
          <AppText variant="label">{title}</AppText>
          {note && <AppText variant="caption">{note}</AppText>}
        </View>
        <Icon name="chevron-right" />
      </View>
    </Touchable>
  );
}

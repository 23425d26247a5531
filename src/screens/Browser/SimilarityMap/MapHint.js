import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/atoms';
import { getFitCamera, MAX_CELL_SIZE } from './camera';
import { useStyles } from './styles';
import { getSpan } from './tileWindow';

const MIN_HEIGHT = 40;

/** Returns whether the hint fits between the fitted map and the floating buttons. */
export function hasRoomForHint(geometry) {
  // The fitted map has as much room below it as above it.
  return getFitCamera(geometry).y >= MIN_HEIGHT;
}

/** Explains the gestures under the fitted map. */
export function MapHint({ geometry, fileCount }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { cellSize, y } = getFitCamera(geometry);
  const top = y + cellSize * geometry.rowCount;
  if (cellSize === MAX_CELL_SIZE || !hasRoomForHint(geometry)) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.hint, { top }]}>
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.3}
        style={styles.hintText}
      >
        {getSpan(cellSize, geometry) > 1
          ? t('map:summaryHint', { count: fileCount })
          : t('map:hint')}
      </AppText>
    </View>
  );
}

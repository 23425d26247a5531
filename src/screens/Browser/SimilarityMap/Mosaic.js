import { Image } from 'expo-image';
import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MOSAIC_SIZE } from './encodeMosaic';
import { useStyles } from './styles';

/** From this cell size on, tiles and their margin cover the viewport, so the backdrop is hidden. */
const MAX_BACKDROP_CELL_SIZE = 56;

function MosaicImageView({ uri }) {
  const styles = useStyles();
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit="fill"
      draggable={false}
      accessibilityLabel=""
      style={styles.mosaicImage}
    />
  );
}

export const MosaicImage = memo(MosaicImageView);

/** Every file's color, under the tiles. It is visible where tiles have not been mounted yet. */
export function MosaicBackdrop({ uri, geometry, controls }) {
  const styles = useStyles();
  const { cellSize, x, y } = controls;
  const { columnCount, rowCount } = geometry;
  // It ends half a row above the last one, so that no color bleeds into that row's empty cells.
  const height = (MOSAIC_SIZE * Math.max(0, rowCount - 1.5)) / columnCount;
  const cameraStyle = useAnimatedStyle(() => {
    const isVisible = cellSize.get() < MAX_BACKDROP_CELL_SIZE;
    const scale = isVisible ? (cellSize.get() * columnCount) / MOSAIC_SIZE : 1;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [
        { translateX: x.get() + ((scale - 1) * MOSAIC_SIZE) / 2 },
        { translateY: y.get() + ((scale - 1) * height) / 2 },
        { scale },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.backdrop, { height }, cameraStyle]}>
      <MosaicImage uri={uri} />
    </Animated.View>
  );
}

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

/** The color of every file, under the tiles. It also fills in where a fast pan outruns them. */
export function MosaicBackdrop({ uri, columnCount, controls }) {
  const styles = useStyles();
  const { cellSize, x, y } = controls;
  const cameraStyle = useAnimatedStyle(() => {
    const isVisible = cellSize.get() < MAX_BACKDROP_CELL_SIZE;
    const size = isVisible ? cellSize.get() * columnCount : MOSAIC_SIZE;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [
        { translateX: x.get() + (size - MOSAIC_SIZE) / 2 },
        { translateY: y.get() + (size - MOSAIC_SIZE) / 2 },
        { scale: size / MOSAIC_SIZE },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.backdrop, cameraStyle]}>
      <MosaicImage uri={uri} />
    </Animated.View>
  );
}

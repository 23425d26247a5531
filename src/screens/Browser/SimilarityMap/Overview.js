import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@/components/atoms';
import { centerCamera, clampValue } from './camera';
import { MosaicImage } from './Mosaic';
import { OVERVIEW_SIZE, useStyles } from './styles';

const MIN_MARKER_SIZE = 10;

/** Returns where the viewport lies along one axis of the overview. */
function getMarkerExtent({ offset, viewportLength, overviewLength, scale }) {
  'worklet';
  const start = Math.max(0, -offset * scale);
  const end = Math.min(overviewLength, (viewportLength - offset) * scale);
  const length = Math.max(MIN_MARKER_SIZE, end - start);
  return { start: clampValue((start + end - length) / 2, [0, overviewLength - length]), length };
}

/** The whole map with the viewport marked. Touching or dragging in it moves the viewport there. */
export function Overview({ mosaicUri, geometry, controls, span, bottom }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { cellSize, x, y, setCamera } = controls;
  const height = (OVERVIEW_SIZE * geometry.rowCount) / geometry.columnCount;

  const markerStyle = useAnimatedStyle(() => {
    const scale = OVERVIEW_SIZE / (cellSize.get() * geometry.columnCount);
    const horizontal = getMarkerExtent({
      offset: x.get(),
      viewportLength: geometry.width,
      overviewLength: OVERVIEW_SIZE,
      scale,
    });
    const vertical = getMarkerExtent({
      offset: y.get(),
      viewportLength: geometry.height,
      overviewLength: height,
      scale,
    });
    return {
      width: horizontal.length,
      height: vertical.length,
      transform: [{ translateX: horizontal.start }, { translateY: vertical.start }],
    };
  });

  const gesture = useMemo(() => {
    function moveViewport(event) {
      'worklet';
      const column = (event.x / OVERVIEW_SIZE) * geometry.columnCount;
      const row = (event.y / OVERVIEW_SIZE) * geometry.columnCount;
      setCamera(centerCamera({ cellSize: cellSize.get(), column, row }, geometry));
    }
    return Gesture.Pan()
      .withTestId('map-overview-pan')
      .minDistance(0)
      .onBegin(moveViewport)
      .onUpdate(moveViewport);
  }, [cellSize, geometry, setCamera]);

  return (
    <View aria-hidden testID="map-overview" style={[styles.overview, { bottom }]}>
      {span > 1 && (
        <AppText variant="badge" color="background" style={styles.sampleRatio}>
          {t('map:sampleRatio', { total: span ** 2 })}
        </AppText>
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.overviewContent, { height }]}>
          {mosaicUri && <MosaicImage uri={mosaicUri} />}
          <Animated.View style={[styles.marker, markerStyle]}>
            <View style={styles.markerAccent} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

import { useMemo } from 'react';
import { PixelRatio, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { styles } from './styles';
import { getDetailScale, getDoubleTapScale, getFittedSize, getMaxScale } from './zoomGeometry';
import { createPanGesture, createPinchGesture, createTapGestures } from './zoomGestures';

/**
 * A frame of `size` that zooms and pans `children`, which fill the fitted rectangle of `file`.
 * `zoom` comes from useZoom. `onEdgeSwipe(step)` reports a swipe past the right (1) or left (-1)
 * edge of the zoomed content. Both callbacks should keep their identity between renders.
 */
export function ZoomableView({ file, size, zoom, onTap, onEdgeSwipe, children }) {
  const { transform, isZoomed, setIsZoomed } = zoom;
  const { scale, offsetX, offsetY } = transform;
  const pinchState = useSharedValue(null);
  const panState = useSharedValue(null);
  const { width: frameWidth, height: frameHeight } = size;
  const { width, height } = getFittedSize(file, size);
  const maxScale = getMaxScale(getDetailScale(file, { width, height }, PixelRatio.get()));
  const doubleTapScale = getDoubleTapScale({
    frameSize: size,
    fittedSize: { width, height },
    maxScale,
  });

  const context = useMemo(
    () => ({
      ...transform,
      pinchState,
      panState,
      xAxis: { frameLength: frameWidth, fittedLength: width },
      yAxis: { frameLength: frameHeight, fittedLength: height },
      maxScale,
      doubleTapScale,
      setIsZoomed,
    }),
    [
      transform,
      pinchState,
      panState,
      frameWidth,
      frameHeight,
      width,
      height,
      maxScale,
      doubleTapScale,
      setIsZoomed,
    ],
  );

  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Simultaneous(
          createPinchGesture(context),
          // At fit, a drag belongs to the pager or scroll view around the frame.
          createPanGesture(context, onEdgeSwipe).enabled(isZoomed),
        ),
        createTapGestures(context, onTap),
      ),
    [context, isZoomed, onTap, onEdgeSwipe],
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() * width },
      { translateY: offsetY.get() * height },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.frame, { width: frameWidth, height: frameHeight }]}>
        <Animated.View
          testID={`zoom-content-${file.name}`}
          style={[styles.content, { width, height }, zoomStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

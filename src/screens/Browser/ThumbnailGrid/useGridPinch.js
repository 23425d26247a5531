import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { scaleColumnCount } from './columnCounts';
import { useGridView } from './useGridView';

/** How far the grid follows the fingers beyond the largest and the smallest tiles. */
const OVERSHOOT = 1.15;

/** Scales the grid under the fingers, and stores the nearest column count on release. */
export function useGridPinch({ viewport, scrollRef, size }) {
  const { view, setColumnCount } = useGridView();
  const { portraitColumnCount, minimum, maximum } = view;
  const [isPinching, setIsPinching] = useState(false);
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });

  const finishPinch = useCallback(
    async (finalScale, point) => {
      const newColumnCount = scaleColumnCount(
        { portraitColumnCount, minimum, maximum },
        finalScale,
      );
      if (newColumnCount === portraitColumnCount) {
        scale.set(withTiming(1));
      } else {
        viewport.pinPoint(point);
        await setColumnCount(newColumnCount);
        scale.set(1);
      }
      setIsPinching(false);
    },
    [maximum, minimum, portraitColumnCount, scale, setColumnCount, viewport],
  );

  const pinchGesture = useMemo(() => {
    const minScale = portraitColumnCount / maximum / OVERSHOOT;
    const maxScale = (portraitColumnCount / minimum) * OVERSHOOT;
    // The first finger has often started a scroll by the time the second one lands.
    return Gesture.Pinch()
      .simultaneousWithExternalGesture(scrollRef)
      .onTouchesDown(({ allTouches: [first, second] }) => {
        // Touches are relative to the view everywhere; focalY of gesture-handler 2.32 is not.
        if (second && scale.get() === 1) {
          focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
        }
      })
      .onStart(() => {
        scheduleOnRN(setIsPinching, true);
      })
      .onUpdate((event) => {
        scale.set(clamp(event.scale, minScale, maxScale));
      })
      .onEnd(() => {
        scheduleOnRN(finishPinch, scale.get(), focalPoint.get());
      });
  }, [finishPinch, focalPoint, maximum, minimum, portraitColumnCount, scale, scrollRef]);

  // A view scales about its center; the translation moves that fixed point to the fingers.
  const pinchStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (focalPoint.get().x - size.width / 2) * (1 - scale.get()) },
      { translateY: (focalPoint.get().y - size.height / 2) * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return { pinchGesture, pinchStyle, isPinching };
}
